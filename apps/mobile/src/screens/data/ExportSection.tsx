import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/data';
import { MenuGroup, MenuRow, type IconName } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useWords } from '@/i18n/useWords';
import { omissionsOf } from '@/stores/exportSource';
import { useJournalStore } from '@/stores/journalStore';

import LongImageSheet from './LongImageSheet';
import PdfPartsSheet from './PdfPartsSheet';
import { useExports, type ExportKind } from './useExports';

const ROWS: { kind: ExportKind; icon: IconName; rich?: true }[] = [
  { kind: 'markdown', icon: 'document-text-outline' },
  { kind: 'copy', icon: 'copy-outline' },
  { kind: 'ics', icon: 'calendar-outline' },
  { kind: 'csv', icon: 'grid-outline', rich: true },
  { kind: 'pdf', icon: 'print-outline', rich: true },
  { kind: 'image', icon: 'image-outline', rich: true },
  { kind: 'zip', icon: 'archive-outline', rich: true },
];

export default function ExportSection(): ReactNode {
  const { t } = useWords();
  const { richExports } = useLimits();
  const { running, start, series, closeSeries } = useExports();
  const { decisions, faults } = useJournalStore();
  const omissions = useMemo(() => omissionsOf(t, decisions, faults.length), [t, decisions, faults]);

  return (
    <>
      <MenuGroup title={t('data.export.heading')} footnote={omissions.join(' ') || undefined}>
        {ROWS.map(({ kind, icon, rich }) => (
          <View key={kind}>
            <MenuRow
              icon={icon}
              tone={rich ? 'notice' : 'info'}
              label={t(`data.export.${kind}`)}
              detail={kind === 'copy' ? undefined : t(`data.export.${kind}Detail`)}
              pro={rich && !richExports}
              onPress={() => start(kind)}
            />
            {running?.kind === kind && (
              <View className="px-3 pb-3">
                <ProgressBar label={t('data.export.working')} share={running.share} />
              </View>
            )}
          </View>
        ))}
      </MenuGroup>
      {series && 'parts' in series && <PdfPartsSheet parts={series.parts} onClose={closeSeries} />}
      {series && 'pages' in series && <LongImageSheet image={series} onClose={closeSeries} />}
    </>
  );
}
