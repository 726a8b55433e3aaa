import { and, eq } from 'drizzle-orm';

import type { Recording } from '@/domain/reports/report';

import type { Session } from '../database/openDatabase';
import { media } from '../database/schema';

export async function selectRecording(
  session: Session,
  reportId: string,
): Promise<Recording | null> {
  const row = await session
    .select()
    .from(media)
    .where(and(eq(media.reportId, reportId), eq(media.kind, 'audio')))
    .get();
  if (!row) return null;
  return { ...row, durationS: row.durationS ?? 0, clippingRatio: row.clippingRatio ?? 0 };
}
