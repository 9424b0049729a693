import {
  compareText,
  type Answer,
  type Cycle,
  type Day,
  type Decision,
  type LabelKind,
  type OpenedLetter,
  type Photo,
  type ReviewFields,
  type VoiceNote,
} from '@journal/core';

import type { FileField } from '../fileFields';

/** `cover` heads the export, `title` a decision, `heading` one of its sections and `label` a part of that. */
export type TextKind = 'cover' | 'title' | 'heading' | 'label' | 'text' | 'item' | 'note';
export interface TextBlock {
  kind: TextKind;
  text: string;
}
export interface PhotoBlock {
  kind: 'photo';
  text: string;
  decisionId: string;
  media: Photo;
}
export interface VoiceBlock {
  kind: 'voice';
  text: string;
  decisionId: string;
  media: VoiceNote;
}
export type MediaBlock = PhotoBlock | VoiceBlock;
/** A journal in reading order. Markdown, the PDF and the long image each draw the same blocks. */
export type Block = TextBlock | MediaBlock;
/** What a page can show. */
export type VisibleBlock = TextBlock | PhotoBlock;

export type Caption =
  | FileField
  | keyof ReviewFields
  | 'details'
  | 'rivalEdit'
  | 'letter'
  | 'review'
  | 'note'
  | 'changedCourse'
  | 'confidenceNow'
  | 'kept'
  | 'blank';

/** The app's words in one language. */
export interface ExportWords {
  language: string;
  captions: Record<Caption, string>;
  day(day: Day): string;
  fact(caption: string, value: string): string;
  rating(value: number): string;
  answer(answer: Answer): string;
  labels(kind: LabelKind, ids: readonly string[]): string;
  cycle(cycle: Cycle): string;
  letterDates(letter: OpenedLetter): string;
  photo(number: number): string;
  voice(seconds: number): string;
  absent(block: MediaBlock): string;
}

export function oldestFirst(decisions: readonly Decision[]): Decision[] {
  return [...decisions].sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));
}

export function countSealed(decisions: readonly Decision[]): number {
  let count = 0;
  for (const { cycles } of decisions)
    for (const { letter } of cycles) if (letter?.state === 'sealed') count++;
  return count;
}

export const isMedia = (block: Block): block is MediaBlock =>
  block.kind === 'photo' || block.kind === 'voice';
export const isPhoto = (block: Block): block is PhotoBlock => block.kind === 'photo';

/** Puts a note in the place of each photo or voice note that this export cannot hold. */
export function keepMedia<Kept extends MediaBlock>(
  blocks: readonly Block[],
  words: ExportWords,
  keep: (block: MediaBlock) => block is Kept,
): (TextBlock | Kept)[] {
  return blocks.map((block) =>
    !isMedia(block) || keep(block) ? block : { kind: 'note', text: words.absent(block) },
  );
}
