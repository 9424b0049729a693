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

/** What the envelope lies on: `ground`, under a pool of `light`. `ink` and `faded` keep 4.5:1 on both. */
export interface Stage {
  ground: string;
  light: string;
  ink: string;
  faded: string;
  statusBar: 'light' | 'dark';
  starry?: boolean;
}

/** The printed inside of an envelope. `motif` is a relative SVG path, stroked once every `step` units. */
export interface Liner {
  ground: string;
  ink: string;
  motif: string;
  step: [across: number, down: number];
}

export interface EnvelopeLook {
  paper: string;
  /** The colour of its shadows. */
  shade: string;
  /** How strongly it catches the light, from 0 to 1. Dark paper needs little. */
  sheen: number;
  /** Keeps 4.5:1 on `paper`. */
  ink: string;
  flap: 'pointed' | 'round' | 'square' | 'arch';
  /** A line of foil along the flap's edge. */
  foil?: string;
  /** The two colours of a striped border. */
  stripes?: [string, string];
  liner: Liner;
}

export interface Seal {
  wax: string;
  light: string;
  dark: string;
  /** The ring that fills during the hold. */
  ring: string;
  /** SVG paths within 13 units of the origin: one stroked, one filled. */
  emblem: { lines: string; solids: string };
}

export interface Skin {
  id: 'classic' | 'midnight' | 'airmail' | 'cinnabar' | 'herbarium';
  pro: boolean;
  paper: Record<Scheme, Paper>;
  stage: Record<Scheme, Stage>;
  envelope: EnvelopeLook;
  seal: Seal;
}

export const CLASSIC_SKIN: Skin = {
  id: 'classic',
  pro: false,
  paper: {
    light: { sheet: '#fdf8ec', line: '#e8dcc2', ink: '#3b2f25', faded: '#75634f', accent: '#9f1239' },
    dark: { sheet: '#2b2620', line: '#463e33', ink: '#f1e7d3', faded: '#b9aa92', accent: '#fb8ea0' },
  },
  stage: {
    light: { ground: '#0f2823', light: '#2c5a4c', ink: '#faf3e3', faded: '#cbdccd', statusBar: 'light' },
    dark: { ground: '#060f0d', light: '#1b3a31', ink: '#f1e7d3', faded: '#aebfb1', statusBar: 'light' },
  },
  envelope: {
    paper: '#f3e7cd',
    shade: '#5c3d17',
    sheen: 0.6,
    ink: '#6b5335',
    flap: 'pointed',
    liner: {
      ground: '#7d1730',
      ink: '#e2b878',
      motif: 'm-10 0a10 10 0 0 1 20 0m-10 6v-13m0 13q0-7-5.5-10.5m5.5 10.5q0-7 5.5-10.5',
      step: [20, 10],
    },
  },
  seal: {
    wax: '#a8182f',
    light: '#e8596a',
    dark: '#560818',
    ring: '#a8182f',
    emblem: {
      lines:
        'M-7.5-11h15M-7.5 11h15M-5.5-11c0 7 4.3 8 4.3 11s-4.3 4-4.3 11M5.5-11c0 7-4.3 8-4.3 11s4.3 4 4.3 11',
      solids: 'M-3-5.5h6L0-1zM-4 9.5Q-3 6 0 4.5Q3 6 4 9.5z',
    },
  },
};

const MIDNIGHT_SKIN: Skin = {
  id: 'midnight',
  pro: true,
  paper: {
    light: { sheet: '#f5f5fb', line: '#d9daea', ink: '#1f2547', faded: '#585e85', accent: '#7d5a0c' },
    dark: { sheet: '#1c2240', line: '#363e68', ink: '#e9eaf8', faded: '#a9aed2', accent: '#eac66f' },
  },
  stage: {
    light: {
      ground: '#0d0e28',
      light: '#2e2b5e',
      ink: '#f7f1e0',
      faded: '#c9c7ea',
      statusBar: 'light',
      starry: true,
    },
    dark: {
      ground: '#04050e',
      light: '#1c1b3d',
      ink: '#f0ead8',
      faded: '#b6b5d9',
      statusBar: 'light',
      starry: true,
    },
  },
  envelope: {
    paper: '#2d4182',
    shade: '#03051a',
    sheen: 0.14,
    ink: '#e6c980',
    flap: 'round',
    foil: '#dcba68',
    liner: {
      ground: '#d9b96e',
      ink: '#1c2550',
      motif: 'm0-4.5q.6 3.9 4.5 4.5q-3.9.6-4.5 4.5q-.6-3.9-4.5-4.5q3.9-.6 4.5-4.5m11 4.5h.5m-.25-.25v.5',
      step: [22, 13],
    },
  },
  seal: {
    wax: '#c99a3b',
    light: '#fbe9ae',
    dark: '#67430d',
    ring: '#f3d98f',
    emblem: {
      lines: 'M9.5 3.5h.1M1.5-9h.1',
      solids:
        'M-2.5-11A11.2 11.2 0 1 0 9 7A10.4 10.4 0 0 1-2.5-11zM5.5-7.5q.6 3.9 4.5 4.5q-3.9.6-4.5 4.5q-.6-3.9-4.5-4.5q3.9-.6 4.5-4.5z',
    },
  },
};

const AIRMAIL_SKIN: Skin = {
  id: 'airmail',
  pro: true,
  paper: {
    light: { sheet: '#f7fbfe', line: '#cfdfec', ink: '#1b3350', faded: '#4f6783', accent: '#b3261e' },
    dark: { sheet: '#1e2b38', line: '#364a5e', ink: '#e4eef7', faded: '#a2b6c9', accent: '#ff9d92' },
  },
  stage: {
    light: { ground: '#9cc0de', light: '#e2eff9', ink: '#11294a', faded: '#284668', statusBar: 'dark' },
    dark: { ground: '#08131e', light: '#22415d', ink: '#e9f2fa', faded: '#b0c6da', statusBar: 'light' },
  },
  envelope: {
    paper: '#f6f5f0',
    shade: '#263c57',
    sheen: 0.7,
    ink: '#27497c',
    flap: 'square',
    stripes: ['#c8372d', '#27559b'],
    liner: { ground: '#2c5c9e', ink: '#cfe2f7', motif: 'm-8 0q4-5 8 0t8 0', step: [16, 6] },
  },
  seal: {
    wax: '#24559f',
    light: '#7aa9ea',
    dark: '#0b2250',
    ring: '#c8372d',
    emblem: {
      lines: 'M-7 6l-3 3M-5 10l-1 1',
      solids: 'M-12.5-1L10-9.5L-5 2.2zM10.5-9L5 9L-2.5 3.5zM-3 5.2l2.8 2L-3 10z',
    },
  },
};

const CINNABAR_SKIN: Skin = {
  id: 'cinnabar',
  pro: true,
  paper: {
    light: { sheet: '#fbf3e6', line: '#ecc9b4', ink: '#2a211d', faded: '#76594b', accent: '#ad2a17' },
    dark: { sheet: '#2c201d', line: '#523730', ink: '#f5e6d6', faded: '#c2a695', accent: '#ff9b80' },
  },
  stage: {
    light: { ground: '#dcc9aa', light: '#fbf3e2', ink: '#33201a', faded: '#5f4535', statusBar: 'dark' },
    dark: { ground: '#0f0908', light: '#3d2820', ink: '#f5e6d6', faded: '#c9b09e', statusBar: 'light' },
  },
  envelope: {
    paper: '#a32c1e',
    shade: '#3a0503',
    sheen: 0.16,
    ink: '#ffe9b8',
    flap: 'arch',
    foil: '#efc879',
    liner: {
      ground: '#16433f',
      ink: '#dfbd74',
      motif: 'm-12 0a12 12 0 0 1 24 0m-20-2a8.3 8.3 0 0 1 16 0m-12-1.5a4.5 4.5 0 0 1 8 0',
      step: [24, 12],
    },
  },
  seal: {
    wax: '#7fae98',
    light: '#e2f4e8',
    dark: '#27503f',
    ring: '#ffe3a0',
    emblem: {
      lines:
        'M-3.8-5.3A4.7 4.7 0 1 1 3.8-5.3A4.7 4.7 0 1 1 6.2 2A4.7 4.7 0 1 1 0 6.5A4.7 4.7 0 1 1-6.2 2A4.7 4.7 0 1 1-3.8-5.3M0-4.5v-1.5M4.3-1.4l1.4-.5M2.6 3.6l.9 1.2M-2.6 3.6l-.9 1.2M-4.3-1.4l-1.4-.5',
      solids: 'M-2 0a2 2 0 1 0 4 0a2 2 0 1 0-4 0z',
    },
  },
};

const HERBARIUM_SKIN: Skin = {
  id: 'herbarium',
  pro: true,
  paper: {
    light: { sheet: '#f8f7ea', line: '#dcdcc0', ink: '#2b3324', faded: '#5f6850', accent: '#33622f' },
    dark: { sheet: '#23291f', line: '#3d4635', ink: '#ebeedb', faded: '#adb69a', accent: '#a9d596' },
  },
  stage: {
    light: { ground: '#b4c0a2', light: '#eef1e0', ink: '#1f2c1b', faded: '#394831', statusBar: 'dark' },
    dark: { ground: '#0b0e09', light: '#303b27', ink: '#ebeedb', faded: '#b7c1a5', statusBar: 'light' },
  },
  envelope: {
    paper: '#cfa977',
    shade: '#42260a',
    sheen: 0.3,
    ink: '#43300f',
    flap: 'pointed',
    liner: {
      ground: '#f2efd9',
      ink: '#4d7443',
      motif: 'm-5 6l9-11m-6 7q-5-3-2-8q4 3 2 8q5 3 9-1q-4-3-9 1m4-4.5q-1-5 4-6q1 5-4 6',
      step: [26, 15],
    },
  },
  seal: {
    wax: '#35633c',
    light: '#8ab98a',
    dark: '#112a16',
    ring: '#24502c',
    emblem: {
      lines: 'M0 12V-5',
      solids:
        'M0-4q-4.5-4.5 0-9q4.5 4.5 0 9zM-.5 2q-7.5-.5-8-8q7.5.5 8 8zM.5 2q7.5-.5 8-8q-7.5.5-8 8zM-.5 9q-8 .5-9.5-7q8-.5 9.5 7zM.5 9q8 .5 9.5-7q-8-.5-9.5 7z',
    },
  },
};

export const SKINS: Skin[] = [CLASSIC_SKIN, MIDNIGHT_SKIN, AIRMAIL_SKIN, CINNABAR_SKIN, HERBARIUM_SKIN];
