import type { LocalNotification, NotificationTarget } from '@/services/services';

type TapListener = (target: NotificationTarget) => void;

export function createFakeNotificationScheduler() {
  const notifications = new Map<string, LocalNotification>();
  const listeners = new Set<TapListener>();
  return {
    /** Returns the scheduled and delivered notifications that are not cancelled. */
    listNotifications: () => [...notifications.values()],
    emitTap: (target: NotificationTarget) => listeners.forEach((listener) => listener(target)),

    setChannelName: async (_name: string) => {},
    async schedule(notification: LocalNotification) {
      notifications.set(notification.id, notification);
    },
    async cancel(id: string) {
      notifications.delete(id);
    },
    cancelAll: async () => notifications.clear(),
    subscribeToTaps(listener: TapListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
