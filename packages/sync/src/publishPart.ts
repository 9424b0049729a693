import { partition } from 'es-toolkit/array/partition';

import { byteLength, pack, packStored, partName, type PartFile } from './cloudFormat';
import { digest } from './digest';
import {
  countRemaining,
  findEqual,
  holdsAllOfOurs,
  isDeletedContent,
  isReplaceable,
  type PartState,
} from './partRules';
import type { Part } from './parts';
import { noteState, saveProgress, send, tryCall, type Pass } from './pass';
import type { CloudFile } from './ports';
import type { IntactFile, ReadFile } from './readPartFile';
import { EMPTY_SUMMARY } from './summaries';
import { forgetUpload, noteUpload } from './uploads';

interface Publication extends PartState {
  /** Names that were written or chosen in this pass. An earlier, broken file may have had one of them. */
  keep: Set<string>;
}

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

/** Null unless the file is now stored. A file of that name that could not be read is not overwritten. */
async function upload(
  { pass, part, files, keep }: Publication,
  summary: string,
  text: string,
): Promise<CloudFile | null> {
  const { deviceId } = pass.local;
  const usual = partName(part.name, summary, deviceId);
  const taken = files.some(({ kind, file }) => file.name === usual && kind !== 'damaged');
  const [name, bytes] = [taken ? partName(part.name, summary, `${deviceId}.2`) : usual, byteLength(text)];
  keep.add(name);
  const state = await send(pass, part.name, async () => {
    noteUpload(pass, name, bytes);
    await saveProgress(pass);
    return pass.cloud.write(name, text);
  });
  return state === 'stored' ? { name, bytes, state } : null;
}

/** Copies a file's refused records, as they were stored, to a file of their own. True once that is stored. */
async function carryRefused(publication: Publication, from: IntactFile): Promise<boolean> {
  const { pass, files } = publication;
  const refused = from.refused.filter((value) => !isDeletedContent(pass, value));
  if (refused.length === 0) return true;
  const text = packStored(from.version, refused);
  const summary = digest(text);
  const carried = files.find(({ kind, file }) => kind === 'intact' && file.summary === summary);
  return carried ? noteState(pass, carried.file.state) : (await upload(publication, summary, text)) !== null;
}

/** Sees that one stored file holds all that this device has of a part. Only then are the files within it removed. */
export async function publishPart(
  pass: Pass,
  part: Part,
  files: ReadFile[],
  unfinished: PartFile[],
): Promise<void> {
  const content = await part.load();
  const summary = part.summarize(content);
  const publication: Publication = { pass, part, content, summary, files, keep: new Set() };
  const [replaceable, remaining] = partition(files, (entry) => isReplaceable(publication, entry));
  countRemaining(publication, remaining);

  const equal = findEqual(publication);
  const addsNothing =
    summary === EMPTY_SUMMARY || (!equal && remaining.some((entry) => holdsAllOfOurs(publication, entry)));
  // Any file beside a damaged one, even an empty one, makes the device that has the content read both and replace them.
  if (addsNothing && !files.some(({ kind }) => kind === 'damaged')) return;

  const kept = equal?.file ?? (await upload(publication, summary, pack(part.format, content)));
  if (!kept || !noteState(pass, kept.state)) return;
  publication.keep.add(kept.name);
  if (!equal?.refused.length) markChecked(pass, part, summary, kept);

  const obsolete = [...unfinished];
  for (const entry of replaceable) {
    if (entry.kind !== 'intact' || (await carryRefused(publication, entry))) obsolete.push(entry.file);
  }
  for (const { name } of obsolete.filter((file) => !publication.keep.has(file.name))) {
    await tryCall(pass, part.name, () => pass.cloud.remove(name).then(() => forgetUpload(pass, name)));
  }
}
