import * as v from 'valibot';

import type { Disk } from './ports';
import { guardOf, storedName } from './schemas';
import { openSlot, type SlotSpec } from './slot';

/** A photo or take on its way into a letter's draft, or out of it. */
export interface LooseFile {
  decisionId: string;
  cycleId: string;
  file: string;
}

/** `unsure` keeps the file, and asks again at the next sweep. */
export type MediaUsage = 'used' | 'unused' | 'unsure';

/** Only a file that was noted here can be swept away, so one that has settled in a letter is out of reach. */
interface LooseMedia {
  /** Call it before the file is stored or dropped. On a full disk the note lasts while the app runs. */
  note(files: LooseFile[]): Promise<void>;
  sweep(mediaUsage: (file: LooseFile) => Promise<MediaUsage>): Promise<void>;
}

const LOOSE_MEDIA_SLOT: SlotSpec<LooseFile[]> = {
  name: 'loose-media',
  isValid: guardOf<LooseFile[]>(
    v.array(v.object({ decisionId: storedName, cycleId: storedName, file: storedName })),
  ),
  initial: [],
};

export function openLooseMedia(disk: Disk): LooseMedia {
  const slot = openSlot(disk, LOOSE_MEDIA_SLOT);
  let unwritten: LooseFile[] = [];

  async function note(files: LooseFile[]): Promise<void> {
    const noting = (unwritten = [...unwritten, ...files]);
    if (noting.length === 0) return;
    try {
      await slot.update((held) => [...held, ...noting]);
      unwritten = unwritten.filter((file) => !noting.includes(file));
    } catch {
      // Tried again with the next note or sweep.
    }
  }

  async function settle(loose: LooseFile, verdict: MediaUsage): Promise<boolean> {
    if (verdict !== 'unused') return verdict === 'used';
    // A kill while it was being stored leaves it under a longer name.
    for (const name of await disk.files.names(loose.decisionId))
      if (name.startsWith(loose.file)) await disk.files.remove(loose.decisionId, name);
    return true;
  }

  async function sweep(mediaUsage: (file: LooseFile) => Promise<MediaUsage>): Promise<void> {
    await note([]);
    const settled = new Set<string>();
    for (const loose of [...(await slot.read()), ...unwritten])
      if (await settle(loose, await mediaUsage(loose))) settled.add(loose.file);
    if (settled.size === 0) return;
    unwritten = unwritten.filter(({ file }) => !settled.has(file));
    await slot.update((held) => held.filter(({ file }) => !settled.has(file)));
  }

  return { note, sweep };
}
