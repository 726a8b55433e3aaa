import { and, eq, inArray, isNull, lt, sql } from 'drizzle-orm';

import type { PaintAnalysis } from '@/analysis/paint/analyzePaintPhoto';
import type { PaintSubject, Photo } from '@/domain/capture/photo';
import type { Report } from '@/domain/reports/report';

import type { Session } from '../database/openDatabase';
import { paintFindings } from '../database/schema';

/** A later photo that finds the same kind of damage in the same area confirms a suggestion. */
async function confirmEarlierSuggestions(
  session: Session,
  reportId: string,
  { zone, panel, sequence }: Photo<PaintSubject>,
  { findings }: PaintAnalysis,
): Promise<void> {
  if (findings.length === 0) return;
  await session
    .update(paintFindings)
    .set({ confirmedAt: Date.now() })
    .where(
      and(
        eq(paintFindings.reportId, reportId),
        eq(paintFindings.isSuggestion, true),
        isNull(paintFindings.confirmedAt),
        isNull(paintFindings.dismissedAt),
        eq(paintFindings.zone, zone),
        sql`${paintFindings.panel} IS ${panel}`,
        inArray(
          paintFindings.kind,
          findings.map(({ kind }) => kind),
        ),
        lt(paintFindings.sequence, sequence),
      ),
    );
}

export async function insertPaintFindings(
  session: Session,
  { id: reportId, vehicleId }: Report,
  photo: Photo<PaintSubject>,
  analysis: PaintAnalysis,
): Promise<void> {
  const { id: mediaId, zone, panel, sequence } = photo;
  const rows = [...analysis.findings, ...analysis.suggestions].map((detection, index) => ({
    ...detection,
    id: `${mediaId}-${index}`,
    reportId,
    vehicleId,
    mediaId,
    zone,
    panel,
    sequence,
    origin: 'model' as const,
    isSuggestion: index >= analysis.findings.length,
  }));
  await confirmEarlierSuggestions(session, reportId, photo, analysis);
  if (rows.length > 0) await session.insert(paintFindings).values(rows);
}
