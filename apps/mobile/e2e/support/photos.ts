// Photos for tests, painted in the browser.

/** Runs in the page: sky above, sea below and a red sun at the top left. */
function paint({ width, height, hue }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  const sky = pen.createLinearGradient(0, 0, 0, height * 0.65);
  sky.addColorStop(0, `hsl(${hue} 55% 62%)`);
  sky.addColorStop(1, 'hsl(32 90% 82%)');
  pen.fillStyle = sky;
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = `hsl(${hue} 45% 30%)`;
  pen.fillRect(0, height * 0.65, width, height);
  pen.fillStyle = 'rgb(230 60 40)';
  pen.arc(width / 4, height / 4, Math.min(width, height) / 9, 0, 2 * Math.PI);
  pen.fill();
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

export async function paintPhoto(page, { width = 640, height = 480, hue = 205 } = {}) {
  const buffer = Buffer.from(await page.evaluate(paint, { width, height, hue }), 'base64');
  return { name: `photo-${hue}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Adds what a phone's camera would: "turn me a quarter clockwise", and a latitude of 38° 43' north. */
export function withCameraTags(photo) {
  const tiff = [
    '4d4d 002a 00000008',
    '0002  0112 0003 00000001 00060000  8825 0004 00000001 00000026  00000000',
    '0002  0001 0002 00000002 4e000000  0002 0005 00000003 00000044  00000000',
    '00000026 00000001  0000002b 00000001  00000000 00000001',
  ];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.join('').replaceAll(' ', ''), 'hex'),
  ]);
  const header = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  const buffer = Buffer.concat([photo.buffer.subarray(0, 2), header, exif, photo.buffer.subarray(2)]);
  return { ...photo, buffer };
}

export async function choosePhotos(journal, files) {
  const chooser = journal.page.waitForEvent('filechooser');
  await journal.button('Add photo').click();
  await (await chooser).setFiles(files);
}

/** Lines of words, on a transparent ground unless one is given. */
export async function paintLettering(page, options) {
  const picture = {
    width: 600,
    height: 400,
    ink: '#111',
    ground: 'transparent',
    type: 'image/png',
    ...options,
  };
  const base64 = await page.evaluate(({ width, height, ink, ground, type }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d');
    pen.fillStyle = ground;
    pen.fillRect(0, 0, width, height);
    Object.assign(pen, { fillStyle: ink, font: 'bold 44px sans-serif' });
    for (let line = 1; line * 70 < height; line++)
      pen.fillText(`${line}. We said we would try it for a year`, 24, line * 70);
    return canvas.toDataURL(type).split(',')[1];
  }, picture);
  return {
    name: `lettering.${picture.type.split('/')[1]}`,
    mimeType: picture.type,
    buffer: Buffer.from(base64, 'base64'),
  };
}

/** The shares of a picture's pixels that are clearly dark, and clearly light. */
export function inkIn(page, uri) {
  return page.evaluate(async (address) => {
    const image = await createImageBitmap(await (await fetch(address)).blob());
    const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
    pen.drawImage(image, 0, 0);
    const { data } = pen.getImageData(0, 0, image.width, image.height);
    const shares = { dark: 0, light: 0 };
    for (let green = 1; green < data.length; green += 4) {
      if (data[green] < 60) shares.dark += 4 / data.length;
      if (data[green] > 200) shares.light += 4 / data.length;
    }
    return shares;
  }, uri);
}
