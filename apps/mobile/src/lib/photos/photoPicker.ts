import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PickedPhoto } from './photoPort';

export const hasCamera: boolean = true;

/** None if cancelled. */
export async function pickPhotos(most: number): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
  });
  return assets ?? [];
}

/** The system's camera, facing the user. It writes to the app's cache and not to the gallery. */
export async function takePhoto(): Promise<PickedPhoto[] | 'refused'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'refused';
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'], cameraType: CameraType.front });
  return assets ?? [];
}

/** What was chosen or taken while Android had closed the app behind the picker or the camera. */
export async function interruptedPick(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result?.assets ?? [];
}
