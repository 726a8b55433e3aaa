import { getRecheckAt, getWorstCheckStatus } from '@/domain/condition/vehicleOverview';
import { needsReplacement } from '@/domain/tire/tire';
import { createLocalizer } from '@/i18n/localizer';
import { describeVerdict } from '@/i18n/reportText';

import type { ServiceContext } from '../context';
import { getReminderId, getTireAlertId } from './notificationIds';
import { enqueueNotificationChange } from './notificationQueue';
import { listVehicleOverviews } from '../garage/overviews';
import { getVehicle } from '../garage/vehicles';
import { requestPermission } from '../permissions';
import { getReport } from '../reports/reportQueries';
import type { LocalNotification } from '../services';

/** Asks for the permission when the first notification is due, where the reason is evident. */
async function scheduleWithPermission(context: ServiceContext, notification: LocalNotification) {
  const status = await requestPermission(context, 'notifications');
  if (status === 'granted') await context.notificationScheduler.schedule(notification);
}

async function applyTireAlert(context: ServiceContext, reportId: string): Promise<void> {
  const report = await getReport(context, reportId);
  if (report?.type !== 'tire' || report.status !== 'complete') return;
  const vehicle = await getVehicle(context, report.vehicleId);
  const id = getTireAlertId(reportId);
  const wornReadings = report.tireReadings.filter((reading) => needsReplacement(reading.safety));
  if (!vehicle || wornReadings.length === 0 || !context.settings.remindersOn) {
    return context.notificationScheduler.cancel(id);
  }

  const localizer = createLocalizer(context.settings);
  const { t, formatDepth, joinList } = localizer;
  const tires = wornReadings.map(
    ({ position, minMm }) => `${t(`tire.positions.${position}`)} ${formatDepth(minMm)}`,
  );
  await scheduleWithPermission(context, {
    id,
    title: describeVerdict(localizer, report),
    body: t('notifications.tireAlert', { nickname: vehicle.nickname, tires: joinList(tires) }),
    target: { reportId },
    deliverAt: null,
  });
}

async function applyReminders(context: ServiceContext): Promise<void> {
  const { t } = createLocalizer(context.settings);
  for (const overview of await listVehicleOverviews(context)) {
    const { id: vehicleId, nickname } = overview.vehicle;
    const id = getReminderId(vehicleId);
    const deliverAt = getRecheckAt(overview);
    if (!context.settings.remindersOn || deliverAt === null || deliverAt <= Date.now()) {
      await context.notificationScheduler.cancel(id);
      continue;
    }
    const isOk = getWorstCheckStatus(overview) === 'ok';
    await scheduleWithPermission(context, {
      id,
      title: t('notifications.reminderTitle', { nickname }),
      body: t(isOk ? 'notifications.reminderAfterOk' : 'notifications.reminderAfterAttention'),
      target: { vehicleId },
      deliverAt,
    });
  }
}

/** Delivers the alert of a tire report, or withdraws it when no tire needs replacing. */
export function updateTireAlert(context: ServiceContext, reportId: string): Promise<void> {
  return enqueueNotificationChange(() => applyTireAlert(context, reportId));
}

/** Leaves exactly one future reminder for each owned vehicle that has a result. */
export function updateReminders(context: ServiceContext): Promise<void> {
  return enqueueNotificationChange(() => applyReminders(context));
}
