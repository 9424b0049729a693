import { dayOfDecision, listDecisions } from '@journal/core';
import { useMemo, useState, type ReactNode } from 'react';

import { PreviewRow, RowList } from '@/components/data';
import { SearchBox, Searching } from '@/components/search';
import { Sheet, Text } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';

import { toggled } from './toggled';
import { useDecisionSearch } from '../search/useDecisionSearch';
import { useSearchFilters } from '../search/useSearchFilters';

interface ChooseDecisionsSheetProps {
  onChoose(ids: ReadonlySet<string>): void;
  onClose(): void;
}

export default function ChooseDecisionsSheet({ onChoose, onClose }: ChooseDecisionsSheetProps): ReactNode {
  const { t, day } = useI18n();
  const decisions = useDecisions();
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const { query, box } = useSearchFilters(decisions);
  const today = useToday();
  const listed = useMemo(() => listDecisions(decisions, today), [decisions, today]);
  const { found } = useDecisionSearch(listed, query);

  const primary = {
    label: ids.size > 0 ? t('data.export.makeImage', { count: ids.size }) : t('data.export.noneChosen'),
    disabled: ids.size === 0,
    onPress: () => onChoose(ids),
  };

  return (
    <Sheet visible title={t('data.export.chooseTitle')} onClose={onClose} primary={primary}>
      <SearchBox {...box} placeholder={t('today.all.searchHint')} className="m-0" />
      {!found && <Searching />}
      {found?.length === 0 && <Text variant="meta">{t('today.all.noMatch')}</Text>}
      <RowList
        rows={found ?? []}
        first={20}
        draw={({ decision }) => (
          <PreviewRow
            title={decision.title}
            detail={day(dayOfDecision(decision))}
            checked={ids.has(decision.id)}
            onPress={() => setIds(toggled(ids, decision.id))}
          />
        )}
      />
    </Sheet>
  );
}
