// Shared note functions.
import { onSchedule } from 'firebase-functions/scheduler';
import { updateSharedNoteContract } from '../../../src/domain/sharedNote/sharedNoteSchemas';
import { createSessionCallable } from '../common/callable';
import { applySharedNoteAction, purgeExpiredNotes } from './noteLifecycle';

export const updateSharedNote = createSessionCallable(
  updateSharedNoteContract,
  (request, { userId }) => applySharedNoteAction(userId, request),
  { memory: '512MiB', concurrency: 10 },
);

export const purgeSharedNotes = onSchedule({ schedule: 'every 24 hours', timeoutSeconds: 540 }, () =>
  purgeExpiredNotes(Date.now()),
);
