import { countCharacters, firstCharacters, type Photo } from '@journal/core';

import type { TextKind, VisibleBlock as Block } from './blocks';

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
const TALLEST_PHOTO = 900;
const PIECE = { characters: 400, lines: 20 };
const HEADINGS: readonly string[] = ['title', 'heading', 'label'];

/** What one printed document may hold, so that it and its photos fit in a phone's memory. */
const PDF_PART_BYTES = 12_000_000;
const PRINTED_BYTES_PER_CHARACTER = 30;

/** A Latin letter is a little over half as wide as a Chinese character or an emoji. */
function emsOf(line: string): number {
  const wide = line.replace(/[ -~]+/g, '');
  return countCharacters(wide) + 0.58 * (line.length - wide.length);
}

/** The share of the page's width that a photo takes. One too tall for a page is drawn narrower, never cut. */
export function photoWidthShare({ width, height }: Photo): number {
  return Math.min(1, (TALLEST_PHOTO * width) / (TEXT_WIDTH * height));
}

function heightOf(block: Block): number {
  if (block.kind === 'photo')
    return Math.min(TALLEST_PHOTO, (TEXT_WIDTH * block.media.height) / block.media.width) + 20;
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

/** A heading moves to the next page with what it heads. */
function takeTrailingHeadings(page: Block[]): Block[] {
  return page.splice(page.findLastIndex(({ kind }) => !HEADINGS.includes(kind)) + 1 || page.length);
}

export function imagePages(blocks: readonly Block[]): Block[][] {
  let page: Block[] = [];
  let used = 0;
  const pages = [page];
  for (const block of blocks) {
    piecesOf(block).forEach((piece, index) => {
      const height = heightOf(piece);
      if (used + height > PAGE_HEIGHT && page.length > 0) {
        const carried = takeTrailingHeadings(page);
        pages.push((page = carried));
        used = carried.reduce((sum, heading) => sum + heightOf(heading), 0);
      }
      const before = page.at(-1);
      if (index > 0 && before && !HEADINGS.includes(before.kind)) before.text += piece.text;
      else page.push(piece);
      used += height;
    });
  }
  return pages;
}

const printedBytes = (block: Block): number =>
  block.kind === 'photo' ? block.media.bytes : block.text.length * PRINTED_BYTES_PER_CHARACTER;

/** Takes each decision's blocks. Only one too large for a part is divided, and its title heads each piece. */
export function pdfParts(decisions: readonly Block[][]): Block[][] {
  let part: Block[] = [];
  let used = 0;
  const parts = [part];
  for (const blocks of decisions) {
    const bytes = blocks.reduce((sum, block) => sum + printedBytes(block), 0);
    if (used > 0 && used + bytes > PDF_PART_BYTES) {
      parts.push((part = []));
      used = 0;
    }
    for (const block of blocks) {
      if (used + printedBytes(block) > PDF_PART_BYTES && part.some(({ kind }) => !HEADINGS.includes(kind))) {
        parts.push((part = [...blocks.slice(0, 1), ...takeTrailingHeadings(part)]));
        used = 0;
      }
      part.push(block);
      used += printedBytes(block);
    }
  }
  return parts;
}
