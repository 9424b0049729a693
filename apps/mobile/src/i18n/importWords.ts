import {
  firstCharacters,
  LANGUAGES,
  livingItems,
  type Label,
  type LabelKind,
  type Library,
} from '@journal/core';
import type { FileFault, FileField, KnownLabels, Remark } from '@journal/formats/import';

import { builtInLabels } from './builtIns';
import { i18n, t } from './index';

const LONGEST_QUOTE = 40;
/** Built-in tags as version 1.0 exported them. */
const FORMER_TAGS: Label[] = [
  { id: 'home', label: '居所', builtIn: true },
  { id: 'money', label: '金钱', builtIn: true },
  { id: 'money', label: '金錢', builtIn: true },
];

/** The start of a text from a file, on one line. */
export function shortQuote(text: string): string {
  const start = firstCharacters(text, LONGEST_QUOTE);
  return start.replace(/\s+/g, ' ') + (start.length < text.length ? '…' : '');
}

export function fileFaultWords({ code, row, limit = 0 }: FileFault): string {
  return t(`formats.faults.${code}`, { row, limit: limit.toLocaleString('en') });
}

export function remarkWords({ code, field, value = '', limit = 0 }: Remark): string {
  // A refusal that needs no other words for a file keeps the form's.
  return t([`formats.skips.${code}`, `refusals.${code}`], {
    defaultValue: code,
    field: field ? t(`formats.fields.${field as FileField}`) : '',
    value: shortQuote(value),
    limit: limit.toLocaleString('en'),
  });
}

/** The user's own labels, then the built-in ones in today's language, then in the others. */
export function knownLabels(library: Library): KnownLabels {
  const translators = [t, ...LANGUAGES.map((language) => i18n.getFixedT(language))];
  const labels = (kind: LabelKind, own: Library['tags']): Label[] => [
    ...livingItems(own).map(({ id, name }) => ({ id, label: name, builtIn: false })),
    ...translators.flatMap((translate) => builtInLabels(kind, translate)),
  ];
  return {
    tag: [...labels('tag', library.tags), ...FORMER_TAGS],
    emotion: labels('emotion', library.emotions),
  };
}
