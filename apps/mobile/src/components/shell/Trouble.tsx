import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface TroubleProps {
  kind: 'loadFailed' | 'crashed';
  onRetry: () => void;
}

export default function Trouble({ kind, onRetry }: TroubleProps): ReactNode {
  const { t } = useI18n();
  return (
    <ScrollView className="bg-page" contentContainerClassName="grow justify-center py-12">
      <EmptyState
        icon="warning-outline"
        message={t(`shell.${kind}.title`)}
        detail={t(`shell.${kind}.body`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}
