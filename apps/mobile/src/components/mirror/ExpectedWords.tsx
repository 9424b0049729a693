import { isBlank } from '@journal/core';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useWords } from '@/i18n/useWords';
import type { Paper } from '@/theme/skins';

interface ExpectedWordsProps {
  outcome: string;
  editedSince: boolean;
  paper: Paper;
  large?: boolean;
  lines?: number;
}

/** The expectation as the cycle copied it, in the letter's own hand. */
export default function ExpectedWords({
  outcome,
  editedSince,
  paper,
  large = false,
  lines,
}: ExpectedWordsProps): ReactNode {
  const { t } = useWords();
  const blank = isBlank(outcome);
  const words = blank ? t('review.expected.none') : outcome;

  return (
    <>
      <Text
        numberOfLines={lines}
        className={large ? 'text-xl' : 'text-base'}
        style={{ color: blank ? paper.faded : paper.ink }}
      >
        {words}
      </Text>
      {editedSince && (
        <Text variant="caption" className="italic" style={{ color: paper.faded }}>
          {t('common.editedSince')}
        </Text>
      )}
    </>
  );
}
