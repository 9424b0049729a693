import { calendarChanges, reviewDaysOf, type Day } from '@journal/core';
import { CALENDAR_SLOT, openSlot, type CalendarLink } from '@journal/storage';

import { t } from '@/i18n';
import { disk, systemCalendar } from '@/lib/services';

import { useCalendarSyncStore, type CalendarProblem } from './calendarSyncStore';
import { useDeviceStore } from '../deviceStore';
import { updateSettings } from '../settingsStore';
import { showToast } from '../toastStore';
import type { SurfaceInput } from './surface';

const slot = openSlot(disk, CALENDAR_SLOT);

async function readLink(): Promise<CalendarLink> {
  const { deviceId } = useDeviceStore.getState();
  const link = await slot.read();
  return link.deviceId === deviceId ? link : { ...CALENDAR_SLOT.initial, deviceId };
}

async function follow(days: Day[], { complete, now }: SurfaceInput): Promise<CalendarProblem | null> {
  const link = await readLink();
  if (!(await systemCalendar.hasAccess())) {
    await slot.update(() => ({ ...link, state: 'revoked' }));
    if ((await updateSettings({ calendarSync: false })).ok)
      showToast(t('systemCalendar.turnedOff'), 'problem');
    return 'revoked';
  }

  const calendar = await systemCalendar.open(now, link.calendarId);
  // Stored before any event is made, so that turning sync off always knows to clear up.
  if (link.state !== 'linked' || link.calendarId !== calendar.id) {
    await slot.update(() => ({ ...link, state: 'linked', calendarId: calendar.id }));
  }
  if (!calendar.events) return null;

  const title = t('systemCalendar.event');
  const { add, removeIds } = calendarChanges(days, calendar.events, { title, onlyAdd: !complete });
  for (const day of add) await calendar.add(day, title);
  for (const id of removeIds) await calendar.remove(id);
  return null;
}

async function withdraw({ now }: SurfaceInput): Promise<CalendarProblem | null> {
  const link = await readLink();
  if (link.state === 'none') return useCalendarSyncStore.getState().problem === 'refused' ? 'refused' : null;
  if (!(await systemCalendar.hasAccess())) return link.state === 'revoked' ? 'revoked' : 'not-removed';
  await systemCalendar.clear(now, link.calendarId);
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
    const problem = days ? await follow(days, input) : await withdraw(input);
    useCalendarSyncStore.setState({ problem, matched: signature });
  } catch {
    useCalendarSyncStore.setState({ problem: days ? 'failed' : 'not-removed', matched: '' });
  }
}
