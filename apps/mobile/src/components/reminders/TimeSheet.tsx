import type { TimeOfDay } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import NumberGrid from './NumberGrid';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 15, 30, 45];

const twoDigits = (value: number): string => String(value).padStart(2, '0');

interface TimeSheetProps {
  title: string;
  time: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
  onClose: () => void;
}

export default function TimeSheet({ title, time, onSave, onClose }: TimeSheetProps): ReactNode {
  const { t } = useI18n();
  const [hour, setHour] = useState(Number(time.slice(0, 2)));
  const [minute, setMinute] = useState(Number(time.slice(3)));
  const chosen = `${twoDigits(hour)}:${twoDigits(minute)}`;

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      primary={{ label: t('common.save'), onPress: () => onSave(chosen) }}
    >
      <Text variant="display" className="text-center tabular-nums">
        {chosen}
      </Text>
      <NumberGrid
        label={t('reminders.quiet.hour')}
        numbers={HOURS}
        value={hour}
        format={twoDigits}
        onChange={setHour}
      />
      <NumberGrid
        label={t('reminders.quiet.minute')}
        numbers={MINUTES}
        value={minute}
        format={twoDigits}
        onChange={setMinute}
      />
    </Sheet>
  );
}
