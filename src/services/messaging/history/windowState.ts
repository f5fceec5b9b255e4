// What a window shows: its visible server messages, joined with the unsent ones and the user's pending changes.
import { shallow } from 'zustand/vanilla/shallow';
import { canAdvance, isInRange, toTimeKey, type Direction, type KeyRange } from '../../../domain/message/keyRanges';
import type { UnsentMessage } from '../../../domain/message/message';
import { joinUnsentMessages } from '../../../domain/message/messagePages';
import { getOrderKey } from '../../../domain/message/messageRules';
import type { WindowState } from '../../../domain/message/messageWindow';
import { isMessageVisible } from '../chatTables';
import type { MessagingContext } from '../messagingContext';
import type { MessageSlice } from './messageSource';

export const MAX_WINDOW_MESSAGE_COUNT = 1_200;
/** Below the maximum, so that a full window is not trimmed for every message. */
const TRIMMED_MESSAGE_COUNT = 900;
const NO_RANGES: KeyRange[] = [];

export function trimSlice(slice: MessageSlice, removedSide: Direction): MessageSlice {
  const { messages, range } = slice;
  if (messages.length <= MAX_WINDOW_MESSAGE_COUNT) return slice;
  if (removedSide === 'newer') {
    const end = getOrderKey(messages[TRIMMED_MESSAGE_COUNT]!);
    return { messages: messages.slice(0, TRIMMED_MESSAGE_COUNT), range: { ...range, end } };
  }
  const retainedMessages = messages.slice(-TRIMMED_MESSAGE_COUNT);
  return { messages: retainedMessages, range: { ...range, start: getOrderKey(retainedMessages[0]!) } };
}

export function buildWindowState(
  { tables, outbox, reactions, edits }: MessagingContext,
  conversationId: string,
  { slice, status, firstUnreadId }: Pick<WindowState, 'status' | 'firstUnreadId'> & { slice: MessageSlice },
  previousState?: WindowState,
): WindowState {
  const hasNewer = canAdvance(slice.range.end, 'newer');
  const unsentMessages = outbox.listMessages(conversationId);
  const isInWindow = (message: UnsentMessage): boolean =>
    message.state === 'failed' && message.failure !== 'timeout' && slice.messages.length > 0
      ? isInRange(toTimeKey(message.createdAt), slice.range)
      : !hasNewer;
  const serverMessages = slice.messages
    .filter((message) => isMessageVisible(tables, message))
    .map(reactions.applyPending);
  const messages =
    status === 'reading'
      ? []
      : joinUnsentMessages(serverMessages, unsentMessages.filter(isInWindow)).map(edits.applyPending);
  return {
    status,
    firstUnreadId,
    hasNewer,
    hasOlder: canAdvance(slice.range.start, 'older'),
    messages: previousState && shallow(messages, previousState.messages) ? previousState.messages : messages,
    readRanges: tables.readRanges.getRecord(conversationId)?.ranges ?? NO_RANGES,
    lastQueuedId: outbox.lastQueuedIds.get(conversationId),
  };
}
