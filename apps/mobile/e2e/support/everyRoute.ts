import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import type { Language } from '@journal/core';
import { contextOn } from '@journal/core/testing';

import { buildSampleJournal } from '../../src/dev/sampleJournal';

/** The development sample as of 6 January 2027, with the cycle that each route under /cycle can show. */
export function livedInJournal(language: Language = 'en') {
  const decisions = buildSampleJournal(language, contextOn('2027-01-06'));
  const [ready, overdue, sealed, unwritten, reviewed] = decisions.map((decision) => decision.cycles[0]?.id);
  return {
    decisions,
    cycleFor: {
      ritual: ready,
      review: overdue,
      share: sealed,
      compose: unwritten,
      draft: sealed,
      letter: reviewed,
    },
  };
}

/** An address for each route file, so that a new screen cannot be left out. */
export function everyRoute({ decisions, cycleFor }: ReturnType<typeof livedInJournal>): string[] {
  const idFor = (path: string): string =>
    Object.entries(cycleFor).find(([page]) => path.endsWith(`/${page}`))?.[1] ?? decisions[0]?.id ?? '';

  return readdirSync(join(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) =>
      `/${file.replaceAll(sep, '/')}`
        .replace('/(tabs)', '')
        .replace('[period]', '2026')
        .replace(/(\/index)?\.tsx$/, ''),
    )
    .map((path) => path.replace('[id]', idFor(path)) || '/')
    .sort();
}
