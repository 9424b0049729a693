import { buildDecision, unwrap } from '@journal/core/testing';
import { delay } from 'es-toolkit/promise/delay';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { saveDecisionEdit } from '@/stores/journal/decisionActions';

import { openApp } from '../support/openApp';

const decision = buildDecision({ on: '2026-12-07' });
const rename = () =>
  act(async () => unwrap(await saveDecisionEdit(decision.id, { ...decision, title: 'Move to Porto' })));
const drawn = (title) => screen.queryAllByText(title, { includeHiddenElements: true }).length;

test('a hidden tab is not drawn again by a save, and is up to date when it is next selected', async () => {
  await openApp('/calendar', { decisions: [decision] });
  await fireEvent.press(screen.getByRole('tab', { name: /Letter Box/ }));
  await rename();
  await act(() => delay(400));
  expect(drawn('Move to Porto')).toBe(0);

  await fireEvent.press(screen.getByRole('tab', { name: /Calendar/ }));
  expect(screen.getByRole('button', { name: /Move to Porto/ })).toBeOnTheScreen();
});

test('a covered screen catches up while still covered, because a swipe back shows it', async () => {
  await openApp('/calendar', { decisions: [decision] });
  await act(async () => router.push('/settings'));
  await rename();
  expect(drawn('Move to Porto')).toBe(0);

  await act(() => delay(400));
  expect([drawn('Move to Lisbon'), drawn('Move to Porto')]).toEqual([0, 1]);
});
