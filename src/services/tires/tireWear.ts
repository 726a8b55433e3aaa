import { and, desc, eq, lte } from 'drizzle-orm';

import { sortBySequence } from '@/domain/common/sequence';
import { convertOdometer } from '@/domain/common/units';
import type { TireReport } from '@/domain/reports/report';
import type { WearByPosition } from '@/domain/reports/reportDetail';
import { TIRE_POSITIONS } from '@/domain/tire/tire';
import { computeTireWear } from '@/domain/tire/tireWear';

import { selectTireHistory } from './tireHistory';
import type { Session } from '../database/openDatabase';
import { reports, tireReadings } from '../database/schema';

/** Over four years of monthly checks. It bounds the time that opening a report takes. */
const MAX_SAMPLES_PER_POSITION = 50;

export async function selectTireWear(
  session: Session,
  report: TireReport,
): Promise<WearByPosition> {
  const { vehicleId } = report;
  const lastSequence = Math.max(0, ...report.tireReadings.map(({ sequence }) => sequence));
  const rows = [];
  for (const position of TIRE_POSITIONS) {
    const { reportId, measuredAt, sequence, minMm, measurementMethod } = tireReadings;
    const { odometer, odoUnit, modelVersion } = reports;
    const positionRows = await session
      .select({
        reportId,
        measuredAt,
        sequence,
        minMm,
        measurementMethod,
        odometer,
        odoUnit,
        modelVersion,
      })
      .from(tireReadings)
      .innerJoin(reports, eq(reports.id, reportId))
      .where(
        and(
          eq(tireReadings.vehicleId, vehicleId),
          eq(tireReadings.position, position),
          lte(sequence, lastSequence),
        ),
      )
      .orderBy(desc(sequence))
      .limit(MAX_SAMPLES_PER_POSITION);
    rows.push(
      ...positionRows.map((row) => ({ ...row, position, odometerKm: convertOdometer(row, 'km') })),
    );
  }

  const samples = sortBySequence(rows);
  const { periods } = await selectTireHistory(session, vehicleId);
  return Object.fromEntries(
    samples
      .filter((sample) => sample.reportId === report.id)
      .map((sample) => [sample.position, computeTireWear(sample, samples, periods)]),
  );
}
