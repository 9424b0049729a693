import assert from 'node:assert/strict';

import { buildDecision } from '@journal/core/testing';

import { install } from '../journal';
import { onBothPhones } from '../onBothPhones';

const decisions = [buildDecision({ on: '2026-11-01', letter: { text: 'Be brave.' }, review: {} })];

onBothPhones('Back from the quote picker keeps the choice, and then leaves the card', async (phone) => {
  await install(phone, { decisions, pro: true });
  await phone.launch();
  await phone.open('/insights/report/2026/share');
  await phone.press('Quote letters, None');
  await phone.press(/Move to Lisbon/);
  await phone.back();
  assert.ok(phone.control('Quote letters, 1') && phone.shows('Be brave.'));
  await phone.back();
  assert.ok(phone.control('New decision'));
});

onBothPhones('Search does not autocorrect', async (phone) => {
  await install(phone, { decisions, pro: true });
  await phone.launch('/decisions');
  assert.equal(phone.control('Search')?.node.props.autoCorrect, false);
  await phone.launch('/settings/data');
  await phone.press('Choose decisions for an image');
  assert.equal(phone.control('Search')?.node.props.autoCorrect, false);
});
