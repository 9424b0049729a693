export default {
  channel: 'Review days',
  words: {
    due: {
      title: 'Review day',
      body_one: 'A decision is ready to look back on.',
      body_other: '{{count}} decisions are ready to look back on.',
    },
    important: {
      title: 'Review day',
      body: 'Something you marked as important is waiting for you.',
    },
    'follow-up': {
      title: 'Still here for you',
      body: 'Your review is waiting whenever you have a quiet moment.',
    },
    before: {
      title: 'A review day is near',
      body: 'You will soon meet your past self.',
    },
    more: {
      title: 'Review day',
      body: 'A review is due. Open the app so that your later reminders can be set.',
    },
    test: {
      title: 'Reminders are working',
      body: 'This is how a review day will reach you.',
    },
  },
  title: 'Reminders',
  denied: 'Notifications are off, so a review day could pass unnoticed.',
  deniedInBrowser:
    'Notifications are blocked for this site, and a browser cannot remind you while it is closed.',
  undetermined: 'Allow notifications to be reminded on the day.',
  unavailable: 'Notifications are not available here.',
  failed: 'Some reminders could not be set. They will be tried again when you next open the app.',
  browser:
    'A browser cannot remind you while it is closed. Keep this tab open, or add your review days to a calendar.',
  allow: 'Allow notifications',
  openSettings: 'Open settings',
  hibernation:
    'Android pauses apps that go unused for a few months, and their reminders with them. Turn off “Pause app activity if unused” for this app, so that a distant review day still reaches you.',
  next: 'Next reminder',
  at: '{{date}} at {{time}}',
  none: 'None scheduled',
  test: 'Send a test',
  testSent: 'Test reminder sent.',
  testFailed: 'The test could not be sent. Check that notifications are allowed.',
  quiet: {
    heading: 'Quiet hours',
    start: 'From',
    end: 'Until',
    startTitle: 'Quiet hours begin',
    endTitle: 'Quiet hours end',
    note: 'Review days are announced at {{time}}. A reminder that falls in quiet hours waits until they end.',
    off: 'Quiet hours are off while both times are the same.',
    hour: 'Hour',
    minute: 'Minute',
  },
  extras: {
    heading: 'Stronger reminders',
    before: 'Notice before the day',
    daysLabel: 'Days before',
    off: 'Off',
    daysBefore_one: '{{count}} day before',
    daysBefore_other: '{{count}} days before',
    followUp: 'Evening follow-up',
    followUpDetail: 'At 20:00, if you have not reviewed yet',
    boost: 'Second reminder when important',
    boostDetail: 'At 14:00, for high-importance decisions',
  },
};
