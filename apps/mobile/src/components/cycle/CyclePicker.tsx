import { checkCycleLength, LIMITS, PLANS, readDayCount, type PlanLimits, type Refusal } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText, TextField } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { haptic } from '@/lib/device/haptics';

import LengthTile, { type LengthPreview } from './LengthTile';

const PRESETS = PLANS.pro.cyclePresets;

interface CyclePickerProps {
  /** The length as typed. */
  days: string;
  limits: PlanLimits;
  /** Why the last save turned this length down. */
  refusal: Refusal | null;
  previewOf: (lengthDays: number) => LengthPreview;
  onChange: (days: string) => void;
  onNeedsPro: () => void;
}

export default function CyclePicker({
  days,
  limits,
  refusal,
  previewOf,
  onChange,
  onNeedsPro,
}: CyclePickerProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  // Kept apart from the number, or typing 300 would jump to the 30-day tile on the way.
  const [choseCustom, setChoseCustom] = useState(false);
  const length = readDayCount(days);
  const custom = choseCustom || !PRESETS.includes(length);
  const malformed = checkCycleLength(length, PLANS.pro);
  const problem = refusal ?? (days === '' ? null : malformed);
  const error = problem && words.refusal(problem);

  function handleChoose(preset: number | null): void {
    haptic('tick');
    setChoseCustom(preset === null);
    if (preset !== null) onChange(String(preset));
    else if (!custom) onChange('');
  }

  function handleType(typed: string): void {
    setChoseCustom(true);
    onChange(typed);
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
              onPress={pro ? onNeedsPro : () => handleChoose(preset)}
            />
          );
        })}
        <LengthTile
          label={t('decision.picker.custom')}
          preview={custom && !malformed ? previewOf(length) : null}
          hint={t('decision.picker.customRange', { limit: LIMITS.cycleDays.toLocaleString('en') })}
          selected={custom}
          pro={!limits.customCycles}
          onPress={limits.customCycles ? () => handleChoose(null) : onNeedsPro}
        />
      </View>
      {custom ? (
        <TextField
          label={t('decision.picker.customField')}
          inputMode="numeric"
          autoFocus={choseCustom}
          value={days}
          error={error}
          onChangeText={handleType}
        />
      ) : (
        <ErrorText message={error} />
      )}
    </View>
  );
}
