// Half-open ranges of a chat's message order, and sorted sets of them.
import type { ReadMarker } from '../conversation/conversation';
import type { DeliveryState, Message, MessageOrderKey } from './message';
import { compareMessages } from './messageRules';

/** Includes `start` and excludes `end`. */
export interface KeyRange {
  start: MessageOrderKey;
  end: MessageOrderKey;
}

export type Direction = 'older' | 'newer';

/** Precedes every message whose `serverAt` is `timeMs`. */
export function toTimeKey(timeMs: number): MessageOrderKey {
  return { serverAt: timeMs, clientSequence: -Number.MAX_VALUE, id: '' };
}

export const MIN_KEY = toTimeKey(0);
export const MAX_KEY = toTimeKey(Number.MAX_SAFE_INTEGER);

export const isTimeKey = (key: MessageOrderKey): boolean => key.id === '';
export const isKeyBefore = (left: MessageOrderKey, right: MessageOrderKey): boolean => compareMessages(left, right) < 0;
const getMinKey = (left: MessageOrderKey, right: MessageOrderKey): MessageOrderKey =>
  isKeyBefore(left, right) ? left : right;
const getMaxKey = (left: MessageOrderKey, right: MessageOrderKey): MessageOrderKey =>
  isKeyBefore(left, right) ? right : left;

/** Directly follows the message. */
export function getNextKey({ serverAt, clientSequence, id }: MessageOrderKey): MessageOrderKey {
  return { serverAt, clientSequence, id: `${id}!` };
}

/** Follows every message that `marker` covers. */
export function getMarkerKey({ lastReadAt, lastReadSequence }: ReadMarker): MessageOrderKey {
  if (lastReadSequence === undefined) return toTimeKey(lastReadAt + 1);
  return { serverAt: lastReadAt, clientSequence: lastReadSequence, id: '~' };
}

export function isInRange(key: MessageOrderKey, { start, end }: KeyRange): boolean {
  return !isKeyBefore(key, start) && isKeyBefore(key, end);
}

export function getRangeEdge(range: KeyRange, direction: Direction): MessageOrderKey {
  return direction === 'older' ? range.start : range.end;
}

/** Whether any key lies beyond `cursor`. */
export function canAdvance(cursor: MessageOrderKey, direction: Direction): boolean {
  return direction === 'older' ? isKeyBefore(MIN_KEY, cursor) : isKeyBefore(cursor, MAX_KEY);
}

export function getRangeBeyond(cursor: MessageOrderKey, direction: Direction): KeyRange {
  return direction === 'older' ? { start: MIN_KEY, end: cursor } : { start: cursor, end: MAX_KEY };
}

export function intersectRanges(left: KeyRange, right: KeyRange): KeyRange | undefined {
  const range = { start: getMaxKey(left.start, right.start), end: getMinKey(left.end, right.end) };
  return isKeyBefore(range.start, range.end) ? range : undefined;
}

export function joinRanges(left: KeyRange, right: KeyRange): KeyRange {
  return { start: getMinKey(left.start, right.start), end: getMaxKey(left.end, right.end) };
}

export function addRange(ranges: KeyRange[], addedRange: KeyRange): KeyRange[] {
  const before = ranges.filter(({ end }) => isKeyBefore(end, addedRange.start));
  const after = ranges.filter(({ start }) => isKeyBefore(addedRange.end, start));
  const adjoining = ranges.slice(before.length, ranges.length - after.length);
  return [...before, adjoining.reduce(joinRanges, addedRange), ...after];
}

export function subtractRange(ranges: KeyRange[], { start, end }: KeyRange): KeyRange[] {
  const remainders = [getRangeBeyond(start, 'older'), getRangeBeyond(end, 'newer')];
  return ranges.flatMap((range) => remainders.flatMap((remainder) => intersectRanges(range, remainder) ?? []));
}

/** `readRanges` are the parts of the chat that another member has read. */
export function getDeliveryState(message: Message, readRanges: KeyRange[]): DeliveryState {
  if (message.serverAt === null) return message.state;
  return readRanges.some((range) => isInRange(message, range)) ? 'read' : 'sent';
}
