import { computeCondition, type VehicleOverview } from '@/domain/condition/computeCondition';
import type { Settings } from '@/domain/settings/settings';

import { selectVehicleHistory } from './vehicleHistory';
import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { listVehicles, selectVehicle } from '../garage/vehicles';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

export async function selectOverview(
  session: Session,
  settings: Settings,
  vehicleId: string,
): Promise<VehicleOverview | null> {
  const vehicle = await selectVehicle(session, vehicleId);
  if (!vehicle) return null;
  const history = await selectVehicleHistory(session, settings, vehicle);
  return { vehicle, condition: computeCondition(history, settings, Date.now()) };
}

export function getVehicleOverview({ database, settings }: ServiceContext, vehicleId: string) {
  return database.read((session) => selectOverview(session, settings, vehicleId));
}

/** Reads one vehicle at a time, so that a large garage does not hold up other queries. */
export async function listVehicleOverviews(context: ServiceContext): Promise<VehicleOverview[]> {
  const overviews = [];
  for (const { id } of await listVehicles(context)) {
    const overview = await getVehicleOverview(context, id);
    if (overview) overviews.push(overview);
    await yieldAfterTimeSlice();
  }
  return overviews;
}
