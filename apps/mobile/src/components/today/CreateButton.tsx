import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn, usePalette } from '@/theme';

/** The room that a list leaves under its last row for this button. */
export const CREATE_BUTTON_CLEARANCE = 88;

interface CreateButtonProps {
  /** Sits in the header instead of floating over the list. */
  docked?: boolean;
  onPress: () => void;
}

export default function CreateButton({ docked = false, onPress }: CreateButtonProps): ReactNode {
  const { t } = useI18n();
  const { action } = usePalette();
  return (
    <IconButton
      icon="add"
      size={docked ? 26 : 30}
      color="on-action"
      label={t('today.newDecision')}
      onPress={onPress}
      className={cn('bg-action', !docked && 'absolute bottom-4 right-4 size-14')}
      style={!docked && { boxShadow: `0 6px 18px ${action}59` }}
    />
  );
}
