// Progress and error reporting that uploads and downloads share.
import { AppError, type ErrorReason } from '../../domain/common/errors';
import type { ProgressListener } from '../../types/media';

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
