import { addDays, epochMsAt, momentIn, type Moment } from '@journal/core';

export function shiftMoment({ zone, day, time, instant }: Moment, days: number): Moment {
  const shiftMs = epochMsAt(zone, addDays(day, days), time) - epochMsAt(zone, day, time);
  return momentIn(zone, Date.parse(instant) + shiftMs);
}
