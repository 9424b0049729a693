import type { Host, StandIns } from './device';
import { nameOf, pathOf } from './memoryFiles';
import { pictureOf } from './pictureBytes';

/** The ways out of the app: the share sheet, the clipboard, printing and pictures of views. */
export function sharing(host: Host): StandIns {
  const { device } = host;
  const { files, platform } = device;
  let sheetIsOpen = false;

  return {
    ExpoSharing: {
      async shareAsync(uri: string) {
        if (sheetIsOpen && platform === 'android')
          throw new Error('Another share request is being processed now.');
        if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported');
        files.read(pathOf(uri));
        sheetIsOpen = true;
        await host.cover('picker');
        sheetIsOpen = false;
        device.shared.push({ name: nameOf(pathOf(uri)), bytes: files.read(pathOf(uri)) });
      },
    },
    ExpoClipboard: {
      get isPasteButtonAvailable() {
        return true;
      },
      async setStringAsync(text: string) {
        device.clipboard = text;
        return true;
      },
    },
    ExpoPrint: {
      Orientation: { portrait: 'portrait', landscape: 'landscape' },
      printToFileAsync: async ({ html }: { html: string }) => ({
        uri: files.writeTemporary('Print', '.pdf', new TextEncoder().encode(html)),
        numberOfPages: 1,
      }),
    },
    RNViewShot: {
      async captureRef() {
        const picture = pictureOf({ width: 1080, height: 1350 }, 'png');
        const uri = files.writeTemporary('ReactNative', '.png', picture, files.temporary);
        return platform === 'ios' ? uri.slice('file://'.length) : uri;
      },
    },
  };
}
