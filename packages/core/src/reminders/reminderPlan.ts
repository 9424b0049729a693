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
const AFTERNOON: TimeOfDay = '14:00';
const EVENING: TimeOfDay = '20:00';

/** When reminders share an instant, the earliest kind here gives the words. */
const KIND_ORDER: ReminderKind[] = ['due', 'important', 'follow-up', 'before'];

type Candidate = [kind: PlannedReminder['kind'], at: WallTime, items: AgendaItem[]];

function candidatesFor(day: Day, items: AgendaItem[], settings: Settings, limits: PlanLimits): Candidate[] {
  const candidates: Candidate[] = [['due', { day, time: MORNING }, items]];
  if (!limits.extraReminders) return candidates;
  const important = settings.importanceBoost ? items.filter((item) => item.importance === 'high') : [];
  if (important.length > 0) candidates.push(['important', { day, time: AFTERNOON }, important]);
  if (settings.followUp) candidates.push(['follow-up', { day, time: EVENING }, items]);
  if (settings.preDueReminderDays > 0) {
    candidates.push(['before', { day: addDays(day, -settings.preDueReminderDays), time: MORNING }, items]);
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
    else if (byDay.size > MOST_PENDING_REMINDERS + 2) break;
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
  // From yesterday, because quiet hours can push its follow-up into this morning.
  for (const [day, dueItems] of nearestDueDays(agenda, addDays(now.day, -1))) {
    for (const [kind, at, items] of candidatesFor(day, dueItems, settings, limits)) {
      const fireAt = outsideQuietHours(at, settings);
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
