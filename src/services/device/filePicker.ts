import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { FilePicker, PickedPhoto } from '../services';
import { parseExifDate } from './parseExifDate';

/** The iOS picker resolves before its dismissal ends, and until then no modal can be presented. */
const IOS_DISMISSAL_DURATION_MS = 500;

async function waitForDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    fileName: fileName ?? null,
    takenAt: parseExifDate(exif?.DateTimeOriginal),
  }));
}

export const filePicker: FilePicker = {
  async pickPhotos(maxCount) {
    // At the default quality the picker copies each file without decoding it, so an unreadable or
    // oversized photo fails later and alone, not with the whole selection.
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      exif: true,
    });
    await waitForDismissal();
    // The document picker that older Android versions open ignores `selectionLimit`.
    return toPickedPhotos(result).slice(0, maxCount);
  },
  async takePhoto() {
    // On iOS, `launchCameraAsync` rejects instead of asking.
    await requestCameraPermissionsAsync();
    const result = await launchCameraAsync({ mediaTypes: ['images'] });
    await waitForDismissal();
    return toPickedPhotos(result).at(0) ?? null;
  },
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhotos(result) : [];
  },
  async pickArchive() {
    // No type filter, because providers disagree on the MIME type of a ZIP file. The copy is
    // seekable, which a provider's stream need not be.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets?.[0].uri ?? null;
  },
};
