export default {
  tiles: {
    decisions: 'Decisions',
    reviews: 'Reviews',
    sealedLetters: 'Sealed letters',
    openedLetters: 'Letters opened',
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
  confidence: 'Confidence {{value}}',
  separator: ', ',
  workingHint: 'Shows how this is worked out',
  result: '{{name}}: {{value}} · {{counts}}',
  figures: {
    onTime: {
      name: 'On-time rate',
      formula:
        'Reviewed on the due day ÷ (reviewed + overdue). Reviews due today or later are not counted yet.',
    },
    onTimeInPeriod: {
      name: 'Reviewed on the day',
      formula: 'Reviewed on the due day ÷ all reviews written in this period.',
    },
    overconfidence: {
      name: 'Overconfidence',
      formula: 'Reviews with confidence 4 or 5 and satisfaction 1 or 2 ÷ reviews with both ratings.',
    },
    mismatch: {
      name: 'Outcome mismatch',
      formula:
        'Reviews where confidence and satisfaction are 2 or more apart, either way ÷ reviews with both ratings.',
    },
    regretEmotion: {
      name: 'Emotion on regretted decisions',
      formula:
        'What you most often felt when deciding, among decisions with regret 4 or 5. Each decision counts once, and ties are all shown.',
    },
    satisfaction: {
      name: 'Average satisfaction',
      formula: 'The sum of satisfaction ratings (1 to 5) ÷ reviews that gave one.',
    },
    regret: {
      name: 'Average regret',
      formula: 'The sum of regret ratings (0 to 5) ÷ reviews that gave one.',
    },
  },
  regrets: {
    title: 'Regret list',
    rule: 'Confidence 4 or 5 then, regret 4 or 5 at the review.',
    empty: 'None so far. This lists decisions that you were sure of and came to regret.',
    regret: 'Regret {{value}}',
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
    outcomes: {
      title: 'Outcomes over time',
      caption: 'Average satisfaction out of 5, by quarter.',
      line_one: '{{period}}: {{value}} of 5, from {{count}} rating.',
      line_other: '{{period}}: {{value}} of 5, from {{count}} ratings.',
    },
    pairs: {
      title: 'Confidence against satisfaction',
      caption: 'Each disc counts reviews. On the outlined diagonal, the two matched.',
      line_one: 'Confidence {{confidence}}, satisfaction {{satisfaction}}: {{count}} review.',
      line_other: 'Confidence {{confidence}}, satisfaction {{satisfaction}}: {{count}} reviews.',
    },
  },
};
