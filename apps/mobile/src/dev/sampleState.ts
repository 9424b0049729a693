import { reloadAppAsync } from 'expo';
import { File, Paths } from 'expo-file-system';

// Read at once and not through AsyncStorage, because it decides which storage the app gets.
const marker = (): File => new File(Paths.cache, 'sample-days-ahead.txt');

/** How far the sample's date has been moved; null while the real journal is in use. */
export function readDaysAhead(): number | null {
  return marker().exists ? Number(marker().textSync()) : null;
}

export async function writeDaysAhead(days: number | null): Promise<void> {
  if (days !== null) await marker().write(String(days));
  else if (marker().exists) marker().delete();
}

export function restartApp(): Promise<void> {
  return reloadAppAsync();
}
