type Listener = (...payload: unknown[]) => void;

/** The base classes that expo-modules-core installs from C++. */
export class EventEmitter {
  readonly #listeners = new Map<string, Set<Listener>>();

  addListener(event: string, listener: Listener): { remove(): void } {
    this.#listeners.set(event, (this.#listeners.get(event) ?? new Set()).add(listener));
    return { remove: () => this.removeListener(event, listener) };
  }

  removeListener(event: string, listener: Listener): void {
    this.#listeners.get(event)?.delete(listener);
  }

  removeAllListeners(event: string): void {
    this.#listeners.delete(event);
  }

  listenerCount(event: string): number {
    return this.#listeners.get(event)?.size ?? 0;
  }

  emit(event: string, ...payload: unknown[]): void {
    for (const listener of [...(this.#listeners.get(event) ?? [])]) listener(...payload);
  }
}

export class SharedObject extends EventEmitter {
  released = false;

  release(): void {
    this.released = true;
  }

  assertAlive(): void {
    if (this.released) throw new Error('Cannot use shared object that was already released');
  }
}
