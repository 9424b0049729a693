export default {
  countdown: {
    'letters-ready': { heading: 'Ready to open', unit_one: 'letter', unit_other: 'letters' },
    'reviews-due': { heading: 'Time to look back', unit_one: 'review', unit_other: 'reviews' },
    'days-to-letter': { heading: 'Next letter', unit_one: 'day left', unit_other: 'days left' },
    'days-to-review': { heading: 'Next review', unit_one: 'day left', unit_other: 'days left' },
  },
  nextDay: 'Next review day',
  week: 'Next 7 days',
  reviews_one: '{{count}} review',
  reviews_other: '{{count}} reviews',
  waiting_one: '{{count}} review is waiting',
  waiting_other: '{{count}} reviews are waiting',
  quiet: 'No reviews',
  nothing: 'No review day ahead',
  stale: 'Tap to update',
  about: {
    heading: 'Widgets',
    homeScreen: 'Home screen widgets',
    howToAdd:
      'A countdown, the next review day and the next 7 days. Touch and hold your home screen to add one.',
    onPhones: 'A countdown, the next review day and the next 7 days, on iPhone and Android.',
    ritual: 'Ritual widgets',
    ritualDetail: 'They match your ritual skin. On iPhone, a Live Activity shows when a letter is ready.',
    privacy: 'Widgets show only dates and counts, never a title or a letter.',
  },
};
