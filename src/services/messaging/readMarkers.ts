// The user's own read marker, and who has read a message.
import { toTimestampValue } from '../../domain/common/timestampValue';
import type { Membership } from '../../domain/conversation/conversation';
import { MAX_GROUP_MEMBER_COUNT } from '../../domain/conversation/conversationLimits';
import { isKeyBefore } from '../../domain/message/keyRanges';
import type { ServerMessage } from '../../domain/message/message';
import { countsAsUnread, isAfterMarker } from '../../domain/message/messageRules';
import { membershipSchema } from '../../domain/sync/documentSchemas';
import type { DocumentWrite, RemoteDocument, TimestampValue } from '../../types/backend';
import { commitFields } from '../jobs/documentWrites';
import { getCurrentMembership } from './chatTables';
import { countUnreadMessages, getLastServerMessage } from './history/chatSummary';
import type { MessagingContext } from './messagingContext';

/** Every member of a group writes a marker, so each waits longer for more messages. */
const MARKER_DELAY_MS = { direct: 300, group: 1_500 };
/** A marker that passes only the user's own messages has no visible effect, and the next one replaces it. */
const OWN_MESSAGE_DEFERRAL_MS = 24 * 60 * 60_000;

interface MarkerWrite extends DocumentWrite {
  /** A server time. Unlike a job's delay, it outlasts a restart. */
  deferredUntil?: number;
}

export interface ReadMarkers {
  startSync(): void;
  /** Moves the read marker forward to `message`. */
  markMessageRead(message: ServerMessage): void;
  /** Ends the deferral of a marker that turns out to pass another member's message. */
  recordStoredMessages(conversationId: string, messages: ServerMessage[]): void;
  /** Moves it to the newest message, and removes the unread mark. */
  markChatRead(conversationId: string): void;
  /** The ids of the other members who have read `message`. Needs a connection. */
  fetchReaderIds(message: ServerMessage): Promise<string[]>;
}

export const getMembersPath = (conversationId: string): string => `conversations/${conversationId}/members`;
export const decodeMemberships = (documents: RemoteDocument<object>[]): Membership[] =>
  documents.flatMap(({ value }) => membershipSchema.safeParse(value).data ?? []);

export function createReadMarkers({ core, tables }: MessagingContext): ReadMarkers {
  const jobs = core.jobs.registerHandler<MarkerWrite>({
    kind: 'moveReadMarker',
    isReady: ({ deferredUntil = 0 }) => deferredUntil <= core.clock.getServerTime(),
    runJobs: async ([write]) => (isSuperseded(write) ? undefined : commitFields(core.backend, write)),
  });
  const getMarkerPath = (conversationId: string): string => `${getMembersPath(conversationId)}/${core.userId}`;
  const enqueueWrite = (payload: MarkerWrite, delayMs?: number): void =>
    jobs.enqueueJob({ id: payload.path, orderingKey: payload.path, payload, delayMs });

  /** Another device has moved the marker further, so the rules would deny the write. */
  function isSuperseded({ path, fields }: MarkerWrite): boolean {
    const lastReadAt = tables.memberships.getRecord(path.split('/')[1]!)?.lastReadAt ?? 0;
    return lastReadAt > Number((fields.lastReadAt as TimestampValue).$timestamp);
  }

  function markMessageRead(message: ServerMessage): void {
    const { id, conversationId, serverAt, clientSequence } = message;
    const membership = getCurrentMembership(tables, conversationId);
    if (!membership || serverAt < membership.joinedAt || !isAfterMarker(message, membership)) return;
    const lastCountedMessage = tables.summaries.getRecord(conversationId)?.lastMessage;
    const isSummaryCurrent = lastCountedMessage && !isKeyBefore(lastCountedMessage, message);
    const isOwnOnly =
      message.senderId === core.userId && isSummaryCurrent && countUnreadMessages(tables, conversationId) === 0;
    const marker = { lastReadMessageId: id, lastReadAt: serverAt, lastReadSequence: clientSequence };
    void tables.memberships.putRecords([{ ...membership, ...marker }]);
    const path = getMarkerPath(conversationId);
    const queuedWrite = jobs.getRecord(path)?.payload;
    const deferralEnd = queuedWrite ? queuedWrite.deferredUntil : core.clock.getServerTime() + OWN_MESSAGE_DEFERRAL_MS;
    const fields = { ...marker, lastReadAt: toTimestampValue(serverAt) };
    enqueueWrite(
      { path, fields, deferredUntil: isOwnOnly ? deferralEnd : undefined },
      MARKER_DELAY_MS[membership.conversationKind],
    );
  }

  /** The app may be suspended before a delay ends. */
  function flushMarkers(): void {
    jobs.listRecords().forEach(({ id }) => jobs.endDelay(id));
  }

  return {
    markMessageRead,
    startSync: () =>
      core.addCleanup(core.adapters.deviceStatus.subscribe(({ isFocused }) => isFocused || flushMarkers())),
    recordStoredMessages(conversationId, messages) {
      const membership = getCurrentMembership(tables, conversationId);
      const queuedWrite = jobs.getRecord(getMarkerPath(conversationId))?.payload;
      if (!membership || !queuedWrite?.deferredUntil) return;
      if (messages.some((message) => countsAsUnread(message, core.userId) && !isAfterMarker(message, membership)))
        enqueueWrite({ ...queuedWrite, deferredUntil: undefined });
    },
    markChatRead(conversationId) {
      const message = getLastServerMessage(tables, conversationId);
      if (message) markMessageRead(message);
      if (tables.conversationStates.getRecord(conversationId)?.isMarkedUnread)
        tables.conversationStates.writeFields(conversationId, { isMarkedUnread: false });
    },
    async fetchReaderIds(message) {
      const { conversationId, senderId, serverAt } = message;
      const documents = await core.backend.getDocuments<object>({
        path: getMembersPath(conversationId),
        filters: [['lastReadAt', '>=', toTimestampValue(serverAt)]],
        order: { fields: ['lastReadAt'], direction: 'desc' },
        limit: MAX_GROUP_MEMBER_COUNT,
      });
      return decodeMemberships(documents)
        .filter(
          (member) => member.userId !== senderId && member.joinedAt <= serverAt && !isAfterMarker(message, member),
        )
        .map(({ userId }) => userId);
    },
  };
}
