import { escapeLine, escapeText } from '../markdownText';
import type { Block, MediaBlock } from './blocks';

const PREFIXES = { cover: '# ', title: '## ', heading: '### ', label: '#### ', item: '- ', note: '' };
const FOLDERS = { photo: 'photos', voice: 'voice' };

/** Made of ids alone, so that no title can become a path. */
export function mediaPath({ kind, decisionId, media }: MediaBlock): string {
  const safe = (name: string): string => name.replace(/[^\w.-]|^\./g, '_');
  return `${FOLDERS[kind]}/${safe(decisionId)}/${safe(media.file)}`;
}

function markdownOf(block: Block): string {
  switch (block.kind) {
    case 'text':
      return escapeText(block.text);
    case 'heading':
    case 'label':
      // These are the app's own captions, which hold no markup.
      return PREFIXES[block.kind] + block.text;
    case 'photo':
    case 'voice':
      return `${block.kind === 'photo' ? '!' : ''}[${escapeLine(block.text)}](${mediaPath(block)})`;
    default:
      return PREFIXES[block.kind] + escapeLine(block.text);
  }
}

/** A blank line follows each block, but only the last item of a list. */
export function writeMarkdown(blocks: readonly Block[]): string {
  const lines = blocks.map((block, index) =>
    block.kind === 'item' && blocks[index + 1]?.kind === 'item'
      ? markdownOf(block)
      : `${markdownOf(block)}\n`,
  );
  return `${lines.join('\n')}\n`;
}
