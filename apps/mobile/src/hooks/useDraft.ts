import { draftSubject, type Draft } from '@journal/core';
import { useRef, useState } from 'react';

import { dropDraft, saveDraft, useDraftStore } from '@/stores/drafts/draftStore';

interface DraftOptions<Held> {
  /** The stored draft, if there is one. Read once, when the form opens. */
  waiting: Held | undefined;
  /** What the form shows until something is typed. */
  untouched: Held;
  /** Such a draft is erased and not stored. */
  isUntouched: (draft: Held) => boolean;
}

export interface DraftHandle<Held extends FormDraft> {
  draft: Held;
  /** It was found waiting when the form opened. */
  restored: boolean;
  /** A write failed, so it would not survive the app closing. */
  unsaved: boolean;
  update(next: (draft: Held) => Held): void;
  changeFields(changes: Partial<Held['fields']>): void;
  discard(): void;
}

type FormDraft = Extract<Draft, { fields: object }>;

/** A form's values, stored as they are typed. The form keeps its own copy, which outlasts the save that erases the draft. */
export function useDraft<Held extends FormDraft>({
  waiting,
  untouched,
  isUntouched,
}: DraftOptions<Held>): DraftHandle<Held> {
  const [typed, setTyped] = useState(waiting);
  const [restored, setRestored] = useState(waiting !== undefined);
  // Two changes can arrive before the next render, such as a tap and the autocorrection that it commits.
  const latest = useRef(typed);
  const unsaved = useDraftStore((state) => state.unsaved);

  function hold(draft: Held | undefined): void {
    latest.current = draft;
    setTyped(draft);
    void (draft && !isUntouched(draft)
      ? saveDraft(draft)
      : dropDraft(untouched.kind, draftSubject(untouched)));
  }

  const update: DraftHandle<Held>['update'] = (next) => hold(next(latest.current ?? untouched));

  return {
    draft: typed ?? untouched,
    restored,
    unsaved,
    update,
    changeFields: (changes) => update((draft) => ({ ...draft, fields: { ...draft.fields, ...changes } })),
    discard() {
      setRestored(false);
      hold(undefined);
    },
  };
}
