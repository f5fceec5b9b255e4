// The progress, stall detection and errors that uploads and downloads share.
import { debounce } from 'es-toolkit/function/debounce';
import { AppError, type ErrorReason } from '../../domain/common/errors';
import type { ProgressListener, TransferOptions } from '../../types/media';
import { rejectOnAbort } from '../../utils/scheduling';
import type { ConnectionState } from '../sync/connectionState';

export const TRANSFER_STALL_TIMEOUT_MS = 30_000;

/** Calls `onPercent` with 0 at once, then whenever the whole percentage changes. */
export function createPercentListener(totalBytes: number, onPercent: (percent: number) => void): ProgressListener {
  let lastPercent = 0;
  onPercent(0);
  return (transferredBytes) => {
    const percent = transferredBytes >= totalBytes ? 100 : Math.floor((100 * transferredBytes) / totalBytes);
    if (percent !== lastPercent) onPercent((lastPercent = percent));
  };
}

export function toAppError(error: unknown, defaultReason: ErrorReason): AppError {
  return error instanceof AppError ? error : new AppError(defaultReason, String(error));
}

/**
 * Aborts every step of `transfer` when `signal` aborts, when the connection goes offline, and after
 * `TRANSFER_STALL_TIMEOUT_MS` without progress.
 */
export async function superviseTransfer<T>(
  connection: ConnectionState,
  { signal, onProgress }: TransferOptions,
  transfer: (options: TransferOptions) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const restartTimeout = debounce(abortTransfer, TRANSFER_STALL_TIMEOUT_MS, { signal: controller.signal });
  const unsubscribe = connection.subscribeToOnline(abortTransfer);
  function handleProgress(transferredBytes: number): void {
    restartTimeout();
    if (!controller.signal.aborted) onProgress(transferredBytes);
  }

  signal.addEventListener('abort', abortTransfer);
  if (signal.aborted) abortTransfer();
  restartTimeout();
  try {
    return await rejectOnAbort(transfer({ signal: controller.signal, onProgress: handleProgress }), controller.signal);
  } finally {
    restartTimeout.cancel();
    unsubscribe();
    signal.removeEventListener('abort', abortTransfer);
  }
}
