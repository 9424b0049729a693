import type { LabelKind, NamedItem } from '@journal/core';
import type { ReactNode } from 'react';

import { Sheet, TextField } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { saveLabel } from '@/stores/library/libraryActions';

import { useLibraryChange } from './useLibraryChange';

interface LabelNameSheetProps {
  kind: LabelKind;
  purpose: 'add' | 'rename';
  item: NamedItem;
  /** Takes the place of the save where it answers true. */
  intercept?: () => boolean;
  onType: (name: string) => void;
  onSaved: () => void;
  onClose: () => void;
}

export default function LabelNameSheet({
  kind,
  purpose,
  item,
  intercept,
  onType,
  onSaved,
  onClose,
}: LabelNameSheetProps): ReactNode {
  const { t } = useI18n();
  const { busy, problem, clearProblem, change } = useLibraryChange();

  function handleSave(): void {
    if (!intercept?.()) change(() => saveLabel(kind, item), onSaved);
  }

  return (
    <Sheet
      visible
      title={t(`library.${kind}.${purpose}`)}
      primary={{ label: t('common.save'), busy, onPress: handleSave }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('library.name')}
        returnKeyType="done"
        value={item.name}
        error={problem?.message}
        onChangeText={(name) => {
          clearProblem();
          onType(name);
        }}
        onSubmitEditing={handleSave}
      />
    </Sheet>
  );
}
