// Reads the slice with which a window opens, and the slices that extend it.
import {
  canAdvance,
  getNextKey,
  getRangeEdge,
  isKeyBefore,
  joinRanges,
  MAX_KEY,
  type Direction,
} from '../../../domain/message/keyRanges';
import type { MessageOrderKey, ServerMessage } from '../../../domain/message/message';
import { mergeMessages } from '../../../domain/message/messagePages';
import { getOrderKey } from '../../../domain/message/messageRules';
import { isMessageVisible, type ChatTables } from '../chatTables';
import type { ChatHistory } from './chatHistory';
import { countUnreadMessages, getUnreadStartKey, getUnsyncedPreview } from './chatSummary';
import type { MessageSlice } from './messageSource';

const MIN_MESSAGE_COUNT = 30;

export interface WindowLoader {
  /** Adds what `collectMessages` would give on both sides of `slice`, if that needs neither a read nor a download. */
  extendFromCache(slice: MessageSlice): MessageSlice | undefined;
  /**
   * About one viewport of messages beyond `cursor`. Only if none is stored does it call
   * `onDownload` and query the server. Without `onDownload`, it reads the device alone.
   */
  collectMessages(cursor: MessageOrderKey, direction: Direction, onDownload?: () => void): Promise<MessageSlice>;
}

/** Where the chat's unread messages start or, without any, its end. */
export function getOpeningKey(tables: ChatTables, conversationId: string): MessageOrderKey {
  const preview = tables.summaries.getRecord(conversationId) ? undefined : getUnsyncedPreview(tables, conversationId);
  const unreadStartKey = getUnreadStartKey(tables, conversationId);
  const hasUnread = preview ? !isKeyBefore(preview, unreadStartKey) : countUnreadMessages(tables, conversationId) > 0;
  return hasUnread ? unreadStartKey : MAX_KEY;
}

export function createEmptySlice(cursor: MessageOrderKey): MessageSlice {
  return { messages: [], range: { start: cursor, end: cursor } };
}

export function createSingleSlice(message: ServerMessage): MessageSlice {
  return { messages: [message], range: { start: getOrderKey(message), end: getNextKey(message) } };
}

export function joinSlices(slice: MessageSlice, adjoiningSlice: MessageSlice): MessageSlice {
  return {
    messages: mergeMessages(slice.messages, adjoiningSlice.messages),
    range: joinRanges(slice.range, adjoiningSlice.range),
  };
}

export function createWindowLoader(tables: ChatTables, history: ChatHistory): WindowLoader {
  const countVisible = ({ messages }: MessageSlice): number =>
    messages.filter((message) => isMessageVisible(tables, message)).length;
  const needsMore = (slice: MessageSlice, direction: Direction): boolean =>
    canAdvance(getRangeEdge(slice.range, direction), direction) && countVisible(slice) < MIN_MESSAGE_COUNT;

  function getCachedSide(cursor: MessageOrderKey, direction: Direction): MessageSlice | undefined {
    let slice = createEmptySlice(cursor);
    while (needsMore(slice, direction)) {
      const nextSlice = history.getCachedSlice(getRangeEdge(slice.range, direction), direction);
      if (!nextSlice) return undefined;
      if ('gap' in nextSlice) return countVisible(slice) > 0 ? slice : undefined;
      slice = joinSlices(slice, nextSlice);
    }
    return slice;
  }

  return {
    extendFromCache(slice) {
      const olderSlice = getCachedSide(slice.range.start, 'older');
      const newerSlice = getCachedSide(slice.range.end, 'newer');
      return olderSlice && newerSlice && [olderSlice, newerSlice].reduce(joinSlices, slice);
    },
    async collectMessages(cursor, direction, onDownload) {
      let slice = createEmptySlice(cursor);
      while (needsMore(slice, direction)) {
        const edge = getRangeEdge(slice.range, direction);
        let nextSlice = await history.readSlice(edge, direction);
        if ('gap' in nextSlice) {
          if (!onDownload || countVisible(slice) > 0) break;
          onDownload();
          nextSlice = await history.loadSlice(edge, direction);
        }
        slice = joinSlices(slice, nextSlice);
      }
      return slice;
    },
  };
}
