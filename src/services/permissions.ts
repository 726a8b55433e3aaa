import { createLocalizer } from '@/i18n/localizer';

import type { ServiceContext } from './context';
import type { PermissionName, PermissionStatus } from './services';

function updateNotificationChannel(context: ServiceContext): Promise<void> {
  const { t } = createLocalizer(context.settings);
  return context.notificationScheduler.setChannelName(t('notifications.channelName'));
}

/** Shows the system prompt only when the user has not answered it yet. */
export async function requestPermission(
  context: ServiceContext,
  name: PermissionName,
): Promise<PermissionStatus> {
  if (name === 'notifications') await updateNotificationChannel(context);
  const status = await context.permissions.getStatus(name);
  return status === 'undetermined' ? context.permissions.request(name) : status;
}
