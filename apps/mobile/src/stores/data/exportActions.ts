import { accept, byUrgency, cycleEntries, refuse } from '@journal/core';
import {
  csvRows,
  decisionBlocks,
  imagePages,
  isPhoto,
  joinBytes,
  keepPhotos,
  pdfParts,
  photoPath,
  writeHtml,
  writeIcs,
  writeImportCsv,
  writeMarkdown,
  writeZip,
  ZIP_LIMITS,
  type Block,
  type PhotoBlock,
  type WriteBytes,
} from '@journal/formats/export';

import { t } from '@/i18n';
import { clock } from '@/lib/services';

import {
  blocksWithPhotos,
  coverOf,
  exportSource,
  inBatches,
  readPhoto,
  type ExportResult,
  type ExportSource,
  type OnProgress,
} from './exportSource';
import { useJournalStore } from '../journal/journalStore';

/** Android passes the clipboard through a buffer of 1 MB, two bytes to a character. */
const MOST_COPIED_CHARACTERS = 400_000;

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PdfPart {
  name: string;
  html(): Promise<string>;
}

export interface LongImage {
  fileName: string;
  pages: Block[][];
}

export interface ZipFile {
  name: string;
  /** Call it once: it lets go of what it has written. */
  fill(write: WriteBytes): Promise<void>;
}

async function withSource<T>(
  tier: 'free' | 'rich',
  make: (source: ExportSource) => Promise<ExportResult<T>>,
): Promise<ExportResult<T>> {
  const source = exportSource(tier);
  return source.ok ? make(source.value) : source;
}

async function eachWithPhotos(source: ExportSource, onProgress?: OnProgress): Promise<Block[][]> {
  const describe = (batch: ExportSource['decisions']): Promise<Block[][]> =>
    Promise.all(batch.map((decision) => blocksWithPhotos(decision, source.words)));
  return (await inBatches(source, describe, onProgress)).flat();
}

export function sampleImportFile(): TextFile {
  const sample = t('formats.sample', { returnObjects: true });
  const text = writeImportCsv([{ ...sample, options: sample.options.split('|'), cycleDays: 90 }]);
  return { name: 'decision-journal-sample.csv', mimeType: 'text/csv', text };
}

export function exportIcs(): ExportResult<TextFile> {
  const waiting = cycleEntries(useJournalStore.getState().decisions, ({ review }) => !review).sort(byUrgency);
  if (waiting.length === 0) return refuse({ code: 'no-review-days' });
  const text = writeIcs(
    waiting.map(({ cycle }) => cycle),
    t('decision.cycle.stops.due'),
    clock.now().instant,
  );
  return accept({ name: 'review-days.ics', mimeType: 'text/calendar', text });
}

export function exportMarkdown(onProgress?: OnProgress): Promise<ExportResult<TextFile>> {
  return withSource('free', async (source) => {
    const { words, fileName } = source;
    const pieces = await inBatches(
      source,
      (batch) =>
        writeMarkdown(
          keepPhotos(
            batch.flatMap((each) => decisionBlocks(each, words)),
            words,
            () => false,
          ),
        ),
      onProgress,
    );
    const text = writeMarkdown(coverOf(source)) + pieces.join('');
    return accept({ name: `${fileName}.md`, mimeType: 'text/markdown', text });
  });
}

export async function markdownToCopy(onProgress?: OnProgress): Promise<ExportResult<string>> {
  const file = await exportMarkdown(onProgress);
  if (!file.ok) return file;
  const { text } = file.value;
  return text.length > MOST_COPIED_CHARACTERS ? refuse({ code: 'too-large-to-copy' }) : accept(text);
}

export function exportCsv(onProgress?: OnProgress): Promise<ExportResult<TextFile>> {
  return withSource('rich', async (source) => {
    const { words, today, omissions, fileName } = source;
    const pieces = await inBatches(
      source,
      (batch, first) => csvRows(batch, words, today, first ? { note: omissions.join(' ') } : null),
      onProgress,
    );
    return accept({ name: `${fileName}.csv`, mimeType: 'text/csv', text: pieces.join('') });
  });
}

export function exportPdf(onProgress?: OnProgress): Promise<ExportResult<PdfPart[]>> {
  return withSource('rich', async (source) => {
    const parts = pdfParts(await eachWithPhotos(source, onProgress));
    return accept(
      parts.map((blocks, index) => {
        const text = t('data.export.part', { number: index + 1, total: parts.length });
        const cover = coverOf(source).concat(parts.length > 1 ? [{ kind: 'note', text }] : []);
        return {
          name: `${source.fileName}${parts.length > 1 ? `-${index + 1}` : ''}.pdf`,
          html: () => writeHtml(cover.concat(blocks), source.words.language, readPhoto),
        };
      }),
    );
  });
}

export function exportLongImage(onProgress?: OnProgress): Promise<ExportResult<LongImage>> {
  return withSource('rich', async (source) => {
    const blocks = coverOf(source).concat((await eachWithPhotos(source, onProgress)).flat());
    return accept({ fileName: source.fileName, pages: imagePages(blocks) });
  });
}

export function exportZip(onProgress?: OnProgress): Promise<ExportResult<ZipFile>> {
  return withSource('rich', async (source) => {
    const encode = (blocks: Block[]): Uint8Array => new TextEncoder().encode(writeMarkdown(blocks));
    const markdown = [encode(coverOf(source))];
    const photos = new Map<string, PhotoBlock>();
    await inBatches(source, async (batch) => {
      const blocks = (await Promise.all(batch.map((each) => blocksWithPhotos(each, source.words)))).flat();
      markdown.push(encode(blocks));
      for (const block of blocks.filter(isPhoto)) photos.set(photoPath(block), block);
    });
    const sizes = [
      ...markdown.map(({ length }) => length),
      ...[...photos.values()].map(({ photo }) => photo.bytes),
    ];
    if (sizes.reduce((sum, size) => sum + size) > ZIP_LIMITS.bytes || photos.size >= ZIP_LIMITS.entries) {
      return refuse({ code: 'too-large-to-zip' });
    }

    const entries = [
      { name: `${source.fileName}.md`, read: () => Promise.resolve(joinBytes(markdown.splice(0))) },
      ...[...photos].map(([name, block], index) => ({
        name,
        read: () => {
          onProgress?.((index + 1) / photos.size);
          return readPhoto(block);
        },
      })),
    ];
    return accept({ name: `${source.fileName}.zip`, fill: (write) => writeZip(entries, write) });
  });
}
