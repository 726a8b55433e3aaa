import { and, desc, eq, gte, lt } from 'drizzle-orm';

import type { VehicleOverview } from '@/domain/condition/vehicleOverview';
import { getApplicableChecks, type Vehicle } from '@/domain/garage/vehicle';
import type { Settings } from '@/domain/settings/settings';
import { TIRE_POSITIONS, type TireReading } from '@/domain/tire/tire';
import { getMountPeriods, getPeriodAt, type MountPeriod } from '@/domain/tire/tireMounts';

import type { ServiceContext } from '../context';
import { selectTireMounts } from './tireChanges';
import { getVehicle, listVehicles } from './vehicles';
import type { Session } from '../database/openDatabase';
import { tireReadings } from '../database/schema';
import {
  applyAlertThreshold,
  matchCompleteReports,
  selectLatestReport,
} from '../reports/reportQueries';

/** Returns the latest reading taken during any of `periods`, which are oldest first. */
async function selectLatestReading(session: Session, vehicleId: string, periods: MountPeriod[]) {
  for (const { position, startAt, endAt } of [...periods].reverse()) {
    const row = await session
      .select()
      .from(tireReadings)
      .where(
        and(
          eq(tireReadings.vehicleId, vehicleId),
          eq(tireReadings.position, position),
          Number.isFinite(startAt) ? gte(tireReadings.measuredAt, startAt) : undefined,
          Number.isFinite(endAt) ? lt(tireReadings.measuredAt, endAt) : undefined,
        ),
      )
      .orderBy(desc(tireReadings.measuredAt))
      .limit(1)
      .get();
    if (row) return row;
  }
  return null;
}

async function selectMountedTireReadings(session: Session, settings: Settings, vehicleId: string) {
  const periods = getMountPeriods(await selectTireMounts(session, vehicleId));
  const readings: TireReading[] = [];
  for (const position of TIRE_POSITIONS) {
    const { tireId } = getPeriodAt(periods, position);
    const tirePeriods = periods.filter((period) => period.tireId === tireId);
    const row = await selectLatestReading(session, vehicleId, tirePeriods);
    if (row) readings.push({ ...applyAlertThreshold(row, settings), position });
  }
  return readings;
}

function loadOverview(context: ServiceContext, vehicle: Vehicle): Promise<VehicleOverview> {
  const { database, settings } = context;
  return database.read(async (session) => {
    const selectLatest = async (type: 'engine' | 'paint') =>
      getApplicableChecks(vehicle).includes(type)
        ? selectLatestReport(session, settings, matchCompleteReports(vehicle.id, type))
        : null;
    return {
      vehicle,
      engineReport: await selectLatest('engine'),
      paintReport: await selectLatest('paint'),
      tireReadings: await selectMountedTireReadings(session, settings, vehicle.id),
    };
  });
}

export async function getVehicleOverview(context: ServiceContext, vehicleId: string) {
  const vehicle = await getVehicle(context, vehicleId);
  return vehicle && loadOverview(context, vehicle);
}

export async function listVehicleOverviews(context: ServiceContext): Promise<VehicleOverview[]> {
  const vehicles = await listVehicles(context);
  return Promise.all(vehicles.map((vehicle) => loadOverview(context, vehicle)));
}
