import type { Refusal, Result } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useI18n } from '@/i18n/useI18n';

interface ActionSheetProps {
  title: string;
  /** The label of the button that does it. */
  confirm: string;
  danger?: boolean;
  action: () => Promise<Result<unknown>>;
  onDone: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Asks before a store action, and stays open with the reason if it is refused. It is open while it is drawn. */
export default function ActionSheet({
  title,
  confirm,
  danger = false,
  action,
  onDone,
  onClose,
  children,
}: ActionSheetProps): ReactNode {
  const words = useI18n();
  const [busy, run] = useBusy();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function handleConfirm(): Promise<void> {
    const result = await action();
    if (result.ok) onDone();
    else setRefusal(result.refusal);
  }

  return (
    <Sheet
      visible
      title={title}
      primary={{
        label: confirm,
        variant: danger ? 'danger' : 'primary',
        busy,
        onPress: () => run(handleConfirm),
      }}
      secondary={{ label: words.t('common.cancel'), onPress: onClose }}
      error={refusal && words.refusal(refusal)}
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
