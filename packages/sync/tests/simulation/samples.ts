import { addDays } from '@journal/core';

// Every field is filled, so that a merge cannot blank one unnoticed. `word` is unique to one save.

export const fieldsSaying = (word, day) => ({
  title: `title ${word}`,
  context: `背景 ${word}`,
  options: [`go ${word}`, `stay ${word}`],
  chosenOption: 1,
  rationale: `rationale ${word}`,
  expectedOutcome: `expected ${word}`,
  confidence: 4,
  importance: 'high',
  tagIds: [`tag ${word}`],
  emotionIds: [`emotion ${word}`],
  templateId: `template ${word}`,
  decidedOn: addDays(day, -500),
});

export const reviewSaying = (word) => ({
  actualOutcome: `outcome ${word}`,
  satisfaction: 2,
  regret: 3,
  lesson: `教训 ${word}`,
  emotionId: `emotion ${word}`,
  rememberedConfidence: 5,
  soundness: 'partly',
  asExpected: 'no',
  interim: false,
});

/** An interim review has no ratings. */
export const interimSaying = (word) => ({
  ...reviewSaying(word),
  satisfaction: null,
  regret: null,
  soundness: null,
  asExpected: null,
  interim: true,
});

export const noteSaying = (word) => ({ kind: 'changedCourse', text: `note ${word}`, confidence: 2 });

export const presetSaying = (word) => ({
  context: `context ${word}`,
  options: [`option ${word}`],
  rationale: `rationale ${word}`,
  expectedOutcome: `expected ${word}`,
  importance: 'high',
  tagIds: [`tag ${word}`],
});

/** Each media file holds its own name. */
export function letterSaying(word) {
  const media = (suffix) => ({ file: word + suffix, bytes: (word + suffix).length });
  return {
    text: `亲爱的 ${word}`,
    photos: [
      { ...media('a.jpg'), width: 4, height: 3 },
      { ...media('b.png'), width: 3, height: 4, backdrop: 'dark' },
    ],
    voice: { ...media('c.m4a'), seconds: 5, waveform: [10, 90] },
  };
}
