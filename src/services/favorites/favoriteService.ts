// Saved messages and notes. Every change is stored on the device first and synced afterwards.
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/common/errors';
import type { Favorite, FavoriteDocument, FavoriteVersion, Note, NoteContent } from '../../domain/favorite/favorite';
import { RETENTION_MS } from '../../domain/favorite/favoriteLimits';
import {
  canSaveMessage,
  getNoteLimitError,
  isLiveNote,
  isRestorable,
  toSavedItem,
  type SourceNames,
} from '../../domain/favorite/favoriteRules';
import { toStoredContent } from '../../domain/favorite/noteReferences';
import type { Attachment, Message } from '../../domain/message/message';
import type { SyncedRecordView } from '../../stores/recordStore';
import type { ReadonlyStore } from '../../types/adapters';
import type { AttachmentListUploader } from '../../types/media';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore, AccountService } from '../account/accountCore';
import { createFavoriteStore, type FavoriteView } from './favoriteStore';
import {
  createFavoriteTables,
  exceedsNoteLimit,
  getNewestVersion,
  listVersionAttachments,
  type FavoriteTables,
} from './favoriteTables';
import { createNoteVersions, type NoteVersions } from './noteVersions';

const START_RETRY_DELAY_MS = 5_000;

export type NewNote = NoteContent & Partial<Pick<Note, 'updatedAt' | 'isPinned'>>;

/** The synchronous methods require that `loadFavorites` has resolved; the asynchronous ones call it. */
export interface FavoriteService extends AccountService, FavoriteView, Pick<FavoriteTables, 'pendingAutosaves'> {
  /** The server's versions. */
  documents: SyncedRecordView<FavoriteDocument>;
  history: NoteVersions;
  /** `delayed`: the server has not answered in time. `blocked`: it refused the edit, or the note is over a limit. */
  getSyncState(id: string): 'synced' | 'typing' | 'queued' | 'delayed' | 'blocked';
  loadStatus: ReadonlyStore<'loading' | 'loaded' | 'failed'>;
  loadFavorites(): Promise<void>;
  setAttachmentUploader(uploader: AttachmentListUploader): void;
  /** Also those of deleted favorites and unsent versions. No clearing action removes their files. */
  listAttachments(): Promise<Attachment[]>;
  /** Stores typed text. Content over a limit stays on this device until it is shortened. */
  storeNote(id: string, content: NoteContent): void;
  /** Resolves to the note's id. Rejects content over a limit. */
  createNote(content: NoteContent): Promise<string>;
  /** Rejects, and creates none, if one is over a limit. */
  createNotes(notes: NewNote[]): Promise<void>;
  /** `getContent` also sees text that awaits its autosave. Rejects a missing note and content over a limit. */
  updateNote(id: string, getContent: (note: Note) => NoteContent): Promise<void>;
  /** Like `updateNote`, and keeps the replaced content as a version. */
  replaceNote(id: string, content: NoteContent): Promise<void>;
  /** Makes a conflicted copy a note of its own. */
  detachCopy(id: string): Promise<void>;
  /** Resolves to `false` if the message was already saved. */
  saveMessage(message: Message, names: SourceNames): Promise<boolean>;
  /** Adds a file that is stored on the device, as if the user had sent it to themselves. */
  saveFile(attachment: Attachment, ownName: string): Promise<void>;
  setPinned(ids: string[], isPinned: boolean): Promise<void>;
  /** Moves favorites to Recently deleted. */
  deleteFavorite(...ids: string[]): Promise<void>;
  restoreFavorite(id: string): Promise<void>;
  /** Leaves only tombstones. */
  eraseFavorites(ids: string[]): Promise<void>;
}

export function createFavoriteService(core: AccountCore): FavoriteService {
  const { getServerTime } = core.clock;
  const uploadAttachments: AttachmentListUploader = async (attachments, signal) =>
    attachmentUploader?.(attachments, signal);
  const tables = createFavoriteTables(core, loadFavorites, uploadAttachments);
  const history = createNoteVersions(core, uploadAttachments);
  const { documents, edits, pendingAutosaves } = tables;
  const { storeVersions, ...view } = createFavoriteStore(core, tables);
  const loadStatus = createStore<'loading' | 'loaded' | 'failed'>(() => 'loading');
  const scheduleStartRetry = createBatchedTask(startBulkSync, START_RETRY_DELAY_MS, core.signal);
  const flushAutosaves = (): void => pendingAutosaves.forEach((flushAutosave) => flushAutosave());
  let loadResult: Promise<void> | undefined;
  let attachmentUploader: AttachmentListUploader | undefined;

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

  function startBulkSync(): void {
    loadFavorites().then(documents.startSync, (error: unknown) => {
      core.reportError('Loading favorites', error);
      scheduleStartRetry();
    });
  }

  function buildNote(id: string, content: NoteContent): Note {
    const previousNote = view.getNote(id);
    const isConflictedCopy = previousNote?.title === content.title && previousNote.isConflictedCopy;
    return {
      id,
      kind: 'note',
      ...toStoredContent({ ...content, attachments: content.attachments ?? previousNote?.attachments }),
      isPinned: previousNote?.isPinned,
      isConflictedCopy,
      conflict: isConflictedCopy ? previousNote.conflict : undefined,
      updatedAt: getServerTime(),
      deleted: false,
    };
  }

  function buildValidNote(id: string, content: NoteContent): Note {
    const reason = getNoteLimitError(content);
    if (reason) throw new AppError(reason, `content of note ${id} exceeds a limit: ${reason}`);
    return buildNote(id, content);
  }

  /** Resolves to the note as it was. */
  async function changeNote(id: string, getContent: (note: Note) => NoteContent): Promise<Note> {
    await loadFavorites();
    pendingAutosaves.get(id)?.();
    const note = view.getNote(id);
    if (!note) throw new AppError('favorites.errors.notFound', `note ${id} does not exist`);
    storeVersions([buildValidNote(id, getContent(note))]);
    return note;
  }

  async function changeVersions(
    ids: string[],
    getVersion: (version: FavoriteVersion) => FavoriteVersion | false,
  ): Promise<void> {
    await loadFavorites();
    ids.forEach((id) => pendingAutosaves.get(id)?.());
    storeVersions(
      ids.flatMap((id) => getNewestVersion(tables, id) ?? []).flatMap((version) => getVersion(version) || []),
    );
  }

  core.addCleanup(core.adapters.deviceStatus.subscribe(({ isFocused }) => isFocused || flushAutosaves()));
  core.addCleanup(flushAutosaves);

  return {
    ...view,
    documents,
    history,
    pendingAutosaves,
    loadStatus,
    loadFavorites,
    startBulkSync,
    setAttachmentUploader: (uploader) => void (attachmentUploader = uploader),
    storeNote: (id, content) => storeVersions([buildNote(id, content)]),
    getSyncState(id) {
      const job = edits.getRecord(id);
      if (!job) return 'synced';
      if (pendingAutosaves.has(id)) return 'typing';
      if (job.payload.isRejected || exceedsNoteLimit(job.payload)) return 'blocked';
      return job.state === 'timedOut' ? 'delayed' : 'queued';
    },
    async listAttachments() {
      await loadFavorites();
      return [
        ...[...view.listFavorites(), ...view.listDeletedFavorites()].flatMap(listVersionAttachments),
        ...history.listUnsentVersions().flatMap(({ attachments = [] }) => attachments),
      ];
    },
    async createNote(content) {
      await loadFavorites();
      const note = buildValidNote(core.adapters.generateId(), content);
      storeVersions([note]);
      return note.id;
    },
    async createNotes(notes) {
      await loadFavorites();
      storeVersions(
        notes.map(({ updatedAt = Infinity, isPinned, ...content }) => {
          const note = buildValidNote(core.adapters.generateId(), content);
          return { ...note, isPinned: isPinned || undefined, updatedAt: Math.min(updatedAt, note.updatedAt) };
        }),
      );
    },
    updateNote: async (id, getContent) => void (await changeNote(id, getContent)),
    async replaceNote(id, content) {
      const previousNote = await changeNote(id, () => content);
      history.saveVersion(id, previousNote, previousNote.updatedAt);
    },
    detachCopy: (id) =>
      changeVersions(
        [id],
        (version) => isLiveNote(version) && { ...version, isConflictedCopy: false, conflict: undefined },
      ),
    async saveMessage(message, names) {
      if (!canSaveMessage(message)) {
        throw new AppError(
          'common.errors.invalidRequest',
          `cannot save kind ${message.kind} in state ${message.state}`,
        );
      }
      await loadFavorites();
      const item = toSavedItem(message, names, core.userId, getServerTime());
      if (view.getFavorite(item.id)) return false;
      storeVersions([item]);
      return true;
    },
    async saveFile(attachment, ownName) {
      await loadFavorites();
      const updatedAt = Math.round(getServerTime());
      const file: Favorite = {
        id: `${core.userId}_${attachment.id}`,
        kind: 'file',
        sourceMessageId: attachment.id,
        source: { conversationId: core.userId, chatTitle: ownName, senderName: ownName, sentAt: updatedAt },
        attachment,
        attachmentKind: attachment.width ? 'image' : 'file',
        updatedAt,
        deleted: false,
      };
      storeVersions([file]);
    },
    setPinned: (ids, isPinned) =>
      changeVersions(ids, (version) => !version.deleted && { ...version, isPinned: isPinned || undefined }),
    deleteFavorite: (...ids) =>
      changeVersions(ids, (version) => {
        const updatedAt = getServerTime();
        return (
          !version.deleted && { ...version, deleted: true, updatedAt, purgeAt: Math.round(updatedAt) + RETENTION_MS }
        );
      }),
    restoreFavorite: (id) =>
      changeVersions(
        [id],
        (version) =>
          isRestorable(version) && { ...version, deleted: false, updatedAt: getServerTime(), purgeAt: undefined },
      ),
    eraseFavorites: (ids) =>
      changeVersions(ids, ({ id, kind }) => ({ id, kind, deleted: true, updatedAt: getServerTime(), purgeAt: 0 })),
  };
}
