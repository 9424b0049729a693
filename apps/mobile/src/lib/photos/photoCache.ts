import { File, Paths } from 'expo-file-system';

/** Deletes a working copy. Anything outside the app's cache is the user's own, and is left alone. */
export function discardPhoto(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // It has been moved already, or the system will purge it.
  }
}
