export { default as SearchBox } from './SearchBox';
export { default as Searching } from './Searching';
export { default as SnippetText } from './SnippetText';
export { default as TagFilter } from './TagFilter';
export { default as YearHeading } from './YearHeading';
