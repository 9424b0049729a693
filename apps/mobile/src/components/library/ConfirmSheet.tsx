import type { ReactNode } from 'react';

import { Sheet, Text, type ButtonProps } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirm: ButtonProps;
  error?: string;
  onClose: () => void;
}

/** Asks before something is lost. It is open for as long as it is drawn. */
export default function ConfirmSheet({ message, confirm, ...sheet }: ConfirmSheetProps): ReactNode {
  const { t } = useI18n();

  return (
    <Sheet
      visible
      {...sheet}
      primary={{ ...confirm, variant: 'danger' }}
      secondary={{ label: t('common.cancel'), onPress: sheet.onClose }}
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
