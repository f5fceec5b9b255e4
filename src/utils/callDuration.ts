// Call durations as clock text.

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatCallDuration(durationSec: number): string {
  const padUnit = (value: number): string => String(value % 60).padStart(2, '0');
  const minuteCount = Math.floor(durationSec / 60);
  const prefix = minuteCount < 60 ? minuteCount : `${Math.floor(minuteCount / 60)}:${padUnit(minuteCount)}`;
  return `${prefix}:${padUnit(durationSec)}`;
}
