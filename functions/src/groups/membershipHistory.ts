// Records each user's ended membership periods in their conversation state.
import { limitAsync } from 'es-toolkit/promise';
import {
  FieldValue,
  GrpcStatus,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Conversation, Membership, Roster } from '../../../src/domain/conversation/conversation';
import { derivePastPeriods } from '../../../src/domain/conversation/membershipPeriods';
import { decodeMessage } from '../../../src/domain/message/messageDecoder';
import { RECALL_WINDOW_MS } from '../../../src/domain/message/messageLimits';
import { compareMessages, getMessagesPath } from '../../../src/domain/message/messageRules';
import { decodeDocument } from '../../../src/utils/timestamps';
import { database, readDocument, SERVER_TIME } from '../common/database';

const MAX_CONCURRENT_UPDATES = 25;
/** The factor covers a recall that was requested within the window and commits after it. */
const DEPARTURE_RETENTION_MS = 2 * RECALL_WINDOW_MS;

export function getStateReference(userId: string, conversationId: string): DocumentReference {
  return database.doc(`users/${userId}/conversationStates/${conversationId}`);
}

export function updateState(
  transaction: Transaction,
  userId: string,
  conversationId: string,
  fields: DocumentData,
): void {
  transaction.set(
    getStateReference(userId, conversationId),
    { ...fields, serverUpdatedAt: SERVER_TIME },
    { merge: true },
  );
}

/** Returns the fields that the group's document must get. */
export function recordDeparture(
  transaction: Transaction,
  group: Conversation,
  { userId, joinedAt }: Membership,
): DocumentData {
  updateState(transaction, userId, group.id, {
    removedAt: SERVER_TIME,
    title: group.title,
    pastPeriods: { [joinedAt]: SERVER_TIME },
    historyRevision: FieldValue.increment(1),
    isGroupRemoved: group.memberIds.length === 1 || undefined,
  });
  const recentEntries = Object.entries(group.recentDepartures ?? {})
    .filter(([, leftAt]) => Date.now() - leftAt < DEPARTURE_RETENTION_MS)
    .map(([memberId, leftAt]) => [memberId, Timestamp.fromMillis(leftAt)]);
  return {
    lastDepartureAt: SERVER_TIME,
    recentDepartures: { ...Object.fromEntries(recentEntries), [userId]: SERVER_TIME },
  };
}

/** The system message of a departure has the time of `removedAt`, in every format. */
export async function wasRemovedByOwner(
  userId: string,
  conversationId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const reference = getStateReference(userId, conversationId);
  const removedAt: unknown = (await (transaction ? transaction.get(reference) : reference.get())).get('removedAt');
  if (!removedAt) return false;
  const { docs } = await database.collection(getMessagesPath(conversationId)).where('serverAt', '==', removedAt).get();
  return !docs.some((message) => message.get('systemEvent.type') === 'left' && message.get('senderId') === userId);
}

/** Skips a user without a state document, who has deleted their account. */
async function updateExistingStates(userIds: string[], conversationId: string, fields: DocumentData): Promise<void> {
  const updateExistingState = limitAsync(async (userId: string) => {
    await getStateReference(userId, conversationId)
      .update({ ...fields, serverUpdatedAt: SERVER_TIME })
      .catch((error: { code?: number }) => {
        if (error.code !== GrpcStatus.NOT_FOUND) throw error;
      });
  }, MAX_CONCURRENT_UPDATES);
  await Promise.all(userIds.map((userId) => updateExistingState(userId)));
}

/** A former member can no longer read the group's revision, so a recall reaches them through their own state. */
export async function propagateRecall(
  transaction: Transaction,
  { id, recentDepartures = {} }: Conversation,
  serverAt: number,
): Promise<void> {
  const references = Object.entries(recentDepartures).flatMap(([userId, leftAt]) =>
    leftAt >= serverAt ? getStateReference(userId, id) : [],
  );
  const states = references.length > 0 ? await transaction.getAll(...references) : [];
  for (const { ref, exists } of states)
    if (exists) transaction.update(ref, { historyRevision: FieldValue.increment(1), serverUpdatedAt: SERVER_TIME });
}

/** The roster lists everyone who was ever a member. */
export async function propagateGroupRemoval(conversationId: string): Promise<void> {
  const roster = await readDocument<Roster>(`conversations/${conversationId}/rosters/current`);
  await updateExistingStates(Object.keys(roster?.profiles ?? {}), conversationId, { isGroupRemoved: true });
}

/** Format 1 stored no periods. The group's system messages still have them. */
export async function restorePeriods(userId: string, conversationId: string): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const state = await transaction.get(getStateReference(userId, conversationId));
    // Only a function sets `removedAt`, so the field proves that the user is or was a member.
    if (state.get('removedAt') === undefined || state.get('hasAllPeriods')) return;
    if (!(await readDocument(`conversations/${conversationId}`)))
      return updateState(transaction, userId, conversationId, { hasAllPeriods: true, isGroupRemoved: true });
    const { docs } = await database.collection(getMessagesPath(conversationId)).where('kind', '==', 'system').get();
    const messages = docs.map((snapshot) => decodeMessage(decodeDocument<object>(snapshot)!)).sort(compareMessages);
    const { pastPeriods = {}, title } = derivePastPeriods(
      userId,
      messages.filter((message) => message.kind === 'system'),
    );
    const hasPastPeriod = Object.keys(pastPeriods).length > 0;
    updateState(transaction, userId, conversationId, {
      hasAllPeriods: true,
      ...(hasPastPeriod && { pastPeriods, title, historyRevision: FieldValue.increment(1) }),
    });
  });
}
