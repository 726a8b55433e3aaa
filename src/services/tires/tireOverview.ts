import { and, asc, eq, isNotNull } from 'drizzle-orm';

import { convertOdometer } from '@/domain/common/units';
import { getPeriodAt } from '@/domain/tire/tireChanges';
import {
  assessTireState,
  listLastPeriods,
  listSetOverviews,
  type TireOverview,
} from '@/domain/tire/tireOverview';
import { listSets } from '@/domain/tire/tireSets';

import { selectTireChanges } from './tireChanges';
import { selectTireHistory } from './tireHistory';
import { selectTireEvidence } from '../condition/tireEvidence';
import { createEvidenceScope } from '../condition/vehicleHistory';
import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { reports, vehicles } from '../database/schema';
import { selectOdometerEntries } from '../garage/odometerEntries';
import { selectVehicle } from '../garage/vehicles';

/** Returns the odometer of the vehicle's form and of its first report that has one. */
async function selectEarlyOdometers(session: Session, vehicleId: string) {
  return [
    ...(await session
      .select({ odometer: vehicles.odometer, odoUnit: vehicles.odoUnit })
      .from(vehicles)
      .where(eq(vehicles.id, vehicleId))),
    ...(await session
      .select({ odometer: reports.odometer, odoUnit: reports.odoUnit })
      .from(reports)
      .where(and(eq(reports.vehicleId, vehicleId), isNotNull(reports.odometer)))
      .orderBy(asc(reports.sequence))
      .limit(1)),
  ];
}

export function getTireOverview(
  { database, settings }: ServiceContext,
  vehicleId: string,
): Promise<TireOverview | null> {
  return database.read(async (session) => {
    const vehicle = await selectVehicle(session, vehicleId);
    if (!vehicle) return null;
    const scope = await createEvidenceScope(session, settings, vehicleId);
    const history = await selectTireHistory(session, vehicleId);
    const changes = await selectTireChanges(session, vehicleId);
    const sparePeriod = getPeriodAt(history.periods, 'spare');
    const tireIds = listSets(history)
      .flatMap(({ id }) => listLastPeriods(history.periods, id))
      .concat(sparePeriod)
      .map(({ tireId }) => tireId);
    const evidence = await selectTireEvidence(scope, history, tireIds);
    const reportIds = evidence.tireMeasurements.map(({ reportId }) => reportId);
    const odometerEntries = await selectOdometerEntries(session, vehicleId, reportIds);
    const odometerValuesKm = [
      ...(await selectEarlyOdometers(session, vehicleId)),
      ...odometerEntries,
      ...changes,
    ].flatMap((reading) => convertOdometer(reading, 'km') ?? []);

    const input = { ...evidence, tireHistory: history, resolutions: scope.resolutions };
    const context = {
      now: Date.now(),
      alertThresholdMm: settings.alertThresholdMm,
      odometerEntries,
    };
    return {
      vehicle,
      history,
      changes,
      sets: listSetOverviews({ ...input, changes, odometerValuesKm }, context),
      spare: assessTireState(sparePeriod, input, context),
    };
  });
}
