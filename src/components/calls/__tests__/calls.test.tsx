import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addCallServer } from '../../../../test/fakes/memoryCallServer';
import { ALICE, BOB, CAROL, createTestServer, renderApp, SESSION } from '../../../../test/support/renderApp';

const BOB_ACTOR = { userId: BOB.id, deviceId: 'bob-device' };

beforeEach(() => jest.clearAllMocks());

async function openChat(seedChat = (server, chatId) => server.seedMessage(chatId, BOB, { body: 'Call me' })) {
  const server = createTestServer();
  const applyRequest = addCallServer(server, SESSION);
  const { transitionCall } = server.callables;
  seedChat(server, server.seedContact(BOB));
  const { user, adapters } = await renderApp(server);
  await user.press((await screen.findAllByTestId('chat-row'))[0]);

  const callId = randomUUID();
  const sendRequest = (request, actor = BOB_ACTOR) => act(async () => void applyRequest({ callId, ...request }, actor));
  const receiveCall = () => sendRequest({ action: 'start', calleeId: ALICE.id });
  async function connectMedia() {
    await screen.findAllByText('Connecting');
    await act(async () => adapters.callAudio.openedMedia.at(-1).reportState('connected'));
  }
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { adapters, audio: adapters.callAudio, transitionCall, sendRequest, receiveCall, connectMedia, pressButton };
}

test('accepts a call, applies its controls and explains a media failure', async () => {
  const { adapters, audio, receiveCall, connectMedia, pressButton } = await openChat();
  await receiveCall();
  await pressButton('Accept');
  await connectMedia();
  await screen.findByText('Connected');
  for (const name of ['Speaker', 'Minimize', 'Mute', 'Return to call']) await pressButton(name);
  const [media] = audio.openedMedia;
  expect(media).toMatchObject({ isOpen: true, isMuted: true, outputId: 'loudspeaker' });
  expect(screen.getByRole('button', { name: 'Mute' })).toBeSelected();
  act(() => media.options.onActivity({ weakUserIds: [BOB.id] }));
  expect(screen.getByText('Weak connection')).toBeOnTheScreen();

  await act(async () => media.reportState('failed'));
  expect(screen.getByText(/The audio connection failed/)).toBeOnTheScreen();
  expect(media.isOpen).toBe(false);
  expect(adapters.notifier.serviceRequests).toMatchObject([{ usesMicrophone: false }, { usesMicrophone: true }, null]);
});

test('a denied microphone links to the system settings, for outgoing and incoming calls', async () => {
  const { audio, transitionCall, receiveCall, pressButton } = await openChat();
  audio.isMicrophoneGranted = false;
  for (const name of ['Call', 'Open settings']) await pressButton(name);
  expect(transitionCall).not.toHaveBeenCalled();

  await receiveCall();
  for (const name of ['Accept', 'Open settings', 'Decline']) await pressButton(name);
  expect(Linking.openSettings).toHaveBeenCalledTimes(2);
  expect(transitionCall.mock.calls.map(([{ action }]) => action)).toEqual(['ring', 'decline']);
});

test('cancelling a call gives no end reason', async () => {
  const { audio, pressButton } = await openChat();
  for (const name of ['Call', 'Minimize', 'Hang up']) await pressButton(name);
  expect(audio.openedMedia).toMatchObject([{ isOpen: false }]);
  expect(screen.queryByText('No answer.')).toBeNull();
});

test('refuses a call offline', async () => {
  const { adapters, audio, pressButton } = await openChat();
  act(() => adapters.deviceStatus.setState({ isOnline: false }));
  await pressButton('Call');
  expect(await screen.findByText('Calls need a connection.')).toBeOnTheScreen();
  expect(audio.openedMedia).toEqual([]);
});

test('calls back from a record, and refuses a second call', async () => {
  const { audio, pressButton } = await openChat((server, chatId) =>
    server.seedMessage(chatId, BOB, { kind: 'call', call: { outcome: 'ended', durationSec: 75 } }),
  );
  for (const name of [/1:15 · Call back/, 'Minimize', 'Call']) await pressButton(name);
  expect(await screen.findByText('You’re already in a call.')).toBeOnTheScreen();
  expect(audio.openedMedia).toHaveLength(1);
});

test('moves a call here from another device', async () => {
  const { audio, sendRequest, receiveCall, connectMedia, pressButton } = await openChat();
  await receiveCall();
  const desktop = { userId: ALICE.id, deviceId: 'desktop' };
  for (const request of [{ action: 'join' }, { action: 'renew', isMuted: true }]) await sendRequest(request, desktop);
  await pressButton('Move call here');
  await connectMedia();
  await sendRequest({ action: 'confirmTransfer', isMuted: true }, desktop);
  expect(audio.openedMedia).toMatchObject([{ isOpen: true, isMuted: true }]);

  for (const action of ['transfer', 'completeTransfer']) await sendRequest({ action }, desktop);
  expect(await screen.findByText('Call moved to another device.')).toBeOnTheScreen();
  expect(audio.openedMedia).toMatchObject([{ isOpen: false }]);
});

test('a group call rings the chosen members, and keeps the microphone in the background while alone', async () => {
  const { adapters, transitionCall, sendRequest, connectMedia, pressButton } = await openChat((server) => {
    const conversationId = randomUUID();
    const profiles = Object.fromEntries([ALICE, BOB, CAROL].map((profile) => [profile.id, profile]));
    const memberIds = Object.keys(profiles);
    server.seedConversation(conversationId, { kind: 'group', title: 'Hike', memberIds, rosterRevision: 1 });
    server.setDocument(`conversations/${conversationId}/rosters/current`, { conversationId, revision: 1, profiles });
    server.seedMessage(conversationId, BOB, { body: 'Saturday?' });
  });
  await pressButton('Call');
  fireEvent.press(await screen.findByRole('checkbox', { name: /@carol/, checked: true }), { nativeEvent: {} });
  await pressButton('Start call');
  await screen.findByText('Calling');
  const [{ callId, calleeIds }] = transitionCall.mock.calls[0];
  expect(calleeIds).toEqual([BOB.id]);

  for (const action of ['join', 'renew']) await sendRequest({ action, callId, isMuted: true });
  await connectMedia();
  expect(screen.getAllByTestId('call-tile')[1]).toHaveTextContent(/Bob Tanaka.*Muted/);
  await sendRequest({ action: 'hangUp', callId, leftAt: Date.now() });
  await screen.findByText('Waiting for others');
  expect(adapters.notifier.serviceRequests).toMatchObject([{ usesMicrophone: true }]);
});
