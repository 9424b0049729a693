import { BLANK_LETTER } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { openDraftStorage } from '@journal/storage';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getDraft } from '@/stores/drafts/draftStore';

import { seedSlot } from '../support/app';
import { disk } from '../support/fakeServices';
import { openApp } from '../support/openApp';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: class {
    static deleted = [];
    constructor(uri) {
      this.delete = () => this.constructor.deleted.push(uri);
    }
  },
}));

const decision = buildDecision();
const cycleId = decision.cycles[0].id;
const draft = () => getDraft('letter', cycleId)?.content;
const openCompose = (data = {}) => openApp(`/cycle/${cycleId}/compose`, { decisions: [decision], ...data });
const box = () => screen.getByLabelText('Your letter');
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const picked = (...names) => ({
  canceled: false,
  assets: names.map((name) => ({ uri: Paths.cache.uri + name })),
});

let held;
beforeEach(() => {
  jest.clearAllMocks();
  File.deleted = [];
  held = { now: 0, most: 0 };
  getPendingResultAsync.mockResolvedValue(null);
  ImageManipulator.manipulate.mockImplementation((source) => {
    const hold = () => {
      held.most = Math.max(held.most, ++held.now);
      return () => held.now--;
    };
    const saveAsync = async () => {
      disk.temporary.set(`${source}.jpg`, new Uint8Array(8));
      return { uri: `${source}.jpg`, width: 2048, height: 1536 };
    };
    return {
      release: hold(),
      renderAsync: async () => {
        if (source.endsWith('.pdf')) throw new Error('Could not load the image');
        return { saveAsync, release: hold() };
      },
    };
  });
});

describe('text', () => {
  test('pinyin may pass the limit while it is spelt, and is trimmed once chosen', async () => {
    const written = '字'.repeat(198);
    await openCompose();
    await fireEvent.changeText(box(), written);
    for (const spelt of ['l', 'li', 'lis', 'lisi', 'lisib', 'lisibe', 'lisiben']) {
      await fireEvent.changeText(box(), written + spelt);
      expect(box()).toHaveDisplayValue(written + spelt);
    }
    await fireEvent.changeText(box(), `${written}里斯本`);
    expect(box()).toHaveDisplayValue(`${written}里斯`);
    expect(screen.getByText('200/200')).toBeOnTheScreen();

    await fireEvent.changeText(box(), `${written}里斯ben`);
    expect(draft().text).toBe(`${written}里斯`);
    await fireEvent(box(), 'blur');
    expect(box()).toHaveDisplayValue(`${written}里斯`);
  });

  test('a draft written under Pro is kept whole on Basic, and must be shortened to seal', async () => {
    const content = { ...BLANK_LETTER, text: 'a'.repeat(300) };
    const stored = { kind: 'letter', decisionId: decision.id, cycleId, letterId: 'letter', content };
    await openDraftStorage(disk).put(`letter:${cycleId}`, stored);
    await openCompose();
    await fireEvent.changeText(box(), `${content.text}b`);
    await press('Seal');

    expect(box()).toHaveDisplayValue(content.text);
    expect(screen.getByText(/Your draft is kept whole; shorten it/)).toBeOnTheScreen();
  });

  test('a full disk is reported while typing and at Seal, with the words kept', async () => {
    await openCompose();
    disk.failWritesAfter(0);
    await fireEvent.changeText(box(), 'Still here');
    expect(await screen.findByText(/Your draft could not be stored/)).toBeOnTheScreen();

    await press('Seal');
    await press('Seal it');
    expect(await screen.findByText(/may be out of space/)).toBeOnTheScreen();
    await press('Not yet');
    expect(box()).toHaveDisplayValue('Still here');
  });
});

test.each([
  ['a sealed letter', { letter: { text: 'ZEBRA' } }, /is sealed and cannot be changed/],
  ['a day that has come', { on: '2026-12-07' }, /review day has come/],
])('Compose refuses %s', async (_, story, message) => {
  const refused = buildDecision(story);
  await openApp(`/cycle/${refused.cycles[0].id}/compose`, { decisions: [refused] });
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your letter')).toBeNull();
});

describe('photos', () => {
  test("are re-encoded one at a time, a bad file is reported, and the picker's copies are deleted", async () => {
    const choice = picked('a.heic', 'b.pdf', 'c.png');
    launchImageLibraryAsync.mockResolvedValue(choice);
    await openCompose({ pro: true });
    await press('Add photo');

    expect(await screen.findByText('2 of 9 added')).toBeOnTheScreen();
    expect(screen.getByText(/could not be read as a photo/)).toBeOnTheScreen();
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 9 }));
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(choice.assets[0].uri, {
      maxWidth: 2048,
      maxHeight: 2048,
    });
    expect(File.deleted).toEqual(choice.assets.map(({ uri }) => uri));
    // One context and its one image.
    expect(held).toEqual({ now: 0, most: 2 });
  });

  test("on a full disk leave the draft whole, and a file outside the app's cache is never deleted", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///camera/a' }] });
    await openCompose();
    await fireEvent.changeText(box(), 'Still here');
    disk.failWritesAfter(0);
    await press('Add photo');

    expect(await screen.findByText(/may be out of space/)).toBeOnTheScreen();
    expect(draft()).toEqual({ ...BLANK_LETTER, text: 'Still here' });
    expect(File.deleted).toEqual([]);
  });

  test('chosen while the system had closed the app arrive in their letter', async () => {
    getPendingResultAsync.mockResolvedValue(picked('a.heic'));
    seedSlot('photo-pick', cycleId);
    await openCompose();
    await waitFor(() => expect(draft()?.photos).toHaveLength(1));
  });

  test('chosen for another letter are left for it', async () => {
    seedSlot('photo-pick', 'another-cycle');
    await openCompose();
    expect(getPendingResultAsync).not.toHaveBeenCalled();
  });
});
