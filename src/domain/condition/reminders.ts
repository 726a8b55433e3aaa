import { least, sort } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import type { VehicleOverview } from './computeCondition';
import type { CheckType } from '../common/check';

const REMINDER_HOUR = 10;
/** iOS keeps 64 scheduled notifications, and tire alerts need some of them. */
const MAX_REMINDER_COUNT = 60;

export interface Reminder extends VehicleOverview {
  /** The check that is due first. */
  check: CheckType;
  deliverAt: number;
}

function getReminderTime(day: number | Date): number {
  return setHours(startOfDay(day), REMINDER_HOUR).getTime();
}

function planReminder(overview: VehicleOverview, now: number): Reminder | null {
  const { vehicle, condition } = overview;
  if (vehicle.purpose !== 'owned' || vehicle.archivedAt !== null) return null;
  const dueChecks = condition.applicableChecks.flatMap((check) => {
    const { dueAt } = condition[check];
    return dueAt === null ? [] : [{ check, dueAt }];
  });
  const earliest = least(dueChecks, ({ dueAt }) => dueAt);
  if (!earliest) return null;

  const dueTime = getReminderTime(earliest.dueAt);
  const deliverAt = dueTime > now ? dueTime : getReminderTime(addDays(now, 1));
  return { ...overview, check: earliest.check, deliverAt };
}

/** Returns at most one reminder for each owned vehicle, soonest first. */
export function planReminders(overviews: readonly VehicleOverview[], now: number): Reminder[] {
  const reminders = overviews.flatMap((overview) => planReminder(overview, now) ?? []);
  return sort(reminders, (reminder) => reminder.deliverAt).slice(0, MAX_REMINDER_COUNT);
}
