import { spanOf, type PeriodReport, type Quote } from '@journal/core/insights';
import type { ReactNode, Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { meanText, percentText, periodName } from '@/components/insights';
import { CardFrame, CardPassage, CardText } from '@/components/share';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

interface ReportCardProps {
  ref: Ref<HostInstance>;
  report: PeriodReport;
  quotes: Quote[];
  paper: Paper;
}

export default function ReportCard({ ref, report, quotes, paper }: ReportCardProps): ReactNode {
  const words = useI18n();
  const { t, day } = words;
  const { period, onTime, satisfaction } = report;
  const { from, to } = spanOf(period);
  const rows = [
    (['decisions', 'reviews', 'openedLetters'] as const).map((kind) => ({
      label: t(`insights.tiles.${kind}`, { count: report[kind] }),
      value: String(report[kind]),
      note: null,
    })),
    [
      {
        label: t('reports.card.onTime'),
        value: percentText(onTime),
        note: t('reports.card.due', { part: onTime.count, count: onTime.total }),
        base: onTime.total,
      },
      {
        label: t('common.fields.satisfaction'),
        value: `${meanText(satisfaction)} / 5`,
        note: t('reports.card.average', { count: satisfaction.count }),
        base: satisfaction.count,
      },
    ].filter(({ base }) => base > 0),
  ].filter((row) => row.length > 0);

  return (
    <CardFrame ref={ref} paper={paper}>
      <View style={{ gap: 4 }}>
        <CardText kind="label" paper={paper} tone="accent" centred>
          {t(period.quarter === null ? 'reports.card.year' : 'reports.card.quarter')}
        </CardText>
        <CardText kind="display" paper={paper} centred>
          {periodName(period, words)}
        </CardText>
        <CardText kind="passage" paper={paper} tone="faded" centred>
          {`${day(from, 'short')} – ${day(to, 'short')}`}
        </CardText>
      </View>
      <View style={{ borderTopWidth: 1, borderColor: paper.line }}>
        {rows.map((row, index) => (
          <View
            key={index}
            className="flex-row"
            style={{ paddingVertical: 14, borderBottomWidth: 1, borderColor: paper.line }}
          >
            {row.map(({ label, value, note }) => (
              <View key={label} accessible className="flex-1" style={{ gap: 2 }}>
                <CardText kind="title" paper={paper} centred>
                  {value}
                </CardText>
                <CardText kind="label" paper={paper} tone="faded" centred>
                  {label}
                </CardText>
                {note !== null && (
                  <CardText kind="passage" paper={paper} tone="faded" centred>
                    {note}
                  </CardText>
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      {quotes.map(({ cycleId, text, writtenOn }) => (
        <CardPassage
          key={cycleId}
          label={t('reports.card.written', { date: day(writtenOn) })}
          text={text}
          paper={paper}
        />
      ))}
    </CardFrame>
  );
}
