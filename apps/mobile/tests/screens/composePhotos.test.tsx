import { BLANK_LETTER } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getDraft, saveDraft } from '@/stores/drafts/draftStore';

import { decisions, quit, seedSlot } from '../support/app';
import { disk } from '../support/fakeServices';
import { device, nativeModules } from '../support/jestDevice';
import { uriOf } from '../support/native/memoryFiles';
import { pictureOf } from '../support/native/pictureBytes';
import { openApp } from '../support/openApp';

const { ExponentImagePicker: picker, ExpoImageManipulator: manipulator } = nativeModules;

const decision = buildDecision();
const cycleId = decision.cycles[0].id;
const COMPOSE = `/cycle/${cycleId}/compose`;
const draft = () => getDraft('letter', cycleId)?.content;
const openCompose = (data = {}) => openApp(COMPOSE, { decisions: [decision], ...data });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const storedFiles = () =>
  [...disk.folders.get(decision.id).keys()].filter((name) => /\.(jpg|png)$/.test(name));

const picked = (...photos) =>
  photos.map(({ name, width = 8064, height = 6048, pixels }) => ({
    name,
    bytes: name.endsWith('.pdf') ? new Uint8Array(8) : pictureOf({ width, height, pixels }),
  }));
const named = (...names) => picked(...names.map((name) => ({ name })));

/** The full-size pictures that were decoded, and the most that were in memory at once. */
let bitmaps;
let decoding;
const { renderAsync } = manipulator.Context.prototype;
beforeEach(() => {
  bitmaps = { all: [], most: 0, held: () => bitmaps.all.filter(({ released }) => !released).length };
  decoding = async () => {};
  jest.spyOn(manipulator.Context.prototype, 'renderAsync').mockImplementation(async function () {
    if (typeof this.source !== 'string') return renderAsync.call(this);
    await decoding(bitmaps.all.length + 1);
    bitmaps.all.push(await renderAsync.call(this));
    bitmaps.most = Math.max(bitmaps.most, bitmaps.held());
    return bitmaps.all.at(-1);
  });
});
afterEach(() => jest.restoreAllMocks());

test("photos are re-encoded one at a time, a bad file is reported, and the picker's copies are deleted", async () => {
  const launch = jest.spyOn(picker, 'launchImageLibraryAsync');
  const long = { name: 'c.png', width: 1080, height: 9000 };
  device.nextPick = picked({ name: 'a.heic' }, { name: 'b.pdf' }, long);
  await openCompose({ pro: true });
  await press('Add photo');

  expect(await screen.findByText('2 of 9 added')).toBeOnTheScreen();
  expect(screen.getByText(/could not be read as a photo/)).toBeOnTheScreen();
  expect(launch).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 9 }));
  expect(draft().photos).toMatchObject([
    { file: expect.stringMatching(/\.jpg$/), width: 2048, height: 1536 },
    { file: expect.stringMatching(/\.jpg$/), width: 1080, height: 9000 },
  ]);
  expect(disk.temporary.size).toBe(0);
  expect([bitmaps.held(), bitmaps.most]).toEqual([0, 1]);
});

test('a picture with transparency keeps it, and lies on a backdrop that its lettering stands out from', async () => {
  device.nextPick = picked(
    { name: 'dark.webp', pixels: [10, 10, 10, 255, 0, 0, 0, 0] },
    { name: 'white.heic', pixels: [255, 255, 255, 255, 0, 0, 0, 0] },
  );
  await openCompose({ pro: true });
  await press('Add photo');
  await screen.findByText('2 of 9 added');

  expect(draft().photos.map(({ file, backdrop }) => [file.slice(-3), backdrop])).toEqual([
    ['png', 'light'],
    ['png', 'dark'],
  ]);
});

test('a picker that fails gets a message', async () => {
  jest.spyOn(picker, 'launchImageLibraryAsync').mockRejectedValue(new Error('Failed to read picked image'));
  await openCompose();
  await press('Add photo');

  expect(await screen.findByText(/Choose a photo/)).toBeOnTheScreen();
});

test("a full disk leaves the draft whole, and a file outside the app's cache is never deleted", async () => {
  const own = `${device.files.document}/a.jpg`;
  device.files.write(own, pictureOf({ width: 4, height: 3 }));
  const assets = [{ uri: uriOf(own), width: 4, height: 3 }];
  jest.spyOn(picker, 'launchImageLibraryAsync').mockResolvedValue({ canceled: false, assets });
  await openCompose();
  await fireEvent.changeText(screen.getByLabelText('Your letter'), 'Still here');
  disk.failWritesAfter(0);
  await press('Add photo');

  expect(await screen.findByText(/may be out of space/)).toBeOnTheScreen();
  expect(draft()).toEqual({ ...BLANK_LETTER, text: 'Still here' });
  expect([device.files.isFile(own), disk.temporary.size]).toEqual([true, 0]);
});

test('photos chosen while the system had closed the app arrive in their letter', async () => {
  device.undeliveredPick = named('a.heic');
  seedSlot('photo-pick', cycleId);
  await openCompose();
  await waitFor(() => expect(draft()?.photos).toHaveLength(1));
});

test('photos chosen for another letter are left for it', async () => {
  device.undeliveredPick = named('a.heic');
  seedSlot('photo-pick', 'another-cycle');
  await openCompose();
  expect(device.undeliveredPick).toHaveLength(1);
});

test('after a kill during an import, Compose says once that the rest were not added', async () => {
  const key = `draft/letter:${cycleId}`;
  let atTheKill;
  decoding = async (number) => number === 2 && (atTheKill = disk.values.get(key));
  device.nextPick = named('a.jpeg', 'b.jpeg', 'c.jpeg');
  await openCompose({ pro: true });
  await press('Add photo');
  await screen.findByText('3 of 9 added');
  expect(screen.queryByText(/were not added/)).toBeNull();

  async function startAgain(prepare = () => {}) {
    await screen.unmount();
    await quit();
    prepare();
    await openApp(COMPOSE);
    await screen.findByText('1 of 9 added');
  }
  await startAgain(() => disk.values.set(key, atTheKill));
  expect(await screen.findByText(/The rest were not added/)).toBeOnTheScreen();
  await startAgain();
  expect(screen.queryByText(/were not added/)).toBeNull();
});

describe('sealing while nine photos are being added', () => {
  /** Leaves Compose at the fifth photo, returns and confirms the seal. Gives the way to let the rest through. */
  async function sealAtTheFifth(lastName) {
    let letThrough;
    const held = new Promise((resolve) => (letThrough = resolve));
    decoding = async (number) => number === 5 && held;
    device.nextPick = named(...[...'12345678'].map((n) => `${n}.jpeg`), lastName);
    await openCompose({ pro: true });
    await press('Add photo');
    await screen.findByText('Adding 5 of 9…');
    await act(async () => router.replace('/settings/lock'));
    await act(async () => router.replace(COMPOSE));

    await press('Seal');
    expect(screen.getByText('Adding 5 of 9…')).toBeOnTheScreen();
    await press('Seal it');
    return () => act(async () => letThrough());
  }

  test('waits for all of them, and clears what an earlier kill left in the cache', async () => {
    disk.temporary.set(`${device.files.cache}/ImagePicker/left.jpg`, new Uint8Array(8));
    await (
      await sealAtTheFifth('9.jpeg')
    )();
    await screen.findByText('Your letter is sealed');
    expect([storedFiles().length, draft(), disk.temporary.size]).toEqual([9, undefined, 0]);
  });

  test('asks again if one of them is left out', async () => {
    await (
      await sealAtTheFifth('9.pdf')
    )();
    expect(await screen.findByText('8 photos')).toBeOnTheScreen();
    expect(screen.getByText(/could not be read as a photo/)).toBeOnTheScreen();
    expect(decisions()[0].cycles[0].letter).toBeNull();

    await press('Seal it');
    await screen.findByText('Your letter is sealed');
  });

  test('can be called off', async () => {
    const letThrough = await sealAtTheFifth('9.jpeg');
    await press('Not yet');
    await letThrough();
    await screen.findByText('9 of 9 added');
    expect(decisions()[0].cycles[0].letter).toBeNull();
  });
});

test.each([
  ['refused', false, /camera is turned off/],
  ['missing', true, /No photo could be taken/],
])('a camera that is %s gets a message', async (_, granted, message) => {
  device.allowsPermissions = granted;
  jest
    .spyOn(picker, 'launchCameraAsync')
    .mockRejectedValue(new Error('Failed to resolve activity to handle the intent'));
  await openCompose();
  await press('Take a photo');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Open settings' })).toHaveLength(granted ? 0 : 1);
});

test("after a lapse, four photos are kept and Basic's limit is named", async () => {
  const photos = [...'abcd'].map((name) => ({ file: `${name}.jpg`, bytes: 1, width: 4, height: 3 }));
  const content = { ...BLANK_LETTER, photos };
  await openCompose();
  await act(() =>
    saveDraft({ kind: 'letter', decisionId: decision.id, cycleId, letterId: 'letter', content }),
  );
  expect(screen.getByText('4 kept here. On Basic, 1 can be sealed')).toBeOnTheScreen();

  await press('Seal');
  expect(screen.getByText('On Basic, a letter holds 1 photo.')).toBeOnTheScreen();
  expect(draft().photos).toHaveLength(4);
});
