// The libraries that exchange files with other apps.
import path from 'node:path';
import { Platform } from 'react-native';

import { encodePhoto } from './images';
import { createPermissionMethods, phone, readFile, writeCacheFile } from './phone';

function copyToCache(directory: string, uri: string): string {
  return writeCacheFile(directory, path.extname(uri).slice(1), readFile(uri));
}

function createPickerResult(uris: string[]) {
  return { canceled: uris.length === 0, assets: uris.length ? uris.map((uri) => ({ uri })) : null };
}

export const expoImagePicker = {
  /** At the default quality, a photo is copied in its own format. */
  launchImageLibraryAsync: async () =>
    createPickerResult(phone.selectedUris.map((uri) => copyToCache('ImagePicker', uri))),
  requestCameraPermissionsAsync: createPermissionMethods('camera')[1],
  async launchCameraAsync() {
    if (phone.permissions.camera !== 'granted') throw new Error('Missing camera permission');
    return createPickerResult([writeCacheFile('ImagePicker', 'jpg', encodePhoto('jpeg'))]);
  },
  getPendingResultAsync: async () => null,
};

export const expoDocumentPicker = {
  getDocumentAsync: async ({ copyToCacheDirectory = true }) =>
    createPickerResult(
      phone.selectedUris.map((uri) =>
        copyToCacheDirectory ? copyToCache('DocumentPicker', uri) : uri,
      ),
    ),
};

/** The PDF file holds the HTML that was printed. */
export const expoPrint = {
  printToFileAsync: async ({ html }) => ({ uri: writeCacheFile('Print', 'pdf', html) }),
};

export const expoSharing = {
  async shareAsync(uri: string, { mimeType }) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    readFile(uri);
    phone.sharedFiles.push({ uri, mimeType });
  },
};

export const viewShot = {
  async captureRef() {
    const uri = writeCacheFile('ReactNative', 'png', 'snapshot');
    return Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  },
};
