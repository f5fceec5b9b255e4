// Applies "Keep Tern under" and "Keep media for": removes downloads that the server still has, least recently used first.
import { hasErrorReason } from '../../domain/common/errors';
import type { StoredMedia } from '../../domain/media/storedMedia';
import { createBatchedTask, createSerialQueue } from '../../utils/scheduling';
import { isAttachmentPath } from './filePaths';
import type { MediaContext } from './mediaContext';
import type { StorageManager } from './storageManager';
import { superviseTransfer } from './transfers';

const DAY_MS = 86_400_000;
/** A file used this recently may be on screen or playing, so it stays even above the size limit. */
const RECENT_USE_MS = 10 * 60_000;
const CHANGE_DELAY_MS = 2_000;
const CHECK_INTERVAL_MS = 3_600_000;
/** A removal schedules the next run. */
const MAX_BATCH_SIZE = 100;

export function startStorageLimits(
  { core, files, preferences, connectToStore }: MediaContext,
  { measureUsage, removeDownloads }: StorageManager,
): () => Promise<void> {
  const { storageSettings } = preferences;
  const runSerially = createSerialQueue();
  const lostKeys = new Set<string>();
  const getUseTime = ({ objectKey, message }: Omit<StoredMedia, 'bytes'>): number =>
    Math.max(preferences.getLastUseTime(objectKey) ?? 0, message?.serverAt ?? Infinity);

  async function isOnServer(objectKey: string): Promise<boolean> {
    if (lostKeys.has(objectKey)) return false;
    try {
      const options = { signal: core.signal, onProgress: () => undefined };
      await superviseTransfer(core.connection, options, async () => (await connectToStore()).downloadUrl(objectKey));
    } catch (error) {
      if (!hasErrorReason(error, 'media.errors.notFound')) throw error;
      lostKeys.add(objectKey);
    }
    return !lostKeys.has(objectKey);
  }

  async function removeExcessFiles(): Promise<void> {
    const settings = storageSettings.getState();
    const { maxBytes, maxUnusedDays } = settings;
    if ((maxBytes === null && maxUnusedDays === null) || !core.connection.isOnline()) return;
    // A group may have been removed while the device was away.
    if (
      core.tables.some(
        ({ table, isLoadedOnDemand }) => !isLoadedOnDemand && table.syncStatus?.getState().isCurrent === false,
      )
    )
      return scheduleRun();
    schedulePeriodicRun();
    const { media, totalBytes, transientBytes } = await measureUsage();
    const now = core.clock.getServerTime();
    const isIdle = (entry: Omit<StoredMedia, 'bytes'>): boolean => now - getUseTime(entry) > RECENT_USE_MS;
    const candidates = media.filter((entry) => !entry.retentionReason && isIdle(entry));
    const removedKeys = new Set<string>();
    let excessBytes = totalBytes - transientBytes - (maxBytes ?? Infinity);
    for (const entry of candidates.sort((left, right) => getUseTime(left) - getUseTime(right))) {
      const isExpired = now - getUseTime(entry) > (maxUnusedDays ?? Infinity) * DAY_MS;
      if ((!isExpired && excessBytes <= 0) || removedKeys.size === MAX_BATCH_SIZE) break;
      if (!(await isOnServer(entry.objectKey))) continue;
      removedKeys.add(entry.objectKey);
      excessBytes -= entry.bytes;
    }
    // The user may have used a file, or changed a limit, during the requests.
    if (removedKeys.size > 0 && storageSettings.getState() === settings)
      await removeDownloads((entry) => removedKeys.has(entry.objectKey) && isIdle(entry));
  }

  const enforceLimits = (): Promise<void> => runSerially(removeExcessFiles);
  const startRun = (): void => core.runInBackground('Applying the storage limits', enforceLimits());
  const scheduleRun = createBatchedTask(startRun, CHANGE_DELAY_MS, core.signal);
  const schedulePeriodicRun = createBatchedTask(startRun, CHECK_INTERVAL_MS, core.signal);
  storageSettings.subscribe(startRun);
  files.subscribeToChanges((paths) => paths.some(isAttachmentPath) && scheduleRun());
  core.addCleanup(core.connection.subscribeToOnline(scheduleRun));
  scheduleRun();
  return enforceLimits;
}
