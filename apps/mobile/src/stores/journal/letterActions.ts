import { mediaOf, openLetter, refuse, sealLetter, type Decision, type Result } from '@journal/core';
import { missingMedia } from '@journal/storage';

import { disk } from '@/lib/services';

import { attemptWrite } from '../attempt';
import { changeCycle } from './journalStore';
import { dropObsoleteDrafts, getDraft } from '../drafts/draftStore';
import { inLetterOrder, sweepLooseMedia } from '../drafts/mediaSweep';

/** The draft's media already lies in the decision's folder, so the one write of the record is the seal. */
async function seal(cycleId: string): Promise<Result<Decision>> {
  const draft = getDraft('letter', cycleId);
  if (!draft) return refuse({ code: 'letter-empty' });
  const missing = await attemptWrite(() =>
    missingMedia(disk.files, draft.decisionId, mediaOf(draft.content)),
  );
  if (!missing.ok) return missing;
  if (missing.value.length > 0) return refuse({ code: 'media-missing' });

  const sealed = await changeCycle(cycleId, (cycle, context) =>
    sealLetter(cycle, draft.letterId, draft.content, context),
  );
  if (!sealed.ok) return sealed;
  await dropObsoleteDrafts();
  await sweepLooseMedia();
  return sealed;
}

/** Waits for a photo or take that is still being stored. */
export function sealDraft(cycleId: string): Promise<Result<Decision>> {
  return inLetterOrder(() => seal(cycleId));
}

/** The content reaches memory only after the opening has been stored. */
export function unsealLetter(cycleId: string): Promise<Result<Decision>> {
  return changeCycle(cycleId, openLetter);
}
