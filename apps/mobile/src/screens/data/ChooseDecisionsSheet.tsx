import { dayOfDecision, newestDecisionsFirst } from '@journal/core';
import { useMemo, useState, type ReactNode } from 'react';

import { PreviewRow, RowList } from '@/components/data';
import { Sheet, TextField } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useI18n } from '@/i18n/useI18n';

import { toggled } from './toggled';

interface ChooseDecisionsSheetProps {
  onChoose(ids: ReadonlySet<string>): void;
  onClose(): void;
}

export default function ChooseDecisionsSheet({ onChoose, onClose }: ChooseDecisionsSheetProps): ReactNode {
  const { t, day } = useI18n();
  const decisions = useDecisions();
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const [query, setQuery] = useState('');
  const sorted = useMemo(() => newestDecisionsFirst(decisions), [decisions]);
  const found = useMemo(() => {
    const wanted = query.trim().toLowerCase();
    return sorted.filter(({ title }) => title.toLowerCase().includes(wanted));
  }, [sorted, query]);

  const primary = {
    label: t('data.export.makeImage', { count: ids.size }),
    disabled: ids.size === 0,
    onPress: () => onChoose(ids),
  };

  return (
    <Sheet visible title={t('data.export.choose')} onClose={onClose} primary={primary}>
      <TextField label={t('data.export.chooseSearch')} value={query} onChangeText={setQuery} />
      <RowList
        rows={found}
        first={20}
        draw={(decision) => (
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
