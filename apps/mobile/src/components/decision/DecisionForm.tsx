import {
  checkFields,
  countCharacters,
  isBlank,
  LIMITS,
  tidyFields,
  type DecisionFields,
  type Label,
} from '@journal/core';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, View, type HostInstance } from 'react-native';

import { LongField } from '@/components/form';
import { MenuGroup, RatingScale, Section, SwitchRow, Text, TextField } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import LabelPicker from './LabelPicker';
import OptionRows from './OptionRows';

const COUNTER_FROM = 100;

export interface DecisionFormHandle {
  /** False where a field is at fault. It then takes the focus, which scrolls to it. */
  validate(): boolean;
}

interface DecisionFormProps {
  fields: DecisionFields;
  tags: Label[];
  emotions: Label[];
  /** For a new decision: starts in the title, and says that nothing else is needed. */
  fresh?: boolean;
  /** Shown under the confidence scale. */
  expectationNote?: string;
  onChange: (changes: Partial<DecisionFields>) => void;
  ref: Ref<DecisionFormHandle>;
}

export default function DecisionForm({
  fields,
  tags,
  emotions,
  fresh = false,
  expectationNote,
  onChange,
  ref,
}: DecisionFormProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const inputs = useRef<Record<string, HostInstance | null>>({});
  const [tried, setTried] = useState(false);

  useImperativeHandle(ref, () => ({
    validate() {
      setTried(true);
      const refusal = checkFields(tidyFields(fields));
      const input = inputs.current[refusal?.field ?? ''];
      // Focusing the field that already has the focus would not scroll back to it.
      input?.blur();
      input?.focus();
      return !refusal;
    },
  }));

  function longField(name: 'context' | 'rationale' | 'expectedOutcome'): ReactNode {
    return (
      <LongField
        ref={(input) => void (inputs.current[name] = input)}
        label={t(`common.fields.${name}`)}
        placeholder={t(`decision.form.${name}Hint`)}
        value={fields[name]}
        onChangeText={(text) => onChange({ [name]: text })}
      />
    );
  }

  // An over-long title is refused and never cut, so an input method is never disturbed.
  const titleLength = countCharacters(fields.title.trim());
  const titleRefusal = tried || !isBlank(fields.title) ? checkFields(tidyFields(fields)) : null;

  return (
    <>
      <View className="gap-2">
        <TextField
          ref={(input) => void (inputs.current.title = input)}
          label={t('common.fields.title')}
          placeholder={t('decision.form.titleHint')}
          note={titleLength >= COUNTER_FROM ? `${titleLength}/${LIMITS.titleCharacters}` : undefined}
          autoFocus={fresh}
          multiline
          // A browser does not know `submitBehavior`: Return adds no line only with both of these.
          blurOnSubmit
          onSubmitEditing={Keyboard.dismiss}
          returnKeyType="done"
          value={fields.title}
          error={titleRefusal?.field === 'title' ? words.refusal(titleRefusal) : null}
          onChangeText={(title) => onChange({ title: title.replace(/[\r\n]+/g, ' ') })}
          className="min-h-14 text-lg font-semibold"
        />
        {fresh && <Text variant="caption">{t('decision.form.onlyTitle')}</Text>}
      </View>

      <Section title={t('decision.form.thinking')}>
        <View className="gap-4">
          {longField('context')}
          <OptionRows
            options={fields.options}
            chosenOption={fields.chosenOption}
            faultyRef={(input) => void (inputs.current.options = input)}
            onChange={onChange}
          />
          {longField('rationale')}
        </View>
      </Section>

      <Section title={t('decision.form.expecting')}>
        <View className="gap-4">
          {longField('expectedOutcome')}
          <RatingScale
            name={t('common.fields.confidence')}
            ends={[t('decision.form.unsure'), t('decision.form.sure')]}
            value={fields.confidence}
            onChange={(confidence) => onChange({ confidence })}
          />
          {expectationNote !== undefined && <Text variant="caption">{expectationNote}</Text>}
          <MenuGroup>
            <SwitchRow
              icon="flag-outline"
              tone="accent"
              label={t('decision.form.important')}
              detail={t('decision.form.importantDetail')}
              on={fields.importance === 'high'}
              onChange={(high) => onChange({ importance: high ? 'high' : 'normal' })}
            />
          </MenuGroup>
        </View>
      </Section>

      <Section title={t('decision.form.feeling')}>
        <LabelPicker
          name={t('common.fields.tags')}
          labels={tags}
          ids={fields.tagIds}
          onChange={(tagIds) => onChange({ tagIds })}
        />
        <LabelPicker
          name={t('common.fields.emotions')}
          labels={emotions}
          ids={fields.emotionIds}
          onChange={(emotionIds) => onChange({ emotionIds })}
        />
      </Section>
    </>
  );
}
