// The jobs that carry a shared note's changes to the server. A note's creation and updates share an ordering key.
import { AppError, isTransientFailure } from '../../domain/common/errors';
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { Attachment } from '../../domain/message/message';
import { getUpdatesPath } from '../../domain/sharedNote/sharedNote';
import { updateSharedNoteContract, type SharedNoteAction } from '../../domain/sharedNote/sharedNoteSchemas';
import type { AccountCore } from '../account/accountCore';
import { commitOrReject } from '../jobs/documentWrites';
import { JobRejection, type JobStore } from '../jobs/job';

export interface NoteRequest {
  conversationId: string;
  noteId: string;
  action: SharedNoteAction;
}

export interface UnsentUpdate {
  id: string;
  noteId: string;
  clientId: number;
  update: string;
  /** Those that the update adds. */
  attachments: Attachment[];
}

export interface NoteJobs {
  requests: JobStore<NoteRequest>;
  updates: JobStore<UnsentUpdate>;
  enqueueRequest(request: NoteRequest, delayMs?: number): void;
  enqueueUpdate(update: UnsentUpdate, delayMs: number): void;
  listUnsentUpdates(noteId: string): UnsentUpdate[];
}

interface NoteJobOptions {
  uploadAttachments(attachments: Attachment[], signal: AbortSignal): Promise<void>;
  /** Resolves once the note's card has been delivered or withdrawn. */
  waitForCard(request: NoteRequest, signal: AbortSignal): Promise<void>;
  onCreationRefused(noteId: string): void;
  /** Runs before the job is removed. */
  onUpdateSent(noteId: string): void;
  /** Must save the device's text elsewhere before it resolves. */
  onRefusal(noteId: string): Promise<void>;
}

/** Deleting and restoring share an id, so the later one replaces the other. */
export function getRequestId({ noteId, action }: Omit<NoteRequest, 'conversationId'>): string {
  return `${noteId}_${action === 'restore' ? 'delete' : action}`;
}

export function createNoteJobs(core: AccountCore, options: NoteJobOptions): NoteJobs {
  const requests = core.jobs.registerHandler<NoteRequest>({
    kind: 'updateSharedNote',
    getCategory: ({ action }) => (action === 'delete' || action === 'restore' ? 'change' : undefined),
    async prepareJob(request, signal) {
      if (request.action === 'create') await options.waitForCard(request, signal);
    },
    runJobs: ([request]) =>
      core.callFunction(updateSharedNoteContract, request).catch((cause: unknown) => {
        if (!(cause instanceof AppError) || isTransientFailure(cause) || !core.connection.isOnline()) throw cause;
        if (request.action === 'create') options.onCreationRefused(request.noteId);
        throw new JobRejection(`${request.action} of noteId ${request.noteId} was refused`, { cause });
      }),
  });

  function writeUpdate({ noteId, clientId, update }: UnsentUpdate, documentId: string): Promise<void> {
    const fields = { authorId: core.userId, clientId, update, serverUpdatedAt: SERVER_TIMESTAMP };
    return commitOrReject(core.backend, [{ path: `${getUpdatesPath(noteId)}/${documentId}`, fields }]);
  }

  const updates = core.jobs.registerHandler<UnsentUpdate>({
    kind: 'sendNoteUpdate',
    getCategory: () => 'change',
    isReady: core.sendPause.isReady,
    prepareJob: ({ attachments }, signal) => options.uploadAttachments(attachments, signal),
    async runJobs([update]) {
      try {
        // Applying an update twice changes nothing, so a resend takes a new id and is never denied as a duplicate.
        await writeUpdate(update, core.adapters.generateId());
      } catch (error) {
        await core.sendPause.assertNotPaused();
        await options.onRefusal(update.noteId);
        throw error;
      }
      options.onUpdateSent(update.noteId);
    },
  });

  return {
    requests,
    updates,
    enqueueRequest(payload, delayMs) {
      const orderingKey = `sharedNotes/${payload.noteId}${payload.action === 'refresh' ? '/refresh' : ''}`;
      requests.enqueueJob({ id: getRequestId(payload), orderingKey, payload, delayMs });
    },
    enqueueUpdate: (payload, delayMs) =>
      updates.enqueueJob({ id: payload.id, orderingKey: `sharedNotes/${payload.noteId}`, payload, delayMs }),
    listUnsentUpdates: (noteId) =>
      updates.listRecords().flatMap(({ payload }) => (payload.noteId === noteId ? payload : [])),
  };
}
