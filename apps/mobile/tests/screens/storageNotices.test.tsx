import { buildDecision, generateJournal } from '@journal/core/testing';
import { dueIndexOf, recordKey } from '@journal/storage';
import { slotRow } from '@journal/storage/testing';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { writeLetterText } from '@/stores/drafts/letterDraftActions';

import { launch, quit, seed } from '../support/app';
import { damageRecord, fail } from '../support/damage';
import { disk } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a decision that stays unreadable can be discarded, after trying again', async () => {
  disk.values.set(recordKey('cut-short'), '{"format":2,"wri');
  await openApp('/', {});
  await press('Try again');
  await press('Discard…');
  await press('Discard');
  expect(await screen.findByText(/No decisions yet/)).toBeOnTheScreen();
  expect(disk.values.has(recordKey('cut-short'))).toBe(false);
});

describe("a letter's draft whose decision", () => {
  const lisbon = buildDecision({ id: 'lisbon' });
  const cycleId = lisbon.cycles[0].id;

  async function openAfter(spoil, url) {
    await launch({ decisions: [lisbon] });
    await writeLetterText(cycleId, 'Dear me, be brave');
    await quit();
    spoil();
    await openApp(url);
  }

  test('is lost can be read from Today, and copied', async () => {
    await openAfter(() => damageRecord('lisbon'), '/');
    await press('Read your draft');
    expect(await screen.findByText('Dear me, be brave')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
  });

  test('does not answer stays hidden, because it may have been sealed', async () => {
    await openAfter(() => fail('read', /^decision\//), `/cycle/${cycleId}/draft`);
    expect(screen.queryByText('Dear me, be brave')).toBeNull();
  });
});

test('a link to a finished decision waits for the whole journal, and never calls it gone', async () => {
  const finished = buildDecision({
    id: 'old',
    title: 'Long ago',
    on: '2020-01-01',
    review: { on: '2020-02-01' },
  });
  const journal = generateJournal(5, '2027-01-06').concat(buildDecision({ id: 'open' }));
  disk.values.set(...slotRow('due-index', dueIndexOf(journal)));
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  disk.before = ({ target }) => (target === recordKey('old') ? slow : undefined);

  seed({ decisions: [...journal, finished] });
  await renderRouter('./app', { initialUrl: '/decision/old' });
  await act(async () => {
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });
  expect(await screen.findByLabelText('Loading your journal')).toBeOnTheScreen();
  await act(async () => release());
  expect(await screen.findByText('Long ago')).toBeOnTheScreen();
});
