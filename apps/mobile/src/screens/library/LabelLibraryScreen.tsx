import { hasRoomForLabel, type Label, type LabelKind, type NamedItem } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BuiltInLabels, ConfirmSheet, OwnLabelRow } from '@/components/library';
import { MenuGroup, MenuRow, Screen, Sheet, TextField } from '@/components/ui';
import { useFocusOnRemoval } from '@/hooks/useFocusOnRemoval';
import { useLabels } from '@/hooks/useLabels';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { deleteLabel, newItemId, saveLabel } from '@/stores/library/libraryActions';

import { useLibraryChange } from './useLibraryChange';
import { goBack } from '../shell/navigation';
import { useRefusalHandler } from '../shell/useRefusalHandler';

export default function LabelLibraryScreen({ kind }: { kind: LabelKind }): ReactNode {
  const { t } = useI18n();
  const { report } = useRefusalHandler();
  const { busy, problem, clearProblem, change } = useLibraryChange();
  const limits = useLimits();
  const labels = useLabels(kind);
  const [addedId, setAddedId] = useState(newItemId);
  const [naming, setNaming] = useState<string | null>(null);
  // Kept by id, so that a sheet closed by accident opens again with what was typed.
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [deleting, setDeleting] = useState<Label | null>(null);
  const own = labels.filter(({ builtIn }) => !builtIn);
  // A deleted label counts until its sheet has closed, because a sheet keeps the focus to itself.
  const list = useFocusOnRemoval(own.filter(({ id }) => id !== deleting?.id).length + (deleting ? 1 : 0));
  const full = !hasRoomForLabel(own.length, limits);
  const item: NamedItem | null =
    naming === null
      ? null
      : { id: naming, name: typed[naming] ?? own.find(({ id }) => id === naming)?.label ?? '' };

  function handleClose(): void {
    setNaming(null);
    setDeleting(null);
    clearProblem();
  }

  function handleSave(saved: NamedItem): void {
    change(
      () => saveLabel(kind, saved),
      () => {
        setTyped(({ [saved.id]: _spent, ...rest }) => rest);
        if (saved.id === addedId) setAddedId(newItemId());
        handleClose();
      },
    );
  }

  return (
    <Screen title={t(`settings.${kind}s`)} onBack={() => goBack('/settings')}>
      <View ref={list}>
        <MenuGroup
          title={t('library.yours')}
          footnote={
            Number.isFinite(limits.ownLabels) ? t('library.room', { limit: limits.ownLabels }) : undefined
          }
        >
          <MenuRow
            icon="add"
            tone="action"
            label={t(`library.${kind}.add`)}
            pro={full}
            onPress={() => (full ? report({ code: 'needs-pro' }) : setNaming(addedId))}
          />
          {own.map((label) => (
            <OwnLabelRow
              key={label.id}
              name={label.label}
              onRename={() => setNaming(label.id)}
              onDelete={() => setDeleting(label)}
            />
          ))}
        </MenuGroup>
      </View>
      <BuiltInLabels labels={labels.filter(({ builtIn }) => builtIn)} />

      {item && (
        <Sheet
          visible
          title={t(`library.${kind}.${item.id === addedId ? 'add' : 'rename'}`)}
          primary={{ label: t('common.save'), busy, onPress: () => handleSave(item) }}
          onClose={handleClose}
        >
          <TextField
            autoFocus
            label={t('library.name')}
            returnKeyType="done"
            value={item.name}
            error={problem?.message}
            onChangeText={(name) => {
              clearProblem();
              setTyped({ ...typed, [item.id]: name });
            }}
            onSubmitEditing={() => handleSave(item)}
          />
        </Sheet>
      )}
      {deleting && (
        <ConfirmSheet
          title={t('library.deleteTitle', { name: deleting.label })}
          message={t(`library.${kind}.deleteBody`)}
          confirm={{
            label: t('library.deleteConfirm'),
            busy,
            onPress: () => change(() => deleteLabel(kind, deleting.id), handleClose),
          }}
          error={problem?.message}
          onClose={handleClose}
        />
      )}
    </Screen>
  );
}
