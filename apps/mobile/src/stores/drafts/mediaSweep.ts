import {
  accept,
  draftMedia,
  draftName,
  isTombstone,
  mediaOf,
  type Draft,
  type LetterDraft,
  type MediaFile,
  type Result,
} from '@journal/core';
import { createQueue, openLooseMedia, type LooseFile, type MediaUsage } from '@journal/storage';

import { disk } from '@/lib/services';

import { draftStorage, getDraft } from './draftState';
import { attemptWrite } from '../attempt';
import { transact, wasRecovered } from '../journal/journalStore';

const looseMedia = openLooseMedia(disk);

/** Changes to a draft's media, its seal and the sweep take turns. */
export const inLetterOrder = createQueue();

/** Call it before files enter or leave the draft. A later sweep removes those that nothing uses. */
export function noteLooseMedia(
  { decisionId, cycleId }: LetterDraft,
  media: readonly Pick<MediaFile, 'file'>[],
): Promise<void> {
  return looseMedia.note(media.map(({ file }) => ({ decisionId, cycleId, file })));
}

/** Asks storage, since memory does not know what a sealed letter holds. What cannot be read may still use the file. */
async function mediaUsage({ decisionId, cycleId, file }: LooseFile): Promise<MediaUsage> {
  const isAmong = (media: MediaFile[]): boolean => media.some((held) => held.file === file);
  const isInDraft = (draft?: Draft | null): boolean => draft?.kind === 'letter' && isAmong(draftMedia(draft));

  const usage = await transact(async (transaction): Promise<Result<MediaUsage>> => {
    const record = await transaction.read(decisionId);
    if (!record) return accept('unsure');
    if (isTombstone(record)) return accept('unused');
    // The letter that uses it may be among the changes that were lost, and come back from the cloud.
    if (wasRecovered(decisionId)) return accept('used');
    if (record.cycles.some(({ letter }) => letter && isAmong(mediaOf(letter.content)))) return accept('used');
    const onDisk = isInDraft(await draftStorage.read(draftName('letter', cycleId)));
    if (onDisk !== isInDraft(getDraft('letter', cycleId))) return accept('unsure');
    return accept(onDisk ? 'used' : 'unused');
  });
  return usage.ok ? usage.value : 'unsure';
}

/**
 * Removes the photos and takes that left a draft, or never reached it. A failure waits for the next sweep. Call it in
 * letter order, since a file that is still on its way into a draft looks unused.
 */
export async function sweepLooseMedia(): Promise<void> {
  await attemptWrite(() => looseMedia.sweep(mediaUsage));
}
