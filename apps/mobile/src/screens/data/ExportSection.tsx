import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/data';
import { Banner, MenuGroup, MenuRow, type IconName } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { omissionsOf } from '@/stores/data/exportSource';
import { useJournalStore } from '@/stores/journal/journalStore';

import ChooseDecisionsSheet from './ChooseDecisionsSheet';
import LongImageFlow from './LongImageFlow';
import PdfPartsSheet from './PdfPartsSheet';
import { useExports, type ExportKind } from './useExports';

export default function ExportSection(): ReactNode {
  const { t } = useI18n();
  const { richExports } = useLimits();
  const { running, start, step, setStep } = useExports();
  const close = (): void => setStep(null);
  const { decisions, faults } = useJournalStore();
  const omissions = useMemo(() => omissionsOf(t, decisions, faults.length), [t, decisions, faults]);

  const row = (kind: ExportKind, icon: IconName, tier: 'free' | 'rich'): ReactNode => (
    <View>
      <MenuRow
        icon={icon}
        tone={tier === 'rich' ? 'notice' : 'info'}
        label={t(`data.export.${kind}`)}
        pro={tier === 'rich' && !richExports}
        onPress={() => start(kind)}
      />
      {running?.kind === kind && (
        <View className="px-3 pb-3">
          <ProgressBar label={t('data.export.working')} share={running.share} />
        </View>
      )}
    </View>
  );

  return (
    <>
      <MenuGroup title={t('data.export.heading')} footnote={t('data.export.note')}>
        {row('markdown', 'document-text-outline', 'free')}
        {row('copy', 'copy-outline', 'free')}
        {row('ics', 'calendar-outline', 'free')}
      </MenuGroup>
      {omissions.length > 0 && <Banner tone="info" icon="mail-outline" message={omissions.join(' ')} />}
      <MenuGroup title={t('data.export.richHeading')} footnote={t('data.export.richNote')}>
        {row('csv', 'grid-outline', 'rich')}
        {row('pdf', 'print-outline', 'rich')}
        {row('image', 'image-outline', 'rich')}
        {row('choose', 'checkbox-outline', 'rich')}
        {row('zip', 'archive-outline', 'rich')}
      </MenuGroup>
      {step?.sheet === 'parts' && <PdfPartsSheet parts={step.parts} onClose={close} />}
      {step?.sheet === 'choose' && (
        <ChooseDecisionsSheet onChoose={(ids) => setStep({ sheet: 'image', ids })} onClose={close} />
      )}
      {step?.sheet === 'image' && <LongImageFlow ids={step.ids} onClose={close} />}
    </>
  );
}
