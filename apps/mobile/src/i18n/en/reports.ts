export default {
  year: '{{year}}',
  quarter: 'Q{{quarter}} {{year}}',
  wholeYear: 'All of {{year}}',
  empty: 'No reports yet',
  emptyDetail: 'Your first review starts a report for its quarter and its year.',
  byReviewDay: 'A review belongs to the day you wrote it, whenever it fell due.',
  card: {
    year: 'My year in decisions',
    quarter: 'My quarter in decisions',
    onTime: 'On the day',
    average: 'average, out of 5',
    written: 'I wrote, {{date}}',
  },
  quotes: {
    title: 'Quote letters',
    none: 'None',
    chosen: '{{part}} chosen, of up to {{total}}',
    note: 'Only opened letters that you pick go on the card.',
  },
  yearbook: {
    years: 'Year',
    opened_one: '{{count}} letter from your past self',
    opened_other: '{{count}} letters from your past self',
    waited_one: 'Opened {{date}}, after {{count}} day',
    waited_other: 'Opened {{date}}, after {{count}} days',
    empty: 'Each letter that you open becomes a page of its year.',
  },
};
