import type { CyclePreview, WallTime } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, ChoiceTile, Icon, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

export interface LengthPreview extends CyclePreview {
  /** Null where notifications are off. */
  reminder: WallTime | null;
}

interface LengthTileProps {
  label: string;
  /** For a tile whose label is not its length. */
  length?: string;
  preview: LengthPreview | null;
  /** Shown while there is no preview. */
  hint?: string;
  selected: boolean;
  /** Marks a choice that Basic does not have. */
  pro: boolean;
  /** Only the label, to leave room for the keyboard. */
  compact?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export default function LengthTile({
  label,
  length,
  preview,
  hint,
  selected,
  pro,
  compact = false,
  ...control
}: LengthTileProps): ReactNode {
  const { t, day } = useI18n();

  function reminderInWords({ dueDate, reminder }: LengthPreview): string {
    if (!reminder) return t('decision.picker.noReminder');
    return reminder.day === dueDate
      ? t('decision.picker.reminder', { time: reminder.time })
      : t('decision.picker.reminderOn', { date: day(reminder.day, 'short'), time: reminder.time });
  }

  function describe(shown: LengthPreview): string {
    const { passed, otherReviews } = shown;
    if (passed) return t('decision.picker.passed');
    const others = otherReviews > 0 && t('decision.picker.others', { count: otherReviews });
    return [length, reminderInWords(shown), others].filter(Boolean).join(' · ');
  }

  const date = preview && day(preview.dueDate, 'weekday');
  const note = preview ? describe(preview) : hint;
  const quiet = selected ? 'text-action' : 'text-muted';

  return (
    <ChoiceTile
      aria-label={[label, pro && t('common.pro'), date, note].filter(Boolean).join(', ')}
      selected={selected}
      {...control}
      className={cn(
        compact ? 'grow items-center py-2' : 'w-full flex-row items-center gap-3',
        control.disabled && 'opacity-50',
      )}
    >
      {compact ? (
        <Text variant="label">{label}</Text>
      ) : (
        <>
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={selected ? 'action' : 'hint'}
          />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
                <Text variant="strong">{label}</Text>
                {pro && <Badge label={t('common.pro')} tone="notice" />}
              </View>
              {date && (
                <Text
                  variant="label"
                  className={cn('shrink font-medium tabular-nums', selected && 'text-action')}
                >
                  {date}
                </Text>
              )}
            </View>
            <Text variant="caption" className={quiet}>
              {note}
            </Text>
          </View>
        </>
      )}
    </ChoiceTile>
  );
}
