// Serves the messages of a user's ended membership periods. Rules could neither loop over the periods nor omit the
// reactions that were added after the user left.
import { pick, pickBy } from 'es-toolkit/object';
import { AppError } from '../../../src/domain/common/errors';
import type { ConversationState, Roster } from '../../../src/domain/conversation/conversation';
import type { FormerMessages, MessageSelection } from '../../../src/domain/conversation/historyCallables';
import { getPeriodRange, listMembershipPeriods } from '../../../src/domain/conversation/membershipPeriods';
import { intersectRanges, isInRange, type KeyRange } from '../../../src/domain/message/keyRanges';
import type { ReactionsByUser, ServerEnvelope, SystemEvent } from '../../../src/domain/message/message';
import { buildPageQuery } from '../../../src/domain/message/messageQueries';
import { getMessagesPath } from '../../../src/domain/message/messageRules';
import { decodeDocument } from '../../../src/utils/timestamps';
import { database, readDocument } from '../common/database';
import { toAdminQuery } from '../common/queries';

/** The client decodes the rest, so an unknown kind passes through. */
type MessageDocument = ServerEnvelope & { reactions?: ReactionsByUser; systemEvent?: SystemEvent };

async function selectDocuments(
  conversationId: string,
  selection: MessageSelection,
  ranges: KeyRange[],
): Promise<(MessageDocument | null)[]> {
  if ('messageId' in selection)
    return [await readDocument(`${getMessagesPath(conversationId)}/${selection.messageId}`)];
  const [range] = ranges.flatMap((periodRange) => intersectRanges(periodRange, selection.range) ?? []);
  if (!range) throw new AppError('groups.errors.notMember', `range is outside the periods in ${conversationId}`);
  const { docs } = await toAdminQuery(buildPageQuery(conversationId, { ...selection, range })).get();
  return docs.map((snapshot) => decodeDocument<MessageDocument>(snapshot));
}

async function omitLaterReactions(document: MessageDocument, leftAt: number): Promise<MessageDocument> {
  if (!document.reactions || document.serverUpdatedAt <= leftAt) return document;
  const { docs } = await database
    .collection(`${getMessagesPath(document.conversationId)}/${document.id}/reactions`)
    .get();
  const earlierIds = docs
    .filter((snapshot) => snapshot.get('serverUpdatedAt').toMillis() <= leftAt)
    .map(({ id }) => id);
  const { reactions, ...fields } = document;
  const earlierReactions = pickBy(reactions, (_, userId) => earlierIds.includes(userId)) as ReactionsByUser;
  return Object.keys(earlierReactions).length > 0 ? { ...fields, reactions: earlierReactions } : fields;
}

export async function readPastPeriodMessages(
  userId: string,
  conversationId: string,
  selection: MessageSelection,
): Promise<FormerMessages> {
  const state = await readDocument<ConversationState>(`users/${userId}/conversationStates/${conversationId}`);
  const ranges = listMembershipPeriods(state).map(getPeriodRange);
  const [candidates, roster] = await Promise.all([
    selectDocuments(conversationId, selection, ranges),
    readDocument<Roster>(`conversations/${conversationId}/rosters/current`),
  ]);
  const documents = await Promise.all(
    candidates
      .filter((document) => document !== null)
      .filter((document) => ranges.some((range) => isInRange(document, range)))
      .map((document) => omitLaterReactions(document, state?.removedAt ?? Infinity)),
  );
  const userIds = documents.flatMap(({ senderId, systemEvent, reactions = {} }) => [
    senderId,
    ...(systemEvent?.targetIds ?? []),
    ...Object.keys(reactions),
  ]);
  return { documents, profiles: pick(roster?.profiles ?? {}, userIds) };
}
