// Downloads objects into local files: one transfer per path, cancellable, and checked against the expected size.
import type { TransferOptions } from '../../types/media';
import { rejectOnAbort } from '../../utils/scheduling';
import type { MediaContext } from './mediaContext';
import { createPercentListener, superviseTransfer, toAppError } from './transfers';

export interface DownloadRequest {
  objectKey: string;
  path: string;
  minBytes: number;
  maxBytes: number;
}

export interface Downloads {
  /** Never rejects: the outcome is the state of the file. */
  downloadObject(request: DownloadRequest): Promise<void>;
  /** A download that has no file state, and rejects if it fails. */
  transferObject(request: DownloadRequest, options: TransferOptions): Promise<void>;
  cancelDownloads(matchesPath: (path: string) => boolean): void;
}

export function createDownloads({ core, files, connectToStore }: MediaContext): Downloads {
  const { fileStore } = core.adapters;
  const transfers = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  async function transferObject(
    { objectKey, path, minBytes, maxBytes }: DownloadRequest,
    { signal: callerSignal, onProgress }: TransferOptions,
  ): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const abortTransfer = (): void => controller.abort();
    callerSignal.addEventListener('abort', abortTransfer);
    function handleProgress(receivedBytes: number): void {
      // The sender states the size, so an automatic download could otherwise be far larger than it appears.
      if (receivedBytes > maxBytes) abortTransfer();
      if (!signal.aborted) onProgress(receivedBytes);
    }

    await files
      .createFile(path, async (storePath) => {
        let download: Promise<void> | undefined;
        await superviseTransfer(core.connection, { onProgress: handleProgress, signal }, async (options) => {
          const url = await rejectOnAbort((await connectToStore()).downloadUrl(objectKey), options.signal);
          await (download = fileStore.downloadFile(storePath, url, options));
          // An aborted download must stop writing before its partial file is removed.
        }).finally(() => download);
        const { size } = (await fileStore.openFile(storePath))!;
        if (signal.aborted) throw new Error(`The download of ${objectKey} was aborted`);
        if (size < minBytes || size > maxBytes)
          throw new Error(`Expected ${minBytes} to ${maxBytes} bytes, received ${size}`);
      })
      .finally(() => callerSignal.removeEventListener('abort', abortTransfer));
  }

  function cancelDownloads(matchesPath: (path: string) => boolean): void {
    for (const [path, { controller }] of transfers) {
      if (!matchesPath(path)) continue;
      transfers.delete(path);
      controller.abort();
      files.setFileState(path, { status: 'cleared' });
    }
  }

  function startDownload(request: DownloadRequest): Promise<void> {
    const { path } = request;
    const controller = new AbortController();
    const isCancelled = (): boolean => transfers.get(path)?.controller !== controller;
    const onProgress = createPercentListener(request.maxBytes, (percent) =>
      files.setFileState(path, { status: 'downloading', percent }),
    );
    const completion = transferObject(request, { signal: controller.signal, onProgress })
      .catch((error: unknown) => {
        if (!isCancelled())
          files.setFileState(path, { status: 'failed', error: toAppError(error, 'media.errors.downloadFailed') });
      })
      .finally(() => isCancelled() || transfers.delete(path));
    transfers.set(path, { controller, completion });
    return completion;
  }

  core.addCleanup(() => cancelDownloads(() => true));

  return {
    cancelDownloads,
    transferObject,
    async downloadObject(request) {
      if (core.signal.aborted || files.getFileState(request.path)?.status === 'stored') return;
      await (transfers.get(request.path)?.completion ?? startDownload(request));
    },
  };
}
