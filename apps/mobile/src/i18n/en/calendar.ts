export default {
  previous: 'Previous month',
  next: 'Next month',
  showToday: 'Show today',
  nothingDue: 'Nothing due',
  nextReviewDay: 'Next review day',
  logDetail: 'Its review day will appear here',
  marks: {
    waiting_one: '{{count}} review due',
    waiting_other: '{{count}} reviews due',
    sealed_one: '{{count}} sealed letter',
    sealed_other: '{{count}} sealed letters',
    reviewed_one: '{{count}} reviewed',
    reviewed_other: '{{count}} reviewed',
  },
  key: {
    waiting: 'Review',
    sealed: 'Sealed letter',
    reviewed: 'Reviewed',
  },
};
