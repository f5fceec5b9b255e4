// The window of messages that a conversation shows, and the jumps that replace it.
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { MessageWindow, WindowAnchor, WindowState } from '../domain/message/messageWindow';
import { useOverlays } from './useOverlays';

const HIGHLIGHT_DURATION_MS = 2_500;

interface OpenWindow {
  messageWindow: MessageWindow;
  anchor: WindowAnchor;
  /** The list's key: `scrollToIndex` is unreliable over unmeasured rows, so each jump remounts the list. */
  jumpCount: number;
  /** Set for `HIGHLIGHT_DURATION_MS` after a jump to a message. */
  highlightedId?: string;
}

export interface ConversationWindow extends OpenWindow {
  state: WindowState;
  /** The current window stays until the new one has loaded. */
  jumpToAnchor(anchor: WindowAnchor): void;
  /** Within the current window. */
  jumpToDivider(): void;
}

const getAnchorId = (anchor: WindowAnchor): string | undefined =>
  anchor.kind === 'message' ? anchor.messageId : undefined;

export function useMessageWindow(
  conversationId: string,
  initialAnchor: WindowAnchor,
  initialHighlightedId?: string,
): ConversationWindow {
  const { repository } = useAccountClient().messaging;
  const { runWithErrorToast } = useOverlays();
  const latestAnchorRef = useRef(initialAnchor);
  const [openWindow, setOpenWindow] = useState<OpenWindow>(() => ({
    messageWindow: repository.openWindow(conversationId, initialAnchor),
    anchor: initialAnchor,
    jumpCount: 0,
    highlightedId: initialHighlightedId,
  }));
  const { messageWindow, highlightedId } = openWindow;
  const state = useSyncExternalStore(messageWindow.subscribe, messageWindow.getState);
  const isReady = state.status === 'ready';
  useEffect(() => {
    if (!highlightedId || !isReady) return;
    const endHighlight = (): void => setOpenWindow((current) => ({ ...current, highlightedId: undefined }));
    const timer = setTimeout(endHighlight, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [messageWindow, highlightedId, isReady]);

  const jumpToAnchor = useCallback(
    (anchor: WindowAnchor) =>
      runWithErrorToast(async () => {
        latestAnchorRef.current = anchor;
        const nextWindow = repository.openWindow(conversationId, anchor);
        await nextWindow.loadAnchor();
        if (latestAnchorRef.current !== anchor) return;
        setOpenWindow(({ jumpCount }) => ({
          messageWindow: nextWindow,
          anchor,
          jumpCount: jumpCount + 1,
          highlightedId: getAnchorId(anchor),
        }));
      }),
    [repository, conversationId, runWithErrorToast],
  );
  const jumpToDivider = useCallback(
    () => setOpenWindow((current) => ({ ...current, anchor: { kind: 'unread' }, jumpCount: current.jumpCount + 1 })),
    [],
  );
  return { ...openWindow, state, jumpToAnchor, jumpToDivider };
}
