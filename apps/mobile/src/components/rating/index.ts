export { default as RatingDots } from './RatingDots';
