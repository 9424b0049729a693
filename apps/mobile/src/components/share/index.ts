export { default as CardFrame } from './CardFrame';
export { default as CardPassage } from './CardPassage';
export { default as CardPhoto } from './CardPhoto';
export { default as CardText } from './CardText';
export { default as DecisionShareCard } from './DecisionShareCard';
export { default as PassagePicker } from './PassagePicker';
export { default as ShareAndDone } from './ShareAndDone';
export { default as SheetPage } from './SheetPage';
