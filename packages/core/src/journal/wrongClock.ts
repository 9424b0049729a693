import { nextRevision, type Cycle, type Decision, type StoredCycle, type StoredDecision } from './records';
import { addDays, daysBetween, type Day } from '../days';
import type { RuleContext } from '../ports';
import { accept, type Result } from '../result';

/** No device with a right clock runs this release on an earlier day. */
export const RELEASE_DAY: Day = '2027-01-06';
/** Zones are up to 26 hours apart, so travel or another device can move the date back this far. */
const ZONE_SLACK_DAYS = 2;

/** Whether to ask before a cycle is counted from `today`. `latestDay` is the latest that the device has shown. */
export function isDoubtfulDay(today: Day, latestDay: Day): boolean {
  return daysBetween(today, latestDay) > ZONE_SLACK_DAYS;
}

/** A test for unreviewed cycles that were made while the clock was ahead. */
export function misdatedOn(today: Day): (cycle: Cycle) => boolean {
  const latestStart = addDays(today, ZONE_SLACK_DAYS);
  return (cycle) => cycle.startDate > latestStart && !cycle.review;
}

export function firstMisdated(decisions: readonly Decision[], today: Day): Decision | undefined {
  const isMisdated = misdatedOn(today);
  return decisions.find(({ cycles }) => cycles.some(isMisdated));
}

function startToday(cycle: StoredCycle, { now, editId }: RuleContext): StoredCycle {
  const { letter } = cycle;
  return {
    ...cycle,
    startDate: now.day,
    dueDate: addDays(now.day, cycle.lengthDays),
    revision: nextRevision(cycle.revision, editId),
    // `sealedAt` stays, because merging knows a letter by it.
    letter: letter && letter.sealedOn > now.day ? { ...letter, sealedOn: now.day } : letter,
  };
}

/** Counts the length of each misdated cycle from today. A sealed letter stays sealed. */
export function recountCycles(decision: StoredDecision, context: RuleContext): Result<StoredDecision> {
  const { day, instant } = context.now;
  const isMisdated = misdatedOn(day);
  if (!decision.cycles.some(isMisdated)) return accept(decision);
  return accept({
    ...decision,
    // A merge keeps the earlier day of creation, and so keeps this one.
    ...(decision.createdOn > day && { createdOn: day, createdAt: instant }),
    cycles: decision.cycles.map((cycle) => (isMisdated(cycle) ? startToday(cycle, context) : cycle)),
  });
}
