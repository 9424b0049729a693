export { default as ImagePage } from './ImagePage';
export { default as ImportFiles } from './ImportFiles';
export { default as ImportSummary } from './ImportSummary';
export { default as PreviewRow } from './PreviewRow';
export { default as ProgressBar } from './ProgressBar';
export { default as RowList } from './RowList';
