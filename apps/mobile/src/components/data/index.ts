export { default as ImagePage } from './ImagePage';
export { default as ImportSummary } from './ImportSummary';
export { default as ProgressBar } from './ProgressBar';
