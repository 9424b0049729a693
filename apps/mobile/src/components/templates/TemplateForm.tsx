import type { Label, PROMPTED_FIELDS, TemplateInput, TemplatePreset } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import LabelPicker from '@/components/decision/LabelPicker';
import { LongField } from '@/components/form';
import { MenuGroup, SwitchRow, Text, TextField } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface TemplateFormProps {
  template: TemplateInput;
  tags: Label[];
  problem: { field?: string; message: string } | null;
  onChange: (update: (template: TemplateInput) => TemplateInput) => void;
}

export default function TemplateForm({ template, tags, problem, onChange }: TemplateFormProps): ReactNode {
  const { t } = useI18n();
  const preset = template.presetFields;
  const errorAt = (field: string): string | null => (problem?.field === field ? problem.message : null);

  function changePreset(changes: Partial<TemplatePreset>): void {
    onChange((held) => ({ ...held, presetFields: { ...held.presetFields, ...changes } }));
  }

  function longField(name: (typeof PROMPTED_FIELDS)[number]): ReactNode {
    return (
      <LongField
        label={t(`common.fields.${name}`)}
        value={preset[name]}
        error={errorAt(name)}
        onChangeText={(text) => changePreset({ [name]: text })}
      />
    );
  }

  return (
    <View className="gap-4">
      <Text variant="meta">{t('templates.editor.intro')}</Text>
      <TextField
        label={t('library.name')}
        returnKeyType="done"
        value={template.name}
        error={errorAt('name')}
        onChangeText={(name) => onChange((held) => ({ ...held, name }))}
      />
      {longField('context')}
      <TextField
        multiline
        label={t('common.fields.options')}
        note={t('templates.editor.optionsNote')}
        value={preset.options.join('\n')}
        error={errorAt('options')}
        onChangeText={(text) => changePreset({ options: text ? text.split('\n') : [] })}
      />
      {longField('rationale')}
      {longField('expectedOutcome')}
      <MenuGroup>
        <SwitchRow
          icon="flag-outline"
          tone="accent"
          label={t('decision.form.important')}
          on={preset.importance === 'high'}
          onChange={(high) => changePreset({ importance: high ? 'high' : 'normal' })}
        />
      </MenuGroup>
      <LabelPicker
        name={t('common.fields.tags')}
        labels={tags}
        ids={preset.tagIds}
        onChange={(tagIds) => changePreset({ tagIds })}
      />
    </View>
  );
}
