// Joins one conversation's records into the `Chat` that the interface shows.
import { shallow } from 'zustand/vanilla/shallow';
import { getContactRelation, getPeerProfile } from '../../domain/account/contactLinks';
import type { Chat, Conversation } from '../../domain/conversation/conversation';
import { isMutedAt } from '../../domain/conversation/conversationRules';
import type { UnsentMessage } from '../../domain/message/message';
import { joinUnsentMessages } from '../../domain/message/messagePages';
import { getMessageTime, toPreviewText } from '../../domain/message/messageRules';
import type { ContactService } from '../contacts/contactService';
import { countUnreadMessages, getLastServerMessage, listUnreadMentions } from './history/chatSummary';
import type { MessagingContext } from './messagingContext';
import type { Nicknames } from './nicknames';

const NO_IDS: string[] = [];
export const NO_PROFILES = {};

export interface ChatBuilder {
  /** Returns `previousChat` if nothing has changed, so that its row does not render. */
  buildChat(conversation: Conversation, unsentMessages: UnsentMessage[], previousChat?: Chat): Chat;
  getProfiles(conversationId: string): Chat['profiles'];
}

/** `shallow` builds two maps per call, which is too slow for thousands of chats. */
function isSameChat(left: Chat, right: Chat): boolean {
  return (Object.keys(left) as (keyof Chat)[]).every((field) => left[field] === right[field]);
}

export function createChatBuilder(
  { core, tables, edits, pins }: MessagingContext,
  { links }: ContactService,
  nicknames: Nicknames,
): ChatBuilder {
  const getProfiles = (id: string): Chat['profiles'] =>
    nicknames.applyNicknames((links.getRecord(id) ?? tables.rosters.getRecord(id))?.profiles ?? NO_PROFILES);

  function getPinnedIds(conversationId: string, previousIds = NO_IDS): string[] {
    const ids = pins.listPinnedIds(conversationId);
    if (ids.length === 0) return NO_IDS;
    return shallow(ids, previousIds) ? previousIds : ids;
  }

  function buildChat(conversation: Conversation, unsentMessages: UnsentMessage[], previousChat?: Chat): Chat {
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
    const chat: Chat = {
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
      pinnedMessageIds: getPinnedIds(id, previousChat?.pinnedMessageIds),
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
    return previousChat && isSameChat(previousChat, chat) ? previousChat : chat;
  }

  return { buildChat, getProfiles };
}
