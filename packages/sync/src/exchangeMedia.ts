import { hasSealedLetter, isTombstone, mediaOf, type Decision, type MediaFile } from '@journal/core';
import { chunksOf } from '@journal/storage';

import { mediaName, type MediaCopy } from './cloudFormat';
import { groupBy } from './merge/versions';
import { isStored, send, type Pass } from './pass';

const SEARCH_CHUNK_SIZE = 50;
const mediaByDecision = new WeakMap<Decision, MediaFile[]>();

/** Memory does not know what a sealed letter holds, so such a record is read, once for each version. */
async function findMedia({ local }: Pass, decision: Decision): Promise<MediaFile[]> {
  const record = decision.cycles.some(hasSealedLetter)
    ? await local.transact((transaction) => transaction.read(decision.id))
    : decision;
  const cycles = !record || 'deletedAt' in record ? [] : record.cycles;
  const media = cycles.flatMap(({ letter }) =>
    letter && 'content' in letter ? mediaOf(letter.content) : [],
  );
  mediaByDecision.set(decision, media);
  return media;
}

async function fetchMedia(pass: Pass, { file, bytes }: MediaFile, copies: MediaCopy[]): Promise<void> {
  for (const { name, decisionId } of copies) {
    const uri = await pass.cloud.download(name, bytes);
    if (uri === null) continue;
    // Inside a transaction, so that a delete during the download leaves no file behind.
    return pass.local.transact(async (transaction) => {
      const record = await transaction.read(decisionId);
      if (record && !isTombstone(record)) await pass.local.files.adopt(decisionId, file, uri);
    });
  }
  pass.backlog.receiving = true;
}

async function exchangeFile(pass: Pass, id: string, media: MediaFile, listed: MediaCopy[]): Promise<void> {
  const { files, deviceId } = pass.local;
  // An upload that was cut short leaves a file of another size.
  const copies = listed.filter(({ file, bytes }) => file === media.file && bytes === media.bytes);
  if ((await files.size(id, media.file)) !== media.bytes) return fetchMedia(pass, media, copies);

  const copy = copies.find(({ state }) => state === 'stored') ?? copies[0];
  if (copy) return void isStored(pass, copy.state);
  const uri = await files.uri(id, media.file);
  if (uri) await send(pass, () => pass.cloud.upload(mediaName(id, media.file, deviceId), uri));
}

/** Whichever side lacks a letter's file gets it from the other. Only a tombstone removes one. */
export async function exchangeMedia(pass: Pass, listed: MediaCopy[]): Promise<void> {
  const { decisions, deletedIds } = pass.local.view();
  for (const { name, decisionId } of listed) if (deletedIds.has(decisionId)) await pass.cloud.remove(name);

  const copies = groupBy(listed, ({ decisionId }) => decisionId);
  for (const chunk of chunksOf(decisions, SEARCH_CHUNK_SIZE)) {
    for (const decision of chunk) {
      for (const media of mediaByDecision.get(decision) ?? (await findMedia(pass, decision))) {
        await exchangeFile(pass, decision.id, media, copies.get(decision.id) ?? []);
      }
    }
    await pass.pace();
  }
}
