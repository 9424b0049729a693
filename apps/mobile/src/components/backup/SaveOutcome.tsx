import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import type { SavedBackup } from '@/stores/backup/saveActions';

interface SaveOutcomeProps {
  saved: SavedBackup;
  onNotKept(): void;
}

const SHARED = Platform.OS === 'web' ? 'download' : 'share';

export default function SaveOutcome({ saved, onNotKept }: SaveOutcomeProps): ReactNode {
  const { t } = useI18n();
  const { name, destination } = saved;
  const certain = destination === 'folder';
  const message = t(`backup.made.${certain ? 'folder' : SHARED}`, { name });
  useEffect(() => announce(message), [message]);

  return (
    <>
      <Banner
        tone={certain ? 'action' : 'info'}
        icon={certain ? 'checkmark-circle-outline' : 'information-circle-outline'}
        message={message}
        action={certain ? undefined : { label: t('backup.made.notKept'), onPress: onNotKept }}
      />
      {(['unreadRecords', 'incompleteLetters'] as const).map(
        (gap) =>
          saved[gap] > 0 && (
            <Banner
              key={gap}
              icon="warning-outline"
              message={t(`backup.made.${gap}`, { count: saved[gap] })}
            />
          ),
      )}
    </>
  );
}
