// Connects media to the outbox and to message removal, and loads the MediaLibrary at its first use.
import { createStore } from 'zustand/vanilla';
import type { ServerMessage } from '../../domain/message/message';
import { getChangedRecords } from '../../stores/recordStore';
import type { ReadonlyStore } from '../../types/adapters';
import type { AttachmentListUploader, AttachmentSource } from '../../types/media';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore, AccountService } from '../account/accountCore';
import { listEntryNames } from './fileOperations';
import type { MediaDependencies } from './mediaContext';
import type { MediaLibrary } from './mediaLibrary';

const CLEANUP_DELAY_MS = 250;
/** This run covers a cleanup that was pending when the previous process ended. */
const STARTUP_CLEANUP_DELAY_MS = 15_000;

export interface MediaService extends AccountService {
  store: ReadonlyStore<{ library?: MediaLibrary }>;
  loadLibrary(): Promise<MediaLibrary>;
  /** After `CLEANUP_DELAY_MS`, deletes the local files that no visible message, unsent message or favorite references. */
  scheduleFileCleanup(): void;
  /** For a job's `prepareJob`. */
  uploadAttachments: AttachmentListUploader;
  addAttachmentSource(source: AttachmentSource): void;
}

export function createMediaService(core: AccountCore, dependencies: MediaDependencies): MediaService {
  const { messaging, favorites } = dependencies;
  const attachmentSources: AttachmentSource[] = [() => favorites.listAttachments()];
  const store = createStore<{ library?: MediaLibrary }>(() => ({}));
  const recalledMessageIds = new Set<string>();
  const scheduleFileCleanup = createBatchedTask(
    () => core.runInBackground('Removing unreferenced files', cleanUpFiles()),
    CLEANUP_DELAY_MS,
    core.signal,
  );
  let libraryPromise: Promise<MediaLibrary> | undefined;

  async function createLibrary(): Promise<MediaLibrary> {
    const [{ createMediaLibrary }, device] = await Promise.all([
      import('./mediaLibrary'),
      core.adapters.loadMediaDevice(),
    ]);
    const library = await createMediaLibrary(core, { ...dependencies, attachmentSources }, device);
    store.setState({ library });
    return library;
  }

  function loadLibrary(): Promise<MediaLibrary> {
    return (libraryPromise ??= createLibrary().catch((error: unknown) => {
      libraryPromise = undefined;
      throw error;
    }));
  }

  async function cleanUpFiles(): Promise<void> {
    if (!libraryPromise && (await listEntryNames(core.adapters, core.userId)).length === 0) return;
    await (await loadLibrary()).removeUnreferencedFiles();
  }

  function detectRecalls(_conversationId: string, messages: ServerMessage[]): void {
    const previousCount = recalledMessageIds.size;
    for (const { id, kind } of messages) if (kind === 'recalled') recalledMessageIds.add(id);
    if (recalledMessageIds.size > previousCount) scheduleFileCleanup();
  }

  const uploadAttachments: AttachmentListUploader = async (attachments, signal) => {
    if (attachments.length > 0) await (await loadLibrary()).uploadAttachments(attachments, signal);
  };

  favorites.setAttachmentUploader(uploadAttachments);
  messaging.setAttachmentUploader(async (message, signal) => (await loadLibrary()).uploadAttachment(message, signal));
  messaging.addClearHistoryHandler(cleanUpFiles);

  return {
    store,
    loadLibrary,
    scheduleFileCleanup,
    uploadAttachments,
    addAttachmentSource: (source) => void attachmentSources.push(source),
    startSync() {
      messaging.subscribeToDeletions(scheduleFileCleanup);
      messaging.repository.subscribeToMessages(detectRecalls);
      favorites.documents.subscribe((state, previousState) => {
        if (previousState.records.size === 0) return;
        if (getChangedRecords(state, previousState).some(({ kind, deleted }) => deleted && kind !== 'message'))
          scheduleFileCleanup();
      });
      createBatchedTask(scheduleFileCleanup, STARTUP_CLEANUP_DELAY_MS, core.signal)();
    },
  };
}
