import type { Language } from '@journal/core';
import { countdownOf, type WidgetDay, type WidgetPlan } from '@journal/core/widgets';

import { i18n } from '@/i18n';
import { formatDay } from '@/i18n/dates';

import { widgetColors } from './widgetColors';
import type { WidgetView, WidgetName } from './widgetView';

// Words come from the plan's language, because Android draws widgets without starting the app.

type Look = Pick<WidgetPlan, 'language' | 'ritualSkin'>;
type Wording = Pick<WidgetView, 'heading' | 'caption'> & Partial<WidgetView>;

const TODAY_URL = 'decisionjournal:///';
const CALENDAR_URL = 'decisionjournal:///calendar';

function dressed(wording: Wording, { ritualSkin }: Look): WidgetView {
  return {
    figure: '',
    days: [],
    letter: false,
    spoken: [wording.heading, wording.figure, wording.caption].filter(Boolean).join(', '),
    url: TODAY_URL,
    ritual: ritualSkin !== null,
    light: widgetColors(ritualSkin, 'light'),
    dark: widgetColors(ritualSkin, 'dark'),
    ...wording,
  };
}

function countdown(widgetDay: WidgetDay, language: Language): Wording {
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

function nextReviewDay({ next, reviewsDue }: WidgetDay, language: Language): Wording {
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

function reviewWeek({ week, reviewsThisWeek }: WidgetDay, language: Language): Wording {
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
    spoken: [heading, caption, ...dueDays.map(({ day }) => formatDay(day, language, 'short'))].join(', '),
    url: CALENDAR_URL,
  };
}

const WORDINGS = { ReviewCountdown: countdown, NextReviewDay: nextReviewDay, ReviewWeek: reviewWeek };

/** Says nothing that time could make untrue. */
export function neutralView(look: Look): WidgetView {
  const t = i18n.getFixedT(look.language);
  return dressed({ heading: t('common.appName'), caption: t('widgets.stale') }, look);
}

export function viewOf(name: WidgetName, widgetDay: WidgetDay | null, look: Look): WidgetView {
  return widgetDay ? dressed(WORDINGS[name](widgetDay, look.language), look) : neutralView(look);
}

export function hintView(count: number, look: Look): WidgetView {
  const t = i18n.getFixedT(look.language);
  const heading = t('today.hero.letters', { count });
  const caption = t('today.sections.ready');
  return dressed({ heading, figure: String(count), caption, spoken: `${heading}, ${caption}` }, look);
}
