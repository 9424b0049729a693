export { default as InlineButton } from './InlineButton';
export { default as LineField } from './LineField';
export { default as LongField } from './LongField';
