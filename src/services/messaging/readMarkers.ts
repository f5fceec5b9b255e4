// The user's own read marker, and the other members' markers behind the "read" state.
import { toTimestampValue, type Unsubscribe } from '../../types/backend';
import type { Membership } from '../../types/conversation';
import { MAX_GROUP_MEMBER_COUNT } from '../../types/limits';
import type { ServerMessage } from '../../types/message';
import type { AccountCore } from '../account/accountCore';
import { getSyncStartTime, type ChatTables } from './chatTables';

const MARKER_WRITE_DELAY_MS = 300;

export interface ReadMarkers {
  /** Moves the read marker forward to `message`. */
  markMessageRead(message: ServerMessage): void;
  /** Keeps `tables.peerReadMarkers` current for one conversation. */
  subscribeToPeerMarkers(conversationId: string): Unsubscribe;
  /** The ids of the other members who have read `message`. Needs a connection. */
  fetchReaderIds(message: ServerMessage): Promise<string[]>;
}

export function createReadMarkers(core: AccountCore, tables: ChatTables): ReadMarkers {
  const getMembersPath = (conversationId: string): string => `conversations/${conversationId}/members`;

  return {
    markMessageRead({ id, conversationId, serverAt }) {
      const membership = tables.memberships.getRecord(conversationId);
      if (!membership || serverAt <= membership.lastReadAt || getSyncStartTime(tables, conversationId) === null) return;
      void tables.memberships.putRecords([{ ...membership, lastReadMessageId: id, lastReadAt: serverAt }]);
      core.writeQueue.enqueueWrite(
        `${getMembersPath(conversationId)}/${core.userId}`,
        { lastReadMessageId: id, lastReadAt: toTimestampValue(serverAt) },
        MARKER_WRITE_DELAY_MS,
      );
    },
    // One of the two newest markers is another member's, whatever the size of the group.
    subscribeToPeerMarkers: (conversationId) =>
      core.backend.subscribeToQuery<Membership>(
        { path: getMembersPath(conversationId), order: { field: 'lastReadAt', direction: 'desc' }, limit: 2 },
        ({ changedDocuments }) => {
          for (const { userId, lastReadAt } of changedDocuments.map(({ value }) => value)) {
            const storedReadAt = tables.peerReadMarkers.getRecord(conversationId)?.lastReadAt ?? 0;
            if (userId !== core.userId && lastReadAt > storedReadAt) {
              void tables.peerReadMarkers.putRecords([{ id: conversationId, lastReadAt }]);
            }
          }
        },
      ),
    async fetchReaderIds({ conversationId, senderId, serverAt }) {
      const documents = await core.backend.getDocuments<Membership>({
        path: getMembersPath(conversationId),
        filters: [['lastReadAt', '>=', toTimestampValue(serverAt)]],
        order: { field: 'lastReadAt', direction: 'desc' },
        limit: MAX_GROUP_MEMBER_COUNT,
      });
      return documents
        .filter(({ value }) => value.userId !== senderId && value.joinedAt <= serverAt)
        .map(({ value }) => value.userId);
    },
  };
}
