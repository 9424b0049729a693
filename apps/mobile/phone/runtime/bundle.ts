import { Script } from 'node:vm';

import { memoize } from 'es-toolkit/function/memoize';

import { find, read } from '../../scripts/checks/project';
import type { Platform } from '../../tests/support/native/device';

export function bundleSource(platform: Platform): string {
  const [path] = find(`dist/_expo/static/js/${platform}/*.js`);
  if (!path) throw new Error(`There is no ${platform} bundle in apps/mobile/dist. Run make phone.`);
  return read(path);
}

export const compile = (source: string): Script => new Script(source, { filename: 'bundle.js' });

/** The release bundle, as `make build` exported it. */
export const releaseBundle = memoize((platform: Platform): Script => compile(bundleSource(platform)));
