import { EMPTY_LIBRARY, type Library, type Result } from '@journal/core';
import { LIBRARY_SLOT, openSlot } from '@journal/storage';
import { create } from 'zustand';

import { disk } from '@/lib/services';

import { attempt } from '../attempt';

interface LibraryState {
  library: Library;
}

const slot = openSlot(disk, LIBRARY_SLOT);

export const useLibraryStore = create<LibraryState>(() => ({ library: EMPTY_LIBRARY }));

export async function loadLibrary(): Promise<void> {
  useLibraryStore.setState({ library: await slot.read() });
}

export function changeLibrary<Code extends string>(
  rule: (library: Library) => Result<Library, Code>,
): Promise<Result<Library, Code> | Result<never>> {
  return attempt(async () => {
    let outcome!: Result<Library, Code>;
    const library = await slot.update((current) => {
      outcome = rule(current);
      return outcome.ok ? outcome.value : current;
    });
    useLibraryStore.setState({ library });
    return outcome;
  });
}
