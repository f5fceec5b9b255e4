// The user's own read marker, and the other members' markers that determine the "read" state.
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { toTimestampValue } from '../../domain/common/timestampValue';
import type { Membership } from '../../domain/conversation/conversation';
import { MAX_GROUP_MEMBER_COUNT } from '../../domain/conversation/conversationLimits';
import { addRange, getMarkerKey, isKeyBefore, MIN_KEY, toTimeKey } from '../../domain/message/keyRanges';
import type { ServerMessage } from '../../domain/message/message';
import { countsAsUnread, isAfterMarker } from '../../domain/message/messageRules';
import { membershipSchema } from '../../domain/sync/documentSchemas';
import type { RemoteDocument, Unsubscribe } from '../../types/backend';
import { createDocumentWrites } from '../jobs/documentWrites';
import { getCurrentMembership, getReadablePeriods } from './chatTables';
import { countUnreadMessages, getLastServerMessage } from './history/chatSummary';
import type { MessagingContext } from './messagingContext';

/** Every device with the chat open reads each marker write, so those of a group wait longer for more messages. */
const MARKER_DELAY_MS = { direct: 300, group: 1_500 };
/** A marker that passes only the user's own messages changes nothing that anyone sees. */
const OWN_MESSAGE_MARKER_DELAY_MS = 10 * 60_000;
/** Keeps the listener's set-up out of the frame that opens the chat. */
const SUBSCRIPTION_DELAY_MS = 150;

export interface ReadMarkers {
  /** Moves the read marker forward to `message`. */
  markMessageRead(message: ServerMessage): void;
  /** Ends the long delay of a marker that turns out to pass another member's message. */
  recordStoredMessages(conversationId: string, messages: ServerMessage[]): void;
  /** Moves it to the newest message, and removes the unread mark. */
  markChatRead(conversationId: string): void;
  /** Keeps the chat's read ranges current. */
  subscribeToPeerMarkers(conversationId: string): Unsubscribe;
  /** The ids of the other members who have read `message`. Needs a connection. */
  fetchReaderIds(message: ServerMessage): Promise<string[]>;
}

const getMembersPath = (conversationId: string): string => `conversations/${conversationId}/members`;
const decodeMemberships = (documents: RemoteDocument<object>[]): Membership[] =>
  documents.flatMap(({ value }) => membershipSchema.safeParse(value).data ?? []);

export function createReadMarkers({ core, tables }: MessagingContext): ReadMarkers {
  const markerWrites = createDocumentWrites(core.jobs, core.backend, { kind: 'moveReadMarker' });
  const getMarkerPath = (conversationId: string): string => `${getMembersPath(conversationId)}/${core.userId}`;

  /** A member's marker says nothing about the messages from before they joined. */
  function storeReadRange(member: Membership): void {
    const { conversationId: id, conversationKind, joinedAt } = member;
    const range = { start: conversationKind === 'group' ? toTimeKey(joinedAt) : MIN_KEY, end: getMarkerKey(member) };
    if (member.userId === core.userId || !isKeyBefore(range.start, range.end)) return;
    const storedRanges = tables.readRanges.getRecord(id)?.ranges ?? [];
    const ranges = addRange(storedRanges, range);
    if (!isEqual(ranges, storedRanges)) void tables.readRanges.putRecords([{ id, ranges }]);
  }

  /** One of the two newest markers is another member's, whatever the size of the group. */
  function subscribeToNewestMarkers(conversationId: string, joinedBefore: number): Unsubscribe {
    const isBounded = joinedBefore < Infinity;
    return core.backend.subscribeToQuery<object>(
      {
        path: getMembersPath(conversationId),
        filters: isBounded ? [['joinedAt', '<', toTimestampValue(joinedBefore)]] : [],
        order: { fields: ['lastReadAt', 'lastReadSequence', ...(isBounded ? ['joinedAt'] : [])], direction: 'desc' },
        limit: 2,
      },
      ({ changedDocuments }) => decodeMemberships(changedDocuments).forEach(storeReadRange),
    );
  }

  /** Before each read range, only members who joined earlier can have read the user's messages. */
  function listJoinBounds(conversationId: string): number[] {
    const [firstPeriod] = getReadablePeriods(tables, conversationId);
    if (!firstPeriod || !getCurrentMembership(tables, conversationId)) return [];
    const rangeStarts = tables.readRanges.getRecord(conversationId)?.ranges.map(({ start }) => start.serverAt) ?? [];
    return [Infinity, ...rangeStarts.filter((time) => time > firstPeriod.range.start.serverAt)];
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
    markerWrites.enqueueWrite(
      getMarkerPath(conversationId),
      { ...marker, lastReadAt: toTimestampValue(serverAt) },
      isOwnOnly ? OWN_MESSAGE_MARKER_DELAY_MS : MARKER_DELAY_MS[membership.conversationKind],
    );
  }

  return {
    markMessageRead,
    recordStoredMessages(conversationId, messages) {
      const membership = getCurrentMembership(tables, conversationId);
      const path = getMarkerPath(conversationId);
      if (!membership || !markerWrites.getPendingFields(path)) return;
      if (messages.some((message) => countsAsUnread(message, core.userId) && !isAfterMarker(message, membership)))
        markerWrites.enqueueWrite(path, {}, MARKER_DELAY_MS[membership.conversationKind]);
    },
    markChatRead(conversationId) {
      const message = getLastServerMessage(tables, conversationId);
      if (message) markMessageRead(message);
      if (tables.conversationStates.getRecord(conversationId)?.isMarkedUnread)
        tables.conversationStates.writeFields(conversationId, { isMarkedUnread: false });
    },
    subscribeToPeerMarkers(conversationId) {
      const listeners = new Map<number, Unsubscribe>();
      let subscriptions: Unsubscribe[] = [];
      function setListeners(joinBounds: number[]): void {
        for (const [bound, unsubscribe] of listeners)
          if (!joinBounds.includes(bound) && listeners.delete(bound)) unsubscribe();
        for (const bound of joinBounds)
          if (!listeners.has(bound)) listeners.set(bound, subscribeToNewestMarkers(conversationId, bound));
      }
      const reconcileListeners = (): void => setListeners(core.signal.aborted ? [] : listJoinBounds(conversationId));
      const timer = setTimeout(() => {
        const sources = [tables.readRanges, tables.memberships, tables.conversationStates];
        subscriptions = sources.map((source) => source.subscribe(reconcileListeners));
        reconcileListeners();
      }, SUBSCRIPTION_DELAY_MS);
      return () => {
        clearTimeout(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
        setListeners([]);
      };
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
