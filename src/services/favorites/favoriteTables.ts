// The local state of Favorites: the server's documents, the unsynced edits over them, and the notes being typed.
import type { Favorite, FavoriteDocument, FavoriteEdit } from '../../domain/favorite/favorite';
import { getNoteLimitError } from '../../domain/favorite/favoriteRules';
import { SYNCED_COLLECTIONS } from '../../domain/sync/syncedCollections';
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

export function exceedsNoteLimit({ version }: FavoriteEdit): boolean {
  return !version.deleted && version.kind === 'note' && getNoteLimitError(version) !== null;
}

export function createFavoriteTables(core: AccountCore, loadDocuments: () => Promise<void>): FavoriteTables {
  const documents = createSyncedTable(core, SYNCED_COLLECTIONS.favorites);
  const pendingAutosaves = new Map<string, () => void>();
  const isSendable = (edit: FavoriteEdit): boolean => !pendingAutosaves.has(edit.id) && !exceedsNoteLimit(edit);
  const edits: JobStore<FavoriteEdit> = core.jobs.registerHandler<FavoriteEdit>({
    kind: 'saveFavorite',
    getCategory: ({ version }) => (version.deleted ? 'change' : 'note'),
    isReady: isSendable,
    prepareJob: loadDocuments,
    runJobs: ([{ id }], signal) => sendFavoriteEdit(core, { documents, edits, isSendable }, id, signal),
  });
  return { documents, edits, pendingAutosaves };
}

export function getVisibleFavorite({ documents, edits }: FavoriteTables, id: string): Favorite | undefined {
  const version = edits.getRecord(id)?.payload.version ?? documents.getRecord(id);
  return version?.deleted ? undefined : version;
}
