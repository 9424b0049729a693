import { addDays, BLANK_REVIEW } from '@journal/core';
import { buildDecision } from '@journal/core/testing';

import { deleteDecision } from '@/stores/journal/decisionActions';
import { unsealLetter } from '@/stores/journal/letterActions';
import { saveReview } from '@/stores/journal/reviewActions';
import { updateSettings } from '@/stores/settingsStore';
import { askForReminders, useReminderStore } from '@/stores/surfaces/reminderStore';

import { launch, logDecision, restart, settle } from '../support/app';
import { appPresence, clock, reminders } from '../support/fakeServices';

const answers = { ...BLANK_REVIEW, actualOutcome: 'Fine.' };

async function pending() {
  await settle();
  return (await reminders.pendingIds()).sort();
}

test('a new decision is announced at 09:00 on its day, in words that are not its own', async () => {
  await launch({});
  const { cycles } = await logDecision({ title: 'ZEBRA' });
  await settle();
  expect([...reminders.pending.values()]).toEqual([
    {
      cycleId: cycles[0].id,
      fireAt: { day: '2027-02-05', time: '09:00' },
      kind: 'due',
      title: 'Review day',
      body: 'A decision is ready to look back on.',
    },
  ]);

  await updateSettings({ language: 'zh-Hans' });
  await settle();
  expect([...reminders.pending.values()][0].body).toBe('有 1 个决定可以复盘了。');
});

test('opening the letter leaves the follow-up, and saving the review cancels it', async () => {
  const decision = buildDecision({ letter: { text: 'Hello' } });
  clock.set('2027-02-05', '10:00');
  await launch({ decisions: [decision], pro: true });
  await unsealLetter(decision.cycles[0].id);
  expect(await pending()).toEqual(['review-2027-02-05T20:00']);
  await saveReview(decision.cycles[0].id, answers);
  expect(await pending()).toEqual([]);
});

test('with 260 cycles and a weekly visit, every day is announced and never more than 60 are pending', async () => {
  const journal = Array.from({ length: 260 }, (_, index) =>
    buildDecision({ cycleDays: index === 0 ? 365 : index }),
  );
  const [farthest, , deleted, ...rest] = journal;
  await launch({ decisions: journal, pro: true });
  await deleteDecision(deleted.id);
  const reviewed = new Set([deleted.cycles[0].id]);

  for (let offset = 1; offset <= 365; offset++) {
    const today = addDays('2027-01-06', offset);
    expect((await pending()).length).toBeLessThanOrEqual(60);
    clock.set(today, '12:00');
    for (const { cycleId } of reminders.fireDue()) expect(reviewed.has(cycleId)).toBe(false);
    if (offset % 7 !== 0) continue;
    appPresence.become('active');
    for (const [cycle] of rest
      .map((decision) => decision.cycles)
      .filter(([{ dueDate }]) => dueDate === today)) {
      await saveReview(cycle.id, answers);
      reviewed.add(cycle.id);
    }
  }

  const announced = reminders.delivered.filter((reminder) => reminder.kind === 'due');
  expect(announced.map((reminder) => reminder.fireAt.day)).toEqual(
    journal
      .filter((decision) => decision !== deleted)
      .map((decision) => decision.cycles[0].dueDate)
      .sort(),
  );
  expect(announced.at(-1).cycleId).toBe(farthest.cycles[0].id);
});

test('alarms that the system forgot come back once, however often the app starts', async () => {
  await launch({ decisions: [buildDecision(), buildDecision({ cycleDays: 90 })] });
  reminders.pending.clear();
  await restart();
  await restart();
  expect(await pending()).toEqual(['review-2027-02-05T09:00', 'review-2027-04-06T09:00']);
});

test.each([
  ['in the app', 'undetermined', askForReminders],
  ['in the system settings', 'denied', () => ((reminders.state = 'granted'), appPresence.become('active'))],
])('permission given late %s sets what was waiting', async (_, before, allow) => {
  reminders.state = before;
  await launch({ decisions: [buildDecision()] });
  expect([useReminderStore.getState().permission, await pending()]).toEqual([before, []]);
  await allow();
  expect(await pending()).toEqual(['review-2027-02-05T09:00']);
});

test('a reminder that the system turns down fails no save, and is reported and tried again', async () => {
  await launch({});
  const schedule = jest.spyOn(reminders, 'schedule').mockRejectedValue(new Error('No'));
  await logDecision();
  expect([await pending(), useReminderStore.getState().failed]).toEqual([[], true]);
  schedule.mockRestore();
  appPresence.become('active');
  expect([await pending(), useReminderStore.getState().failed]).toEqual([['review-2027-02-05T09:00'], false]);
});

test.each(['cancel', 'pendingIds'])(
  'a system that fails at %s is still given the new reminder',
  async (call) => {
    await launch({});
    const broken = jest.spyOn(reminders, call).mockRejectedValue(new Error('Busy'));
    await logDecision();
    await settle();
    broken.mockRestore();
    expect(await reminders.pendingIds()).toEqual(['review-2027-02-05T09:00']);
  },
);

test('a system that does not say whether reminders are allowed is reported, and asked again', async () => {
  await launch({});
  const broken = jest.spyOn(reminders, 'permission').mockRejectedValue(new Error('Busy'));
  await logDecision();
  await settle();
  broken.mockRestore();
  expect(useReminderStore.getState().failed).toBe(true);

  appPresence.become('active');
  await settle();
  expect([useReminderStore.getState().failed, await reminders.pendingIds()]).toEqual([
    false,
    ['review-2027-02-05T09:00'],
  ]);
});
