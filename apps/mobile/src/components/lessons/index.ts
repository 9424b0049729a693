export { default as FoldedLesson } from './FoldedLesson';
export { default as LessonQuote } from './LessonQuote';
