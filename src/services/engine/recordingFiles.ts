import { scaleWav } from '@/analysis/engine/wav';
import { createLocalizer } from '@/i18n/localizer';

import type { ServiceContext } from '../context';
import type { FileStorage } from '../services';
import { createFileName } from '../sharing/exportFiles';
import { readFile, resolveMediaUri, writeFile } from '../storage/mediaFiles';

/** Rejects with `MEDIA_MISSING`. */
export async function readRecordingFile(fileStorage: FileStorage, localUri: string) {
  return readFile(fileStorage, await resolveMediaUri(fileStorage, localUri));
}

export interface RecordingExport {
  localUri: string;
  nickname: string;
  createdAt: number;
}

/** Copies the recording to a name that its recipient can read. Resolves to the URI of the copy. */
export async function createRecordingExport(
  { fileStorage, settings }: ServiceContext,
  { localUri, nickname, createdAt }: RecordingExport,
): Promise<string> {
  const title = createLocalizer(settings).t('engineCapture.title');
  const fileName = createFileName({ title, nickname, createdAt, type: 'wav' });
  const uri = fileStorage.getCacheUri(`exports/${fileName}`);
  await writeFile(fileStorage, uri, await readRecordingFile(fileStorage, localUri));
  return uri;
}

/** Writes the recording at `localUri` to `copyUri`, with its samples multiplied by `volume` (0–1). */
export async function writeAttenuatedCopy(
  fileStorage: FileStorage,
  { localUri, copyUri, volume }: { localUri: string; copyUri: string; volume: number },
): Promise<void> {
  const wav = await readRecordingFile(fileStorage, localUri);
  await writeFile(fileStorage, copyUri, await scaleWav(wav, volume));
}
