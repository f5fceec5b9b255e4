import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Dimensions, Linking } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { BOB, createTestServer, renderApp } from '../../../test/support/renderApp';

const PORTRAIT_SIZE = Dimensions.get('window');
const resizeWindow = (size) => act(() => Dimensions.set({ window: size, screen: size }));

beforeEach(() => jest.clearAllMocks());
afterEach(() => resizeWindow(PORTRAIT_SIZE));

test('a form survives rotation, and the back swipe requests confirmation before discarding it', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  await user.press(await screen.findByRole('button', { name: 'Edit' }));
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Alicia');
  resizeWindow({ ...PORTRAIT_SIZE, width: PORTRAIT_SIZE.height, height: PORTRAIT_SIZE.width });
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Alicia');

  const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(props).toMatchObject({ fullScreenSwipeEnabled: false, preventNativeDismiss: true });
  act(() => props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  expect(screen.queryByLabelText('Display name')).toBeNull();
  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  for (const name of ['Back', 'Discard']) await user.press(screen.getByRole('button', { name }));
  expect(screen.getByRole('tab', { name: 'Me' })).toBeSelected();
});

test('a link opens Contact Info above its chat, and the back action returns to the chat', async () => {
  const server = createTestServer();
  const url = `tern://chats/${server.seedContact(BOB)}/info`;
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(server);
  await waitFor(() => expect(Linking.getInitialURL).toHaveBeenCalled());
  await act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await screen.findByRole('button', { name: 'Block' });

  act(() => void addBackListener.mock.lastCall[1]());
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('an open chat shows Yesterday after midnight', async () => {
  const server = createTestServer();
  server.seedMessage(server.seedContact(BOB), BOB, { body: 'Good night' });
  let elapsedMs = 0;
  const { user } = await renderApp(server, { adapters: { getDeviceTime: () => Date.now() + elapsedMs } });
  await user.press(await screen.findByTestId('chat-row'));
  await screen.findByText('Today');
  elapsedMs = 86_400_000;
  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});
