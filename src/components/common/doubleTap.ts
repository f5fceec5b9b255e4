// Recognizes the second tap of a double tap when the first one has put another control under the finger.
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_DISTANCE = 24;

let firstTap: { x: number; y: number; timeMs: number; control: unknown; label: string | undefined } | undefined;

export function recordFirstTap(event: GestureResponderEvent, label: string | undefined): void {
  const { pageX, pageY } = event.nativeEvent;
  // A key press has no position.
  if (pageX || pageY) firstTap = { x: pageX, y: pageY, timeMs: event.timeStamp, control: event.currentTarget, label };
}

export function isSuppressedSecondTap(event: GestureResponderEvent, label: string | undefined): boolean {
  if (!firstTap || (firstTap.control === event.currentTarget && firstTap.label === label)) return false;
  const distance = Math.hypot(event.nativeEvent.pageX - firstTap.x, event.nativeEvent.pageY - firstTap.y);
  return distance < DOUBLE_TAP_DISTANCE && event.timeStamp - firstTap.timeMs < DOUBLE_TAP_INTERVAL_MS;
}
