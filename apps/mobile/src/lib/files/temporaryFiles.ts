import { Directory, File, Paths } from 'expo-file-system';

/** Where expo-image-picker and expo-image-manipulator write, on both phones. */
const PICTURE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

function deleteIfPossible(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It has been moved already, or the system will purge it.
  }
}

/** Deletes a picker's or recorder's file. Anything outside the app's cache is the user's own, and is left alone. */
export function discardTemporary(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) deleteIfPossible(new File(uri));
}

/** Deletes the copies of photos that a kill left behind. Call it only while no photo is being added. */
export function discardPictureCaches(): void {
  for (const name of PICTURE_FOLDERS) deleteIfPossible(new Directory(Paths.cache, name));
}
