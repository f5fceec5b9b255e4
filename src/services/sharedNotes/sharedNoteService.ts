// Shared notes of one account. Yjs loads only once the account has one.
import { debounce } from 'es-toolkit/function/debounce';
import { AppError } from '../../domain/common/errors';
import { getNoteLimitError } from '../../domain/favorite/favoriteRules';
import type { BodyEdit, NoteSource } from '../../domain/favorite/noteSource';
import {
  getSharedVersionsPath,
  MAX_SHARED_NOTES_PER_CHAT,
  MAX_VERSION_COUNT,
  type SharedNoteContent,
  type SharedNoteVersion,
} from '../../domain/sharedNote/sharedNote';
import { sharedNoteVersionSchema } from '../../domain/sharedNote/sharedNoteSchemas';
import type { Unsubscribe } from '../../types/backend';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore, AccountService } from '../account/accountCore';
import type { FavoriteService } from '../favorites/favoriteService';
import type { MediaService } from '../media/mediaService';
import { createNoteCatalog, type CatalogDependencies, type NoteCatalog } from './noteCatalog';
import { createNoteJobs } from './noteJobs';
import type { NoteSync } from './noteSync';

/** Devices that have the note closed receive a change after this idle time, or after the maximum delay. */
const REFRESH_IDLE_DELAY_MS = 1_500;
const MAX_REFRESH_DELAY_MS = 30_000;
const MAX_CONCURRENT_DOWNLOADS = 8;
const MAX_DOWNLOAD_RETRY_DELAY_MS = 60_000;

/** The synchronous methods return no content until `loadNotes` has resolved; the asynchronous ones call it. */
export interface SharedNoteService
  extends
    AccountService,
    Pick<NoteCatalog, 'loadNotes' | 'getNote' | 'listNotes' | 'subscribeToChanges' | 'isCurrent' | 'canWriteInChat'> {
  /** Sends the note's card, and resolves to the note's id. */
  createNote(conversationId: string, content?: SharedNoteContent): Promise<string>;
  /** Keeps the note live until the returned function is called. */
  openNote(noteId: string, onSource: (source: NoteSource) => void, onError: (error: unknown) => void): Unsubscribe;
  /** `getEdits` receives the current body. Rejects with an `AppError` if the note is read-only or full. */
  editNote(
    noteId: string,
    getEdits: (bodyMarkdown: string) => BodyEdit[],
    content?: Partial<Omit<SharedNoteContent, 'bodyMarkdown'>>,
  ): Promise<void>;
  hasUnsentEdits(noteId: string): boolean;
  /** Resolves to the id of the new private note. */
  savePrivateCopy(noteId: string): Promise<string>;
  setDeleted(noteId: string, isDeleted: boolean): void;
  /** Newest first. Needs a connection. */
  fetchVersions(noteId: string): Promise<SharedNoteVersion[]>;
  /** Reports the id of each private note that receives edits which the server refused. */
  subscribeToPrivateCopies(listener: (favoriteId: string) => void): Unsubscribe;
}

interface SharedNoteDependencies extends CatalogDependencies {
  favorites: FavoriteService;
  media: MediaService;
}

export function createSharedNoteService(core: AccountCore, dependencies: SharedNoteDependencies): SharedNoteService {
  const { messaging, favorites, media } = dependencies;
  const sentNoteIds = new Set<string>();
  const downloadingIds = new Set<string>();
  const retryDelays = new Map<string, number>();
  const privateCopyListeners = new Set<(favoriteId: string) => void>();
  const scheduleDownloads = createBatchedTask(downloadStaleNotes, 0, core.signal);
  const scheduleRefresh = debounce(
    () => sentNoteIds.forEach((noteId) => sentNoteIds.delete(noteId) && requestRefresh(noteId)),
    REFRESH_IDLE_DELAY_MS,
    core,
  );
  const jobs = createNoteJobs(core, {
    uploadAttachments: media.uploadAttachments,
    waitForCard: ({ noteId }, signal) => messaging.waitUntilSettled(noteId, signal),
    onCreationRefused: (noteId) => catalog.removeOrphanedCopy(noteId),
    onRefusal: keepRefusedEdits,
    onUpdateSent(noteId) {
      // The first of a burst is sent immediately, so that a single tick reaches the cards quickly.
      requestRefresh(noteId, sentNoteIds.has(noteId) ? MAX_REFRESH_DELAY_MS : 0);
      sentNoteIds.add(noteId);
      scheduleRefresh();
    },
  });
  const catalog = createNoteCatalog(core, dependencies, jobs);
  const { getNote } = catalog;
  let noteSync: NoteSync | undefined;

  async function loadNoteSync(): Promise<NoteSync> {
    const [{ createNoteSync }] = await Promise.all([import('./noteSync'), catalog.loadNotes()]);
    return (noteSync ??= createNoteSync({ ...catalog, core, jobs }, keepRefusedEdits));
  }

  function requestRefresh(noteId: string, delayMs?: number): void {
    const conversationId = getNote(noteId)?.conversationId;
    if (conversationId) jobs.enqueueRequest({ conversationId, noteId, action: 'refresh' }, delayMs);
  }

  async function savePrivateCopy(noteId: string): Promise<string> {
    await favorites.loadFavorites();
    const favoriteId = core.adapters.generateId();
    // Unlike `createNote`, this accepts a merged note that is over the limit.
    favorites.storeNote(favoriteId, catalog.getCopy(noteId)!);
    return favoriteId;
  }

  async function keepRefusedEdits(noteId: string): Promise<void> {
    await (
      await loadNoteSync()
    ).withSession(noteId, async ({ store, refreshAccess }) => {
      store.updateProgress({ isDiverged: true });
      refreshAccess();
      const favoriteId = await savePrivateCopy(noteId);
      jobs.updates.removeJobs(jobs.listUnsentUpdates(noteId).map(({ id }) => id));
      catalog.updateCopy(noteId, { revision: -1 });
      catalog.removeOrphanedCopy(noteId);
      privateCopyListeners.forEach((listener) => listener(favoriteId));
    });
  }

  async function downloadNote(noteId: string): Promise<void> {
    downloadingIds.add(noteId);
    function endDownload(): void {
      downloadingIds.delete(noteId);
      scheduleDownloads();
    }
    try {
      await (await loadNoteSync()).downloadChanges(noteId);
      retryDelays.delete(noteId);
      endDownload();
    } catch (error) {
      if (!core.connection.isOnline()) return endDownload();
      core.reportError(`Downloading noteId ${noteId}`, error);
      const delayMs = Math.min(2 * (retryDelays.get(noteId) ?? 250), MAX_DOWNLOAD_RETRY_DELAY_MS);
      retryDelays.set(noteId, delayMs);
      createBatchedTask(endDownload, delayMs, core.signal)();
    }
  }

  function downloadStaleNotes(): void {
    if (!core.connection.isOnline()) return;
    for (const noteId of catalog.listStaleIds())
      if (!downloadingIds.has(noteId) && downloadingIds.size < MAX_CONCURRENT_DOWNLOADS) void downloadNote(noteId);
  }

  const editNote: SharedNoteService['editNote'] = async (noteId, getEdits, { title, attachments = [] } = {}) =>
    (await loadNoteSync()).withSession(noteId, (session) => {
      attachments.forEach(session.addAttachment);
      session.editBody(getEdits(session.getState().bodyMarkdown));
      if (title !== undefined) session.setTitle(title);
      jobs
        .listUnsentUpdates(noteId)
        .forEach((update) => jobs.updates.hasStarted(update.id) || jobs.enqueueUpdate(update, 0));
    });

  media.addAttachmentSource(async () => {
    await catalog.loadNotes();
    const unsentUpdates = jobs.updates.listRecords().map(({ payload }) => payload);
    return [...catalog.listNotes(), ...unsentUpdates].flatMap(({ attachments }) => attachments);
  });

  return {
    ...catalog,
    editNote,
    savePrivateCopy,
    hasUnsentEdits: (noteId) => jobs.listUnsentUpdates(noteId).length > 0,
    startSync() {
      catalog.subscribeToChanges(scheduleDownloads);
      core.connection.subscribeToOnline(scheduleDownloads);
      catalog.startSync();
    },
    async createNote(conversationId, content) {
      const { withSession } = await loadNoteSync();
      const reason = content && getNoteLimitError(content);
      if (reason) throw new AppError(reason, 'content exceeds NOTE_TITLE_LIMIT or NOTE_BODY_LIMIT');
      if (
        catalog.listNotes().filter((note) => note.conversationId === conversationId).length >= MAX_SHARED_NOTES_PER_CHAT
      )
        throw new AppError('sharedNotes.errors.tooMany', `A chat has at most ${MAX_SHARED_NOTES_PER_CHAT} notes`);
      const noteId = messaging.enqueueMessage(conversationId, {
        kind: 'sharedNote',
        body: content?.title.trim() ?? '',
      }).id;
      jobs.enqueueRequest({ conversationId, noteId, action: 'create' });
      catalog.addCopy(noteId, conversationId);
      await withSession(noteId, async (session) => {
        session.rebuildReplica([], []);
        if (content) await editNote(noteId, () => [{ from: 0, to: 0, insert: content.bodyMarkdown }], content);
      });
      return noteId;
    },
    openNote(noteId, onSource, onError) {
      const cleanups: (() => void)[] = [];
      let isOpen = true;
      async function startSession(): Promise<void> {
        const { retainSession, subscribeToUpdates } = await loadNoteSync();
        const { session, releaseSession } = retainSession(noteId);
        const source = await session.finally(() => (isOpen ? cleanups.push(releaseSession) : releaseSession()));
        if (!isOpen) return;
        cleanups.push(subscribeToUpdates(noteId, source));
        if (getNote(noteId)?.hasUnseenChanges) catalog.updateCopy(noteId, { hasUnseenChanges: false });
        onSource(source);
      }
      function closeNote(): void {
        isOpen = false;
        cleanups.splice(0).forEach((cleanUp) => cleanUp());
      }
      startSession().catch(onError);
      core.addCleanup(closeNote);
      return closeNote;
    },
    setDeleted(noteId, isDeleted) {
      const conversationId = getNote(noteId)?.conversationId;
      if (conversationId) jobs.enqueueRequest({ conversationId, noteId, action: isDeleted ? 'delete' : 'restore' });
    },
    async fetchVersions(noteId) {
      if (!catalog.canDownload(noteId)) return [];
      const documents = await core.backend.getDocuments<object>({
        path: getSharedVersionsPath(noteId),
        filters: [['memberIds', 'array-contains', core.userId]],
        limit: MAX_VERSION_COUNT,
      });
      return documents
        .flatMap(({ value }) => sharedNoteVersionSchema.safeParse(value).data ?? [])
        .sort((left, right) => right.savedAt - left.savedAt);
    },
    subscribeToPrivateCopies(listener) {
      privateCopyListeners.add(listener);
      return () => privateCopyListeners.delete(listener);
    },
  };
}
