// Joins the chat tables into the sorted list of chats. An unchanged chat keeps its identity, so its row does not render.
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { getPeerProfile } from '../../domain/account/contactLinks';
import type { Chat, Conversation } from '../../domain/conversation/conversation';
import type { OutboxMessage, ServerMessage } from '../../domain/message/message';
import { compareMessages, getMessageTime, toPreviewMessage } from '../../domain/message/messageRules';
import type { ReadonlyStore } from '../../types/adapters';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import type { ContactService } from '../contacts/contactService';
import { hasTableSynced } from '../sync/syncedTable';
import { createSnapshotStore, type ChatListSnapshot } from './chatListSnapshot';
import { isMessageVisible, type ChatTables } from './chatTables';
import { countUnreadMessages } from './conversationSummary';

/** Keeps the list's render out of the frame that shows a new message or a typed character. */
const REBUILD_DELAY_MS = 40;
const DRAFT_REBUILD_DELAY_MS = 400;
export const NO_PROFILES = {};

export interface ChatListState extends ChatListSnapshot {
  chats: ReadonlyMap<string, Chat>;
  /** False until the account's tables are loaded. Until then, `chats` is empty and the list is the snapshot. */
  isLoaded: boolean;
  /** False on a new device until the server has sent the whole list. */
  hasSynced: boolean;
}

export interface ChatList extends ReadonlyStore<ChatListState> {
  /** Resolves to whether a snapshot was stored. */
  restoreSnapshot(): Promise<boolean>;
  /** Builds the list and keeps it current. The tables must be loaded. */
  observeTables(): void;
  /** Lists these chats while the first sync is incomplete. */
  showPartialList(conversationIds: string[]): void;
  rebuildList(): void;
}

/** `shallow` builds two maps per call, which is too slow for thousands of chats. */
function isSameChat(left: Chat, right: Chat): boolean {
  return (Object.keys(left) as (keyof Chat)[]).every((field) => left[field] === right[field]);
}

export function createChatList(core: AccountCore, tables: ChatTables, { links }: ContactService): ChatList {
  const store = createStore<ChatListState>(() => ({
    chats: new Map(),
    listedChats: [],
    unreadCount: 0,
    isLoaded: false,
    hasSynced: false,
  }));
  const { readSnapshot, writeSnapshot } = createSnapshotStore(core.storage);
  const userTables = [tables.conversationStates, tables.hiddenMessages];
  const syncedTables = [links, tables.conversations, tables.memberships, ...userTables];
  let partialListIds: string[] = [];

  function getLastServerMessage({ id, lastMessage }: Conversation): ServerMessage | null {
    const candidates = [tables.summaries.getRecord(id)?.lastMessage, lastMessage];
    const [stored, remote] = candidates.map((message) =>
      message && isMessageVisible(tables, message) ? message : null,
    );
    if (!stored || !remote) return stored ?? remote ?? null;
    if (stored.id === remote.id) return remote.state === 'recalled' ? remote : stored;
    return compareMessages(stored, remote) > 0 ? stored : remote;
  }

  function buildChat(conversation: Conversation, lastOutboxMessage: OutboxMessage | undefined): Chat {
    const { id, kind } = conversation;
    const link = links.getRecord(id);
    const peer = link ? getPeerProfile(link, core.userId) : null;
    const prefs = tables.prefs.getRecord(id);
    const state = tables.conversationStates.getRecord(id);
    const draftText = toPreviewMessage({ body: tables.drafts.getRecord(id)?.text.trim() ?? '' }).body;
    const lastServerMessage = getLastServerMessage(conversation);
    const isOutboxNewer =
      lastOutboxMessage?.state === 'sending' ||
      (lastOutboxMessage?.createdAt ?? 0) > (lastServerMessage?.serverAt ?? 0);
    const lastMessage = isOutboxNewer ? lastOutboxMessage! : lastServerMessage;
    const title = conversation.title ?? peer?.displayName ?? '';
    const hasContent = Boolean(lastMessage || draftText || (conversation.lastMessage && !prefs?.isDeleted));
    return {
      id,
      kind,
      title,
      peer,
      profiles: (link ?? tables.rosters.getRecord(id))?.profiles ?? NO_PROFILES,
      memberCount: conversation.memberIds.length,
      lastMessage,
      lastActivityAt: Math.max(conversation.lastMessageAt, lastMessage ? getMessageTime(lastMessage) : 0),
      unreadCount: state?.removedAt ? 0 : countUnreadMessages(tables, id),
      draftText,
      isPinned: prefs?.pinned ?? false,
      isMuted: state?.muted ?? false,
      isMember: !state?.removedAt,
      isListed: hasContent && title !== '',
    };
  }

  function rebuildList(): void {
    // Without these tables, a row could show the preview of a message that the user has deleted.
    if (!userTables.every(hasTableSynced)) return;
    const hasSynced = syncedTables.every(hasTableSynced);
    const previousState = store.getState();
    const outboxMessages = tables.outbox
      .listRecords()
      .sort((left, right) => left.clientSequence - right.clientSequence);
    const lastOutboxMessages = new Map(outboxMessages.map((message) => [message.conversationId, message]));
    const chats = new Map<string, Chat>();
    for (const conversation of tables.conversations.listRecords()) {
      if (!hasSynced && !partialListIds.includes(conversation.id)) continue;
      const chat = buildChat(conversation, lastOutboxMessages.get(conversation.id));
      const previousChat = previousState.chats.get(chat.id);
      chats.set(chat.id, previousChat && isSameChat(previousChat, chat) ? previousChat : chat);
    }
    const listedChats = [...chats.values()]
      .filter((chat) => chat.isListed)
      .sort(
        (left, right) => Number(right.isPinned) - Number(left.isPinned) || right.lastActivityAt - left.lastActivityAt,
      );
    store.setState({
      chats,
      listedChats: shallow(listedChats, previousState.listedChats) ? previousState.listedChats : listedChats,
      unreadCount: listedChats.reduce((sum, chat) => sum + (chat.isMuted ? 0 : chat.unreadCount), 0),
      hasSynced,
    });
    if (hasSynced) writeSnapshot(store.getState());
  }

  return {
    ...store,
    rebuildList,
    async restoreSnapshot() {
      const snapshot = await readSnapshot();
      if (snapshot) store.setState({ ...snapshot, hasSynced: true });
      return snapshot !== null;
    },
    observeTables() {
      const scheduleRebuild = createBatchedTask(rebuildList, REBUILD_DELAY_MS, core.signal);
      const sources = [...syncedTables, tables.rosters, tables.summaries, tables.prefs, tables.outbox];
      for (const source of [...sources, ...syncedTables.map((table) => table.syncStatus)])
        source.subscribe(scheduleRebuild);
      tables.drafts.subscribe(createBatchedTask(rebuildList, DRAFT_REBUILD_DELAY_MS, core.signal));
      // The removal is stored together with the change, so a stored snapshot is never outdated.
      for (const source of [...sources, tables.drafts]) source.subscribe(() => writeSnapshot(null));
      rebuildList();
      store.setState({ isLoaded: true });
    },
    showPartialList(conversationIds) {
      partialListIds = conversationIds;
      rebuildList();
    },
  };
}
