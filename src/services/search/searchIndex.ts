// The folded text of this device's messages and favorites. It exists only in memory, while a search is open.
import { memoize } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import type { Favorite } from '../../domain/favorite/favorite';
import type { Message } from '../../domain/message/message';
import { getMessageTime } from '../../domain/message/messageRules';
import type { ReadonlyStore } from '../../types/adapters';
import type { Unsubscribe } from '../../types/backend';
import { createBatchedTask, createSerialQueue } from '../../utils/scheduling';
import type { AccountClient } from '../account/accountClient';
import { hasMissingHistory } from './olderHistory';
import { createFavoriteEntry, createMessageEntry, type SearchEntry } from './searchEntries';

const REFRESH_DELAY_MS = 200;

export interface SearchIndexState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first, without hidden and cleared messages. */
  messages: SearchEntry<Message>[];
  favorites: SearchEntry<Favorite>[];
  /** The conversations with messages that only the server has. */
  incompleteIds: string[];
}

export interface SearchIndex extends ReadonlyStore<SearchIndexState> {
  /** Builds the index and keeps it current until the returned function is called. */
  startIndexing(): Unsubscribe;
}

/** With `scopeId`, the index has only that conversation's messages. */
export function createSearchIndex(client: AccountClient, scopeId?: string): SearchIndex {
  const { messaging, favorites } = client;
  const { conversations, summaries, outbox } = messaging.tables;
  const store = createStore<SearchIndexState>(() => ({
    status: 'loading',
    messages: [],
    favorites: [],
    incompleteIds: [],
  }));
  const isInScope = (conversationId: string): boolean => !scopeId || conversationId === scopeId;

  function startIndexing(): Unsubscribe {
    const abortController = new AbortController();
    const runSerially = createSerialQueue();
    const scheduleRefresh = createBatchedTask(refreshIndex, REFRESH_DELAY_MS, abortController.signal);
    const subscriptions = [conversations, summaries, outbox].map((table) => table.subscribe(scheduleRefresh));
    const getFavoriteEntry = memoize(createFavoriteEntry);
    /** By conversation id, then by message id. */
    const storedEntries = new Map<string, Map<string, SearchEntry<Message>>>();
    const staleIds = new Set<string>();

    function observeHistory(conversationId: string): void {
      storedEntries.set(conversationId, new Map());
      staleIds.add(conversationId);
      const unsubscribe = messaging.getHistory(conversationId).subscribe(() => {
        staleIds.add(conversationId);
        scheduleRefresh();
      });
      subscriptions.push(unsubscribe);
    }

    async function indexConversation(conversationId: string): Promise<void> {
      if (!storedEntries.has(conversationId)) observeHistory(conversationId);
      if (!staleIds.delete(conversationId)) return;
      const previousEntries = storedEntries.get(conversationId)!;
      const entries = new Map<string, SearchEntry<Message>>();
      for (const message of await messaging.readStoredMessages(conversationId)) {
        // A recall is the only change to a message's text.
        if (message.state === 'recalled') continue;
        entries.set(message.id, previousEntries.get(message.id) ?? createMessageEntry(message));
      }
      storedEntries.set(conversationId, entries);
    }

    async function buildState(): Promise<SearchIndexState> {
      const conversationIds = [...conversations.getState().records.keys()].filter(isInScope);
      const [missingFlags] = await Promise.all([
        Promise.all(conversationIds.map((id) => hasMissingHistory(client, id))),
        Promise.all(conversationIds.filter(summaries.getRecord).map(indexConversation)),
        scopeId ? undefined : favorites.loadFavorites(),
      ]);
      const unsentEntries = outbox
        .listRecords()
        .filter(({ id, conversationId }) => isInScope(conversationId) && !storedEntries.get(conversationId)?.has(id))
        .map(createMessageEntry);
      return {
        status: 'ready',
        messages: [...storedEntries.values()]
          .flatMap((entries) => [...entries.values()])
          .concat(unsentEntries)
          .sort((left, right) => getMessageTime(left.item) - getMessageTime(right.item))
          .reverse(),
        favorites: scopeId ? [] : favorites.listFavorites().map((favorite) => getFavoriteEntry(favorite)),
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
          console.warn('Building the search index failed', error);
          stopIndexing();
          store.setState({ ...store.getInitialState(), status: 'failed' });
        },
      );
    }

    if (!scopeId) subscriptions.push(favorites.subscribeToChanges(scheduleRefresh));
    refreshIndex();
    return stopIndexing;
  }

  return { ...store, startIndexing };
}
