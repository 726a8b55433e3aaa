import { and, asc, eq, gt, isNotNull } from 'drizzle-orm';

import type { StoredImage } from '@/domain/capture/photo';

import type { Session } from '../database/openDatabase';
import { checklistAnswers, media, vehicles } from '../database/schema';

const PAGE_SIZE = 1000;

/** Returns the cover and checklist photos, of one vehicle or of all. No report owns them. */
export async function selectAttachedImages(
  session: Session,
  vehicleId?: string,
): Promise<StoredImage[]> {
  const coverRows = await session
    .select({ image: vehicles.coverPhoto })
    .from(vehicles)
    .where(and(isNotNull(vehicles.coverPhoto), vehicleId ? eq(vehicles.id, vehicleId) : undefined));
  const checklistRows = await session
    .select({ image: checklistAnswers.photo })
    .from(checklistAnswers)
    .where(
      and(
        isNotNull(checklistAnswers.photo),
        vehicleId ? eq(checklistAnswers.vehicleId, vehicleId) : undefined,
      ),
    );
  return [...coverRows, ...checklistRows].flatMap(({ image }) => image ?? []);
}

/** Returns the path of every file that a row refers to. Paging keeps the thread responsive. */
export async function selectMediaPaths(session: Session): Promise<Set<string>> {
  const paths = new Set((await selectAttachedImages(session)).map((image) => image.localUri));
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
