import { periodId, quotableLetters, quoteOf, type PeriodReport } from '@journal/core/insights';
import { useMemo, useState, type ReactNode } from 'react';

import { ReportCard } from '@/components/reports';
import { MenuGroup, MenuRow } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useSkin } from '@/hooks/useSkin';
import { useStepBack } from '@/hooks/useStepBack';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';

import QuotePicker from './QuotePicker';
import SharePictureScreen from '../share/SharePictureScreen';
import { goBack } from '../shell/navigation';

export default function ReportShareScreen({ report }: { report: PeriodReport }): ReactNode {
  const { t } = useI18n();
  const decisions = useDecisions();
  const paper = useSkin().paper[useScheme()];
  const letters = useMemo(() => quotableLetters(decisions, report.period), [decisions, report.period]);
  const [cycleIds, setCycleIds] = useState<string[]>([]);
  const [picking, setPicking] = useState(false);
  const quotes = letters.filter(({ cycle }) => cycleIds.includes(cycle.id)).map(quoteOf);
  const id = periodId(report.period);
  useStepBack(picking, () => setPicking(false));

  if (picking) {
    return (
      <QuotePicker
        letters={letters}
        cycleIds={quotes.map(({ cycleId }) => cycleId)}
        onChange={setCycleIds}
        onDone={() => setPicking(false)}
      />
    );
  }

  return (
    <SharePictureScreen
      fileName={`decision-report-${id}.png`}
      showsLetter={quotes.length > 0}
      onClose={() => goBack(`/insights/report/${id}`)}
      renderChoices={(busy) =>
        letters.length > 0 && (
          <MenuGroup footnote={t('reports.quotes.note')}>
            <MenuRow
              icon="mail-open-outline"
              label={t('reports.quotes.title')}
              value={quotes.length > 0 ? String(quotes.length) : t('reports.quotes.none')}
              disabled={busy}
              onPress={() => setPicking(true)}
            />
          </MenuGroup>
        )
      }
      renderCard={(picture) => <ReportCard ref={picture} report={report} quotes={quotes} paper={paper} />}
    />
  );
}
