import { escapeLine, escapeText } from '../markdownText';
import type { Block, PhotoBlock } from './blocks';

const PREFIXES = { cover: '# ', title: '## ', heading: '### ', label: '#### ', item: '- ', note: '' };

/** Made of ids alone, so that no title can become a path. */
export function photoPath({ decisionId, photo }: PhotoBlock): string {
  const safe = (name: string): string => name.replace(/[^\w.-]|^\./g, '_');
  return `photos/${safe(decisionId)}/${safe(photo.file)}`;
}

function markdownOf(block: Block): string {
  if (block.kind === 'photo') return `![${escapeLine(block.text)}](${photoPath(block)})`;
  return block.kind === 'text' ? escapeText(block.text) : PREFIXES[block.kind] + escapeLine(block.text);
}

export function writeMarkdown(blocks: readonly Block[]): string {
  const inList = (index: number): boolean =>
    blocks[index]?.kind === 'item' && blocks[index + 1]?.kind === 'item';
  return blocks.map((block, index) => markdownOf(block) + (inList(index) ? '\n' : '\n\n')).join('');
}
