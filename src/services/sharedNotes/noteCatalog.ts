// Which shared notes the user has, what the device holds of each, and what the user may do with it.
import { shallow } from 'zustand/vanilla/shallow';
import type { SharedNoteCopy, SharedNoteView } from '../../domain/sharedNote/sharedNote';
import { getRecordId, SYNCED_COLLECTIONS } from '../../domain/sync/syncedCollections';
import type { AccountCore } from '../account/accountCore';
import type { ContactService } from '../contacts/contactService';
import type { MessagingService } from '../messaging/messagingService';
import { createRecordTable } from '../storage/recordTable';
import { createSyncedTable } from '../sync/syncedTable';
import { getRequestId, type NoteJobs } from './noteJobs';
import { getReplicaKeys, type SharedNoteContext } from './sharedNoteContext';

const EMPTY_COPY = { title: '', bodyMarkdown: '', attachments: [], revision: -1, hasUnseenChanges: false };

export interface CatalogDependencies {
  messaging: MessagingService;
  contacts: ContactService;
}

export interface NoteCatalog extends Omit<SharedNoteContext, 'core' | 'jobs'> {
  loadNotes(): Promise<void>;
  startSync(): void;
  /** Most recently edited first, with the deleted ones. The array keeps its identity until a note changes. */
  listNotes(): SharedNoteView[];
  listStaleIds(): string[];
  /** Whether the list and every copy are synchronized with the server. */
  isCurrent(): boolean;
  canWriteInChat(conversationId: string): boolean;
  getCopy(noteId: string): SharedNoteCopy | undefined;
  /** For a note that this device creates. */
  addCopy(noteId: string, conversationId: string): void;
  /** Removes the copy of a note that the server has refused to create. */
  removeOrphanedCopy(noteId: string): void;
}

export function createNoteCatalog(
  core: AccountCore,
  { messaging, contacts }: CatalogDependencies,
  jobs: NoteJobs,
): NoteCatalog {
  const notes = createSyncedTable(core, SYNCED_COLLECTIONS.sharedNotes);
  const copies = createRecordTable<SharedNoteCopy>(core.storage, { name: 'sharedNoteCopies', getKey: getRecordId });
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  let views = new Map<string, SharedNoteView>();
  let sortedViews: SharedNoteView[] = [];
  let loadResult: Promise<void> | undefined;
  let isLoaded = false;

  function getBaseCopy(id: string): SharedNoteCopy | undefined {
    const note = notes.getRecord(id);
    if (!note) return copies.getRecord(id);
    const { conversationId, creatorId, editedAt, title } = note;
    return copies.getRecord(id) ?? { ...EMPTY_COPY, id, conversationId, creatorId, editedAt, title };
  }

  function canWriteInChat(conversationId: string): boolean {
    const chat = messaging.chatList.getState().chats.get(conversationId);
    return chat?.kind === 'group' ? chat.isMember : contacts.links.getRecord(conversationId)?.state === 'accepted';
  }

  function buildView(id: string): SharedNoteView[] {
    const [note, copy] = [notes.getRecord(id), getBaseCopy(id)];
    if (!copy || note?.isPurged) return [];
    const chat = messaging.chatList.getState().chats.get(copy.conversationId);
    const canWrite = canWriteInChat(copy.conversationId);
    const pendingAction = jobs.requests.getRecord(getRequestId({ noteId: id, action: 'delete' }))?.payload.action;
    const pendingDeletedAt =
      pendingAction === 'delete' ? (views.get(id)?.deletedAt ?? core.clock.getServerTime()) : null;
    const deletedAt = pendingAction ? pendingDeletedAt : (note?.deletedAt ?? null);
    const view: SharedNoteView = {
      ...copy,
      kind: 'note',
      updatedAt: Math.max(copy.editedAt, note?.editedAt ?? 0),
      deletedAt,
      isDownloaded: copies.getRecord(id) !== undefined,
      isReadOnly: !canWrite || deletedAt !== null,
      canDelete: canWrite && [copy.creatorId, chat?.ownerId].includes(core.userId),
    };
    return [shallow(view, views.get(id)) ? views.get(id)! : view];
  }

  function removeCopy(noteId: string): void {
    // Unsent edits become a private note first, when the server refuses them.
    if (!copies.getRecord(noteId) || jobs.listUnsentUpdates(noteId).length > 0) return;
    void core.storage.writeRows(getReplicaKeys(noteId).map((key) => [key, null]));
    void copies.removeRecords([noteId]);
  }

  function rebuildViews(): void {
    for (const { id, isPurged } of notes.listRecords()) if (isPurged) removeCopy(id);
    const noteIds = new Set([...notes.listRecords(), ...copies.listRecords()].map(getRecordId));
    const nextViews = [...noteIds].flatMap(buildView).sort((left, right) => right.updatedAt - left.updatedAt);
    if (!shallow(nextViews, sortedViews)) sortedViews = nextViews;
    views = new Map(sortedViews.map((view) => [view.id, view]));
    notifyListeners();
  }

  /** A former member cannot read the note's tombstone, but receives the recall of its card. */
  function withdrawNote(noteId: string): void {
    const note = notes.getRecord(noteId);
    if (note && !note.isPurged) void notes.putRecords([{ ...note, title: '', isPurged: true }]);
  }

  async function loadTables(): Promise<void> {
    await Promise.all([notes.loadRecords(), copies.loadRecords()]);
    for (const source of [notes, copies, jobs.requests, messaging.chatList, contacts.links])
      source.subscribe(rebuildViews);
    for (const source of [notes.syncStatus, jobs.updates]) source.subscribe(notifyListeners);
    isLoaded = true;
    rebuildViews();
  }

  function loadNotes(): Promise<void> {
    return (loadResult ??= loadTables().catch((error: unknown) => {
      loadResult = undefined;
      throw error;
    }));
  }

  function canDownload(noteId: string): boolean {
    const note = notes.getRecord(noteId);
    return note?.isPurged === false && messaging.chatList.getState().chats.get(note.conversationId)?.isMember === true;
  }

  const listStaleIds = (): string[] =>
    notes
      .listRecords()
      .flatMap(({ id, revision }) =>
        isLoaded && canDownload(id) && copies.getRecord(id)?.revision !== revision ? id : [],
      );

  return {
    notes,
    loadNotes,
    canDownload,
    canWriteInChat,
    isCurrent: () => notes.syncStatus.getState().isCurrent && listStaleIds().length === 0,
    removeOrphanedCopy: (noteId) => void (notes.getRecord(noteId) ?? removeCopy(noteId)),
    getCopy: copies.getRecord,
    getNote: (noteId) => views.get(noteId),
    listNotes: () => sortedViews,
    listStaleIds,
    addCopy: (id, conversationId) =>
      void copies.putRecords([
        { ...EMPTY_COPY, id, conversationId, creatorId: core.userId, editedAt: core.clock.getServerTime() },
      ]),
    updateCopy(noteId, changes) {
      const copy = getBaseCopy(noteId);
      if (copy) void copies.putRecords([{ ...copy, ...changes }]);
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    startSync() {
      core.runInBackground('Loading shared notes', loadNotes().then(notes.startSync));
      messaging.repository.subscribeToMessages((conversationId, messages) => {
        for (const { id, kind } of messages)
          if (kind === 'recalled')
            void loadNotes().then(() => notes.getRecord(id)?.conversationId === conversationId && withdrawNote(id));
      });
    },
  };
}
