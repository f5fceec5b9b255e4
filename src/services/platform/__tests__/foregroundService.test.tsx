import { screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { createFakeNotificationAdapters } from '../../../../test/fakes/fakeNotificationAdapters';
import { renderApp, stopApp } from '../../../../test/support/renderApp';
import { retainForegroundService } from '../foregroundService.android';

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
  const releaseService = retainForegroundService(CALL);
  await takeOperations();
  const [runTask] = BackgroundService.start.mock.lastCall;
  releaseService();
  expect(await takeOperations()).toEqual([]);
  void runTask();
  expect(await takeOperations()).toEqual(['stop']);
});

test('a call and the connection share the service, which never starts from the background', async () => {
  setAppState('background');
  const releaseConnection = retainForegroundService(CONNECTION);
  expect(await takeOperations()).toEqual([]);
  setAppState('active');
  expect(await takeOperations()).toEqual(['start remoteMessaging']);
  const releaseCall = retainForegroundService(CALL);
  expect(await takeOperations()).toEqual(['stop', 'start microphone']);
  setAppState('background');
  releaseCall();
  expect(await takeOperations()).toEqual(['show Connection']);
  setAppState('active');
  expect(await takeOperations()).toEqual(['stop', 'start remoteMessaging']);
  releaseConnection();
  expect(await takeOperations()).toEqual(['stop']);
});

test('only Android offers Stay connected, which lasts while notifications are on and the account is open', async () => {
  const adapters = createFakeNotificationAdapters();
  adapters.notifier.retainForegroundService = retainForegroundService;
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
