export { default as BatchProgress } from './BatchProgress';
export { default as LessonCard } from './LessonCard';
export { default as RitualSkip } from './RitualSkip';
