import { test } from 'node:test';

import { Phone } from './phone';

/** Declares a test for each platform, with a new phone that has the app installed and never started. */
export function onBothPhones(name: string, scenario: (phone: Phone) => Promise<void>): void {
  for (const platform of ['ios', 'android'] as const) {
    void test(`${platform}: ${name}`, async (context) => {
      const phone = new Phone(platform);
      context.after(() => phone.kill());
      await scenario(phone);
    });
  }
}
