import {
  BUILT_IN_EMOTIONS,
  BUILT_IN_TAGS,
  BUILT_IN_TEMPLATES,
  type BuiltInTemplateId,
  type Label,
  type LabelKind,
  type Template,
} from '@journal/core';
import type { TFunction } from 'i18next';

export function builtInLabels(kind: LabelKind, t: TFunction): Label[] {
  return kind === 'tag'
    ? BUILT_IN_TAGS.map((id) => ({ id, label: t(`labels.tags.${id}`), builtIn: true }))
    : BUILT_IN_EMOTIONS.map((id) => ({ id, label: t(`labels.emotions.${id}`), builtIn: true }));
}

export function builtInTemplates(t: TFunction): Template[] {
  return (Object.keys(BUILT_IN_TEMPLATES) as BuiltInTemplateId[]).map((id) => ({
    id,
    name: t(`templates.builtIn.${id}.name`),
    builtIn: true,
    presetFields: {
      context: t(`templates.builtIn.${id}.context`),
      options: t(`templates.builtIn.${id}.options`).split('|'),
      rationale: t(`templates.builtIn.${id}.rationale`),
      expectedOutcome: t(`templates.builtIn.${id}.expectedOutcome`),
      importance: 'normal',
      tagIds: [BUILT_IN_TEMPLATES[id]],
    },
  }));
}
