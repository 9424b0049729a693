import { cycleEntries, daysBetween } from '@journal/core';
import type { ReactNode } from 'react';

import { MenuGroup, MenuRow } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import { attemptWrite } from '@/stores/attempt';
import { useJournalStore } from '@/stores/journal/journalStore';

import { enterSample, leaveSample, moveDate } from './sampleActions';
import { inSample } from './sampleServices';
import { SECTION_WORDS } from './sectionWords';

export default function DevelopmentSection(): ReactNode {
  const { language, day } = useI18n();
  const { report } = useRefusalHandler();
  const today = useToday();
  const decisions = useJournalStore((state) => state.decisions);
  const [, run] = useBusy();
  const words = SECTION_WORDS[language];

  function handle(action: () => Promise<void>): void {
    run(() => attemptWrite(action).then((result) => result.ok || report(result.refusal)));
  }

  if (!inSample()) {
    return (
      <MenuGroup title={words.heading} footnote={words.apart}>
        <MenuRow icon="flask-outline" tone="info" label={words.enter} onPress={() => handle(enterSample)} />
      </MenuGroup>
    );
  }

  const [nextDue] = cycleEntries(decisions, (cycle) => !cycle.review && cycle.dueDate > today)
    .map(({ cycle }) => cycle.dueDate)
    .sort();
  const moveBy = (days: number) => () => handle(() => moveDate(days));

  return (
    <MenuGroup title={words.heading} footnote={words.inside}>
      <MenuRow icon="flask-outline" tone="info" label={words.date} value={day(today)} />
      {nextDue !== undefined && (
        <MenuRow
          icon="play-skip-forward-outline"
          tone="action"
          label={words.nextDue}
          value={day(nextDue)}
          onPress={moveBy(daysBetween(today, nextDue))}
        />
      )}
      <MenuRow icon="arrow-forward-outline" label={words.forward} onPress={moveBy(1)} />
      <MenuRow icon="arrow-back-outline" label={words.backward} onPress={moveBy(-1)} />
      <MenuRow icon="exit-outline" tone="accent" label={words.leave} onPress={() => handle(leaveSample)} />
    </MenuGroup>
  );
}
