import { useId } from 'react';

interface PaintIds {
  id(name: string): string;
  url(name: string): string;
}

/** Names for gradients and clips. A browser shares them across the page, hidden screens included. */
export function usePaintIds(): PaintIds {
  const prefix = useId().replace(/\W/g, '');
  return { id: (name) => `${prefix}-${name}`, url: (name) => `url(#${prefix}-${name})` };
}
