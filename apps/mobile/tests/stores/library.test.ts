import { BLANK_DECISION, BLANK_PRESET, LANGUAGES, editCount } from '@journal/core';
import { unwrap } from '@journal/core/testing';

import { t } from '@/i18n';
import {
  applyTemplate,
  deleteLabel,
  deleteTemplate,
  listTemplates,
  saveLabel,
  saveTemplate,
  templateById,
} from '@/stores/library/libraryActions';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { updateSettings } from '@/stores/settingsStore';

import { decisions, launch, logDecision, restart } from '../support/app';
import { disk } from '../support/fakeServices';

const library = () => useLibraryStore.getState().library;
const revision = (edits) => ({ asymmetricMatch: (held) => editCount(held) === edits });
const hiring = (preset) => ({ id: 'hiring', name: 'Hiring', presetFields: { ...BLANK_PRESET, ...preset } });

describe('tags and emotions', () => {
  beforeEach(() => launch({}));

  test('are added, renamed and kept, and each real change counts once', async () => {
    for (const name of [' Family ', 'Family', 'Kin']) unwrap(await saveLabel('tag', { id: 'a', name }));
    await restart();
    expect(library()).toMatchObject({
      tags: [{ id: 'a', name: 'Kin', revision: revision(2) }],
      emotions: [],
    });
  });

  test.each([
    [' ', 'name-required'],
    ['family', 'name-taken'],
    ['ＣＡＲＥＥＲ', 'name-taken'],
    ['x'.repeat(41), 'too-long'],
  ])('the name "%s" is refused as %s', async (name, code) => {
    await saveLabel('tag', { id: 'a', name: 'Family' });
    expect(await saveLabel('tag', { id: 'b', name })).toMatchObject({ refusal: { code, field: 'name' } });
    expect(library().tags).toHaveLength(1);
  });

  test('deleting leaves a wordless marker, and the decisions intact', async () => {
    await saveLabel('emotion', { id: 'a', name: 'ZEBRA' });
    const decision = await logDecision({ emotionIds: ['a', 'calm'] });
    unwrap(await deleteLabel('emotion', 'a'));
    await restart();

    expect(library().emotions).toEqual([{ id: 'a', name: '', deleted: true, revision: revision(2) }]);
    expect(decisions()).toEqual([decision]);
    expect([...disk.values.values()].join()).not.toContain('ZEBRA');
    expect(await saveLabel('emotion', { id: 'a', name: 'Back' })).toMatchObject({
      refusal: { code: 'item-deleted' },
    });
  });

  test('Basic holds ten of each, also when added at once, and deleting makes room', async () => {
    const add = (kind, number) => saveLabel(kind, { id: `n${number}`, name: `Name ${number}` });
    const added = await Promise.all(Array.from({ length: 11 }, (_, number) => add('tag', number)));
    expect(added.filter(({ ok }) => ok)).toHaveLength(10);
    unwrap(await add('emotion', 10));
    await deleteLabel('tag', 'n0');
    unwrap(await add('tag', 10));
  });

  test('a failed write is reported and changes nothing', async () => {
    disk.before = ({ kind }) => {
      if (kind === 'write') throw new Error('No space left on device');
    };
    expect(await saveLabel('tag', { id: 'a', name: 'Family' })).toMatchObject({
      refusal: { code: 'storage-failed' },
    });
    expect(library().tags).toEqual([]);
  });
});

describe('templates', () => {
  beforeEach(() => launch({ pro: true }));

  test('the six built-in ones have their own words in each language', async () => {
    const prompts = [];
    for (const language of LANGUAGES) {
      await updateSettings({ language });
      for (const { presetFields } of listTemplates([], t)) {
        expect(presetFields.options).toHaveLength(3);
        prompts.push(presetFields.context + presetFields.rationale + presetFields.expectedOutcome);
      }
    }
    expect(new Set(prompts).size).toBe(18);
  });

  test('fill only what is empty', () => {
    const typed = {
      ...BLANK_DECISION,
      title: 'Lisbon',
      context: 'Rent',
      options: ['Porto'],
      importance: 'high',
      tagIds: ['career'],
    };
    const { rationale, expectedOutcome } = templateById('move').presetFields;
    expect(unwrap(applyTemplate(typed, 'move'))).toEqual({
      ...typed,
      rationale,
      expectedOutcome,
      tagIds: ['career', 'home'],
      templateId: 'move',
    });
  });

  test('switching replaces unanswered prompts and keeps answers', () => {
    const begun = unwrap(applyTemplate(BLANK_DECISION, 'move'));
    const context = `${begun.context}The light.`;
    const switched = unwrap(applyTemplate({ ...begun, context }, 'startup'));
    expect(switched).toMatchObject({ ...templateById('startup').presetFields, context });
    expect(unwrap(applyTemplate(switched, null))).toEqual({ ...BLANK_DECISION, context });
  });

  test("an unanswered built-in prompt is not saved, but the words of one's own template are", async () => {
    const begun = unwrap(applyTemplate({ ...BLANK_DECISION, title: 'Lisbon' }, 'move'));
    const context = `${begun.context}The light.`;
    const saved = await logDecision({ ...begun, context });
    expect(saved).toMatchObject({
      context,
      rationale: '',
      templateId: 'move',
      cycles: [{ expectation: { outcome: '' } }],
    });

    await saveTemplate(hiring({ expectedOutcome: 'Still here in a year' }));
    const own = unwrap(applyTemplate({ ...BLANK_DECISION, title: 'Ana' }, 'hiring'));
    expect((await logDecision(own)).expectedOutcome).toBe('Still here in a year');
  });

  test("one's own is tidied, edited, and deleted down to a marker", async () => {
    unwrap(await saveTemplate(hiring({ context: 'ZEBRA', options: [' Hire ', '', 'Wait'] })));
    expect(templateById('hiring').presetFields.options).toEqual(['Hire', 'Wait']);
    unwrap(await saveTemplate(hiring({ context: 'ZEBRA', importance: 'high' })));
    unwrap(await deleteTemplate('hiring'));
    await restart();

    expect(library().templates).toEqual([
      { id: 'hiring', name: '', presetFields: BLANK_PRESET, deleted: true, revision: revision(3) },
    ]);
    expect(templateById('hiring')).toBeUndefined();
  });

  test("meet a decision's limits, and cannot outgrow their one stored value", async () => {
    const eleven = hiring({ options: Array(11).fill('x') });
    expect(await saveTemplate(eleven)).toMatchObject({ refusal: { code: 'too-many-options' } });

    const { presetFields } = hiring({ options: Array(10).fill('搬'.repeat(10_000)) });
    const ends = [];
    for (const id of ['a', 'b', 'c', 'd'])
      ends.push((await saveTemplate({ id, name: id, presetFields })).refusal?.code);
    expect(ends).toEqual([undefined, undefined, undefined, 'library-full']);
  });
});
