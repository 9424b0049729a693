import { buildDecision } from '@journal/core/testing';
import { fireEvent, screen } from 'expo-router/testing-library';

import { openApp } from '../support/openApp';

test('the month grid names its days in the chosen language and lists a tapped one', async () => {
  const decisions = [buildDecision({ on: '2026-12-13' })];
  await openApp('/calendar', { decisions, settings: { language: 'zh-Hans' } });
  expect(screen.getByRole('button', { name: /1月6日 周三, 今天/ })).toBeSelected();

  await fireEvent.press(screen.getByRole('button', { name: '2027年1月12日 周二, 1 项待复盘' }));
  expect(screen.getByRole('button', { name: /Move to Lisbon/ })).toBeOnTheScreen();
});
