import { render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { createFakeNotificationAdapters } from '../../../../test/fakes/fakeNotificationAdapters';
import { BOB, createTestServer, renderApp, stopApp } from '../../../../test/support/renderApp';
import { setForegroundService } from '../foregroundService.android';

const CONNECTION = { title: 'Connection', description: '', usesMicrophone: false };
const CALL = { title: 'Call', description: '', usesMicrophone: true };
const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
const operations = [];

async function takeOperations() {
  await new Promise(setImmediate);
  return operations.splice(0);
}

function setAppState(appState) {
  AppState.currentState = appState;
  appStateListeners.forEach((listener) => listener(appState));
}

BackgroundService.start.mockImplementation(async (runTask, { foregroundServiceType }) => {
  operations.push(`start ${foregroundServiceType}`);
  void runTask();
});
BackgroundService.stop.mockImplementation(async () => operations.push('stop'));
BackgroundService.updateNotification.mockImplementation(async ({ taskTitle }) => operations.push(`show ${taskTitle}`));

test('starts with no timer, and stops only once the service is in the foreground', async () => {
  BackgroundService.start.mockResolvedValueOnce();
  setForegroundService(CALL);
  await takeOperations();
  const [runTask] = BackgroundService.start.mock.lastCall;
  setForegroundService(null);
  expect(await takeOperations()).toEqual([]);
  void runTask();
  expect(await takeOperations()).toEqual(['stop']);
});

test('a call and the connection share the service, which never starts from the background', async () => {
  setAppState('background');
  setForegroundService(CONNECTION);
  expect(await takeOperations()).toEqual([]);
  setAppState('active');
  expect(await takeOperations()).toEqual(['start remoteMessaging']);
  setForegroundService(CALL);
  expect(await takeOperations()).toEqual(['stop', 'start microphone']);
  setAppState('background');
  setForegroundService(CONNECTION);
  expect(await takeOperations()).toEqual(['show Connection']);
  setAppState('active');
  expect(await takeOperations()).toEqual(['stop', 'start remoteMessaging']);
  setForegroundService(null);
  expect(await takeOperations()).toEqual(['stop']);
});

test('only Android offers Stay connected, which lasts while notifications are on and the account is open', async () => {
  const adapters = createFakeNotificationAdapters();
  adapters.notifier.setForegroundService = setForegroundService;
  const { user } = await renderApp(undefined, { adapters });
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  await user.press(await screen.findByText('Notifications on.'));
  await screen.findByText('Show previews');
  if (Platform.OS !== 'android') return expect(screen.queryByText('Stay connected')).toBeNull();

  for (const label of ['Stay connected', 'Show notifications', 'Show notifications']) {
    const previousCount = operations.length;
    await user.press(screen.getByText(label));
    await waitFor(() => expect(operations).toHaveLength(previousCount + 1));
  }
  await stopApp();
  await waitFor(() => expect(operations).toEqual(['start remoteMessaging', 'stop', 'start remoteMessaging', 'stop']));
});

test('a notification that is opened while the interface is unmounted opens its chat at the next mount', async () => {
  const server = createTestServer();
  const conversationId = server.seedContact(BOB);
  const adapters = createFakeNotificationAdapters();
  const onOpen = jest.spyOn(adapters.notifier, 'onOpen');
  await renderApp(server, { adapters });
  await waitFor(() => expect(onOpen).toHaveBeenCalled());
  const App = screen.UNSAFE_root.type;
  screen.unmount();
  onOpen.mock.lastCall[0]({ kind: 'message', conversationId });
  render(<App />);
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});
