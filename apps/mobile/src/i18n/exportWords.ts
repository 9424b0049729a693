import { statusOf, type Day, type LabelKind, type Language, type Library } from '@journal/core';
import type { Caption, ExportWords } from '@journal/formats/export';

import { formatDay } from './dates';
import { i18n, t } from './index';

function captions(): Record<Caption, string> {
  return {
    ...t('common.fields', { returnObjects: true }),
    details: t('formats.details'),
    letter: t('formats.letter'),
    review: t('formats.review'),
    decided: t('decision.cycle.stops.decided'),
    chosen: t('decision.detail.chosen'),
    important: t('decision.form.important'),
    rivalEdit: t('decision.detail.rivalTitle'),
    expectedThen: t('decision.cycle.expectedThen'),
    feltAfter: t('decision.cycle.feltAfter'),
    remembered: t('review.remembered.name'),
    sound: t('decision.cycle.sound').replace(/[?？]$/, ''),
  };
}

function labelNames(kind: 'tags' | 'emotions', library: Library): Map<string, string> {
  const own = library[kind].map(({ id, name }) => [id, name] as const);
  return new Map([...Object.entries(t(`labels.${kind}`, { returnObjects: true })), ...own]);
}

/** A long export asks for the same few phrases thousands of times, and translating is slow. */
function once<Args extends (string | number)[]>(
  phrase: (...args: Args) => string,
): (...args: Args) => string {
  const said = new Map<string, string>();
  return (...args) => {
    const key = args.join('\0');
    const text = said.get(key) ?? phrase(...args);
    said.set(key, text);
    return text;
  };
}

export function exportWords(library: Library, today: Day): ExportWords {
  const language = i18n.language as Language;
  const names: Record<LabelKind, Map<string, string>> = {
    tag: labelNames('tags', library),
    emotion: labelNames('emotions', library),
  };
  const [colon, comma] = [t('formats.colon'), t('formats.comma')];
  const day = once((each: Day) => formatDay(each, language));
  const cycle = once((days: number, from: Day, to: Day, status: ReturnType<typeof statusOf>) =>
    t('formats.cycle', { days, from: day(from), to: day(to), status: t(`common.status.${status}`) }),
  );
  const letterDates = once((sealed: Day, opened: Day) =>
    t('formats.letterDates', { sealed: day(sealed), opened: day(opened) }),
  );

  return {
    language,
    day,
    captions: captions(),
    fact: (caption, value) => caption + colon + value,
    rating: once((value: number) => t('common.outOfFive', { value })),
    soundness: (answer) => t(`review.soundness.${answer}`),
    labels: (kind, ids) =>
      ids
        .map((id) => names[kind].get(id))
        .filter(Boolean)
        .join(comma),
    cycle: (each) => cycle(each.lengthDays, each.startDate, each.dueDate, statusOf(each, today)),
    letterDates: ({ sealedOn, openedOn }) => letterDates(sealedOn, openedOn),
    photo: (number) => t('share.photo', { number }),
    photoAbsent: (photo) => t('formats.photoAbsent', { photo }),
    voiceAbsent: (seconds) => t('formats.voiceAbsent', { seconds: Math.round(seconds) }),
  };
}
