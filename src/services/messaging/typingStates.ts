// Typing status in direct chats. A status expires by itself, so there is no write when typing stops.
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { TypingState } from '../../domain/conversation/conversation';
import type { Unsubscribe } from '../../types/backend';
import type { MessagingContext } from './messagingContext';

/** A sent message ends the status, so the next message needs its own sooner. */
const WRITE_INTERVAL_MS = { sameMessage: 10_000, nextMessage: 5_000 };
const TYPING_EXPIRY_MS = 12_000;

export interface TypingStates {
  /** Call it for each keystroke. It does nothing in a group or while offline. */
  reportTyping(conversationId: string): void;
  /** `typedAt` is the server time of the peer's status, or 0 once that has expired. */
  subscribeToPeerTyping(conversationId: string, peerId: string, onChange: (typedAt: number) => void): Unsubscribe;
}

export function createTypingStates({ core, tables, outbox }: MessagingContext): TypingStates {
  const { adapters, backend, userId } = core;
  const lastWrites = new Map<string, { time: number; lastMessageId?: string }>();
  const getStatePath = (conversationId: string, ownerId: string): string =>
    `conversations/${conversationId}/typingStates/${ownerId}`;

  return {
    reportTyping(conversationId) {
      const time = adapters.getDeviceTime();
      const [lastWrite, lastMessageId] = [lastWrites.get(conversationId), outbox.lastQueuedIds.get(conversationId)];
      const intervalMs = WRITE_INTERVAL_MS[lastMessageId === lastWrite?.lastMessageId ? 'sameMessage' : 'nextMessage'];
      if (lastWrite && Math.abs(time - lastWrite.time) < intervalMs) return;
      if (tables.conversations.getRecord(conversationId)?.kind !== 'direct') return;
      if (!core.connection.isOnline()) return;
      lastWrites.set(conversationId, { time, lastMessageId });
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
