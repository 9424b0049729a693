import { accept, refuse, type Day, type Decision, type Result } from '@journal/core';
import {
  countSealed,
  decisionBlocks,
  isPhoto,
  keepPhotos,
  oldestFirst,
  type Block,
  type ExportWords,
  type PhotoBlock,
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

export function exportSource(tier: 'free' | 'rich'): ExportResult<ExportSource> {
  if (tier === 'rich' && !currentLimits().richExports) return refuse({ code: 'needs-pro' });
  const { decisions, faults } = useJournalStore.getState();
  if (decisions.length === 0) return refuse({ code: 'nothing-to-export' });
  const today = clock.now().day;
  return accept({
    decisions: oldestFirst(decisions),
    today,
    words: exportWords(useLibraryStore.getState().library, today),
    omissions: omissionsOf(t, decisions, faults.length),
    fileName: `decision-journal-${today}`,
  });
}

export function coverOf({ decisions, today, words, omissions }: ExportSource): Block[] {
  const notes = [t('formats.summary', { date: words.day(today), count: decisions.length }), ...omissions];
  return [
    { kind: 'cover', text: t('formats.cover') },
    ...notes.map((text): Block => ({ kind: 'note', text })),
  ];
}

/** Visits the decisions a few at a time, so that the screen stays alive. */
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

/** A photo whose file is missing gets a note in its place, and never stops the export. */
export async function blocksWithPhotos(decision: Decision, words: ExportWords): Promise<Block[]> {
  const blocks = decisionBlocks(decision, words);
  const photos = blocks.filter(isPhoto).map(({ photo }) => photo);
  const missing = await missingMedia(disk.files, decision.id, photos);
  return keepPhotos(blocks, words, ({ photo }) => !missing.includes(photo));
}

export async function readPhoto({ decisionId, photo }: PhotoBlock): Promise<Uint8Array> {
  const bytes = await disk.files.readBytes(decisionId, photo.file);
  if (!bytes) throw new Error('A photo was removed during the export');
  return bytes;
}
