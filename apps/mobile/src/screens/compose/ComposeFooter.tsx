import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ErrorText } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { openSystemSettings } from '@/lib/device/systemSettings';
import { useDraftStore } from '@/stores/drafts/draftStore';

import type { ComposeProblem } from './composeProblem';

interface ComposeFooterProps {
  problem: ComposeProblem | null;
  previewing: boolean;
  disabled: boolean;
  onPreview: () => void;
  onSeal: () => void;
}

export default function ComposeFooter({
  problem,
  previewing,
  disabled,
  onPreview,
  onSeal,
}: ComposeFooterProps): ReactNode {
  const { t } = useI18n();
  const unsaved = useDraftStore((state) => state.unsaved);

  return (
    <>
      <ErrorText message={problem?.message ?? (unsaved ? t('common.draftUnsaved') : null)} />
      {problem?.remedy === 'settings' && openSystemSettings && (
        <Button
          variant="tinted"
          size="small"
          label={t('compose.openSettings')}
          onPress={openSystemSettings}
        />
      )}
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Button
          variant="secondary"
          label={t(previewing ? 'compose.keepWriting' : 'compose.preview')}
          disabled={disabled}
          onPress={onPreview}
          className="max-w-full grow"
        />
        <Button
          label={t('compose.seal')}
          disabled={disabled}
          onPress={onSeal}
          className="max-w-full grow-[4]"
        />
      </View>
    </>
  );
}
