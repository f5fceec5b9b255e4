// Joins the chat tables into the sorted list of chats. An unchanged chat keeps its identity, so its row does not render.
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../types/adapters';
import type { Chat, Conversation } from '../../types/conversation';
import type { OutboxMessage, ServerMessage } from '../../types/message';
import { getPeerProfile } from '../../utils/contactLinks';
import { compareMessages, getMessageTime } from '../../utils/messages';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import type { ContactService } from '../contacts/contactService';
import { isMessageVisible, type ChatTables } from './chatTables';
import { countUnreadMessages } from './conversationSummary';

/** Keeps the list's render out of the frame that shows a new message or a typed character. */
const REBUILD_DELAY_MS = 40;
const DRAFT_REBUILD_DELAY_MS = 400;

export interface ChatListState {
  chats: ReadonlyMap<string, Chat>;
  /** Pinned first, then by last activity. */
  listedChats: Chat[];
  unreadCount: number;
  /** False on a new device until the server has sent the list. */
  hasSynced: boolean;
}

export interface ChatList extends ReadonlyStore<ChatListState> {
  rebuildList(): void;
}

export function createChatList(core: AccountCore, tables: ChatTables, { links }: ContactService): ChatList {
  const store = createStore<ChatListState>(() => ({
    chats: new Map(),
    listedChats: [],
    unreadCount: 0,
    hasSynced: false,
  }));
  const syncedTables = [
    links,
    tables.conversations,
    tables.memberships,
    tables.conversationStates,
    tables.hiddenMessages,
  ];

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
    const draftText = tables.drafts.getRecord(id)?.text.trim() ?? '';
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
    // A partial first sync could show the preview of a message that the user has deleted.
    if (!syncedTables.every((table) => table.syncStatus.getState().hasSynced)) return;
    const previousState = store.getState();
    const outboxMessages = tables.outbox
      .listRecords()
      .sort((left, right) => left.clientSequence - right.clientSequence);
    const lastOutboxMessages = new Map(outboxMessages.map((message) => [message.conversationId, message]));
    const chats = new Map<string, Chat>();
    for (const conversation of tables.conversations.listRecords()) {
      const chat = buildChat(conversation, lastOutboxMessages.get(conversation.id));
      const previousChat = previousState.chats.get(chat.id);
      chats.set(chat.id, previousChat && shallow(previousChat, chat) ? previousChat : chat);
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
      hasSynced: true,
    });
  }

  const scheduleRebuild = createBatchedTask(rebuildList, REBUILD_DELAY_MS, core.signal);
  const sources = [...syncedTables, tables.summaries, tables.prefs, tables.outbox];
  for (const source of [...sources, ...syncedTables.map((table) => table.syncStatus)])
    source.subscribe(scheduleRebuild);
  tables.drafts.subscribe(createBatchedTask(rebuildList, DRAFT_REBUILD_DELAY_MS, core.signal));
  return { ...store, rebuildList };
}
