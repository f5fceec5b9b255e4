// Turns a note's local Yjs updates into jobs: at most one write a second while typing, and a tick at once.
import * as Y from 'yjs';
import type { Attachment } from '../../domain/message/message';
import { decodeUpdate, encodeUpdate } from '../../domain/sharedNote/noteReplica';
import { MAX_UPDATE_LENGTH } from '../../domain/sharedNote/sharedNote';
import type { SharedNoteContext } from './sharedNoteContext';

export const TYPING_BATCH_MS = 1_000;

export interface LocalUpdate {
  update: Uint8Array;
  clientId: number;
  attachments: Attachment[];
  isUrgent: boolean;
}

export function createUpdateSender(
  { core, jobs }: SharedNoteContext,
  noteId: string,
): (localUpdate: LocalUpdate) => void {
  let lastJobId = '';
  return ({ update, clientId, attachments, isUrgent }) => {
    const lastUpdate = jobs.updates.getRecord(lastJobId)?.payload;
    const canJoin =
      lastUpdate?.clientId === clientId &&
      lastUpdate.update.length + 2 * update.length < MAX_UPDATE_LENGTH / 10 &&
      !jobs.updates.hasStarted(lastJobId) &&
      !jobs.updates.isPreparing(lastJobId);
    if (!canJoin) lastJobId = core.adapters.generateId();
    const payload = {
      id: lastJobId,
      noteId,
      clientId,
      update: encodeUpdate(canJoin ? Y.mergeUpdatesV2([decodeUpdate(lastUpdate), update]) : update),
      attachments: [...(canJoin ? lastUpdate.attachments : []), ...attachments],
    };
    jobs.enqueueUpdate(payload, isUrgent ? 0 : TYPING_BATCH_MS);
  };
}
