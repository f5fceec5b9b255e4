// Translates the app's plain queries to the Admin SDK's.
import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';
import type { QuerySpec, SyncQuery, TimestampValue } from '../../../src/types/backend';
import { database } from './database';

function encodeValue(value: unknown): unknown {
  const timeMs = (value as Partial<TimestampValue> | null)?.$timestamp;
  return typeof timeMs === 'number' ? Timestamp.fromMillis(timeMs) : value;
}

export function toAdminQuery({
  path,
  isCollectionGroup,
  filters = [],
  order,
  limit,
}: SyncQuery & Partial<QuerySpec>): Query {
  let query: Query = isCollectionGroup ? database.collectionGroup(path) : database.collection(path);
  for (const [field, operator, value] of filters) query = query.where(field, operator, encodeValue(value));
  for (const field of order?.fields ?? []) query = query.orderBy(field, order?.direction);
  if (order?.cursor) {
    const { values, documentId, isInclusive } = order.cursor;
    query = query.orderBy(FieldPath.documentId(), order.direction);
    query = query[isInclusive ? 'startAt' : 'startAfter'](...values.map(encodeValue), documentId);
  }
  return limit ? query.limit(limit) : query;
}
