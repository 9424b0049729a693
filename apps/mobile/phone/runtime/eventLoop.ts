import { setImmediate as nextTurn } from 'node:timers/promises';

interface Task {
  id: number;
  at: number;
  run(): void;
}

/** More tasks than this with no time passing is an endless loop. */
const MOST_TASKS_AT_ONCE = 500_000;

/** One run's tasks, on a clock that moves only when a test waits. Promises settle between tasks. */
export class EventLoop {
  /** Milliseconds since the app started. */
  elapsed = 0;
  /** Soonest first. */
  private tasks: Task[] = [];
  private lastId = 0;
  private stopped = false;

  constructor(private readonly onError: (error: unknown) => void) {}

  after(ms: number, run: () => void, id = ++this.lastId): number {
    if (this.stopped) return id;
    const at = this.elapsed + Math.max(0, ms || 0);
    this.tasks.splice(this.tasks.findLastIndex((task) => task.at <= at) + 1, 0, { id, at, run });
    return id;
  }

  every(ms: number, run: () => void): number {
    const id = ++this.lastId;
    const repeat = (): void => {
      this.after(Math.max(1, ms), repeat, id);
      run();
    };
    return this.after(ms, repeat, id);
  }

  cancel(id: number): void {
    this.tasks = this.tasks.filter((task) => task.id !== id);
  }

  /** Runs what falls due within `ms`, or only until `isDone`, which is asked after every task. */
  async advance(ms: number, isDone = (): boolean => false): Promise<void> {
    const end = this.elapsed + ms;
    for (let inOneInstant = 0; inOneInstant < MOST_TASKS_AT_ONCE; inOneInstant++) {
      await nextTurn();
      if (isDone()) return;
      const task = this.tasks[0];
      if (!task || task.at > end) return void (this.elapsed = end);
      this.tasks.shift();
      if (task.at > this.elapsed) inOneInstant = 0;
      this.elapsed = task.at;
      try {
        task.run();
      } catch (error) {
        this.onError(error);
      }
    }
    throw new Error('The app never came to rest');
  }

  /** As when the process is killed: nothing that was under way happens. */
  stop(): void {
    this.stopped = true;
    this.tasks = [];
  }
}
