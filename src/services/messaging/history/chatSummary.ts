// Derives a chat's unread messages and its preview from its newest messages.
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { MAX_BADGE_COUNT } from '../../../domain/conversation/conversationLimits';
import { canAdvance, getMarkerKey, isKeyBefore, MAX_KEY, toTimeKey } from '../../../domain/message/keyRanges';
import { mentionsUser } from '../../../domain/message/mentions';
import type { MessageOrderKey, ServerMessage } from '../../../domain/message/message';
import { isNewerCopy } from '../../../domain/message/messagePages';
import { compareMessages, countsAsUnread, getOrderKey, toPreviewMessage } from '../../../domain/message/messageRules';
import { getCurrentMembership, isMessageVisible, type ChatTables } from '../chatTables';
import type { MessageSlice } from './messageSource';

/** Unread messages are at or after this key. */
export function getUnreadStartKey(tables: ChatTables, conversationId: string): MessageOrderKey {
  const membership = getCurrentMembership(tables, conversationId);
  if (!membership) return MAX_KEY;
  return membership.lastReadAt < membership.joinedAt ? toTimeKey(membership.joinedAt) : getMarkerKey(membership);
}

export function getUnreadMessages(
  tables: ChatTables,
  conversationId: string,
  messages: ServerMessage[],
): ServerMessage[] {
  const startKey = getUnreadStartKey(tables, conversationId);
  const userId = tables.memberships.getRecord(conversationId)?.userId ?? '';
  return messages.filter((message) => !isKeyBefore(message, startKey) && countsAsUnread(message, userId));
}

/** The newest visible messages, as far back as the preview and the badge need, or to the first gap. */
export async function readUnreadRange(
  tables: ChatTables,
  conversationId: string,
  readOlderSlice: (cursor: MessageOrderKey) => Promise<MessageSlice | { gap: unknown }>,
): Promise<ServerMessage[]> {
  let messages: ServerMessage[] = [];
  let cursor = MAX_KEY;
  const isComplete = (): boolean =>
    messages.length > 0 &&
    (!isKeyBefore(getUnreadStartKey(tables, conversationId), cursor) ||
      getUnreadMessages(tables, conversationId, messages).length > MAX_BADGE_COUNT);
  while (canAdvance(cursor, 'older') && !isComplete()) {
    const slice = await readOlderSlice(cursor);
    if ('gap' in slice) break;
    messages = [...slice.messages.filter((message) => isMessageVisible(tables, message)), ...messages];
    cursor = slice.range.start;
  }
  return messages;
}

export function listUnreadMentions(tables: ChatTables, conversationId: string): MessageOrderKey[] {
  return (tables.summaries.getRecord(conversationId)?.unreadMentions ?? []).filter(
    (key) =>
      !isKeyBefore(key, getUnreadStartKey(tables, conversationId)) &&
      isMessageVisible(tables, { ...key, conversationId }),
  );
}

/** Keeps the known mentions outside `messages`, since the unread range ends at the badge's maximum. */
function mergeUnreadMentions(tables: ChatTables, conversationId: string, messages: ServerMessage[]): MessageOrderKey[] {
  const userId = tables.memberships.getRecord(conversationId)?.userId ?? '';
  const mentions = getUnreadMessages(tables, conversationId, messages).filter((message) =>
    mentionsUser(message, userId),
  );
  const otherKeys = listUnreadMentions(tables, conversationId).filter(
    (key) => !messages.some(({ id }) => id === key.id),
  );
  return uniqBy([...otherKeys, ...mentions.map(getOrderKey)], ({ id }) => id).sort(compareMessages);
}

export function updateSummary(
  tables: ChatTables,
  conversationId: string,
  messages: ServerMessage[],
  changedMessages: ServerMessage[],
): void {
  const previousSummary = tables.summaries.getRecord(conversationId);
  const lastMessage = messages.at(-1);
  const unreadMessages = getUnreadMessages(tables, conversationId, messages).slice(-(MAX_BADGE_COUNT + 1));
  const summary = {
    id: conversationId,
    revision: -1,
    ...previousSummary,
    lastMessage: lastMessage ? toPreviewMessage(lastMessage) : null,
    unreadTimes: unreadMessages.map(({ serverAt }) => serverAt),
    unreadSequences: unreadMessages.map(({ clientSequence }) => clientSequence),
    unreadMentions: mergeUnreadMentions(tables, conversationId, [...messages, ...changedMessages]),
  };
  if (!isEqual(summary, previousSummary)) void tables.summaries.putRecords([summary]);
}

export function countUnreadMessages(tables: ChatTables, conversationId: string): number {
  const summary = tables.summaries.getRecord(conversationId);
  if (!summary?.unreadTimes.length) return 0;
  const startKey = getUnreadStartKey(tables, conversationId);
  return summary.unreadTimes.filter(
    (serverAt, index) => !isKeyBefore({ serverAt, clientSequence: summary.unreadSequences[index]!, id: '0' }, startKey),
  ).length;
}

/** Whether the stored messages have every change that the chat's synced documents announce. */
export function isChatSynced(tables: ChatTables, conversationId: string): boolean {
  const summary = tables.summaries.getRecord(conversationId);
  return (
    summary !== undefined &&
    summary.revision === tables.conversations.getRecord(conversationId)?.revision &&
    summary.historyRevision === tables.conversationStates.getRecord(conversationId)?.historyRevision
  );
}

function getVisiblePreviews(tables: ChatTables, conversationId: string): (ServerMessage | null)[] {
  return [tables.summaries, tables.conversations].map((table) => {
    const message = table.getRecord(conversationId)?.lastMessage;
    return message && isMessageVisible(tables, message) ? message : null;
  });
}

/** The server's preview, if the stored messages end before it. */
export function getUnsyncedPreview(tables: ChatTables, conversationId: string): ServerMessage | undefined {
  const [stored, remote] = getVisiblePreviews(tables, conversationId);
  return remote && (!stored || compareMessages(remote, stored) > 0) ? remote : undefined;
}

export function getLastServerMessage(tables: ChatTables, conversationId: string): ServerMessage | null {
  const [stored, remote] = getVisiblePreviews(tables, conversationId);
  if (!stored || !remote) return stored ?? remote ?? null;
  if (stored.id !== remote.id) return compareMessages(stored, remote) > 0 ? stored : remote;
  return isNewerCopy(remote, stored) ? remote : stored;
}
