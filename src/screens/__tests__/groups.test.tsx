import { screen } from '@testing-library/react-native';
import { ALICE, BOB, CAROL, createTestServer, renderApp } from '../../../test/support/renderApp';

test('creates a group, opens Group Info and shows why a removal is refused', async () => {
  const server = createTestServer();
  server.seedContact(BOB);
  server.seedContact(CAROL);
  server.callables.updateGroup = ({ conversationId, change: { title, userIds } }) => {
    server.seedConversation(conversationId, {
      kind: 'group',
      title,
      ownerId: ALICE.id,
      memberIds: [ALICE.id, ...userIds],
      rosterRevision: 1,
    });
    server.setDocument(`conversations/${conversationId}/rosters/current`, {
      conversationId,
      revision: 1,
      profiles: { [ALICE.id]: ALICE, [BOB.id]: BOB, [CAROL.id]: CAROL },
    });
    server.seedMessage(conversationId, ALICE, { kind: 'system', systemEvent: { type: 'created', title } });
  };
  const { user } = await renderApp(server);
  await user.press(screen.getByRole('tab', { name: 'Contacts' }));
  await user.press(await screen.findByRole('button', { name: 'New group' }));
  await user.paste(await screen.findByLabelText('Group name'), 'Hiking');
  await user.press(await screen.findByRole('checkbox', { name: /Bob/ }));
  await user.press(screen.getByRole('checkbox', { name: /Carol/ }));
  await user.press(screen.getByRole('button', { name: 'Create' }));
  expect(await screen.findByText('Alice Moreau created the group “Hiking”')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Hiking, Group Info' }));
  await user.press(await screen.findByRole('button', { name: 'Remove Carol Singh' }));
  expect(await screen.findByText('A group needs at least 3 members.')).toBeOnTheScreen();
});

test('mutes a chat from Contact Info', async () => {
  const server = createTestServer();
  const conversationId = server.seedContact(BOB);
  server.seedMessage(conversationId, BOB, { body: 'Lunch?' });
  const { user } = await renderApp(server);
  await user.press(await screen.findByTestId('chat-row'));
  await user.press(screen.getByRole('button', { name: 'Bob Tanaka, Contact Info' }));
  await user.press(await screen.findByRole('switch', { name: 'Mute' }));
  await screen.findByRole('switch', { name: 'Mute', checked: true });
  expect(server.documents.get(`users/${ALICE.id}/conversationStates/${conversationId}`).muted).toBe(true);
});
