export * from './blocks';
export * from './decisionBlocks';
export * from './pages';
export * from './writeCsv';
export * from './writeHtml';
export * from './writeIcs';
export * from './writeMarkdown';
export * from './writeZip';
export { joinLabels } from '../labelList';
