// Recognizes a full disk or an exhausted quota.

/** The messages of browsers, of Android's SQLite and file system, and of iOS (`NSFileWriteOutOfSpaceError` is 640). */
const QUOTA_ERROR_PATTERN = /QuotaExceededError|disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|Code=640/;

export function isQuotaError(error: unknown): boolean {
  return QUOTA_ERROR_PATTERN.test(String(error));
}
