import type { SystemCalendar } from './systemCalendarPort';

const unavailable = (): Promise<never> => Promise.reject(new Error('A browser has no calendar'));

export const systemCalendar: SystemCalendar = {
  available: false,
  shared: false,
  hasAccess: unavailable,
  requestAccess: unavailable,
  open: unavailable,
  clear: unavailable,
};
