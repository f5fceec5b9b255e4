// Pure operations on sorted lists of messages.
import { partition } from 'es-toolkit/array/partition';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Message, ServerMessage, UnsentMessage } from './message';
import { getEditTime } from './messageEdits';
import { compareMessages, getMessageTime } from './messageRules';

/** In UTF-16 units of JSON. A page stays far below the 2 MB row limit of Android's SQLite cursor. */
const MAX_PAGE_SIZE = 40_000;

/** An older copy never replaces a newer one, and a recall is final. */
export function isNewerCopy(message: ServerMessage, stored: ServerMessage): boolean {
  if (stored.kind === 'recalled' || message.kind === 'recalled') return stored.kind !== 'recalled';
  // `serverUpdatedAt` is a request time, so an edit can commit after a reaction that has a later one.
  const order = getEditTime(message) - getEditTime(stored) || message.serverUpdatedAt - stored.serverUpdatedAt;
  // The editor's SDK first reports its own merge of the edit, which can lack a concurrent reaction.
  return order > 0 || (order === 0 && getEditTime(message) > 0 && !isEqual(message, stored));
}

/** Returns `storedMessages` itself if nothing changes. */
export function mergeMessages(storedMessages: ServerMessage[], incomingMessages: ServerMessage[]): ServerMessage[] {
  const messagesById = new Map(storedMessages.map((message) => [message.id, message]));
  let hasChanged = false;
  for (const message of incomingMessages) {
    const stored = messagesById.get(message.id);
    if (stored && !isNewerCopy(message, stored)) continue;
    messagesById.set(message.id, message);
    hasChanged = true;
  }
  return hasChanged ? [...messagesById.values()].sort(compareMessages) : storedMessages;
}

export function splitIntoPages<T>(messages: T[]): T[][] {
  const pages: T[][] = [];
  let pageSize = Infinity;
  for (const message of messages) {
    const messageSize = JSON.stringify(message).length;
    if (pageSize + messageSize > MAX_PAGE_SIZE) {
      pages.push([]);
      pageSize = 0;
    }
    pages.at(-1)!.push(message);
    pageSize += messageSize;
  }
  return pages;
}

/** A failed message keeps the position at which it was written. The other unsent ones follow in queue order. */
export function joinUnsentMessages(serverMessages: ServerMessage[], unsentMessages: UnsentMessage[]): Message[] {
  if (unsentMessages.length === 0) return serverMessages;
  const serverIds = new Set(serverMessages.map(({ id }) => id));
  const [failedMessages, queuedMessages] = partition(
    unsentMessages.filter(({ id }) => !serverIds.has(id)),
    (message) => message.state === 'failed' && message.failure !== 'timeout',
  );
  const messages: Message[] = [...serverMessages, ...queuedMessages];
  for (const failedMessage of failedMessages) {
    const previousIndex = messages.findLastIndex((message) => getMessageTime(message) <= failedMessage.createdAt);
    messages.splice(previousIndex + 1, 0, failedMessage);
  }
  return messages;
}
