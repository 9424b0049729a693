import type { Rating } from './records';
import { LIMITS } from '../billing/limits';
import type { Refusal } from '../result';
import { fitsIn } from '../text/text';

export function checkLength(
  field: string,
  text: string,
  limit: number = LIMITS.longFieldCharacters,
): Refusal | null {
  return fitsIn(text, limit) ? null : { code: 'too-long', field, limit };
}

export function checkRating(field: string, rating: Rating, lowest: 0 | 1 = 1): Refusal | null {
  const valid = rating === null || (Number.isInteger(rating) && rating >= lowest && rating <= 5);
  return valid ? null : { code: 'bad-rating', field };
}
