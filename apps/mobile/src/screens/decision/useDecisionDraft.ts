import { tidyFields, type EditDraft, type NewDecisionDraft } from '@journal/core';
import { useRef, useState } from 'react';

import { dropDraft, saveDraft, useDraftStore } from '@/stores/drafts/draftStore';

interface DecisionDraft<Held> {
  draft: Held;
  /** It was found waiting when the form opened. */
  restored: boolean;
  unsaved: boolean;
  change(changes: Partial<Held>): void;
  changeFields(changes: Partial<EditDraft['fields']>): void;
  discard(): void;
}

/**
 * The form's values, stored as they are typed for as long as they differ from `untouched`.
 * They are held here too, so that the form does not go blank between a save and the next screen.
 */
export function useDecisionDraft<Held extends NewDecisionDraft | EditDraft>(
  waiting: Held | undefined,
  untouched: Held,
): DecisionDraft<Held> {
  const [draft, setDraft] = useState(waiting ?? untouched);
  const [restored, setRestored] = useState(waiting !== undefined);
  // Two changes can arrive before the next render, such as a tap and the autocorrection that it commits.
  const latest = useRef(draft);
  const unsaved = useDraftStore((state) => state.unsaved);

  function hold(next: Held): void {
    latest.current = next;
    setDraft(next);
    const same = JSON.stringify(tidyFields(next.fields)) === JSON.stringify(tidyFields(untouched.fields));
    void (same ? dropDraft(next.kind, next.kind === 'edit' ? next.decisionId : undefined) : saveDraft(next));
  }

  return {
    draft,
    restored,
    unsaved,
    change: (changes) => hold({ ...latest.current, ...changes }),
    changeFields: (changes) => hold({ ...latest.current, fields: { ...latest.current.fields, ...changes } }),
    discard() {
      setRestored(false);
      hold(untouched);
    },
  };
}
