import { useUniwind } from 'uniwind';

import tokens from './tokens.json';

export type Scheme = keyof typeof tokens;
export type Palette = typeof tokens.light;
export type ColorName = keyof Palette;

const PALETTES: Record<Scheme, Palette> = tokens;

export function useScheme(): Scheme {
  return useUniwind().theme === 'dark' ? 'dark' : 'light';
}

/** For what takes a colour and not a class: icons, drawings and system bars. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
