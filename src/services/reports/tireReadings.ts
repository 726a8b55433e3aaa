import { and, eq } from 'drizzle-orm';

import type { Report } from '@/domain/reports/report';
import type { TreadProfile } from '@/domain/tire/tire';
import type {
  ManualMeasurement,
  PhotoMeasurement,
  StoredMeasurement,
} from '@/domain/tire/tireReading';

import type { Session } from '../database/openDatabase';
import { tireReadings } from '../database/schema';

type ReadingRow = typeof tireReadings.$inferSelect;
type ReadingOwner = Pick<Report, 'id' | 'vehicleId'>;
type Measurement =
  PhotoMeasurement | (ManualMeasurement & { photoEstimate: PhotoMeasurement | null });

/** Overwrites the columns that an earlier measurement of another method has set. */
const EMPTY_COLUMNS = {
  innerMm: null,
  centerMm: null,
  outerMm: null,
  uniformity: null,
  mediaId: null,
  lowerBoundMm: null,
  upperBoundMm: null,
  qualityIssue: null,
  coinMarks: null,
  photoEstimate: null,
};

function toProfile({
  innerMm,
  centerMm,
  outerMm,
  minMm,
  uniformity,
}: ReadingRow): TreadProfile | null {
  if (innerMm === null || centerMm === null || outerMm === null || uniformity === null) return null;
  return { innerMm, centerMm, outerMm, minMm, uniformity };
}

export function toMeasurement(row: ReadingRow): StoredMeasurement {
  const { id, reportId, position, measuredAt, sequence, minMm, photoEstimate } = row;
  const { measurementMethod, mediaId, lowerBoundMm, upperBoundMm, qualityIssue } = row;
  const profile = toProfile(row);
  const depth = { id, reportId, position, measuredAt, sequence, minMm, profile };
  switch (measurementMethod) {
    case 'gauge':
      return { ...depth, measurementMethod, photoEstimate };
    case 'coin':
      return { ...depth, measurementMethod, photoEstimate, coinMarks: row.coinMarks ?? [] };
    case 'photo':
      if (!profile || mediaId === null || lowerBoundMm === null || upperBoundMm === null) {
        throw new Error(`photo reading ${id} lacks its zones, photo or interval`);
      }
      return {
        ...depth,
        measurementMethod,
        profile,
        mediaId,
        lowerBoundMm,
        upperBoundMm,
        qualityIssue,
      };
  }
}

/** Stores `measurement`, replacing the report's reading at the same position. */
export async function upsertMeasurement(
  session: Session,
  report: ReadingOwner,
  { profile, ...measurement }: Measurement,
): Promise<void> {
  const columns = { ...EMPTY_COLUMNS, ...profile, ...measurement };
  const id = `${report.id}-${measurement.position}`;
  await session
    .insert(tireReadings)
    .values({ ...columns, id, reportId: report.id, vehicleId: report.vehicleId })
    .onConflictDoUpdate({ target: tireReadings.id, set: columns });
}

function getPhotoEstimate({ id: _id, reportId: _reportId, ...measurement }: StoredMeasurement) {
  return measurement.measurementMethod === 'photo' ? measurement : measurement.photoEstimate;
}

/** Keeps the photo estimate that `measurement` corrects. */
export async function upsertManualMeasurement(
  session: Session,
  report: ReadingOwner,
  measurement: ManualMeasurement,
): Promise<void> {
  const replacedRow = await session
    .select()
    .from(tireReadings)
    .where(
      and(eq(tireReadings.reportId, report.id), eq(tireReadings.position, measurement.position)),
    )
    .get();
  const photoEstimate = replacedRow ? getPhotoEstimate(toMeasurement(replacedRow)) : null;
  await upsertMeasurement(session, report, { ...measurement, photoEstimate });
}
