// Reads one chat's messages from the server: from Firestore in the current period, and through a function otherwise.
import { isPermissionDenied } from '../../../domain/common/errors';
import { readFormerMessagesContract, type MessageSelection } from '../../../domain/conversation/historyCallables';
import type { MembershipPeriod } from '../../../domain/conversation/membershipPeriods';
import { getNextKey, isInRange, type KeyRange } from '../../../domain/message/keyRanges';
import type { ServerMessage } from '../../../domain/message/message';
import { decodeMessage } from '../../../domain/message/messageDecoder';
import { buildPageQuery, MAX_PAGE_LIMIT, type PageRequest } from '../../../domain/message/messageQueries';
import { compareMessages, getMessagesPath, getOrderKey } from '../../../domain/message/messageRules';
import { getReadablePeriods } from '../chatTables';
import type { MessagingContext } from '../messagingContext';

/** Every message of `range`, oldest first. */
export interface MessageSlice {
  messages: ServerMessage[];
  range: KeyRange;
}

export interface MessageSource {
  /** `request.range` must lie in `period`. The result's range is the part of it that the page covers, and is not empty. */
  fetchSlice(period: MembershipPeriod, request: PageRequest): Promise<MessageSlice>;
  /** Resolves to `null` if the message does not exist or is outside the user's periods. */
  fetchMessage(messageId: string): Promise<ServerMessage | null>;
}

export function createMessageSource(context: MessagingContext, conversationId: string): MessageSource {
  const { core, tables, outbox, edits } = context;

  async function fetchFormerDocuments(selection: MessageSelection): Promise<object[]> {
    const { documents, profiles } = await core.callFunction(readFormerMessagesContract, { conversationId, selection });
    const roster = tables.rosters.getRecord(conversationId) ?? { conversationId, revision: 0, profiles: {} };
    void tables.rosters.putRecords([{ ...roster, profiles: { ...roster.profiles, ...profiles } }]);
    return documents;
  }

  async function fetchSlice(period: MembershipPeriod, request: PageRequest): Promise<MessageSlice> {
    const { range, direction } = request;
    // The SDK omits a document while a write to it is pending, which would make a full page look like the last one.
    const pendingCount = outbox.listMessages(conversationId).length + edits.jobs.listRecords().length;
    const limit = Math.min(request.limit + pendingCount, MAX_PAGE_LIMIT);
    const documents =
      period.leftAt === null
        ? (await core.backend.getDocuments<object>(buildPageQuery(conversationId, { ...request, limit }))).map(
            ({ value }) => value,
          )
        : await fetchFormerDocuments({ ...request, limit });
    const page = documents.map(decodeMessage);
    const messages = page.filter((message) => isInRange(message, range)).sort(compareMessages);
    if (page.length < request.limit || (messages.length === 0 && limit === MAX_PAGE_LIMIT)) return { messages, range };
    // A cursor cannot express a clientSequence that is not a safe integer, so such messages can fill the page again.
    if (messages.length === 0) return fetchSlice(period, { ...request, limit: Math.min(2 * limit, MAX_PAGE_LIMIT) });
    const edge = direction === 'older' ? { start: getOrderKey(messages[0]!) } : { end: getNextKey(messages.at(-1)!) };
    return { messages, range: { ...range, ...edge } };
  }

  return {
    fetchSlice,
    async fetchMessage(messageId) {
      const document = await core.backend
        .getDocument<object>(`${getMessagesPath(conversationId)}/${messageId}`)
        .catch(async (error: unknown) => {
          if (!isPermissionDenied(error)) throw error;
          const hasPastPeriod = getReadablePeriods(tables, conversationId).some(({ leftAt }) => leftAt !== null);
          return hasPastPeriod ? (await fetchFormerDocuments({ messageId }))[0] : null;
        });
      return document ? decodeMessage(document) : null;
    },
  };
}
