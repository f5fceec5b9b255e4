// Voice calls. Only one listener runs at start-up; the controller and the audio stack load with the first call.
import { once } from 'es-toolkit/function/once';
import type { CallRecord } from '../../domain/call/call';
import type { CallNoteLink } from '../../domain/call/localCall';
import { SYNCED_COLLECTIONS } from '../../domain/sync/syncedCollections';
import { createCallStores, type CallStoreState, type RemoteCall } from '../../stores/callStore';
import type { RecordView } from '../../stores/recordStore';
import type { ReadonlyStore } from '../../types/adapters';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore, AccountService } from '../account/accountCore';
import type { FavoriteService } from '../favorites/favoriteService';
import { createSyncedTable } from '../sync/syncedTable';
import { assertOnline } from './assertOnline';
import type { CallController } from './callController';
import type { CallSources } from './callDirectory';

/** The methods that enter a call reject with an `AppError` when the device does not. */
export interface CallService extends AccountService {
  store: ReadonlyStore<CallStoreState>;
  /** The account's call, while it is on another device. */
  remoteCall: ReadonlyStore<RemoteCall | null>;
  /** By call id. The links that other devices make arrive after `syncNoteLinks`. */
  noteLinks: RecordView<CallNoteLink>;
  syncNoteLinks(): void;
  /** Resolves to the id of the call's note. */
  getOrCreateNote(callId: string, title: string): Promise<string>;
  startCall(peerId: string): Promise<void>;
  /** Starts a group call, or joins the one that is running. */
  ringMembers(conversationId: string, memberIds: string[]): Promise<void>;
  /** Joins a group call, or moves the account's call to this device. */
  joinCall(callId: string): Promise<void>;
  observeCall(callId: string, onCall: (call: CallRecord) => void): Unsubscribe;
}

export function createCallService(
  core: AccountCore,
  { favorites, ...sources }: CallSources & { favorites: FavoriteService },
): CallService {
  const stores = createCallStores();
  const noteLinks = createSyncedTable(core, SYNCED_COLLECTIONS.callNotes);
  const syncNoteLinks = once(noteLinks.startSync);
  let controller: Promise<CallController> | undefined;

  function loadController(): Promise<CallController> {
    return (controller ??= import('./callController')
      .then(({ createCallController }) => createCallController(core, sources, stores))
      .catch((error: unknown) => {
        controller = undefined;
        throw error;
      }));
  }

  async function loadControllerOnline(): Promise<CallController> {
    assertOnline(core);
    return loadController();
  }

  function startSync(): void {
    let document: object | null = null;
    const unsubscribe = core.backend.subscribeToQuery<object>(
      // An account has at most one lease.
      { path: 'calls', filters: [['busyUserIds', 'array-contains', core.userId]], limit: 1 },
      ({ changedDocuments, size }) => {
        document = size === 0 ? null : (changedDocuments[0]?.value ?? document);
        if (document) syncNoteLinks();
        else if (!controller) return;
        const delivery = loadController().then(({ setLeasedCall }) => setLeasedCall(document));
        core.runInBackground('Following the account’s call', delivery);
      },
    );
    core.addCleanup(unsubscribe);
  }

  return {
    ...stores,
    noteLinks,
    syncNoteLinks,
    startSync,
    startCall: async (peerId) => (await loadControllerOnline()).startCall(peerId),
    ringMembers: async (conversationId, memberIds) =>
      (await loadControllerOnline()).ringMembers(conversationId, memberIds),
    joinCall: async (callId) => (await loadControllerOnline()).joinCall(callId),
    observeCall(callId, onCall) {
      const subscription = loadController().then(({ observeCall }) => observeCall(callId, onCall));
      core.runInBackground('Observing a call', subscription);
      return () =>
        void subscription.then(
          (unsubscribe) => unsubscribe(),
          () => undefined,
        );
    },
    async getOrCreateNote(callId, title) {
      await favorites.loadFavorites();
      const linkedId = noteLinks.getRecord(callId)?.noteId;
      if (linkedId && favorites.getNote(linkedId)) return linkedId;
      const noteId = await favorites.createNote({ title, bodyMarkdown: '' });
      noteLinks.writeFields(callId, { noteId });
      return noteId;
    },
  };
}
