import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { systemNotifier } from '../platform/systemNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { kind: 'message', eventId: 'm1', eventTime: 1, conversationId: 'c1', title: 'Bob', body: 'hi' };

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await systemNotifier.getPermission()).toBe(expectedPermission);
});

test('shows a notification, reports the tap that launched the app, and dismisses only its own', async () => {
  await systemNotifier.startSession({ deviceId: 'device', channelName: 'Messages' });
  await systemNotifier.showNotification(NOTIFICATION);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const trigger =
    Platform.OS === 'android' ? { channelId: Notifications.setNotificationChannelAsync.mock.lastCall[0] } : null;
  expect(request).toMatchObject({ identifier: 'message/c1', content: { title: 'Bob', body: 'hi' }, trigger });

  const handleOpen = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  systemNotifier.onOpen(handleOpen);
  expect(handleOpen.mock.calls).toEqual([[NOTIFICATION]]);

  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request },
    { request: { identifier: 'service', content: {} } },
  ]);
  for (const changes of [{}, { eventId: 'm0', body: 'other' }, { body: 'hello' }])
    await systemNotifier.updateNotification({ ...NOTIFICATION, ...changes });
  expect(Notifications.scheduleNotificationAsync.mock.calls.slice(1)).toMatchObject([
    [{ identifier: 'message/c1', content: { body: 'hello', sound: false } }],
  ]);
  await systemNotifier.dismissNotifications(() => true);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['message/c1']]);
});
