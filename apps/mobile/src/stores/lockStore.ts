export async function loadLock(): Promise<void> {}

export function watchLock(): () => void {
  return () => undefined;
}
