import { compareText } from '@journal/core';

import {
  byteLength,
  idsWithContentIn,
  pack,
  packStored,
  partName,
  partOf,
  type PartFile,
} from './cloudFormat';
import { digest } from './digest';
import type { Part } from './parts';
import { noteState, saveProgress, send, tryCall, type Pass } from './pass';
import type { CloudFile } from './ports';
import type { IntactFile, ReadFile } from './readPartFile';
import { EMPTY_SUMMARY } from './summaries';
import { forgetUpload, noteUpload } from './uploads';

const checkKey = (summary: string, { name, bytes }: CloudFile): string =>
  digest([summary, name, bytes].join());

/** Whether this file, at this size, was written or read whole when the part was as it is now. */
export function isChecked({ progress }: Pass, part: Part, file: CloudFile): boolean {
  return file.state === 'stored' && progress.checkedFiles[part.name] === checkKey(part.summary, file);
}

export function markChecked({ progress, cache }: Pass, part: Part, summary: string, file: CloudFile): void {
  progress.checkedFiles[part.name] = checkKey(summary, file);
  if (summary === part.summary) cache.lastSynced.set(part.name, { name: file.name, content: part.inMemory });
}

/** Null unless the file is now stored. A file of that name that could not be read is never overwritten. */
async function upload(
  pass: Pass,
  part: Part,
  read: ReadFile[],
  summary: string,
  text: string,
): Promise<CloudFile | null> {
  const { deviceId } = pass.local;
  const usual = partName(part.name, summary, deviceId);
  const taken = read.some(({ kind, file }) => file.name === usual && kind !== 'damaged');
  const [name, bytes] = [taken ? partName(part.name, summary, `${deviceId}.2`) : usual, byteLength(text)];
  const state = await send(pass, part.name, async () => {
    noteUpload(pass, name, bytes);
    await saveProgress(pass);
    return pass.cloud.write(name, text);
  });
  return state === 'stored' ? { name, bytes, state } : null;
}

function isDeletedContent({ local }: Pass, value: unknown): boolean {
  const { id, title } = (value ?? {}) as { id?: string; title?: unknown };
  return title !== undefined && local.view().deletedIds.has(id ?? '');
}

/** A file with refused records stays as it is, unless it also holds the words of a deleted decision. */
function mustStay(pass: Pass, { content, refused }: IntactFile): boolean {
  return refused.length > 0 && ![content, refused].flat().some((value) => isDeletedContent(pass, value));
}

/** Moves a file's refused records, as they were stored, to a file of their own. True once that is stored. */
async function carryRefused(pass: Pass, part: Part, read: ReadFile[], from: IntactFile): Promise<boolean> {
  const refused = from.refused.filter((value) => !isDeletedContent(pass, value));
  if (refused.length === 0) return true;
  const text = packStored(from.version, refused);
  const summary = digest(text);
  const carried = read.find(({ kind, file }) => kind === 'intact' && file.summary === summary);
  return carried
    ? noteState(pass, carried.file.state)
    : (await upload(pass, part, read, summary, text)) !== null;
}

/** A damaged file goes only where its name shows that we hold the same, or all that it names has been deleted. */
function isDisposable({ local }: Pass, part: Part, summary: string, file: PartFile, text: string): boolean {
  const ids = idsWithContentIn(text).filter((id) => partOf(id) === part.name);
  const allDeleted = ids.length > 0 && ids.every((id) => local.view().deletedIds.has(id));
  return file.summary === summary || file.summary === EMPTY_SUMMARY || allDeleted;
}

/** The files that `content` can replace. The backlog counts the others. */
function findReplaceable(
  pass: Pass,
  part: Part,
  read: ReadFile[],
  content: object,
  summary: string,
): ReadFile[] {
  const { backlog } = pass;
  const refused = read.flatMap((entry) => (entry.kind === 'intact' ? entry.refused : []));
  const kept = refused.filter((value) => !isDeletedContent(pass, value));
  backlog.refusedRecords += new Set(kept.map((value) => JSON.stringify(value))).size;

  return read.filter((entry) => {
    if (entry.kind === 'damaged') {
      if (isDisposable(pass, part, summary, entry.file, entry.text)) return true;
      backlog.damagedFiles++;
    }
    if (entry.kind === 'newer') backlog.newerFiles++;
    if (entry.kind === 'pending') backlog.receiving = true;
    if (!('content' in entry) || (entry.kind === 'intact' && mustStay(pass, entry))) return false;
    if (part.contains(content, entry.content)) return true;
    // It could not be stored, or a record here has fallen back on an older copy since. The next pass merges it.
    if (!backlog.unsaved && !backlog.unreadable) backlog.receiving = true;
    return false;
  });
}

/** Of equal files every device keeps the same one, or two could each remove the other's. */
function findEqual(pass: Pass, part: Part, read: ReadFile[], summary: string): IntactFile | undefined {
  return read
    .filter((entry) => entry.kind === 'intact')
    .filter((entry) => entry.refused.length === 0 || mustStay(pass, entry))
    .filter((entry) => part.summarize(entry.content) === summary)
    .sort((a, b) => b.refused.length - a.refused.length || compareText(a.file.name, b.file.name))[0];
}

/** Sees that one stored file holds all that this device has of a part. Only then are the files within it removed. */
export async function publishPart(
  pass: Pass,
  part: Part,
  read: ReadFile[],
  unfinished: PartFile[],
): Promise<void> {
  const content = await part.load();
  const summary = part.summarize(content);
  const damagedBefore = pass.backlog.damagedFiles;
  const replaceable = findReplaceable(pass, part, read, content, summary);
  // An empty part beside a damaged file makes the device that has the content read both, and replace them.
  const hasDamaged = pass.backlog.damagedFiles > damagedBefore;
  if (summary === EMPTY_SUMMARY && !hasDamaged) return;

  const equal = findEqual(pass, part, read, summary);
  // Another device would only remove a file that adds nothing, and the two would take turns for ever.
  const addsNothing = (entry: ReadFile): boolean =>
    entry.kind === 'intact'
      ? entry.file.state === 'stored' &&
        !hasDamaged &&
        entry.refused.length === 0 &&
        part.contains(entry.content, content)
      : entry.kind === 'pending' && entry.file.summary === summary;
  if (!equal && read.some(addsNothing)) return;
  const kept = equal?.file ?? (await upload(pass, part, read, summary, pack(part.format, content)));
  if (!kept || !noteState(pass, kept.state)) return;
  if (!equal?.refused.length) markChecked(pass, part, summary, kept);

  const obsolete = [...unfinished];
  for (const entry of replaceable) {
    if (entry.kind !== 'intact' || (await carryRefused(pass, part, read, entry))) obsolete.push(entry.file);
  }
  for (const { name } of obsolete.filter((file) => file.name !== kept.name)) {
    await tryCall(pass, part.name, () => pass.cloud.remove(name).then(() => forgetUpload(pass, name)));
  }
}
