import type { SlotSpec } from './slot';

/** Whether the app lock was on. It locks nothing: it only lets a restored phone offer the lock again. */
export const LOCK_WAS_ON_SLOT: SlotSpec<boolean> = {
  name: 'lock-was-on',
  isValid: (value): value is boolean => typeof value === 'boolean',
  initial: false,
};
