// Typing status in direct chats. A status expires by itself, so there is no write when typing stops.
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { TypingState } from '../../domain/conversation/conversation';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';
import type { ChatTables } from './chatTables';

const TYPING_WRITE_INTERVAL_MS = 5_000;
const TYPING_EXPIRY_MS = 7_000;

export interface TypingStates {
  /** Call it for each keystroke. It does nothing in a group or while offline. */
  reportTyping(conversationId: string): void;
  /** `typedAt` is the server time of the peer's status, or 0 once that has expired. */
  subscribeToPeerTyping(conversationId: string, peerId: string, onChange: (typedAt: number) => void): Unsubscribe;
}

export function createTypingStates(core: AccountCore, tables: Pick<ChatTables, 'conversations'>): TypingStates {
  const { adapters, backend, userId } = core;
  const writeTimes = new Map<string, number>();
  const getStatePath = (conversationId: string, ownerId: string): string =>
    `conversations/${conversationId}/typingStates/${ownerId}`;

  return {
    reportTyping(conversationId) {
      const time = adapters.getDeviceTime();
      if (Math.abs(time - (writeTimes.get(conversationId) ?? -Infinity)) < TYPING_WRITE_INTERVAL_MS) return;
      if (tables.conversations.getRecord(conversationId)?.kind !== 'direct') return;
      if (!core.connection.isOnline()) return;
      writeTimes.set(conversationId, time);
      const fields = { userId, serverUpdatedAt: SERVER_TIMESTAMP };
      // The rules deny the write across a blocked link, which needs no notice.
      backend.commitWrites([{ path: getStatePath(conversationId, userId), fields }]).catch(() => undefined);
    },
    subscribeToPeerTyping(conversationId, peerId, onChange) {
      let expiryTimer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = backend.subscribeToDocument<TypingState>(getStatePath(conversationId, peerId), (state) => {
        const typedAt = state?.serverUpdatedAt ?? 0;
        const remainingMs = TYPING_EXPIRY_MS - Math.max(0, core.clock.getServerTime() - typedAt);
        if (remainingMs <= 0) return;
        clearTimeout(expiryTimer);
        expiryTimer = setTimeout(() => onChange(0), remainingMs);
        onChange(typedAt);
      });
      return () => {
        clearTimeout(expiryTimer);
        unsubscribe();
      };
    },
  };
}
