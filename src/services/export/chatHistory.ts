// Reads a chat's whole history for an export. Nothing is stored, so the device's quota does not limit it.
import type { Message, ServerMessage } from '../../domain/message/message';
import { mergeMessages } from '../../domain/message/messagePages';
import type { AccountClient } from '../account/accountClient';
import { getSyncStartTime, isMessageVisible } from '../messaging/chatTables';
import { createMessageQuery, createPageQuery } from '../messaging/messageHistory';

export const EXPORT_PAGE_SIZE = 300;

/** Why a history has only the messages that this device stores. */
export type HistoryGap = 'unreachable' | 'formerMember';

export interface ChatHistory {
  /** Oldest first; unsent messages follow in queue order. */
  messages: Message[];
  gap: HistoryGap | null;
}

/** After one failed request the reader uses only the local store, so a stalled connection costs one timeout. */
export function createHistoryReader(
  client: AccountClient,
  signal: AbortSignal,
): (conversationId: string) => Promise<ChatHistory> {
  const { tables, readStoredMessages } = client.messaging;
  let isReachable = client.adapters.deviceStatus.getState().isOnline;

  async function fetchServerMessages(conversationId: string, startTime: number): Promise<ServerMessage[] | null> {
    const query = createMessageQuery(conversationId, startTime);
    const messages: ServerMessage[] = [];
    try {
      while (isReachable && !signal.aborted) {
        const pageQuery = { ...createPageQuery(query, messages.at(-1) ?? null), limit: EXPORT_PAGE_SIZE };
        const page = await client.backend.getDocuments<ServerMessage>(pageQuery);
        messages.push(...page.map(({ value }) => value));
        // getDocuments omits documents with pending writes, so unsent messages can shorten a full page.
        if (page.length === 0 || page.length + listUnsentMessages(conversationId).length < EXPORT_PAGE_SIZE)
          return messages;
      }
    } catch (error) {
      console.warn(`Reading the messages of conversationId ${conversationId} failed`, error);
      isReachable = false;
    }
    return null;
  }

  function listUnsentMessages(conversationId: string): Message[] {
    return tables.outbox
      .listRecords()
      .filter((message) => message.conversationId === conversationId)
      .sort((left, right) => left.clientSequence - right.clientSequence);
  }

  return async (conversationId) => {
    const startTime = getSyncStartTime(tables, conversationId);
    const serverMessages = startTime === null ? null : await fetchServerMessages(conversationId, startTime);
    // A message moves from the outbox to the stored pages, so reading in that order cannot miss it.
    const unsentMessages = listUnsentMessages(conversationId);
    const sentMessages = mergeMessages(await readStoredMessages(conversationId), serverMessages ?? []);
    const sentIds = new Set(sentMessages.map(({ id }) => id));
    const gap = startTime === null ? 'formerMember' : 'unreachable';
    return {
      messages: [
        ...sentMessages.filter((message) => message.state !== 'recalled' && isMessageVisible(tables, message)),
        ...unsentMessages.filter(({ id }) => !sentIds.has(id)),
      ],
      gap: serverMessages ? null : gap,
    };
  };
}
