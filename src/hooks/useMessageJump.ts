// Loads a conversation's history back to a quoted message, so that the list can open at it.
import { useCallback, useEffect, useState } from 'react';
import { useAccountClient } from '../context/AccountContext';
import { AppError } from '../domain/common/errors';
import { useOverlays } from './useOverlays';

const HIGHLIGHT_DURATION_MS = 2_500;

interface MessageJump {
  /** The list's key: `scrollToIndex` is unreliable over unmeasured rows, so each jump remounts the list. */
  jumpCount: number;
  /** Set for `HIGHLIGHT_DURATION_MS` after a jump. */
  highlightedId?: string;
  jumpToMessage(messageId: string): void;
}

export function useMessageJump(conversationId: string): MessageJump {
  const history = useAccountClient().messaging.getHistory(conversationId);
  const { runWithErrorToast } = useOverlays();
  const [jump, setJump] = useState<Omit<MessageJump, 'jumpToMessage'>>({ jumpCount: 0 });
  useEffect(() => {
    if (!jump.highlightedId) return;
    const timer = setTimeout(() => setJump({ jumpCount: jump.jumpCount }), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [jump]);

  const jumpToMessage = useCallback(
    (messageId: string) =>
      runWithErrorToast(async () => {
        while (!(await history.loadThroughMessage(messageId))) {
          if (!history.getState().hasOlder) return;
          await history.loadOlderMessages().catch((error: unknown) => {
            throw new AppError('common.errors.unreachable', `loadOlderMessages failed: ${String(error)}`);
          });
        }
        setJump(({ jumpCount }) => ({ jumpCount: jumpCount + 1, highlightedId: messageId }));
      }),
    [history, runWithErrorToast],
  );
  return { ...jump, jumpToMessage };
}
