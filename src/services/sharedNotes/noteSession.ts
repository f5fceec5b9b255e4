// A shared note in memory: local edits go to its replica and the job queue, and remote updates to its subscribers.
import { uniq } from 'es-toolkit/array/uniq';
import * as Y from 'yjs';
import { AppError } from '../../domain/common/errors';
import { getNoteLimitError } from '../../domain/favorite/favoriteRules';
import { applyBodyEdits, type BodyEdit, type NoteSource, type NoteSourceState } from '../../domain/favorite/noteSource';
import type { Attachment } from '../../domain/message/message';
import {
  applyEditsToDocument,
  applyTextEdit,
  diffText,
  getAttachmentMap,
  getBodyText,
  getTitleText,
  isAttachmentReferenced,
  isTodoToggle,
  listTodoToggles,
  readNoteContent,
  toBodyEdits,
} from '../../domain/sharedNote/noteDocument';
import { decodeUpdate, findSnapshot, type DroppedUpdate, type NoteReplica } from '../../domain/sharedNote/noteReplica';
import { encodeSnapshot } from '../../domain/sharedNote/noteSnapshot';
import {
  MAX_EDITABLE_SNAPSHOT_LENGTH,
  type SharedNoteContent,
  type UpdateDocument,
} from '../../domain/sharedNote/sharedNote';
import type { UnsentUpdate } from './noteJobs';
import { createReplicaLoader, type ReplicaLoader } from './replicaLoader';
import { openReplicaStore, type ReplicaStore } from './replicaStore';
import type { SharedNoteContext } from './sharedNoteContext';
import { createUpdateSender } from './updateSender';

const MAX_OWN_CLIENT_COUNT = 50;

export interface NoteSession extends NoteSource {
  store: ReplicaStore;
  /** Decodes the history in time slices, so that the first keystroke or remote update does not. */
  prepareReplica(): Promise<void>;
  /** False for an update that this device wrote. */
  isRemoteUpdate(updateDocument: UpdateDocument): boolean;
  applyRemoteUpdates(updateDocuments: UpdateDocument[]): void;
  /** Replaces the replica with all of the server's documents and this device's newer updates. `base` has their snapshot. */
  rebuildReplica(updateDocuments: UpdateDocument[], localUpdates: UnsentUpdate[], base?: ReplicaLoader): void;
  getBuildCount(): number;
  /** Call it when the user's access may have changed. */
  refreshAccess(): void;
}

/** Each session edits as a new Yjs client, since a dropped update blocks its client's later insertions. */
export async function openNoteSession(context: SharedNoteContext, noteId: string): Promise<NoteSession> {
  const { core, jobs } = context;
  const store = await openReplicaStore(core.storage, noteId);
  const sendUpdate = createUpdateSender(context, noteId);
  const listeners = new Set<(externalEdits: BodyEdit[]) => void>();
  const isReadOnly = (): boolean =>
    store.isEmpty() || store.progress.isDiverged || context.getNote(noteId)?.isReadOnly !== false;
  // Decoding a long history is slow, so the note opens from its copy, unless that was unreadable.
  let loader = createReplicaLoader(store.listUpdates());
  const getReplica = (): NoteReplica => loader.getReplica();
  if (!context.getNote(noteId)?.isDownloaded && !store.isEmpty())
    context.updateCopy(noteId, readNoteContent(getReplica().document));
  const { title = '', bodyMarkdown = '', attachments = [], tickAuthorIds } = context.getNote(noteId) ?? {};
  /** Includes those that the body no longer refers to, which Undo can restore. */
  const knownAttachments = new Map(attachments.map((attachment) => [attachment.id, attachment]));
  let state: NoteSourceState = { title, bodyMarkdown, attachments, tickAuthorIds, isReadOnly: isReadOnly() };
  let buildCount = 0;
  const isRemoteUpdate = ({ authorId, clientId = -1 }: UpdateDocument): boolean =>
    authorId !== core.userId || !store.progress.ownClientIds.includes(clientId);

  function emitState(changes: Partial<NoteSourceState>, externalEdits: BodyEdit[] = []): void {
    state = { ...state, ...changes, isReadOnly: isReadOnly() };
    listeners.forEach((listener) => listener(externalEdits));
  }

  /** `edits` lead from the previous body to that of `content`, except for the states of to-dos. */
  function publishContent(content: SharedNoteContent, edits: BodyEdit[], isExternal: boolean): void {
    const editedBody = applyBodyEdits(state.bodyMarkdown, edits);
    const toggles = listTodoToggles(editedBody, content.bodyMarkdown);
    content.attachments.forEach((attachment) => knownAttachments.set(attachment.id, attachment));
    context.updateCopy(noteId, isExternal ? content : { ...content, editedAt: core.clock.getServerTime() });
    emitState({ ...content, bodyMarkdown: editedBody }, isExternal ? edits : []);
    if (toggles.length > 0) emitState(content, toggles);
  }

  /** Runs `changeDocument`, stores its update, and returns the update with the body's edits. */
  function recordChange(changeDocument: (document: Y.Doc) => void): { update?: Uint8Array; edits: BodyEdit[] } {
    const { document } = getReplica();
    const change: ReturnType<typeof recordChange> = { edits: [] };
    const recordUpdate = (update: Uint8Array): void => void (change.update = update);
    const recordEdits = ({ delta }: Y.YTextEvent): void => void (change.edits = toBodyEdits(delta));
    document.on('updateV2', recordUpdate);
    getBodyText(document).observe(recordEdits);
    changeDocument(document);
    document.off('updateV2', recordUpdate);
    getBodyText(document).unobserve(recordEdits);
    if (change.update) store.appendUpdate(change.update, document);
    return change;
  }

  function assertEditable(content: SharedNoteContent): void {
    if (isReadOnly()) throw new AppError('sharedNotes.errors.readOnly', `noteId ${noteId} is read-only`);
    // A merge can exceed a limit. The note can then still be shortened and ticked.
    const grownContent = {
      title: content.title.length > state.title.length ? content.title : '',
      bodyMarkdown: content.bodyMarkdown.length > state.bodyMarkdown.length ? content.bodyMarkdown : '',
    };
    const reason = getNoteLimitError(grownContent);
    if (reason) throw new AppError(reason, `noteId ${noteId} would exceed NOTE_TITLE_LIMIT or NOTE_BODY_LIMIT`);
    if (store.getSnapshotLength() > MAX_EDITABLE_SNAPSHOT_LENGTH)
      throw new AppError(
        'sharedNotes.errors.historyFull',
        `The snapshot exceeds ${MAX_EDITABLE_SNAPSHOT_LENGTH} characters`,
      );
  }

  function applyLocalChange(edits: BodyEdit[], newTitle = state.title): void {
    const newBody = applyBodyEdits(state.bodyMarkdown, edits);
    assertEditable({ ...state, title: newTitle, bodyMarkdown: newBody });
    const isAdded = (attachment: Attachment): boolean =>
      !state.attachments.some(({ id }) => id === attachment.id) && isAttachmentReferenced(newBody, attachment);
    const addedAttachments = [...knownAttachments.values()].filter(isAdded);
    const { update } = recordChange((document) =>
      document.transact(() => {
        applyTextEdit(getTitleText(document), diffText(state.title, newTitle));
        applyEditsToDocument(document, state.bodyMarkdown, edits, core.userId);
        addedAttachments.forEach((attachment) => getAttachmentMap(document).set(attachment.id, attachment));
      }),
    );
    if (!update) return;
    const { document } = getReplica();
    const isUrgent = edits.length > 0 && edits.every((edit) => isTodoToggle(state.bodyMarkdown, edit));
    store.updateProgress({
      ownClientIds: uniq([...store.progress.ownClientIds, document.clientID]).slice(-MAX_OWN_CLIENT_COUNT),
    });
    sendUpdate({ update, clientId: document.clientID, attachments: addedAttachments, isUrgent });
    publishContent(readNoteContent(document), edits, false);
  }

  function reportDroppedUpdates(droppedUpdates: DroppedUpdate[]): void {
    for (const { updateDocument, error } of droppedUpdates)
      core.reportError(`Applying update ${updateDocument.id} to noteId ${noteId}`, error);
    const conversationId = context.getNote(noteId)?.conversationId;
    if (droppedUpdates.length > 0 && conversationId) jobs.enqueueRequest({ conversationId, noteId, action: 'refresh' });
  }

  return {
    store,
    isRemoteUpdate,
    prepareReplica: () => loader.prepareReplica(),
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    editBody: (edits) => applyLocalChange(edits),
    setTitle: (newTitle) => applyLocalChange([], newTitle),
    addAttachment: (attachment) => void knownAttachments.set(attachment.id, attachment),
    refreshAccess: () => void (state.isReadOnly !== isReadOnly() && emitState({})),
    applyRemoteUpdates(updateDocuments) {
      const unseenDocuments = updateDocuments.filter(isRemoteUpdate);
      if (unseenDocuments.length === 0) return;
      const { update, edits } = recordChange(() => reportDroppedUpdates(getReplica().applyUpdates(unseenDocuments)));
      if (update) publishContent(readNoteContent(getReplica().document), edits, true);
    },
    getBuildCount: () => buildCount,
    rebuildReplica(updateDocuments, localUpdates, base = createReplicaLoader([])) {
      buildCount++;
      loader = base;
      const { document, applyUpdates } = getReplica();
      store.replaceSnapshot(findSnapshot(updateDocuments) || encodeSnapshot(document));
      recordChange(() => reportDroppedUpdates(applyUpdates(updateDocuments)));
      for (const update of localUpdates) recordChange(() => Y.applyUpdateV2(document, decodeUpdate(update)));
      const content = readNoteContent(document);
      publishContent(content, [diffText(state.bodyMarkdown, content.bodyMarkdown)], true);
    },
  };
}
