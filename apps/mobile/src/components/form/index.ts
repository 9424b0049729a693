export { default as LongField } from './LongField';
