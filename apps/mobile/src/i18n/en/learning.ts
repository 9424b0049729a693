export default {
  pastLesson: 'From a past review',
  pastLetter: 'Reread your letter of {{date}}',
  decidedOn: 'Decided {{date}}',
  sources: { note: 'Note', letter: 'Letter' },
  lessons: {
    title: 'Lessons',
    detail: 'What you would do differently',
    all: 'All lessons ({{total}})',
    searchHint: 'Search your lessons',
    empty: 'No lessons yet',
    emptyDetail:
      'At a review, write what you would do differently. It is kept here, and comes back when you face a similar decision.',
  },
};
