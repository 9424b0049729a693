import { BLANK_LETTER } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { openDraftStorage } from '@journal/storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import { placeCaret } from '@/lib/device/caret';
import { getDraft, saveDraft } from '@/stores/drafts/draftStore';

import { appPresence, clock, disk } from '../support/fakeServices';
import { openApp } from '../support/openApp';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: async () => {},
  disableAppSwitcherProtectionAsync: async () => {},
}));
jest.mock('@/lib/device/caret');

const decision = buildDecision();
const cycleId = decision.cycles[0].id;
const draft = () => getDraft('letter', cycleId)?.content;
const openCompose = (data = {}) => openApp(`/cycle/${cycleId}/compose`, { decisions: [decision], ...data });
const box = () => screen.getByLabelText('Your letter');
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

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

  test.each([
    ['Cangjie', ['人', '人弓', '人弓火'], '你'],
    ['strokes', ['丿', '丿丨', '丿丨丿', '丿丨丿乛'], '你'],
  ])('%s may finish the 200th character', async (_, spellings, character) => {
    const written = '字'.repeat(199);
    await openCompose();
    await fireEvent.changeText(box(), written);
    for (const spelt of [...spellings, character]) {
      await fireEvent.changeText(box(), written + spelt);
      expect(box()).toHaveDisplayValue(written + spelt);
    }
    expect(draft().text).toBe(written + character);
    expect(screen.queryByText(/did not fit/)).toBeNull();
  });

  test('what does not fit is counted, and the caret stays after what did', async () => {
    const ending = 'z'.repeat(195);
    await openCompose();
    await fireEvent.changeText(box(), ending);
    await fireEvent(box(), 'selectionChange', { nativeEvent: { selection: { start: 0, end: 0 } } });
    await fireEvent.changeText(box(), `Dear future me${ending}`);
    expect(box()).toHaveDisplayValue(`Dear ${ending}`);
    expect(screen.getByText(/^9 characters did not fit/)).toBeOnTheScreen();
    expect(placeCaret).toHaveBeenLastCalledWith(expect.anything(), 5);

    await fireEvent.changeText(box(), `Dear f${ending}`);
    expect(screen.getByText(/^10 characters did not fit/)).toBeOnTheScreen();
    await fireEvent.changeText(box(), `Dear${ending}`);
    expect(screen.queryByText(/did not fit/)).toBeNull();
  });

  test("a prompt comes from the decision's tag, stays while it is answered and is never stored", async () => {
    await openCompose({ decisions: [{ ...decision, tagIds: ['my-own', 'health'] }] });
    await press('Need a prompt?');
    expect(box()).toHaveProp('placeholder', 'How does your body feel today?');
    await press('Another prompt');
    await fireEvent.changeText(box(), 'Of the quiet.');

    expect(screen.getByText('What are you afraid of?')).toBeOnTheScreen();
    expect(draft().text).toBe('Of the quiet.');
    expect(disk.dump()).not.toContain('afraid');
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

test('the preview cannot be captured, and the confirmation says what is going in', async () => {
  await openCompose();
  await fireEvent.changeText(box(), '搬去里斯本👨‍👩‍👧‍👦');
  expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
  await press('Preview');
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  await press('Keep writing');
  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1);

  await press('Seal');
  expect(screen.getByText('6 characters')).toBeOnTheScreen();
});

test('on the eve Compose warns, and after midnight it leads to the draft, dated when it was written', async () => {
  clock.set('2027-02-04', '23:58', 'UTC');
  await openCompose();
  expect(screen.getByText(/seal this letter before midnight/)).toBeOnTheScreen();
  await fireEvent.changeText(box(), 'Half a wo');

  clock.set('2027-02-05', '00:00', 'UTC');
  await act(async () => appPresence.become('active'));
  expect(screen.getByText('Your draft is kept')).toBeOnTheScreen();
  await press('Read your draft');
  expect(await screen.findByText('Half a wo')).toBeOnTheScreen();
  expect(screen.getByText('4 Feb 2027')).toBeOnTheScreen();
});

test('a letter that was never sealed is reached from Detail after its review', async () => {
  const reviewed = buildDecision({ on: '2026-06-01', review: {} });
  const content = { ...BLANK_LETTER, text: 'Never sent' };
  const ids = { decisionId: reviewed.id, cycleId: reviewed.cycles[0].id, letterId: 'letter' };
  await openApp(`/decision/${reviewed.id}`, { decisions: [reviewed] });
  await act(() => saveDraft({ kind: 'letter', ...ids, content, writtenOn: '2026-06-20' }));
  await press('Read your draft');

  expect(await screen.findByText('Never sent')).toBeOnTheScreen();
  expect(screen.getByText('20 Jun 2026')).toBeOnTheScreen();
});
