// Holds the sessions of the notes in use, and feeds them the server's updates: live while open, otherwise once.
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { toTimestampValue } from '../../domain/common/timestampValue';
import { findSnapshot } from '../../domain/sharedNote/noteReplica';
import { splitSnapshot } from '../../domain/sharedNote/noteSnapshot';
import { getUpdatesPath, type UpdateDocument } from '../../domain/sharedNote/sharedNote';
import { updateDocumentSchema } from '../../domain/sharedNote/sharedNoteSchemas';
import type { QuerySpec, RemoteDocument, Unsubscribe } from '../../types/backend';
import { waitForNextTask } from '../../utils/nextTask';
import { SYNC_OVERLAP_MS } from '../sync/checkpointedListener';
import { openNoteSession, type NoteSession } from './noteSession';
import { createReplicaLoader, type ReplicaLoader } from './replicaLoader';
import type { SharedNoteContext } from './sharedNoteContext';

/** Far above the count at which the server compacts. */
const UPDATE_QUERY_LIMIT = 1_000;
/** Keeps the listener's set-up and the decoding out of the frame that opens the note. */
const SUBSCRIPTION_DELAY_MS = 150;

export interface NoteSync {
  /** The session stays in memory until `releaseSession`. */
  retainSession(noteId: string): { session: Promise<NoteSession>; releaseSession(): void };
  withSession<T>(noteId: string, operation: (session: NoteSession) => T | Promise<T>): Promise<T>;
  /** Updates the device's copy to the note's revision. */
  downloadChanges(noteId: string): Promise<void>;
  subscribeToUpdates(noteId: string, session: NoteSession): Unsubscribe;
}

const decodeUpdates = (documents: RemoteDocument<object>[]): UpdateDocument[] =>
  documents.flatMap(({ value }) => updateDocumentSchema.safeParse(value).data ?? []);

function buildUpdateQuery(noteId: string, checkpoint: number): QuerySpec {
  return {
    path: getUpdatesPath(noteId),
    filters: [['serverUpdatedAt', '>', toTimestampValue(Math.max(0, checkpoint - SYNC_OVERLAP_MS))]],
    order: { fields: ['serverUpdatedAt'], direction: 'asc' },
    limit: UPDATE_QUERY_LIMIT,
  };
}

export function createNoteSync(
  context: SharedNoteContext,
  keepRefusedEdits: (noteId: string) => Promise<void>,
): NoteSync {
  const { core, notes, jobs } = context;
  const sessions = new Map<string, { session: Promise<NoteSession>; userCount: number }>();
  const openIds: string[] = [];

  const retainSession: NoteSync['retainSession'] = (noteId) => {
    const entry = sessions.get(noteId) ?? { session: openNoteSession(context, noteId), userCount: 0 };
    sessions.set(noteId, entry);
    entry.userCount++;
    return { session: entry.session, releaseSession: () => void (--entry.userCount === 0 && sessions.delete(noteId)) };
  };

  const withSession: NoteSync['withSession'] = (noteId, operation) => {
    const { session, releaseSession } = retainSession(noteId);
    return session.then(operation).finally(releaseSession);
  };

  function advanceCheckpoint({ store }: NoteSession, updateDocuments: UpdateDocument[], confirmedTime: number): void {
    const checkpoint = Math.max(confirmedTime, ...updateDocuments.map(({ serverUpdatedAt }) => serverUpdatedAt));
    if (checkpoint > store.progress.checkpoint) store.updateProgress({ checkpoint });
  }

  /** Also decodes the history to which the updates apply: the server's snapshot for a rebuild, otherwise the device's. */
  async function fetchUpdates(
    noteId: string,
    session: NoteSession,
    needsRebuild: boolean,
  ): Promise<{ updateDocuments: UpdateDocument[]; base?: ReplicaLoader }> {
    const query = buildUpdateQuery(noteId, needsRebuild ? 0 : session.store.progress.checkpoint);
    const updateDocuments = decodeUpdates(await core.backend.getDocuments<object>(query));
    const snapshot = needsRebuild && findSnapshot(updateDocuments);
    const base = snapshot ? createReplicaLoader(splitSnapshot(snapshot)) : undefined;
    if (updateDocuments.some(session.isRemoteUpdate)) await (needsRebuild ? base : session)?.prepareReplica();
    // Applying them takes a time slice of its own.
    await waitForNextTask();
    return { updateDocuments, base };
  }

  async function downloadIntoSession(noteId: string, session: NoteSession): Promise<void> {
    const { store } = session;
    const { revision, droppedClientIds, editedAt } = notes.getRecord(noteId)!;
    const confirmedTime = core.clock.getConfirmedTime();
    const needsRebuild =
      store.isEmpty() || store.progress.isDiverged || !isEqual(droppedClientIds, store.progress.droppedClientIds);
    // An update that is acknowledged during the request is neither in its result nor in the queue afterwards.
    const sentUpdates = new Map(jobs.listUnsentUpdates(noteId).map((update) => [update.id, update]));
    const unsubscribe = jobs.updates.subscribe(() =>
      jobs.listUnsentUpdates(noteId).forEach((update) => sentUpdates.set(update.id, update)),
    );
    const { updateDocuments, base } = await fetchUpdates(noteId, session, needsRebuild).finally(unsubscribe);
    const isOwnDrop = (clientId: number): boolean =>
      store.progress.ownClientIds.includes(clientId) && !store.progress.droppedClientIds.includes(clientId);
    if (droppedClientIds.some(isOwnDrop)) {
      await keepRefusedEdits(noteId);
      sentUpdates.clear();
    }
    if (!context.getNote(noteId)) return;

    const previousState = session.getState();
    if (needsRebuild) {
      store.updateProgress({ droppedClientIds, isDiverged: false, checkpoint: 0 });
      session.rebuildReplica(updateDocuments, [...sentUpdates.values()], base);
    } else {
      session.applyRemoteUpdates(updateDocuments);
    }
    advanceCheckpoint(session, updateDocuments, confirmedTime);
    const { title, bodyMarkdown } = session.getState();
    const hasChanged = title !== previousState.title || bodyMarkdown !== previousState.bodyMarkdown;
    const isByOthers = updateDocuments.some(({ authorId }) => authorId !== core.userId);
    const isUnseen = hasChanged && isByOthers && editedAt > core.signedInAt && !openIds.includes(noteId);
    // A refusal during the request calls for another download, which rebuilds the replica.
    context.updateCopy(noteId, {
      revision: store.progress.isDiverged ? -1 : revision,
      ...(isUnseen && { hasUnseenChanges: true }),
    });
  }

  return {
    retainSession,
    withSession,
    downloadChanges: (noteId) => withSession(noteId, (session) => downloadIntoSession(noteId, session)),
    subscribeToUpdates(noteId, session) {
      let listener: { buildCount: number; detachListener: Unsubscribe } | undefined;
      let isDecoded = false;

      function attachListener(): Unsubscribe {
        const confirmedTime = core.clock.getConfirmedTime();
        // A result from the SDK's cache can lack the updates that its documents depend on.
        const receivedDocuments: UpdateDocument[] = [];
        return core.backend.subscribeToQuery<object>(
          buildUpdateQuery(noteId, session.store.progress.checkpoint),
          (result) => {
            receivedDocuments.push(...decodeUpdates(result.changedDocuments));
            if (!result.isFromServer) return;
            const updateDocuments = receivedDocuments.splice(0);
            session.applyRemoteUpdates(updateDocuments);
            advanceCheckpoint(session, updateDocuments, confirmedTime);
          },
        );
      }

      /** A rebuilt replica needs the documents that the listener had given the previous one. */
      function reconcileListener(): void {
        const { store, getBuildCount } = session;
        const canListen = isDecoded && !store.isEmpty() && !store.progress.isDiverged && context.canDownload(noteId);
        if (listener && (!canListen || listener.buildCount !== getBuildCount())) {
          listener.detachListener();
          listener = undefined;
        }
        if (canListen) listener ??= { buildCount: getBuildCount(), detachListener: attachListener() };
        session.refreshAccess();
      }

      const unsubscribe = context.subscribeToChanges(reconcileListener);
      openIds.push(noteId);
      let isOpen = true;
      function startListening(): void {
        isDecoded = true;
        if (isOpen) reconcileListener();
      }
      const timer = setTimeout(
        () => core.runInBackground(`Decoding noteId ${noteId}`, session.prepareReplica().finally(startListening)),
        SUBSCRIPTION_DELAY_MS,
      );
      return () => {
        isOpen = false;
        clearTimeout(timer);
        openIds.splice(openIds.indexOf(noteId), 1);
        unsubscribe();
        listener?.detachListener();
      };
    },
  };
}
