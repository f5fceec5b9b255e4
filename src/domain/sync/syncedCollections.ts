// The one declaration of each collection that devices mirror. Sync, export, account deletion and media cleanup read it.
import type { SyncQuery } from '../../types/backend';
import type { ContactLink } from '../account/user';
import type { Conversation, ConversationState, Membership } from '../conversation/conversation';
import type { FavoriteDocument } from '../favorite/favorite';
import { favoriteSchema } from '../favorite/favoriteSchema';
import type { MessageReference } from '../message/message';
import { isMarkerNewer } from '../message/messageRules';
import type { SharedNote } from '../sharedNote/sharedNote';
import { sharedNoteSchema } from '../sharedNote/sharedNoteSchemas';
import {
  callNoteLinkSchema,
  contactLinkSchema,
  conversationSchema,
  conversationStateSchema,
  hiddenMessageSchema,
  membershipSchema,
  type DocumentSchema,
} from './documentSchemas';

export interface SyncedCollection<T> {
  /** The key prefix of its local rows. */
  name: string;
  getQuery(userId: string): SyncQuery;
  /** A function, so that the start-up does not evaluate the schemas. */
  getSchema(): DocumentSchema<T>;
  getKey(record: T): string;
  /** Chooses what to store when the key exists locally. The default is the remote record. */
  mergeRecord?(remoteRecord: T, localRecord: T): T;
  /** Its records can be large: each has its own local row, and they load on demand. */
  hasLargeRecords?: boolean;
  /** Its service attaches the listener when the records are first needed, and the export does not wait for it. */
  isSyncedOnDemand?: boolean;
  /** The documents are the user's alone, and are deleted with the account. */
  isOwned?: boolean;
  /** Find any user's documents that reference a media object, which is then kept. */
  getReferenceQueries?(objectKey: string): SyncQuery[];
}

export const getRecordId = ({ id }: { id: string }): string => id;

const declareCollection = <T>(collection: SyncedCollection<T>): SyncedCollection<T> => collection;

function declareUserCollection<T extends { id: string }>(
  name: string,
  getSchema: () => DocumentSchema<T>,
): SyncedCollection<T> {
  const getQuery = (userId: string): SyncQuery => ({ path: `users/${userId}/${name}` });
  return { name, getQuery, getSchema, getKey: getRecordId, isOwned: true };
}

export const SYNCED_COLLECTIONS = {
  contactLinks: declareCollection<ContactLink>({
    name: 'contactLinks',
    getQuery: (userId) => ({ path: 'contactLinks', filters: [['userIds', 'array-contains', userId]] }),
    getSchema: () => contactLinkSchema,
    getKey: getRecordId,
  }),
  conversations: declareCollection<Conversation>({
    name: 'conversations',
    getQuery: (userId) => ({ path: 'conversations', filters: [['memberIds', 'array-contains', userId]] }),
    getSchema: () => conversationSchema,
    getKey: getRecordId,
    getReferenceQueries: (objectKey) => [{ path: 'conversations', filters: [['photoKey', '==', objectKey]] }],
  }),
  memberships: declareCollection<Membership>({
    name: 'memberships',
    getQuery: (userId) => ({ path: 'members', isCollectionGroup: true, filters: [['userId', '==', userId]] }),
    getSchema: () => membershipSchema,
    getKey: ({ conversationId }) => conversationId,
    // The local read marker is ahead of the server's while its write is queued.
    mergeRecord(remote, { lastReadAt, lastReadSequence, lastReadMessageId }) {
      const localMarker = { lastReadAt, lastReadSequence, lastReadMessageId };
      return isMarkerNewer(localMarker, remote) ? { ...remote, ...localMarker } : remote;
    },
  }),
  sharedNotes: declareCollection<SharedNote>({
    name: 'sharedNotes',
    getQuery: (userId) => ({ path: 'sharedNotes', filters: [['memberIds', 'array-contains', userId]] }),
    getSchema: () => sharedNoteSchema,
    getKey: getRecordId,
    // A device detects a withdrawal from the card's recall too, possibly before an older copy of the document.
    mergeRecord: (remote, local) => (local.isPurged ? local : remote),
    hasLargeRecords: true,
    getReferenceQueries: (objectKey) =>
      [{ path: 'sharedNotes' }, { path: 'sharedNoteVersions', isCollectionGroup: true }].map((source) => ({
        ...source,
        filters: [['objectKeys', 'array-contains', objectKey]],
      })),
  }),
  conversationStates: declareCollection<ConversationState>({
    ...declareUserCollection('conversationStates', () => conversationStateSchema),
    // After a write to a document that it has not cached, the SDK first reports only the written fields.
    mergeRecord: (remote, local) => ({ ...local, ...remote }),
  }),
  callNotes: { ...declareUserCollection('callNotes', () => callNoteLinkSchema), isSyncedOnDemand: true },
  hiddenMessages: declareUserCollection<MessageReference>('hiddenMessages', () => hiddenMessageSchema),
  favorites: declareCollection<FavoriteDocument>({
    name: 'favorites',
    getQuery: (userId) => ({ path: 'favorites', filters: [['ownerId', '==', userId]] }),
    getSchema: () => favoriteSchema,
    getKey: getRecordId,
    mergeRecord: (remote, local) => (local.revision > remote.revision ? local : remote),
    hasLargeRecords: true,
    isOwned: true,
    getReferenceQueries: (objectKey) => [
      { path: 'favorites', filters: [['attachment.objectKey', '==', objectKey]] },
      { path: 'favorites', filters: [['objectKeys', 'array-contains', objectKey]] },
      { path: 'noteVersions', isCollectionGroup: true, filters: [['objectKeys', 'array-contains', objectKey]] },
    ],
  }),
};
