import type { ServiceContext } from '../context';
import { requestPermission } from '../permissions';
import type { LocalNotification } from '../services';

/** Asks for the permission when the first notification is due, where the reason is evident. */
export async function scheduleWithPermission(
  context: ServiceContext,
  notification: LocalNotification,
): Promise<void> {
  const status = await requestPermission(context, 'notifications');
  if (status === 'granted') await context.notificationScheduler.schedule(notification);
}
