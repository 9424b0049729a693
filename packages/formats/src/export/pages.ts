import { countCharacters, firstCharacters } from '@journal/core';

import type { Block, TextKind } from './blocks';

/** The long image's type, in points. Pages are cut by estimate, so the picture must be drawn with these. */
export const IMAGE_TYPE: Record<TextKind, { fontSize: number; lineHeight: number; marginTop: number }> = {
  cover: { fontSize: 20, lineHeight: 28, marginTop: 0 },
  title: { fontSize: 18, lineHeight: 25, marginTop: 24 },
  heading: { fontSize: 12, lineHeight: 18, marginTop: 12 },
  label: { fontSize: 12, lineHeight: 18, marginTop: 8 },
  text: { fontSize: 13, lineHeight: 20, marginTop: 0 },
  item: { fontSize: 13, lineHeight: 20, marginTop: 0 },
  note: { fontSize: 12, lineHeight: 18, marginTop: 0 },
};

/** With its frame, about 4,000 pixels on a phone. iOS draws a much taller view as a blank. */
const PAGE_HEIGHT = 1200;
const TEXT_WIDTH = 260;
const TALLEST_PHOTO = 350;
const PIECE = { characters: 400, lines: 20 };
const LEADS: readonly string[] = ['title', 'heading', 'label'];

/** What one printed document may hold, so that it and its photos fit in a phone's memory. */
const PDF_PART_BYTES = 12_000_000;
const PRINTED_BYTES_PER_CHARACTER = 30;

/** A Latin letter is a little over half as wide as a Chinese character or an emoji. */
function emsOf(line: string): number {
  const wide = line.replace(/[ -~]+/g, '');
  return countCharacters(wide) + 0.58 * (line.length - wide.length);
}

function heightOf(block: Block): number {
  if (block.kind === 'photo')
    return Math.min(TALLEST_PHOTO, (TEXT_WIDTH * block.photo.height) / block.photo.width) + 20;
  const { fontSize, lineHeight, marginTop } = IMAGE_TYPE[block.kind];
  const lines = block.text.split('\n').map((line) => Math.ceil((emsOf(line) * fontSize) / TEXT_WIDTH) || 1);
  return marginTop + lineHeight * lines.reduce((sum, count) => sum + count);
}

/** Cuts text that might not fit one page, after a line or a word where it can. */
function piecesOf(block: Block): Block[] {
  if (block.kind === 'photo') return [block];
  const pieces: Block[] = [];
  let rest = block.text;
  do {
    const most = rest.length > PIECE.characters ? firstCharacters(rest, PIECE.characters) : rest;
    let piece = most.split('\n', PIECE.lines).join('\n');
    const pause = Math.max(piece.lastIndexOf('\n'), piece.lastIndexOf(' '));
    if (piece.length < rest.length && pause > piece.length / 2) piece = piece.slice(0, pause + 1);
    pieces.push({ kind: pieces.length > 0 && block.kind === 'item' ? 'text' : block.kind, text: piece });
    rest = rest.slice(piece.length);
  } while (rest !== '');
  return pieces;
}

export function imagePages(blocks: readonly Block[]): Block[][] {
  let page: Block[] = [];
  let used = 0;
  const pages = [page];
  for (const block of blocks) {
    piecesOf(block).forEach((piece, index) => {
      const height = heightOf(piece);
      if (used + height > PAGE_HEIGHT && page.length > 0) {
        // A heading moves on with what it heads.
        const carried = page.splice(
          page.findLastIndex(({ kind }) => !LEADS.includes(kind)) + 1 || page.length,
        );
        pages.push((page = carried));
        used = carried.reduce((sum, lead) => sum + heightOf(lead), 0);
      }
      const before = page.at(-1);
      if (index > 0 && before && !LEADS.includes(before.kind)) before.text += piece.text;
      else page.push(piece);
      used += height;
    });
  }
  return pages;
}

/** Takes each decision's blocks, and never parts them. */
export function pdfParts(decisions: readonly Block[][]): Block[][] {
  const parts: Block[][][] = [];
  let used = Infinity;
  for (const blocks of decisions) {
    const bytes = blocks.reduce(
      (sum, block) =>
        sum + (block.kind === 'photo' ? block.photo.bytes : block.text.length * PRINTED_BYTES_PER_CHARACTER),
      0,
    );
    if (used + bytes > PDF_PART_BYTES) {
      parts.push([]);
      used = 0;
    }
    parts.at(-1)?.push(blocks);
    used += bytes;
  }
  return parts.map((part) => part.flat());
}
