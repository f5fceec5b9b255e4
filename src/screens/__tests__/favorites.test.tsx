import { act, screen, waitFor } from '@testing-library/react-native';
import { buildImageAttachment } from '../../../test/support/attachmentFixture';
import { ALICE, BOB, CAROL, createTestServer, renderApp } from '../../../test/support/renderApp';
import { startEditorPage } from '../../../test/support/webViewMock';

const getButton = (name) => screen.getByRole('button', { name });

async function openNewNote(serverOverrides) {
  const server = Object.assign(createTestServer(), serverOverrides);
  const { user, adapters } = await renderApp(server);
  await user.press(screen.getByRole('tab', { name: 'Favorites' }));
  await screen.findByText('Nothing saved yet.');
  await user.press(getButton('New note'));
  return { server, user, adapters, page: await startEditorPage() };
}

test('exchanges text and commands with the editor page, and saves a to-do checked in the preview', async () => {
  const { server, user, page } = await openNewNote();
  page.insertText('- [ ] Milk\n- [ ] ');
  await user.press(getButton('Bold'));
  expect(page.messages.at(-1)).toEqual({ type: 'command', command: 'bold' });
  await user.press(getButton('Preview'));
  await user.press(screen.getByText('Milk'));
  expect(page.getText()).toBe('- [x] Milk\n- [ ] ');

  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  await screen.findByText('Saved');
  expect([...server.documents.values()].filter(({ kind }) => kind === 'note')).toMatchObject([
    { bodyMarkdown: '- [x] Milk\n- [ ] ' },
  ]);
});

test('names the limit of a note that is too long, and counts the note at sign-out', async () => {
  const { user, adapters, page } = await openNewNote();
  page.insertText('a'.repeat(20_001));
  act(() => adapters.deviceStatus.setState({ isFocused: false }));
  expect(screen.getByText('Notes can have up to 20,000 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Saved on this device only')).toBeOnTheScreen();
  await user.press(getButton('Back'));
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(await screen.findByText(/1 unsynced note will be lost/)).toBeOnTheScreen();
});

test('lists a saved image under Files and opens it after the user has left its group', async () => {
  const server = createTestServer();
  server.seedConversation('group', {
    kind: 'group',
    title: 'Trip',
    memberIds: [ALICE.id, BOB.id, CAROL.id],
    rosterRevision: 1,
  });
  server.setDocument('conversations/group/rosters/current', {
    conversationId: 'group',
    revision: 1,
    profiles: { [BOB.id]: BOB },
  });
  server.seedMessage('group', BOB, { kind: 'image', attachment: buildImageAttachment(BOB.id) });
  const { user } = await renderApp(server);
  await user.press(await screen.findByTestId('chat-row'));
  await user.longPress(await screen.findByTestId('message-bubble'));
  await user.press(await screen.findByRole('menuitem', { name: 'Add to Favorites' }));
  server.setDocument(`users/${ALICE.id}/conversationStates/group`, { removedAt: Date.now() });
  await waitFor(() => expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen());

  await user.press(getButton('Back'));
  await user.press(screen.getByRole('tab', { name: 'Favorites' }));
  await user.press(await screen.findByRole('button', { name: 'Files' }));
  await user.press(await screen.findByText('pier.png'));
  expect(await screen.findByTestId('saved-item')).toHaveTextContent(/Bob Tanaka.*Trip/);
});

test('shows that a note is saved on this device when the server does not answer', async () => {
  const { adapters, page } = await openNewNote({ commitWrites: () => new Promise(() => undefined) });
  page.insertText('Milk');
  act(() => adapters.deviceStatus.setState({ isFocused: false }));
  expect(await screen.findByText('Saved on this device', {}, { timeout: 10_000 })).toBeOnTheScreen();
});
