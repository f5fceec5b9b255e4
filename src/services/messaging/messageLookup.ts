// Finds one message outside the loaded window, for a quote: in the stored pages, or else on the server.
import { isPermissionDenied } from '../../domain/common/errors';
import type { ServerMessage } from '../../domain/message/message';
import { RECALL_WINDOW_MS } from '../../domain/message/messageLimits';
import { getMessagesPath } from '../../domain/message/messageRules';
import type { AccountCore } from '../account/accountCore';
import { getPageKeyPrefix } from './messagePageStore';

/** By document path: the key of the page that held the message, or a server result that cannot change. */
export type LookupCache = Map<string, { pageKey?: string; finalResult?: ServerMessage | null }>;

export async function lookUpMessage(
  core: AccountCore,
  cache: LookupCache,
  conversationId: string,
  messageId: string,
): Promise<ServerMessage | null> {
  const path = `${getMessagesPath(conversationId)}/${messageId}`;
  const findInPage = (page: ServerMessage[] | null): ServerMessage | undefined =>
    page?.find(({ id }) => id === messageId);
  const { pageKey, finalResult } = cache.get(path) ?? {};
  if (finalResult !== undefined) return finalResult;

  async function scanPages(): Promise<ServerMessage | undefined> {
    for (const [key, json] of await core.storage.readRows(getPageKeyPrefix(conversationId))) {
      const message = json.includes(messageId) && findInPage(JSON.parse(json) as ServerMessage[]);
      if (!message) continue;
      cache.set(path, { pageKey: key });
      return message;
    }
    return undefined;
  }

  async function fetchMessage(): Promise<ServerMessage | null> {
    if (!core.adapters.deviceStatus.getState().isOnline) return null;
    try {
      const message = await core.backend.getDocument<ServerMessage>(path);
      // The factor covers a recall that was requested within the window and commits after it.
      const isFinal = !message || core.clock.getServerTime() - message.serverAt > 2 * RECALL_WINDOW_MS;
      if (isFinal) cache.set(path, { finalResult: message });
      return message;
    } catch (error) {
      if (isPermissionDenied(error)) cache.set(path, { finalResult: null });
      return null;
    }
  }

  const cachedPage = pageKey ? await core.storage.readValue<ServerMessage[]>(pageKey) : null;
  return findInPage(cachedPage) ?? (await scanPages()) ?? fetchMessage();
}
