import { comparableName, hasRoomForLabel, type Label, type LabelKind } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { InlineButton } from '@/components/form';
import { useLabels, useOwnLabels } from '@/hooks/useLabels';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { unnamedItem } from '@/stores/library/libraryActions';

import LabelNameSheet from './LabelNameSheet';
import { useRefusalHandler } from '../shell/useRefusalHandler';

interface AddLabelButtonProps {
  kind: LabelKind;
  onAdded: (label: Label) => void;
}

/** Adds a tag or an emotion without leaving the form. A name that is already there picks that one. */
export default function AddLabelButton({ kind, onAdded }: AddLabelButtonProps): ReactNode {
  const { t } = useI18n();
  const { report } = useRefusalHandler();
  const labels = useLabels(kind);
  const full = !hasRoomForLabel(useOwnLabels(kind).length, useLimits());
  const [item, setItem] = useState(unnamedItem);
  const [open, setOpen] = useState(false);

  function finish(label: Label): void {
    setOpen(false);
    setItem(unnamedItem());
    onAdded(label);
  }

  function pickExisting(): boolean {
    const existing = labels.find(({ label }) => comparableName(label) === comparableName(item.name));
    if (existing) finish(existing);
    return existing !== undefined;
  }

  return (
    <>
      <InlineButton
        icon="add"
        label={t('library.add')}
        aria-label={t(`library.${kind}.add`)}
        pro={full}
        onPress={() => (full ? report({ code: 'needs-pro' }) : setOpen(true))}
      />
      {open && (
        <LabelNameSheet
          kind={kind}
          purpose="add"
          item={item}
          intercept={pickExisting}
          onType={(name) => setItem({ ...item, name })}
          onSaved={() => finish({ id: item.id, label: item.name, builtIn: false })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
