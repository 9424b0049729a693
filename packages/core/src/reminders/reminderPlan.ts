import type { AgendaItem } from './agenda';
import { MORNING, outsideQuietHours, type WallTime } from './quietHours';
import { reminderId, type ReminderKind } from './reminderPort';
import type { PlanLimits } from '../billing/limits';
import { addDays, type Day, type Moment, type TimeOfDay } from '../days';
import { compareText } from '../journal/cycles';
import type { Settings } from '../settings';

export interface PlannedReminder {
  id: string;
  fireAt: WallTime;
  kind: Exclude<ReminderKind, 'test'>;
  /** The cycles that it is about. Empty for `more`. */
  cycleIds: string[];
}

/** iOS silently keeps only 64. */
const MOST_PENDING_REMINDERS = 60;
const NEAR_DAYS = 7;
/** Days after its due day on which an unreviewed cycle is recalled. */
export const MISSED_DAYS = [3, 10] as const;
/** One more than the last recall, because quiet hours can push a reminder into the next morning. */
const LOOK_BACK_DAYS = Math.max(...MISSED_DAYS) + 1;

export type TimedKind = Exclude<ReminderKind, 'more' | 'test'>;

const TIMES: Record<TimedKind, TimeOfDay> = {
  due: MORNING,
  important: '14:00',
  'follow-up': '20:00',
  missed: MORNING,
  before: MORNING,
};

/** When reminders share an instant, the earliest kind here gives the words. */
const KIND_ORDER: ReminderKind[] = ['due', 'important', 'follow-up', 'missed', 'before'];

/** When a reminder that is meant for `day` fires. Screens show this, so that they agree with the plan. */
export function reminderTime(kind: TimedKind, day: Day, settings: Settings): WallTime {
  return outsideQuietHours({ day, time: TIMES[kind] }, settings);
}

type Candidate = [kind: TimedKind, day: Day, items: AgendaItem[]];

function candidatesFor(day: Day, items: AgendaItem[], settings: Settings, limits: PlanLimits): Candidate[] {
  const candidates: Candidate[] = [['due', day, items]];
  if (!limits.extraReminders) return candidates;
  const important = settings.importanceBoost ? items.filter((item) => item.importance === 'high') : [];
  if (important.length > 0) candidates.push(['important', day, important]);
  if (settings.followUp) candidates.push(['follow-up', day, items]);
  if (settings.preDueReminderDays > 0) {
    candidates.push(['before', addDays(day, -settings.preDueReminderDays), items]);
  }
  if (settings.missedReminder) {
    for (const days of MISSED_DAYS) candidates.push(['missed', addDays(day, days), items]);
  }
  return candidates;
}

/** The first due days from `from` on. Later ones could never win a place in the plan. */
function nearestDueDays(agenda: readonly AgendaItem[], from: Day): Map<Day, AgendaItem[]> {
  const byDay = new Map<Day, AgendaItem[]>();
  for (const item of agenda) {
    if (item.dueDate < from) continue;
    const sameDay = byDay.get(item.dueDate);
    if (sameDay) sameDay.push(item);
    else if (byDay.size > MOST_PENDING_REMINDERS + LOOK_BACK_DAYS + 1) break;
    else byDay.set(item.dueDate, [item]);
  }
  return byDay;
}

function futureReminders(
  agenda: readonly AgendaItem[],
  now: Moment,
  settings: Settings,
  limits: PlanLimits,
): PlannedReminder[] {
  const byId = new Map<string, PlannedReminder>();
  const nowId = reminderId(now);
  for (const [day, dueItems] of nearestDueDays(agenda, addDays(now.day, -LOOK_BACK_DAYS))) {
    for (const [kind, on, items] of candidatesFor(day, dueItems, settings, limits)) {
      const fireAt = reminderTime(kind, on, settings);
      const id = reminderId(fireAt);
      if (id <= nowId) continue;
      const cycleIds = items.map((item) => item.cycleId);
      const other = byId.get(id);
      byId.set(id, {
        id,
        fireAt,
        kind: other && KIND_ORDER.indexOf(other.kind) < KIND_ORDER.indexOf(kind) ? other.kind : kind,
        cycleIds: other ? [...new Set([...other.cycleIds, ...cycleIds])] : cycleIds,
      });
    }
  }
  return [...byId.values()].sort(byTime);
}

function byTime(a: PlannedReminder, b: PlannedReminder): number {
  return compareText(a.id, b.id);
}

/** The whole plan, in order of time, from an agenda in order of due day. */
export function planReminders(
  agenda: readonly AgendaItem[],
  now: Moment,
  settings: Settings,
  limits: PlanLimits,
): PlannedReminder[] {
  const all = futureReminders(agenda, now, settings, limits);
  const nearEnd = addDays(now.day, NEAR_DAYS);
  const isEssential = (reminder: PlannedReminder): boolean =>
    reminder.kind === 'due' || reminder.fireAt.day <= nearEnd;
  const essential = all.filter(isEssential);

  if (essential.length > MOST_PENDING_REMINDERS) {
    return essential
      .slice(0, MOST_PENDING_REMINDERS)
      .map((reminder, place) =>
        place < MOST_PENDING_REMINDERS - 1 ? reminder : { ...reminder, kind: 'more', cycleIds: [] },
      );
  }
  const extras = all
    .filter((reminder) => !isEssential(reminder))
    .slice(0, MOST_PENDING_REMINDERS - essential.length);
  return [...essential, ...extras].sort(byTime);
}
