import { asc, gt } from 'drizzle-orm';

import type { Session } from '../database/openDatabase';
import { media } from '../database/schema';

const PAGE_SIZE = 1000;

/** Returns the `localUri` of every media row. Reading in pages keeps the thread responsive. */
export async function selectMediaPaths(session: Session): Promise<Set<string>> {
  const paths = new Set<string>();
  let cursor: string | undefined = '';
  while (cursor !== undefined) {
    const rows: { localUri: string }[] = await session
      .select({ localUri: media.localUri })
      .from(media)
      .where(gt(media.localUri, cursor))
      .orderBy(asc(media.localUri))
      .limit(PAGE_SIZE);
    for (const { localUri } of rows) paths.add(localUri);
    cursor = rows.at(PAGE_SIZE - 1)?.localUri;
  }
  return paths;
}
