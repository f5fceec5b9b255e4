// PushService that records its calls and emits test messages.
import type { PushMessage, PushService } from '../../src/types/notifications';

interface FakePushService extends PushService {
  calls: ('register' | 'unregister')[];
  /** The default is a message notification with a new `eventId`. */
  emitMessage(message?: PushMessage): void;
}

function createTestMessage(): PushMessage {
  const event = { eventId: `test-${Date.now()}`, eventTime: Date.now(), conversationId: 'test' };
  return { type: 'show', notification: { ...event, kind: 'message', title: 'Tern', body: 'Test notification' } };
}

export function createFakePushService(): FakePushService {
  const calls: FakePushService['calls'] = [];
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    calls,
    async register() {
      calls.push('register');
      return 'development-token';
    },
    unregister: async () => void calls.push('unregister'),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage: (message = createTestMessage()) => listeners.forEach((listener) => listener(message)),
  };
}
