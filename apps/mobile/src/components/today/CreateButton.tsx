import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { usePalette } from '@/theme';

/** The room that a list leaves under its last row for this button. */
export const CREATE_BUTTON_CLEARANCE = 88;

interface CreateButtonProps {
  onPress: () => void;
}

export default function CreateButton({ onPress }: CreateButtonProps): ReactNode {
  const { t } = useI18n();
  const { action } = usePalette();
  return (
    <IconButton
      icon="add"
      size={30}
      color="on-action"
      label={t('today.newDecision')}
      onPress={onPress}
      className="absolute bottom-4 right-4 size-14 bg-action"
      style={{ boxShadow: `0 6px 18px ${action}59` }}
    />
  );
}
