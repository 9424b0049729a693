import assert from 'node:assert/strict';

import { buildDecision } from '@journal/core/testing';

import { install } from '../journal';
import { onBothPhones } from '../onBothPhones';

const decisions = [
  buildDecision({
    title: 'Move to Berlin',
    on: '2026-11-01',
    context: '後來發現 São Paulo 更好',
    review: { lesson: 'Visit in winter first.' },
  }),
];

onBothPhones('a lesson comes back, search folds its text, and a swipe turns the month', async (phone) => {
  await install(phone, { decisions });
  await phone.launch();
  await phone.see('Visit in winter first.');

  await phone.press('New decision');
  await phone.type('Title', 'Moving to Oslo');
  await phone.see('1 Dec 2026 · Move to Berlin');
  await phone.back();

  await phone.open('/decisions');
  await phone.type('Search', '后来，ＳＡＯ');
  await phone.see('Context');
  await phone.back();

  await phone.open('/calendar');
  const finger = await phone.touch(/^Tue, 12 Jan/);
  for (const across of [20, 40, 120]) finger.slide(across, 4);
  finger.lift();
  await phone.see('December 2026');
  assert.ok(phone.control(/^Move to Berlin, Reviewed/));
});
