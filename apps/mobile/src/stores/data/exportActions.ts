import { accept, byUrgency, cycleEntries, refuse, type Decision } from '@journal/core';
import {
  csvRows,
  decisionBlocks,
  imagePages,
  isMedia,
  joinBytes,
  keepMedia,
  mediaPath,
  pdfParts,
  writeHtml,
  writeIcs,
  writeImportCsv,
  writeMarkdown,
  writeZip,
  ZIP_LIMITS,
  type Block,
  type MediaBlock,
  type VisibleBlock,
  type WriteBytes,
} from '@journal/formats/export';

import { t } from '@/i18n';
import { clock } from '@/lib/services';

import {
  blocksWithMedia,
  coverOf,
  exportSource,
  inBatches,
  readMedia,
  visibleBlocks,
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
  pages: VisibleBlock[][];
}

export interface ZipFile {
  name: string;
  /** Call it once: it frees each entry after writing it. */
  fill(write: WriteBytes): Promise<void>;
}

async function withSource<T>(
  tier: 'free' | 'rich',
  make: (source: ExportSource) => Promise<ExportResult<T>>,
  ids?: ReadonlySet<string>,
): Promise<ExportResult<T>> {
  const source = exportSource(tier, ids);
  return source.ok ? make(source.value) : source;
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
    const none = (_: MediaBlock): _ is never => false;
    const write = (decision: Decision): string =>
      writeMarkdown(keepMedia(decisionBlocks(decision, words), words, none));
    const pieces = await inBatches(source, (batch) => batch.map(write).join(''), onProgress);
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
    const parts = pdfParts(await visibleBlocks(source, onProgress));
    return accept(
      parts.map((blocks, index) => {
        const text = t('data.export.part', { number: index + 1, total: parts.length });
        const cover = coverOf(source).concat(parts.length > 1 ? [{ kind: 'note', text }] : []);
        return {
          name: `${source.fileName}${parts.length > 1 ? `-${index + 1}` : ''}.pdf`,
          html: () => writeHtml([...cover, ...blocks], source.words.language, readMedia),
        };
      }),
    );
  });
}

/** Of the decisions with these ids, or of all. */
export function exportLongImage(
  onProgress?: OnProgress,
  ids?: ReadonlySet<string>,
): Promise<ExportResult<LongImage>> {
  const draw = async (source: ExportSource): Promise<ExportResult<LongImage>> => {
    const blocks = [...coverOf(source), ...(await visibleBlocks(source, onProgress)).flat()];
    return accept({ fileName: source.fileName, pages: imagePages(blocks) });
  };
  return withSource('rich', draw, ids);
}

/** A share sheet takes one file, so all pages go as one archive. Each is drawn when its turn comes. */
export function zipOfPages(
  { fileName, pages }: LongImage,
  draw: (number: number) => Promise<Uint8Array>,
): ZipFile {
  const digits = String(pages.length).length;
  const entries = pages.map((_, index) => ({
    name: `${fileName}-${String(index + 1).padStart(digits, '0')}.png`,
    read: () => draw(index + 1),
  }));
  return { name: `${fileName}-pages.zip`, fill: (write) => writeZip(entries, clock.now(), write) };
}

export function exportZip(onProgress?: OnProgress): Promise<ExportResult<ZipFile>> {
  return withSource('rich', async (source) => {
    const encode = (blocks: Block[]): Uint8Array => new TextEncoder().encode(writeMarkdown(blocks));
    const markdown = [encode(coverOf(source))];
    const files = new Map<string, MediaBlock>();
    await inBatches(source, async (batch) => {
      const blocks = (await Promise.all(batch.map((each) => blocksWithMedia(each, source.words)))).flat();
      markdown.push(encode(blocks));
      for (const block of blocks.filter(isMedia)) files.set(mediaPath(block), block);
    });
    const sizes = [
      ...markdown.map(({ length }) => length),
      ...[...files.values()].map(({ media }) => media.bytes),
    ];
    if (sizes.reduce((sum, size) => sum + size) > ZIP_LIMITS.bytes || files.size >= ZIP_LIMITS.entries) {
      return refuse({ code: 'too-large-to-zip' });
    }

    const entries = [
      { name: `${source.fileName}.md`, read: () => Promise.resolve(joinBytes(markdown.splice(0))) },
      ...[...files].map(([name, block], index) => ({
        name,
        read: () => {
          onProgress?.((index + 1) / files.size);
          return readMedia(block);
        },
      })),
    ];
    return accept({ name: `${source.fileName}.zip`, fill: (write) => writeZip(entries, clock.now(), write) });
  });
}
