// The local state of Favorites: the server's documents, the unsynced edits over them, and the notes being typed.
import type { Favorite, FavoriteDocument, FavoriteEdit } from '../../domain/favorite/favorite';
import type { AccountCore } from '../account/accountCore';
import { createRecordTable, getRecordId, type RecordTable } from '../storage/recordTable';
import { createSyncedTable, type SyncedTable } from '../sync/syncedTable';

export interface FavoriteTables {
  documents: SyncedTable<FavoriteDocument>;
  edits: RecordTable<FavoriteEdit>;
  /** By note id, the function that ends the autosave delay. A note is not sent while it has an entry. */
  pendingAutosaves: Map<string, () => void>;
}

export function selectNewerDocument(received: FavoriteDocument, stored?: FavoriteDocument): FavoriteDocument {
  return stored && stored.revision > received.revision ? stored : received;
}

export function createFavoriteTables(core: AccountCore): FavoriteTables {
  return {
    documents: createSyncedTable<FavoriteDocument>(core, {
      name: 'favorites',
      query: { path: 'favorites', filters: [['ownerId', '==', core.userId]] },
      getKey: getRecordId,
      mergeRecord: selectNewerDocument,
    }),
    edits: createRecordTable<FavoriteEdit>(core.storage, 'favoriteEdits', getRecordId),
    pendingAutosaves: new Map(),
  };
}

export function getVisibleFavorite({ documents, edits }: FavoriteTables, id: string): Favorite | undefined {
  const version = edits.getRecord(id)?.version ?? documents.getRecord(id);
  return version?.deleted ? undefined : version;
}
