import { compareText } from '@journal/core';
import { chunksOf } from '@journal/storage';

import { idsWithContentIn, pack, partName, unpack, type PartFile } from './cloudFormat';
import { groupBy } from './merge/versions';
import { surveyParts, type Part } from './parts';
import { isStored, send, type Pass } from './pass';
import { EMPTY_SUMMARY } from './summaries';

const PARTS_AT_ONCE = 8;

interface Exchange {
  name: string;
  part: Part;
  files: PartFile[];
  /** The files that were read whole in this pass. */
  intact: Map<PartFile, object>;
  damaged: boolean;
}

/** Whether the cloud's own copy, not just a short read of it, is the damaged one and holds a deleted decision. */
function keepsDeleted({ local }: Pass, file: PartFile, text: string): boolean {
  const { deletedIds } = local.view();
  const whole = new TextEncoder().encode(text).length >= file.bytes;
  return whole && idsWithContentIn(text).some((id) => deletedIds.has(id));
}

async function fetchFiles(pass: Pass, exchange: Exchange, absorbed: Set<string>): Promise<void> {
  const { part, files, intact } = exchange;
  for (const file of files) {
    const current = file.summary === part.summary;
    if (absorbed.has(file.name) && !current) continue;
    const text = await pass.cloud.read(file.name);
    await pass.pace();
    if (text === null) {
      pass.backlog.receiving = true;
      continue;
    }
    const content = unpack(part.format, text);
    if (content === 'newer') pass.backlog.newerFiles++;
    else if (content !== 'damaged') intact.set(file, content);
    // This device has what the file should hold, so it is simply replaced.
    else if (current || file.deviceId === pass.local.deviceId) absorbed.add(file.name);
    else if (keepsDeleted(pass, file, text)) await pass.cloud.remove(file.name);
    else {
      exchange.damaged = true;
      pass.backlog.damagedFiles++;
    }
  }
}

async function absorbFiles(pass: Pass, { part, intact }: Exchange, absorbed: Set<string>): Promise<void> {
  for (const [file, content] of intact) {
    await part.absorb(content).then(
      () => absorbed.add(file.name),
      () => (pass.backlog.unsaved = true),
    );
    await pass.pace();
  }
}

/** Sees that one file holds all that this device has. Only once that is stored do the files within it go. */
async function publish(pass: Pass, exchange: Exchange, absorbed: Set<string>): Promise<void> {
  const { summary, content } = await exchange.part.load();
  // An empty file beside a damaged one makes the device that has the content look again, and rewrite it.
  if (summary === EMPTY_SUMMARY && !exchange.damaged) return;

  // Of equal files every device keeps the same one, or two could each remove the other's.
  const [equal] = [...exchange.intact.keys()]
    .filter((file) => file.summary === summary)
    .sort((a, b) => compareText(a.name, b.name));
  const kept = equal?.name ?? partName(exchange.name, summary, pass.local.deviceId);
  absorbed.add(kept);
  const stored = equal
    ? isStored(pass, equal.state)
    : await send(pass, () => pass.cloud.write(kept, pack(exchange.part.format, content)));
  if (!stored) return;
  for (const { name } of exchange.files)
    if (name !== kept && absorbed.has(name)) await pass.cloud.remove(name);
}

/** `absorbed` names the files whose whole content this device is known to hold. */
export async function exchangeParts(pass: Pass, listed: PartFile[], absorbed: Set<string>): Promise<void> {
  const filesByPart = groupBy(listed, ({ part }) => part);
  const exchanges: Exchange[] = [];
  for (const [name, part] of await surveyParts(pass.local, filesByPart.keys(), pass.pace)) {
    const files: PartFile[] = filesByPart.get(name) ?? [];
    const [only] = files;
    if (files.length === 1 && only?.summary === part.summary) {
      absorbed.add(only.name);
      isStored(pass, only.state);
    } else exchanges.push({ name, part, files, intact: new Map(), damaged: false });
  }

  for (const batch of chunksOf(exchanges, PARTS_AT_ONCE)) {
    await Promise.all(batch.map((exchange) => fetchFiles(pass, exchange, absorbed)));
    if (batch.some(({ intact }) => intact.size > 0)) {
      await pass.local.inBulk(async () => {
        for (const exchange of batch) await absorbFiles(pass, exchange, absorbed);
      });
    }
    for (const exchange of batch) {
      await publish(pass, exchange, absorbed);
      exchange.intact.clear();
      await pass.pace();
    }
  }
}
