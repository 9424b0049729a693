import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { SerifText } from '@/components/letter';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';
import type { Skin } from '@/theme/skins';

interface YearbookCoverProps {
  year: number;
  letters: number;
  skin: Skin;
}

export default function YearbookCover({ year, letters, skin }: YearbookCoverProps): ReactNode {
  const { t } = useI18n();
  const paper = skin.paper[useScheme()];
  return (
    <View
      className="items-center gap-1 rounded-card border px-4 py-6"
      style={{ backgroundColor: paper.sheet, borderColor: paper.line }}
    >
      <Envelope opened skin={skin} width={96} />
      <SerifText level={2} color={paper.ink} className="pt-2 text-3xl">
        {t('reports.year', { year })}
      </SerifText>
      <SerifText color={paper.faded} className="text-center">
        {t('reports.yearbook.opened', { count: letters })}
      </SerifText>
    </View>
  );
}
