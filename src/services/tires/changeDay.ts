import { endOfDay } from 'date-fns/endOfDay';
import { and, between, eq, max, min } from 'drizzle-orm';

import type { MeasurementTime } from '@/domain/common/sequence';
import type { DistanceUnit } from '@/domain/common/units';
import { getLatestOdometer, type DatedOdometer } from '@/domain/garage/odometer';
import { getSlotTime, type DayCheck } from '@/domain/tire/changeTime';
import { getMountPeriods, getPeriodAt } from '@/domain/tire/tireChanges';

import { selectTireChanges } from './tireChanges';
import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { tireReadings } from '../database/schema';
import { selectRecentEntries } from '../garage/odometerEntries';

export interface ChangeDayRequest {
  vehicleId: string;
  odoUnit: DistanceUnit;
  dayStart: number;
  /** The change that is edited, which is left out. */
  changeId?: string;
}

/** A moment of the day at which a change can be placed. */
export interface ChangeSlot {
  /** Null stands for the time of saving. */
  time: MeasurementTime | null;
  previousOdometer: DatedOdometer;
  mountedSetId: string | null;
}

export interface ChangeDay {
  checks: DayCheck[];
  /** One before each of `checks`, and one after the last. */
  slots: ChangeSlot[];
}

function selectChecks(session: Session, request: ChangeDayRequest): Promise<DayCheck[]> {
  const { vehicleId, dayStart } = request;
  return session
    .select({
      measuredAt: min(tireReadings.measuredAt).mapWith(Number),
      firstSequence: min(tireReadings.sequence).mapWith(Number),
      lastSequence: max(tireReadings.sequence).mapWith(Number),
      minMm: min(tireReadings.minMm).mapWith(Number),
    })
    .from(tireReadings)
    .where(
      and(
        eq(tireReadings.vehicleId, vehicleId),
        between(tireReadings.measuredAt, dayStart, endOfDay(dayStart).getTime()),
      ),
    )
    .groupBy(tireReadings.reportId)
    .orderBy(min(tireReadings.sequence));
}

export function getChangeDay(
  { database }: ServiceContext,
  request: ChangeDayRequest,
): Promise<ChangeDay> {
  const { vehicleId, odoUnit, dayStart, changeId } = request;
  return database.read(async (session) => {
    const checks = await selectChecks(session, request);
    const changes = (await selectTireChanges(session, vehicleId)).filter(
      ({ id }) => id !== changeId,
    );
    const periods = getMountPeriods(vehicleId, changes);
    const changeSequences = changes.map(({ sequence }) => sequence);

    const slots: ChangeSlot[] = [];
    for (let slotIndex = 0; slotIndex <= checks.length; slotIndex++) {
      const time = getSlotTime({ dayStart, checks, changeSequences, now: Date.now() }, slotIndex);
      const entries = await selectRecentEntries(session, vehicleId, time?.sequence);
      const otherEntries = entries.filter(({ sourceId }) => sourceId !== changeId);
      slots.push({
        time,
        previousOdometer: getLatestOdometer(otherEntries, odoUnit),
        mountedSetId: getPeriodAt(periods, 'FL', time?.sequence).setId,
      });
    }
    return { checks, slots };
  });
}
