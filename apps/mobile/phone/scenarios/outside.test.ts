import assert from 'node:assert/strict';

import { buildDecision } from '@journal/core/testing';

import { cloudAccount, resetCloud } from '../../tests/support/native/cloud';
import { install, storedDecisions, storedMedia } from '../journal';
import { onBothPhones } from '../onBothPhones';
import { Phone } from '../phone';

// What passes between the app and the rest of the phone.

const SEALED = 'Not before the day';
const photos = (file: string) => [{ file, bytes: 3000, width: 1600, height: 1200 }];
const journal = () => [
  buildDecision({ title: 'Move to Lisbon', letter: { text: SEALED, photos: photos('sealed.jpg') } }),
  buildDecision({
    title: '卖掉货车',
    on: '2026-11-01',
    letter: { text: 'Read long ago', photos: photos('opened.jpg') },
    review: { lesson: 'Ask sooner' },
  }),
];

onBothPhones('every export reaches the share sheet, and none holds a sealed letter', async (phone) => {
  await install(phone, { decisions: journal(), pro: true });
  await phone.launch('/settings/data');
  for (const format of ['Markdown', '.ics', 'CSV', 'PDF', 'ZIP', 'long image']) {
    await phone.press(new RegExp(`^Export ${format}`));
    await phone.wait(2000);
  }

  const shared = phone.device.shared.map(({ name, bytes }) => [
    name.split('.').at(-1),
    Buffer.from(bytes).toString(),
  ]);
  assert.deepEqual(
    shared.map(([extension, text]) => [extension, text?.includes('卖掉货车'), text?.includes(SEALED)]),
    ['md', 'ics', 'csv', 'pdf', 'zip', 'png'].map((extension) => [
      extension,
      !/ics|png/.test(extension),
      false,
    ]),
  );
});

onBothPhones('a picked CSV or Markdown file is imported', async (phone) => {
  await install(phone);
  const files = {
    'a.csv': '\uFEFFtitle;cycleDays\r\n搬去里斯本;90\r\n',
    'b.md': '# Sell the van\n\nIt is *old*.\n',
  };
  for (const [name, text] of Object.entries(files)) {
    await phone.launch('/settings/data');
    phone.device.nextPick = [{ name, bytes: new TextEncoder().encode(text) }];
    await phone.press(/^Import a file/);
    await phone.press('Import');
    await phone.see('1 decision imported');
  }
  assert.deepEqual(
    storedDecisions(phone)
      .map(({ title, cycles }) => `${title} ${cycles[0]?.dueDate}`)
      .sort(),
    ['Sell the van 2027-02-05', '搬去里斯本 2027-04-06'],
  );
  const cached = phone.device.files.walk(phone.device.files.cache);
  assert.deepEqual(
    cached.filter((path) => !path.endsWith('/install-mark')),
    [],
  );
});

onBothPhones('review days go into the system calendar, and out again', async (phone) => {
  phone.device.zone = 'Pacific/Kiritimati';
  await install(phone, { decisions: journal() });
  await phone.launch('/settings/calendar');
  await phone.press(/^Sync to system calendar/);
  await phone.wait(2000);
  const events = phone.device.calendars.flatMap((calendar) => calendar.events);
  assert.deepEqual(
    events.map(({ day, title }) => [day, title]),
    [['2027-02-05', 'Review day']],
  );

  await phone.press(/^Sync to system calendar/);
  await phone.wait(2000);
  assert.deepEqual(phone.device.calendars, []);
});

onBothPhones('a second phone gets the journal and its photos through the cloud', async (phone) => {
  resetCloud();
  await install(phone, { decisions: journal() });
  await phone.launch('/settings/sync');
  await phone.press(/^Cloud sync/);
  await phone.see('Up to date');
  assert.ok(cloudAccount.files.size > 0);
  phone.kill();

  const second = new Phone(phone.device.platform);
  await second.launch();
  await second.press(/^Cloud sync/);
  await second.press('Get started');
  await second.see('Move to Lisbon');
  await second.wait(10_000);
  second.kill();
  const contents = (of: Phone) =>
    storedDecisions(of).map((decision) => [decision, storedMedia(of, decision)]);
  assert.deepEqual(contents(second), contents(phone));
  assert.equal(second.device.notifications.size, 1);
});
