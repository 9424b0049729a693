import { versionOf } from '@journal/storage';

import { byteLength, unpack, type PartFile } from './cloudFormat';
import type { Part } from './parts';
import { tryCall, type Pass } from './pass';
import { CloudError } from './ports';

export interface IntactFile {
  kind: 'intact';
  file: PartFile;
  content: object;
  version: number;
  refused: unknown[];
}

export type ReadFile =
  | IntactFile
  /** Not read, because it is the file that this part last equalled. */
  | { kind: 'remembered'; file: PartFile; content: object }
  /** Read to its listed size, so the cloud's own copy is the damaged one. */
  | { kind: 'damaged'; file: PartFile; text: string }
  /** `pending` has not reached this device yet, or has gone since the listing. */
  | { kind: 'newer' | 'pending' | 'failed'; file: PartFile };

const READ_ATTEMPTS = 2;

async function readWhole({ cloud, cache }: Pass, part: Part, file: PartFile): Promise<ReadFile> {
  for (let attempt = 0; attempt < READ_ATTEMPTS; attempt++) {
    const text = await cloud.read(file.name);
    if (text === null) return { kind: 'pending', file };
    const body = unpack(text, versionOf(part.format));
    if (body === 'newer') {
      cache.newerFiles.add(file.name);
      return { kind: 'newer', file };
    }
    if (body !== 'damaged') {
      return { kind: 'intact', file, version: body.version, ...part.open(body.version, body.stored) };
    }
    if (byteLength(text) >= file.bytes) return { kind: 'damaged', file, text };
  }
  throw new CloudError('unreachable');
}

export async function readPartFile(pass: Pass, part: Part, file: PartFile): Promise<ReadFile> {
  if (pass.cache.newerFiles.has(file.name)) return { kind: 'newer', file };
  const last = pass.cache.lastSynced.get(part.name);
  if (
    last?.name === file.name &&
    file.summary !== part.summary &&
    part.contains(part.inMemory, last.content)
  ) {
    return { kind: 'remembered', file, content: last.content };
  }
  const read = await tryCall(pass, part.name, () => readWhole(pass, part, file));
  await pass.pace();
  return read ?? { kind: 'failed', file };
}
