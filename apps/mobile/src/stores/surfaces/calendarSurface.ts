import {
  belongsToJournal,
  calendarChanges,
  reviewDaysOf,
  type Day,
  type ReviewDayEvent,
} from '@journal/core';
import { CALENDAR_SLOT, onDevice, openSlot, type CalendarLink } from '@journal/storage';

import { t } from '@/i18n';
import { disk, systemCalendar } from '@/lib/services';

import { useCalendarSyncStore, type CalendarProblem } from './calendarSyncStore';
import { useDeviceStore } from '../deviceStore';
import { cycleById, decisionById, useJournalStore } from '../journal/journalStore';
import { updateSettings } from '../settingsStore';
import type { SurfaceInput } from './surface';

const slot = openSlot(disk, CALENDAR_SLOT);

async function readLink(): Promise<CalendarLink> {
  const { deviceId } = useDeviceStore.getState();
  return onDevice(deviceId, await slot.read(), CALENDAR_SLOT.initial);
}

const knowsDecision = (id: string): boolean =>
  decisionById(id) !== undefined || useJournalStore.getState().deletedIds.has(id);

function ownEventFilter({ agenda }: SurfaceInput): (event: ReviewDayEvent) => boolean {
  const reviewDays = new Set(agenda.map(({ dueDate }) => dueDate));
  return (event) => !systemCalendar.shared || belongsToJournal(event, reviewDays, knowsDecision);
}

async function updateEvents(days: Day[], input: SurfaceInput): Promise<CalendarProblem | null> {
  const { agenda, complete, now } = input;
  // Looked up before any wait, while the journal still holds each cycle of this agenda.
  const decisionDueOn = new Map(
    agenda.map(({ dueDate, cycleId }) => [dueDate, cycleById(cycleId)?.decision.id]),
  );
  const link = await readLink();
  if (!(await systemCalendar.hasAccess())) {
    await slot.update(() => ({ ...link, state: 'revoked' }));
    const { ok } = await updateSettings({ calendarSync: false });
    useCalendarSyncStore.setState({ justRevoked: ok });
    return 'revoked';
  }

  const calendar = await systemCalendar.open(now, link.calendarId);
  // Stored before any event is made, so that turning sync off always knows to clear up.
  if (link.state !== 'linked' || link.calendarId !== calendar.id) {
    await slot.update(() => ({ ...link, state: 'linked', calendarId: calendar.id }));
  }
  if (!calendar.events) return null;

  const title = t('systemCalendar.event');
  const { add, removeIds } = calendarChanges(days, calendar.events.filter(ownEventFilter(input)), {
    title,
    onlyAdd: !complete,
    shared: systemCalendar.shared,
  });
  for (const day of add) await calendar.add({ day, title, decisionId: decisionDueOn.get(day) });
  for (const id of removeIds) await calendar.remove(id);
  return null;
}

async function removeEvents(input: SurfaceInput): Promise<CalendarProblem | null> {
  const link = await readLink();
  if (link.state === 'none') return useCalendarSyncStore.getState().problem === 'refused' ? 'refused' : null;
  if (!(await systemCalendar.hasAccess())) return link.state === 'revoked' ? 'revoked' : 'not-removed';
  await systemCalendar.clear(input.now, link.calendarId, ownEventFilter(input));
  await slot.update(() => CALENDAR_SLOT.initial);
  return null;
}

export async function calendarSurface(input: SurfaceInput): Promise<void> {
  if (!systemCalendar.available) return;
  const { agenda, complete, fromScratch, language, now, settings } = input;
  const days = settings.calendarSync ? reviewDaysOf(agenda, now.day) : null;
  const signature = days ? [days, language, complete].join() : 'off';
  if (signature === useCalendarSyncStore.getState().matched && !fromScratch) return;

  try {
    const problem = days ? await updateEvents(days, input) : await removeEvents(input);
    useCalendarSyncStore.setState({ problem, matched: signature });
  } catch {
    useCalendarSyncStore.setState({ problem: days ? 'failed' : 'not-removed', matched: '' });
  }
}
