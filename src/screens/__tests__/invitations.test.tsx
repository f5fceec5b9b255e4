import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking, Share } from 'react-native';
import { ALICE, BOB, CAROL, createTestServer, renderApp, SESSION, stopApp } from '../../../test/support/renderApp';

const TOKEN = '0123456789abcdef0123456789abcdef';
const LINK_URL = `https://tern.test/invite#${TOKEN}`;

beforeEach(() => jest.clearAllMocks());

test('a link that arrives during sign-in survives a restart, opens once, and joins the group', async () => {
  const server = createTestServer();
  const conversationId = randomUUID();
  server.callables.openInvitation = jest.fn(({ action }) => {
    if (action === 'join')
      server.seedConversation(conversationId, { kind: 'group', title: 'Hiking', memberIds: [BOB.id, ALICE.id] });
    const status = action === 'join' ? 'member' : 'open';
    return { kind: 'group', conversationId, title: 'Hiking', description: '', photoKey: null, memberCount: 3, status };
  });
  const { keyValueStore } = (await renderApp(server, { isSignedIn: false })).adapters;
  await act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url: LINK_URL })));
  expect(screen.getByText(/You’ve been invited/)).toBeOnTheScreen();
  await stopApp();
  screen.unmount();

  const { user } = await renderApp(server, {
    adapters: { keyValueStore },
    findFirstScreen: () => screen.findByText('3 members'),
  });
  await user.press(screen.getByRole('button', { name: 'Join' }));
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  expect(server.callables.openInvitation).toHaveBeenLastCalledWith({ token: TOKEN, action: 'join' });
  expect((await keyValueStore.getKeys()).join()).not.toContain('pendingInvitation');
});

test('Me shares the personal link and opens the operator’s pages', async () => {
  const server = createTestServer();
  server.callables.updateInvitation = () => ({ token: TOKEN, requiresApproval: false, requesters: [] });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  Linking.openURL.mockResolvedValue(true);
  const { user } = await renderApp(server);
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  await user.press(await screen.findByRole('button', { name: 'Support' }));
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@tern.test');
  await user.press(screen.getByRole('button', { name: 'My link and QR code' }));
  await user.press(await screen.findByLabelText('Share'));
  expect(Object.values(share.mock.lastCall[0])).toEqual([LINK_URL]);
});

test('a personal link inside a message opens the profile with Add', async () => {
  const server = createTestServer();
  server.seedMessage(server.seedContact(BOB), BOB, { body: `Meet Carol: ${LINK_URL}` });
  server.callables.openInvitation = () => ({ kind: 'user', profile: CAROL });
  server.callables.updateContactLink = jest.fn();
  const { user } = await renderApp(server);
  await user.press(await screen.findByTestId('chat-row'));
  await user.press(await screen.findByRole('link'));
  await user.press(await screen.findByRole('button', { name: 'Add' }));
  await waitFor(() =>
    expect(server.callables.updateContactLink).toHaveBeenCalledWith({ peerId: CAROL.id, action: 'request' }),
  );
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('past the message limit, a banner shows until the waiting message has been sent', async () => {
  const server = createTestServer();
  server.seedMessage(server.seedContact(BOB), BOB, { body: 'Hello' });
  const sessionPath = `deviceSessions/${SESSION.deviceId}`;
  const isDelivered = () => [...server.documents.values()].some(({ body }) => body === 'One more');
  const commitWrites = async (writes) => {
    if (!writes[0].path.includes('/messages/') || server.documents.get(sessionPath).sendPausedUntil)
      return server.commitWrites(writes);
    server.setDocument(sessionPath, { sendPausedUntil: Date.now() + 3_000 });
    throw Object.assign(new Error('Denied'), { code: 'permission-denied' });
  };
  const { user } = await renderApp({ ...server, commitWrites });
  await user.press(await screen.findByTestId('chat-row'));
  await user.paste(await screen.findByLabelText('Message'), 'One more');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }), { nativeEvent: {} });
  await screen.findByText(/limit of 2,000 messages or changes in 10 minutes/);
  await waitFor(() => expect(isDelivered()).toBe(true));
  expect(screen.queryByText(/limit of 2,000 messages/)).toBeNull();
});
