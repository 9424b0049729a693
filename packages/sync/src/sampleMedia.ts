import { compareText } from '@journal/core';

import { partOf, type MediaCopy } from './cloudFormat';
import { mediaOfDecision } from './letterMedia';
import type { Pass } from './pass';

/** On a phone each one costs several synchronous native calls. */
const FILES_A_PASS = 4;

async function isLost({ local }: Pass, { decisionId, file, bytes }: MediaCopy): Promise<boolean> {
  if ((await local.files.size(decisionId, file)) === bytes) return false;
  const decision = local.view().decisions.find(({ id }) => id === decisionId);
  const named = decision ? await mediaOfDecision(local, decision) : [];
  return named.some((media) => media.file === file && media.bytes === bytes);
}

/**
 * Nothing announces that a file has gone from this device, so each pass looks for the next few. Files are seldom
 * lost alone: one that is missing has all of them checked.
 */
export async function sampleMedia(pass: Pass, listed: MediaCopy[]): Promise<void> {
  const { progress } = pass;
  const sorted = [...listed].sort((a, b) => compareText(a.name, b.name));
  const start = progress.mediaCursor < sorted.length ? progress.mediaCursor : 0;
  progress.mediaCursor = start + FILES_A_PASS;
  for (const copy of sorted.slice(start, progress.mediaCursor)) {
    const part = partOf(copy.decisionId);
    const checked = part in progress.checkedMedia || pass.cache.missingMedia.has(part);
    if (checked && (await isLost(pass, copy).catch(() => false))) {
      progress.checkedMedia = {};
      pass.cache.missingMedia.clear();
    }
  }
}
