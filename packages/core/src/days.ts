import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { groupBy } from 'es-toolkit/array/groupBy';

dayjs.extend(utc);

/** A calendar day as `YYYY-MM-DD`. It has no zone, so travel never shifts it, and it sorts as text. */
export type Day = string;
/** An ISO 8601 time in UTC. */
export type Instant = string;
/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

/** One reading of the clock. */
export interface Moment {
  instant: Instant;
  day: Day;
  time: TimeOfDay;
  zone: string;
}

const MS_PER_DAY = 86_400_000;

// Days are counted in UTC, where daylight saving never lengthens or shortens one.
export function addDays(day: Day, count: number): Day {
  return dayjs.utc(day).add(count, 'day').format('YYYY-MM-DD');
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

const WALL_CLOCK: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};
const wallClocks = new Map<string, Intl.DateTimeFormat>();

function createWallClock(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK, timeZone });
  } catch {
    // Hermes refuses some names that a phone gives its own zone, such as US/Pacific on iOS and GMT+08:00 on
    // Android. Given no name, it uses that same zone.
    return new Intl.DateTimeFormat('en-US', WALL_CLOCK);
  }
}

function wallClockOf(zone: string): Intl.DateTimeFormat {
  const wallClock = wallClocks.get(zone) ?? createWallClock(zone);
  wallClocks.set(zone, wallClock);
  return wallClock;
}

/** Takes the device's zone as an argument because `Date` on Hermes keeps the one that the app started in. */
export function momentIn(zone: string, epochMs: number): Moment {
  const date = new Date(epochMs);
  const parts = wallClockOf(zone).formatToParts(date);
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  // On Android, Hermes asks for hours from 1 to 24 whichever cycle it is given.
  const time = `${String(Number(hour) % 24).padStart(2, '0')}:${minute}`;
  return { instant: date.toISOString(), day: `${year}-${month}-${day}`, time, zone };
}

/** When a zone's clocks show this time: the first of a repeated time, and just after a skipped one. */
export function epochMsAt(zone: string, day: Day, time: TimeOfDay): number {
  const wallMs = (wallDay: Day, wallTime: TimeOfDay): number => Date.parse(`${wallDay}T${wallTime}:00Z`);
  const offsetAt = (epochMs: number): number => {
    const shown = momentIn(zone, epochMs);
    return wallMs(shown.day, shown.time) - epochMs;
  };
  const wanted = wallMs(day, time);
  const byEarlierOffset = wanted - offsetAt(wanted - MS_PER_DAY);
  const byLaterOffset = wanted - offsetAt(wanted + MS_PER_DAY);
  return (
    [byEarlierOffset, byLaterOffset].find((guess) => guess + offsetAt(guess) === wanted) ?? byEarlierOffset
  );
}

/** One group for each day, earliest first. Without a JIT this is much quicker than sorting through a callback. */
export function inDayGroups<T>(items: readonly T[], dayOf: (item: T) => Day): T[][] {
  const byDay = groupBy(items, dayOf);
  return Object.keys(byDay)
    .sort()
    .map((day) => byDay[day] ?? []);
}
