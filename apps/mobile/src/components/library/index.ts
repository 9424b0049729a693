export { default as BuiltInLabels } from './BuiltInLabels';
export { default as ConfirmSheet } from './ConfirmSheet';
export { default as OwnLabelRow } from './OwnLabelRow';
