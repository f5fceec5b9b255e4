import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildImageAttachment } from '../../../test/support/attachmentFixture';
import { ALICE, BOB, CAROL, createTestServer, renderApp } from '../../../test/support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

function typeBody(text) {
  const selection = { start: text.length, end: text.length };
  fireEvent(screen.getByLabelText('Note'), 'change', { nativeEvent: { text, selection } });
}

async function openNewNote() {
  const server = createTestServer();
  const { user, adapters } = await renderApp(server);
  await user.press(screen.getByRole('tab', { name: 'Favorites' }));
  await screen.findByText('Nothing saved yet.');
  await user.press(getButton('New note'));
  await screen.findByLabelText('Note');
  return { server, user, adapters };
}

test('formats a note, continues its list and saves a to-do checked in the preview', async () => {
  const { server, user } = await openNewNote();
  typeBody('Milk');
  await user.press(getButton('To-do item'));
  typeBody('- [ ] Milk\n');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('- [ ] Milk\n- [ ] ');
  expect(screen.getByLabelText('Note')).toHaveProp('selection', { start: 17, end: 17 });
  await user.press(getButton('Preview'));
  await user.press(screen.getByRole('checkbox', { name: 'Milk' }));

  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  await screen.findByText('Saved');
  expect([...server.documents.values()].filter(({ kind }) => kind === 'note')).toMatchObject([
    { bodyMarkdown: '- [x] Milk\n- [ ] ' },
  ]);
});

test('names the limit of a note that is too long, and counts the note at sign-out', async () => {
  const { user, adapters } = await openNewNote();
  typeBody('a'.repeat(20_001));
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
