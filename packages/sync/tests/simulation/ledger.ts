/**
 * Everything that users saved, kept without the help of the code under test. An entry has a `word`, the
 * `decisionId` that it belongs to, and `isIn(device)`, which tells whether it can be read there in full.
 */
export class Ledger {
  entries = [];
  byWord = new Map();
  /** Decisions that a user deleted, whether or not that reached the cloud. */
  deletedIds = new Set();
  /** The words of every sealed letter, and of those that a user opened. */
  letters = new Map();
  opened = new Set();

  /** `replaces` is the word that its author had before their eyes, and meant to replace or delete. */
  add(phone, { replaces, ...fields }) {
    const entry = { ...fields, replacedBy: [], synced: false, destroyed: false };
    this.entries.push(entry);
    this.byWord.set(entry.word, entry);
    this.byWord.get(replaces)?.replacedBy.push(entry);
    if (phone) phone.unsynced.add(entry);
    else entry.synced = true;
    return entry;
  }

  /** A sync said that it was done with these. */
  markSynced(phone, entries) {
    for (const entry of entries) {
      Object.assign(entry, { synced: true, destroyed: false });
      phone.unsynced.delete(entry);
    }
  }

  /** The phone has lost whatever `survives` does not pick. What had been synced is owed all the same. */
  markDestroyed(phone, survives = () => false) {
    for (const entry of [...phone.unsynced].filter((each) => !survives(each))) {
      entry.destroyed = true;
      phone.unsynced.delete(entry);
    }
  }

  /** Describes each entry that `isOwed` picks, and that neither is on the device nor was replaced by one that is. */
  missingFrom(device, isOwed) {
    const isAccountedFor = (entry) => entry.isIn(device) || entry.replacedBy.some(isAccountedFor);
    return this.entries
      .filter((entry) => isOwed(entry) && (entry.kind === 'delete' || !this.deletedIds.has(entry.decisionId)))
      .filter((entry) => !isAccountedFor(entry))
      .map(({ kind, word, decisionId }) => `${kind} ${word} of ${decisionId}`);
  }

  /** The letters that the device shows although nobody opened them. */
  shownEarlyOn(device) {
    const shown = JSON.stringify(device.view().decisions);
    return [...this.letters.keys()].filter((word) => !this.opened.has(word) && shown.includes(word));
  }
}
