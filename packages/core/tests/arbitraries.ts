import * as fc from 'fast-check';

import { addDays } from '../src';

// Both sides of the date line, half- and quarter-hour offsets, and daylight saving that starts at midnight.
export const ZONES = [
  'UTC',
  'Pacific/Pago_Pago',
  'Pacific/Kiritimati',
  'Europe/Berlin',
  'Europe/Lisbon',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Asia/Shanghai',
  'Asia/Kathmandu',
  'Asia/Beirut',
  'Australia/Lord_Howe',
];

const twoDigits = (value) => String(value).padStart(2, '0');

export const anyZone = fc.constantFrom(...ZONES);
export const anyDay = fc.integer({ min: 0, max: 4000 }).map((offset) => addDays('2026-01-01', offset));
export const anyTime = fc
  .tuple(fc.nat(23), fc.constantFrom(0, 1, 30, 59))
  .map((parts) => parts.map(twoDigits).join(':'));
