// A bounded, live view of consecutive messages around an anchor. It holds its own copies, so eviction does not affect it.
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getRangeEdge, isInRange, isKeyBefore, MAX_KEY, type Direction } from '../../../domain/message/keyRanges';
import type { MessageOrderKey, ServerMessage } from '../../../domain/message/message';
import { mergeMessages } from '../../../domain/message/messagePages';
import { getOrderKey, isPreviewComplete } from '../../../domain/message/messageRules';
import type { MessageWindow, WindowAnchor, WindowState } from '../../../domain/message/messageWindow';
import type { Unsubscribe } from '../../../types/backend';
import { getReadablePeriods, isMessageVisible } from '../chatTables';
import type { MessagingContext } from '../messagingContext';
import type { ChatHistory } from './chatHistory';
import { getUnreadMessages, getUnsyncedPreview } from './chatSummary';
import type { MessageLookup } from './messageLookup';
import type { MessageSlice } from './messageSource';
import { createEmptySlice, createSingleSlice, createWindowLoader, getOpeningKey, joinSlices } from './windowLoader';
import { buildWindowState, trimSlice } from './windowState';

/** More unread messages than this in one update would scroll past unseen, so they get the divider. */
const MAX_LIVE_ARRIVAL_COUNT = 5;

export interface WindowDependencies {
  history: ChatHistory;
  lookup: MessageLookup;
  /** Keeps the chat current, and reports its stored messages and any other change that a window shows. */
  observeChat(onChange: (storedMessages: ServerMessage[]) => void): Unsubscribe;
}

export function createMessageWindow(
  context: MessagingContext,
  conversationId: string,
  initialAnchor: WindowAnchor,
  { history, lookup, observeChat }: WindowDependencies,
): MessageWindow {
  const { core, tables, outbox } = context;
  const loader = createWindowLoader(tables, history);
  const openedAt = core.clock.getServerTime();
  const initialQueuedId = outbox.lastQueuedIds.get(conversationId);
  let anchor = initialAnchor;
  const getScope = (): string => JSON.stringify([anchor.kind, getReadablePeriods(tables, conversationId)]);
  const pendingLoads = new Map<string, Promise<void>>();
  /** Stored during a load, whose slice may be older than they are. */
  let concurrentMessages: ServerMessage[] = [];
  let slice = createEmptySlice(MAX_KEY);
  let status: WindowState['status'] = 'reading';
  let firstUnread: ServerMessage | undefined;
  /** The anchor and the periods for which `slice` is complete. */
  let loadedScope: string | undefined;
  let subscriberCount = 0;
  let subscriptions: Unsubscribe[] = [];

  const listUnread = (messages: ServerMessage[]): ServerMessage[] =>
    getUnreadMessages(tables, conversationId, messages).filter((message) => isMessageVisible(tables, message));

  const getStartKey = (): MessageOrderKey =>
    anchor.kind === 'unread' ? getOpeningKey(tables, conversationId) : MAX_KEY;

  function acceptAnchorSlice(anchorSlice: MessageSlice, scope: string): void {
    [slice, status, loadedScope] = [anchorSlice, 'ready', scope];
    addMessages(concurrentMessages);
    if (anchor.kind === 'unread') firstUnread ??= listUnread(slice.messages)[0];
  }

  function addMessages(messages: ServerMessage[]): void {
    const messagesInRange = messages.filter((message) => isInRange(message, slice.range));
    if (messagesInRange.length > 0) slice = { ...slice, messages: mergeMessages(slice.messages, messagesInRange) };
  }

  function getCachedAnchorSlice(): MessageSlice | undefined {
    if (anchor.kind !== 'message') return loader.extendFromCache(createEmptySlice(getStartKey()));
    const message = lookup.getCachedMessage(conversationId, anchor.messageId);
    return message ? loader.extendFromCache(createSingleSlice(message)) : undefined;
  }

  const cachedSlice = getCachedAnchorSlice();
  if (cachedSlice) acceptAnchorSlice(cachedSlice, getScope());
  const buildState = (previousState?: WindowState): WindowState =>
    buildWindowState(context, conversationId, { slice, status, firstUnreadId: firstUnread?.id }, previousState);
  const store = createStore(() => buildState());

  function publishState(): void {
    const state = buildState(store.getState());
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function showWhileDownloading(): void {
    if (status !== 'reading') return;
    status = 'downloading';
    const preview = getUnsyncedPreview(tables, conversationId);
    if (anchor.kind !== 'message' && getStartKey() === MAX_KEY && preview && isPreviewComplete(preview))
      slice = { messages: [preview], range: { start: getOrderKey(preview), end: MAX_KEY } };
    publishState();
  }

  async function loadAroundMessage(message: ServerMessage): Promise<MessageSlice> {
    const anchorSlice = createSingleSlice(message);
    const { range } = anchorSlice;
    // The message is shown even if its neighbors are unreachable.
    const loadSide = (direction: Direction): Promise<MessageSlice> =>
      loader
        .collectMessages(getRangeEdge(range, direction), direction, showWhileDownloading)
        .catch(() => loader.collectMessages(getRangeEdge(range, direction), direction));
    return (await Promise.all([loadSide('older'), loadSide('newer')])).reduce(joinSlices, anchorSlice);
  }

  async function readAnchorSlice(): Promise<MessageSlice> {
    const message =
      anchor.kind === 'message' && status !== 'ready' && (await lookup.getMessage(conversationId, anchor.messageId));
    if (message) return loadAroundMessage(message);
    const startKey = getStartKey();
    const newerSlice = await loader.collectMessages(startKey, 'newer', showWhileDownloading);
    const mayDownload = newerSlice.messages.length === 0 || status === 'downloading';
    return joinSlices(
      await loader.collectMessages(startKey, 'older', mayDownload ? showWhileDownloading : undefined),
      newerSlice,
    );
  }

  function runLoad(loadKey: string, loadSlice: () => Promise<void>): Promise<void> {
    const load =
      pendingLoads.get(loadKey) ??
      loadSlice().finally(() => {
        pendingLoads.delete(loadKey);
        if (pendingLoads.size === 0) concurrentMessages = [];
        publishState();
      });
    pendingLoads.set(loadKey, load);
    return load;
  }

  const loadAnchor = (): Promise<void> =>
    runLoad('anchor', async () => {
      try {
        for (let scope = getScope(); scope !== loadedScope; scope = getScope()) {
          const anchorSlice = await readAnchorSlice();
          if (scope === getScope()) acceptAnchorSlice(anchorSlice, scope);
        }
      } catch (error) {
        const storedSlice = status === 'ready' ? undefined : await loader.collectMessages(MAX_KEY, 'older');
        if (storedSlice) status = 'downloading';
        if (storedSlice?.messages.length) slice = storedSlice;
        throw error;
      }
    });

  function refreshAnchor(): void {
    if (getScope() === loadedScope) return;
    loadAnchor().catch((error: unknown) => {
      if (core.connection.isOnline()) core.reportError(`Opening conversationId ${conversationId}`, error);
    });
  }

  function applyChange(storedMessages: ServerMessage[]): void {
    // An anchor that loads after a send would scroll the sent message out of view.
    if (status !== 'ready' && outbox.lastQueuedIds.get(conversationId) !== initialQueuedId) anchor = { kind: 'newest' };
    if (pendingLoads.size > 0) concurrentMessages.push(...storedMessages);
    const knownIds = new Set(storedMessages.length > 0 ? slice.messages.map(({ id }) => id) : []);
    const arrivals = listUnread(storedMessages).filter(
      (message) => !knownIds.has(message.id) && isInRange(message, slice.range),
    );
    const isDividerRead = !firstUnread || listUnread([firstUnread]).length === 0;
    const isBacklog =
      arrivals.length > MAX_LIVE_ARRIVAL_COUNT || (!firstUnread && (arrivals[0]?.serverAt ?? Infinity) < openedAt);
    if (status === 'ready' && isDividerRead && isBacklog) firstUnread = arrivals[0];
    addMessages(storedMessages);
    slice = trimSlice(slice, 'newer');
    publishState();
    refreshAnchor();
  }

  /** Between its creation and its first subscriber, the window receives no changes. */
  async function rereadSlice(): Promise<void> {
    for (let cursor = slice.range.start; isKeyBefore(cursor, slice.range.end);) {
      const storedSlice = await history.readSlice(cursor, 'newer');
      if ('gap' in storedSlice) return;
      applyChange(storedSlice.messages);
      cursor = storedSlice.range.end;
    }
  }

  return {
    ...store,
    loadAnchor,
    subscribe(listener) {
      if (subscriberCount++ === 0) {
        subscriptions = [observeChat(applyChange), core.connection.subscribe(refreshAnchor)];
        core.runInBackground(`Reading conversationId ${conversationId}`, rereadSlice());
        refreshAnchor();
      }
      const unsubscribe = store.subscribe(listener);
      return () => {
        unsubscribe();
        if (--subscriberCount === 0) subscriptions.forEach((endSubscription) => endSubscription());
      };
    },
    extendWindow: (direction) =>
      runLoad(direction, async () => {
        const edge = getRangeEdge(slice.range, direction);
        const adjoiningSlice = await loader.collectMessages(edge, direction, () => undefined);
        if (getRangeEdge(slice.range, direction) !== edge) return;
        slice = joinSlices(slice, adjoiningSlice);
        addMessages(concurrentMessages);
        slice = trimSlice(slice, direction === 'older' ? 'newer' : 'older');
      }),
  };
}
