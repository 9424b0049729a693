import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildDecision } from '@journal/core/testing';

import { WIDGET_NAMES } from '../../src/widgets/widgetView';
import { install } from '../journal';
import { Phone } from '../phone';

void test('android: the widgets count down with the app closed, and never read the journal', async () => {
  const phone = new Phone('android');
  await install(phone, {
    decisions: [buildDecision({ context: 'x'.repeat(9000), letter: { text: 'Be kind' } })],
  });
  await phone.launch();
  await phone.wait(5000);
  phone.kill();
  phone.setDate('2027-01-19');

  for (const widgetName of WIDGET_NAMES) {
    phone.device.widgets.delete(widgetName);
    const data = { widgetName, widgetId: 1, widgetAction: 'WIDGET_UPDATE', width: 160, height: 160 };
    const app = phone.start({ task: { name: 'RNWidgetBackgroundTask', data } });
    await phone.wait(1000);
    assert.ok(phone.device.widgets.has(widgetName) && app.bytesRead < 9000, widgetName);
  }
  const drawn = JSON.stringify([...phone.device.widgets]);
  assert.match(drawn, /"text":"17"/);
  assert.doesNotMatch(drawn, /Lisbon|Be kind/);
});
