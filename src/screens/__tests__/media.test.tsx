import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeMediaAdapters, memoryObjects } from '../../../test/fakes/fakeMediaAdapters';
import { generatePng } from '../../../test/support/generatedImages';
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
  await pressButton('Image');
  expect(await screen.findByText(/may contain the location/)).toBeOnTheScreen();
  await pressButton('Send as file');
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getByText('3 B')).toBeOnTheScreen();
});
