// Saved messages and notes. Every change is stored on the device first and synced afterwards.
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/common/errors';
import type { Favorite, FavoriteDocument, FavoriteVersion, Note, NoteContent } from '../../domain/favorite/favorite';
import { canSaveMessage, getNoteLimitError, toSavedItem, type SourceNames } from '../../domain/favorite/favoriteRules';
import type { Attachment, Message } from '../../domain/message/message';
import type { SyncedRecordView } from '../../stores/recordStore';
import type { ReadonlyStore } from '../../types/adapters';
import type { Unsubscribe } from '../../types/backend';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore, AccountService } from '../account/accountCore';
import { createFavoriteTables, exceedsNoteLimit, getVisibleFavorite, type FavoriteTables } from './favoriteTables';

const START_RETRY_DELAY_MS = 5_000;

/** The synchronous methods require that `loadFavorites` has resolved; the asynchronous ones call it. */
export interface FavoriteService extends AccountService, Pick<FavoriteTables, 'pendingAutosaves'> {
  /** The server's versions. */
  documents: SyncedRecordView<FavoriteDocument>;
  /** `delayed`: the server has not answered in time. `blocked`: it refused the edit, or the note is over a limit. */
  getSyncState(id: string): 'synced' | 'typing' | 'queued' | 'delayed' | 'blocked';
  loadStatus: ReadonlyStore<'loading' | 'loaded' | 'failed'>;
  loadFavorites(): Promise<void>;
  subscribeToChanges(onChange: () => void): Unsubscribe;
  getFavorite(id: string): Favorite | undefined;
  getNote(id: string): Note | undefined;
  /** Newest first. The array keeps its identity until a favorite changes. */
  listFavorites(): Favorite[];
  /** The attachments of saved items. No clearing action removes their files. */
  listAttachments(): Promise<Attachment[]>;
  /** Stores typed text. Content over a limit stays on this device until it is shortened. */
  storeNote(id: string, content: NoteContent): void;
  /** Resolves to the note's id. Rejects content over a limit. */
  createNote(content: NoteContent): Promise<string>;
  /** `getContent` also sees text that awaits its autosave. Rejects a missing note and content over a limit. */
  updateNote(id: string, getContent: (note: Note) => NoteContent): Promise<void>;
  /** Resolves to `false` if the message was already saved. */
  saveMessage(message: Message, names: SourceNames): Promise<boolean>;
  deleteFavorite(id: string): Promise<void>;
}

export function createFavoriteService(core: AccountCore): FavoriteService {
  const tables = createFavoriteTables(core, loadFavorites);
  const { documents, edits, pendingAutosaves } = tables;
  const loadStatus = createStore<'loading' | 'loaded' | 'failed'>(() => 'loading');
  const scheduleStartRetry = createBatchedTask(startSync, START_RETRY_DELAY_MS, core.signal);
  const getFavorite = (id: string): Favorite | undefined => getVisibleFavorite(tables, id);
  const flushAutosaves = (): void => pendingAutosaves.forEach((flushAutosave) => flushAutosave());
  let loadResult: Promise<void> | undefined;
  let sortedFavorites: Favorite[] | undefined;

  function loadFavorites(): Promise<void> {
    return (loadResult ??= documents.loadRecords().then(
      () => loadStatus.setState('loaded'),
      (error: unknown) => {
        loadResult = undefined;
        loadStatus.setState('failed');
        throw error;
      },
    ));
  }

  function startSync(): void {
    loadFavorites().then(documents.startSync, (error: unknown) => {
      core.reportError('Loading favorites', error);
      scheduleStartRetry();
    });
  }

  function subscribeToChanges(onChange: () => void): Unsubscribe {
    const subscriptions = [documents.subscribe(onChange), edits.subscribe(onChange)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  function listFavorites(): Favorite[] {
    return (sortedFavorites ??= [...new Set([...documents.listRecords(), ...edits.listRecords()].map(({ id }) => id))]
      .flatMap((id) => getFavorite(id) ?? [])
      .sort((left, right) => right.updatedAt - left.updatedAt || (left.id < right.id ? -1 : 1)));
  }

  function getNote(id: string): Note | undefined {
    const favorite = getFavorite(id);
    return favorite?.kind === 'note' ? favorite : undefined;
  }

  function storeVersion(version: FavoriteVersion): void {
    const { id } = version;
    const previousEdit = edits.getRecord(id)?.payload ?? { baseWriteId: documents.getRecord(id)?.writeId ?? null };
    const payload = { ...previousEdit, id, version, editId: core.adapters.generateId() };
    edits.enqueueJob({ id, orderingKey: `favorites/${id}`, payload });
  }

  function storeNote(id: string, { title, bodyMarkdown }: NoteContent): void {
    const previousNote = getNote(id);
    const isConflictedCopy = previousNote?.title === title && previousNote.isConflictedCopy;
    const updatedAt = core.clock.getServerTime();
    storeVersion({ id, kind: 'note', title, bodyMarkdown, isConflictedCopy, updatedAt, deleted: false });
  }

  function storeValidNote(id: string, content: NoteContent): void {
    const reason = getNoteLimitError(content);
    if (reason) throw new AppError(reason, `content of note ${id} exceeds NOTE_TITLE_LIMIT or NOTE_BODY_LIMIT`);
    storeNote(id, content);
  }

  subscribeToChanges(() => (sortedFavorites = undefined));
  core.addCleanup(core.adapters.deviceStatus.subscribe(({ isFocused }) => isFocused || flushAutosaves()));
  core.addCleanup(flushAutosaves);

  return {
    documents,
    pendingAutosaves,
    loadStatus,
    loadFavorites,
    startSync,
    subscribeToChanges,
    getFavorite,
    getNote,
    listFavorites,
    storeNote,
    getSyncState(id) {
      const job = edits.getRecord(id);
      if (!job) return 'synced';
      if (pendingAutosaves.has(id)) return 'typing';
      if (job.payload.isRejected || exceedsNoteLimit(job.payload)) return 'blocked';
      return job.state === 'timedOut' ? 'delayed' : 'queued';
    },
    async listAttachments() {
      await loadFavorites();
      return listFavorites().flatMap((favorite) => (favorite.kind === 'file' ? favorite.attachment : []));
    },
    async createNote(content) {
      await loadFavorites();
      const id = core.adapters.generateId();
      storeValidNote(id, content);
      return id;
    },
    async updateNote(id, getContent) {
      await loadFavorites();
      pendingAutosaves.get(id)?.();
      const note = getNote(id);
      if (!note) throw new AppError('favorites.errors.notFound', `note ${id} does not exist`);
      storeValidNote(id, getContent(note));
    },
    async saveMessage(message, names) {
      if (!canSaveMessage(message)) {
        throw new AppError(
          'common.errors.invalidRequest',
          `cannot save kind ${message.kind} in state ${message.state}`,
        );
      }
      await loadFavorites();
      const item = toSavedItem(message, names, core.userId, core.clock.getServerTime());
      if (getFavorite(item.id)) return false;
      storeVersion(item);
      return true;
    },
    async deleteFavorite(id) {
      await loadFavorites();
      pendingAutosaves.get(id)?.();
      const favorite = getFavorite(id);
      if (favorite) storeVersion({ id, kind: favorite.kind, updatedAt: core.clock.getServerTime(), deleted: true });
    },
  };
}
