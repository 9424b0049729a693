import { fieldsOf } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { recordKey } from '@journal/storage';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { decisions } from '../support/app';
import { clock, disk } from '../support/fakeServices';
import { openApp } from '../support/openApp';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const openDetail = (story, pro = false) =>
  openApp('/decision/lisbon', { pro, decisions: [buildDecision({ id: 'lisbon', ...story })] });

test.each(['Pacific/Pago_Pago', 'Europe/Berlin', 'Pacific/Kiritimati'])(
  'due on the 12th is the 12th in %s, in Today and Detail, also after an edit',
  async (zone) => {
    clock.set('2027-01-06', '23:30', zone);
    await openApp('/', { decisions: [buildDecision({ on: '2026-12-13', expectedOutcome: 'Sun' })] });
    await press('Move to Lisbon, 6 days left, 12 Jan');
    await press('Edit');
    await fireEvent.changeText(screen.getByLabelText('Expected outcome'), 'Rain');
    await press('Save');
    expect(await screen.findByText('edited since')).toBeOnTheScreen();
    expect(screen.getByText('Sun')).toBeOnTheScreen();
    expect(screen.getByText('Opens on 12 Jan 2027')).toBeOnTheScreen();
  },
);

test('an unreadable record is reported, and the journal is not called empty', async () => {
  disk.values.set(recordKey('cut-short'), '{"v":1,"wri');
  await openApp('/', {});
  expect(await screen.findByText(/^1 decision could not be read/)).toBeOnTheScreen();
  expect(screen.queryByText(/No decisions yet/)).toBeNull();
});

test('a changed length counts from the start, and a day that has come cannot be picked', async () => {
  await openDetail({ on: '2026-11-01', cycleDays: 90 }, true);
  await press(/Change the day/);
  expect(screen.getByRole('radio', { name: /^30 days/ })).toBeDisabled();
  await press(/^365 days/, 'radio');
  await press('Save');
  expect(await screen.findByText('Opens on 1 Nov 2027')).toBeOnTheScreen();
});

test('Pro adds a second cycle, while the due one still asks for its letter first', async () => {
  await openDetail({ on: '2026-12-07', letter: { text: 'Hello' } }, true);
  await press(/Add cycle/);
  await press(/^90 days/, 'radio');
  await press('Save');
  expect(await screen.findByText('90-day review')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Open letter/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: /Start review/ })).toBeDisabled();
});

test('Delete names the sealed letter that goes, and erases it', async () => {
  await openDetail({ letter: { text: 'ZEBRA' } });
  await press('Delete');
  expect(screen.getByText('Also destroys 1 sealed letter, unread')).toBeOnTheScreen();
  await press('Delete for good');
  expect(await screen.findByText(/No decisions yet/)).toBeOnTheScreen();
  expect(decisions()).toEqual([]);
  await waitFor(() => expect(disk.dump()).not.toContain('ZEBRA'));
});

test('an edit that lost to another device stays readable', async () => {
  const decision = buildDecision({ id: 'lisbon' });
  const fields = { ...fieldsOf(decision), rationale: 'Written on the tablet' };
  const rivalEdits = [{ revision: { tablet: 1 }, updatedAt: decision.updatedAt, fields }];
  await openApp('/decision/lisbon', { decisions: [{ ...decision, rivalEdits }] });
  expect(await screen.findByText('Written on the tablet')).toBeOnTheScreen();
});

test('All decisions narrows by words, status and tag, and never finds a sealed letter', async () => {
  await openApp('/decisions', {
    decisions: [
      buildDecision({ title: '搬去里斯本', tagIds: ['home'], letter: { text: 'ZEBRA' } }),
      buildDecision({ title: 'Sell the car', on: '2026-06-01', review: {} }),
    ],
  });
  const rows = () => screen.queryAllByText(/里斯本|the car/).map((row) => row.props.children);
  await fireEvent.changeText(await screen.findByLabelText('Search'), '里斯本');
  expect(rows()).toEqual(['搬去里斯本']);
  await fireEvent.changeText(screen.getByLabelText('Search'), 'zebra');
  await press('Show everything');
  await press(/^Reviewed/, 'radio');
  expect(rows()).toEqual(['Sell the car']);
  await press('Home', 'checkbox');
  expect(rows()).toEqual([]);
});

test('a reviewed decision says so at the top, and leads to its Then and Now', async () => {
  await openDetail({ on: '2026-12-01', review: { actualOutcome: 'We stayed' } });
  await press('Then and Now, Reviewed, 31 Dec 2026');
  expect(await screen.findByRole('heading', { name: 'Then and Now' })).toBeOnTheScreen();
});

test("the decision's own expectation is dated once a later review has a prediction of its own", async () => {
  await openDetail({ on: '2026-12-01', expectedOutcome: 'A flat', review: {} }, true);
  expect(screen.queryByText(/^Expected outcome · /)).toBeNull();
  await press('Add cycle');
  await press('Save');
  expect(await screen.findByText('Expected outcome · 1 Dec 2026')).toBeOnTheScreen();
});
