import {
  dueReminderAt,
  previewCycle,
  readDayCount,
  type Cycle,
  type Refusal,
  type Result,
} from '@journal/core';
import { useEffect, useState, type ReactNode } from 'react';

import { CyclePicker } from '@/components/cycle';
import { Sheet, Text, type ButtonProps } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useDecisions } from '@/hooks/useJournal';
import { useLimits } from '@/hooks/usePlan';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { haptic } from '@/lib/device/haptics';
import { refreshClock } from '@/stores/clockStore';

import { leadsToPaywall } from '../shell/navigation';
import { useRefusalHandler } from '../shell/useRefusalHandler';

export const DEFAULT_CYCLE_DAYS = '30';

interface CycleSheetProps<Saved> {
  title: string;
  /** The cycle whose length is being changed. Without it, the days count from today. */
  changing?: Cycle;
  days: string;
  onDaysChange: (days: string) => void;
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
  save,
  onSaved,
  onSavedForLetter,
  onClose,
}: CycleSheetProps<Saved>): ReactNode {
  const words = useI18n();
  const { t } = words;
  const { report } = useRefusalHandler();
  const decisions = useDecisions();
  const limits = useLimits();
  const settings = useSettings();
  const today = useToday();
  const [busy, run] = useBusy();
  const [forLetter, setForLetter] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  useEffect(refreshClock, []);

  function handleSave(then: (saved: Saved) => void): void {
    run(async () => {
      setForLetter(then !== onSaved);
      setRefusal(null);
      const saved = await save(readDayCount(days));
      haptic(saved.ok ? 'success' : 'warning');
      if (saved.ok) then(saved.value);
      else if (leadsToPaywall(saved.refusal)) report(saved.refusal);
      else setRefusal(saved.refusal);
    });
  }

  function handleChange(typed: string): void {
    setRefusal(null);
    onDaysChange(typed);
  }

  const saveButton: ButtonProps = {
    label: t('common.save'),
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

  return (
    <Sheet
      visible
      title={title}
      primary={letterButton ?? saveButton}
      secondary={letterButton && saveButton}
      error={refusal && !aboutLength ? words.refusal(refusal) : null}
      onClose={onClose}
    >
      {changing && changing.startDate !== today && (
        <Text variant="meta">
          {t('decision.picker.countedFrom', { date: words.day(changing.startDate) })}
        </Text>
      )}
      <CyclePicker
        days={days}
        limits={limits}
        refusal={aboutLength ? refusal : null}
        previewOf={(lengthDays) => {
          const preview = previewCycle(lengthDays, decisions, today, changing);
          return { ...preview, reminder: dueReminderAt(preview.dueDate, settings) };
        }}
        onChange={handleChange}
        onNeedsPro={() => report({ code: 'needs-pro' })}
      />
    </Sheet>
  );
}
