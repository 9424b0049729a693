import { draftName, type Draft, type DraftKind } from '@journal/core';
import { openDraftStorage, type FaultCause } from '@journal/storage';
import { create } from 'zustand';

import { disk } from '@/lib/services';

export type DraftOf<Kind extends DraftKind> = Extract<Draft, { kind: Kind }>;

interface DraftState {
  drafts: Readonly<Record<string, Draft>>;
  /** A write failed, so a draft would not survive the app closing. */
  unsaved: boolean;
  /** Drafts that could not be read, until the user has been told. */
  faults: FaultCause[];
  /** How many came back from their spare copies, until the user has been told. */
  restoredCount: number;
}

export const draftStorage = openDraftStorage(disk);

export const useDraftStore = create<DraftState>(() => ({
  drafts: {},
  unsaved: false,
  faults: [],
  restoredCount: 0,
}));

export function selectDraft<Kind extends DraftKind>(
  state: DraftState,
  kind: Kind,
  subjectId?: string,
): DraftOf<Kind> | undefined {
  return state.drafts[draftName(kind, subjectId)] as DraftOf<Kind> | undefined;
}

export function getDraft<Kind extends DraftKind>(kind: Kind, subjectId?: string): DraftOf<Kind> | undefined {
  return selectDraft(useDraftStore.getState(), kind, subjectId);
}
