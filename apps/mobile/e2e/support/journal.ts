import { DEFAULT_SETTINGS } from '@journal/core';
import { recordRow, slotRow } from '@journal/storage/testing';
import { test as base, expect } from '@playwright/test';

const LIFETIME = { pro: true, source: 'lifetime', expiresAt: null, checkedAt: null };

/** What a used journal looks like in localStorage. */
export function storedEntries({ decisions = [], pro = false, settings = {} }) {
  const slots = {
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...settings },
    ...(pro && { entitlement: LIFETIME, 'test-purchase': LIFETIME }),
  };
  return [...decisions.map(recordRow), ...Object.entries(slots).map(([name, value]) => slotRow(name, value))];
}

/** Runs in the page. Moves `Date` alone, so that timers and animation frames stay real. */
function shiftDate() {
  const RealDate = Date;
  const now = () => RealDate.now() + Number(localStorage.getItem('test/clock-offset'));
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length > 0 ? args : [now()], subclass),
    get: (target, name) => (name === 'now' ? now : target[name]),
  });
}

export class Journal {
  constructor(page) {
    this.page = page;
  }

  /** Opens `path` on 6 January 2027. Without `data`, the app is freshly installed. */
  async open(path, data, day = '2027-01-06') {
    await this.page.addInitScript(shiftDate);
    await this.page.goto('/metadata.json');
    await this.setClock(`${day}T12:00:00Z`);
    await this.page.evaluate(
      (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
      data ? storedEntries(data) : [],
    );
    await this.page.goto(path);
  }

  /** Sets the device's clock, which runs on from there, also across reloads. */
  async setClock(instant) {
    const offset = Date.parse(instant) - Date.now();
    await this.page.evaluate((ms) => localStorage.setItem('test/clock-offset', ms), String(offset));
  }

  /** Starts the app again at noon UTC on `day`. */
  async reopenOn(day, path = '/') {
    await this.setClock(`${day}T12:00:00Z`);
    await this.page.goto(path);
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: typeof name === 'string' });
  }

  textbox(name) {
    return this.page.getByRole('textbox', { name, exact: typeof name === 'string' });
  }

  radio(name) {
    return this.page.getByRole('radio', { name, exact: typeof name === 'string' });
  }

  /** Screens under the top one stay in the page, hidden. */
  text(text) {
    return this.page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
  }

  async hold(locator, ms) {
    await locator.hover();
    await this.page.mouse.down();
    await this.page.waitForTimeout(ms);
    await this.page.mouse.up();
  }
}

/** Every test also fails on an uncaught error, or on any request that leaves the app's own address. */
export const test = base.extend({
  journal: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    // A crash that the app's error boundary catches shows only here.
    page.on('console', (message) => /^\w*Error: /.test(message.text()) && faults.push(message.text()));
    await page.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(new Journal(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
