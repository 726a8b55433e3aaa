import type { GaugeEntry } from '@/domain/capture/draft';
import type { Report } from '@/domain/reports/report';
import { createTreadProfile, type TireReading } from '@/domain/tire/tire';

import type { Session } from '../database/openDatabase';
import { tireReadings } from '../database/schema';

type ReadingOwner = Pick<Report, 'id' | 'vehicleId' | 'createdAt'>;
type Measurement = Omit<TireReading, 'reportId' | 'measuredAt' | 'safety' | 'isGaugeCheckNeeded'>;

/** Stores `measurement`, replacing the report's reading at the same position. */
export async function upsertTireReading(
  session: Session,
  report: ReadingOwner,
  measurement: Measurement,
): Promise<void> {
  await session
    .insert(tireReadings)
    .values({
      ...measurement,
      id: `${report.id}-${measurement.position}`,
      reportId: report.id,
      vehicleId: report.vehicleId,
      measuredAt: report.createdAt,
    })
    .onConflictDoUpdate({ target: tireReadings.id, set: measurement });
}

export function upsertGaugeReading(session: Session, report: ReadingOwner, entry: GaugeEntry) {
  return upsertTireReading(session, report, {
    ...createTreadProfile(entry),
    position: entry.position,
    measurementMethod: 'gauge',
    mediaId: null,
    lowerBoundMm: null,
    upperBoundMm: null,
  });
}
