import {
  addDays,
  checkCycleLength,
  countReviewsByDay,
  dueReminderAt,
  PLANS,
  previewCycle,
  readCycleLength,
  type Cycle,
  type Day,
  type Refusal,
  type Result,
} from '@journal/core';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { CyclePicker, type LengthChoice } from '@/components/cycle';
import { Sheet, Text, type ButtonProps } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useDoubtfulDate } from '@/hooks/useDoubtfulDate';
import { useDecisions } from '@/hooks/useJournal';
import { useLimits } from '@/hooks/usePlan';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { haptic } from '@/lib/device/haptics';
import { refreshClock, useClockStore } from '@/stores/clockStore';
import { useReminderStore } from '@/stores/surfaces/reminderStore';

import DateCheckSheet from './DateCheckSheet';
import { useProGate } from '../paywall/useProGate';
import { leadsToPaywall } from '../shell/navigation';
import { useRefusalHandler } from '../shell/useRefusalHandler';

export const DEFAULT_CYCLE_DAYS = '30';

interface CycleSheetProps<Saved> {
  title: string;
  /** The cycle whose length is being changed. Without it, the days count from today. */
  changing?: Cycle;
  /** A number of days as typed, or a picked date. */
  days: string;
  onDaysChange: (days: string) => void;
  /** Drawn under the picker, about the day that is chosen. */
  question?: (dueDate: Day | null) => ReactNode;
  saveLabel?: string;
  save: (lengthDays: number) => Promise<Result<Saved>>;
  onSaved: (saved: Saved) => void;
  /** Adds "Seal a letter?", which saves too and then calls this in place of `onSaved`. */
  onSavedForLetter?: (saved: Saved) => void;
  onClose: () => void;
}

/** The cycle picker in its sheet. It is open for as long as it is drawn. */
export default function CycleSheet<Saved>({
  title,
  changing,
  days,
  onDaysChange,
  question,
  saveLabel,
  save,
  onSaved,
  onSavedForLetter,
  onClose,
}: CycleSheetProps<Saved>): ReactNode {
  const words = useI18n();
  const { t } = words;
  const { report } = useRefusalHandler();
  const decisions = useDecisions();
  const reviewsByDay = useMemo(() => countReviewsByDay(decisions), [decisions]);
  const limits = useLimits();
  const settings = useSettings();
  const today = useToday();
  const doubtfulDate = useDoubtfulDate();
  const withPro = useProGate();
  const silenced = useReminderStore(
    ({ permission }) => permission === 'denied' || permission === 'unavailable',
  );
  const [custom, setCustom] = useState(false);
  const [busy, run] = useBusy();
  const [forLetter, setForLetter] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  useEffect(refreshClock, []);
  if (doubtfulDate && !changing) return <DateCheckSheet onClose={onClose} />;

  function handleSave(then: (saved: Saved) => void): void {
    run(async () => {
      setForLetter(then !== onSaved);
      setRefusal(null);
      // A picked date must not slip by a day if midnight has just passed.
      refreshClock();
      const saved = await save(readCycleLength(days, changing?.startDate ?? useClockStore.getState().today));
      haptic(saved.ok ? 'success' : 'warning');
      if (saved.ok) then(saved.value);
      else if (leadsToPaywall(saved.refusal)) report(saved.refusal);
      else setRefusal(saved.refusal);
    });
  }

  function handleChange(choice: LengthChoice, locked: boolean): void {
    withPro(locked, () => {
      setRefusal(null);
      setCustom(choice.custom);
      onDaysChange(choice.days);
    });
  }

  const saveButton: ButtonProps = {
    label: saveLabel ?? t('common.save'),
    busy: busy && !forLetter,
    onPress: () => handleSave(onSaved),
  };
  const letterButton: ButtonProps | undefined = onSavedForLetter && {
    label: t('decision.picker.sealLetter'),
    icon: 'mail-outline',
    busy: busy && forLetter,
    onPress: () => handleSave(onSavedForLetter),
  };
  const aboutLength = refusal?.field === 'cycleDays';
  const startDate = changing?.startDate ?? today;
  const length = readCycleLength(days, startDate);

  return (
    <Sheet
      visible
      title={title}
      primary={letterButton ?? saveButton}
      secondary={letterButton && saveButton}
      error={refusal && !aboutLength ? words.refusal(refusal) : null}
      onClose={onClose}
    >
      {changing && (
        <Text variant="meta">
          {t('decision.picker.changes', { days: changing.lengthDays, date: words.day(changing.dueDate) })}
          {startDate !== today && `\n${t('decision.picker.countedFrom', { date: words.day(startDate) })}`}
        </Text>
      )}
      <CyclePicker
        choice={{ days, custom }}
        startDate={startDate}
        today={today}
        limits={limits}
        refusal={aboutLength ? refusal : null}
        previewOf={(lengthDays) => {
          const preview = previewCycle(lengthDays, reviewsByDay, today, changing);
          return { ...preview, reminder: silenced ? null : dueReminderAt(preview.dueDate, settings) };
        }}
        onChange={handleChange}
      />
      {question?.(checkCycleLength(length, PLANS.pro) ? null : addDays(startDate, length))}
    </Sheet>
  );
}
