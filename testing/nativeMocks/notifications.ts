// expo-notifications.
import { createPermissionMethods, phone } from './phone';

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const [getPermissionsAsync, requestPermissionsAsync] =
  createPermissionMethods('notifications');

export function setNotificationHandler(): void {}
export async function setNotificationChannelAsync(): Promise<void> {}

export async function scheduleNotificationAsync(request): Promise<string> {
  phone.notifications.set(request.identifier, request);
  return request.identifier;
}

const removeNotification = async (id: string) => void phone.notifications.delete(id);
const removeAllNotifications = async () => phone.notifications.clear();
export const cancelScheduledNotificationAsync = removeNotification;
export const dismissNotificationAsync = removeNotification;
export const cancelAllScheduledNotificationsAsync = removeAllNotifications;
export const dismissAllNotificationsAsync = removeAllNotifications;

/** The tap that launches the app precedes every listener, and is available only here. */
export const getLastNotificationResponse = () => phone.lastNotificationResponse;
export const clearLastNotificationResponse = () => void (phone.lastNotificationResponse = null);
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
