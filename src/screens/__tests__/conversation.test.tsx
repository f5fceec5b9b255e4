import { act, screen, waitFor } from '@testing-library/react-native';
import { createMemoryKeyValueStore } from '../../../test/fakes/memoryKeyValueStore';
import { BOB, CAROL, createTestServer, renderApp, stopApp } from '../../../test/support/renderApp';

async function openChatWithBob() {
  const server = createTestServer();
  server.seedMessage(server.seedContact(BOB), BOB, { body: 'Lunch?' });
  const { user, adapters } = await renderApp(server);
  await user.press(await screen.findByTestId('chat-row'));
  await screen.findByTestId('message-row');
  return { server, user, adapters };
}

test('queues a message offline and sends it on reconnection', async () => {
  const { user, adapters } = await openChatWithBob();
  act(() => adapters.deviceStatus.setState({ isOnline: false }));
  await user.paste(screen.getByLabelText('Message'), 'At noon');
  await user.press(screen.getByRole('button', { name: 'Send' }));
  expect(screen.getByText('Offline – messages will send when connected.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Sending')).toBeOnTheScreen();
  act(() => adapters.deviceStatus.setState({ isOnline: true }));
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('starts offline from the stored list and opens a chat', async () => {
  const { server, adapters } = await openChatWithBob();
  await waitFor(() => expect(adapters.keyValueStore.dumpRows()).toMatch(/pages/));
  const keyValueStore = createMemoryKeyValueStore();
  await keyValueStore.writeEntries(JSON.parse(adapters.keyValueStore.dumpRows()));
  await stopApp();
  screen.unmount();
  adapters.deviceStatus.setState({ isOnline: false });

  const { user } = await renderApp(server, { adapters: { keyValueStore, deviceStatus: adapters.deviceStatus } });
  await user.press(await screen.findByTestId('chat-row'));
  expect(await screen.findByTestId('message-row')).toHaveTextContent(/Lunch\?/);
});

test('keeps a message that is over the limit and names the limit', async () => {
  const { user } = await openChatWithBob();
  await user.paste(screen.getByLabelText('Message'), 'a'.repeat(4_001));
  expect(screen.getByText('Messages can have up to 4,000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(4_001);
});

test('deletes a message for the user from the long-press menu', async () => {
  const { user } = await openChatWithBob();
  await user.longPress(screen.getByTestId('message-bubble'));
  await user.press(await screen.findByRole('menuitem', { name: 'Delete for me' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  expect(await screen.findByText('No messages yet. Say hello!')).toBeOnTheScreen();
});

test('accepts a contact request', async () => {
  const server = createTestServer();
  server.seedContact(CAROL, 'pending');
  server.callables.updateContactLink = ({ action }) => action === 'accept' && server.seedContact(CAROL);
  const { user } = await renderApp(server);
  await user.press(screen.getByRole('tab', { name: 'Contacts' }));
  await user.press(await screen.findByRole('button', { name: 'Accept' }));
  expect(await screen.findByText('1 contact')).toBeOnTheScreen();
});

test('sign-out counts the unsent messages and wipes the store, offline too', async () => {
  const { user, adapters } = await openChatWithBob();
  act(() => adapters.deviceStatus.setState({ isOnline: false }));
  await user.paste(screen.getByLabelText('Message'), 'Unsent');
  await user.press(screen.getByRole('button', { name: 'Send' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(await screen.findByText(/1 unsent message will be lost/)).toBeOnTheScreen();
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('E-mail address');
  expect(await adapters.keyValueStore.getKeys()).toEqual([]);
});
