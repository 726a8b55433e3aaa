import { strToU8 } from 'fflate';

import type { FileStorage } from '../services';
import { readErrorLog } from './errorLog';
import { writeFile } from '../storage/mediaFiles';

/** Resolves to the URI of a text file that starts with `heading`; null when the log is empty. */
export async function exportErrorLog(
  fileStorage: FileStorage,
  heading: string,
): Promise<string | null> {
  const entries = await readErrorLog();
  if (entries.length === 0) return null;
  const uri = fileStorage.getCacheUri('exports/Tappet-error-log.txt');
  await writeFile(fileStorage, uri, strToU8(`${[heading, ...entries].join('\n\n')}\n`));
  return uri;
}
