import { mediaOf } from '@journal/core';
import { buildDecision } from '@journal/core/testing';

import { editEntry, letterEntry, termsEntry } from './entries';
import { fieldsSaying, letterSaying } from './samples';
import { mediaName, packStored, partName, partOf } from '../../src/cloudFormat';
import { recordDigest, summarize } from '../../src/summaries';
import { inFormat1, upgrade } from '../support/journals';

export const REFUSED_TITLE = 'Longer than this release allows. '.repeat(5);

/** Leaves what a phone on release 1.0 synced before it was lost: a sealed letter, and perhaps a refused record. */
export function seedFormat1({ cloud, ledger, newId, newWord, termsHistory }, id, refusedId) {
  const [word, letterWord] = [newWord(), newWord()];
  const fields = { ...fieldsSaying(word, '2027-01-06'), decidedOn: null };
  const content = letterSaying(letterWord);
  const stored = inFormat1(buildDecision({ id, ...fields, letter: content }, newId));
  const refused = refusedId
    ? [{ ...inFormat1(buildDecision({ id: refusedId }, newId)), title: REFUSED_TITLE }]
    : [];
  const records = [stored, ...refused];
  const summary = summarize(records.map((record) => recordDigest(upgrade(record))));
  cloud.files.set(partName(partOf(id), summary, 'old'), Buffer.from(packStored(1, records)));
  for (const { file } of mediaOf(content)) cloud.files.set(mediaName(id, file, 'old'), Buffer.from(file));

  const saved = upgrade(stored);
  const [cycle] = saved.cycles;
  ledger.letters.set(letterWord, cycle.dueDate);
  ledger.add(null, editEntry(word, saved, fields));
  ledger.add(null, letterEntry(letterWord, saved, cycle, content));
  ledger.add(null, termsEntry(newWord(), saved, cycle, null, termsHistory));
}
