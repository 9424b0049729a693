import {
  checkFields,
  tidyFields,
  type Day,
  type DecisionFields,
  type FieldName,
  type Label,
  type LabelKind,
  type Template,
} from '@journal/core';
import { Fragment, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { LongField } from '@/components/form';
import { MenuGroup, Section, SwitchRow, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { showField } from '@/lib/device/showField';

import ConfidenceScale from './ConfidenceScale';
import DecidedOnField from './DecidedOnField';
import { expectationQuestion } from './expectationQuestion';
import FoldedExpectation from './FoldedExpectation';
import LabelPicker from './LabelPicker';
import OptionRows from './OptionRows';
import TitleField from './TitleField';

type Place = 'title' | 'underTitle' | 'thinking' | 'expecting' | 'last';

/** Where each field is asked for, in order. */
const PLACES: Record<FieldName, Place> = {
  title: 'title',
  decidedOn: 'underTitle',
  templateId: 'underTitle',
  context: 'thinking',
  options: 'thinking',
  chosenOption: 'thinking',
  rationale: 'thinking',
  expectedOutcome: 'expecting',
  confidence: 'expecting',
  tagIds: 'last',
  emotionIds: 'last',
  importance: 'last',
};

export interface DecisionFormHandle {
  /** False where a field is at fault. It then takes the focus, and its error comes into view. */
  validate(): boolean;
}

interface DecisionFormProps {
  fields: DecisionFields;
  tags: Label[];
  emotions: Label[];
  today: Day;
  /** The day on which the decision was first saved. */
  writtenOn?: Day;
  /** For a new decision: starts in the title, and says that nothing else is needed. */
  fresh?: boolean;
  templatePicker?: ReactNode;
  /** Its questions are shown beside their fields. */
  template?: Template;
  /** Drawn under a field. */
  below?: Partial<Record<FieldName, ReactNode>>;
  renderAddLabel: (kind: LabelKind, onAdded: (label: Label) => void) => ReactNode;
  /** Whether a field under the title has the focus. */
  onTypingBelowTitle?: (typing: boolean) => void;
  /** The day that the expectation is about, and the control beside its heading. */
  reviewDay?: { day: Day | null; control?: ReactNode };
  /** Shown under the confidence scale. */
  expectationNote?: string;
  /** Given while the expectation and the confidence are folded. */
  onUnfold?: () => void;
  onChange: (changes: Partial<DecisionFields>) => void;
  ref: Ref<DecisionFormHandle>;
}

export default function DecisionForm({
  fields,
  tags,
  emotions,
  today,
  writtenOn = today,
  fresh = false,
  templatePicker,
  template,
  below,
  renderAddLabel,
  onTypingBelowTitle,
  reviewDay,
  expectationNote,
  onUnfold,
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
      if (input) showField(input);
      return !refusal;
    },
  }));

  function longField(name: 'context' | 'rationale' | 'expectedOutcome', placeholder?: string): ReactNode {
    const hint = template?.presetFields[name];
    return (
      <LongField
        ref={(input) => void (inputs.current[name] = input)}
        label={t(`common.fields.${name}`)}
        hint={hint}
        placeholder={hint ? undefined : (placeholder ?? t(`decision.form.${name}Hint`))}
        value={fields[name]}
        onChangeText={(text) => onChange({ [name]: text })}
      />
    );
  }

  function labelPicker(name: 'tagIds' | 'emotionIds', title: string, labels: Label[]): ReactNode {
    return (
      <LabelPicker
        name={title}
        labels={labels}
        ids={fields[name]}
        renderAdd={(onAdded) => renderAddLabel(name === 'tagIds' ? 'tag' : 'emotion', onAdded)}
        onChange={(ids) => onChange({ [name]: ids })}
      />
    );
  }

  const question = expectationQuestion(reviewDay?.day, words);
  const controls: Record<FieldName, ReactNode> = {
    title: (
      <TitleField
        ref={(input) => void (inputs.current.title = input)}
        title={fields.title}
        fresh={fresh}
        required={tried}
        onChange={(title) => onChange({ title })}
      />
    ),
    decidedOn: (
      <DecidedOnField
        decidedOn={fields.decidedOn}
        writtenOn={writtenOn}
        today={today}
        onChange={(decidedOn) => onChange({ decidedOn })}
      />
    ),
    templateId: templatePicker,
    context: longField('context'),
    options: (
      <OptionRows
        options={fields.options}
        chosenOption={fields.chosenOption}
        faultyRef={(input) => void (inputs.current.options = input)}
        onChange={onChange}
      />
    ),
    // It is ticked in the options' own rows.
    chosenOption: null,
    rationale: longField('rationale'),
    expectedOutcome: longField('expectedOutcome', question),
    confidence: (
      <ConfidenceScale value={fields.confidence} onChange={(confidence) => onChange({ confidence })} />
    ),
    tagIds: labelPicker('tagIds', t('common.fields.tags'), tags),
    emotionIds: labelPicker('emotionIds', t('common.fields.emotions'), emotions),
    importance: (
      <MenuGroup>
        <SwitchRow
          icon="flag-outline"
          tone="accent"
          label={t('decision.form.important')}
          on={fields.importance === 'high'}
          onChange={(high) => onChange({ importance: high ? 'high' : 'normal' })}
        />
      </MenuGroup>
    ),
  };
  const at = (place: Place): ReactNode[] =>
    (Object.keys(PLACES) as FieldName[])
      .filter((name) => PLACES[name] === place)
      .map((name) => (
        <Fragment key={name}>
          {controls[name]}
          {below?.[name]}
        </Fragment>
      ));
  const typing = { onFocus: () => onTypingBelowTitle?.(true), onBlur: () => onTypingBelowTitle?.(false) };

  return (
    <>
      {/* A field that is removed while it has the focus reports no blur. */}
      <View className="-mb-3" onFocus={typing.onBlur}>
        {at('title')}
        <View className="flex-row flex-wrap justify-between gap-x-4">{at('underTitle')}</View>
      </View>
      <Section title={t('decision.form.thinking')}>
        <View className="gap-4" {...typing}>
          {at('thinking')}
        </View>
      </Section>
      <Section title={t('decision.form.expecting')} trailing={reviewDay?.control}>
        <View className="gap-4" {...typing}>
          {onUnfold ? <FoldedExpectation onUnfold={onUnfold} /> : at('expecting')}
          {expectationNote !== undefined && <Text variant="caption">{expectationNote}</Text>}
        </View>
      </Section>
      <View className="gap-3">{at('last')}</View>
    </>
  );
}
