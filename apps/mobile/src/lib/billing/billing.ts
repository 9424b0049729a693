import type { Billing, Clock } from '@journal/core';
import type { Disk } from '@journal/storage';
import { requireNativeModule } from 'expo';

import type { NativeStore } from './nativeStore';
import { createPlatformBilling } from './platformBilling';

export function createBilling(disk: Disk, clock: Clock): Billing {
  return __DEV__
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would stay in release bundles
      require('./testBilling').createTestBilling(disk, clock)
    : createPlatformBilling(requireNativeModule<NativeStore>('StoreBilling'), clock);
}
