// Scrolling of a message list: staying at the newest message, loading older pages and marking visible messages read.
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { Message } from '../domain/message/message';
import { useDeviceStatus } from './useDeviceStatus';
import { useIsScreenVisible } from './useIsScreenVisible';

const END_TOLERANCE = 24;
const SCROLLING_DRAW_DISTANCE = 400;
const JUMP_BUTTON_DISTANCE = 300;
/** Prepending near the top of the viewport shifts the rows, so older pages load well before it. */
const PRELOAD_ROW_COUNT = 20;

interface MessageScroll<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  listProps: Pick<FlashListProps<Item>, 'onScroll' | 'onCommitLayoutEffect' | 'onContentSizeChange' | 'drawDistance'>;
  isFarFromEnd: boolean;
  scrollToNewest(): void;
}

/** Zero or less if the rows fit in the viewport. */
function getScrollRange<Item>(list: FlashListRef<Item>): number {
  return list.getChildContainerDimensions().height - list.getWindowSize().height;
}

export function useMessageScroll<Item>(
  conversationId: string,
  messages: Message[],
  startsAtEnd: boolean,
): MessageScroll<Item> {
  const { messaging } = useAccountClient();
  const listRef = useRef<FlashListRef<Item>>(null);
  const positionRef = useRef({ isAtEnd: startsAtEnd, offset: 0 });
  const inspectionTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  // Opening at the end renders only the visible rows.
  const [drawDistance, setDrawDistance] = useState(startsAtEnd ? 0 : SCROLLING_DRAW_DISTANCE);
  const isScreenFocused = useIsScreenVisible();
  const isWindowFocused = useDeviceStatus('isFocused');
  const isOnline = useDeviceStatus('isOnline');

  function inspectVisibleRows(): void {
    if (!isScreenFocused || !listRef.current?.getLayout(0)) return;
    // A list that cannot scroll gets no event that corrects the estimated offset of `initialScrollIndex`.
    const { startIndex, endIndex } =
      getScrollRange(listRef.current) <= 0
        ? { startIndex: 0, endIndex: messages.length - 1 }
        : listRef.current.computeVisibleIndices();
    if (endIndex < 0) return;
    const { isAtEnd, offset } = positionRef.current;
    setIsFarFromEnd(!isAtEnd && getScrollRange(listRef.current) - offset > JUMP_BUTTON_DISTANCE);
    const history = messaging.getHistory(conversationId);
    // A failed request is repeated at the next scroll or reconnection.
    if (startIndex < PRELOAD_ROW_COUNT && history.getState().hasOlder)
      history.loadOlderMessages().catch(() => undefined);
    const newestVisible = messages.findLast((message, index) => index <= endIndex && message.serverAt !== null);
    if (isWindowFocused && newestVisible?.serverAt) messaging.markMessageRead(newestVisible);
  }

  // The list's callbacks keep their identity, because each render of the list measures all of its rows.
  const inspectorRef = useRef(inspectVisibleRows);
  useLayoutEffect(() => void (inspectorRef.current = inspectVisibleRows));

  const scheduleInspection = useCallback(() => {
    clearTimeout(inspectionTimerRef.current);
    inspectionTimerRef.current = setTimeout(() => inspectorRef.current(), positionRef.current.isAtEnd ? 120 : 0);
  }, []);

  const followNewest = useCallback(() => {
    if (positionRef.current.isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  const scrollToNewest = useCallback(() => {
    positionRef.current.isAtEnd = true;
    followNewest();
  }, [followNewest]);

  useEffect(() => {
    scheduleInspection();
    return () => clearTimeout(inspectionTimerRef.current);
  }, [scheduleInspection, isScreenFocused, isWindowFocused, isOnline, messages]);

  const lastMessage = messages.at(-1);
  const lastQueuedId = lastMessage?.state === 'sending' ? lastMessage.id : undefined;
  const initialLastIdRef = useRef(lastMessage?.id);
  useLayoutEffect(() => {
    if (lastQueuedId && lastQueuedId !== initialLastIdRef.current) scrollToNewest();
  }, [scrollToNewest, lastQueuedId]);

  const listProps = useMemo<MessageScroll<Item>['listProps']>(
    () => ({
      drawDistance,
      onContentSizeChange: followNewest,
      onCommitLayoutEffect() {
        // The first commit has the last row alone. A changed prop adds the rows above it within the same frame.
        if (drawDistance === 0) setDrawDistance(END_TOLERANCE);
        // A list that fits in its viewport is at its end without a scroll event.
        const list = listRef.current;
        if (list?.getLayout(0) && getScrollRange(list) <= 0) {
          positionRef.current.isAtEnd = true;
        }
        followNewest();
        scheduleInspection();
      },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
        const { isAtEnd, offset } = positionRef.current;
        // Growing content also increases the distance; only an upward scroll leaves the end.
        positionRef.current = {
          isAtEnd: distanceFromEnd < END_TOLERANCE || (isAtEnd && contentOffset.y >= offset),
          offset: contentOffset.y,
        };
        if (positionRef.current.isAtEnd) setIsFarFromEnd(false);
        else setDrawDistance(SCROLLING_DRAW_DISTANCE);
        scheduleInspection();
      },
    }),
    [drawDistance, followNewest, scheduleInspection],
  );
  return { listRef, listProps, isFarFromEnd, scrollToNewest };
}
