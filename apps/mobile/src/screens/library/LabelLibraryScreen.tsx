import { hasRoomForLabel, type Label, type LabelKind, type NamedItem } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BuiltInLabels, ConfirmSheet, OwnLabelRow } from '@/components/library';
import { MenuGroup, MenuRow, Screen } from '@/components/ui';
import { useFocusOnRemoval } from '@/hooks/useFocusOnRemoval';
import { useLabels, useOwnLabels } from '@/hooks/useLabels';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { deleteLabel, unnamedItem } from '@/stores/library/libraryActions';

import LabelNameSheet from './LabelNameSheet';
import { useLibraryChange } from './useLibraryChange';
import { goBack } from '../shell/navigation';
import { useRefusalHandler } from '../shell/useRefusalHandler';

export default function LabelLibraryScreen({ kind }: { kind: LabelKind }): ReactNode {
  const { t } = useI18n();
  const { report } = useRefusalHandler();
  const { busy, problem, clearProblem, change } = useLibraryChange();
  const limits = useLimits();
  const own = useOwnLabels(kind);
  // A built-in name that the user also has is listed once, as theirs, so that they can rename or delete it.
  const builtIn = useLabels(kind).filter((label) => label.builtIn && !label.mergedIds);
  const [renaming, setRenaming] = useState<NamedItem | null>(null);
  const [adding, setAdding] = useState(false);
  // It outlasts its sheet, so that one closed by accident opens again with what was typed.
  const [added, setAdded] = useState(unnamedItem);
  const [deleting, setDeleting] = useState<Label | null>(null);
  // A deleted label counts until its sheet has closed, because a sheet keeps the focus to itself.
  const list = useFocusOnRemoval(own.filter(({ id }) => id !== deleting?.id).length + (deleting ? 1 : 0));
  const full = !hasRoomForLabel(own.length, limits);

  function handleClose(): void {
    setDeleting(null);
    clearProblem();
  }

  function handleAdded(): void {
    setAdding(false);
    setAdded(unnamedItem());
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
            onPress={() => (full ? report({ code: 'needs-pro' }) : setAdding(true))}
          />
          {own.map((label) => (
            <OwnLabelRow
              key={label.id}
              name={label.label}
              onRename={() => setRenaming({ id: label.id, name: label.label })}
              onDelete={() => setDeleting(label)}
            />
          ))}
        </MenuGroup>
      </View>
      <BuiltInLabels labels={builtIn} />

      {adding && (
        <LabelNameSheet
          kind={kind}
          purpose="add"
          item={added}
          onType={(name) => setAdded({ ...added, name })}
          onSaved={handleAdded}
          onClose={() => setAdding(false)}
        />
      )}
      {renaming && (
        <LabelNameSheet
          kind={kind}
          purpose="rename"
          item={renaming}
          onType={(name) => setRenaming({ ...renaming, name })}
          onSaved={() => setRenaming(null)}
          onClose={() => setRenaming(null)}
        />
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
