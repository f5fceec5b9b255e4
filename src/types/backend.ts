// The services' interface to the server. It has no Firebase import, so the SDK loads after the first paint.
import type { ZodType, ZodTypeDef } from 'zod/v3';

export type Unsubscribe = () => void;
export type ErrorListener = (error: unknown) => void;

/** A Firestore timestamp in a write or a filter, in a form that survives JSON. Reads return milliseconds. */
export interface TimestampValue {
  $timestamp: number | 'server';
}

export interface CallableContract<Request, Response> {
  name: string;
  requestSchema: ZodType<Request, ZodTypeDef, Request>;
  /** Never set: it only carries the response type. */
  responseType?: Response;
}

export type QueryFilter = [field: string, operator: '==' | '>' | '>=' | '<' | 'in' | 'array-contains', value: unknown];

/** The position at which a result starts. */
export interface QueryCursor {
  values: unknown[];
  documentId: string;
  isInclusive: boolean;
}

export interface QuerySpec {
  /** A collection path, or a collection id with `isCollectionGroup`. */
  path: string;
  isCollectionGroup?: boolean;
  filters?: QueryFilter[];
  /** Ties are ordered by document id. A document that lacks one of `fields` does not match. */
  order?: { fields: string[]; direction: 'asc' | 'desc'; cursor?: QueryCursor };
  limit: number;
}

export type SyncQuery = Omit<QuerySpec, 'order' | 'limit'>;

export interface RemoteDocument<T> {
  path: string;
  /** The document's fields and its `id`. */
  value: T & { id: string };
}

export interface QueryUpdate<T> {
  /** Added and modified documents, without those that have pending local writes. */
  changedDocuments: RemoteDocument<T>[];
  removedPaths: string[];
  /** Number of documents that the query matches. */
  size: number;
  isFromServer: boolean;
}

export interface DocumentWrite {
  path: string;
  fields: Record<string, unknown>;
  merge?: boolean;
}

export interface Backend {
  signIn(customToken: string): Promise<void>;
  /** Also discards the SDK's pending writes and cache. */
  signOut(): Promise<void>;
  getAuthenticatedUserId(): Promise<string | null>;
  /** Rejects with an `AppError`. */
  callFunction<Request, Response>(contract: CallableContract<Request, Response>, request: Request): Promise<Response>;
  /** Atomic. Commits are sent in call order, and stay pending while the device is offline. */
  commitWrites(writes: DocumentWrite[]): Promise<void>;
  /** Reads from the server. Rejects when offline, or while the document has pending local writes. */
  getDocument<T>(path: string): Promise<T | null>;
  getDocuments<T>(query: QuerySpec): Promise<RemoteDocument<T>[]>;
  /** Reports server-confirmed values only. Like `subscribeToQuery`, it resubscribes after an error. */
  subscribeToDocument<T>(path: string, onValue: (value: T | null) => void, onError?: ErrorListener): Unsubscribe;
  subscribeToQuery<T>(
    query: QuerySpec,
    onUpdate: (update: QueryUpdate<T>) => void,
    onError?: ErrorListener,
  ): Unsubscribe;
  setNetworkEnabled(isEnabled: boolean): Promise<void>;
  /** Resolves to whether Firestore's host answers an HTTP request. It uses no stream and is not billed. */
  probeHost(signal: AbortSignal): Promise<boolean>;
}
