import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { ALICE, BOB, CAROL, createTestServer, renderApp } from '../../../test/support/renderApp';
import { FONT_FAMILY } from '../../config/designTokens';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const GROUP_ID = '7e0f7a53-51b5-4a0e-9d0b-0c2f5f6a8b11';
const findChatRow = (title) => screen.findByRole('button', { name: new RegExp(title) });

async function startApp(seedMessages = () => undefined) {
  const server = createTestServer();
  const members = [ALICE, BOB, CAROL];
  const directId = server.seedContact(CAROL);
  server.seedConversation(GROUP_ID, {
    kind: 'group',
    title: 'Hiking',
    memberIds: members.map(({ id }) => id),
    rosterRevision: 1,
  });
  const profiles = Object.fromEntries(members.map((member) => [member.id, member]));
  server.setDocument(`conversations/${GROUP_ID}/rosters/current`, { conversationId: GROUP_ID, revision: 1, profiles });
  server.seedMessage(GROUP_ID, BOB, { body: 'Bring the tent', serverAt: new Date(2024, 4, 6, 12).getTime() });
  seedMessages(server);
  const { user } = await renderApp(server);
  const pressControl = async (name, role = 'button') => user.press(await screen.findByRole(role, { name }));
  return {
    server,
    user,
    directId,
    pressControl,
    openGroup: async () => user.press(await findChatRow('Hiking')),
    typeMessage: async (text) => user.paste(await screen.findByLabelText('Message'), text),
    async chooseMenuItem(text, name) {
      await user.longPress(await screen.findByText(text));
      await pressControl(name, 'menuitem');
    },
    waitForDocument: (fields) =>
      waitFor(() => expect([...server.documents.values()]).toContainEqual(expect.objectContaining(fields))),
  };
}

test('the composer formats, mentions, inserts emoji, edits, restores recalled text and splits a long paste', async () => {
  const { server, user, pressControl, openGroup, typeMessage, chooseMenuItem, waitForDocument } = await startApp();
  await openGroup();
  await typeMessage('noon @ta');
  await pressControl('Bob Tanaka @bob', 'menuitem');
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', { nativeEvent: { selection: { start: 0, end: 4 } } });
  await pressControl('Bold');
  await pressControl('Send');
  const mention = { type: 'mention', offset: 5, length: 4, userId: BOB.id };
  await waitForDocument({ body: 'noon @bob', entities: [{ type: 'bold', offset: 0, length: 4 }, mention] });
  expect(screen.getByText('noon')).toHaveStyle({ fontFamily: FONT_FAMILY.bold });

  await chooseMenuItem('noon', 'Edit');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('**noon** @bob');
  await typeMessage('```\nnpm ci\n```');
  await chooseMenuItem('noon', 'Edit');
  await pressControl('Cancel');
  await pressControl('Save');
  await screen.findByText(/^edited/);
  await waitForDocument({ body: 'npm ci', editedAt: expect.any(Number) });
  await pressControl('Copy code');
  await waitFor(() => expect(setStringAsync).toHaveBeenLastCalledWith('npm ci'));

  server.callables.recallMessage = ({ messageId }) =>
    server.setDocument(`conversations/${GROUP_ID}/messages/${messageId}`, { state: 'recalled' });
  await chooseMenuItem('npm ci', 'Recall');
  await pressControl('Edit and resend');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/```\s+npm ci\s+```/);

  await typeMessage(`${'a'.repeat(3_000)} ${'b'.repeat(3_000)}`);
  await pressControl('Send as several messages');
  await waitForDocument({ body: 'b'.repeat(3_000) });

  await pressControl('Emoji');
  await user.paste(await screen.findByLabelText('Search emoji'), 'thumbs up');
  for (const name of ['Skin tone', 'Medium skin tone', 'thumbs up', 'Send']) await pressControl(name);
  expect(await screen.findByTestId('large-emoji')).toHaveTextContent('👍🏽');
});

test('several messages are selected and forwarded in order, and one is pinned', async () => {
  const app = await startApp((server) => server.seedMessage(GROUP_ID, BOB, { body: 'And the stove' }));
  const { server, directId, pressControl, chooseMenuItem } = app;
  server.callables.pinMessage = jest.fn();
  await app.openGroup();
  await chooseMenuItem('And the stove', 'Select');
  await pressControl('Bring the tent', 'checkbox');
  await screen.findByText('2 selected');
  await pressControl('Forward');
  await pressControl(/Carol Singh/, 'checkbox');
  await pressControl('Send');
  await waitFor(() =>
    expect([...server.documents.values()].filter(({ isForwarded }) => isForwarded)).toMatchObject([
      { conversationId: directId, body: 'Bring the tent' },
      { conversationId: directId, body: 'And the stove' },
    ]),
  );
  expect(screen.queryByTestId('selection-bar')).toBeNull();

  await chooseMenuItem('Bring the tent', 'Pin');
  await waitFor(() => expect(screen.getByTestId('pinned-bar')).toHaveTextContent(/Bring the tent/));
  await waitFor(() =>
    expect(server.callables.pinMessage).toHaveBeenCalledWith(expect.objectContaining({ isPinned: true })),
  );
});

test('the chat list filters, archives, marks, mutes for a time, shows a synced draft and starts a chat', async () => {
  const entities = [{ type: 'mention', offset: 0, length: 6, userId: ALICE.id }];
  const app = await startApp((server) => server.seedMessage(GROUP_ID, BOB, { body: '@alice', entities }));
  const { server, directId, pressControl, chooseMenuItem, waitForDocument } = app;
  const waitForRowCount = (count) => waitFor(() => expect(screen.queryAllByTestId('chat-row')).toHaveLength(count));
  await screen.findByLabelText('You were mentioned');
  await waitForRowCount(2);
  await pressControl('Unread');
  await waitForRowCount(1);
  await chooseMenuItem('Hiking', 'Mark as read');
  await screen.findByText('No unread chats.');

  await pressControl('Groups');
  await chooseMenuItem('Hiking', 'Mark as unread');
  await screen.findByLabelText('Marked as unread');
  expect(screen.getByText('Hiking')).toHaveStyle({ fontFamily: FONT_FAMILY.bold });
  await chooseMenuItem('Hiking', 'Mute for…');
  await pressControl('8 hours');
  await chooseMenuItem('Hiking', 'Archive');
  await waitForDocument({
    isArchived: true,
    isMarkedUnread: true,
    mutedUntil: expect.closeTo(Date.now() + 8 * 3_600_000, -6),
  });
  await pressControl('Archived');
  await screen.findByLabelText('Muted');

  const draft = { text: 'From the laptop', replyToMessageId: null, updatedAt: 1 };
  await act(async () => server.setDocument(`users/${ALICE.id}/conversationStates/${directId}`, { draft }));
  await pressControl('New chat');
  await pressControl(/Carol Singh/);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('From the laptop');
});

test('search matches words in any order, finds a contact and narrows by sender, kind and date; text can be larger', async () => {
  const { user, pressControl } = await startApp((server) =>
    server.seedMessage(GROUP_ID, CAROL, { body: 'Tent to bring: example.com/tent' }),
  );
  const waitForResults = (...texts) =>
    waitFor(() => {
      const results = screen.getAllByTestId('search-result');
      expect(results).toHaveLength(texts.length);
      for (const text of texts)
        expect(results.some((result) => within(result).queryAllByText(text).length > 0)).toBe(true);
    });
  await user.paste(await screen.findByLabelText('Search'), '@carol');
  await waitForResults('Carol Singh');
  await user.paste(screen.getByLabelText('Search'), 'tent bring');
  await waitForResults(/example/, /the/);
  await pressControl('Links');
  await waitForResults(/example/);
  for (const name of ['Links', 'Sender', 'Bob Tanaka']) await pressControl(name);
  await waitForResults(/the/);

  for (const name of ['Bob Tanaka', 'Date']) await pressControl(name);
  for (const label of ['First day', 'Last day']) {
    if (Platform.OS === 'android') await user.press(screen.getByHintText(label));
    const picker =
      Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.getByLabelText(label).props;
    await act(async () => picker.onValueChange({}, new Date(2024, 4, 6)));
  }
  await pressControl('Search these days');
  await waitForResults(/the/);

  await pressControl('Me', 'tab');
  await pressControl('Appearance');
  await pressControl('Extra large', 'radio');
  expect(screen.getByText('Extra large')).toHaveStyle({ fontSize: 15 });
});
