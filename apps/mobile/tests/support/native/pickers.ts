import { extname } from 'node:path';

import { attempt } from 'es-toolkit/util/attempt';

import type { Fields, Host, NamedFile, StandIns } from './device';
import { assertGranted, permissionOf, requestPermission } from './permissions';
import { sizeOfPicture } from './pictureBytes';

interface LibraryOptions {
  allowsMultipleSelection?: boolean;
  selectionLimit?: number;
}

const answer = (picked: NamedFile[], toAsset: (file: NamedFile) => Fields): Fields =>
  picked.length > 0 ? { canceled: false, assets: picked.map(toAsset) } : { canceled: true, assets: null };

/** expo-image-picker and expo-document-picker. Each gives the app copies in its cache. */
export function pickers(host: Host): StandIns {
  const { device } = host;

  async function pick(most: number, isKept = true): Promise<NamedFile[]> {
    // If the app is killed behind the picker, Android keeps picked photos for its next start.
    const picked = device.nextPick.splice(0).slice(0, most);
    if (isKept) device.undeliveredPick = picked;
    await host.cover('picker');
    device.undeliveredPick = [];
    return picked;
  }

  const pictures = (picked: NamedFile[]): Fields =>
    answer(picked, ({ name, bytes }) => ({
      uri: device.files.writeTemporary('ImagePicker', extname(name), bytes),
      type: 'image',
      fileName: name,
      fileSize: bytes.length,
      mimeType: `image/${extname(name).slice(1).replace('jpg', 'jpeg')}`,
      ...(attempt(() => sizeOfPicture(bytes))[1] ?? { width: 0, height: 0 }),
    }));

  return {
    ExponentImagePicker: {
      getCameraPermissionsAsync: async () => permissionOf(device, 'camera'),
      requestCameraPermissionsAsync: async () => requestPermission(host, 'camera'),
      async launchCameraAsync() {
        if (device.platform === 'android') await requestPermission(host, 'camera');
        assertGranted(device, 'camera');
        return pictures(await pick(1));
      },
      launchImageLibraryAsync: async ({ allowsMultipleSelection, selectionLimit }: LibraryOptions) =>
        pictures(await pick(allowsMultipleSelection ? selectionLimit || Infinity : 1)),
      getPendingResultAsync: async () =>
        device.undeliveredPick.length > 0 ? pictures(device.undeliveredPick.splice(0)) : null,
    },
    ExpoDocumentPicker: {
      async getDocumentAsync({ copyToCacheDirectory = true, multiple = false }) {
        const { files, platform } = device;
        // Otherwise iOS lends a temporary copy, and Android the file itself.
        const root = copyToCacheDirectory
          ? files.cache
          : platform === 'ios'
            ? files.temporary
            : files.pickedFolder;
        return answer(await pick(multiple ? Infinity : 1, false), ({ name, bytes }) => ({
          uri: files.writeTemporary('DocumentPicker', extname(name), bytes, root),
          name,
          size: bytes.length,
          mimeType: 'application/octet-stream',
        }));
      },
    },
  };
}
