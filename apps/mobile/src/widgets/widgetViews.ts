import type { Language } from '@journal/core';
import { countdownOf, type WidgetDay, type WidgetPlan } from '@journal/core/widgets';

import { i18n } from '@/i18n';
import { formatDay } from '@/i18n/dates';

import { widgetColors } from './widgetColors';
import type { WidgetView, WidgetName } from './widgetView';

// Text uses the plan's language, because Android draws widgets without starting the app.

type Appearance = Pick<WidgetPlan, 'language' | 'ritualSkin'>;
type ViewContent = Pick<WidgetView, 'heading' | 'caption'> & Partial<WidgetView>;

const TODAY_URL = 'decisionjournal:///';
const CALENDAR_URL = 'decisionjournal:///calendar';

function toView(content: ViewContent, { ritualSkin }: Appearance): WidgetView {
  return {
    figure: '',
    days: [],
    letter: false,
    accessibilityLabel: [content.heading, content.figure, content.caption].filter(Boolean).join(', '),
    url: TODAY_URL,
    ritual: ritualSkin !== null,
    light: widgetColors(ritualSkin, 'light'),
    dark: widgetColors(ritualSkin, 'dark'),
    ...content,
  };
}

function countdown(widgetDay: WidgetDay, language: Language): ViewContent {
  const t = i18n.getFixedT(language);
  const shown = countdownOf(widgetDay);
  if (shown.kind === 'nothing') return { heading: t('common.appName'), caption: t('widgets.nothing') };
  const { kind, count } = shown;
  return {
    heading: t(`widgets.countdown.${kind}.heading`),
    figure: String(count),
    caption: t(`widgets.countdown.${kind}.unit`, { count }),
    letter: kind === 'letters-ready' || kind === 'days-to-letter',
  };
}

function nextReviewDay({ next, reviewsDue }: WidgetDay, language: Language): ViewContent {
  const t = i18n.getFixedT(language);
  const heading = t('widgets.nextDay');
  if (!next) {
    const caption = reviewsDue > 0 ? t('widgets.waiting', { count: reviewsDue }) : t('widgets.nothing');
    return { heading, caption };
  }
  return {
    heading,
    figure: formatDay(next.day, language, 'short'),
    caption: next.daysLeft === 0 ? t('common.dueToday') : t('common.daysLeft', { count: next.daysLeft }),
    letter: next.letters > 0,
    url: CALENDAR_URL,
  };
}

function reviewWeek({ week, reviewsThisWeek }: WidgetDay, language: Language): ViewContent {
  const t = i18n.getFixedT(language);
  const heading = t('widgets.week');
  const caption = reviewsThisWeek > 0 ? t('widgets.reviews', { count: reviewsThisWeek }) : t('widgets.quiet');
  const dueDays = week.filter(({ reviews }) => reviews > 0);
  return {
    heading,
    caption,
    days: week.map(({ day, reviews, letters }) => ({
      weekday: formatDay(day, language, 'weekdayName'),
      date: String(Number(day.slice(-2))),
      due: reviews > 0,
      letter: letters > 0,
    })),
    accessibilityLabel: [
      heading,
      caption,
      ...dueDays.map(({ day }) => formatDay(day, language, 'short')),
    ].join(', '),
    url: CALENDAR_URL,
  };
}

const CONTENT_OF = { ReviewCountdown: countdown, NextReviewDay: nextReviewDay, ReviewWeek: reviewWeek };

/** Shown where there is no data for the day. It holds no date or count, so it cannot go out of date. */
export function placeholderView(appearance: Appearance): WidgetView {
  const t = i18n.getFixedT(appearance.language);
  return toView({ heading: t('common.appName'), caption: t('widgets.stale') }, appearance);
}

export function widgetViewOf(
  name: WidgetName,
  widgetDay: WidgetDay | null,
  appearance: Appearance,
): WidgetView {
  return widgetDay
    ? toView(CONTENT_OF[name](widgetDay, appearance.language), appearance)
    : placeholderView(appearance);
}

export function liveActivityView(count: number, appearance: Appearance): WidgetView {
  const t = i18n.getFixedT(appearance.language);
  const heading = t('today.hero.letters', { count });
  const caption = t('today.sections.ready');
  return toView(
    { heading, figure: String(count), caption, accessibilityLabel: `${heading}, ${caption}` },
    appearance,
  );
}
