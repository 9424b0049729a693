import { difference } from 'es-toolkit/array/difference';
import { intersection } from 'es-toolkit/array/intersection';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { BLANK_PRESET, type BUILT_IN_TAGS, type TemplatePreset } from './library';
import type { PlanLimits } from '../billing/limits';
import type { DecisionFields } from '../journal/records';
import { accept, refuse, type Result } from '../result';
import { isBlank } from '../text/text';

/** Each built-in template with the tag that it sets. Its words are in the catalogues. */
export const BUILT_IN_TEMPLATES = {
  job: 'career',
  move: 'home',
  purchase: 'money',
  relationship: 'relationship',
  health: 'health',
  startup: 'startup',
  investment: 'money',
  product: 'product',
} as const satisfies Record<string, (typeof BUILT_IN_TAGS)[number]>;

export type BuiltInTemplateId = keyof typeof BUILT_IN_TEMPLATES;

/** The fields for which a template holds a question. */
export const PROMPTED_FIELDS = ['context', 'rationale', 'expectedOutcome'] as const;

/** A template as it is shown. */
export interface Template {
  id: string;
  name: string;
  presetFields: TemplatePreset;
  builtIn: boolean;
}

/** What the chosen template put into the form, as against what the user set. */
export interface TemplateAdditions {
  options: string[];
  tagIds: string[];
  important: boolean;
}

/** A new decision's fields, and which of their values came from its template. */
export interface TemplatedFields {
  fields: DecisionFields;
  fromTemplate?: TemplateAdditions;
}

/** Applies the user's edit. A value that they touch is theirs from then on, even if they set it back. */
export function editTemplated(
  { fields: held, fromTemplate }: TemplatedFields,
  changes: Partial<DecisionFields>,
): TemplatedFields {
  const fields = { ...held, ...changes };
  if (!fromTemplate) return { fields };
  const sameOptions = fields.chosenOption === null && isEqual(fields.options, fromTemplate.options);
  return {
    fields,
    fromTemplate: {
      options: sameOptions ? fromTemplate.options : [],
      tagIds: intersection(fromTemplate.tagIds, fields.tagIds),
      important: fromTemplate.important && fields.importance === 'high',
    },
  };
}

function withoutAdditions({ fields, fromTemplate }: TemplatedFields): DecisionFields {
  if (!fromTemplate) return fields;
  return {
    ...fields,
    options: fromTemplate.options.length > 0 ? [] : fields.options,
    tagIds: difference(fields.tagIds, fromTemplate.tagIds),
    importance: fromTemplate.important ? 'normal' : fields.importance,
  };
}

/**
 * Takes back what the former template added, then adds the options, tags and importance of `to`, if any.
 * Its questions are only shown beside their fields, and never become the user's words.
 */
export function switchTemplate(
  held: TemplatedFields,
  to: Template | undefined,
  limits: PlanLimits,
): Result<TemplatedFields> {
  if (to && !limits.templates) return refuse({ code: 'needs-pro' });
  const own = withoutAdditions(held);
  const preset = to?.presetFields ?? BLANK_PRESET;
  const added = {
    options: own.chosenOption === null && own.options.every(isBlank) ? preset.options : [],
    tagIds: difference(preset.tagIds, own.tagIds),
    important: own.importance === 'normal' && preset.importance === 'high',
  };
  const fields: DecisionFields = {
    ...own,
    templateId: to?.id ?? null,
    options: added.options.length > 0 ? added.options : own.options,
    tagIds: [...own.tagIds, ...added.tagIds],
    importance: added.important ? 'high' : own.importance,
  };
  return accept({ fields, fromTemplate: added });
}

/** A draft from format 1 has its template's questions typed into its fields. */
export function withoutUnansweredPrompts(
  fields: DecisionFields,
  template: Template | undefined,
): DecisionFields {
  if (!template?.builtIn) return fields;
  const unanswered = PROMPTED_FIELDS.filter(
    (name) => fields[name].trim() === template.presetFields[name].trim(),
  );
  return { ...fields, ...Object.fromEntries(unanswered.map((name) => [name, ''])) };
}
