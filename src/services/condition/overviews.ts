import { millisecondsInHour } from 'date-fns/constants';

import { computeCondition, type VehicleOverview } from '@/domain/condition/computeCondition';
import type { Settings } from '@/domain/settings/settings';

import { selectVehicleHistory } from './vehicleHistory';
import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { selectVehicleRevisions } from '../database/vehicleRevisions';
import { listVehicles, selectVehicle } from '../garage/vehicles';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

/** Each vehicle's latest overview by id, with the `getCacheKey` that it is valid for. */
export type OverviewCache = Map<string, { key: string; overview: VehicleOverview }>;

/** A condition follows the vehicle's rows, the alert threshold and the time. */
function getCacheKey({ alertThresholdMm }: Settings, revision = 0): string {
  return [revision, alertThresholdMm, Math.floor(Date.now() / millisecondsInHour)].join('/');
}

/** For use in a read only: a rollback would repeat a revision that was cached during its write. */
export async function selectOverview(
  { settings, overviewCache }: ServiceContext,
  session: Session,
  vehicleId: string,
): Promise<VehicleOverview | null> {
  const key = getCacheKey(settings, (await selectVehicleRevisions(session)).get(vehicleId));
  const entry = overviewCache.get(vehicleId);
  if (entry?.key === key) return entry.overview;

  overviewCache.delete(vehicleId);
  const vehicle = await selectVehicle(session, vehicleId);
  if (!vehicle) return null;
  const history = await selectVehicleHistory(session, settings, vehicle);
  const overview = { vehicle, condition: computeCondition(history, settings, Date.now()) };
  overviewCache.set(vehicleId, { key, overview });
  return overview;
}

export function getVehicleOverview(context: ServiceContext, vehicleId: string) {
  return context.database.read((session) => selectOverview(context, session, vehicleId));
}

/** Reads one changed vehicle at a time, so that a large garage does not hold up other queries. */
export async function listVehicleOverviews(context: ServiceContext): Promise<VehicleOverview[]> {
  const { database, overviewCache, settings } = context;
  const vehicles = await listVehicles(context);
  const revisions = await database.read(selectVehicleRevisions);
  const overviews = [];
  for (const { id } of vehicles) {
    const entry = overviewCache.get(id);
    if (entry?.key === getCacheKey(settings, revisions.get(id))) {
      overviews.push(entry.overview);
      continue;
    }
    const overview = await getVehicleOverview(context, id);
    if (overview) overviews.push(overview);
    await yieldAfterTimeSlice();
  }
  return overviews;
}
