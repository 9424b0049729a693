import { momentIn, type Clock } from '@journal/core';
import { getCalendars } from 'expo-localization';

export const systemClock: Clock = {
  // The system is asked each time, because Hermes keeps the zone that the app started in.
  now: () =>
    momentIn(getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone, Date.now()),
};
