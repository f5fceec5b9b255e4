// Joins the chat tables into the sorted list of chats. An unchanged chat keeps its identity, so its row does not render.
import { groupBy } from 'es-toolkit/array/groupBy';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getContactRelation, getPeerProfile } from '../../domain/account/contactLinks';
import type { Chat, Conversation } from '../../domain/conversation/conversation';
import { isMutedAt } from '../../domain/conversation/conversationRules';
import type { UnsentMessage } from '../../domain/message/message';
import { joinUnsentMessages } from '../../domain/message/messagePages';
import { getMessageTime, toPreviewText } from '../../domain/message/messageRules';
import type { SyncedRecordView } from '../../stores/recordStore';
import type { ReadonlyStore } from '../../types/adapters';
import { createBatchedTask } from '../../utils/scheduling';
import type { ContactService } from '../contacts/contactService';
import { countUnreadMessages, getLastServerMessage, listUnreadMentions } from './history/chatSummary';
import type { MessagingContext } from './messagingContext';
import type { Nicknames } from './nicknames';

/** These keep the list's render out of the frame that shows a new message or a typed character. */
const MESSAGE_REBUILD_DELAY_MS = 40;
const DRAFT_REBUILD_DELAY_MS = 400;
/** One long timer would miss a suspension or a corrected clock. */
const MAX_MUTE_CHECK_DELAY_MS = 60_000;
const NO_IDS: string[] = [];
export const NO_PROFILES = {};

export interface ChatListState {
  chats: ReadonlyMap<string, Chat>;
  /** Pinned first, then by last activity. It includes the archived chats. */
  listedChats: Chat[];
  unreadCount: number;
  /** False on a new device until the server has sent the whole list. */
  hasSynced: boolean;
}

export interface ChatList extends ReadonlyStore<ChatListState> {
  /** Builds the list and keeps it current. The tables must be loaded. */
  observeTables(): void;
  /** Lists these chats while the first sync is incomplete. */
  showPartialList(conversationIds: string[]): void;
  rebuildList(): void;
  getProfiles(conversationId: string): Chat['profiles'];
}

/** `shallow` builds two maps per call, which is too slow for thousands of chats. */
function isSameChat(left: Chat, right: Chat): boolean {
  return (Object.keys(left) as (keyof Chat)[]).every((field) => left[field] === right[field]);
}

const hasTableSynced = ({ syncStatus }: Pick<SyncedRecordView<unknown>, 'syncStatus'>): boolean =>
  syncStatus.getState().hasSynced;

export function createChatList(context: MessagingContext, { links }: ContactService, nicknames: Nicknames): ChatList {
  const { core, tables, outbox, edits, pins } = context;
  const store = createStore<ChatListState>(() => ({
    chats: new Map(),
    listedChats: [],
    unreadCount: 0,
    hasSynced: false,
  }));
  const userTables = [tables.conversationStates, tables.hiddenMessages];
  const syncedTables = [links, tables.conversations, tables.memberships, ...userTables];
  const getProfiles = (id: string): Chat['profiles'] =>
    nicknames.applyNicknames((links.getRecord(id) ?? tables.rosters.getRecord(id))?.profiles ?? NO_PROFILES);
  let partialListIds: string[] = [];
  let muteTimer: ReturnType<typeof setTimeout> | undefined;
  core.addCleanup(() => clearTimeout(muteTimer));

  function getPinnedIds(conversationId: string): string[] {
    const ids = pins.listPinnedIds(conversationId);
    if (ids.length === 0) return NO_IDS;
    const previousIds = store.getState().chats.get(conversationId)?.pinnedMessageIds;
    return previousIds && shallow(ids, previousIds) ? previousIds : ids;
  }

  function rebuildAtMuteEnd(endTime: number): void {
    clearTimeout(muteTimer);
    if (endTime === Infinity || core.signal.aborted) return;
    const remainingMs = endTime - core.clock.getServerTime();
    const checkMute = remainingMs > MAX_MUTE_CHECK_DELAY_MS ? () => rebuildAtMuteEnd(endTime) : rebuildList;
    muteTimer = setTimeout(checkMute, Math.min(remainingMs, MAX_MUTE_CHECK_DELAY_MS));
  }

  function buildChat(conversation: Conversation, unsentMessages: UnsentMessage[] = []): Chat {
    const { id, kind, ownerId, memberIds } = conversation;
    const link = links.getRecord(id);
    const profiles = getProfiles(id);
    const peer = link ? getPeerProfile({ ...link, profiles }, core.userId) : null;
    const prefs = tables.prefs.getRecord(id);
    const state = tables.conversationStates.getRecord(id);
    const draft = tables.drafts.getRecord(id);
    const draftText = draft && !state?.removedAt ? toPreviewText(draft.text.trim()) : '';
    const lastServerMessage = getLastServerMessage(tables, id);
    const lastMessage = joinUnsentMessages(lastServerMessage ? [lastServerMessage] : [], unsentMessages).at(-1) ?? null;
    const title = conversation.title ?? peer?.displayName ?? '';
    const hasHistory = conversation.lastMessage !== null || (Boolean(state?.removedAt) && !state?.isGroupRemoved);
    const hasRow = hasHistory || getContactRelation(link, core.userId) === 'contact';
    const isMuted = isMutedAt(state, core.clock.getServerTime());
    return {
      id,
      kind,
      title,
      photoKey: conversation.photoKey ?? null,
      description: conversation.description ?? '',
      joinRequestCount: ownerId === core.userId && !state?.removedAt ? (conversation.joinRequestCount ?? 0) : 0,
      joinRequestedAt: conversation.joinRequestedAt ?? 0,
      peer,
      profiles,
      ownerId,
      memberIds,
      memberCount: memberIds.length,
      activeCallId: conversation.activeCallId ?? null,
      lastMessage: lastMessage && edits.applyPending(lastMessage),
      hasFailedMessage: unsentMessages.some((message) => message.state === 'failed'),
      lastActivityAt: Math.max(conversation.lastMessageAt, lastMessage ? getMessageTime(lastMessage) : 0),
      unreadCount: countUnreadMessages(tables, id),
      hasUnreadMention: listUnreadMentions(tables, id).length > 0,
      isMarkedUnread: state?.isMarkedUnread ?? false,
      pinnedMessageIds: getPinnedIds(id),
      draftText,
      isPinned: prefs?.pinned ?? false,
      isMuted,
      mutedUntil: isMuted && !state?.muted ? state?.mutedUntil : undefined,
      isArchived: state?.isArchived ?? false,
      isMember: !state?.removedAt,
      isListed: Boolean(lastMessage || draftText || (hasRow && !prefs?.isDeleted)) && title !== '',
      hasClearedHistory: (prefs?.hiddenBefore ?? 0) > 0,
      isRemovedGroup: state?.isGroupRemoved ?? false,
    };
  }

  function rebuildList(): void {
    // Without these tables, a row could show the preview of a message that the user has deleted.
    if (!userTables.every(hasTableSynced)) return;
    const hasSynced = syncedTables.every(hasTableSynced);
    const previousState = store.getState();
    const unsentMessages = groupBy(outbox.listMessages(), (message) => message.conversationId);
    const chats = new Map<string, Chat>();
    for (const conversation of tables.conversations.listRecords()) {
      if (!hasSynced && !partialListIds.includes(conversation.id)) continue;
      const chat = buildChat(conversation, unsentMessages[conversation.id]);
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
      unreadCount: listedChats.reduce(
        (sum, chat) => sum + (chat.isMuted ? 0 : chat.unreadCount || Number(chat.isMarkedUnread)),
        0,
      ),
      hasSynced,
    });
    rebuildAtMuteEnd(Math.min(...[...chats.values()].flatMap(({ mutedUntil }) => mutedUntil ?? [])));
  }

  function rebuildOnChange(sources: Pick<ReadonlyStore<unknown>, 'subscribe'>[], delayMs: number): void {
    const scheduleRebuild = createBatchedTask(rebuildList, delayMs, core.signal);
    sources.forEach((source) => source.subscribe(scheduleRebuild));
  }

  return {
    ...store,
    rebuildList,
    getProfiles,
    observeTables() {
      rebuildOnChange(
        [...syncedTables, ...syncedTables.map((table) => table.syncStatus), tables.rosters, tables.prefs, pins.jobs],
        0,
      );
      rebuildOnChange([tables.summaries, outbox.jobs, edits.jobs], MESSAGE_REBUILD_DELAY_MS);
      rebuildOnChange([tables.drafts], DRAFT_REBUILD_DELAY_MS);
      rebuildList();
    },
    showPartialList(conversationIds) {
      partialListIds = conversationIds;
      rebuildList();
    },
  };
}
