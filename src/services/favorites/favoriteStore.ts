// The favorites that the user sees: each server document, or the unsynced edit over it.
import type { DeletedFavorite, Favorite, FavoriteVersion, Note } from '../../domain/favorite/favorite';
import { isLiveNote, isRestorable } from '../../domain/favorite/favoriteRules';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';
import { exceedsNoteLimit, getNewestVersion, type FavoriteTables } from './favoriteTables';

/** The SDK sends commits in order, so more of them at once would delay a message behind an import. */
const MAX_CONCURRENT_BULK_COMMITS = 4;

/** A list keeps its identity until a favorite changes. */
export interface FavoriteView {
  subscribeToChanges(onChange: () => void): Unsubscribe;
  getFavorite(id: string): Favorite | undefined;
  getNote(id: string): Note | undefined;
  /** Pinned first, then newest first. */
  listFavorites(): Favorite[];
  /** Most recently deleted first. */
  listDeletedFavorites(): DeletedFavorite[];
}

interface FavoriteStore extends FavoriteView {
  /** Queues the versions, and notifies subscribers once. */
  storeVersions(versions: FavoriteVersion[]): void;
}

export function createFavoriteStore(core: AccountCore, tables: FavoriteTables): FavoriteStore {
  const { documents, edits } = tables;
  const listeners = new Set<() => void>();
  let lists: { favorites: Favorite[]; deletedFavorites: DeletedFavorite[] } | undefined;
  let isStoring = false;

  function notifyListeners(): void {
    lists = undefined;
    if (!isStoring) listeners.forEach((listener) => listener());
  }

  function buildLists(): NonNullable<typeof lists> {
    const ids = new Set([...documents.getState().records.keys(), ...edits.getState().records.keys()]);
    const versions = Array.from(ids, (id) => getNewestVersion(tables, id)!).sort(
      (left, right) => right.updatedAt - left.updatedAt || (left.id < right.id ? -1 : 1),
    );
    const serverTime = core.clock.getServerTime();
    return {
      favorites: versions
        .filter((version) => !version.deleted)
        .sort((left, right) => Number(!left.isPinned) - Number(!right.isPinned)),
      deletedFavorites: versions.filter(isRestorable).filter(({ purgeAt = 0 }) => purgeAt > serverTime),
    };
  }

  function enqueueVersion(version: FavoriteVersion, orderingKey: string): void {
    const { id } = version;
    const [job, document] = [edits.getRecord(id), documents.getRecord(id)];
    const previousEdit = job?.payload ?? {
      baseWriteId: document?.writeId ?? null,
      base: isLiveNote(document) ? document : undefined,
    };
    const payload = { ...previousEdit, id, version, editId: core.adapters.generateId() };
    // A job leaves a shared key, which it would block while it is not ready. One that may be running must keep it.
    const mayBeRunning = job && (edits.isPreparing(id) || job.payload.attempt);
    edits.enqueueJob({ id, orderingKey: mayBeRunning ? job.orderingKey : orderingKey, payload });
  }

  documents.subscribe(notifyListeners);
  edits.subscribe(notifyListeners);

  return {
    subscribeToChanges(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    getFavorite(id) {
      const version = getNewestVersion(tables, id);
      return version?.deleted ? undefined : version;
    },
    getNote(id) {
      const version = getNewestVersion(tables, id);
      return isLiveNote(version) ? version : undefined;
    },
    listFavorites: () => (lists ??= buildLists()).favorites,
    listDeletedFavorites: () => (lists ??= buildLists()).deletedFavorites,
    storeVersions(versions) {
      isStoring = true;
      try {
        versions.forEach((version, index) => {
          const sharesKey = versions.length > MAX_CONCURRENT_BULK_COMMITS && !exceedsNoteLimit({ version });
          enqueueVersion(version, `favorites/${sharesKey ? index % MAX_CONCURRENT_BULK_COMMITS : version.id}`);
        });
      } finally {
        isStoring = false;
        notifyListeners();
      }
    },
  };
}
