import { BUILT_IN_EMOTIONS, BUILT_IN_TAGS, conceal, mergeSameNames, toggleLabel } from '../src';
import {
  asExpectedOf,
  biasSnapshotOf,
  byConfidence,
  byLabel,
  figureDetailOf,
  figuresOf,
  highlightsOf,
  meanOf,
  openingYears,
  outcomesOverTime,
  overviewOf,
  parsePeriod,
  percentOf,
  periodId,
  quotableLetters,
  quoteOf,
  ratingPairs,
  regretList,
  reportOf,
  reportYears,
  reviewedEntries,
  spanOf,
  yearbookOf,
} from '../src/insights';
import { buildDecision } from '../src/testing';

const TODAY = '2027-01-06';
const labelled = (ids) => ids.map((id) => ({ id, label: id, builtIn: true }));
const EMOTIONS = labelled(BUILT_IN_EMOTIONS);
const times = (count, story) => Array.from({ length: count }, () => buildDecision(story));
const rated = (confidence, satisfaction, regret, { review, ...story } = {}) =>
  buildDecision({ confidence, review: { satisfaction, regret, ...review }, ...story });
const snapshot = (decisions, emotions = EMOTIONS) => biasSnapshotOf(reviewedEntries(decisions), emotions);
const regrets = (decisions) => regretList(reviewedEntries(decisions)).map(({ decision }) => decision);

const FIVE = [
  rated(5, 1, 5, { emotionIds: ['anxious', 'excited'], tagIds: ['home', 'money'] }),
  rated(4, 2, 4, { emotionIds: ['anxious'], tagIds: ['money'] }),
  rated(4, 4, 0, { emotionIds: ['calm'], tagIds: ['gone'] }),
  rated(2, 5, 0, { emotionIds: ['calm'] }),
  rated(3, 2, 4, { emotionIds: ['calm'], review: { emotionId: 'sad' } }),
];

describe('the overview', () => {
  test('3 on time, 1 late, 1 overdue, 1 due today and 4 scheduled are 60% on time', () => {
    const journal = [
      ...times(3, { on: '2026-10-01', review: {} }),
      buildDecision({ on: '2026-10-01', review: { on: '2026-11-01' } }),
      buildDecision({ on: '2026-12-06' }),
      buildDecision({ on: '2026-12-07' }),
      ...times(4, { letter: { text: 'Later.' } }),
    ];
    const overview = overviewOf(journal, TODAY);
    expect(overview).toEqual({ decisions: 10, reviews: 4, sealedLetters: 4, onTime: { count: 3, total: 5 } });
    expect(percentOf(overview.onTime)).toBe(60);
  });

  test('there is no rate until something is reviewed or overdue', () => {
    expect(percentOf(overviewOf([buildDecision()], TODAY).onTime)).toBeNull();
  });
});

describe('the bias snapshot', () => {
  test('five reviews give 40% overconfidence, 60% mismatch and anxious on 2 of 3', () => {
    const { overconfidence, mismatch, regretEmotion } = snapshot(FIVE);
    expect([overconfidence, percentOf(overconfidence)]).toEqual([{ count: 2, total: 5 }, 40]);
    expect([mismatch, percentOf(mismatch)]).toEqual([{ count: 3, total: 5 }, 60]);
    expect(regretEmotion).toEqual({ emotions: labelled(['anxious']), count: 2, total: 3 });
  });

  test('needs three reviews', () => {
    expect(snapshot(FIVE.slice(0, 2))).toBeNull();
    expect(snapshot(FIVE.slice(0, 3))).not.toBeNull();
  });

  test('leaves unrated values out of every figure', () => {
    const journal = [...FIVE, rated(null, null, null), rated(5, null, null), rated(null, 4, null)];
    expect(snapshot(journal)).toEqual(snapshot(FIVE));
    expect(regrets([...journal, rated(null, 1, 5)])).toEqual(regrets(FIVE));
    expect(ratingPairs(reviewedEntries(journal))).toHaveLength(5);
    const { satisfaction, regret } = figuresOf(reviewedEntries(journal));
    expect([meanOf(satisfaction), meanOf(regret)]).toEqual([3, 2.6]);
  });

  test('counts a twice regretted decision once, and shows every tie', () => {
    const twice = { ...FIVE[4], cycles: [...FIVE[4].cycles, ...rated(3, 1, 5).cycles] };
    expect(snapshot([twice, FIVE[1]]).regretEmotion).toEqual({
      emotions: labelled(['calm', 'anxious']),
      count: 1,
      total: 2,
    });
  });

  test('passes over a deleted emotion, and names none where none was felt', () => {
    expect(snapshot(FIVE, labelled(['calm'])).regretEmotion).toMatchObject({ count: 1, total: 3 });
    expect(snapshot(FIVE, labelled(['sad'])).regretEmotion).toEqual({ emotions: [], count: 0, total: 3 });
  });

  test('goes by the confidence that was sealed, whatever the decision says now', () => {
    const edited = { ...rated(5, 1, 5, { letter: { text: 'It will succeed.' } }), confidence: 1 };
    expect(snapshot([edited, FIVE[2], FIVE[3]]).overconfidence).toEqual({ count: 1, total: 3 });
    expect(regrets([edited])).toEqual([edited]);
    expect(byConfidence(reviewedEntries([edited]))).toMatchObject([{ confidence: 5 }]);
  });
});

test('the regret list holds the confident regrets, most regretted and then newest first', () => {
  expect(regrets([...FIVE].reverse())).toEqual(FIVE.slice(0, 2));
  const newer = rated(4, 3, 4, { review: { on: '2027-03-01' } });
  expect(regrets([...FIVE, newer])).toEqual([FIVE[0], newer, FIVE[1]]);
});

test('the full report groups by confidence and by each label that still exists', () => {
  const entries = reviewedEntries(FIVE);
  const levels = byConfidence(entries).map((group) => [group.confidence, meanOf(group.satisfaction)]);
  expect(levels).toEqual([
    [5, 1],
    [4, 3],
    [3, 2],
    [2, 5],
  ]);
  expect(byLabel(entries, 'tagIds', labelled(BUILT_IN_TAGS))).toMatchObject([
    { label: { id: 'money' }, reviews: 2, overconfidence: { count: 2, total: 2 } },
    { label: { id: 'home' }, reviews: 1 },
  ]);
});

describe('"as expected" by confidence', () => {
  const answers = (confidence, ...given) =>
    given.map((asExpected, at) =>
      buildDecision({ confidence, review: { asExpected, on: `2027-03-0${at + 1}` } }),
    );
  const summary = (journal) => asExpectedOf(reviewedEntries(journal));

  test('confidence 5 with yes, yes, partly and no is 2.5 of 4', () => {
    const { levels, sure } = summary([
      ...answers(5, 'yes', 'yes', 'partly', 'no', null),
      ...answers(2, 'no'),
      ...answers(null, 'yes'),
    ]);
    expect(sure).toEqual({ count: 2.5, total: 4, halves: null });
    expect(levels).toMatchObject([
      { confidence: 5, count: 2.5, total: 4 },
      { confidence: 2, count: 0, total: 1 },
    ]);
  });

  test('from six answers on it has two halves, and an odd one is recent', () => {
    const seven = answers(4, 'no', 'no', 'partly', 'yes', 'yes', 'yes', 'yes').reverse();
    expect(summary(seven).sure.halves).toEqual({
      earlier: { count: 0.5, total: 3 },
      recent: { count: 4, total: 4 },
    });
    expect(summary(seven.slice(1)).sure.halves.recent.total).toBe(3);
    expect(summary(seven.slice(2)).sure.halves).toBeNull();
  });
});

describe('the decisions behind a figure', () => {
  const context = { today: '2027-06-01', tags: labelled(BUILT_IN_TAGS), emotions: EMOTIONS };
  const journal = [...FIVE, buildDecision()];
  const places = (entries) => entries.map(({ decision }) => journal.indexOf(decision));

  test.each([
    ['overconfidence', {}, [0, 1], [2, 3, 4]],
    ['mismatch', {}, [0, 1, 3], [2, 4]],
    ['mismatch', { tag: 'home' }, [0], []],
    ['onTime', { period: '2027-Q1' }, [0, 1, 2, 3, 4], [5]],
    ['regretEmotion', {}, [0, 1], [4]],
    ['satisfaction', { confidence: 'high', satisfaction: '2' }, [1], []],
    ['reviews', { period: 'nonsense' }, [], []],
  ])('%s within %j', (name, scope, counted, rest) => {
    const detail = figureDetailOf(name, scope, journal, context);
    expect([places(detail.counted), places(detail.rest)]).toEqual([counted, rest]);
  });
});

test('labels of one name are counted as one, and each review once', () => {
  const [career] = mergeSameNames([
    { id: 'career', label: '事业', builtIn: true },
    { id: 'own', label: ' 事业', builtIn: false },
  ]);
  const journal = [['own'], ['career', 'own']].map((tagIds) => rated(3, 3, 0, { tagIds }));
  expect(byLabel(reviewedEntries(journal), 'tagIds', [career])).toMatchObject([{ reviews: 2 }]);
  expect(toggleLabel(['own', 'home', 'career'], career)).toEqual(['home']);
});

describe('reports', () => {
  const late = rated(4, 4, 0, { on: '2027-03-01', review: { on: '2027-04-02' } });
  const yearEnd = rated(2, 1, 3, { on: '2026-12-01', letter: { text: 'Hello.' } });
  const report = (id) => reportOf([late, yearEnd], parsePeriod(id), EMOTIONS, '2027-06-01');

  test('due on 31 March and reviewed on 2 April is the second quarter', () => {
    expect(late.cycles[0].dueDate).toBe('2027-03-31');
    expect(report('2027-Q1')).toMatchObject({ decisions: 1, reviews: 0 });
    expect(report('2027-Q2')).toMatchObject({ decisions: 0, reviews: 1, onTime: { count: 0, total: 1 } });
    expect(report('2026')).toMatchObject({ reviews: 1, openedLetters: 1, onTime: { count: 1, total: 1 } });
  });

  test('are offered for the years and quarters that have a review', () => {
    const offered = reportYears([yearEnd, late, ...FIVE])
      .flatMap((year) => [year, ...year.quarters])
      .map(({ period, reviews }) => `${periodId(period)}: ${reviews}`);
    expect(offered).toEqual(['2027: 6', '2027-Q2: 1', '2027-Q1: 5', '2026: 1', '2026-Q4: 1']);
  });

  test('count a decision in the period of the day decided, whenever it was written', () => {
    const late = [buildDecision({ on: '2027-01-06', decidedOn: '2025-05-01' })];
    const counts = [2025, 2027].map((year) => [
      reportOf(late, { year, quarter: null }, [], '2027-01-06').decisions,
      figureDetailOf('decisions', { period: `${year}` }, late, {
        today: '2027-01-06',
        tags: [],
        emotions: [],
      }).counted.length,
    ]);
    expect(counts).toEqual([
      [1, 1],
      [0, 0],
    ]);
  });

  test('three on time and three never done are 3 of 6', () => {
    const journal = [...times(3, { on: '2026-03-01', review: {} }), ...times(3, { on: '2026-03-01' })];
    const onTime = (id) => reportOf(journal, parsePeriod(id), EMOTIONS, TODAY).onTime;
    expect([onTime('2026'), onTime('2027')]).toEqual([
      { count: 3, total: 6 },
      { count: 0, total: 0 },
    ]);
  });

  test('a year with an opened letter and no review has one', () => {
    const opened = buildDecision({ on: '2025-01-01', letter: { text: 'Hello.' }, opened: true });
    expect(reportYears([opened])).toMatchObject([
      { period: { year: 2025 }, reviews: 0, openedLetters: 1, quarters: [{ period: { quarter: 1 } }] },
    ]);
  });

  test('name the most satisfying and the most regretted decision, where there is one', () => {
    const named = (journal) =>
      Object.values(highlightsOf(reviewedEntries(journal))).map((entry) => entry?.decision);
    expect(named([rated(3, 5, 2), ...FIVE])).toEqual([FIVE[3], FIVE[0]]);
    expect(named([rated(3, 1, 0)])).toEqual([undefined, undefined]);
  });

  test('the chart over time goes by year when six quarters cannot hold every rating', () => {
    const old = rated(3, 2, 0, { on: '2024-01-01' });
    const bars = outcomesOverTime(reviewedEntries([old, late, yearEnd]));
    expect(bars.map(({ period, satisfaction }) => `${periodId(period)}: ${satisfaction.count}`)).toEqual([
      '2024: 1',
      '2025: 0',
      '2026: 1',
      '2027: 1',
    ]);
  });

  test('a link names a year or a quarter, and nothing else', () => {
    expect(spanOf(parsePeriod('2027-Q4'))).toEqual({ from: '2027-10-01', to: '2027-12-31' });
    for (const id of ['', '27', '2027-Q5', '2027-04', '0000']) expect(parsePeriod(id)).toBeNull();
  });

  test('the chart over time keeps an empty quarter in its place', () => {
    const bars = outcomesOverTime(reviewedEntries([late, yearEnd])).map(({ period, satisfaction }) => [
      periodId(period),
      meanOf(satisfaction),
    ]);
    expect(bars.slice(-3)).toEqual([
      ['2026-Q4', 1],
      ['2027-Q1', null],
      ['2027-Q2', 4],
    ]);
    expect(outcomesOverTime(reviewedEntries([rated(3, null, 1)]))).toEqual([]);
  });
});

describe('the yearbook', () => {
  const photo = { file: 'a.jpg', bytes: 1, width: 1, height: 1 };
  const journal = [
    buildDecision({ title: 'long', cycleDays: 90, letter: { text: 'steady '.repeat(40) }, opened: true }),
    buildDecision({ title: 'wordless', letter: { photos: [photo] }, opened: true }),
    buildDecision({ title: 'sealed', letter: { text: 'ZEBRA' } }),
    buildDecision({ title: 'earlier', on: '2026-01-06', letter: { text: 'Hello.' }, opened: true }),
  ].map(conceal);
  const titles = (pages) => pages.map(({ decision }) => decision.title);

  test('holds a year’s opened letters in the order that they were opened', () => {
    expect(openingYears(journal)).toEqual([2027, 2026]);
    expect(titles(yearbookOf(journal, 2027))).toEqual(['wordless', 'long']);
  });

  test('only a year quotes, only letters with words, and never half a word', () => {
    expect(quotableLetters(journal, parsePeriod('2027-Q2'))).toEqual([]);
    const quotes = quotableLetters(journal, parsePeriod('2027')).map(quoteOf);
    expect(quotes.map(({ text }) => text)).toEqual([`${'steady '.repeat(20).trim()}…`]);
  });
});
