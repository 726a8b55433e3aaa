import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { FilePicker } from '../services';

/** The iOS picker resolves before its dismissal ends, and until then no modal can be presented. */
const IOS_DISMISSAL_DURATION_MS = 500;

function getPhotoUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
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
    });
    if (Platform.OS === 'ios') {
      await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
    }
    // The document picker that older Android versions open ignores `selectionLimit`.
    return getPhotoUris(result).slice(0, maxCount);
  },
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getPhotoUris(result) : [];
  },
  async pickArchive() {
    // No type filter, because providers disagree on the MIME type of a ZIP file. The copy is
    // seekable, which a provider's stream need not be.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets?.[0].uri ?? null;
  },
};
