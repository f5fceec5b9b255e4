// Shared note functions.
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { updateSharedNoteContract } from '../../../src/domain/sharedNote/sharedNoteSchemas';
import { createSessionCallable } from '../common/callable';
import { sampleChangeRate } from '../messaging/messageRateLimit';
import { applySharedNoteAction, purgeExpiredNotes } from './noteLifecycle';

export const updateSharedNote = createSessionCallable(
  updateSharedNoteContract,
  (request, { userId }) => applySharedNoteAction(userId, request),
  { memory: '512MiB', concurrency: 10 },
);

export const onNoteUpdateCreated = onDocumentCreated('sharedNotes/{noteId}/updates/{updateId}', async ({ data }) => {
  // The snapshot has no author.
  const authorId = data?.get('authorId') as string | undefined;
  if (authorId) await sampleChangeRate(authorId);
});

export const purgeSharedNotes = onSchedule({ schedule: 'every 24 hours', timeoutSeconds: 540 }, () =>
  purgeExpiredNotes(Date.now()),
);
