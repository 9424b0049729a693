import {
  DECISION_FIELDS,
  fieldsWith,
  isExpectationField,
  type FieldWith,
  type KeptFields,
  type Label,
} from '@journal/core';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Fragment, type ReactNode } from 'react';

import { RatingDots } from '@/components/rating';
import { useI18n } from '@/i18n/useI18n';

import Passage from './Passage';

type KeptName = FieldWith<'kept'>;

interface FieldsViewProps {
  fields: KeptFields;
  emotions: Label[];
  /** Shows just these, and says so where one is empty. */
  only?: KeptName[];
  hideExpectation?: boolean;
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
}: FieldsViewProps): ReactNode {
  const { t } = useI18n();
  const chosen = fields.options[fields.chosenOption ?? -1];
  const others = fields.options.filter((_, row) => row !== fields.chosenOption);
  const felt = emotions.filter(({ id }) => fields.emotionIds.includes(id)).map(({ label }) => label);

  // In the order in which they are read.
  const views: Record<KeptName, { label: string; draw: (label: string) => ReactNode }> = {
    chosenOption: {
      label: t('decision.detail.chosen'),
      draw: (label) => <Passage label={label} text={chosen} variant="strong" />,
    },
    rationale: {
      label: t('common.fields.rationale'),
      draw: (label) => <Passage label={label} text={fields.rationale} />,
    },
    options: {
      label: t(chosen ? 'decision.detail.alsoConsidered' : 'common.fields.options'),
      draw: (label) => (
        <Passage
          label={label}
          text={others.map((option) => (others.length > 1 ? `•  ${option}` : option)).join('\n')}
        />
      ),
    },
    context: {
      label: t('common.fields.context'),
      draw: (label) => <Passage label={label} text={fields.context} />,
    },
    emotionIds: {
      label: t('common.fields.emotions'),
      draw: (label) => <Passage inline label={label} text={felt.join(t('formats.comma'))} />,
    },
    expectedOutcome: {
      label: t('common.fields.expectedOutcome'),
      draw: (label) => <Passage label={label} text={fields.expectedOutcome} />,
    },
    confidence: {
      label: t('common.fields.confidence'),
      draw: (label) => <RatingDots inline label={label} value={fields.confidence} />,
    },
  };

  function isShown(name: KeptName): boolean {
    if (hideExpectation && isExpectationField(name)) return false;
    // The chosen option is one of the options, so its words may be what changed.
    return (
      !only || only.includes(name) || (name === 'chosenOption' && Boolean(chosen) && only.includes('options'))
    );
  }

  return (Object.keys(views) as KeptName[]).filter(isShown).map((name) => {
    const { label, draw } = views[name];
    return (
      <Fragment key={name}>
        {only && isEmpty(fields, name) ? (
          <Passage inline label={label} text={t('decision.cycle.blankThen')} />
        ) : (
          draw(label)
        )}
      </Fragment>
    );
  });
}
