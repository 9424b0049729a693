export default {
  title: 'Calendar and widgets',
  event: 'Review day',
  sync: 'Sync to system calendar',
  ics: 'Export an .ics file instead',
  note: 'Each review day becomes an all-day “Review day” event in a calendar of its own, with no titles or letters. Turning sync off removes only those events.',
  browser: 'Calendar sync and widgets are not available in a browser. You can still export an .ics file.',
  absentHere: 'Calendar sync and widgets are not available here. You can still export an .ics file.',
  turnedOff: 'Calendar sync is off, because the app no longer has access to your calendar.',
  problems: {
    refused: 'Sync stays off, because the app may not use your calendar. Allow full access, then turn it on.',
    revoked:
      'Sync was turned off, because the app no longer has full access to your calendar. Events already there no longer follow your journal.',
    failed:
      'Your calendar could not be updated. The app tries again when you come back. If your calendar account takes no new calendars, export an .ics file.',
    'not-removed':
      'The “Review day” events could not be removed yet. Check that the app has access to your calendar.',
  },
};
