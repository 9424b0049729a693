import { isTombstone, type Decision, type MediaFile } from '@journal/core';
import { groupBy } from 'es-toolkit/array/groupBy';

import { mediaName, partOf, type MediaCopy } from './cloudFormat';
import { digest } from './digest';
import { mediaOfDecision } from './letterMedia';
import type { RecordsPart } from './parts';
import { noteState, send, tryCall, type Pass } from './pass';

/** `done` is on both sides, or handed to the cloud. `missing` is on neither. */
type Outcome = 'done' | 'missing' | 'unfinished';

/** The size of each media file of one part, by its name in the cloud. An upload adds to it. */
type Sizes = Map<string, number>;

async function download(pass: Pass, id: string, media: MediaFile, copies: MediaCopy[]): Promise<Outcome> {
  const { local, backlog } = pass;
  let pending = false;
  for (const { name } of copies) {
    const uri = await tryCall(pass, partOf(id), () => pass.cloud.download(name, media.bytes));
    pending ||= uri === null;
    if (!uri) continue;
    try {
      // Inside a transaction, so that a delete during the download leaves no file behind.
      await local.transact(async (transaction) => {
        const record = await transaction.read(id);
        if (record && !isTombstone(record)) await local.files.adopt(id, media.file, uri);
      });
      return 'done';
    } catch {
      backlog.unsaved = true;
      return 'unfinished';
    }
  }
  if (pending) backlog.receiving = true;
  return copies.length > 0 ? 'unfinished' : 'missing';
}

async function upload(pass: Pass, id: string, media: MediaFile, uri: string, sizes: Sizes): Promise<Outcome> {
  const name = mediaName(id, media.file, pass.local.deviceId);
  const state = await send(pass, partOf(id), () => pass.cloud.upload(name, uri));
  if (state !== 'stored' && state !== 'queued') return 'unfinished';
  sizes.set(name, media.bytes);
  return 'done';
}

function unreadable({ backlog }: Pass): undefined {
  backlog.unreadable = true;
}

async function exchangeDecision(
  pass: Pass,
  decision: Decision,
  listed: MediaCopy[],
  sizes: Sizes,
): Promise<Outcome[]> {
  const { id } = decision;
  const { files } = pass.local;
  const named = await mediaOfDecision(pass.local, decision).catch(() => unreadable(pass));
  const outcomes: Outcome[] = named ? [] : ['unfinished'];
  for (const media of named ?? []) {
    // An upload that was cut short leaves a file of another size.
    const copies = listed.filter(
      ({ decisionId, file, bytes }) => decisionId === id && file === media.file && bytes === media.bytes,
    );
    const size = await files.size(id, media.file).catch(() => unreadable(pass));
    if (size !== media.bytes && size !== undefined) outcomes.push(await download(pass, id, media, copies));
    else if (size && copies.length > 0) outcomes.push('done');
    else {
      const uri = size && (await files.uri(id, media.file).catch(() => unreadable(pass)));
      outcomes.push(uri ? await upload(pass, id, media, uri, sizes) : 'unfinished');
    }
  }
  return outcomes;
}

/** Changes with the part's records, with its media in the cloud, and when the journal moves to another device. */
function checkKey({ local }: Pass, part: RecordsPart, sizes: Sizes): string {
  return digest([local.deviceId, part.summary, ...[...sizes].map(String).sort()].join());
}

async function exchangePart(pass: Pass, part: RecordsPart, listed: MediaCopy[]): Promise<void> {
  const { progress, cache, backlog } = pass;
  const sizes: Sizes = new Map(listed.map(({ name, bytes }) => [name, bytes]));
  const key = checkKey(pass, part, sizes);
  if (progress.checkedMedia[part.name] === key) return;
  const known = cache.missingMedia.get(part.name);
  if (known?.key === key) return void (backlog.missingMedia += known.count);
  delete progress.checkedMedia[part.name];
  cache.missingMedia.delete(part.name);

  const outcomes: Outcome[][] = [];
  for (const record of part.inMemory) {
    if (!('deletedAt' in record)) outcomes.push(await exchangeDecision(pass, record, listed, sizes));
    await pass.pace();
  }
  const count = outcomes.filter((ofDecision) => ofDecision.includes('missing')).length;
  backlog.missingMedia += count;
  if (outcomes.flat().includes('unfinished')) return;
  // Missing files are looked for again at each start, since a restored backup file may have brought them.
  if (count > 0) cache.missingMedia.set(part.name, { key: checkKey(pass, part, sizes), count });
  else progress.checkedMedia[part.name] = checkKey(pass, part, sizes);
}

/** Whichever side lacks a letter's file gets it from the other. Only a tombstone removes one. */
export async function exchangeMedia(pass: Pass, parts: RecordsPart[], listed: MediaCopy[]): Promise<void> {
  const { deletedIds } = pass.local.view();
  const byPart = new Map(Object.entries(groupBy(listed, ({ decisionId }) => partOf(decisionId))));
  const isDeleted = ({ decisionId }: MediaCopy): boolean => deletedIds.has(decisionId);

  // Deletes go first, to make room in a full cloud.
  for (const part of parts) {
    for (const { name } of byPart.get(part.name)?.filter(isDeleted) ?? []) {
      await tryCall(pass, part.name, () => pass.cloud.remove(name));
    }
  }
  for (const part of parts) {
    const copies = byPart.get(part.name)?.filter((copy) => !isDeleted(copy)) ?? [];
    for (const { state } of copies) noteState(pass, state);
    await exchangePart(pass, part, copies);
    await pass.pace();
  }
}
