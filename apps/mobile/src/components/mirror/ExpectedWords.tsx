import { isBlank } from '@journal/core';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useLetterFont } from '@/hooks/useLetterFont';
import { useI18n } from '@/i18n/useI18n';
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
  const { t } = useI18n();
  const blank = isBlank(outcome);
  const words = blank ? t('review.expected.none') : outcome;
  const fontFamily = useLetterFont(words);

  return (
    <>
      <Text
        numberOfLines={lines}
        className={
          large ? 'text-xl leading-[1.875rem] web:leading-normal' : 'text-[1.0625rem] leading-[1.5rem]'
        }
        style={{ color: blank ? paper.faded : paper.ink, fontFamily }}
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
