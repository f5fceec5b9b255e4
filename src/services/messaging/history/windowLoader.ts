// Reads the slice with which a window opens, and the slices that extend it.
import {
  canAdvance,
  getRangeEdge,
  isKeyBefore,
  joinRanges,
  MAX_KEY,
  type Direction,
} from '../../../domain/message/keyRanges';
import type { MessageOrderKey } from '../../../domain/message/message';
import { mergeMessages } from '../../../domain/message/messagePages';
import { isMessageVisible, type ChatTables } from '../chatTables';
import type { ChatHistory } from './chatHistory';
import type { MessageSlice } from './messageSource';

const MIN_MESSAGE_COUNT = 30;

export interface WindowLoader {
  /** The newest messages, if memory has them and they reach back to `startKey`. */
  getCachedNewest(startKey: MessageOrderKey): MessageSlice | undefined;
  /**
   * About one viewport of messages beyond `cursor`. Only if none is stored does it call
   * `onDownload` and query the server. Without `onDownload`, it reads the device alone.
   */
  collectMessages(cursor: MessageOrderKey, direction: Direction, onDownload?: () => void): Promise<MessageSlice>;
}

export function createEmptySlice(cursor: MessageOrderKey): MessageSlice {
  return { messages: [], range: { start: cursor, end: cursor } };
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

  return {
    getCachedNewest(startKey) {
      let slice = createEmptySlice(MAX_KEY);
      while (needsMore(slice, 'older')) {
        const olderSlice = history.getCachedSlice(slice.range.start, 'older');
        if (!olderSlice) return undefined;
        slice = joinSlices(slice, olderSlice);
      }
      return isKeyBefore(startKey, slice.range.start) ? undefined : slice;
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
