import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countCalls } from '../startUp/countCalls';

const MOST = { fileCallsBeforeToday: 30, fileCallsAfterStart: 200, fileCallsIdleSync: 30 } as const;
/** Today reads the open decisions, about a twentieth of this journal. A record is about 2 kB. */
const mostBytes = (decisions: number): number => 60_000 + decisions * 150;

for (const decisions of [25, 1000, 10_000]) {
  void test(`a start with ${decisions} decisions stays within its native calls`, async () => {
    const counts = await countCalls(decisions);
    for (const [name, most] of Object.entries({ ...MOST, storageBytesBeforeToday: mostBytes(decisions) })) {
      const count = counts[name as keyof typeof counts];
      assert.ok(count <= most, `${name} is ${count}, and may be ${most}`);
    }
  });
}
