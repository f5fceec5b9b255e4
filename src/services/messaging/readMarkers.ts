// The user's own read marker, and the other members' markers behind the "read" state.
import { toTimestampValue } from '../../domain/common/timestampValue';
import type { Membership } from '../../domain/conversation/conversation';
import { MAX_GROUP_MEMBER_COUNT } from '../../domain/conversation/conversationLimits';
import type { ServerMessage } from '../../domain/message/message';
import { isAfterMarker, isMarkerAhead } from '../../domain/message/messageRules';
import type { Unsubscribe } from '../../types/backend';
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
    markMessageRead(message) {
      const { id, conversationId, serverAt, clientSequence } = message;
      const membership = tables.memberships.getRecord(conversationId);
      if (!membership || !isAfterMarker(message, membership) || getSyncStartTime(tables, conversationId) === null)
        return;
      const marker = { lastReadMessageId: id, lastReadAt: serverAt, lastReadSequence: clientSequence };
      void tables.memberships.putRecords([{ ...membership, ...marker }]);
      core.writeQueue.enqueueWrite(
        `${getMembersPath(conversationId)}/${core.userId}`,
        { ...marker, lastReadAt: toTimestampValue(serverAt) },
        MARKER_WRITE_DELAY_MS,
      );
    },
    // One of the two newest markers is another member's, whatever the size of the group.
    subscribeToPeerMarkers: (conversationId) =>
      core.backend.subscribeToQuery<Membership>(
        {
          path: getMembersPath(conversationId),
          order: { fields: ['lastReadAt', 'lastReadSequence'], direction: 'desc' },
          limit: 2,
        },
        ({ changedDocuments }) => {
          for (const { userId, lastReadAt, lastReadSequence } of changedDocuments.map(({ value }) => value)) {
            const marker = { id: conversationId, lastReadAt, lastReadSequence };
            const storedMarker = tables.peerReadMarkers.getRecord(conversationId) ?? { lastReadAt: 0 };
            if (userId !== core.userId && isMarkerAhead(marker, storedMarker))
              void tables.peerReadMarkers.putRecords([marker]);
          }
        },
      ),
    async fetchReaderIds(message) {
      const { conversationId, senderId, serverAt } = message;
      const documents = await core.backend.getDocuments<Membership>({
        path: getMembersPath(conversationId),
        filters: [['lastReadAt', '>=', toTimestampValue(serverAt)]],
        order: { fields: ['lastReadAt'], direction: 'desc' },
        limit: MAX_GROUP_MEMBER_COUNT,
      });
      return documents
        .filter(
          ({ value }) => value.userId !== senderId && value.joinedAt <= serverAt && !isAfterMarker(message, value),
        )
        .map(({ value }) => value.userId);
    },
  };
}
