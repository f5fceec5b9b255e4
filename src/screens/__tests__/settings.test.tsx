import { act, screen, waitFor, within } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import { createFakeNotificationAdapters } from '../../../test/fakes/fakeNotificationAdapters';
import { ALICE, BOB, createTestServer, renderApp, SESSION } from '../../../test/support/renderApp';
import spanish from '../../i18n/locales/es/strings';
import thai from '../../i18n/locales/th/strings';

afterEach(() => useLocales.mockReturnValue([{ languageTag: 'en-US' }]));

async function openSetting(user, name, tabName = 'Me') {
  await user.press(await screen.findByRole('tab', { name: tabName }));
  await user.press(await screen.findByLabelText(name));
}

test('starts in the system language and syncs an override', async () => {
  useLocales.mockReturnValue([{ languageTag: 'de-DE' }, { languageTag: 'th-TH' }]);
  const server = createTestServer();
  const { user } = await renderApp(server);
  await openSetting(user, thai.settings.language.title, thai.common.tabs.Me);
  await user.press(await screen.findByLabelText('Español'));
  expect(await screen.findByRole('heading', { name: spanish.settings.language.title })).toBeOnTheScreen();
  expect(server.documents.get(`users/${ALICE.id}`).language).toBe('es');
});

test('requests the permission once, links to the settings after a denial, and still shows toasts', async () => {
  const adapters = createFakeNotificationAdapters('undetermined');
  const requestPermission = jest.fn(async () => void (adapters.notifier.permission = 'denied'));
  Object.assign(adapters.notifier, { requiresUserGesture: false, requestPermission });
  const server = createTestServer();
  const conversationId = server.seedContact(BOB);
  const { user } = await renderApp(server, { adapters });
  await openSetting(user, 'Notifications');
  await user.press(await screen.findByLabelText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByText('Notifications off.', { includeHiddenElements: true })).toBeTruthy();

  await act(async () => server.seedMessage(conversationId, BOB, { body: 'Lunch?' }));
  await user.press(within(await screen.findByTestId('toast')).getByText('Lunch?'));
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('applies a color scheme to the system, and signs out another device', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const server = createTestServer();
  const device = { userId: ALICE.id, lastSeenAt: Date.now() };
  const otherDeviceId = '11111111-1111-4111-8111-111111111111';
  server.setDocument(`devices/${SESSION.deviceId}`, { ...device, name: 'Pixel 9', platform: 'android' });
  server.setDocument(`devices/${otherDeviceId}`, { ...device, name: 'Firefox · Linux', platform: 'desktop' });
  server.callables.revokeDevice = jest.fn();
  const { user } = await renderApp(server);
  await openSetting(user, 'Appearance');
  await user.press(await screen.findByLabelText('Dark'));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');

  await user.press(screen.getByLabelText('Back'));
  await openSetting(user, 'Devices');
  expect(within(await screen.findByLabelText('Pixel 9')).getByText('This device')).toBeOnTheScreen();
  await user.press(within(screen.getByLabelText('Firefox · Linux')).getByLabelText('Sign out'));
  await user.press((await screen.findAllByText('Sign out')).at(-1));
  await waitFor(() => expect(server.callables.revokeDevice).toHaveBeenCalledWith({ deviceId: otherDeviceId }));
});
