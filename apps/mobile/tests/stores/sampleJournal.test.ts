import { dueQueue, LANGUAGES } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { RecordStore } from '@journal/storage';
import { mergeRecords } from '@journal/sync/merge';

import { enterSample, leaveSample, moveDate } from '@/dev/sampleActions';
import { realOrSample } from '@/dev/sampleServices';
import { useJournalStore } from '@/stores/journal/journalStore';

import { decisions, launch, restart } from '../support/app';
import * as phone from '../support/fakeServices';

jest.mock('@/dev/sampleState', () => {
  let daysAhead = null;
  return {
    readDaysAhead: () => daysAhead,
    writeDaysAhead: async (days) => void (daysAhead = days),
    restartApp: async () => undefined,
  };
});

async function recordsOn(disk) {
  const records = [];
  const { faults } = await new RecordStore(disk, mergeRecords).load((record) => records.push(record));
  expect(faults).toEqual([]);
  return records;
}

afterEach(leaveSample);

test.each(LANGUAGES)('the sample in %s has a sealed letter that is due today', async (language) => {
  await launch({ settings: { language } });
  await enterSample();

  const due = dueQueue(await recordsOn(realOrSample(phone).disk), '2027-01-06');
  expect(due.map(({ cycle }) => [cycle.dueDate, cycle.letter?.state])).toEqual([
    ['2027-01-03', undefined],
    ['2027-01-06', 'sealed'],
  ]);
});

test('the sample and the real journal never see each other', async () => {
  const own = buildDecision();
  await launch({ decisions: [own] });
  await enterSample();
  const sampleIds = (await recordsOn(realOrSample(phone).disk)).map(({ id }) => id);
  await leaveSample();
  await restart();

  expect(sampleIds).not.toContain(own.id);
  expect(decisions().map(({ id }) => id)).toEqual([own.id]);
  expect(useJournalStore.getState()).toMatchObject({ faults: [], restoredCount: 0 });
});

test('the date moves only inside the sample', async () => {
  await launch({});
  await enterSample();
  const sample = realOrSample(phone);
  await moveDate(30);
  expect(sample.clock.now()).toMatchObject({ day: '2027-02-05', time: '12:00' });

  await leaveSample();
  expect(realOrSample(phone).clock.now().day).toBe('2027-01-06');
  await expect(moveDate(30)).rejects.toThrow('Only the sample');
});

test("the sample leaves the real reminders and the device's id alone", async () => {
  await launch({ decisions: [buildDecision()] });
  const deviceId = await phone.deviceSecrets.get('device-id');
  await enterSample();
  const { reminders, deviceSecrets } = realOrSample(phone);

  await reminders.cancel(['review-2027-02-05T09:00']);
  await reminders.schedule(null, { day: '2027-01-13', time: '09:00' }, 'due', { title: '', body: '' });
  await deviceSecrets.set('device-id', 'another');

  expect(await phone.reminders.pendingIds()).toEqual(['review-2027-02-05T09:00']);
  expect(await phone.deviceSecrets.get('device-id')).toBe(deviceId);
});
