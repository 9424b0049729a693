import {
  addCycle,
  answerReview,
  BLANK_LETTER,
  BLANK_PRESET,
  BLANK_REVIEW,
  editBasisOf,
  editDecision,
  fieldsOf,
  firstReviewDraft,
  putTemplate,
  recordReview,
  removeCycle,
  rescheduleCycle,
  sealLetter,
  withCycle,
} from '@journal/core';
import { buildDecision, contextOn, unwrap } from '@journal/core/testing';
import { TestDevice } from '@journal/sync/testing';

import { getDraft, saveDraft } from '@/stores/drafts/draftStore';
import { writeLetterText } from '@/stores/drafts/letterDraftActions';
import { saveDecisionEdit } from '@/stores/journal/decisionActions';
import { cycleById } from '@/stores/journal/journalStore';
import { sealDraft, unsealLetter } from '@/stores/journal/letterActions';
import { lastReviewedCycleId, markLetterRead, saveReview } from '@/stores/journal/reviewActions';
import { saveTemplate } from '@/stores/library/libraryActions';
import { syncNow } from '@/stores/sync/syncStore';

import { decisions, launch, restart } from '../support/app';
import { clock, cloudOf } from '../support/fakeServices';

let tablet;
let cycleId;
const onTablet = (day = '2027-02-05') => ({ ...contextOn(day), editId: 'tablet' });
const saying = (actualOutcome) => ({ ...BLANK_REVIEW, actualOutcome });
const outcomes = () => decisions()[0].cycles.map(({ review }) => review.actualOutcome);

async function syncBoth() {
  await tablet.sync(cloudOf().folderOn(tablet.disk));
  await syncNow();
  await tablet.sync(cloudOf().folderOn(tablet.disk));
  expect(tablet.view().decisions).toEqual(decisions());
}

async function share(story = {}, today = '2027-02-05') {
  const decision = buildDecision({ id: 'lisbon', ...story });
  cycleId = decision.cycles[0].id;
  clock.set(today);
  tablet = await new TestDevice('tablet').start();
  await tablet.save(decision);
  await launch({ decisions: [decision], settings: { cloudSync: true } });
}

async function arrives(rule) {
  await tablet.save(unwrap(rule(tablet.records.get('lisbon'))));
  await syncBoth();
}

const cycleChanges = (rule) => arrives((held) => withCycle(held, cycleId, rule));
const reviewArrives = (outcome) => cycleChanges((cycle) => recordReview(cycle, saying(outcome), onTablet()));
const titleArrives = (title) => arrives((held) => editDecision(held, { ...held, title }, onTablet()));
const beginReview = (outcome) =>
  saveDraft(answerReview(firstReviewDraft(cycleById(cycleId)), { actualOutcome: outcome }));

describe('a review that is being written when another arrives', () => {
  test.each([
    ['a first review', {}],
    ['a review after a letter', { letter: { text: 'Dear me' }, opened: true }],
    ['a correction', { review: {} }],
  ])('keeps both, as %s', async (_, story) => {
    await share(story);
    await beginReview('Mine');
    await reviewArrives('Theirs at first');
    await reviewArrives('Theirs');
    await restart();
    await Promise.all([saveReview(cycleId, saying('Mine')), saveReview(cycleId, saying('Mine'))]);
    await syncBoth();

    expect(outcomes().sort()).toEqual(['Mine', 'Theirs']);
    expect(cycleById(lastReviewedCycleId()).cycle.review.actualOutcome).toBe('Mine');
    expect(decisions()[0].cycles.filter(({ letter }) => letter)).toHaveLength(story.letter ? 1 : 0);
  });

  test('corrects its own review where that has moved to a twin', async () => {
    await share({}, '2027-02-06');
    unwrap(await saveReview(cycleId, saying('Mine')));
    await beginReview('Mine, corrected');
    await reviewArrives('Theirs');
    unwrap(await saveReview(cycleId, saying('Mine, corrected')));
    await syncBoth();
    expect(outcomes()).toEqual(['Theirs', 'Mine, corrected']);
  });
});

describe('a review that is being written when its cycle changes', () => {
  const reviews = () =>
    decisions()[0].cycles.map(({ dueDate, letter, review }) => [dueDate, letter?.id, review?.actualOutcome]);
  const sealOnTablet = (cycle) =>
    sealLetter(
      { ...cycle, letter: null },
      'earlier',
      { ...BLANK_LETTER, text: 'Theirs' },
      onTablet('2027-01-05'),
    );

  test('is saved against its own day where a longer cycle arrives', async () => {
    await share();
    await beginReview('Mine');
    await cycleChanges((cycle) => rescheduleCycle(cycle, 365, onTablet('2027-01-07')));
    await restart();
    unwrap(await saveReview(cycleId, saying('Mine')));
    await syncBoth();
    expect(reviews()).toEqual([
      ['2027-02-05', undefined, 'Mine'],
      ['2028-01-06', undefined, undefined],
    ]);
    expect(cycleById(lastReviewedCycleId()).cycle.review.actualOutcome).toBe('Mine');
  });

  test.each([
    ['its own letter', { letter: { text: 'Dear me' }, opened: true }],
    ['no letter', {}],
  ])('is saved against %s where an earlier letter arrives', async (_, story) => {
    await share(story);
    const ownLetter = decisions()[0].cycles[0].letter?.id;
    await beginReview('Mine');
    await cycleChanges(sealOnTablet);
    unwrap(await saveReview(cycleId, saying('Mine')));
    await syncBoth();
    expect(reviews()).toEqual([
      ['2027-02-05', 'earlier', undefined],
      ['2027-02-05', ownLetter, 'Mine'],
    ]);
  });

  test('stays with its own letter also after the other has been read', async () => {
    await share({ letter: { text: 'Dear me' }, opened: true });
    await markLetterRead(cycleId);
    await saveDraft(answerReview(getDraft('review', cycleId), { actualOutcome: 'Mine' }));
    await cycleChanges(sealOnTablet);
    unwrap(await unsealLetter(cycleId));
    await markLetterRead(cycleId);
    unwrap(await saveReview(cycleId, saying('Mine')));
    expect(cycleById(lastReviewedCycleId()).cycle.letter.content.text).toBe('Dear me');
  });

  test('is saved where the cycle was removed', async () => {
    await share();
    await beginReview('Mine');
    await arrives((held) => removeCycle(unwrap(addCycle(held, 90, onTablet('2027-01-06'))), cycleId));
    unwrap(await saveReview(cycleId, saying('Mine')));
    expect(reviews()[0]).toEqual(['2027-02-05', undefined, 'Mine']);
  });
});

describe('an edit that is being typed when another arrives', () => {
  const titles = () => [decisions()[0].title, ...decisions()[0].rivalEdits.map(({ fields }) => fields.title)];

  test('is shown, and keeps the other readable', async () => {
    await share();
    const fields = { ...fieldsOf(decisions()[0]), title: 'Mine' };
    await saveDraft({ kind: 'edit', decisionId: 'lisbon', fields });
    await titleArrives('Theirs at first');
    await titleArrives('Theirs');
    await saveDraft({ kind: 'edit', decisionId: 'lisbon', fields });
    await restart();
    unwrap(await saveDecisionEdit('lisbon', fields));
    await syncBoth();
    expect(titles()).toEqual(['Mine', 'Theirs']);

    unwrap(await saveDecisionEdit('lisbon', { ...fields, title: 'Mine again' }));
    await syncBoth();
    expect(titles()).toEqual(['Mine again', 'Theirs']);
  });

  test('changes nothing where nothing was typed', async () => {
    await share();
    const basis = editBasisOf(decisions()[0]);
    await titleArrives('Theirs');
    unwrap(await saveDecisionEdit('lisbon', basis.fields, basis));
    expect(titles()).toEqual(['Theirs']);
  });
});

describe('a letter that is being written when another arrives', () => {
  const letterArrives = (id) =>
    cycleChanges((cycle) =>
      sealLetter(cycle, id, { ...BLANK_LETTER, text: 'Theirs' }, onTablet('2027-01-06')),
    );

  test('replaces nothing, and waits for the review as a draft', async () => {
    await share({}, '2027-01-06');
    await writeLetterText(cycleId, 'Mine');
    await letterArrives('other');
    expect((await sealDraft(cycleId)).refusal.code).toBe('already-sealed');

    clock.set('2027-02-05');
    await restart();
    expect(unwrap(await unsealLetter(cycleId)).cycles[0].letter.content.text).toBe('Theirs');
    unwrap(await saveReview(cycleId, saying('Fine')));
    expect(getDraft('letter', cycleId).content.text).toBe('Mine');
  });

  test('is not taken for that letter where both began as one draft, copied by a backup', async () => {
    await share({}, '2027-01-06');
    await writeLetterText(cycleId, 'Begun');
    const { letterId } = getDraft('letter', cycleId);
    await restart();
    await writeLetterText(cycleId, 'Begun, and finished here');
    await letterArrives(letterId);
    expect(getDraft('letter', cycleId).content.text).toBe('Begun, and finished here');
  });
});

test('a template that is being edited when another edit arrives keeps both texts', async () => {
  const saying = (context) => ({ id: 'move', name: 'Move', presetFields: { ...BLANK_PRESET, context } });
  tablet = await new TestDevice('tablet').start();
  await launch({ pro: true, settings: { cloudSync: true } });
  const [basis] = unwrap(await saveTemplate(saying('First'))).templates;
  await syncBoth();
  await tablet.changeLibrary((held) => unwrap(putTemplate(held, saying('Theirs'), [], onTablet())));
  await syncBoth();

  const { templates } = unwrap(await saveTemplate(saying('Mine'), basis));
  expect(templates.map(({ presetFields }) => presetFields.context).sort()).toEqual(['Mine', 'Theirs']);
});
