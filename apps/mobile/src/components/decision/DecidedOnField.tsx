import type { Day } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DayPicker } from '@/components/calendar';
import { briefDay } from '@/components/cycle';
import { InlineButton } from '@/components/form';
import { Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

const EARLIEST_DAY = '1900-01-01';

interface DecidedOnFieldProps {
  decidedOn: Day | null;
  /** The day that stands where none is given. */
  writtenOn: Day;
  today: Day;
  onChange: (decidedOn: Day | null) => void;
}

export default function DecidedOnField({
  decidedOn,
  writtenOn,
  today,
  onChange,
}: DecidedOnFieldProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const [picking, setPicking] = useState(false);
  const day = decidedOn ?? writtenOn;

  function handleOpen(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  function handleSelect(picked: Day): void {
    setPicking(false);
    onChange(picked === writtenOn ? null : picked);
  }

  return (
    <>
      <InlineButton
        icon="calendar-outline"
        label={
          day === today
            ? t('decision.form.decidedToday')
            : t('decision.form.decidedOn', { date: briefDay(day, today, words) })
        }
        onPress={handleOpen}
      />
      <Sheet visible={picking} title={t('decision.form.decidedTitle')} onClose={() => setPicking(false)}>
        <Text variant="meta">{t('decision.form.decidedNote')}</Text>
        <DayPicker
          today={today}
          selected={day}
          range={{ first: EARLIEST_DAY, last: today }}
          onSelect={handleSelect}
        />
      </Sheet>
    </>
  );
}
