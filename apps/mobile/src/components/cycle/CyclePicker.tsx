import {
  checkCycleLength,
  LIMITS,
  PLANS,
  readCycleLength,
  type Day,
  type PlanLimits,
  type Refusal,
} from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { haptic } from '@/lib/device/haptics';

import CustomLength from './CustomLength';
import LengthTile, { type LengthPreview } from './LengthTile';

const PRESETS = PLANS.pro.cyclePresets;

export interface LengthChoice {
  /** A number of days as typed, or a picked date. */
  days: string;
  /** Kept apart from the number, or typing 300 would jump to the 30-day tile on the way. */
  custom: boolean;
}

interface CyclePickerProps {
  choice: LengthChoice;
  startDate: Day;
  today: Day;
  limits: PlanLimits;
  /** Why the last save turned this length down. */
  refusal: Refusal | null;
  previewOf: (lengthDays: number) => LengthPreview;
  /** `locked` is a choice that Basic does not have. */
  onChange: (choice: LengthChoice, locked: boolean) => void;
}

export default function CyclePicker({
  choice,
  startDate,
  today,
  limits,
  refusal,
  previewOf,
  onChange,
}: CyclePickerProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const { days } = choice;
  const length = readCycleLength(days, startDate);
  const custom = choice.custom || !PRESETS.some((preset) => String(preset) === days);
  const malformed = checkCycleLength(length, PLANS.pro);
  const problem = refusal ?? (days === '' ? null : malformed);
  const error = problem && words.refusal(problem);
  const customPreview = custom && !malformed ? previewOf(length) : null;

  function handleChoose(next: LengthChoice, locked: boolean): void {
    haptic('tick');
    onChange(next, locked);
  }

  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={t('decision.picker.length')} className="flex-row flex-wrap gap-2">
        {PRESETS.map((preset) => {
          const preview = previewOf(preset);
          const pro = checkCycleLength(preset, limits) !== null;
          return (
            <LengthTile
              key={preset}
              label={t('common.days', { count: preset })}
              preview={preview}
              selected={!custom && preset === length}
              pro={pro}
              compact={custom}
              disabled={preview.passed}
              onPress={() => handleChoose({ days: String(preset), custom: false }, pro)}
            />
          );
        })}
        <LengthTile
          label={t('decision.picker.custom')}
          length={customPreview ? t('common.days', { count: length }) : undefined}
          preview={customPreview}
          hint={t('decision.picker.customRange', { limit: LIMITS.cycleDays.toLocaleString('en') })}
          selected={custom}
          pro={!limits.customCycles}
          onPress={() => handleChoose({ days: custom ? days : '', custom: true }, !limits.customCycles)}
        />
      </View>
      {custom ? (
        <CustomLength
          choice={days}
          dueDate={customPreview?.dueDate ?? null}
          startDate={startDate}
          today={today}
          error={error}
          refusal={refusal}
          onChange={(typed) => onChange({ days: typed, custom: true }, false)}
        />
      ) : (
        <ErrorText message={error} />
      )}
    </View>
  );
}
