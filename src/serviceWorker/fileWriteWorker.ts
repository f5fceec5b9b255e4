// A dedicated worker that writes to the origin private file system. Safari before 26 can write there only in a worker.
import type { FileWriteRequest, FileWriteResponse } from '../services/media/platform/workerWritable';

/** TypeScript declares these in its WebWorker library, which conflicts with its DOM library. */
interface SyncFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    truncate(size: number): void;
    write(bytes: ArrayBuffer, options: { at: number }): number;
    close(): void;
  }>;
}

const SLICE_BYTES = 4 * 1024 * 1024;

async function writeContent({ names, offset, content }: FileWriteRequest): Promise<void> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) directory = await directory.getDirectoryHandle(name);
  const access = await ((await directory.getFileHandle(names.at(-1)!)) as SyncFileHandle).createSyncAccessHandle();
  try {
    access.truncate(offset);
    for (let start = 0; start < content.size; start += SLICE_BYTES) {
      const bytes = await content.slice(start, start + SLICE_BYTES).arrayBuffer();
      const writtenBytes = access.write(bytes, { at: offset + start });
      if (writtenBytes < bytes.byteLength) {
        throw new DOMException(`Wrote ${writtenBytes} of ${bytes.byteLength} bytes`, 'QuotaExceededError');
      }
    }
  } finally {
    access.close();
  }
}

self.onmessage = ({ data }: MessageEvent<FileWriteRequest>) =>
  writeContent(data).then(
    () => self.postMessage({} satisfies FileWriteResponse),
    ({ name, message }: Error) => self.postMessage({ error: { name, message } } satisfies FileWriteResponse),
  );
