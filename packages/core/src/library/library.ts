import { pick } from 'es-toolkit/object/pick';

import { BLANK_DECISION, fieldsWith, type FieldWith } from '../journal/fields';
import type { DecisionFields, Revision } from '../journal/records';

export const BUILT_IN_TAGS = [
  'career',
  'home',
  'money',
  'relationship',
  'health',
  'learning',
  'startup',
  'product',
] as const;
export const BUILT_IN_EMOTIONS = [
  'calm',
  'excited',
  'hopeful',
  'relieved',
  'proud',
  'torn',
  'anxious',
  'pressured',
  'sad',
  'disappointed',
] as const;

export type LabelKind = 'tag' | 'emotion';

export const LABEL_SHELVES = { tag: 'tags', emotion: 'emotions' } as const;

export interface LibraryItem {
  id: string;
  /** The user's own words, which are never translated. Empty once deleted. */
  name: string;
  revision: Revision;
  /** A deleted item stays as a marker, so that sync does not bring it back. */
  deleted: boolean;
}

export type OwnLabel = LibraryItem;

export type TemplatePreset = Pick<DecisionFields, FieldWith<'inTemplates'>>;

export function presetOf(fields: TemplatePreset): TemplatePreset {
  return pick(fields, fieldsWith('inTemplates'));
}

export const BLANK_PRESET = presetOf(BLANK_DECISION);

export interface OwnTemplate extends LibraryItem {
  presetFields: TemplatePreset;
}

/** What the user added. Built-in tags, emotions and templates live in code, so that they translate. */
export interface Library {
  tags: OwnLabel[];
  emotions: OwnLabel[];
  templates: OwnTemplate[];
}

export const EMPTY_LIBRARY: Library = { tags: [], emotions: [], templates: [] };

/** A tag or emotion as it is shown. */
export interface Label {
  id: string;
  label: string;
  builtIn: boolean;
  /** Other labels of the same name, which this one is shown in place of. */
  mergedIds?: string[];
}
