import { statusOf, type Answer, type Day, type LabelKind, type Language, type Library } from '@journal/core';
import { joinLabels, type Caption, type ExportWords } from '@journal/formats/export';
import { memoize } from 'es-toolkit/function/memoize';

import { formatDay } from './dates';
import { i18n, t } from './index';

const withoutQuestionMark = (question: string): string => question.replace(/[?？]$/, '');

function captions(): Record<Caption, string> {
  return {
    ...t('formats.fields', { returnObjects: true }),
    ...t('formats.sections', { returnObjects: true }),
    importance: t('formats.important'),
    satisfaction: t('common.fields.satisfaction'),
    regret: t('common.fields.regret'),
    emotionId: t('decision.cycle.feltAfter'),
    rememberedConfidence: t('review.remembered.name'),
    soundness: withoutQuestionMark(t('decision.cycle.sound')),
    asExpected: withoutQuestionMark(t('review.asExpected')),
    interim: t('review.interim.label'),
    changedCourse: t('notes.changedCourse'),
    confidenceNow: t('notes.confidence'),
    blank: t('decision.cycle.blankThen'),
  };
}

function labelNames(kind: 'tags' | 'emotions', library: Library): Map<string, string> {
  const own = library[kind].map(({ id, name }) => [id, name] as const);
  return new Map([...Object.entries(t(`labels.${kind}`, { returnObjects: true })), ...own]);
}

/** Translates once and fills in the values itself, since a long export has thousands of each phrase. */
function phrase(key: 'cycle' | 'letterDates'): (values: Record<string, string | number>) => string {
  const pieces = t(`formats.${key}`, { skipInterpolation: true }).split(/\{\{|\}\}/);
  return (values) => pieces.reduce((text, piece, index) => text + (index % 2 ? values[piece] : piece));
}

export function exportWords(library: Library, today: Day): ExportWords {
  const language = i18n.language as Language;
  const names: Record<LabelKind, Map<string, string>> = {
    tag: labelNames('tags', library),
    emotion: labelNames('emotions', library),
  };
  const [colon, comma] = [t('formats.colon'), t('formats.comma')];
  const [cycle, letterDates] = [phrase('cycle'), phrase('letterDates')];
  const statuses = t('common.status', { returnObjects: true });
  const day = memoize((each: Day) => formatDay(each, language));
  const voice = memoize((seconds: number) => t('formats.voice', { seconds }));
  const photoAbsent = memoize((photo: string) => t('formats.photoAbsent', { photo }));
  const voiceAbsent = memoize((name: string) => t('formats.voiceAbsent', { voice: name }));

  return {
    language,
    day,
    captions: captions(),
    fact: (caption, value) => caption + colon + value,
    rating: memoize((value: number) => t('formats.rating', { value })),
    answer: memoize((answer: Answer) => t(`review.soundness.${answer}`)),
    labels: (kind, ids) =>
      ids.length === 0
        ? ''
        : joinLabels(
            ids.flatMap((id) => names[kind].get(id) || []),
            comma,
          ),
    cycle: (each) =>
      cycle({
        days: each.lengthDays,
        from: day(each.startDate),
        to: day(each.dueDate),
        status: statuses[statusOf(each, today)],
      }),
    letterDates: ({ sealedOn, openedOn }) => letterDates({ sealed: day(sealedOn), opened: day(openedOn) }),
    photo: memoize((number: number) => t('share.photo', { number })),
    voice: (seconds) => voice(Math.round(seconds)),
    absent: ({ kind, text }) => (kind === 'photo' ? photoAbsent(text) : voiceAbsent(text)),
  };
}
