import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder as getMockRecorder,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BOB, createTestServer, renderApp } from '../../../test/support/renderApp';

async function openChatWithBob() {
  const server = createTestServer();
  const original = server.seedMessage(server.seedContact(BOB), BOB, { body: 'Lunch?' });
  const { user, adapters } = await renderApp(server);
  await user.press(await screen.findByTestId('chat-row'));
  await screen.findByTestId('message-row');
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name, disabled: false }));
  return { original, user, adapters, pressButton, listDocuments: () => [...server.documents.values()] };
}

test('a full swipe starts a reply, and the long-press menu adds a reaction', async () => {
  const { original, user, pressButton, listDocuments } = await openChatWithBob();
  const swipeRow = (translationX) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId(`reply-swipe-${original.id}`), [
        { state: State.ACTIVE },
        { state: State.END, translationX },
      ]),
    );
  await user.longPress(screen.getByTestId('message-bubble'));
  await user.press(await screen.findByRole('menuitem', { name: '👍' }));
  expect(await screen.findByRole('checkbox', { name: '👍 1 reaction' })).toBeChecked();

  await swipeRow(-20);
  expect(screen.queryByTestId('reply-bar')).toBeNull();
  await swipeRow(-80);
  await screen.findByText('Replying to Bob Tanaka');
  await user.paste(screen.getByLabelText('Message'), 'At noon');
  await pressButton('Send');
  expect(await screen.findByTestId('message-quote')).toHaveTextContent(/Lunch\?/);
  await waitFor(() =>
    expect(listDocuments()).toContainEqual(expect.objectContaining({ body: 'At noon', replyToMessageId: original.id })),
  );
});

test('a voice message needs the permission, stops at the limit, and plays from the chosen position', async () => {
  const { adapters, pressButton, listDocuments } = await openChatWithBob();
  const recorder = getMockRecorder();
  const countWakeLocks = () => activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length;
  const releaseRecording = jest.spyOn(adapters.mediaDevice, 'releaseRecording');
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await pressButton('Record voice message');
  await screen.findByText('Voice messages need your microphone');
  expect(recorder.record).not.toHaveBeenCalled();
  await pressButton('Cancel');

  await pressButton('Record voice message');
  await screen.findByText('0:12');
  expect(countWakeLocks()).toBe(1);
  await pressButton('Cancel');
  await waitFor(() => expect(releaseRecording).toHaveBeenCalledWith(recorder.uri));
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));

  recorder.getStatus.mockReturnValueOnce({ isRecording: true, durationMillis: 300_000 });
  await pressButton('Record voice message');
  await screen.findByText('Voice messages up to 5 minutes.');
  expect(recorder.stop).toHaveBeenCalledTimes(2);
  await pressButton('Send');
  await waitFor(() =>
    expect(listDocuments().filter(({ kind }) => kind === 'voice')).toMatchObject([
      { attachment: { mime: 'audio/mp4', durationMs: 300_000 } },
    ]),
  );

  fireEvent(await screen.findByLabelText('Playback position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  async function startPlayer(play = () => undefined) {
    createAudioPlayer.mockClear();
    await pressButton('Play');
    await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
    const player = createAudioPlayer.mock.results[0].value;
    player.play.mockImplementation(play);
    await act(async () => player.addListener.mock.calls[0][1]({ isLoaded: true }));
    return player;
  }
  const failedPlayer = await startPlayer(() => {
    throw new Error('Session activation failed');
  });
  await waitFor(() => expect(failedPlayer.release).toHaveBeenCalledTimes(1));
  const player = await startPlayer();
  expect(player.seekTo).toHaveBeenCalledWith(5, 0, 0);
  expect(player.play).toHaveBeenCalled();
  expect(countWakeLocks()).toBe(1);
  await pressButton('Back');
  await waitFor(() => expect(player.release).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(countWakeLocks()).toBe(0));
});
