import {
  accept,
  eraseLabel,
  eraseTemplate,
  livingItems,
  putLabel,
  putTemplate,
  switchTemplate,
  type LabelKind,
  type Library,
  type LibraryRefusalCode,
  type NamedItem,
  type OwnTemplate,
  type Result,
  type Template,
  type TemplatedFields,
  type TemplateInput,
} from '@journal/core';
import { templateFrom } from '@journal/sync/concurrentEdits';
import type { TFunction } from 'i18next';

import { t } from '@/i18n';
import { builtInLabels, builtInTemplates } from '@/i18n/builtIns';
import { newId } from '@/lib/services';

import { changeLibrary, useLibraryStore } from './libraryStore';
import { currentLimits } from '../billing/entitlementStore';
import { ruleContext } from '../journal/ruleContext';

export type LibraryChange = Promise<Result<Library, LibraryRefusalCode>>;

export function unnamedItem(): NamedItem {
  return { id: newId(), name: '' };
}

export function saveLabel(kind: LabelKind, item: NamedItem): LibraryChange {
  const builtInNames = builtInLabels(kind, t).map(({ label }) => label);
  return changeLibrary((library) => putLabel(library, kind, item, builtInNames, ruleContext()));
}

export function deleteLabel(kind: LabelKind, id: string): LibraryChange {
  return changeLibrary((library) => accept(eraseLabel(library, kind, id, ruleContext())));
}

export function ownTemplateById(id: string): OwnTemplate | undefined {
  return livingItems(useLibraryStore.getState().library.templates).find((template) => template.id === id);
}

/** `basis` is the template as the editor first showed it. */
export function saveTemplate(input: TemplateInput, basis?: OwnTemplate): LibraryChange {
  const builtInNames = builtInTemplates(t).map(({ name }) => name);
  const save = (library: Library): Result<Library, LibraryRefusalCode> =>
    putTemplate(library, input, builtInNames, ruleContext());
  return changeLibrary((library) => (basis ? templateFrom(basis, library, save) : save(library)));
}

export function deleteTemplate(id: string): LibraryChange {
  return changeLibrary((library) => accept(eraseTemplate(library, id, ruleContext())));
}

/** The user's own, then the built-in ones in today's language. */
export function listTemplates(own: OwnTemplate[], translate: TFunction): Template[] {
  return [
    ...livingItems(own).map((template) => ({ ...template, builtIn: false })),
    ...builtInTemplates(translate),
  ];
}

export function templateById(id: string | null): Template | undefined {
  if (id === null) return undefined;
  return listTemplates(useLibraryStore.getState().library.templates, t).find(
    (template) => template.id === id,
  );
}

/** Gives the form's next values. `null` takes the template away again. */
export function applyTemplate(held: TemplatedFields, id: string | null): Result<TemplatedFields> {
  return switchTemplate(held, templateById(id), currentLimits());
}
