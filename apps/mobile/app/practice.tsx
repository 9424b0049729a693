import { BLANK_LETTER } from '@journal/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LetterPaper } from '@/components/letter';
import { Ritual } from '@/components/motion';
import { StageButton } from '@/components/ritual';
import { useSkin } from '@/hooks/useSkin';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { goBack } from '@/screens/shell/navigation';
import { useScheme } from '@/theme';
import { SKINS } from '@/theme/skins';

/** The ritual in any skin, with a letter from the app. Nothing is stored. */
export default function PracticeRoute(): ReactNode {
  const { t, day } = useI18n();
  const today = useToday();
  const scheme = useScheme();
  const asked = useLocalSearchParams<{ skin?: string }>().skin;
  const chosen = useSkin();
  const skin = SKINS.find(({ id }) => id === asked) ?? chosen;
  const content = { ...BLANK_LETTER, text: t('ritual.practice.letter') };

  return (
    <Ritual
      skin={skin}
      heading={t('ritual.practice.heading')}
      detail={t('ritual.practice.detail')}
      inscription={day(today)}
      unseal={() => Promise.resolve(null)}
      letter={
        <LetterPaper
          decisionId="practice"
          content={content}
          paper={skin.paper[scheme]}
          sealedOn={today}
          dueDate={today}
        />
      }
      footer={<StageButton stage={skin.stage[scheme]} label={t('common.done')} onPress={() => goBack()} />}
      onClose={() => goBack()}
    />
  );
}
