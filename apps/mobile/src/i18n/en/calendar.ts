export default {
  previous: 'Previous month',
  next: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  logForDay: 'Log a decision to review on this day',
  showToday: 'Show today',
  nothingDue: 'Nothing due',
  nextReviewDay: 'Next review day',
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
