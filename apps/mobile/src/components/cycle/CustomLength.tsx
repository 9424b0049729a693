import { addDays, LIMITS, pickedDay, readCycleLength, type Day, type Refusal } from '@journal/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type HostInstance } from 'react-native';

import { DayPicker } from '@/components/calendar';
import { InlineButton } from '@/components/form';
import { ErrorText, TextField } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { showField } from '@/lib/device/showField';

interface CustomLengthProps {
  /** A typed number of days, or a picked date. */
  choice: string;
  dueDate: Day | null;
  startDate: Day;
  today: Day;
  error: string | null;
  /** Of the last save. Each new one scrolls to the field. */
  refusal: Refusal | null;
  onChange: (choice: string) => void;
}

export default function CustomLength({
  choice,
  dueDate,
  startDate,
  today,
  error,
  refusal,
  onChange,
}: CustomLengthProps): ReactNode {
  const { t } = useI18n();
  const [asDate, setAsDate] = useState(pickedDay(choice) !== null);
  const input = useRef<HostInstance>(null);

  useEffect(() => {
    if (refusal && input.current) showField(input.current);
  }, [refusal]);

  function handleSwitch(): void {
    Keyboard.dismiss();
    setAsDate(!asDate);
  }

  return (
    <View className="gap-1">
      {asDate ? (
        <>
          <DayPicker
            today={today}
            selected={dueDate}
            range={{ first: addDays(today, 1), last: addDays(startDate, LIMITS.cycleDays) }}
            onSelect={onChange}
          />
          <ErrorText message={error} />
        </>
      ) : (
        <TextField
          ref={input}
          label={t('decision.picker.customField')}
          inputMode="numeric"
          autoFocus={choice === ''}
          value={pickedDay(choice) ? String(readCycleLength(choice, startDate)) : choice}
          error={error}
          onChangeText={onChange}
        />
      )}
      <InlineButton
        icon={asDate ? 'keypad-outline' : 'calendar-outline'}
        label={t(asDate ? 'decision.picker.typeDays' : 'decision.picker.pickDate')}
        onPress={handleSwitch}
      />
    </View>
  );
}
