export default {
  // The importer knows our own Markdown by these four headings.
  cover: 'Decision Journal export',
  details: 'Journal details',
  letter: 'Opened letter',
  review: 'Saved review',
  summary_one: '{{date}} · {{count}} decision',
  summary_other: '{{date}} · {{count}} decisions',
  sealed_one: '{{count}} sealed letter not included.',
  sealed_other: '{{count}} sealed letters not included.',
  unreadable_one: '{{count}} decision could not be read and is not included.',
  unreadable_other: '{{count}} decisions could not be read and are not included.',
  colon: ': ',
  comma: ', ',
  cycle: '{{days}}-day cycle: {{from}} to {{to}} · {{status}}',
  letterDates: 'Sealed on {{sealed}}, opened on {{opened}}',
  photoAbsent: '{{photo}} not included.',
  voiceAbsent: 'Voice note ({{seconds}} s) not included.',
  sample: {
    title: 'Move to Lisbon',
    context: 'The lease ends in spring, and work can be done from anywhere.',
    options: 'Move|Stay another year',
    rationale: 'It will never be easier than now.',
    expectedOutcome: 'We feel at home by summer.',
  },
  faults: {
    'too-large': 'This file is larger than {{limit}} MB. Split it and import each part.',
    'too-many-rows': 'This file has more than {{limit}} rows or decisions. Split it and import each part.',
    'not-utf8':
      'This file is not UTF-8 text. Save it as UTF-8 (in a spreadsheet, as “CSV UTF-8”) and try again.',
    empty: 'This file has no decisions in it.',
    'no-title-column':
      'This file has no title column. Add a header row with a column named “title”, separated by commas, semicolons or tabs.',
    'repeated-column': 'Two columns are both “{{field}}”. Rename or remove one.',
    'broken-quote':
      'Row {{row}} has a quotation mark that is not closed, or not doubled inside its cell. Mend it and try again.',
    'no-headings':
      'This file has no heading that names a decision. Begin each with a line such as “# Move to Lisbon”.',
  },
  skips: {
    'title-required': 'It has no title.',
    'too-long': '{{field}} is longer than {{limit}} characters.',
    'bad-cycle-length': 'The cycle “{{value}}” is not a whole number of days from 1 to {{limit}}.',
    'unclear-number': 'The cycle “{{value}}” can be read in two ways. Write it without a separator.',
    'needs-pro': 'Cycles other than 30 and 90 days are part of Pro.',
    duplicate: 'The same decision is already in your journal, or earlier in this file.',
    'extra-cells':
      'It has more cells than the header. Put quotation marks around text that holds the separator.',
    'later-cycle': 'Only a decision’s first cycle is imported.',
    letter: 'Letters are not imported.',
    review: 'Reviews are not imported.',
    'front-matter': 'The front matter is not imported.',
    'group-heading': 'This heading only groups the decisions under it.',
  },
};
