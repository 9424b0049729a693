import {
  meanOf,
  percentOf,
  type Average,
  type FigureName,
  type FigureScope,
  type Period,
  type Rate,
} from '@journal/core/insights';

import type { Words } from '@/i18n/useI18n';

/** Leads to the decisions behind a figure. */
export type OpenFigure = (name: FigureName, scope?: FigureScope) => void;

/** Stands for a figure with nothing under it. */
export const DASH = '–';

export function percentText(rate: Rate): string {
  const percent = percentOf(rate);
  return percent === null ? DASH : `${percent}%`;
}

export function meanText(average: Average): string {
  return meanOf(average)?.toFixed(1) ?? DASH;
}

export function countsText({ count, total }: Rate, { t }: Words): string {
  return total === 0 ? t('insights.nothingCounted') : t('insights.counts', { part: count, total });
}

export function ratingsText({ count }: Average, { t }: Words): string {
  return count === 0 ? t('insights.nothingCounted') : t('insights.ratings', { count });
}

export function periodName({ year, quarter }: Period, { t }: Words): string {
  return quarter === null ? t('reports.year', { year }) : t('reports.quarter', { year, quarter });
}
