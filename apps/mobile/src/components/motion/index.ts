import { deferred } from '../shell/deferred';

export const Ritual = deferred(async () => (await import('./parts')).Ritual);
export const SealingScene = deferred(async () => (await import('./parts')).SealingScene);
export const Zoomable = deferred(async () => (await import('./parts')).Zoomable);

export async function preloadMotion(): Promise<void> {
  await Promise.all([Ritual, SealingScene, Zoomable].map((part) => part.preload()));
}
