import { conceal, isTombstone, type Decision, type JournalRecord } from '@journal/core';

/** Finds a decision by its own id or a cycle's, so that no tap or save has to search the journal. */
export class JournalIndex {
  private readonly owners = new Map<string, Decision>();

  get(id: string): Decision | undefined {
    return this.owners.get(id);
  }

  /** Takes the record in place of what was held for it, and gives back what screens may see. */
  put(record: JournalRecord): Decision | null {
    const held = this.owners.get(record.id);
    if (held) for (const { id } of [held, ...held.cycles]) this.owners.delete(id);
    if (isTombstone(record)) return null;

    const decision = conceal(record);
    this.owners.set(decision.id, decision);
    for (const { id } of decision.cycles) this.owners.set(id, decision);
    return decision;
  }
}
