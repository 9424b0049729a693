import { statusOf } from './cycles';
import { LIMITS, type PlanLimits } from '../billing/limits';
import type { Day } from '../days';
import type { RuleContext } from '../ports';
import type { Cycle, Decision, LetterContent, MediaFile, StoredCycle, StoredDecision } from './records';
import { accept, refuse, type Refusal, type Result } from '../result';
import { fitsIn, isBlank } from '../text/text';

export const BLANK_LETTER: LetterContent = { text: '', photos: [], voice: null };

export function isEmptyLetter({ text, photos, voice }: LetterContent): boolean {
  return isBlank(text) && photos.length === 0 && !voice;
}

export function mediaOf({ photos, voice }: LetterContent): MediaFile[] {
  return voice ? [...photos, voice] : photos;
}

export function checkLetterContent(content: LetterContent, limits: PlanLimits): Refusal | null {
  if (isEmptyLetter(content)) return { code: 'letter-empty' };
  if (!fitsIn(content.text, limits.letterCharacters)) {
    return { code: 'letter-too-long', field: 'text', limit: limits.letterCharacters };
  }
  if (content.photos.length > limits.letterPhotos) {
    return { code: 'too-many-photos', field: 'photos', limit: limits.letterPhotos };
  }
  if (content.voice && content.voice.seconds > limits.voiceSeconds) {
    return { code: 'voice-too-long', field: 'voice', limit: limits.voiceSeconds };
  }
  if (content.voice && content.voice.seconds < LIMITS.shortestVoiceSeconds) {
    return { code: 'voice-too-short', field: 'voice' };
  }
  return null;
}

export function checkCanCompose(cycle: Cycle, today: Day): Refusal | null {
  if (cycle.letter) return { code: 'already-sealed' };
  return statusOf(cycle, today) === 'scheduled' ? null : { code: 'too-late-to-seal' };
}

export function sealLetter(
  cycle: StoredCycle,
  id: string,
  content: LetterContent,
  context: RuleContext,
): Result<StoredCycle> {
  const { instant, day } = context.now;
  const refusal = checkCanCompose(cycle, day) ?? checkLetterContent(content, context.limits);
  if (refusal) return refuse(refusal);
  return accept({ ...cycle, letter: { id, state: 'sealed', sealedAt: instant, sealedOn: day, content } });
}

/** The first lock. An opened letter stays open, whatever the clock says afterwards. */
export function checkCanOpen(cycle: Cycle, today: Day): Refusal | null {
  if (cycle.letter?.state === 'opened') return null;
  if (today < cycle.dueDate) return { code: 'not-due', opensOn: cycle.dueDate };
  return cycle.letter ? null : { code: 'no-letter' };
}

export function openLetter(cycle: StoredCycle, { now }: RuleContext): Result<StoredCycle> {
  const refusal = checkCanOpen(cycle, now.day);
  if (refusal) return refuse(refusal);
  if (cycle.letter?.state !== 'sealed') return accept(cycle);
  return accept({
    ...cycle,
    letter: { ...cycle.letter, state: 'opened', openedAt: now.instant, openedOn: now.day },
  });
}

export function hasSealedLetter(cycle: Cycle): boolean {
  return cycle.letter?.state === 'sealed';
}

function withoutSealedContent(cycle: StoredCycle): Cycle {
  if (cycle.letter?.state !== 'sealed') return cycle;
  const { id, state, sealedAt, sealedOn } = cycle.letter;
  return { ...cycle, letter: { id, state, sealedAt, sealedOn } };
}

/** The only way from a stored record to the rest of the app. */
export function conceal(decision: StoredDecision): Decision {
  if (!decision.cycles.some(hasSealedLetter)) return decision;
  return { ...decision, cycles: decision.cycles.map(withoutSealedContent) };
}
