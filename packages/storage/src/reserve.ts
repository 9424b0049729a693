import { RESERVE_FOLDER, slotKey } from './keys';
import type { Disk } from './ports';

// Space held back so that a letter can be opened, and a decision deleted, on a full disk. It is given up a piece at
// a time, because other apps soon take what is freed. The row is for a browser, which limits rows apart from files.

const ROW = { key: slotKey('reserve'), bytes: 16_000 };
const FILES = { names: ['1', '2', '3', '4'], bytes: 250_000 };

/** Rejects where there is no room for all of it. */
export async function fillReserve({ keyValue, files }: Disk): Promise<void> {
  const held = await files.names(RESERVE_FOLDER);
  for (const name of FILES.names) {
    if (!held.includes(name)) await files.writeText(RESERVE_FOLDER, name, ' '.repeat(FILES.bytes));
  }
  if ((await keyValue.getItem(ROW.key)) === null) await keyValue.setItem(ROW.key, ' '.repeat(ROW.bytes));
}

/** For a write that has failed with `error`: frees one piece after another until it goes through. */
export async function retryOnReserve<T>(
  { keyValue, files }: Disk,
  write: () => Promise<T>,
  error: unknown,
): Promise<T> {
  const names = await files.names(RESERVE_FOLDER).catch(() => []);
  const pieces = names.map((name) => () => files.remove(RESERVE_FOLDER, name));
  if (await keyValue.getItem(ROW.key).catch(() => null)) pieces.unshift(() => keyValue.removeItem(ROW.key));

  for (const release of pieces) {
    try {
      await release();
      return await write();
    } catch {
      // The next piece may be enough.
    }
  }
  throw error;
}
