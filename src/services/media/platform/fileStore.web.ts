// FileStore on the origin private file system, for desktop.
import { AppError } from '../../../domain/common/errors';
import type { FileStore } from '../../../types/media';
import { createWorkerWritable } from './workerWritable';

const ROOT_NAME = 'media';

/** Every browser with this file system has `move`; TypeScript's DOM types lack it. */
type MovableHandle = FileSystemFileHandle & { move(directory: FileSystemDirectoryHandle, name: string): Promise<void> };

/** A window without the file system has no entries either. */
function ignoreMissingEntry(error: Error): null {
  if (error.name === 'NotFoundError' || error instanceof AppError) return null;
  throw error;
}

async function openDirectory(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory().catch((error: unknown) => {
    // Private windows of Safari and Firefox deny it.
    throw new AppError('media.errors.storeUnavailable', `navigator.storage.getDirectory failed: ${error}`);
  });
  for (const name of [ROOT_NAME, ...names].filter(Boolean))
    directory = await directory.getDirectoryHandle(name, { create });
  return directory;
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

async function listHandles(path: string): Promise<FileSystemHandle[]> {
  const directory = await openDirectory(path.split('/'), false).catch(ignoreMissingEntry);
  return directory ? Array.fromAsync(directory.values()) : [];
}

export function createFileStore(): FileStore {
  return {
    listNames: async (directory) => (await listHandles(directory)).map(({ name }) => name),
    async listFiles(directory) {
      const handles = (await listHandles(directory)) as FileSystemFileHandle[];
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
      const counter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          onProgress((receivedBytes += chunk.length));
          controller.enqueue(chunk);
        },
      });
      await response.body!.pipeThrough(counter).pipeTo(await openWritable(path), { signal });
    },
    async moveFile(sourcePath, targetPath) {
      const handle = (await openHandle(sourcePath, false)) as MovableHandle;
      await handle.move(...(await resolvePath(targetPath, true)));
    },
    async removeEntry(path) {
      await resolvePath(path, false)
        .then(([parent, name]) => parent.removeEntry(name, { recursive: true }))
        .catch(ignoreMissingEntry);
    },
    createUri: (content) => URL.createObjectURL(content),
    revokeUri: (uri) => URL.revokeObjectURL(uri),
  };
}
