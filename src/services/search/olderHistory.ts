// Downloads the history that the server has and this device lacks.
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import type { AccountClient } from '../account/accountClient';

const MAX_CONCURRENT_CHATS = 4;

/** Rejects after every chat has had its attempt, so that one chat cannot stop the others. */
export async function loadMissingHistory(
  { messaging }: AccountClient,
  conversationIds: string[],
  signal: AbortSignal,
): Promise<void> {
  const downloadHistory = limitAsync(messaging.repository.downloadHistory, MAX_CONCURRENT_CHATS);
  const downloads = conversationIds.map((conversationId) => downloadHistory(conversationId, signal));
  await Promise.allSettled(downloads);
  await Promise.all(downloads);
}
