import type { OpenedEntry } from '@journal/core';
import { MOST_QUOTES } from '@journal/core/insights';
import type { ReactNode } from 'react';

import { QuoteChoice } from '@/components/reports';
import { Button, List, Screen } from '@/components/ui';
import { useCaptureBlock } from '@/hooks/useCaptureBlock';
import { useI18n } from '@/i18n/useI18n';

interface QuotePickerProps {
  letters: OpenedEntry[];
  cycleIds: string[];
  onChange: (cycleIds: string[]) => void;
  onDone: () => void;
}

/** Takes the card's place while it is open. */
export default function QuotePicker({ letters, cycleIds, onChange, onDone }: QuotePickerProps): ReactNode {
  const { t } = useI18n();
  useCaptureBlock();

  return (
    <Screen
      title={t('reports.quotes.title')}
      subtitle={t('reports.quotes.chosen', { part: cycleIds.length, total: MOST_QUOTES })}
      scrolls={false}
      onBack={onDone}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <List
        data={letters}
        keyExtractor={({ cycle }) => cycle.id}
        renderItem={({ item }) => {
          const { id } = item.cycle;
          const chosen = cycleIds.includes(id);
          return (
            <QuoteChoice
              entry={item}
              chosen={chosen}
              disabled={!chosen && cycleIds.length >= MOST_QUOTES}
              onPress={() => onChange(chosen ? cycleIds.filter((other) => other !== id) : [...cycleIds, id])}
            />
          );
        }}
      />
    </Screen>
  );
}
