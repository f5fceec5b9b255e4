import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeMediaAdapters, memoryObjects } from '../../../test/fakes/fakeMediaAdapters';
import { generateLocatedMp4, generatePng } from '../../../test/support/generatedImages';
import { BOB, createTestServer, renderApp } from '../../../test/support/renderApp';

async function openChatWithImage() {
  const server = createTestServer();
  const objectKey = `${BOB.id}/${randomUUID()}`;
  const attachment = {
    id: randomUUID(),
    objectKey,
    mime: 'image/png',
    bytes: 2_048,
    fileName: 'tern.png',
    width: 400,
    height: 300,
  };
  memoryObjects.set(objectKey, new Blob([Buffer.concat([generatePng({ width: 4, height: 3 })], attachment.bytes)]));
  server.seedMessage(server.seedContact(BOB), BOB, { kind: 'image', attachment });
  const adapters = createFakeMediaAdapters();
  adapters.mediaDevice.networkStatus.setState({ isOnWifi: false });
  const { user } = await renderApp(server, { adapters });
  await user.press(await screen.findByTestId('chat-row'));
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { user, pressButton, device: adapters.mediaDevice };
}

test('on mobile data an image downloads on tap, opens in the viewer, is shared, and is cleared from Storage', async () => {
  const { user, pressButton, device } = await openChatWithImage();
  const shareSpy = jest.spyOn(device.exporters, 'share');
  await user.press(await screen.findByText('Tap to download'));
  await pressButton('Image');
  fireEvent(await screen.findByTestId('viewer-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await pressButton('Share');
  await waitFor(() => expect(shareSpy.mock.lastCall[0].fileName).toBe('tern.png'));
  await pressButton('Close');

  await pressButton('Back');
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  await pressButton('Storage');
  expect(await screen.findByTestId('storage-images')).toHaveTextContent('2 KB');
  await user.press(screen.getByTestId('storage-chat-row'));
  await pressButton('Clear media');
  expect(screen.getByText(/This frees 2 KB/)).toBeOnTheScreen();
  await pressButton('Clear');
  await waitFor(() => expect(screen.getByTestId('storage-images')).toHaveTextContent('0 B'));
});

test('an undecodable image is sent only as a file, after the location warning', async () => {
  const { pressButton, device } = await openChatWithImage();
  jest
    .spyOn(device, 'pickFiles')
    .mockResolvedValue([{ content: new Blob(['raw']), fileName: 'a.dng', mime: 'image/dng' }]);
  await screen.findByText('Tap to download');
  await pressButton('Attach');
  await pressButton('Image or video');
  expect(await screen.findByText(/may contain the location/)).toBeOnTheScreen();
  await pressButton('Send as file');
  await pressButton('Send');
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getByText('3 B')).toBeOnTheScreen();
});

test('a camera photo and a video go as one album, and swipes step through the viewer and close it', async () => {
  const { user, pressButton, device } = await openChatWithImage();
  const pickFiles = jest
    .spyOn(device, 'pickFiles')
    .mockResolvedValueOnce([{ content: new Blob([generatePng()]), fileName: 'shot.png', mime: 'image/png' }])
    .mockResolvedValueOnce([{ content: new Blob([generateLocatedMp4()]), fileName: 'waves.mp4', mime: 'video/mp4' }]);
  for (const name of ['Take a photo', 'Add more']) await pressButton(name);
  await user.paste(screen.getByLabelText('Add a caption'), 'Low tide');
  await pressButton('Send');
  expect(await screen.findAllByTestId('album-tile')).toHaveLength(2);
  expect(pickFiles.mock.calls.map(([source]) => source)).toEqual(['camera', 'media']);

  await pressButton('Image');
  fireEvent(await screen.findByTestId('viewer-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  const swipeViewer = (translation) =>
    act(async () => fireGestureHandler(getByGestureTestId('viewer-swipe'), [translation]));
  await swipeViewer({ translationX: -90, translationY: 4 });
  expect(await screen.findByLabelText('waves.mp4')).toBeOnTheScreen();
  expect(screen.getByText('Low tide')).toBeOnTheScreen();
  await swipeViewer({ translationX: 4, translationY: 150 });
  await waitFor(() => expect(screen.queryByTestId('viewer-frame')).toBeNull());
});
