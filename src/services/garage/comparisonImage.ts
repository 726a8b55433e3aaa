import { createLocalizer } from '@/i18n/localizer';

import type { ServiceContext } from '../context';
import { createFileName } from '../sharing/exportFiles';

/** Resolves to the URI of the image in the cache, ready to share. */
export async function nameComparisonImage(
  { fileStorage, settings }: ServiceContext,
  imageUri: string,
): Promise<string> {
  const title = createLocalizer(settings).t('compare.title');
  // Three nicknames can exceed the 255 bytes of a file name.
  const fileName = createFileName({ title, nickname: '', createdAt: Date.now(), type: 'png' });
  const uri = fileStorage.getCacheUri(`exports/${fileName}`);
  await fileStorage.moveFile(imageUri, uri);
  return uri;
}
