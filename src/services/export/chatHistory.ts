// Reads a chat's whole history for an export. Nothing is stored, so the device's quota does not limit it.
import { partition } from 'es-toolkit/array/partition';
import type { Chat } from '../../domain/conversation/conversation';
import type { Message, ServerMessage, UnsentMessage } from '../../domain/message/message';
import { joinUnsentMessages, mergeMessages } from '../../domain/message/messagePages';
import { compareMessages } from '../../domain/message/messageRules';
import { findPartitionIndex } from '../../utils/binarySearch';
import { createTimeSlicer } from '../../utils/scheduling';
import type { AccountClient } from '../account/accountClient';

/** Why a history can lack messages. */
export type HistoryGap = 'unreachable' | 'removedGroup' | 'cleared';

export interface ExportedHistory {
  /** Oldest first, with the unsent messages. */
  messages: Message[];
  gaps: HistoryGap[];
}

/** `flat` copies element by element, which takes tens of milliseconds for a long history. */
const concatBatches = (batches: ServerMessage[][]): ServerMessage[] => ([] as ServerMessage[]).concat(...batches);

/** `mergeMessages`, a page at a time. Each of `pages` is sorted and not empty, and no two overlap. */
async function mergeDownloadedPages(
  storedMessages: ServerMessage[],
  pages: ServerMessage[][],
): Promise<ServerMessage[]> {
  const yieldIfDue = createTimeSlicer();
  const parts: ServerMessage[][] = [];
  let mergedCount = 0;
  for (const page of pages.sort(([left], [right]) => compareMessages(left!, right!))) {
    const startIndex = findPartitionIndex(storedMessages, (message) => compareMessages(message, page[0]!) < 0);
    const endIndex = findPartitionIndex(storedMessages, (message) => compareMessages(message, page.at(-1)!) <= 0);
    parts.push(
      storedMessages.slice(mergedCount, startIndex),
      mergeMessages(storedMessages.slice(startIndex, endIndex), page),
    );
    mergedCount = endIndex;
    await yieldIfDue();
  }
  return concatBatches([...parts, storedMessages.slice(mergedCount)]);
}

export async function readWholeHistory(
  client: AccountClient,
  chat: Chat,
  signal: AbortSignal,
): Promise<ExportedHistory> {
  const { repository } = client.messaging;
  const gaps: HistoryGap[] = [];
  const downloadedPages: ServerMessage[][] = [];
  try {
    await repository.iterateMissingMessages(chat.id, (page) => page.length > 0 && downloadedPages.push(page), signal);
  } catch (error) {
    client.reportError(`Exporting conversationId ${chat.id}`, error);
    gaps.push('unreachable');
  }
  if (chat.isRemovedGroup) gaps.push('removedGroup');
  if (chat.hasClearedHistory) gaps.push('cleared');
  const yieldIfDue = createTimeSlicer();
  const storedBatches: ServerMessage[][] = [];
  const unsentMessages: UnsentMessage[] = [];
  function collectBatch(newestFirst: Message[]): Promise<void> {
    const [serverBatch, unsentBatch] = partition(newestFirst.reverse(), (message) => message.serverAt !== null);
    storedBatches.unshift(serverBatch);
    unsentMessages.push(...unsentBatch);
    return yieldIfDue();
  }
  await repository.iterateStoredMessages(chat.id, collectBatch, signal);
  const messages = joinUnsentMessages(
    await mergeDownloadedPages(concatBatches(storedBatches), downloadedPages),
    unsentMessages,
  );
  return { messages: messages.filter(({ kind }) => kind !== 'recalled'), gaps };
}
