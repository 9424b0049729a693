import { BLANK_DECISION, checkFields, countCharacters, isBlank, LIMITS } from '@journal/core';
import type { ReactNode, Ref } from 'react';
import type { HostInstance } from 'react-native';

import { LineField } from '@/components/form';
import { useI18n } from '@/i18n/useI18n';

const COUNTER_FROM = 100;

interface TitleFieldProps {
  title: string;
  /** Takes the focus, and says that nothing else is needed. */
  fresh: boolean;
  /** A blank title is no error until the user has tried to go on. */
  required: boolean;
  onChange: (title: string) => void;
  ref: Ref<HostInstance>;
}

/** An over-long title is refused and never cut, so an input method is never disturbed. */
export default function TitleField({ title, fresh, required, onChange, ref }: TitleFieldProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const length = countCharacters(title.trim());
  const refusal =
    required || !isBlank(title) ? checkFields({ ...BLANK_DECISION, title: title.trim() }) : null;
  const reassurance = fresh ? t('decision.form.enough') : undefined;

  return (
    <LineField
      ref={ref}
      label={t('common.fields.title')}
      placeholder={t('decision.form.titleHint')}
      note={length >= COUNTER_FROM ? `${length}/${LIMITS.titleCharacters}` : reassurance}
      autoFocus={fresh}
      value={title}
      error={refusal && words.refusal(refusal)}
      onChangeText={onChange}
      className="min-h-14 text-lg font-semibold"
    />
  );
}
