import type { SQL } from 'drizzle-orm';

import type { CoinSubject, Photo } from '@/domain/capture/photo';
import { sortBySequence } from '@/domain/common/sequence';
import type { ReportPhoto } from '@/domain/reports/report';

import type { Session } from '../database/openDatabase';
import { media } from '../database/schema';
import { selectRows } from '../database/selectRows';

export type StoredPhoto = (ReportPhoto | Photo<CoinSubject>) & { reportId: string };

function toPhoto(row: typeof media.$inferSelect): StoredPhoto {
  const { id, reportId, localUri, capturedAt, sequence, guideFrame, width, height } = row;
  const { qualityIssue, contentHash, errorCode, zone, panel, tirePosition, innerSide } = row;
  if (width === null || height === null) throw new Error(`photo ${id} has no size`);
  const image = { id, reportId, localUri, width, height, capturedAt, sequence, guideFrame };
  const photo = { ...image, qualityIssue, contentHash, errorCode };

  if (zone) return { ...photo, type: 'paint', zone, panel, agingScore: row.agingScore };
  if (tirePosition && row.kind === 'coin') return { ...photo, type: 'coin', tirePosition };
  if (tirePosition && innerSide) return { ...photo, type: 'tire', tirePosition, innerSide };
  throw new Error(`photo ${id} has no subject`);
}

/** `condition` must match no audio row. The photos are in the order of capture. */
export async function selectPhotos(
  session: Session,
  condition: SQL | undefined,
): Promise<StoredPhoto[]> {
  return sortBySequence(await selectRows(session, media, condition)).map(toPhoto);
}
