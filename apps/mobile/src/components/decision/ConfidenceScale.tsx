import type { Rating } from '@journal/core';
import type { ReactNode } from 'react';

import { RatingScale } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface ConfidenceScaleProps {
  name?: string;
  value: Rating;
  onChange: (value: Rating) => void;
}

export default function ConfidenceScale({ name, ...scale }: ConfidenceScaleProps): ReactNode {
  const { t } = useI18n();
  return (
    <RatingScale
      name={name ?? t('common.fields.confidence')}
      ends={[t('decision.form.unsure'), t('decision.form.sure')]}
      {...scale}
    />
  );
}
