import { comparableName, tidyName } from './labels';
import {
  BLANK_PRESET,
  LABEL_SHELVES,
  presetOf,
  type LabelKind,
  type Library,
  type LibraryItem,
  type TemplatePreset,
} from './library';
import { LIMITS } from '../billing/limits';
import { checkFields, tidyFields } from '../journal/decisions';
import { checkLength } from '../journal/fieldChecks';
import { BLANK_DECISION } from '../journal/fields';
import { nextRevision } from '../journal/records';
import type { RuleContext } from '../ports';
import { accept, refuse, type Refusal, type RefusalCode, type Result } from '../result';
import { isBlank } from '../text/text';

export type LibraryRefusalCode =
  RefusalCode | 'name-required' | 'name-taken' | 'item-deleted' | 'library-full';

// The library is one stored value, and a UTF-16 unit takes at most three bytes.
const MOST_TEMPLATE_UNITS = LIMITS.recordBytes / 3;

/** The id of a new item is chosen before its first save, so a repeated save makes only one. */
export interface NamedItem {
  id: string;
  name: string;
}

export interface TemplateInput extends NamedItem {
  presetFields: TemplatePreset;
}

export function livingItems<Item extends LibraryItem>(items: Item[]): Item[] {
  return items.filter(({ deleted }) => !deleted);
}

function checkItem(
  items: LibraryItem[],
  { id, name }: NamedItem,
  builtInNames: string[],
): Refusal<LibraryRefusalCode> | null {
  if (items.some((item) => item.id === id && item.deleted)) return { code: 'item-deleted' };
  if (isBlank(name)) return { code: 'name-required', field: 'name' };
  const others = [...builtInNames, ...items.filter((item) => item.id !== id).map((item) => item.name)];
  if (others.some((other) => comparableName(other) === comparableName(name)))
    return { code: 'name-taken', field: 'name' };
  return checkLength('name', tidyName(name), LIMITS.labelCharacters);
}

/** A save that changes nothing keeps its revision, so that it cannot win a merge against a real edit. */
function put<Content extends NamedItem>(
  items: (Content & LibraryItem)[],
  content: Content,
  editId: string,
): (Content & LibraryItem)[] {
  const held = items.find(({ id }) => id === content.id);
  if (!held) return [...items, { ...content, revision: nextRevision({}, editId), deleted: false }];
  const changed = { ...held, ...content };
  if (JSON.stringify(changed) === JSON.stringify(held)) return items;
  return items.map((item) =>
    item === held ? { ...changed, revision: nextRevision(held.revision, editId) } : item,
  );
}

function erase<Item extends LibraryItem>(
  items: Item[],
  id: string,
  editId: string,
  blank?: Partial<Item>,
): Item[] {
  return items.map((item) =>
    item.id === id && !item.deleted
      ? { ...item, ...blank, name: '', deleted: true, revision: nextRevision(item.revision, editId) }
      : item,
  );
}

export function hasRoomForLabel(ownCount: number, { ownLabels }: RuleContext['limits']): boolean {
  return ownCount < ownLabels;
}

/** Adds or renames. Only adding meets the limit, so what was made on Pro can still be renamed. */
export function putLabel(
  library: Library,
  kind: LabelKind,
  { id, name }: NamedItem,
  builtInNames: string[],
  { limits, editId }: RuleContext,
): Result<Library, LibraryRefusalCode> {
  const shelf = LABEL_SHELVES[kind];
  const labels = library[shelf];
  const refusal = checkItem(labels, { id, name }, builtInNames);
  if (refusal) return refuse(refusal);
  const adding = !labels.some((label) => label.id === id);
  if (adding && !hasRoomForLabel(livingItems(labels).length, limits)) return refuse({ code: 'needs-pro' });
  return accept({ ...library, [shelf]: put(labels, { id, name: tidyName(name) }, editId) });
}

/** Decisions keep the id, and are not written to: a label that is gone is simply not shown. */
export function eraseLabel(library: Library, kind: LabelKind, id: string, { editId }: RuleContext): Library {
  const shelf = LABEL_SHELVES[kind];
  return { ...library, [shelf]: erase(library[shelf], id, editId) };
}

export function putTemplate(
  library: Library,
  { id, name, presetFields }: TemplateInput,
  builtInNames: string[],
  { limits, editId }: RuleContext,
): Result<Library, LibraryRefusalCode> {
  const fields = tidyFields({ ...BLANK_DECISION, ...presetFields, title: name });
  const refusal = checkItem(library.templates, { id, name }, builtInNames) ?? checkFields(fields);
  if (refusal) return refuse(refusal);
  const adding = !library.templates.some((template) => template.id === id);
  if (adding && !limits.templates) return refuse({ code: 'needs-pro' });
  const content = { id, name: fields.title, presetFields: presetOf(fields) };
  const templates = put(library.templates, content, editId);
  const room = Math.max(MOST_TEMPLATE_UNITS, JSON.stringify(library.templates).length);
  return JSON.stringify(templates).length > room
    ? refuse({ code: 'library-full' })
    : accept({ ...library, templates });
}

export function eraseTemplate(library: Library, id: string, { editId }: RuleContext): Library {
  return { ...library, templates: erase(library.templates, id, editId, { presetFields: BLANK_PRESET }) };
}
