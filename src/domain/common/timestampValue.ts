// Firestore timestamps for writes and filters.
import type { TimestampValue } from '../../types/backend';

export const SERVER_TIMESTAMP: TimestampValue = { $timestamp: 'server' };

export function toTimestampValue(timeMs: number): TimestampValue {
  return { $timestamp: timeMs };
}
