import { isEmptyLetter, type CycleEntry } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';

import ReviewLetter from './ReviewLetter';

interface WaysToLetter {
  /** For the page. It brings the sheet with it. */
  card?: ReactNode;
  /** For the header, where it stays in reach however far the page has scrolled. */
  shortcut?: ReactNode;
}

/**
 * Keeps a cycle's letter one tap away. Where there is none, there is nothing to draw. In the form the shortcut is
 * enough for a letter that has been read, but one that was never sealed needs its card to be noticed.
 */
export function useReviewLetter(entry: CycleEntry, { inForm = false } = {}): WaysToLetter {
  const { t } = useI18n();
  const [reading, setReading] = useState(false);
  const { id, letter } = entry.cycle;
  const drafted = useDraftStore((state) => selectDraft(state, 'letter', id));
  const opened = letter?.state === 'opened' ? letter : undefined;
  const unsealed = drafted && !isEmptyLetter(drafted.content) ? drafted : undefined;
  if (!opened && !unsealed) return {};

  function handleRead(): void {
    Keyboard.dismiss();
    setReading(true);
  }

  return {
    card: (
      <ReviewLetter
        entry={entry}
        opened={opened}
        unsealed={unsealed}
        hasCard={!inForm || !opened}
        reading={reading}
        onRead={handleRead}
        onClose={() => setReading(false)}
      />
    ),
    shortcut: (
      <IconButton
        icon="mail-open-outline"
        color="accent"
        label={t('review.letter.title')}
        onPress={handleRead}
      />
    ),
  };
}
