export { default as DecisionForm, type DecisionFormHandle } from './DecisionForm';
export { default as DecisionHeading } from './DecisionHeading';
export { default as DraftNotices } from './DraftNotices';
export { default as FieldsView, hasDetails } from './FieldsView';
export { default as PastExpectation } from './PastExpectation';
export { default as PillStrip } from './PillStrip';
export { default as RivalEdits } from './RivalEdits';
export { default as SavedReview } from './SavedReview';
export { default as SearchBox } from './SearchBox';
