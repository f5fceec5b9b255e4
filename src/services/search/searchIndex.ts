// The folded text of this device's messages and favorites. It exists only in memory, while a search is open.
import { chunk } from 'es-toolkit/array/chunk';
import { memoize } from 'es-toolkit/function/memoize';
import { createStore } from 'zustand/vanilla';
import type { Message } from '../../domain/message/message';
import type { ReadonlyStore } from '../../types/adapters';
import type { Unsubscribe } from '../../types/backend';
import { createBatchedTask, createSerialQueue, createTimeSlicer } from '../../utils/scheduling';
import type { AccountClient } from '../account/accountClient';
import { compareEntries, mergeSortedRuns, type SortedEntries } from './entryOrder';
import {
  createFavoriteEntry,
  createMessageEntry,
  getMessageSearchText,
  type SearchableFavorite,
  type SearchEntry,
} from './searchEntries';

const REFRESH_DELAY_MS = 200;
const CHATS_PER_STEP = 50;
const FAVORITE_BATCH_SIZE = 100;

type BatchListener = () => Promise<void>;

export interface SearchIndexState {
  /** While `loading`, `favorites` and each chat's `messages` grow from the newest ones. */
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
    const publishSerially = createSerialQueue();
    const yieldIfDue = createTimeSlicer();
    const schedulePublication = createBatchedTask(publishIndex, REFRESH_DELAY_MS, signal);
    const getFavoriteEntry = memoize(createFavoriteEntry);
    /** By conversation id, one run for each batch of its messages. */
    const storedRuns = new Map<string, SortedEntries[]>();
    const currentIds = new Set<string>();
    const subscriptions = [
      chatList.subscribe(scheduleRefresh),
      repository.subscribeToMessages((conversationId) => currentIds.delete(conversationId) && scheduleRefresh()),
    ];
    let favoriteEntries: SearchIndexState['favorites'] = [];
    const isLoading = (): boolean => store.getState().status !== 'ready';

    function publishIndex(changes?: Partial<SearchIndexState>): Promise<void> {
      return publishSerially(async () => {
        const messages = await mergeSortedRuns([...storedRuns.values()].flat(), yieldIfDue);
        if (!signal.aborted) store.setState({ ...changes, messages, favorites: [...favoriteEntries] });
      });
    }

    /** A first pass makes each batch searchable at once. A later one replaces the entries when it is complete. */
    async function indexConversation(conversationId: string, onBatch: BatchListener): Promise<void> {
      currentIds.add(conversationId);
      const previousEntries = new Map<string, SearchEntry<Message>>();
      for (const run of storedRuns.get(conversationId) ?? []) {
        for (const entry of run) previousEntries.set(entry.item.id, entry);
        await yieldIfDue();
      }
      const runs: SortedEntries[] = [];
      if (!storedRuns.has(conversationId)) storedRuns.set(conversationId, runs);

      function getMessageEntry(message: Message): SearchEntry<Message> {
        const previousEntry = previousEntries.get(message.id);
        const isUnchanged = previousEntry && getMessageSearchText(previousEntry.item) === getMessageSearchText(message);
        return isUnchanged ? { ...previousEntry, item: message } : createMessageEntry(message);
      }
      async function addRun(messages: Message[]): Promise<void> {
        if (messages.length === 0) return;
        await yieldIfDue();
        runs.push(messages.map(getMessageEntry).sort(compareEntries));
        await onBatch();
      }
      await repository.iterateStoredMessages(conversationId, addRun, signal);
      storedRuns.set(conversationId, runs);
    }

    async function indexFavorites(onBatch: BatchListener): Promise<void> {
      await Promise.all([favorites.loadFavorites(), sharedNotes.loadNotes()]);
      const entries: SearchIndexState['favorites'] = [];
      if (isLoading()) favoriteEntries = entries;
      for (const favorite of listFavorites()) {
        await yieldIfDue();
        if (signal.aborted) return;
        if (entries.push(getFavoriteEntry(favorite)) % FAVORITE_BATCH_SIZE === 0) await onBatch();
      }
      favoriteEntries = entries;
    }

    /** Publishes once every pass has its first batch. Until then, no pass reads a second one. */
    async function updateIndex(): Promise<void> {
      const firstBatches: Promise<unknown>[] = [];
      const passes: Promise<void>[] = [];
      const incompleteIds: string[] = [];

      function startPass(runPass: (onBatch: BatchListener) => Promise<void>): void {
        const firstBatch = new Promise((resolve) => {
          const pass = runPass(async () => {
            resolve(undefined);
            await firstPublication;
            if (isLoading()) schedulePublication();
          });
          passes.push(pass);
          pass.then(resolve, resolve);
        });
        firstBatches.push(firstBatch);
      }

      async function publishFirstBatches(): Promise<void> {
        if (!scopeId) startPass(indexFavorites);
        for (const ids of chunk([...chatList.getState().chats.keys()].filter(isInScope), CHATS_PER_STEP)) {
          for (const id of ids) if (!currentIds.has(id)) startPass((onBatch) => indexConversation(id, onBatch));
          startPass(async () => {
            const missingFlags = await Promise.all(ids.map(repository.hasMissingHistory));
            incompleteIds.push(...ids.filter((_, index) => missingFlags[index]));
          });
          await yieldIfDue();
        }
        await Promise.all(firstBatches);
        await publishIndex({ incompleteIds });
      }

      const firstPublication = publishFirstBatches();
      await firstPublication;
      await Promise.all(passes);
      await publishIndex({ status: 'ready' });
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
