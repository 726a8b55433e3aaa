import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePicker } from '../services';

export const filePicker: FilePicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
  },
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []).map(({ uri }) => uri) : [];
  },
  async pickArchive() {
    const { assets } = await getDocumentAsync();
    return assets?.[0].uri ?? null;
  },
};
