export { default as CycleStory } from './CycleStory';
export { default as EmotionChoice } from './EmotionChoice';
export { default as ExpectationReveal } from './ExpectationReveal';
export { default as InterimToggle } from './InterimToggle';
export { default as LetterCard } from './LetterCard';
export { default as ResultQuestions } from './ResultQuestions';
export { default as SavedMark } from './SavedMark';
