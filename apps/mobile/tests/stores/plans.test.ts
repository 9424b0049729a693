import { BLANK_DECISION, BLANK_PRESET, fieldsOf } from '@journal/core';
import { buildDecision, unwrap } from '@journal/core/testing';

import { buyPro, checkEntitlement } from '@/stores/billing/purchaseActions';
import { getDraft } from '@/stores/drafts/draftStore';
import { addDraftPhoto, setDraftVoice, writeLetterText } from '@/stores/drafts/letterDraftActions';
import { addDecisionCycle, saveDecisionEdit, saveNewDecision } from '@/stores/journal/decisionActions';
import { sealDraft, unsealLetter } from '@/stores/journal/letterActions';
import { applyTemplate, deleteTemplate, saveLabel, saveTemplate } from '@/stores/library/libraryActions';

import { decisions, launch, logDecision, settle } from '../support/app';
import { fakeStore } from '../support/fakeBilling';
import { clock, disk, newId, reminders } from '../support/fakeServices';

const journalOf = (count) => Array.from({ length: count }, () => buildDecision());
const firstCycleId = () => decisions()[0].cycles[0].id;
const log = (cycleDays) =>
  saveNewDecision({ id: newId(), cycleDays, fields: { ...BLANK_DECISION, title: 'One more' } });
const template = (name) => ({ id: 'own', name, presetFields: BLANK_PRESET });

function temporaryFile() {
  const uri = `cache://${newId()}`;
  disk.temporary.set(uri, new Uint8Array(8));
  return uri;
}

/** The first refusal among `count` runs, else the last result. */
async function repeat(count, action) {
  let result;
  for (let number = 0; number < count && result?.ok !== false; number++) result = await action(number);
  return result;
}

const addPhotos = (count) =>
  repeat(count, () => addDraftPhoto(firstCycleId(), { uri: temporaryFile(), width: 4, height: 3 }));
const addLabels = (kind, count) =>
  repeat(count, (number) => saveLabel(kind, { id: `n${number}`, name: `Name ${number}` }));

async function sealAfter(writing) {
  const written = await writing;
  return written.ok ? sealDraft(firstCycleId()) : written;
}

async function lapse() {
  fakeStore.account = [];
  await checkEntitlement();
}

async function start(plan, count = 1) {
  await launch({ decisions: journalOf(count) });
  if (plan !== 'basic') await buyPro('subscription');
  if (plan === 'lapsed') await lapse();
}

const FEATURES = [
  { name: 'a 26th decision', held: 25, use: () => log(30), code: 'decision-cap' },
  { name: 'a 365-day cycle', use: () => log(365), code: 'needs-pro' },
  { name: 'a custom cycle', use: () => log(45), code: 'needs-pro' },
  { name: 'a second cycle', use: () => addDecisionCycle(decisions()[0].id, 90), code: 'needs-pro' },
  {
    name: 'a letter of 201 characters',
    use: () => sealAfter(writeLetterText(firstCycleId(), 'x'.repeat(201))),
    code: 'letter-too-long',
  },
  { name: 'a second photo', use: () => sealAfter(addPhotos(2)), code: 'too-many-photos' },
  {
    name: '61 seconds of voice',
    use: () =>
      sealAfter(
        setDraftVoice(firstCycleId(), { uri: temporaryFile(), extension: 'm4a', seconds: 61, waveform: [] }),
      ),
    code: 'voice-too-long',
  },
  { name: 'an 11th tag', use: () => addLabels('tag', 11), code: 'needs-pro' },
  { name: 'an 11th emotion', use: () => addLabels('emotion', 11), code: 'needs-pro' },
  {
    name: 'using a template',
    use: () => applyTemplate({ fields: BLANK_DECISION }, 'move'),
    code: 'needs-pro',
  },
  { name: 'making a template', use: () => saveTemplate(template('Hiring')), code: 'needs-pro' },
];

describe.each(['basic', 'pro', 'lapsed'])('as %s', (plan) => {
  const pro = plan === 'pro';

  test.each(FEATURES)(`$name is ${pro ? 'allowed' : 'refused'}`, async ({ held, use, code }) => {
    await start(plan, held);
    expect((await use()).refusal?.code).toBe(pro ? undefined : code);
  });

  test(`a saved decision ${pro ? 'records its' : 'records no'} template`, async () => {
    await start(plan);
    const saved = await logDecision({ templateId: 'move', context: 'The light.' });
    expect(saved).toMatchObject({ templateId: pro ? 'move' : null, context: 'The light.' });
  });

  test(`the extra reminder options have ${pro ? 'their' : 'no'} effect`, async () => {
    await start(plan, 0);
    await logDecision({ importance: 'high' });
    await settle();
    const times = [...reminders.pending.values()].map(({ fireAt }) => `${fireAt.day} ${fireAt.time}`).sort();
    expect(times).toEqual(
      pro
        ? ['2027-02-02 09:00', '2027-02-05 09:00', '2027-02-05 14:00', '2027-02-05 20:00']
        : ['2027-02-05 09:00'],
    );
  });
});

describe('a lapse keeps', () => {
  test('40 decisions editable, and long and extra cycles running', async () => {
    await start('pro', 40);
    const { id } = decisions()[0];
    unwrap(await addDecisionCycle(id, 365));
    await lapse();

    const edited = unwrap(await saveDecisionEdit(id, { ...fieldsOf(decisions()[0]), title: 'Porto' }));
    expect(edited.title).toBe('Porto');
    expect(decisions()).toHaveLength(40);
    await settle();
    expect(await reminders.pendingIds()).toContain('review-2028-01-06T09:00');
  });

  test('a nine-photo letter whole', async () => {
    await start('pro');
    await writeLetterText(firstCycleId(), 'x'.repeat(1000));
    unwrap(await sealAfter(addPhotos(9)));
    await lapse();

    clock.set('2027-02-05', '09:00', 'UTC');
    const { content } = unwrap(await unsealLetter(firstCycleId())).cycles[0].letter;
    expect([content.text.length, content.photos.length]).toEqual([1000, 9]);
  });

  test('an over-long draft, which seals once Pro returns', async () => {
    await start('pro');
    await writeLetterText(firstCycleId(), 'x'.repeat(500));
    await lapse();
    expect((await sealDraft(firstCycleId())).refusal.code).toBe('letter-too-long');
    expect(getDraft('letter', firstCycleId()).content.text).toHaveLength(500);

    await buyPro('lifetime');
    unwrap(await sealDraft(firstCycleId()));
  });

  test('tags and templates open to renaming and deleting', async () => {
    await start('pro');
    await addLabels('tag', 12);
    await saveTemplate(template('Hiring'));
    await lapse();

    expect(unwrap(await saveLabel('tag', { id: 'n11', name: 'Family' })).tags).toHaveLength(12);
    expect(unwrap(await saveTemplate(template('People'))).templates).toMatchObject([{ name: 'People' }]);
    expect(unwrap(await deleteTemplate('own')).templates).toMatchObject([{ deleted: true }]);
  });
});
