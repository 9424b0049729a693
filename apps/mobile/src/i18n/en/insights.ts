export default {
  tiles: {
    decisions_one: 'Decision',
    decisions_other: 'Decisions',
    reviews_one: 'Review',
    reviews_other: 'Reviews',
    sealedLetters_one: 'Sealed letter',
    sealedLetters_other: 'Sealed letters',
    openedLetters_one: 'Letter opened',
    openedLetters_other: 'Letters opened',
  },
  mirrorDetail: 'Your past self, beside you now',
  bias: 'Bias snapshot',
  tooFew: 'Review 3 decisions to see patterns.',
  soFar: '{{part}} of {{total}} so far',
  counts: '{{part}} of {{total}}',
  nothingCounted: 'Nothing to count yet',
  reviews_one: '{{count}} review',
  reviews_other: '{{count}} reviews',
  ratings_one: 'From {{count}} rating',
  ratings_other: 'From {{count}} ratings',
  separator: ', ',
  figureHint: 'Shows the decisions behind this',
  overview: 'Overview',
  highConfidence: 'Confidence 4 or 5',
  rated: '{{reviewed}}, {{rated}} rated',
  tooFewRated: 'Too few ratings for a rate',
  interimLeftOut: 'A review that was too early to tell does not count here.',
  tooFewThen: 'Patterns take {{least}} reviews, and this period had {{count}}.',
  noEmotion_one: 'None noted on the {{count}} regretted decision',
  noEmotion_other: 'None noted on the {{count}} regretted decisions',
  parts: { counted: 'Counted', rest: 'The rest' },
  facts: {
    decided: 'Decided {{date}}',
    due: 'Due {{date}}',
    opened: 'Opened {{date}}',
    reviewed: 'Reviewed {{date}}',
    unreviewed: 'Not reviewed yet',
    confidence: 'Confidence {{value}}',
    remembered: 'Remembered as {{value}}',
    satisfaction: 'Satisfaction {{value}}',
    regret: 'Regret {{value}}',
    asExpected: { yes: 'As expected', partly: 'Partly as expected', no: 'Not as expected' },
  },
  asExpected: {
    sure: 'When you were sure, it went as you expected {{part}} of {{count}} times.',
    all: 'It went as you expected {{part}} of {{count}} times.',
    once: {
      sure: {
        yes: 'The one time you were sure, it went as you expected.',
        partly: 'The one time you were sure, it went partly as you expected.',
        no: 'The one time you were sure, it did not go as you expected.',
      },
      all: {
        yes: 'So far one answer: it went as you expected.',
        partly: 'So far one answer: it went partly as you expected.',
        no: 'So far one answer: it did not go as you expected.',
      },
    },
    halves: 'Earlier {{earlier}}, recently {{recent}}',
    earlier: 'Earlier',
    recent: 'Recent',
  },
  figures: {
    reviews: { name: 'Reviews', meaning: 'Each review that you wrote, by the day you wrote it.' },
    decisions: { name: 'Decisions', meaning: 'Each decision, by the day you made it.' },
    openedLetters: { name: 'Letters opened', meaning: 'Each letter, by the day you opened it.' },
    onTime: {
      name: 'On-time rate',
      meaning:
        'How often you wrote a review on its due day. Late and overdue ones make up the rest. One that is due today counts once you have written it.',
    },
    overconfidence: {
      name: 'Overconfidence',
      meaning:
        'How often you were sure (confidence 4 or 5) and then not satisfied (1 or 2), among reviews with both ratings.',
    },
    mismatch: {
      name: 'Outcome mismatch',
      meaning:
        'How often your satisfaction ended 2 or more away from your confidence, higher or lower, among reviews with both ratings.',
    },
    regretEmotion: {
      name: 'Emotion on regretted decisions',
      meaning:
        'What you most often felt when making the decisions that you came to regret (regret 4 or 5). Each decision counts once, and ties are all shown.',
    },
    satisfaction: {
      name: 'Average satisfaction',
      meaning: 'How satisfied you were, from 1 to 5. Reviews without this rating are left out.',
    },
    regret: {
      name: 'Average regret',
      meaning: 'How much regret you felt, from 0 to 5. Reviews without this rating are left out.',
    },
    asExpected: {
      name: 'As expected',
      meaning:
        'How often you said that it went as you expected, where you had rated your confidence. “Partly” counts as half. From six answers on, they are split into an earlier and a recent half.',
    },
    judgement: {
      name: 'The decision and its result',
      meaning: 'How sound you found each decision, beside how satisfied you were with its result.',
    },
    memory: {
      name: 'Remembered confidence',
      meaning: 'How sure you remembered being, beside the confidence that you wrote at the time.',
    },
  },
  regrets: {
    title: 'Regret list',
    rule: 'Confidence 4 or 5 then, regret 4 or 5 at the review.',
    empty: 'None so far. This lists decisions that you were sure of and came to regret.',
    all: 'See all {{total}}',
  },
  more: 'A closer look',
  pages: {
    full: {
      title: 'Full report',
      detail: 'By confidence, tag and emotion',
    },
    charts: {
      title: 'Charts',
      detail: 'Outcomes, by time and confidence',
    },
    reports: {
      title: 'Quarters and years',
      detail: 'Reports with a card to share',
    },
    yearbook: {
      title: 'Opening yearbook',
      detail: 'The letters you opened, year by year',
    },
  },
  pro: {
    locked: 'This page comes with Pro',
    lockedDetail: 'Your overview, bias snapshot, regret list and Mirror are always free.',
    see: 'See Pro',
  },
  full: {
    groupBy: 'Group by',
    confidence: 'Average satisfaction out of 5, by how sure you were. Tap a row for all its figures.',
    tags: 'Average satisfaction out of 5, by tag. Tap a row for all its figures.',
    emotions: 'Average satisfaction out of 5, by what you felt when deciding. Tap a row for all its figures.',
    none: 'None of your reviewed decisions has this filled in yet.',
  },
  charts: {
    empty: 'Nothing to chart yet',
    unrated: 'Charts are drawn from the confidence and satisfaction that you rate.',
    asText: 'Show as text',
    asChart: 'Show as chart',
    quarter: 'Q{{quarter}}',
    outcomes: {
      title: 'Outcomes over time',
      byQuarter: 'Average satisfaction out of 5, by quarter. Brackets count the ratings.',
      byYear: 'Average satisfaction out of 5, by year. Brackets count the ratings.',
      line_one: '{{period}}: satisfaction {{value}} of 5, from {{count}} rating.',
      line_other: '{{period}}: satisfaction {{value}} of 5, from {{count}} ratings.',
    },
    pairs: {
      title: 'Confidence against satisfaction',
      caption: 'Each disc counts reviews. On the outlined diagonal, the two matched.',
      line_one: 'Confidence {{confidence}}, satisfaction {{satisfaction}}: {{count}} review.',
      line_other: 'Confidence {{confidence}}, satisfaction {{satisfaction}}: {{count}} reviews.',
    },
  },
};
