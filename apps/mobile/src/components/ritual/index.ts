export { default as NotYet } from './NotYet';
export { default as SkinTile } from './SkinTile';
export { default as StageButton } from './StageButton';
