import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ALICE, BOB, CAROL, createTestServer, renderApp, SESSION } from '../../../../test/support/renderApp';
import { applyCallAction, createCallRecord } from '../../../domain/call/callStateMachine';

const BOB_ACTOR = { userId: BOB.id, deviceId: 'bob-device' };

beforeEach(() => jest.clearAllMocks());

async function openChat(seedChat = (server, chatId) => server.seedMessage(chatId, BOB, { body: 'Call me' })) {
  const server = createTestServer();
  function applyRequest(request, actor) {
    const path = `calls/${request.callId}`;
    const call =
      request.action === 'start'
        ? createCallRecord({ ...request, ...actor }, Date.now())
        : applyCallAction(server.documents.get(path), request.action, actor, Date.now());
    server.setDocument(path, call);
    return { call, iceServers: [] };
  }
  const transitionCall = (server.callables.transitionCall = jest.fn((request) => applyRequest(request, SESSION)));
  seedChat(server, server.seedContact(BOB));
  const { user, adapters } = await renderApp(server);
  await user.press(await screen.findByTestId('chat-row'));

  async function receiveCall() {
    const callId = randomUUID();
    const offer = { senderDeviceId: BOB_ACTOR.deviceId, kind: 'offer', sequence: 0 };
    server.setDocument(`calls/${callId}/signals/offer`, offer);
    await act(async () => applyRequest({ action: 'start', callId, calleeId: ALICE.id }, BOB_ACTOR));
  }
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { adapters, audio: adapters.callAudio, transitionCall, receiveCall, pressButton };
}

test('accepts a call, applies its controls and explains a media failure', async () => {
  const { adapters, audio, receiveCall, pressButton } = await openChat();
  await receiveCall();
  await pressButton('Accept');
  await screen.findByText('Connected');
  for (const name of ['Mute', 'Speaker', 'Minimize', 'Return to call']) await pressButton(name);
  const [media] = audio.openedMedia;
  expect(media).toMatchObject({ isOpen: true, isMuted: true, outputId: 'loudspeaker' });
  expect(screen.getByRole('button', { name: 'Mute' })).toBeSelected();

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
  expect(transitionCall.mock.calls.map(([{ action }]) => action)).toEqual(['ring', 'hangUp']);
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

test('a group call offers only the members who are contacts', async () => {
  const { transitionCall, pressButton } = await openChat((server) => {
    const groupId = randomUUID();
    server.seedContact({ id: randomUUID(), handle: 'dan', displayName: 'Dan Okoro', avatarKey: null });
    server.seedConversation(groupId, { kind: 'group', title: 'Hike', memberIds: [ALICE.id, BOB.id, CAROL.id] });
    server.seedMessage(groupId, BOB, { body: 'Saturday?' });
  });
  await pressButton('Call');
  expect(await screen.findAllByTestId('call-member')).toHaveLength(1);
  await pressButton(/@bob/);
  await screen.findByText('Calling');
  expect(transitionCall).toHaveBeenCalledWith(expect.objectContaining({ action: 'start', calleeId: BOB.id }));
});
