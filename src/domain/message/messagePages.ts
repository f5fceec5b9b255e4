// Pure operations on sorted pages of messages.
import type { Message, ServerMessage } from './message';
import { compareMessages } from './messageRules';

/** In UTF-16 units of JSON. A page stays far below the 2 MB row limit of Android's SQLite cursor. */
export const MAX_PAGE_SIZE = 48_000;
const MESSAGE_OVERHEAD_SIZE = 400;
const REACTION_SIZE = 48;

function estimateMessageSize(message: Message): number {
  const reactionsSize = REACTION_SIZE * Object.keys(message.reactions ?? {}).length;
  return (
    MESSAGE_OVERHEAD_SIZE + reactionsSize + (message.body?.length ?? 0) + (message.attachment?.fileName.length ?? 0)
  );
}

/** A recall is final, even when an older copy of the message arrives after it. */
export function mergeMessages(storedMessages: ServerMessage[], incomingMessages: ServerMessage[]): ServerMessage[] {
  const messagesById = new Map(storedMessages.map((message) => [message.id, message]));
  let hasChanged = false;
  for (const message of incomingMessages) {
    const stored = messagesById.get(message.id);
    const isUnchanged = stored?.serverUpdatedAt === message.serverUpdatedAt && stored.state === message.state;
    if (stored?.state === 'recalled' || isUnchanged) continue;
    messagesById.set(message.id, message);
    hasChanged = true;
  }
  return hasChanged ? [...messagesById.values()].sort(compareMessages) : storedMessages;
}

export function splitIntoPages<T extends Message>(messages: T[]): T[][] {
  const pages: T[][] = [];
  let pageSize = Infinity;
  for (const message of messages) {
    const messageSize = estimateMessageSize(message);
    if (pageSize + messageSize > MAX_PAGE_SIZE) {
      pages.push([]);
      pageSize = 0;
    }
    pages.at(-1)!.push(message);
    pageSize += messageSize;
  }
  return pages;
}
