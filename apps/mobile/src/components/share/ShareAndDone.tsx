import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface ShareAndDoneProps {
  onShare: () => void;
  onDone: () => void;
}

/** The footer after a letter is sealed or a review is saved. */
export default function ShareAndDone({ onShare, onDone }: ShareAndDoneProps): ReactNode {
  const { t } = useI18n();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('share.title')}
        onPress={onShare}
        className="max-w-full grow"
      />
      <Button label={t('common.done')} onPress={onDone} className="max-w-full grow-[3]" />
    </View>
  );
}
