export function watchSync(): () => void {
  return () => undefined;
}
