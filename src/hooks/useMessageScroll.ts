// Scrolling of a message list: staying at the newest message, loading older pages and marking visible messages read.
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { Message } from '../domain/message/message';
import { useDeviceStatus } from './useDeviceStatus';
import { useIsOnline } from './useIsOnline';
import { useIsScreenVisible } from './useIsScreenVisible';
import type { ConversationWindow } from './useMessageWindow';
import type { ScrollMemory } from './useScrollMemory';

const END_TOLERANCE = 24;
const SCROLLING_DRAW_DISTANCE = 400;
/** FlashList repeats its initial scroll, to the top of a row, for 100 ms after its first layout. */
const INITIAL_SCROLL_PERIOD_MS = 150;
const JUMP_BUTTON_DISTANCE = 300;
/** Prepending near the top of the viewport shifts the rows, so older pages load well before it. */
const PRELOAD_ROW_COUNT = 20;

interface MessageScroll<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  listProps: Pick<
    FlashListProps<Item>,
    'onLoad' | 'onScroll' | 'onCommitLayoutEffect' | 'onContentSizeChange' | 'drawDistance'
  >;
  isFarFromEnd: boolean;
  scrollToNewest(): void;
}

/** Zero or less if the rows fit in the viewport. */
function getScrollRange<Item>(list: FlashListRef<Item>): number {
  return list.getChildContainerDimensions().height - list.getWindowSize().height;
}

/** FlashList's initial scroll stops there, which is short of the end if that row exceeds the viewport. */
function isAtLastRowTop<Item>(list: FlashListRef<Item> | null, offset: number): boolean {
  const row = list?.getLayout(list.props.data!.length - 1);
  return Boolean(list && row && Math.abs(list.getFirstItemOffset() + row.y - offset) < 1);
}

/** `rows` has the messages of each list item. An `initialIndex` of -1 starts at the end. */
export function useMessageScroll<Item>(
  { messageWindow, state, jumpCount, jumpToAnchor, jumpToDivider }: ConversationWindow,
  rows: Message[][],
  initialIndex: number,
  { restoredAnchor, saveAnchor }: ScrollMemory,
  onRowsSeen: (messageIds: string[]) => void,
): MessageScroll<Item> {
  const startsAtEnd = initialIndex < 0;
  const { messaging } = useAccountClient();
  const { messages, status, hasOlder, hasNewer, firstUnreadId, lastQueuedId } = state;
  const listRef = useRef<FlashListRef<Item>>(null);
  const positionRef = useRef({ isAtEnd: startsAtEnd, offset: 0 });
  /** The distance into the row at `initialIndex` that is held during the initial scroll. */
  const restoredOffset = jumpCount === 0 && !startsAtEnd ? restoredAnchor?.offset : undefined;
  const isInitialScrollRef = useRef(true);
  /** From a divider's appearance at the end of the list until the next inspection, while its rows are measured. */
  const isDividerNewRef = useRef(false);
  const inspectionTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  // Opening at the end renders only the visible rows.
  const [drawDistance, setDrawDistance] = useState(startsAtEnd ? 0 : SCROLLING_DRAW_DISTANCE);
  const isScreenFocused = useIsScreenVisible();
  const isWindowFocused = useDeviceStatus('isFocused');
  const isOnline = useIsOnline();

  /** A jump replaces the list, so it is made only if following the end would hide the divider. */
  function revealNewDivider(): void {
    const list = listRef.current;
    if (!isDividerNewRef.current || !list) return;
    const row = list.getLayout(rows.findIndex((entry) => entry.some(({ id }) => id === firstUnreadId)));
    if (row && row.y >= getScrollRange(list)) return;
    isDividerNewRef.current = false;
    jumpToDivider();
  }

  function inspectVisibleRows(): void {
    isDividerNewRef.current = false;
    if (!isScreenFocused || status !== 'ready' || !listRef.current?.getLayout(0)) return;
    // A list that cannot scroll gets no event that corrects the estimated offset of `initialScrollIndex`.
    const { startIndex, endIndex } =
      getScrollRange(listRef.current) <= 0
        ? { startIndex: 0, endIndex: rows.length - 1 }
        : listRef.current.computeVisibleIndices();
    if (endIndex < 0) return;
    const { isAtEnd, offset } = positionRef.current;
    setIsFarFromEnd(!isAtEnd && getScrollRange(listRef.current) - offset > JUMP_BUTTON_DISTANCE);
    const topRow = listRef.current.getLayout(startIndex);
    const rowsOffset = offset - listRef.current.getFirstItemOffset();
    if (!(restoredOffset && isInitialScrollRef.current))
      saveAnchor(
        topRow && !isAtEnd ? { messageId: rows[startIndex]![0]!.id, offset: rowsOffset - topRow.y } : undefined,
      );
    // A failed request is repeated at the next scroll or reconnection.
    if (hasOlder && startIndex < PRELOAD_ROW_COUNT) messageWindow.extendWindow('older').catch(() => undefined);
    if (hasNewer && endIndex >= rows.length - PRELOAD_ROW_COUNT)
      messageWindow.extendWindow('newer').catch(() => undefined);
    onRowsSeen(
      rows
        .slice(startIndex, endIndex + 1)
        .flat()
        .map(({ id }) => id),
    );
    const newestVisible = rows
      .slice(0, endIndex + 1)
      .flat()
      .findLast((message) => message.serverAt !== null);
    if (isWindowFocused && newestVisible?.serverAt) messaging.markMessageRead(newestVisible);
  }

  // The list's callbacks keep their identity, because each render of the list measures all of its rows.
  const handlersRef = useRef({ inspectVisibleRows, revealNewDivider });
  // The end of a window that has newer messages is not followed, or each loaded page would scroll past unseen.
  const hasNewerRef = useRef(hasNewer);
  useLayoutEffect(() => {
    handlersRef.current = { inspectVisibleRows, revealNewDivider };
    hasNewerRef.current = hasNewer;
  });

  const scheduleInspection = useCallback(() => {
    clearTimeout(inspectionTimerRef.current);
    inspectionTimerRef.current = setTimeout(
      () => handlersRef.current.inspectVisibleRows(),
      positionRef.current.isAtEnd ? 120 : 0,
    );
  }, []);

  const followNewest = useCallback(() => {
    if (positionRef.current.isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  const holdRestoredOffset = useCallback(() => {
    const [list, offset] = [listRef.current, isInitialScrollRef.current && restoredOffset];
    const row = offset && list?.getLayout(initialIndex);
    if (row) list?.scrollToOffset({ offset: list.getFirstItemOffset() + row.y + offset, animated: false });
  }, [initialIndex, restoredOffset]);

  const scrollToNewest = useCallback(() => {
    isDividerNewRef.current = false;
    // A list that can still repeat its scroll to `initialIndex` is replaced instead of scrolled.
    if (hasNewerRef.current || (!startsAtEnd && isInitialScrollRef.current)) return jumpToAnchor({ kind: 'newest' });
    positionRef.current.isAtEnd = true;
    followNewest();
  }, [followNewest, jumpToAnchor, startsAtEnd]);

  useEffect(() => {
    scheduleInspection();
    return () => clearTimeout(inspectionTimerRef.current);
  }, [scheduleInspection, isScreenFocused, isWindowFocused, isOnline, messages, status]);

  const handledIdsRef = useRef({ lastQueuedId, firstUnreadId });
  useLayoutEffect(() => {
    const handledIds = handledIdsRef.current;
    handledIdsRef.current = { lastQueuedId, firstUnreadId };
    if (lastQueuedId !== handledIds.lastQueuedId) scrollToNewest();
    else if (firstUnreadId !== handledIds.firstUnreadId && positionRef.current.isAtEnd) {
      isDividerNewRef.current = true;
      handlersRef.current.revealNewDivider();
    }
  }, [scrollToNewest, lastQueuedId, firstUnreadId]);

  const listProps = useMemo<MessageScroll<Item>['listProps']>(
    () => ({
      drawDistance,
      onContentSizeChange: followNewest,
      onLoad: () => setTimeout(() => (isInitialScrollRef.current = false), INITIAL_SCROLL_PERIOD_MS),
      onCommitLayoutEffect() {
        // The first commit has the last row alone. A changed prop adds the rows above it within the same frame.
        if (drawDistance === 0) setDrawDistance(END_TOLERANCE);
        // A list that fits in its viewport is at its end without a scroll event.
        const list = listRef.current;
        if (list?.getLayout(0) && getScrollRange(list) <= 0) {
          positionRef.current.isAtEnd = !hasNewerRef.current;
        }
        followNewest();
        handlersRef.current.revealNewDivider();
        holdRestoredOffset();
        scheduleInspection();
      },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        holdRestoredOffset();
        const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
        const { isAtEnd, offset } = positionRef.current;
        const hasLeftEnd = isAtEnd && distanceFromEnd >= END_TOLERANCE;
        if (hasLeftEnd && isInitialScrollRef.current && isAtLastRowTop(listRef.current, contentOffset.y))
          return followNewest();
        // Growing content also increases the distance; only an upward scroll leaves the end.
        positionRef.current = {
          isAtEnd: !hasNewerRef.current && (distanceFromEnd < END_TOLERANCE || (isAtEnd && contentOffset.y >= offset)),
          offset: contentOffset.y,
        };
        if (positionRef.current.isAtEnd) setIsFarFromEnd(false);
        else setDrawDistance(SCROLLING_DRAW_DISTANCE);
        scheduleInspection();
      },
    }),
    [drawDistance, followNewest, holdRestoredOffset, scheduleInspection],
  );
  return { listRef, listProps, isFarFromEnd, scrollToNewest };
}
