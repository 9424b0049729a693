import { epochMsAt, momentIn, type Day, type Moment, type TimeOfDay } from '../days';
import type { Clock, IdSource } from '../ports';

export class ManualClock implements Clock {
  private zone = 'UTC';
  private epochMs = 0;

  constructor(day: Day = '2027-01-06', time: TimeOfDay = '12:00', zone = 'UTC') {
    this.set(day, time, zone);
  }

  now(): Moment {
    return momentIn(this.zone, this.epochMs);
  }

  set(day: Day, time: TimeOfDay = '12:00', zone: string = this.zone): void {
    this.zone = zone;
    this.epochMs = epochMsAt(zone, day, time);
  }

  advance(ms: number): void {
    this.epochMs += ms;
  }

  /** The same instant, seen from another zone. */
  travel(zone: string): void {
    this.zone = zone;
  }
}

export function countingIds(prefix = 'id'): IdSource {
  let count = 0;
  return () => `${prefix}-${++count}`;
}
