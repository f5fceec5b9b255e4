// Orders message entries from the newest. One sort of a long history would block the interface.
import type { Message } from '../../domain/message/message';
import { getMessageTime } from '../../domain/message/messageRules';
import type { TimeSlicer } from '../../utils/scheduling';
import type { SearchEntry } from './searchEntries';

const ENTRIES_PER_STEP = 4_096;

/** Newest first. */
export type SortedEntries = SearchEntry<Message>[];

export function compareEntries(left: SearchEntry<Message>, right: SearchEntry<Message>): number {
  return getMessageTime(right.item) - getMessageTime(left.item);
}

/** Changes none of `runs`. */
export async function mergeSortedRuns(runs: SortedEntries[], yieldIfDue: TimeSlicer): Promise<SortedEntries> {
  if (runs.length <= 1) return runs[0] ?? [];
  const left = await mergeSortedRuns(runs.slice(0, runs.length >>> 1), yieldIfDue);
  const right = await mergeSortedRuns(runs.slice(runs.length >>> 1), yieldIfDue);
  await yieldIfDue();
  // Consecutive runs of one conversation are already in order.
  if (left.length === 0 || right.length === 0 || compareEntries(left.at(-1)!, right[0]!) <= 0)
    return left.concat(right);
  const merged: SortedEntries = [];
  let [leftIndex, rightIndex] = [0, 0];
  while (leftIndex < left.length && rightIndex < right.length) {
    const isLeftFirst = compareEntries(left[leftIndex]!, right[rightIndex]!) <= 0;
    merged.push(isLeftFirst ? left[leftIndex++]! : right[rightIndex++]!);
    if (merged.length % ENTRIES_PER_STEP === 0) await yieldIfDue();
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
