// The folded text of this device's messages and favorites. It exists only in memory, while a search is open.
import { memoize } from 'es-toolkit/function/memoize';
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
  /** While `loading`, `messages` grows from each chat's newest ones. */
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
    const { signal } = abortController;
    const runSerially = createSerialQueue();
    const scheduleRefresh = createBatchedTask(refreshIndex, REFRESH_DELAY_MS, signal);
    const schedulePublication = createBatchedTask(publishMessages, REFRESH_DELAY_MS, signal);
    const getFavoriteEntry = memoize(createFavoriteEntry);
    /** By conversation id, newest first. */
    const storedEntries = new Map<string, SearchEntry<Message>[]>();
    const currentIds = new Set<string>();
    const subscriptions = [
      chatList.subscribe(scheduleRefresh),
      repository.subscribeToMessages((conversationId) => currentIds.delete(conversationId) && scheduleRefresh()),
    ];

    function publishMessages(changes?: Partial<SearchIndexState>): void {
      const messages = [...storedEntries.values()]
        .flat()
        .sort((left, right) => getMessageTime(right.item) - getMessageTime(left.item));
      if (!signal.aborted) store.setState({ ...changes, messages });
    }

    /** A first pass makes each batch searchable at once. A later one replaces the entries when it is complete. */
    async function indexConversation(conversationId: string, onBatch: () => void): Promise<void> {
      currentIds.add(conversationId);
      const previousEntries = new Map(storedEntries.get(conversationId)?.map((entry) => [entry.item.id, entry]));
      const entries: SearchEntry<Message>[] = [];
      if (!storedEntries.has(conversationId)) storedEntries.set(conversationId, entries);

      function addEntries(messages: Message[]): void {
        for (const message of messages) {
          const previousEntry = previousEntries.get(message.id);
          const isUnchanged =
            previousEntry && getMessageSearchText(previousEntry.item) === getMessageSearchText(message);
          entries.push(isUnchanged ? { ...previousEntry, item: message } : createMessageEntry(message));
        }
        if (store.getState().status === 'loading') schedulePublication();
        onBatch();
      }
      await repository.iterateStoredMessages(conversationId, addEntries, signal);
      storedEntries.set(conversationId, entries);
    }

    async function updateIndex(): Promise<void> {
      const conversationIds = [...chatList.getState().chats.keys()].filter(isInScope);
      const passes: Promise<void>[] = [];
      const firstBatches = conversationIds
        .filter((id) => !currentIds.has(id))
        .map((id) => new Promise<void>((resolve) => passes.push(indexConversation(id, resolve).finally(resolve))));
      const publication = Promise.all([
        Promise.all(conversationIds.map(repository.hasMissingHistory)),
        scopeId ? undefined : Promise.all([favorites.loadFavorites(), sharedNotes.loadNotes()]),
        ...firstBatches,
      ]).then(([missingFlags]) =>
        publishMessages({
          favorites: scopeId ? [] : listFavorites().map((favorite) => getFavoriteEntry(favorite)),
          incompleteIds: conversationIds.filter((_, index) => missingFlags[index]),
        }),
      );
      await Promise.all([publication, ...passes]);
      publishMessages({ status: 'ready' });
    }

    function stopIndexing(): void {
      abortController.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }

    function refreshIndex(): void {
      runSerially(async () => signal.aborted || updateIndex()).catch((error: unknown) => {
        client.reportError('Building the search index', error);
        stopIndexing();
        store.setState({ ...store.getInitialState(), status: 'failed' });
      });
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
