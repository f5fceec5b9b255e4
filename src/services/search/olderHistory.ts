// Finds and downloads the history that the server has and this device lacks.
import { AppError } from '../../domain/common/errors';
import type { AccountClient } from '../account/accountClient';
import { getSyncStartTime } from '../messaging/chatTables';
import type { MessageHistory } from '../messaging/messageHistory';
import { openMessagePageStore } from '../messaging/messagePageStore';

const FIRST_PAGE_TIMEOUT_MS = 20_000;
const WORKER_COUNT = 4;

export async function hasMissingHistory(
  { messaging: { tables }, storage }: AccountClient,
  conversationId: string,
): Promise<boolean> {
  const startTime = getSyncStartTime(tables, conversationId);
  const lastMessage = tables.conversations.getRecord(conversationId)?.lastMessage;
  if (startTime === null || !lastMessage || lastMessage.serverAt < startTime) return false;
  if (!tables.summaries.getRecord(conversationId)) return true;
  // Reads the stored range alone; `loadWindow` would keep a page of every conversation in memory.
  return (await openMessagePageStore(storage, conversationId)).getRange().olderCursor !== null;
}

function waitForFirstPage(history: MessageHistory): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new AppError('common.errors.unreachable', `hasSynced is false after ${FIRST_PAGE_TIMEOUT_MS} ms`));
    }, FIRST_PAGE_TIMEOUT_MS);
    const unsubscribe = history.subscribe(({ hasSynced }) => {
      if (!hasSynced) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    });
  });
}

async function loadConversation(
  { messaging }: AccountClient,
  conversationId: string,
  signal: AbortSignal,
): Promise<void> {
  const history = messaging.getHistory(conversationId);
  const releaseConversation = messaging.retainConversation(conversationId);
  try {
    await history.loadWindow();
    if (!history.getState().hasSynced) await waitForFirstPage(history);
    while (history.getState().hasOlderOnServer && !signal.aborted) await history.loadOlderMessages();
  } finally {
    releaseConversation();
  }
}

/** Stores each page as it arrives, so a call after an abort or a rejection continues from there. */
export async function loadMissingHistory(
  client: AccountClient,
  conversationIds: string[],
  signal: AbortSignal,
): Promise<void> {
  const pendingIds = [...conversationIds];
  async function runWorker(): Promise<void> {
    while (pendingIds.length > 0 && !signal.aborted) await loadConversation(client, pendingIds.pop()!, signal);
  }
  // Emptying the queue stops the other workers after a rejection.
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker)).finally(() => pendingIds.splice(0));
}
