// Translates the app's plain queries and values to the Firestore SDK's.
import {
  collection,
  collectionGroup,
  documentId,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  startAt,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { QuerySpec, TimestampValue } from '../../types/backend';

export function encodeValue(value: unknown): unknown {
  const timestamp = (value as Partial<TimestampValue> | null | undefined)?.$timestamp;
  if (timestamp === undefined) return value;
  return timestamp === 'server' ? serverTimestamp() : Timestamp.fromMillis(timestamp);
}

export function buildQuery(firestore: Firestore, spec: QuerySpec): Query {
  const { filters = [], order } = spec;
  const constraints: QueryConstraint[] = filters.map(([field, operator, value]) =>
    where(field, operator, encodeValue(value)),
  );
  if (order) constraints.push(...order.fields.map((field) => orderBy(field, order.direction)));
  if (order?.cursor) {
    const { values, documentId: cursorId, isInclusive } = order.cursor;
    const cursor = (isInclusive ? startAt : startAfter)(...values.map(encodeValue), cursorId);
    constraints.push(orderBy(documentId(), order.direction), cursor);
  }
  const source = spec.isCollectionGroup ? collectionGroup(firestore, spec.path) : collection(firestore, spec.path);
  return query(source, ...constraints, limit(spec.limit));
}
