// Favorites functions: the scheduled purge, and the repair of notes that version 1.0.0 rewrites.
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { listAttachmentIds } from '../../../src/domain/favorite/noteReferences';
import { attachmentSchema } from '../../../src/domain/message/messageDecoder';
import { purgeExpiredFavorites, restoreAttachments } from './favoriteMaintenance';

export const purgeFavorites = onSchedule({ schedule: 'every day 02:00', timeoutSeconds: 540 }, () =>
  purgeExpiredFavorites(Date.now()),
);

/** Version 1.0.0 writes a note without its `attachments`, which would leave their objects to the media cleanup. */
export const onFavoriteUpdated = onDocumentUpdated(
  { document: 'favorites/{favoriteId}', retry: true },
  async ({ data }) => {
    const attachments = attachmentSchema.array().safeParse(data?.before.get('attachments')).data;
    if (!data || !attachments || data.after.get('deleted')) return;
    const storedCount: number | undefined = data.after.get('attachments')?.length;
    if (storedCount === new Set(listAttachmentIds(data.after.get('bodyMarkdown'))).size) return;
    // The conflicted copy of the replaced version, if there is one, has its `writeId` as id.
    for (const noteId of [data.after.id, data.before.get('writeId')]) await restoreAttachments(noteId, attachments);
  },
);
