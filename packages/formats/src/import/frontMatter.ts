import { fieldOf } from './names';
import type { FileField } from '../fileFields';

export interface FrontMatterEntry {
  row: number;
  lastRow: number;
  key: string;
  field: FileField | undefined;
  text: string;
}

/** Each top-level key with the text under it. Values stay text, since each field has its own reader. */
export function frontMatterEntries(block: string): FrontMatterEntry[] {
  const entries: FrontMatterEntry[] = [];
  block.split('\n').forEach((line, index) => {
    if (/^\s*(?:---|\.\.\.)?\s*$/.test(line)) return;
    const open = entries.at(-1);
    if (open && /^[\s-]/.test(line)) {
      open.text = `${open.text}\n${line.trim()}`.trim();
      open.lastRow = index + 1;
    } else {
      const [, key = '', value = line] = /^([^:]+):(.*)$/.exec(line) ?? [];
      const text = value.trim().replace(/^[|>][+-]?$|^(["'])(.*)\1$/, '$2');
      entries.push({ row: index + 1, lastRow: index + 1, key, field: fieldOf(key), text });
    }
  });
  return entries;
}
