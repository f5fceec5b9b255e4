// The local state of Favorites: the server's documents, the unsynced edits over them, and the notes being typed.
import type { FavoriteDocument, FavoriteEdit, FavoriteVersion } from '../../domain/favorite/favorite';
import { getNoteLimitError } from '../../domain/favorite/favoriteRules';
import type { Attachment } from '../../domain/message/message';
import { getRecordId, SYNCED_COLLECTIONS } from '../../domain/sync/syncedCollections';
import type { AttachmentListUploader } from '../../types/media';
import type { AccountCore } from '../account/accountCore';
import type { JobStore } from '../jobs/job';
import { createSyncedTable, type SyncedTable } from '../sync/syncedTable';
import { sendFavoriteEdit } from './favoriteSync';

export interface FavoriteTables {
  documents: SyncedTable<FavoriteDocument>;
  edits: JobStore<FavoriteEdit>;
  /** By note id, the function that ends the autosave delay. A note is not sent while it has an entry. */
  pendingAutosaves: Map<string, () => void>;
}

export function exceedsNoteLimit({ version }: Pick<FavoriteEdit, 'version'>): boolean {
  return 'title' in version && getNoteLimitError(version) !== null;
}

export function listVersionAttachments(version: FavoriteVersion | undefined): Attachment[] {
  if (version && 'attachment' in version) return [version.attachment];
  return (version && 'attachments' in version && version.attachments) || [];
}

export function createFavoriteTables(
  core: AccountCore,
  loadDocuments: () => Promise<void>,
  uploadAttachments: AttachmentListUploader,
): FavoriteTables {
  const documents = createSyncedTable(core, SYNCED_COLLECTIONS.favorites);
  const pendingAutosaves = new Map<string, () => void>();
  const uploadedIds = new Set<string>();
  const isReady = (edit: FavoriteEdit): boolean => !pendingAutosaves.has(edit.id) && !exceedsNoteLimit(edit);
  const isSendable = (edit: FavoriteEdit): boolean => isReady(edit) && listPendingUploads(edit).length === 0;

  function listPendingUploads({ id, version }: FavoriteEdit): Attachment[] {
    if ('source' in version && version.source.conversationId !== core.userId) return [];
    const storedIds = listVersionAttachments(documents.getRecord(id)).map(getRecordId);
    return listVersionAttachments(version).filter(
      (entry) => !uploadedIds.has(entry.id) && !storedIds.includes(entry.id),
    );
  }

  const edits: JobStore<FavoriteEdit> = core.jobs.registerHandler<FavoriteEdit>({
    kind: 'saveFavorite',
    getCategory: ({ version }) => (version.deleted ? 'change' : 'note'),
    isReady,
    async prepareJob(edit, signal) {
      await loadDocuments();
      const attachments = listPendingUploads(edit);
      await uploadAttachments(attachments, signal);
      attachments.forEach(({ id }) => uploadedIds.add(id));
    },
    runJobs: ([{ id }], signal) => sendFavoriteEdit(core, { documents, edits, isSendable }, id, signal),
  });
  return { documents, edits, pendingAutosaves };
}

export function getNewestVersion({ documents, edits }: FavoriteTables, id: string): FavoriteVersion | undefined {
  return edits.getRecord(id)?.payload.version ?? documents.getRecord(id);
}
