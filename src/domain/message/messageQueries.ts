// The query for one page of a chat's history, shared by the app and the readFormerMessages function.
import type { QueryFilter, QuerySpec } from '../../types/backend';
import { toTimestampValue } from '../common/timestampValue';
import { canAdvance, isTimeKey, type Direction, type KeyRange } from './keyRanges';
import { getMessagesPath } from './messageRules';

/** The `limit` messages of `range` that are nearest to its end (`older`) or to its start (`newer`). */
export interface PageRequest {
  range: KeyRange;
  direction: Direction;
  limit: number;
}

export const MAX_PAGE_LIMIT = 9_600;

/** The result can also have messages outside `range` that share the `serverAt` of an edge. */
export function buildPageQuery(conversationId: string, { range, direction, limit }: PageRequest): QuerySpec {
  const { start, end } = range;
  // The rules deny a query that lacks the lower bound.
  const filters: QueryFilter[] = [['serverAt', '>=', toTimestampValue(start.serverAt)]];
  if (canAdvance(end, 'newer'))
    filters.push(['serverAt', '<', toTimestampValue(isTimeKey(end) ? end.serverAt : end.serverAt + 1)]);
  const key = direction === 'older' ? end : start;
  // A time key has no sequence, and an unsafe integer has no exact value.
  const cursor = !Number.isSafeInteger(key.clientSequence)
    ? undefined
    : { values: [toTimestampValue(key.serverAt), key.clientSequence], documentId: key.id, isInclusive: key === start };
  return {
    path: getMessagesPath(conversationId),
    filters,
    order: { fields: ['serverAt', 'clientSequence'], direction: direction === 'older' ? 'desc' : 'asc', cursor },
    limit,
  };
}
