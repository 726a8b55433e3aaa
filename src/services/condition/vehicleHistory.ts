import { eq } from 'drizzle-orm';

import type { Evidence, VehicleHistory } from '@/domain/condition/history';
import type { Vehicle } from '@/domain/garage/vehicle';
import type { Settings } from '@/domain/settings/settings';
import { TIRE_POSITIONS } from '@/domain/tire/tire';
import { getPeriodAt } from '@/domain/tire/tireChanges';

import { selectEngineEvidence } from './engineEvidence';
import type { EvidenceScope } from './evidenceScope';
import { selectPaintEvidence } from './paintEvidence';
import { selectResolutions } from './resolutions';
import { selectTireEvidence } from './tireEvidence';
import type { Session } from '../database/openDatabase';
import { checklistAnswers } from '../database/schema';
import { selectOdometerEntries } from '../garage/odometerEntries';
import { selectTireHistory } from '../tires/tireHistory';

export async function createEvidenceScope(
  session: Session,
  settings: Settings,
  vehicleId: string,
): Promise<EvidenceScope> {
  return { session, settings, vehicleId, resolutions: await selectResolutions(session, vehicleId) };
}

function listReportIds({ engineReports, paintPhotos, tireMeasurements }: Evidence): string[] {
  const results = [...paintPhotos, ...tireMeasurements];
  return [
    ...new Set([...engineReports.map(({ id }) => id), ...results.map(({ reportId }) => reportId)]),
  ];
}

/** Loads only the evidence that decides the condition, through indexes, however long the history. */
export async function selectVehicleHistory(
  session: Session,
  settings: Settings,
  vehicle: Vehicle,
): Promise<VehicleHistory> {
  const scope = await createEvidenceScope(session, settings, vehicle.id);
  const tireHistory = await selectTireHistory(session, vehicle.id);
  const mountedTireIds = TIRE_POSITIONS.map(
    (position) => getPeriodAt(tireHistory.periods, position).tireId,
  );
  const evidence = {
    engineReports: await selectEngineEvidence(scope),
    ...(await selectPaintEvidence(scope)),
    ...(await selectTireEvidence(scope, tireHistory, mountedTireIds)),
  };
  return {
    ...evidence,
    vehicle,
    tireHistory,
    resolutions: scope.resolutions,
    checklistAnswers: await session
      .select()
      .from(checklistAnswers)
      .where(eq(checklistAnswers.vehicleId, vehicle.id)),
    odometerEntries: await selectOdometerEntries(session, vehicle.id, listReportIds(evidence)),
  };
}
