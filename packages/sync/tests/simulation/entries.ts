import { fieldsOf, keptFields, mediaOf } from '@journal/core';
import { isEqual } from 'es-toolkit/predicate/isEqual';

// What the ledger expects of each kind of save. `saved` is the decision as its author's device stored it.

export const wordIn = (text = '') => /w\d+w/.exec(text)?.[0];
const familyOf = (cycle) => cycle.id.split('_')[0];
const holds = (value, fields) =>
  Object.entries(fields).every(([name, field]) => isEqual(value?.[name], field));
const termsOf = (decision, cycle) => [cycle.startDate, cycle.dueDate, keptFields(decision, cycle)];

function entry(kind, word, { id }, isInDecision) {
  const isIn = (device) =>
    Boolean(device.records.get(id)?.cycles && isInDecision(device.records.get(id), device));
  return { kind, word, decisionId: id, isIn };
}

export const editEntry = (word, saved, fields) =>
  entry('edit', word, saved, (decision) =>
    [decision, ...decision.rivalEdits.map((edit) => edit.fields)].some((held) =>
      isEqual(fieldsOf(held), fields),
    ),
  );

export function letterEntry(word, saved, cycle, content) {
  const hasMedia = (device) =>
    mediaOf(content).every(
      ({ file }) => Buffer.from(device.disk.folders.get(saved.id)?.get(file) ?? '').toString() === file,
    );
  return entry('letter', word, saved, (decision, device) => {
    const holders = decision.cycles.filter(({ letter }) => isEqual(letter?.content, content));
    return (
      holders.length === 1 &&
      isEqual(termsOf(decision, holders[0]), termsOf(saved, cycle)) &&
      hasMedia(device)
    );
  });
}

export const openingEntry = (word, saved, letterWord) =>
  entry('opening', word, saved, ({ cycles }) =>
    cycles.some(({ letter }) => wordIn(letter?.content.text) === letterWord && letter.state === 'opened'),
  );

/** `cycle` is as the author saw it. Of two reviews after one letter, one moves to a twin without it. */
export const reviewEntry = (word, saved, cycle, fields) =>
  entry('review', word, saved, (decision) =>
    decision.cycles.some(
      (held) =>
        holds(held.review, fields) &&
        isEqual(termsOf(decision, held), termsOf(saved, cycle)) &&
        (!held.letter || !cycle.letter || held.letter.id === cycle.letter.id),
    ),
  );

export const noteEntry = (word, saved, fields) =>
  entry('note', word, saved, ({ notes }) => notes.some((note) => holds(note, fields) && !note.deleted));

export const erasedNoteEntry = (word, saved, note) =>
  entry(
    'erased note',
    word,
    saved,
    ({ notes }) => !notes.some(({ text }) => text === note.text) && notes.some(({ id }) => id === note.id),
  );

/**
 * A new cycle, length or expectation. Of concurrent changes any one may win, but none of the versions that came
 * before this one. `history` maps each version to its terms and to the version that it was made from.
 */
export function termsEntry(word, saved, cycle, from, history) {
  const versionOf = (held) => familyOf(held) + JSON.stringify(held.revision);
  const earlier = from ? [versionOf(from), ...history.get(versionOf(from)).earlier] : [];
  history.set(versionOf(cycle), { terms: termsOf(saved, cycle), earlier });
  return entry('terms', word, saved, (decision) => {
    if (decision.removedCycleIds.some((id) => id.startsWith(familyOf(cycle)))) return true;
    const held = decision.cycles.find(({ id }) => id === familyOf(cycle));
    return (
      held &&
      !earlier.includes(versionOf(held)) &&
      isEqual(termsOf(decision, held), history.get(versionOf(held)).terms)
    );
  });
}

export const removedCycleEntry = (word, saved, cycle) =>
  entry('removed cycle', word, saved, ({ cycles }) =>
    cycles.every((held) => familyOf(held) !== familyOf(cycle) || held.letter || held.review),
  );

export const deleteEntry = (word, id) => ({
  kind: 'delete',
  word,
  decisionId: id,
  isIn: (device) => device.view().deletedIds.has(id),
});

/** An edit that lost to another is kept under its name with a number. A delete wins over any edit. */
export const libraryEntry = (word, shelf, { id, name, presetFields }) => ({
  kind: shelf,
  word,
  isIn: ({ library }) =>
    library[shelf].some((item) =>
      item.deleted ? item.id === id : item.name.startsWith(name) && isEqual(item.presetFields, presetFields),
    ),
});

export const erasedItemEntry = (word, shelf, id) => ({
  kind: `erased ${shelf}`,
  word,
  isIn: ({ library }) => library[shelf].some((item) => item.id === id && item.deleted),
});
