// Follows the other members' read markers, while they can turn one of a window's messages from "sent" to "read".
import { throttle } from 'es-toolkit/function/throttle';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { toTimestampValue } from '../../domain/common/timestampValue';
import type { Membership } from '../../domain/conversation/conversation';
import { addRange, getMarkerKey, isKeyBefore, MIN_KEY, toTimeKey } from '../../domain/message/keyRanges';
import type { Message } from '../../domain/message/message';
import { hasUserContent } from '../../domain/message/messageRules';
import type { MessageWindow } from '../../domain/message/messageWindow';
import type { QueryFilter, QuerySpec, Unsubscribe } from '../../types/backend';
import { getCurrentMembership } from './chatTables';
import type { MessagingContext } from './messagingContext';
import { decodeMemberships, getMembersPath } from './readMarkers';

/** Keeps a listener's set-up out of the frame that opens the chat or shows a message. */
const RECONCILE_DELAY_MS = 150;

/** A member's marker does not apply to the messages from before they joined. */
function storeReadRange({ core, tables }: MessagingContext, member: Membership): void {
  const { conversationId: id, conversationKind, joinedAt } = member;
  const range = { start: conversationKind === 'group' ? toTimeKey(joinedAt) : MIN_KEY, end: getMarkerKey(member) };
  if (member.userId === core.userId || !isKeyBefore(range.start, range.end)) return;
  const storedRanges = tables.readRanges.getRecord(id)?.ranges ?? [];
  const ranges = addRange(storedRanges, range);
  if (!isEqual(ranges, storedRanges)) void tables.readRanges.putRecords([{ id, ranges }]);
}

/** One of the two newest markers is another member's, whatever the size of the group. */
function buildMarkerQuery(conversationId: string, minReadTime: number, joinedBefore?: number): QuerySpec {
  const filters: QueryFilter[] = [['lastReadAt', '>=', toTimestampValue(minReadTime)]];
  const fields = ['lastReadAt', 'lastReadSequence'];
  if (joinedBefore !== undefined) {
    filters.push(['joinedAt', '<', toTimestampValue(joinedBefore)]);
    fields.push('joinedAt');
  }
  return { path: getMembersPath(conversationId), filters, order: { fields, direction: 'desc' }, limit: 2 };
}

/** One for each gap in the read ranges that has a message of the user's. */
function listMarkerQueries(
  { core, tables }: MessagingContext,
  conversationId: string,
  messages: Message[],
): QuerySpec[] {
  if (!core.adapters.deviceStatus.getState().isForeground || !getCurrentMembership(tables, conversationId)) return [];
  const ranges = tables.readRanges.getRecord(conversationId)?.ranges ?? [];
  const queries = new Map<number | undefined, QuerySpec>();
  for (const message of messages) {
    if (message.senderId !== core.userId || message.serverAt === null || !hasUserContent(message)) continue;
    const nextRange = ranges.find(({ end }) => isKeyBefore(message, end));
    // Before a read range, only members who joined earlier can have read the message.
    const joinedBefore = nextRange?.start.serverAt;
    if ((!nextRange || isKeyBefore(message, nextRange.start)) && !queries.has(joinedBefore))
      queries.set(joinedBefore, buildMarkerQuery(conversationId, message.serverAt, joinedBefore));
  }
  return [...queries.values()];
}

/** Returns a window that keeps the chat's read ranges current while it has subscribers. */
export function followPeerMarkers(
  context: MessagingContext,
  conversationId: string,
  messageWindow: MessageWindow,
): MessageWindow {
  const { core, tables } = context;
  /** By the query's JSON. */
  const listeners = new Map<string, Unsubscribe>();
  const scheduleReconcile = throttle(reconcileListeners, RECONCILE_DELAY_MS, { edges: ['trailing'] });
  let subscriberCount = 0;

  const attachListener = (query: QuerySpec): Unsubscribe =>
    core.backend.subscribeToQuery<object>(query, ({ changedDocuments }) =>
      decodeMemberships(changedDocuments).forEach((member) => storeReadRange(context, member)),
    );

  function reconcileListeners(): void {
    scheduleReconcile.cancel();
    const messages = subscriberCount > 0 && !core.signal.aborted ? messageWindow.getState().messages : [];
    const queries = new Map(
      listMarkerQueries(context, conversationId, messages).map((query) => [JSON.stringify(query), query]),
    );
    for (const [key, unsubscribe] of listeners) if (!queries.has(key) && listeners.delete(key)) unsubscribe();
    for (const [key, query] of queries) if (!listeners.has(key)) listeners.set(key, attachListener(query));
  }

  return {
    ...messageWindow,
    subscribe(listener) {
      const sources = [messageWindow, core.adapters.deviceStatus, tables.memberships, tables.conversationStates];
      const subscriptions = [
        messageWindow.subscribe(listener),
        ...sources.map((source) => source.subscribe(scheduleReconcile)),
      ];
      subscriberCount++;
      scheduleReconcile();
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        if (--subscriberCount === 0) reconcileListeners();
      };
    },
  };
}
