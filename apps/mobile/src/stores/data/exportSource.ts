import { accept, refuse, type Day, type Decision, type Result } from '@journal/core';
import {
  countSealed,
  decisionBlocks,
  isMedia,
  isPhoto,
  keepMedia,
  oldestFirst,
  type Block,
  type ExportWords,
  type MediaBlock,
  type TextBlock,
  type VisibleBlock,
} from '@journal/formats/export';
import { yieldToUi, missingMedia } from '@journal/storage';
import { chunk } from 'es-toolkit/array/chunk';
import type { TFunction } from 'i18next';

import { t } from '@/i18n';
import { exportWords } from '@/i18n/exportWords';
import { clock, disk } from '@/lib/services';

import { currentLimits } from '../billing/entitlementStore';
import { useJournalStore } from '../journal/journalStore';
import { useLibraryStore } from '../library/libraryStore';

const DECISIONS_AT_A_TIME = 100;

export type ExportRefusalCode =
  'needs-pro' | 'nothing-to-export' | 'no-review-days' | 'too-large-to-copy' | 'too-large-to-zip';
export type ExportResult<T> = Result<T, ExportRefusalCode>;
export type OnProgress = (share: number) => void;

/** The journal as it was when an export began. */
export interface ExportSource {
  decisions: Decision[];
  today: Day;
  words: ExportWords;
  /** What the export leaves out. */
  omissions: string[];
  /** Without its extension. */
  fileName: string;
}

export function omissionsOf(say: TFunction, decisions: readonly Decision[], unreadable: number): string[] {
  const counts = [
    ['sealed', countSealed(decisions)],
    ['unreadable', unreadable],
  ] as const;
  return counts.filter(([, count]) => count > 0).map(([what, count]) => say(`formats.${what}`, { count }));
}

/** `ids` narrows the export to those decisions. */
export function exportSource(tier: 'free' | 'rich', ids?: ReadonlySet<string>): ExportResult<ExportSource> {
  if (tier === 'rich' && !currentLimits().richExports) return refuse({ code: 'needs-pro' });
  const { decisions: all, faults } = useJournalStore.getState();
  const decisions = ids ? all.filter(({ id }) => ids.has(id)) : all;
  if (decisions.length === 0) return refuse({ code: 'nothing-to-export' });
  const today = clock.now().day;
  return accept({
    decisions: oldestFirst(decisions),
    today,
    words: exportWords(useLibraryStore.getState().library, today),
    omissions: omissionsOf(t, decisions, ids ? 0 : faults.length),
    fileName: `decision-journal-${today}`,
  });
}

export function coverOf({ decisions, today, words, omissions }: ExportSource): TextBlock[] {
  const notes = [t('formats.summary', { date: words.day(today), count: decisions.length }), ...omissions];
  return [
    { kind: 'cover', text: t('formats.cover') },
    ...notes.map((text): TextBlock => ({ kind: 'note', text })),
  ];
}

/** Visits the decisions a few at a time, so that the screen keeps responding. */
export async function inBatches<T>(
  { decisions }: ExportSource,
  convert: (batch: Decision[], first: boolean) => T | Promise<T>,
  onProgress?: OnProgress,
): Promise<T[]> {
  const batches = chunk(decisions, DECISIONS_AT_A_TIME);
  const converted: T[] = [];
  for (const batch of batches) {
    converted.push(await convert(batch, converted.length === 0));
    onProgress?.(converted.length / batches.length);
    await yieldToUi();
  }
  return converted;
}

/** A photo or voice note whose file is missing gets a note in its place, and never stops the export. */
export async function blocksWithMedia(decision: Decision, words: ExportWords): Promise<Block[]> {
  const blocks = decisionBlocks(decision, words);
  const files = blocks.filter(isMedia).map(({ media }) => media);
  if (files.length === 0) return blocks;
  const missing = await missingMedia(disk.files, decision.id, files);
  return keepMedia(blocks, words, (block): block is MediaBlock => !missing.includes(block.media));
}

/** Each decision as a page can show it. */
export async function visibleBlocks(
  source: ExportSource,
  onProgress?: OnProgress,
): Promise<VisibleBlock[][]> {
  const { words } = source;
  const describe = async (decision: Decision): Promise<VisibleBlock[]> =>
    keepMedia(await blocksWithMedia(decision, words), words, isPhoto);
  return (await inBatches(source, (batch) => Promise.all(batch.map(describe)), onProgress)).flat();
}

export async function readMedia({ decisionId, media }: MediaBlock): Promise<Uint8Array> {
  const bytes = await disk.files.readBytes(decisionId, media.file);
  if (!bytes) throw new Error('A file was removed during the export');
  return bytes;
}
