import { recoverTake } from '@/lib/services';

import { useDraftStore } from './draftState';
import { noteInDraft, setDraftVoice } from './letterDraftActions';

/** Puts each take that a kill cut short into its draft. Call it only while no screen can be recording. */
export async function recoverTakes(): Promise<void> {
  for (const draft of Object.values(useDraftStore.getState().drafts)) {
    if (draft.kind !== 'letter' || !draft.unfinishedTake) continue;
    const { cycleId, unfinishedTake, writtenOn } = draft;
    const takeRecovery = await recoverTake(
      unfinishedTake,
      async (take) => (await setDraftVoice(cycleId, take)).ok,
    );
    // The letter keeps the date on which it was recorded.
    await noteInDraft(cycleId, { unfinishedTake: undefined, takeRecovery, writtenOn });
  }
}
