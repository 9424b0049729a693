import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from '../e2e/support/chromium.ts';

const FOLDER = join(import.meta.dirname, '../assets/icons');
const EMERALD = 'radial-gradient(circle at 30% 8%, #12a578, #047857 48%, #054a39)';
// A launcher may crop an adaptive icon to a circle of 61% of its width, and the corners must stay inside.
const ADAPTIVE = 0.66;

const ICONS = {
  icon: { drawing: 'envelope', ground: EMERALD },
  'icon-dark': { drawing: 'envelope' },
  'adaptive-background': { ground: EMERALD },
  'adaptive-foreground': { drawing: 'envelope', scale: ADAPTIVE },
  'adaptive-monochrome': { drawing: 'silhouette', scale: ADAPTIVE },
  notification: { drawing: 'silhouette', scale: 1.26, size: 96 },
  favicon: { drawing: 'envelope', ground: EMERALD, scale: 1.12, size: 96, radius: '22%' },
  splash: { drawing: 'envelope', scale: 1.1, size: 768 },
};

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
for (const [name, icon] of Object.entries(ICONS)) {
  const { drawing, ground = 'none', scale = 1, size = 1024, radius = 0 } = icon;
  const svg = drawing ? readFileSync(join(FOLDER, `source/${drawing}.svg`), 'utf8') : '';
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>
    div { position: fixed; inset: 0; background: ${ground}; border-radius: ${radius} }
    svg { display: block; scale: ${scale} }
  </style><div>${svg}</div>`);
  await page.screenshot({ path: join(FOLDER, `${name}.png`), omitBackground: true });
}
await browser.close();
