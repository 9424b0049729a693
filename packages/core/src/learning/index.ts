export * from './lessons';
export * from './matchLesson';
