import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { planReminders } from '@/domain/condition/reminders';
import { createLocalizer } from '@/i18n/localizer';

import { getReminderId } from './notificationIds';
import { enqueueNotificationChange } from './notificationQueue';
import { scheduleWithPermission } from './scheduleWithPermission';
import { updateTireAlerts } from './tireAlerts';
import { listVehicleOverviews } from '../condition/overviews';
import type { ServiceContext } from '../context';

async function updateReminders(context: ServiceContext, overviews: readonly VehicleOverview[]) {
  const { t } = createLocalizer(context.settings);
  const reminders = context.settings.remindersOn ? planReminders(overviews, Date.now()) : [];
  for (const { vehicle } of overviews) {
    if (reminders.some((reminder) => reminder.vehicle === vehicle)) continue;
    await context.notificationScheduler.cancel(getReminderId(vehicle.id));
  }
  for (const { vehicle, condition, check, deliverAt } of reminders) {
    const reason = condition[check].defects.length > 0 ? 'defect' : 'routine';
    await scheduleWithPermission(context, {
      id: getReminderId(vehicle.id),
      title: t('notifications.reminderTitle', { nickname: vehicle.nickname }),
      body: t(`notifications.reminders.${reason}.${check}`),
      target: { vehicleId: vehicle.id },
      deliverAt,
    });
  }
}

/** Brings the tire alerts and reminders in line with the condition of every vehicle. */
export function updateNotifications(context: ServiceContext): Promise<void> {
  return enqueueNotificationChange(async () => {
    const overviews = await listVehicleOverviews(context);
    await updateTireAlerts(context, overviews);
    await updateReminders(context, overviews);
  });
}
