import { useState, type ReactNode } from 'react';

import { InlineButton } from '@/components/form';
import { deferred } from '@/components/shell/deferred';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';

import { useProGate } from '../paywall/useProGate';

const LongImageFlow = deferred(async () => (await import('@/screens/data')).LongImageFlow);

export default function ExportDecision({ id }: { id: string }): ReactNode {
  const { t } = useI18n();
  const locked = !useLimits().richExports;
  const withPro = useProGate();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  return (
    <>
      <InlineButton
        icon="image-outline"
        label={t('data.export.image')}
        pro={locked}
        onPress={() => withPro(locked, () => setIds(new Set([id])))}
        className="self-center"
      />
      {ids && <LongImageFlow ids={ids} onClose={() => setIds(null)} />}
    </>
  );
}
