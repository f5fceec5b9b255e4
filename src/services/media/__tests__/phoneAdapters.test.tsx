// The phone adapters on expo-file-system's own in-memory mock.
import { viewDocument } from '@react-native-documents/viewer';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { wipeAccountFiles } from '../fileOperations';
import { createFileStore } from '../platform/fileStore';
import { createMediaDevice } from '../platform/mediaDevice';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: {} }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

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

test.each(['見積 #3 50%.pdf', 'Report [final].pdf', 'a|b^{c}`"<>.txt'])('shares %s under its name', async (name) => {
  const file = { content: createFile(Paths.cache, 'stored'), mime: 'application/pdf' };
  await createMediaDevice().exporters.share(file, `user/exports/${name}`);
  const [uri] = shareAsync.mock.lastCall;
  // The characters that java.net.URI accepts in a path.
  expect(uri).toMatch(/^([\w\-!.~'()*,;:$&+=/@]|%[\dA-F]{2})+$/);
  expect(decodeURIComponent(uri.split('/').at(-1))).toBe(name);
});

test('numbers a name that is saved again, also where the directory lists no names', async () => {
  const directory = new Directory(Paths.document, 'Downloads');
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  const saveFile = () =>
    createMediaDevice().exporters.save({ content: createFile(Paths.cache, 'stored') }, 'user/exports/scan.pdf');
  await saveFile();
  await saveFile();
  jest.spyOn(directory, 'list').mockReturnValueOnce([]);
  await saveFile();
  expect(
    directory
      .list()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['scan (2).pdf', 'scan (3).pdf', 'scan.pdf']);
});

test('removes the image picker’s second copy at once, and every other copy at sign-out', async () => {
  const createCopy = (name) => createFile(Paths.cache, `rn_image_picker_lib_temp_${name}.jpg`);
  const copies = [createCopy('earlier-process')];
  const { pickFiles } = createMediaDevice();
  for (const name of ['first', 'second']) {
    launchImageLibrary.mockImplementationOnce(async () => {
      copies.push(createCopy(name), createCopy(`${name}-duplicate`));
      return { assets: [{ uri: copies.at(-2).uri }] };
    });
    await pickFiles('image', true);
  }
  expect(copies.map(({ exists }) => exists)).toEqual([false, true, false, true, false]);
  await wipeAccountFiles({ fileStore: createFileStore() }, null);
  expect(copies.filter(({ exists }) => exists)).toEqual([]);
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

test('copies a file in chunks and reads a range of it', async () => {
  const fileStore = createFileStore();
  const bytes = Uint8Array.from({ length: 600_000 }, (_, index) => index % 251);
  await fileStore.writeFile('user/source', bytes);
  const source = await fileStore.openFile('user/source');
  await fileStore.writeChunks('user/partial/copy', (writeChunk) => fileStore.readChunks(source, writeChunk));
  const copy = await fileStore.openFile('user/partial/copy');
  expect([copy.size, ...(await fileStore.readRange(copy, 599_998, 16))]).toEqual([600_000, ...bytes.slice(-2)]);
});

test('opens a PDF in the system’s viewer, and names a camera that is unavailable', async () => {
  const { exporters, pickFiles } = createMediaDevice();
  await exporters.openPdf(
    { content: createFile(Paths.cache, 'stored'), fileName: 'scan.PDF' },
    'user/exports/scan.PDF',
  );
  expect(viewDocument.mock.lastCall[0]).toMatchObject({
    uri: expect.stringMatching(/\/scan\.pdf$/),
    mimeType: 'application/pdf',
  });
  launchCamera.mockResolvedValueOnce({ errorCode: 'camera_unavailable' });
  await expect(pickFiles('camera', true)).rejects.toMatchObject({ reason: 'media.errors.cameraUnavailable' });
});
