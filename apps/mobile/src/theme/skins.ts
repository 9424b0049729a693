import type { Scheme } from './palette';

/** The sheet that a letter is written on. `ink`, `faded` and `accent` keep 4.5:1 on `sheet`. */
export interface Paper {
  sheet: string;
  /** Edges, rules and folds. */
  line: string;
  ink: string;
  faded: string;
  accent: string;
}

export interface Skin {
  id: string;
  pro: boolean;
  paper: Record<Scheme, Paper>;
}

export const CLASSIC_SKIN: Skin = {
  id: 'classic',
  pro: false,
  paper: {
    light: { sheet: '#fdf8ec', line: '#e8dcc2', ink: '#3b2f25', faded: '#75634f', accent: '#9f1239' },
    dark: { sheet: '#2b2620', line: '#463e33', ink: '#f1e7d3', faded: '#b9aa92', accent: '#fb8ea0' },
  },
};

export const SKINS: Skin[] = [CLASSIC_SKIN];
