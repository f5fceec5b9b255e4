// FileStore on the origin private file system, for desktop.
import { attempt } from 'es-toolkit/util/attempt';
import { AppError } from '../../../domain/common/errors';
import type { ChunkConsumer, ChunkProducer, FileStore } from '../../../types/media';
import { createWorkerWritable } from './workerWritable';

const ROOT_NAME = 'media';
const CHUNK_BYTES = 524_288;

/** Every browser with this file system has `move`; TypeScript's DOM types lack it. */
type MovableHandle = FileSystemFileHandle & { move(directory: FileSystemDirectoryHandle, name: string): Promise<void> };

/** A window without the file system has no entries either. */
function ignoreMissingEntry(error: Error): null {
  if (error.name === 'NotFoundError' || error instanceof AppError) return null;
  throw error;
}

/** By path, with a final slash. Opening each level of a path is a round trip to another process. */
const directoryHandles = new Map<string, FileSystemDirectoryHandle>();

async function openRootDirectory(create: boolean): Promise<FileSystemDirectoryHandle> {
  const originDirectory = await navigator.storage.getDirectory().catch((error: unknown) => {
    // Private windows of Safari and Firefox deny it.
    throw new AppError('media.errors.storeUnavailable', `navigator.storage.getDirectory failed: ${error}`);
  });
  return originDirectory.getDirectoryHandle(ROOT_NAME, { create });
}

/** With `create`, it opens every level again, because the browser may have cleared the site's data. */
async function openDirectory(pathNames: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  const names = pathNames.filter(Boolean);
  if (names.length === 0) return openRootDirectory(create);
  const key = `${names.join('/')}/`;
  const cachedHandle = directoryHandles.get(key);
  if (cachedHandle && !create) return cachedHandle;
  const parent = await openDirectory(names.slice(0, -1), create);
  const handle = await parent.getDirectoryHandle(names.at(-1)!, { create });
  directoryHandles.set(key, handle);
  return handle;
}

async function resolvePath(path: string, create: boolean): Promise<[parent: FileSystemDirectoryHandle, name: string]> {
  const names = path.split('/');
  return [await openDirectory(names.slice(0, -1), create), names.at(-1)!];
}

async function openHandle(path: string, create: boolean): Promise<FileSystemFileHandle> {
  const [parent, name] = await resolvePath(path, create);
  return parent.getFileHandle(name, { create });
}

async function openWritable(path: string): Promise<WritableStream> {
  const handle = await openHandle(path, true);
  return handle.createWritable?.() ?? createWorkerWritable([ROOT_NAME, ...path.split('/')]);
}

async function listEntries<T>(
  path: string,
  iterateEntries: (directory: FileSystemDirectoryHandle) => AsyncIterable<T>,
): Promise<T[]> {
  const entries = openDirectory(path.split('/'), false).then((directory) => Array.fromAsync(iterateEntries(directory)));
  return (await entries.catch(ignoreMissingEntry)) ?? [];
}

const idleBuffers: ArrayBuffer[] = [];

/** Reads into a reused buffer: the garbage collector lets tens of megabytes of discarded chunks accumulate. */
async function consumeStream(
  stream: ReadableStream<Uint8Array<ArrayBuffer>>,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  // Safari has no such reader, and allocates each chunk.
  const [, bufferReader] = attempt(() => stream.getReader({ mode: 'byob' }));
  const reader = bufferReader ?? stream.getReader();
  let buffer = idleBuffers.pop() ?? new ArrayBuffer(CHUNK_BYTES);
  for (;;) {
    const { value, done } = await reader.read(new Uint8Array(buffer));
    if (bufferReader) buffer = value!.buffer;
    if (done) return void idleBuffers.push(buffer);
    await consumeChunk(value).catch((error: unknown) => reader.cancel().then(() => Promise.reject(error)));
  }
}

async function writeChunks(path: string, produceChunks: ChunkProducer): Promise<void> {
  const writer = (await openWritable(path)).getWriter();
  try {
    await produceChunks((chunk) => writer.write(chunk));
  } catch (error) {
    await writer.abort();
    throw error;
  }
  await writer.close();
}

export function createFileStore(): FileStore {
  return {
    writeChunks,
    readChunks: (content, consumeChunk) => consumeStream(content.stream(), consumeChunk),
    readRange: async (content, offset, length) =>
      new Uint8Array(await content.slice(offset, offset + length).arrayBuffer()),
    listNames: (directory) => listEntries(directory, (handle) => handle.keys()),
    async listFiles(directory) {
      const handles = (await listEntries(directory, (handle) => handle.values())) as FileSystemFileHandle[];
      const files = await Promise.all(handles.map((handle) => handle.getFile().catch(ignoreMissingEntry)));
      return files.filter((file) => file !== null);
    },
    openFile: (path) =>
      openHandle(path, false)
        .then((handle) => handle.getFile())
        .catch(ignoreMissingEntry),
    async writeFile(path, content) {
      const writer = (await openWritable(path)).getWriter();
      await writer.write(content);
      await writer.close();
    },
    async downloadFile(path, url, { onProgress, signal }) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`GET for ${path} returned status ${response.status}`);
      let receivedBytes = 0;
      await writeChunks(path, (writeChunk) =>
        consumeStream(response.body!, (chunk) => {
          onProgress((receivedBytes += chunk.length));
          return writeChunk(chunk);
        }),
      );
    },
    async moveFile(sourcePath, targetPath) {
      const handle = (await openHandle(sourcePath, false)) as MovableHandle;
      await handle.move(...(await resolvePath(targetPath, true)));
    },
    async removeEntry(path) {
      await resolvePath(path, false)
        .then(([parent, name]) => parent.removeEntry(name, { recursive: true }))
        .catch(ignoreMissingEntry);
      for (const key of directoryHandles.keys()) if (key.startsWith(`${path}/`)) directoryHandles.delete(key);
    },
    createUri: (content) => URL.createObjectURL(content),
    revokeUri: (uri) => URL.revokeObjectURL(uri),
  };
}
