import { LIMITS } from '../billing/limits';

/** How many levels a voice note stores, whatever its length. */
export const STORED_LEVELS = 96;
export const LOUDEST = 100;

/** A quiet room, in decibels below full scale. */
const NOISE_FLOOR = -55;
/** A note that never gets louder than this is not stretched, or its hiss would look like speech. */
const FAINTEST_SPEECH = 25;

/** A microphone's reading as a level from 0 to 100. The square keeps syllables apart from the pauses. */
export function levelOfDecibels(decibels: number): number {
  const share = Math.min(1, Math.max(0, 1 - decibels / NOISE_FLOOR)) || 0;
  return Math.round(share * share * LOUDEST);
}

function stretchesOf(levels: readonly number[], count: number): number[][] {
  return Array.from({ length: count }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / count);
    return levels.slice(from, Math.max(from + 1, Math.floor(((bar + 1) * levels.length) / count)));
  });
}

/** Spreads a waveform over `count` bars. Each takes the peak of its stretch, so a narrow player keeps its height. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return stretchesOf(levels, count).map((stretch) => Math.max(0, ...stretch));
}

/**
 * The waveform that is stored: short, and scaled so that a soft voice fills the picture too. It takes averages,
 * because the peaks of a long note would be one flat wall.
 */
export function waveformOf(levels: readonly number[]): number[] {
  const bars = stretchesOf(levels, Math.min(levels.length, STORED_LEVELS)).map(
    (stretch) => stretch.reduce((sum, level) => sum + level) / stretch.length,
  );
  const peak = Math.max(FAINTEST_SPEECH, ...bars);
  return bars.map((level) => Math.round((level / peak) * LOUDEST));
}

/** The whole seconds that a take counts as, or null where it is too short to keep. */
export function keptSeconds(recorded: number, limit: number): number | null {
  return recorded < LIMITS.shortestVoiceSeconds ? null : Math.min(limit, Math.round(recorded));
}

const CUE_SECONDS = 10;

/** The seconds left once the limit is near, and null before that. */
export function closingSeconds(recorded: number, limit: number): number | null {
  const left = Math.max(0, Math.ceil(limit - recorded));
  return left <= CUE_SECONDS ? left : null;
}

/** 65.9 is "1:05". */
export function minutesAndSeconds(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
