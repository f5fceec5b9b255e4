// The folded text of this device's messages and favorites. It exists only in memory, while a search is open.
import { memoize } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import type { Message } from '../../domain/message/message';
import { getMessageTime } from '../../domain/message/messageRules';
import type { ReadonlyStore } from '../../types/adapters';
import type { Unsubscribe } from '../../types/backend';
import { createBatchedTask, createSerialQueue } from '../../utils/scheduling';
import type { AccountClient } from '../account/accountClient';
import {
  createFavoriteEntry,
  createMessageEntry,
  getMessageSearchText,
  type SearchableFavorite,
  type SearchEntry,
} from './searchEntries';

const REFRESH_DELAY_MS = 200;

export interface SearchIndexState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first, without hidden and cleared messages. */
  messages: SearchEntry<Message>[];
  favorites: SearchEntry<SearchableFavorite>[];
  /** The conversations with messages that only the server has. */
  incompleteIds: string[];
}

export interface SearchIndex extends ReadonlyStore<SearchIndexState> {
  /** Builds the index and keeps it current until the returned function is called. */
  startIndexing(): Unsubscribe;
}

/** With `scopeId`, the index has only that conversation's messages. */
export function createSearchIndex(client: AccountClient, scopeId?: string): SearchIndex {
  const { messaging, favorites, sharedNotes } = client;
  const { repository, chatList } = messaging;
  const store = createStore<SearchIndexState>(() => ({
    status: 'loading',
    messages: [],
    favorites: [],
    incompleteIds: [],
  }));
  const isInScope = (conversationId: string): boolean => !scopeId || conversationId === scopeId;
  const listFavorites = (): SearchableFavorite[] =>
    [...favorites.listFavorites(), ...sharedNotes.listNotes().filter(({ deletedAt }) => deletedAt === null)].sort(
      (left, right) => right.updatedAt - left.updatedAt,
    );

  function startIndexing(): Unsubscribe {
    const abortController = new AbortController();
    const runSerially = createSerialQueue();
    const scheduleRefresh = createBatchedTask(refreshIndex, REFRESH_DELAY_MS, abortController.signal);
    const getFavoriteEntry = memoize(createFavoriteEntry);
    /** By conversation id. */
    const storedEntries = new Map<string, SearchEntry<Message>[]>();
    const currentIds = new Set<string>();
    const subscriptions = [
      chatList.subscribe(scheduleRefresh),
      repository.subscribeToMessages((conversationId) => currentIds.delete(conversationId) && scheduleRefresh()),
    ];

    async function indexConversation(conversationId: string): Promise<void> {
      if (currentIds.has(conversationId)) return;
      currentIds.add(conversationId);
      const previousEntries = storedEntries.get(conversationId);
      // Most changes leave a message at its index.
      const entries = (await repository.readStoredMessages(conversationId)).map((message, index) => {
        const previousEntry = previousEntries?.[index];
        const isUnchanged = previousEntry && getMessageSearchText(previousEntry.item) === getMessageSearchText(message);
        return isUnchanged ? { ...previousEntry, item: message } : createMessageEntry(message);
      });
      storedEntries.set(conversationId, entries);
    }

    async function buildState(): Promise<SearchIndexState> {
      const conversationIds = [...chatList.getState().chats.keys()].filter(isInScope);
      const [missingFlags] = await Promise.all([
        Promise.all(conversationIds.map((id) => indexConversation(id).then(() => repository.hasMissingHistory(id)))),
        scopeId ? undefined : Promise.all([favorites.loadFavorites(), sharedNotes.loadNotes()]),
      ]);
      return {
        status: 'ready',
        messages: [...storedEntries.values()]
          .flat()
          .sort((left, right) => getMessageTime(left.item) - getMessageTime(right.item))
          .reverse(),
        favorites: scopeId ? [] : listFavorites().map((favorite) => getFavoriteEntry(favorite)),
        incompleteIds: conversationIds.filter((_, index) => missingFlags[index]),
      };
    }

    function stopIndexing(): void {
      abortController.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }

    function refreshIndex(): void {
      runSerially(async () => abortController.signal.aborted || store.setState(await buildState())).catch(
        (error: unknown) => {
          client.reportError('Building the search index', error);
          stopIndexing();
          store.setState({ ...store.getInitialState(), status: 'failed' });
        },
      );
    }

    if (!scopeId)
      subscriptions.push(
        favorites.subscribeToChanges(scheduleRefresh),
        sharedNotes.subscribeToChanges(scheduleRefresh),
      );
    refreshIndex();
    return stopIndexing;
  }

  return { ...store, startIndexing };
}
