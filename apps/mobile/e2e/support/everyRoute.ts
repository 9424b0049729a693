import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import { contextOn } from '@journal/core/testing';

import { buildSampleJournal } from '../../src/dev/sampleJournal';

/** The development sample as of 6 January 2027, with the cycle that each route under /cycle can show. */
export function livedInJournal(language = 'en') {
  const decisions = buildSampleJournal(language, contextOn('2027-01-06'));
  const [ready, overdue, sealed, unwritten, reviewed] = decisions.map((decision) => decision.cycles[0].id);
  return {
    decisions,
    cycleFor: { ritual: ready, review: overdue, share: sealed, compose: unwritten, letter: reviewed },
  };
}

/** An address for each route file, so that a new screen cannot be left out. */
export function everyRoute({ decisions, cycleFor }) {
  return readdirSync(join(__dirname, '../../app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) =>
      `/${file.replaceAll(sep, '/')}`
        .replace('/(tabs)', '')
        .replace('[period]', '2026')
        .replace(/(\/index)?\.tsx$/, ''),
    )
    .map((path) => path.replace('[id]', cycleFor[path.split('/').at(-1)] ?? decisions[0].id) || '/')
    .sort();
}
