import type { Block, Caption, ExportWords, TextKind } from './blocks';

/** Collects blocks, and leaves out any that would be empty. */
export class BlockList {
  readonly blocks: Block[] = [];

  constructor(readonly words: ExportWords) {}

  add(kind: TextKind, text: string | null | undefined): void {
    if (text) this.blocks.push({ kind, text });
  }

  heading(caption: Caption, kind: TextKind = 'heading'): void {
    this.blocks.push({ kind, text: this.words.captions[caption] });
  }

  /** A text, or a list, under its caption. */
  passage(kind: TextKind, caption: Caption, content: string | readonly string[]): void {
    if (content.length === 0) return;
    this.heading(caption, kind);
    if (typeof content === 'string') this.add('text', content);
    else for (const item of content) this.add('item', item);
  }

  fact(caption: Caption, value: string | null | undefined): void {
    if (value) this.blocks.push({ kind: 'item', text: this.words.fact(this.words.captions[caption], value) });
  }

  rating(caption: Caption, value: number | null): void {
    if (value !== null) this.fact(caption, this.words.rating(value));
  }
}
