export { default as QuoteChoice } from './QuoteChoice';
export { default as ReportCard } from './ReportCard';
export { default as YearbookCover } from './YearbookCover';
export { default as YearbookPage } from './YearbookPage';
