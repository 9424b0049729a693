import type { WatchComposition } from './composition';

export const watchComposition: WatchComposition = (input, listener) => {
  const element = input as unknown as HTMLElement;
  const watching = new AbortController();
  element.addEventListener('compositionstart', () => listener(true), { signal: watching.signal });
  element.addEventListener('compositionend', () => listener(false), { signal: watching.signal });
  return () => watching.abort();
};
