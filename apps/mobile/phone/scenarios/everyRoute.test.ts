import assert from 'node:assert/strict';

import { everyRoute, livedInJournal } from '../../e2e/support/everyRoute';
import { install } from '../journal';
import { onBothPhones } from '../onBothPhones';
import { SCREENS } from '../screens';
import { layoutFaults } from '../ui/layoutFaults';

const VISITS = [
  { screen: 0, language: 'en', fontScale: 1, pro: true },
  { screen: 1, language: 'zh-Hans', fontScale: 1, pro: true },
  { screen: 0, language: 'en', fontScale: 2, pro: true },
  { screen: 0, language: 'zh-Hant', fontScale: 2, pro: false },
] as const;

for (const { screen, language, fontScale, pro } of VISITS) {
  const { width, height } = SCREENS.ios[screen] ?? {};
  onBothPhones(
    `every route fits ${width}×${height}, in ${language} at ${fontScale * 100}%, on ${pro ? 'Pro' : 'Basic'}`,
    async (phone) => {
      const { device } = phone;
      Object.assign(device, { screen: SCREENS[device.platform][screen], language, fontScale });
      const journal = livedInJournal(language);
      await install(phone, { decisions: journal.decisions, pro });
      await phone.launch();

      const faults: string[] = [];
      const drawn = new Set<string>();
      const routes: string[] = everyRoute(journal);
      for (const route of routes) {
        await phone.open(route);
        await phone.wait(1000);
        drawn.add(phone.texts().join());
        faults.push(
          ...layoutFaults(phone.app.surface.root, device.screen).map((fault) => `${route}: ${fault}`),
        );
      }
      assert.deepEqual(faults, []);
      assert.ok(drawn.size > routes.length * 0.9, 'The links lead to different screens');
    },
  );
}
