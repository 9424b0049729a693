export { default as CycleCaption } from './CycleCaption';
export { default as LetterExcerpt } from './LetterExcerpt';
export { default as OpenedCard } from './OpenedCard';
export { default as ReplyCard } from './ReplyCard';
export { default as SealedTile } from './SealedTile';
