import { and, asc, desc, eq, gt, gte, inArray, lt, type SQL } from 'drizzle-orm';

import { getResolvedSequence } from '@/domain/condition/defect';
import type { TireEvidence } from '@/domain/condition/history';
import { isDefectStatus } from '@/domain/condition/status';
import type { MountPeriod } from '@/domain/tire/tireChanges';
import { getEvidenceMediaId, type StoredMeasurement } from '@/domain/tire/tireReading';
import { createTireReading, type TireHistory } from '@/domain/tire/tireSets';

import type { EvidenceScope } from './evidenceScope';
import { media, tireReadings } from '../database/schema';
import { selectPhotos } from '../reports/photoRows';
import { toMeasurement } from '../reports/tireReadings';

/** Resolves to the first match in `order` among the readings of `periods`, which are oldest first. */
async function selectReading(
  { session, vehicleId }: EvidenceScope,
  periods: readonly MountPeriod[],
  order: typeof asc,
  condition?: SQL,
): Promise<StoredMeasurement | null> {
  for (const { position, startSequence, endSequence } of order === asc
    ? periods
    : [...periods].reverse()) {
    const row = await session
      .select()
      .from(tireReadings)
      .where(
        and(
          eq(tireReadings.vehicleId, vehicleId),
          eq(tireReadings.position, position),
          Number.isFinite(startSequence) ? gte(tireReadings.sequence, startSequence) : undefined,
          Number.isFinite(endSequence) ? lt(tireReadings.sequence, endSequence) : undefined,
          condition,
        ),
      )
      .orderBy(order(tireReadings.sequence))
      .limit(1)
      .get();
    if (row) return toMeasurement(row);
  }
  return null;
}

/** Returns the tire's latest reading, then the first of the run of worn readings that it ends. */
async function selectTireMeasurements(
  scope: EvidenceScope,
  tireHistory: TireHistory,
  tireId: string,
): Promise<StoredMeasurement[]> {
  const periods = tireHistory.periods.filter((period) => period.tireId === tireId);
  const latest = await selectReading(scope, periods, desc);
  if (!latest) return [];
  const { status, alertThresholdMm } = createTireReading(
    latest,
    tireHistory,
    scope.settings.alertThresholdMm,
  );
  if (!isDefectStatus(status)) return [latest];

  const clear = await selectReading(
    scope,
    periods,
    desc,
    gte(tireReadings.minMm, alertThresholdMm),
  );
  const resolvedSequence = getResolvedSequence(scope.resolutions, {
    type: 'tire',
    tireId,
    cause: 'depth',
  });
  const closedSequence = Math.max(resolvedSequence, clear?.sequence ?? -1);
  const first = await selectReading(scope, periods, asc, gt(tireReadings.sequence, closedSequence));
  return first && first.id !== latest.id ? [latest, first] : [latest];
}

export async function selectTireEvidence(
  scope: EvidenceScope,
  tireHistory: TireHistory,
  tireIds: readonly string[],
): Promise<TireEvidence> {
  const tireMeasurements: StoredMeasurement[] = [];
  for (const tireId of tireIds) {
    tireMeasurements.push(...(await selectTireMeasurements(scope, tireHistory, tireId)));
  }
  const mediaIds = tireMeasurements.flatMap((measurement) => getEvidenceMediaId(measurement) ?? []);
  const tirePhotos =
    mediaIds.length > 0 ? await selectPhotos(scope.session, inArray(media.id, mediaIds)) : [];
  return { tireMeasurements, tirePhotos };
}
