// The phone adapters on expo-file-system's own in-memory mock.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createFileStore } from '../platform/fileStore';
import { createMediaDevice } from '../platform/mediaDevice';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: {} }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function createFile(directory, name) {
  const file = new File(directory, name);
  file.write('content');
  return file;
}

test('stores, moves, lists and removes files', async () => {
  const fileStore = createFileStore();
  await fileStore.writeFile('user/partial/a', createFile(Paths.cache, 'picked'));
  await fileStore.writeFile('user/files/b', new Uint8Array(3));
  await fileStore.moveFile('user/partial/a', 'user/files/a');
  await fileStore.removeEntry('user/files/b');
  expect(await fileStore.listFiles('user/files')).toEqual([{ name: 'a', size: 7 }]);
  expect(await fileStore.listNames('')).toEqual(['user']);
  await fileStore.removeEntry('user');
  await fileStore.removeEntry('user');
  expect([await fileStore.listNames(''), await fileStore.openFile('user/files/a')]).toEqual([[], null]);
});

test('shares a copy that has the original name', async () => {
  const file = { content: createFile(Paths.cache, 'stored'), mime: 'application/pdf' };
  await createMediaDevice().exporters.share(file, 'user/exports/見積 #3 50%.pdf');
  expect(decodeURIComponent(new URL(shareAsync.mock.lastCall[0]).pathname)).toMatch(/\/見積 #3 50%\.pdf$/);
});

test("releases a picker's copy but never an Android gallery's original", () => {
  const files = [createFile(Paths.cache, 'copy'), createFile(Paths.document, 'original')];
  files.forEach(createMediaDevice().releasePickedFile);
  expect(files.map(({ exists }) => exists)).toEqual([false, Platform.OS === 'android']);
});

test('treats cancellation as no choice and names a denied photo permission', async () => {
  const { pickFiles } = createMediaDevice();
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true }).mockResolvedValueOnce({ errorCode: 'permission' });
  expect(await pickFiles('image', true)).toEqual([]);
  await expect(pickFiles('image', true)).rejects.toMatchObject({ reason: 'media.errors.photosDenied' });
});
