import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';

import type { PartFile } from './cloudFormat';
import type { Part } from './parts';
import type { Pass } from './pass';
import { isChecked, markChecked, publishPart } from './publishPart';
import { readPartFile, type ReadFile } from './readPartFile';
import { isUnfinishedUpload } from './uploads';

const PARTS_AT_ONCE = 8;

interface Exchange {
  part: Part;
  files: PartFile[];
  /** This device's own uploads that stopped short. They are replaced without being read. */
  unfinished: PartFile[];
}

async function readFiles(pass: Pass, { part, files }: Exchange): Promise<ReadFile[]> {
  const read: ReadFile[] = [];
  for (const file of files) read.push(await readPartFile(pass, part, file));
  return read;
}

async function exchangeBatch(pass: Pass, batch: Exchange[]): Promise<void> {
  const fetched = await Promise.all(
    batch.map(async (exchange) => ({ ...exchange, read: await readFiles(pass, exchange) })),
  );
  const arrivals = fetched.flatMap(({ part, read }) =>
    read.flatMap((file) => (file.kind === 'intact' ? { part, content: file.content } : [])),
  );
  if (arrivals.length > 0) {
    await pass.local.inBulk(async () => {
      for (const { part, content } of arrivals) {
        await part.absorb(content);
        await pass.pace();
      }
    });
  }
  for (const { part, read, unfinished } of fetched) {
    await publishPart(pass, part, read, unfinished);
    await pass.pace();
  }
}

/** Merges each part that differs from the cloud, and leaves one file that holds it all. */
export async function exchangeParts(pass: Pass, parts: Part[], listed: PartFile[]): Promise<void> {
  const listedByPart = new Map(Object.entries(groupBy(listed, ({ part }) => part)));
  const exchanges: Exchange[] = [];
  for (const part of parts) {
    const all = listedByPart.get(part.name) ?? [];
    const unfinished = all.filter((file) => isUnfinishedUpload(pass, file));
    // Drive creates an empty file before each upload. It holds nothing, and another device may still be filling it.
    const files = all.filter((file) => file.bytes > 0 && !unfinished.includes(file));
    const [only] = files;
    if (only && files.length + unfinished.length === 1 && isChecked(pass, part, only)) {
      markChecked(pass, part, part.summary, only);
    } else exchanges.push({ part, files, unfinished });
  }
  for (const batch of chunk(exchanges, PARTS_AT_ONCE)) await exchangeBatch(pass, batch);
}
