import * as fc from 'fast-check';

import { BUILT_IN_EMOTIONS, BUILT_IN_TAGS, dueQueue, listDecisions, tallyMirror } from '../src';
import * as insights from '../src/insights';
import * as learning from '../src/learning';
import * as search from '../src/search';
import { generateJournal } from '../src/testing';

const labelled = (ids) => ids.map((id) => ({ id, label: id, builtIn: true }));
const [tags, emotions] = [labelled(BUILT_IN_TAGS), labelled(BUILT_IN_EMOTIONS)];
const anyWords = fc
  .subarray(['zebra', 'winter', 'garden', 'rent', '里斯本', '工作', '斑马'], { minLength: 1 })
  .map((words) => words.join(' '));

/** Rewrites every sealed letter, and every expectation that a due review still keeps face down. */
function rewriteHidden(decision, today, text, confidence) {
  const faceDown = dueQueue([decision], today).length > 0;
  const cycles = decision.cycles.map((cycle) => ({
    ...cycle,
    ...(faceDown && { expectation: { outcome: text, confidence } }),
    ...(cycle.letter?.state === 'sealed' && {
      letter: { ...cycle.letter, content: { ...cycle.letter.content, text } },
    }),
  }));
  return { ...decision, ...(faceDown && { expectedOutcome: text, confidence }), cycles };
}

/** Every lesson, search result and figure. A decision or cycle in them is named by its id. */
function allShown(decisions, query, context) {
  const { today, fold } = context;
  const terms = search.termsOf(query, fold);
  const lessons = learning.lessonsOf(decisions);
  const reviewed = insights.reviewedEntries(decisions);
  const found = search.searchIndex(search.indexDecisions(listDecisions(decisions, today), context), terms);
  const shown = [
    found.map(({ decision }) => [decision.id, search.matchedPassage(decision, terms, context)]),
    lessons,
    search.searchIndex(learning.indexLessons(lessons, tags, fold), terms),
    learning.lessonForTitle(learning.indexTitles(lessons, fold), query),
    learning.lessonForTags(lessons, ['home']),
    learning.recollectionOf(decisions, today),
    insights.overviewOf(decisions, today),
    insights.biasSnapshotOf(reviewed, emotions),
    insights.regretList(reviewed),
    insights.asExpectedOf(reviewed),
    insights.byConfidence(reviewed),
    insights.byLabel(reviewed, 'tagIds', tags),
    insights.outcomesOverTime(reviewed),
    insights.ratingPairs(reviewed),
    insights.highlightsOf(reviewed),
    insights.reportOf(decisions, { year: 2026, quarter: null }, emotions, today),
    tallyMirror(reviewed),
    insights.FIGURE_NAMES.map((name) =>
      insights.figureDetailOf(name, { confidence: 'high' }, decisions, context),
    ),
  ];
  return JSON.stringify(shown, (key, value) => (key === 'decision' || key === 'cycle' ? value?.id : value));
}

test('nothing sealed or face down changes any lesson, search result or figure', async () => {
  const context = { fold: await search.loadFold(), today: '2027-04-01', tags, emotions };
  const anyConfidence = fc.integer({ min: 1, max: 5 });
  await fc.assert(
    fc.asyncProperty(fc.nat(1000), anyWords, anyConfidence, async (seed, words, confidence) => {
      // The records are not concealed, so the seal is tested here a second time.
      const journal = generateJournal(40, '2027-01-06', seed);
      const rewritten = journal.map((decision) => rewriteHidden(decision, context.today, words, confidence));
      expect(rewritten).not.toEqual(journal);
      expect(allShown(rewritten, words, context)).toBe(allShown(journal, words, context));
    }),
    { numRuns: 25 },
  );
});
