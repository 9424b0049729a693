import { compareText } from '@journal/core';

import { idsWithContentIn, partOf } from './cloudFormat';
import type { Part } from './parts';
import type { Pass } from './pass';
import type { IntactFile, ReadFile } from './readPartFile';
import { EMPTY_SUMMARY } from './summaries';

/** A part as this device stores it after merging, beside the part's cloud files. */
export interface PartState {
  pass: Pass;
  part: Part;
  content: object;
  summary: string;
  files: ReadFile[];
}

export function isDeletedContent({ local }: Pass, value: unknown): boolean {
  const { id, title } = (value ?? {}) as { id?: string; title?: unknown };
  return title !== undefined && local.view().deletedIds.has(id ?? '');
}

/** A file with refused records stays as it is, unless it also holds the words of a deleted decision. */
function mustStay(pass: Pass, { content, refused }: IntactFile): boolean {
  return refused.length > 0 && ![content, refused].flat().some((value) => isDeletedContent(pass, value));
}

/** Whether the file may be removed once this device's content is stored. */
export function isReplaceable({ pass, part, content, summary }: PartState, entry: ReadFile): boolean {
  if (entry.kind === 'damaged') {
    if (pass.cache.discardedFiles.has(entry.file.name)) return true;
    // Otherwise only where its name shows that we hold the same, or all that it names has been deleted.
    const ids = idsWithContentIn(entry.text).filter((id) => partOf(id) === part.name);
    const allDeleted = ids.length > 0 && ids.every((id) => pass.local.view().deletedIds.has(id));
    return [summary, EMPTY_SUMMARY].includes(entry.file.summary) || allDeleted;
  }
  if (entry.kind === 'intact' && mustStay(pass, entry)) return false;
  return 'content' in entry && part.contains(content, entry.content);
}

/** Of equal files every device keeps the same one, or two could each remove the other's. */
export function findEqual({ pass, part, summary, files }: PartState): IntactFile | undefined {
  return files
    .filter((entry) => entry.kind === 'intact')
    .filter((entry) => entry.refused.length === 0 || mustStay(pass, entry))
    .filter((entry) => part.summarize(entry.content) === summary)
    .sort((a, b) => b.refused.length - a.refused.length || compareText(a.file.name, b.file.name))[0];
}

/** Beside such a file ours would add nothing. Another device would remove it, and the two would take turns for ever. */
export function holdsAllOfOurs({ part, content, summary }: PartState, entry: ReadFile): boolean {
  if (entry.kind !== 'intact') return entry.kind === 'pending' && entry.file.summary === summary;
  return entry.file.state === 'stored' && entry.refused.length === 0 && part.contains(entry.content, content);
}

/** Says in the backlog why each of these files has to stay. */
export function countRemaining({ pass, part, content, files }: PartState, remaining: ReadFile[]): void {
  const { backlog } = pass;
  const refused = files.flatMap((entry) => (entry.kind === 'intact' ? entry.refused : []));
  const kept = refused.filter((value) => !isDeletedContent(pass, value));
  backlog.refusedRecords += new Set(kept.map((value) => JSON.stringify(value))).size;

  for (const entry of remaining) {
    if (entry.kind === 'damaged') {
      backlog.damagedFiles++;
      pass.damagedNames.add(entry.file.name);
    }
    if (entry.kind === 'newer') backlog.newerFiles++;
    // A record here may have fallen back on an older copy during the pass. The next one merges the file again.
    const unmerged = 'content' in entry && !part.contains(content, entry.content);
    if (entry.kind === 'pending' || (unmerged && !backlog.unsaved && !backlog.unreadable))
      backlog.receiving = true;
  }
}
