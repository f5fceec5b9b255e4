// FileStore on expo-file-system, for phones.
import { delay } from 'es-toolkit/promise/delay';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../../../types/media';
import { removeTemporaryFiles } from './temporaryFiles';

const ROOT_NAME = 'media';
const CHUNK_BYTES = 524_288;

/** `Paths.join` leaves these characters unescaped, and Android's `URI.create` rejects them. */
const getUri = (path: string): string =>
  Paths.join(Paths.document, ROOT_NAME, path).replace(/[[\]^|]/g, encodeURIComponent);
const getDirectory = (path: string): Directory => new Directory(getUri(path));
const getFile = (path: string): File => new File(getUri(path));

/** Creates the file's directory but not the file. */
export function prepareTargetFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listEntries(path: string): (Directory | File)[] {
  const directory = getDirectory(path);
  return directory.exists ? directory.list() : [];
}

/** `File.slice` would read the whole file, and `File.stream` reads 1 kB at a time. */
async function readRange(content: Blob, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
  const handle = (content as File).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(Math.min(length, content.size - offset));
  } finally {
    handle.close();
  }
}

export function createFileStore(): FileStore {
  return {
    readRange,
    async readChunks(content, consumeChunk) {
      const { size } = content;
      for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
        await consumeChunk(await readRange(content, offset, CHUNK_BYTES));
        // Reads and writes are synchronous, so the interface runs only here.
        await delay(0);
      }
    },
    async writeChunks(path, produceChunks) {
      const file = prepareTargetFile(path);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      await produceChunks(async (chunk) => handle.writeBytes(chunk)).finally(() => handle.close());
    },
    listNames: async (directory) => listEntries(directory).map(({ name }) => name),
    listFiles: async (directory) => listEntries(directory).map(({ name, size }) => ({ name, size: size ?? 0 })),
    async openFile(path) {
      const file = getFile(path);
      return file.exists ? file : null;
    },
    async writeFile(path, content) {
      const file = prepareTargetFile(path);
      if (content instanceof Uint8Array) file.write(content);
      else await (content as File).copy(file);
    },
    async downloadFile(path, url, { onProgress, signal }) {
      await File.downloadFileAsync(url, prepareTargetFile(path), {
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },
    moveFile: async (sourcePath, targetPath) =>
      getFile(sourcePath).move(prepareTargetFile(targetPath), { overwrite: true }),
    removeEntry: async (path) => [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete(),
    createUri: (content) => (content as File).uri,
    revokeUri: () => undefined,
    removeTemporaryFiles,
  };
}
