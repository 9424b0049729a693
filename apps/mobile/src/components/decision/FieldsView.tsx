import {
  DECISION_FIELDS,
  fieldsWith,
  isExpectationField,
  labelsAmong,
  type FieldWith,
  type KeptFields,
  type Label,
} from '@journal/core';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { RatingDots } from '@/components/rating';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

import Passage from './Passage';

type KeptName = FieldWith<'kept'>;

const GROUPS = ['choice', 'expectation', 'background'] as const;

/** Where each field is read, in order. */
const GROUP_OF: Record<KeptName, (typeof GROUPS)[number]> = {
  chosenOption: 'choice',
  rationale: 'choice',
  expectedOutcome: 'expectation',
  confidence: 'expectation',
  options: 'background',
  context: 'background',
  emotionIds: 'background',
};

interface FieldsViewProps {
  fields: KeptFields;
  emotions: Label[];
  /** Shows just these, and says so where one is empty. */
  only?: KeptName[];
  hideExpectation?: boolean;
  /** Stands in for the expectation while it is hidden. */
  cover?: ReactNode;
  /** Dates the expectation, where a later cycle has one of its own. */
  expectedOn?: string;
}

const isEmpty = (fields: KeptFields, name: KeptName): boolean =>
  isEqual(fields[name], DECISION_FIELDS[name].blank);

export function hasDetails(fields: KeptFields): boolean {
  return fieldsWith('kept').some((name) => !isEmpty(fields, name));
}

/** What was chosen and why, for the inside of a card. The heading shows the fields that a cycle does not keep. */
export default function FieldsView({
  fields,
  emotions,
  only,
  hideExpectation = false,
  cover,
  expectedOn,
}: FieldsViewProps): ReactNode {
  const { t } = useI18n();
  const chosen = fields.options[fields.chosenOption ?? -1];
  const others = fields.options.filter((_, row) => row !== fields.chosenOption);
  const felt = labelsAmong(emotions, fields.emotionIds).map(({ label }) => label);

  const contents: Record<KeptName, [label: string, value: string | number | null | undefined]> = {
    chosenOption: [t('decision.detail.chosen'), chosen],
    rationale: [t('common.fields.rationale'), fields.rationale],
    expectedOutcome: [
      t('common.fields.expectedOutcome') + (expectedOn ? ` · ${expectedOn}` : ''),
      fields.expectedOutcome,
    ],
    confidence: [t('common.fields.confidence'), fields.confidence],
    options: [
      t(chosen ? 'decision.detail.alsoConsidered' : 'common.fields.options'),
      others.map((option) => (others.length > 1 ? `•  ${option}` : option)).join('\n'),
    ],
    context: [t('common.fields.context'), fields.context],
    emotionIds: [t('common.fields.emotions'), felt.join(t('formats.comma'))],
  };

  function isShown(name: KeptName): boolean {
    if (hideExpectation && isExpectationField(name)) return false;
    const filled = Boolean(contents[name][1]);
    if (!only) return filled;
    // The chosen option is one of the options, so its words may be what changed.
    if (name === 'chosenOption' && filled && only.includes('options')) return true;
    return only.includes(name) && (filled || isEmpty(fields, name));
  }

  function draw(name: KeptName): ReactNode {
    const [label, value] = contents[name];
    if (!value) return <Passage inline label={label} text={t('decision.cycle.blankThen')} />;
    if (typeof value === 'number') return <RatingDots inline label={label} value={value} />;
    return (
      <Passage
        label={label}
        text={value}
        inline={name === 'emotionIds'}
        variant={name === 'chosenOption' ? 'subheading' : 'body'}
      />
    );
  }

  const shown = (Object.keys(GROUP_OF) as KeptName[]).filter(isShown);
  return GROUPS.map((group) => ({
    group,
    names: shown.filter((name) => GROUP_OF[name] === group),
    standIn: group === 'expectation' && hideExpectation && cover,
  }))
    .filter(({ names, standIn }) => names.length > 0 || Boolean(standIn))
    .map(({ group, names, standIn }, place) => (
      <View key={group} className={cn('gap-3', place > 0 && !only && 'mt-1 border-t border-line pt-4')}>
        {standIn}
        {names.map((name) => (
          <Fragment key={name}>{draw(name)}</Fragment>
        ))}
      </View>
    ));
}
