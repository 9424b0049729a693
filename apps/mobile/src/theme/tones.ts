import type { ColorName } from './palette';

/** Emerald acts, rose is the wax seal, amber asks for attention. */
export type Tone = 'neutral' | 'action' | 'accent' | 'notice' | 'info';

export const TONES: Record<Tone, { tint: string; text: string; color: ColorName }> = {
  neutral: { tint: 'bg-sunken', text: 'text-muted', color: 'muted' },
  action: { tint: 'bg-action-tint', text: 'text-action', color: 'action' },
  accent: { tint: 'bg-accent-tint', text: 'text-accent', color: 'accent' },
  notice: { tint: 'bg-notice-tint', text: 'text-notice', color: 'notice' },
  info: { tint: 'bg-info-tint', text: 'text-info', color: 'info' },
};
