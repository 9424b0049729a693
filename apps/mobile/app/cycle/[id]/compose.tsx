import { checkCanCompose, type Result } from '@journal/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useCycle } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { discardPictureCaches } from '@/lib/files/temporaryFiles';
import Composer from '@/screens/compose/Composer';
import DraftKept from '@/screens/compose/DraftKept';
import JustSealed from '@/screens/compose/JustSealed';
import { useNeverSealed } from '@/screens/compose/useNeverSealed';
import RefusedScreen from '@/screens/shell/RefusedScreen';
import { sealDraft } from '@/stores/journal/letterActions';

/** While `storing`, the cycle already has its letter, which must not be taken for a refusal. */
type Stage = 'writing' | 'storing' | 'sealed';

export default function ComposeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const words = useI18n();
  const { t } = words;
  const entry = useCycle(id);
  const today = useToday();
  const neverSealed = useNeverSealed(entry?.cycle);
  const [stage, setStage] = useState<Stage>('writing');

  async function handleSeal(): Promise<Result<unknown>> {
    setStage('storing');
    const sealed = await sealDraft(id);
    if (sealed.ok) discardPictureCaches();
    setStage(sealed.ok ? 'sealed' : 'writing');
    return sealed;
  }

  if (!entry) return <RefusedScreen title={t('compose.title')} refusal={{ code: 'not-found' }} />;
  if (stage === 'sealed') return <JustSealed {...entry} />;
  const refusal = stage === 'writing' && checkCanCompose(entry.cycle, today);
  if (refusal && neverSealed) return <DraftKept cycleId={id} reason={words.refusal(refusal)} />;
  if (refusal) return <RefusedScreen title={t('compose.title')} refusal={refusal} />;
  return <Composer {...entry} onSeal={handleSeal} />;
}
