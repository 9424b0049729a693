import type { Decision } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import NoteFlow from './NoteFlow';

interface NoteButtonProps {
  decision: Decision;
  tint?: string;
}

/** For the header of a screen that a due row leads to, since that row goes past the decision's own page. */
export default function NoteButton({ decision, tint }: NoteButtonProps): ReactNode {
  const { t } = useI18n();
  const [writing, setWriting] = useState(false);
  return (
    <>
      <IconButton
        icon="chatbox-outline"
        size={22}
        tint={tint}
        label={t('notes.add')}
        onPress={() => setWriting(true)}
      />
      {writing && <NoteFlow decision={decision} onClose={() => setWriting(false)} />}
    </>
  );
}
