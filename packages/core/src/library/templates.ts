import { BLANK_PRESET, type BUILT_IN_TAGS, type TemplatePreset } from './library';
import type { PlanLimits } from '../billing/limits';
import type { DecisionFields } from '../journal/records';
import { accept, refuse, type Result } from '../result';
import { isBlank } from '../text/text';

/** Each built-in template with the tag that it sets. Its words are in the catalogues. */
export const BUILT_IN_TEMPLATES = {
  move: 'home',
  purchase: 'money',
  relationship: 'relationship',
  startup: 'startup',
  investment: 'money',
  product: 'product',
} as const satisfies Record<string, (typeof BUILT_IN_TAGS)[number]>;

export type BuiltInTemplateId = keyof typeof BUILT_IN_TEMPLATES;

export const PROMPTED_FIELDS = ['context', 'rationale', 'expectedOutcome'] as const;

/** A template as it is shown. */
export interface Template {
  id: string;
  name: string;
  presetFields: TemplatePreset;
  builtIn: boolean;
}

/**
 * Goes from one template to another; either may be none. A field changes only while it is blank or just as
 * the former template left it, so nothing that the user wrote is replaced.
 */
export function switchTemplate(
  fields: DecisionFields,
  from: Template | undefined,
  to: Template | undefined,
  limits: PlanLimits,
): Result<DecisionFields> {
  if (to && !limits.templates) return refuse({ code: 'needs-pro' });
  const before = from?.presetFields ?? BLANK_PRESET;
  const after = to?.presetFields ?? BLANK_PRESET;
  const ownTags = fields.tagIds.filter((id) => !before.tagIds.includes(id));
  const next = { ...fields, templateId: to?.id ?? null, tagIds: [...new Set([...ownTags, ...after.tagIds])] };

  for (const name of PROMPTED_FIELDS) {
    if (isBlank(fields[name]) || fields[name].trim() === before[name].trim()) next[name] = after[name];
  }
  const options = fields.options.filter((option) => !isBlank(option));
  const untouched = options.length === 0 || JSON.stringify(options) === JSON.stringify(before.options);
  if (untouched && fields.chosenOption === null) next.options = after.options;
  if (fields.importance === before.importance) next.importance = after.importance;
  return accept(next);
}

/** Our own question, left unanswered, must not come back at the review as what the user expected. */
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
