import { BLANK_PRESET, type TemplateInput } from '@journal/core';
import { useLocalSearchParams, usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/library';
import { TemplateForm } from '@/components/templates';
import { Button, ErrorText, IconButton, Screen } from '@/components/ui';
import { useLabels } from '@/hooks/useLabels';
import { useI18n } from '@/i18n/useI18n';
import { useLibraryChange } from '@/screens/library/useLibraryChange';
import { goBack } from '@/screens/shell/navigation';
import {
  deleteTemplate,
  ownTemplateById,
  saveTemplate,
  templateById,
  unnamedItem,
} from '@/stores/library/libraryActions';
import { showToast } from '@/stores/toastStore';

/** Edits one of the user's own. A built-in id starts a copy, and any other id a blank template. */
export default function TemplateEditorRoute(): ReactNode {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const tags = useLabels('tag');
  const { busy, problem, clearProblem, change } = useLibraryChange();
  const [opened] = useState((): TemplateInput => {
    const source = templateById(id);
    if (source && !source.builtIn) return source;
    const name = source ? t('templates.editor.copyOf', { name: source.name }) : '';
    return { ...unnamedItem(), name, presetFields: source?.presetFields ?? BLANK_PRESET };
  });
  const [basis] = useState(() => ownTemplateById(id));
  const [template, setTemplate] = useState(opened);
  const [deleting, setDeleting] = useState(false);
  const [leaving, setLeaving] = useState<{ repeat: () => void } | null>(null);
  const [done, setDone] = useState(false);
  const existing = opened.id === id;

  const changed = JSON.stringify(template) !== JSON.stringify(opened);
  const allowLeaving = usePreventRemove(changed && !done, setLeaving);

  function finish(outcome: 'saved' | 'deleted'): void {
    setDone(true);
    allowLeaving();
    showToast(t(`templates.editor.${outcome}`));
    goBack('/settings/templates');
  }

  function handleDiscard(): void {
    setDone(true);
    leaving?.repeat();
  }

  // The field at fault may be scrolled out of view, so the footer says it too.
  const footer = (
    <>
      {problem && !deleting && (
        <ErrorText message={problem.field ? t('templates.editor.checkFields') : problem.message} />
      )}
      <Button
        label={t('common.save')}
        busy={busy}
        onPress={() =>
          change(
            () => saveTemplate(template, basis),
            () => finish('saved'),
          )
        }
      />
    </>
  );

  return (
    <Screen
      title={t(existing ? 'templates.editor.title' : 'templates.add')}
      onBack={() => goBack('/settings/templates')}
      trailing={
        existing && (
          <IconButton icon="trash-outline" label={t('common.delete')} onPress={() => setDeleting(true)} />
        )
      }
      footer={footer}
    >
      <TemplateForm
        template={template}
        tags={tags}
        problem={problem}
        onChange={(update) => {
          clearProblem();
          setTemplate(update);
        }}
      />
      {deleting && (
        <ConfirmSheet
          title={t('library.deleteTitle', { name: opened.name })}
          message={t('templates.editor.deleteBody')}
          confirm={{
            label: t('library.deleteConfirm'),
            busy,
            onPress: () =>
              change(
                () => deleteTemplate(id),
                () => finish('deleted'),
              ),
          }}
          error={problem?.field ? undefined : problem?.message}
          onClose={() => setDeleting(false)}
        />
      )}
      {leaving && (
        <ConfirmSheet
          title={t('templates.editor.discardTitle')}
          message={t('decision.form.discardBody')}
          confirm={{ label: t('decision.form.discardConfirm'), onPress: handleDiscard }}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
