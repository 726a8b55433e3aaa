import * as Notifications from 'expo-notifications';

import { createNotificationScheduler } from '../notificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const TARGET = { reportId: 'report-1' };
const NOTIFICATION = { id: 'tire-1', title: 'Replace soon', body: 'Front left', target: TARGET };

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

function mockLaunchResponse() {
  library.getLastNotificationResponse.mockReturnValue(createResponse(TARGET));
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
}

function subscribeToTaps() {
  const listener = jest.fn();
  createNotificationScheduler().subscribeToTaps(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

async function getScheduledTrigger(deliverAt: number | null) {
  await createNotificationScheduler().schedule({ ...NOTIFICATION, deliverAt });
  return library.scheduleNotificationAsync.mock.lastCall[0].trigger;
}

beforeEach(() => jest.resetAllMocks());

it('shows notifications while the app is in the foreground', async () => {
  createNotificationScheduler();
  const [handler] = library.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('creates the channel that it schedules on', async () => {
  await createNotificationScheduler().setChannelName('提醒');
  const { channelId } = await getScheduledTrigger(null);
  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
    channelId,
    expect.objectContaining({ name: '提醒' }),
  );
});

it('schedules a future notification by date', async () => {
  const date = Date.now() + 60_000;
  expect(await getScheduledTrigger(date)).toEqual({ type: 'date', date, channelId: 'reminders' });
});

it.each([null, 0])('delivers immediately when deliverAt is %s', async (deliverAt) => {
  expect(await getScheduledTrigger(deliverAt)).toEqual({ channelId: 'reminders' });
});

it('replaces a scheduled notification with an immediate one of the same id', async () => {
  await getScheduledTrigger(null);
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('tire-1');
});

it('cancels both the scheduled and the delivered notification', async () => {
  await createNotificationScheduler().cancel('tire-1');
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('tire-1');
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('tire-1');
});

it('cancels all scheduled and delivered notifications', async () => {
  await createNotificationScheduler().cancelAll();
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  const { listener, emitResponse } = subscribeToTaps();
  emitResponse(createResponse({ vehicleId: 'vehicle-1' }));
  expect(listener).toHaveBeenCalledWith({ vehicleId: 'vehicle-1' });
});

it('ignores a tap without a target', () => {
  const { listener, emitResponse } = subscribeToTaps();
  emitResponse(createResponse(null));
  expect(listener).not.toHaveBeenCalled();
});

it('reports the tap that launched the app', () => {
  mockLaunchResponse();
  expect(subscribeToTaps().listener).toHaveBeenCalledWith(TARGET);
});

it('does not repeat the launch tap for a second subscriber', () => {
  mockLaunchResponse();
  subscribeToTaps();
  expect(subscribeToTaps().listener).not.toHaveBeenCalled();
});
