import * as Notifications from 'expo-notifications';
import { z } from 'zod/v3';

import type { NotificationScheduler } from '../services';

const CHANNEL_ID = 'reminders';
/** iOS truncates a trigger date to seconds and rejects it unless it is still in the future. */
const MIN_DELAY_MS = 2000;

const targetSchema = z.union([
  z.object({ reportId: z.string() }),
  z.object({ vehicleId: z.string() }),
]);

function createTrigger(deliverAt: number | null): Notifications.NotificationTriggerInput {
  if (deliverAt === null || deliverAt < Date.now() + MIN_DELAY_MS) return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: deliverAt,
    channelId: CHANNEL_ID,
  };
}

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async setChannelName(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    async schedule({ id, title, body, target, deliverAt }) {
      // Android presents an immediate notification without replacing a scheduled one of that id.
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target },
        trigger: createTrigger(deliverAt),
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // The module retains the last response, which a later subscriber must not receive again.
        Notifications.clearLastNotificationResponse();
        const target = targetSchema.safeParse(notification.request.content.data);
        if (target.success) listener(target.data);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
