// Loaded as one piece on first use. Code shared by two such pieces would join a browser's start bundle.
export { default as DataSections } from './DataSections';
export { default as LongImageFlow } from './LongImageFlow';
