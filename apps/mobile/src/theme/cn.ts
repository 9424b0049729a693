import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({ extend: { theme: { radius: ['input', 'card', 'hero', 'sheet'] } } });

export function cn(...classes: ClassValue[]): string {
  return merge(clsx(classes));
}
