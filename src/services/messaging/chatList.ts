// The sorted list of chats. A change to a table rebuilds only the chats that it affects.
import { groupBy } from 'es-toolkit/array/groupBy';
import { createStore } from 'zustand/vanilla';
import type { Chat } from '../../domain/conversation/conversation';
import { getRecordId } from '../../domain/sync/syncedCollections';
import { getAffectedRecords, type RecordView, type SyncedRecordView } from '../../stores/recordStore';
import type { ReadonlyStore } from '../../types/adapters';
import { createBatchedTask } from '../../utils/scheduling';
import type { ContactService } from '../contacts/contactService';
import { createChatBuilder, type ChatBuilder } from './chatBuilder';
import type { MessagingContext } from './messagingContext';
import type { Nicknames } from './nicknames';

/** For an open chat, these keep the list's render out of the frame that shows a new message or a typed character. */
const MESSAGE_REBUILD_DELAY_MS = 40;
const DRAFT_REBUILD_DELAY_MS = 400;
/** One long timer would miss a suspension or a corrected clock. */
const MAX_MUTE_CHECK_DELAY_MS = 60_000;

export interface ChatListState {
  chats: ReadonlyMap<string, Chat>;
  /** Pinned first, then by last activity. It includes the archived chats. */
  listedChats: Chat[];
  unreadCount: number;
  /** False on a new device until the server has sent the whole list. */
  hasSynced: boolean;
}

export interface ChatList extends ReadonlyStore<ChatListState>, Pick<ChatBuilder, 'getProfiles'> {
  /** Builds the list and keeps it current. The tables must be loaded. */
  observeTables(): void;
  /** Lists these chats while the first sync is incomplete. */
  showPartialList(conversationIds: string[]): void;
  /** Rebuilds every chat, at once. */
  rebuildList(): void;
}

const hasTableSynced = ({ syncStatus }: Pick<SyncedRecordView<unknown>, 'syncStatus'>): boolean =>
  syncStatus.getState().hasSynced;
const getConversationId = ({ conversationId }: { conversationId: string }): string => conversationId;

function listChats(chats: ChatListState['chats'], previousList: Chat[]): Chat[] {
  const list = [...chats.values()]
    .filter((chat) => chat.isListed)
    .sort(
      (left, right) => Number(right.isPinned) - Number(left.isPinned) || right.lastActivityAt - left.lastActivityAt,
    );
  return list.length === previousList.length && list.every((chat, index) => chat === previousList[index])
    ? previousList
    : list;
}

export function createChatList(context: MessagingContext, contacts: ContactService, nicknames: Nicknames): ChatList {
  const { core, tables, outbox, edits, pins, openChatIds } = context;
  const store = createStore<ChatListState>(() => ({
    chats: new Map(),
    listedChats: [],
    unreadCount: 0,
    hasSynced: false,
  }));
  const { buildChat, getProfiles } = createChatBuilder(context, contacts, nicknames);
  const userTables = [tables.conversationStates, tables.hiddenMessages];
  const syncedTables = [contacts.links, tables.conversations, tables.memberships, ...userTables];
  const staleIds = new Set<string>();
  const scheduleRebuild = createBatchedTask(rebuildStaleChats, 0, core.signal);
  let partialListIds: string[] = [];
  let muteTimer: ReturnType<typeof setTimeout> | undefined;
  core.addCleanup(() => clearTimeout(muteTimer));

  function rebuildAtMuteEnd(endTime: number): void {
    clearTimeout(muteTimer);
    if (endTime === Infinity || core.signal.aborted) return;
    const remainingMs = endTime - core.clock.getServerTime();
    const checkMute = remainingMs > MAX_MUTE_CHECK_DELAY_MS ? () => rebuildAtMuteEnd(endTime) : rebuildList;
    muteTimer = setTimeout(checkMute, Math.min(remainingMs, MAX_MUTE_CHECK_DELAY_MS));
  }

  function rebuildStaleChats(): void {
    // Without these tables, a row could show the preview of a message that the user has deleted.
    if (!userTables.every(hasTableSynced)) return;
    const hasSynced = syncedTables.every(hasTableSynced);
    const unsentMessages = groupBy(outbox.listMessages(), getConversationId);
    const chats = new Map(store.getState().chats);
    for (const id of staleIds) {
      const conversation = (hasSynced || partialListIds.includes(id)) && tables.conversations.getRecord(id);
      if (conversation) chats.set(id, buildChat(conversation, unsentMessages[id] ?? [], chats.get(id)));
      else chats.delete(id);
    }
    staleIds.clear();
    const listedChats = listChats(chats, store.getState().listedChats);
    const unreadCount = listedChats.reduce(
      (sum, chat) => sum + (chat.isMuted ? 0 : chat.unreadCount || Number(chat.isMarkedUnread)),
      0,
    );
    store.setState({ chats, listedChats, unreadCount, hasSynced });
    rebuildAtMuteEnd([...chats.values()].reduce((time, { mutedUntil = time }) => Math.min(time, mutedUntil), Infinity));
  }

  function invalidateAllChats(): void {
    for (const id of tables.conversations.getState().records.keys()) staleIds.add(id);
  }

  function rebuildList(): void {
    invalidateAllChats();
    rebuildStaleChats();
  }

  function observeTable<T>(table: RecordView<T>, getChatId: (record: T) => string, openChatDelayMs = 0): void {
    const scheduleDelayedRebuild = createBatchedTask(rebuildStaleChats, openChatDelayMs, core.signal);
    table.subscribe((state, previousState) => {
      const ids = getAffectedRecords(state, previousState).map(getChatId);
      ids.forEach((id) => staleIds.add(id));
      if (openChatDelayMs > 0 && ids.some((id) => openChatIds.includes(id))) scheduleDelayedRebuild();
      else scheduleRebuild();
    });
  }

  function scheduleFullRebuild(): void {
    invalidateAllChats();
    scheduleRebuild();
  }

  return {
    ...store,
    rebuildList,
    getProfiles,
    observeTables() {
      for (const table of [contacts.links, tables.conversations, tables.conversationStates, tables.prefs])
        observeTable<{ id: string }>(table, getRecordId);
      for (const table of [tables.memberships, tables.hiddenMessages, tables.rosters])
        observeTable<{ conversationId: string }>(table, getConversationId);
      observeTable(pins.jobs, ({ payload }) => payload.conversationId);
      observeTable(tables.summaries, getRecordId, MESSAGE_REBUILD_DELAY_MS);
      observeTable(outbox.jobs, ({ payload }) => payload.message.conversationId, MESSAGE_REBUILD_DELAY_MS);
      observeTable(edits.jobs, ({ payload }) => payload.conversationId, MESSAGE_REBUILD_DELAY_MS);
      observeTable(tables.drafts, getRecordId, DRAFT_REBUILD_DELAY_MS);
      nicknames.subscribe(scheduleFullRebuild);
      for (const { syncStatus } of syncedTables)
        syncStatus.subscribe(
          ({ hasSynced }, previousStatus) => hasSynced !== previousStatus.hasSynced && scheduleFullRebuild(),
        );
      rebuildList();
    },
    showPartialList(conversationIds) {
      partialListIds = conversationIds;
      rebuildList();
    },
  };
}
