import { NO_ENTITLEMENT } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as ScreenCapture from 'expo-screen-capture';

import { useEntitlementStore } from '@/stores/billing/entitlementStore';
import { saveLabel } from '@/stores/library/libraryActions';
import { updateSettings } from '@/stores/settingsStore';

import { openApp } from '../support/openApp';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const decisions = [buildDecision({ on: '2026-10-01', letter: { text: 'Be brave.' }, review: {} })];
const LOCKED = 'This page comes with Pro';
const button = (name) => screen.getByRole('button', { name });
const captureBlocks = () =>
  ScreenCapture.preventScreenCaptureAsync.mock.calls.length -
  ScreenCapture.allowScreenCaptureAsync.mock.calls.length;

test('with fewer than three reviews, Insights says what it waits for', async () => {
  await openApp('/insights', { decisions });
  expect(screen.getByText('Review 3 decisions to see patterns.')).toBeOnTheScreen();
  expect(screen.queryByText('Overconfidence')).toBeNull();
});

test('one answer is told in words, and an interim review is said not to count', async () => {
  const reviews = [{ asExpected: 'partly' }, { interim: true }];
  await openApp('/insights', {
    decisions: reviews.map((review) => buildDecision({ on: '2026-10-01', confidence: 5, review })),
  });
  expect(screen.getByText('The one time you were sure, it went partly as you expected.')).toBeOnTheScreen();
  expect(screen.getByText('A review that was too early to tell does not count here.')).toBeOnTheScreen();
  expect(screen.queryByText('Confidence 5')).toBeNull();
});

test('a finished quarter speaks of the past, and a figure shows what it rests on', async () => {
  const rated = buildDecision({ on: '2026-10-01', tagIds: ['career'], review: { satisfaction: 5 } });
  const unrated = buildDecision({ on: '2026-10-01', tagIds: ['career'], review: {} });
  const regretted = buildDecision({
    on: '2026-06-01',
    confidence: 5,
    review: { satisfaction: 1, regret: 5 },
  });
  await openApp('/insights/report/2026-Q4', { decisions: [rated, unrated, regretted], pro: true });
  expect(screen.getByText('Patterns take 3 reviews, and this period had 2.')).toBeOnTheScreen();

  await act(async () => router.push('/insights/report/2026'));
  expect(button(/^Overconfidence/)).toHaveTextContent(/^OverconfidenceToo few ratings for a rate1 of 1\W?$/);
  expect(screen.getByText('None noted on the 1 regretted decision')).toBeOnTheScreen();

  await act(async () => router.push('/insights/full'));
  await fireEvent.press(screen.getByRole('tab', { name: 'Tags' }));
  expect(screen.getByText('2 reviews, 1 rated')).toBeOnTheScreen();
});

test('the card of a year with three reviews on time and three never done says 3 of 6', async () => {
  const year = [4, 5, 5, null, null, null].map((satisfaction) =>
    buildDecision({ on: '2026-03-01', ...(satisfaction && { review: { satisfaction } }) }),
  );
  await openApp('/insights/report/2026/share', { decisions: year, pro: true });
  for (const text of ['50%', '3 of 6 due', '4.7 / 5', 'from 3 ratings'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a card leaves out a figure that rests on nothing, and counts one in the singular', async () => {
  await openApp('/insights/report/2026/share', { decisions, pro: true });
  expect(screen.getByText('Letter opened')).toBeOnTheScreen();
  expect(screen.queryByText('Satisfaction')).toBeNull();
});

test('an own tag and a built-in one are one tag in a language that gives them one name', async () => {
  await openApp('/decisions', {
    decisions: [['career'], ['own']].map((tagIds) => buildDecision({ tagIds })),
  });
  await act(async () => void (await saveLabel('tag', { id: 'own', name: '事业' })));
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);

  await act(async () => void (await updateSettings({ language: 'zh-Hans' })));
  await fireEvent.press(screen.getByRole('checkbox', { name: '事业' }));
  expect(screen.getAllByRole('button', { name: /^Move to Lisbon/ })).toHaveLength(2);
});

test.each(['full', 'charts', 'reports', 'yearbook', 'report/2026', 'report/2026/share'])(
  'a link to %s does not let Basic in',
  async (page) => {
    await openApp(`/insights/${page}`, { decisions });
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  },
);

test('the yearbook blocks capture, and closes when Pro lapses', async () => {
  await openApp('/insights/yearbook', { decisions, pro: true });
  expect(screen.getByText('Be brave.')).toBeOnTheScreen();
  expect(captureBlocks()).toBe(1);

  await act(async () => useEntitlementStore.setState({ entitlement: NO_ENTITLEMENT }));
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByText('Be brave.')).toBeNull();
  expect(captureBlocks()).toBe(0);
});

test('capture is blocked while letters are picked, and for a card that quotes one', async () => {
  await openApp('/insights/report/2026/share', { decisions, pro: true });
  await fireEvent.press(button('Quote letters, None'));
  expect(captureBlocks()).toBe(1);
  await fireEvent.press(screen.getByRole('checkbox'));
  await fireEvent.press(button('Done'));
  expect(screen.getByText('Be brave.')).toBeOnTheScreen();
  expect(captureBlocks()).toBe(1);
});
