import { act, screen, waitFor } from '@testing-library/react-native';
import { generatePng } from '../../../test/support/generatedImages';
import { ALICE, BOB, createTestServer, renderApp } from '../../../test/support/renderApp';

const pressButton = async (user, name) => user.press((await screen.findAllByRole('button', { name })).at(-1));

test('Sign out counts unsynced changes, names a group that exists only here, and does not wait for the server', async () => {
  const server = createTestServer();
  server.callables.revokeDevice = () => new Promise(() => {});
  server.seedConversation('group', { kind: 'group', title: 'Old club', memberIds: [ALICE.id] });
  server.seedMessage('group', BOB, { body: 'Goodbye', serverAt: 1_000 });
  server.seedMessage(server.seedContact(BOB), BOB, { kind: 'hologram' });
  const { user, adapters } = await renderApp(server);
  await screen.findByText('Update Tern to see this message');
  await waitFor(() => expect(adapters.keyValueStore.dumpRows()).toContain('messages/group/pages'));
  await act(async () =>
    server.setDocument(`users/${ALICE.id}/conversationStates/group`, {
      removedAt: Date.now(),
      hasAllPeriods: true,
      isGroupRemoved: true,
    }),
  );
  server.commitWrites = () => new Promise(() => {});
  await user.longPress(screen.getAllByTestId('chat-row')[0]);
  await user.press(await screen.findByRole('menuitem', { name: 'Mute' }));
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  await pressButton(user, 'Sign out');
  expect(
    await screen.findByText(/1 unsynced change will be lost\.\s+These groups no longer exist.*: Old club/),
  ).toBeOnTheScreen();

  const signOut = jest.spyOn(server, 'signOut');
  await pressButton(user, 'Sign out');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  await waitFor(() => expect([signOut.mock.calls.length, adapters.keyValueStore.dumpRows()]).toEqual([1, '[]']));
});

test('saving only a photo keeps a name and handle that another device changed meanwhile', async () => {
  const server = createTestServer();
  const { user, adapters } = await renderApp(server);
  adapters.mediaDevice.pickFiles = async () => [
    { content: new Blob([generatePng()]), fileName: 'me.png', mime: 'image/png' },
  ];
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  await pressButton(user, /Edit/);
  await screen.findByDisplayValue('Alice Moreau');
  await act(async () => server.setDocument(`users/${ALICE.id}`, { displayName: 'Alicia', handle: 'alicia' }));
  await pressButton(user, /photo/i);
  await screen.findByRole('button', { name: /Remove/ });
  await pressButton(user, 'Save');
  await waitFor(() =>
    expect(server.documents.get(`users/${ALICE.id}`)).toMatchObject({
      displayName: 'Alicia',
      handle: 'alicia',
      avatarKey: expect.any(String),
    }),
  );
});
