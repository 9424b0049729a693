import type { Clock } from '../ports';
import type { WallTime } from '../reminders/quietHours';
import {
  reminderId,
  type ReminderKind,
  type ReminderPermission,
  type Reminders,
  type ReminderWords,
  type Scheduled,
} from '../reminders/reminderPort';

interface HeldReminder extends ReminderWords {
  cycleId: string | null;
  fireAt: WallTime;
  kind: ReminderKind;
}

/** Keeps reminders in a list, and fires them when asked after the clock has moved. */
export class MemoryReminders implements Reminders {
  readonly worksWhileClosed = true;
  readonly pending = new Map<string, HeldReminder>();
  readonly delivered: HeldReminder[] = [];
  state: ReminderPermission = 'granted';
  /** What the user will say to the system's prompt. */
  answer: ReminderPermission = 'granted';
  private listener: ((cycleId: string | null) => void) | null = null;
  private launchTap: { cycleId: string | null } | null = null;

  constructor(private readonly clock: Clock) {}

  async schedule(
    cycleId: string | null,
    fireAt: WallTime,
    kind: ReminderKind,
    words: ReminderWords,
  ): Promise<Scheduled> {
    if (this.state !== 'granted') return { status: 'denied' };
    const id = reminderId(fireAt);
    this.pending.set(id, { cycleId, fireAt, kind, ...words });
    return { status: 'scheduled', id };
  }

  async cancel(ids: string[]): Promise<void> {
    for (const id of ids) this.pending.delete(id);
  }

  async permission(): Promise<ReminderPermission> {
    return this.state;
  }

  async requestPermission(): Promise<ReminderPermission> {
    if (this.state === 'undetermined') this.state = this.answer;
    return this.state;
  }

  async pendingIds(): Promise<string[]> {
    return [...this.pending.keys()];
  }

  async sendNow(words: ReminderWords): Promise<void> {
    this.delivered.push({ cycleId: null, fireAt: this.clock.now(), kind: 'test', ...words });
  }

  onTap(listener: (cycleId: string | null) => void): () => void {
    this.listener = listener;
    if (this.launchTap) listener(this.launchTap.cycleId);
    this.launchTap = null;
    return () => {
      this.listener = null;
    };
  }

  tap(cycleId: string | null): void {
    if (this.listener) this.listener(cycleId);
    else this.launchTap = { cycleId };
  }

  reset(): void {
    this.pending.clear();
    this.delivered.length = 0;
    this.state = this.answer = 'granted';
    this.launchTap = null;
  }

  fireDue(): HeldReminder[] {
    const nowId = reminderId(this.clock.now());
    const due = [...this.pending].filter(([id]) => id <= nowId);
    for (const [id, reminder] of due) {
      this.pending.delete(id);
      this.delivered.push(reminder);
    }
    return due.map(([, reminder]) => reminder);
  }
}
