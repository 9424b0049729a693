import { BLANK_DECISION, BLANK_PRESET, LANGUAGES, editCount, editTemplated } from '@journal/core';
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
    ['my  family', 'name-taken'],
    ['ＣＡＲＥＥＲ', 'name-taken'],
    ['x'.repeat(41), 'too-long'],
  ])('the name "%s" is refused as %s', async (name, code) => {
    await saveLabel('tag', { id: 'a', name: 'My family' });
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

  test('the eight built-in ones have their own words in each language', async () => {
    const prompts = [];
    for (const language of LANGUAGES) {
      await updateSettings({ language });
      for (const { presetFields } of listTemplates([], t)) {
        expect(presetFields.options).toHaveLength(3);
        prompts.push(presetFields.context + presetFields.rationale + presetFields.expectedOutcome);
      }
    }
    expect(new Set(prompts).size).toBe(24);
  });

  const choose = (held, ...ids) => ids.reduce((last, id) => unwrap(applyTemplate(last, id)), held);
  const blank = { fields: { ...BLANK_DECISION, title: 'Lisbon' } };

  test("questions are never saved as the user's words, from one's own template or after a change of language", async () => {
    await saveTemplate(hiring({ expectedOutcome: 'Still here in a year?' }));
    const begun = [choose(blank, 'move'), choose(blank, 'hiring')];
    await updateSettings({ language: 'zh-Hans' });
    for (const { fields } of begun) {
      expect(await logDecision(fields)).toMatchObject({
        context: '',
        expectedOutcome: '',
        templateId: fields.templateId,
      });
    }
  });

  test('a question that a format 1 draft still holds is not saved', async () => {
    const rationale = `${templateById('move').presetFields.rationale}\n`;
    expect(await logDecision({ templateId: 'move', rationale })).toMatchObject({ rationale: '' });
  });

  test('switching takes back what the template added, also after a change of language', async () => {
    await saveTemplate(hiring({ importance: 'high', tagIds: ['career'] }));
    const moving = choose(blank, 'hiring', 'move');
    expect(moving.fields).toMatchObject({ importance: 'normal', tagIds: ['home'], options: { length: 3 } });
    await updateSettings({ language: 'zh-Hans' });
    expect(choose(moving, null).fields).toEqual(blank.fields);
  });

  test('switching keeps what the user set, before or after', async () => {
    await saveTemplate(hiring({ importance: 'high', tagIds: ['career'] }));
    const before = { ...blank.fields, options: ['Porto'], importance: 'high', tagIds: ['career', 'home'] };
    expect(choose({ fields: before }, 'hiring', 'move', null).fields).toEqual(before);

    const edits = [{ tagIds: [] }, { tagIds: ['home'] }, { chosenOption: 1 }];
    const after = edits.reduce(editTemplated, choose(blank, 'move'));
    expect(choose(after, null).fields).toEqual({ ...after.fields, templateId: null });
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
