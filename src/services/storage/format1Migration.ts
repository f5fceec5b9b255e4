// Converts an account's rows from format 1. Each step is one transaction and can be repeated after an interruption.
import type { FavoriteEdit } from '../../domain/favorite/favorite';
import type { Conversation, ConversationState, Membership, ReadMarker } from '../../domain/conversation/conversation';
import { getMarkerKey, MIN_KEY } from '../../domain/message/keyRanges';
import type { MessageOrderKey, OutgoingMessage, SendFailure } from '../../domain/message/message';
import { decodeMessage } from '../../domain/message/messageDecoder';
import { getRecordId } from '../../domain/sync/syncedCollections';
import type { DocumentWrite } from '../../types/backend';
import type { Job, JobState } from '../jobs/job';
import {
  buildPageRows,
  getIndexKey,
  getPageKeyPrefix,
  listStoredConversationIds,
  type ChatIndex,
} from '../messaging/history/pageRows';
import type { PendingReaction } from '../messaging/pendingReactions';
import type { AccountStorage, RowChange } from './accountStorage';
import { createRecordTable, getCheckpointKey } from './recordTable';

type Format1OutboxMessage = OutgoingMessage & {
  state: 'sending' | 'sent' | 'failed';
  serverAt: null;
  failure?: SendFailure;
  isAwaitingReadBack?: boolean;
};

interface Format1Index extends Pick<ChatIndex, 'pages'> {
  checkpoint: number | null;
  olderCursor: MessageOrderKey | null;
}

/** Removes the table's format 1 rows in the transaction of the writes that `storeRecords` starts. */
async function moveRows<T>(
  storage: AccountStorage,
  name: string,
  isRestorable: boolean,
  storeRecords: (records: T[]) => unknown,
): Promise<void> {
  const rows = [...(await storage.readRows(`${name}/`))].filter(([key]) => !key.startsWith(`${name}/#`));
  const records = rows.flatMap(([key, json]) => {
    const record = storage.parseRow<T>(key, json);
    if (!record && isRestorable) void storage.writeValue(getCheckpointKey(name), null);
    if (!record && !isRestorable) storage.quarantineRow(key, json);
    return record ?? [];
  });
  storeRecords(records as T[]);
  await storage.writeRows(rows.map(([key]) => [key, null]));
}

async function moveToBuckets<T extends { id: string }>(
  storage: AccountStorage,
  name: string,
  {
    getKey = getRecordId,
    convertRecord = (record) => record,
  }: { getKey?(record: T): string; convertRecord?(record: T): T } = {},
): Promise<(key: string) => T | undefined> {
  const table = createRecordTable<T>(storage, { name, getKey, isRestorable: true, isBucketed: true });
  await table.loadRecords();
  await moveRows<T>(storage, name, true, (records) =>
    table.putRecords(records.filter((record) => !table.getRecord(getKey(record))).map(convertRecord)),
  );
  return table.getRecord;
}

function moveToJobs<T>(
  storage: AccountStorage,
  name: string,
  toJob: (record: T) => Pick<Job<unknown>, 'id' | 'orderingKey' | 'payload'> & Partial<Job<unknown>> & { kind: string },
): Promise<void> {
  const toRow = ({ kind, ...job }: ReturnType<typeof toJob>): RowChange => [
    `jobs/${kind}/${job.id}`,
    { sequence: 0, state: 'queued', ...job },
  ];
  return moveRows<T>(storage, name, false, (records) => storage.writeRows(records.map(toJob).map(toRow)));
}

async function migrateQueues(storage: AccountStorage): Promise<void> {
  await moveToJobs<Format1OutboxMessage>(storage, 'outbox', (record) => {
    const { state, serverAt, failure, isAwaitingReadBack, ...message } = record;
    // Later messages have passed a failed one, possibly long ago, so it still waits for Retry.
    const states: Record<typeof state, JobState> = {
      sending: isAwaitingReadBack ? 'rejected' : 'queued',
      sent: 'acknowledged',
      failed: 'rejected',
    };
    const { id, conversationId: orderingKey, clientSequence: sequence } = message;
    return { kind: 'sendMessage', id, orderingKey, sequence, state: states[state], payload: { message, failure } };
  });
  await moveToJobs<DocumentWrite>(storage, 'queuedWrites', (payload) => {
    const kind = payload.path.includes('/members/') ? 'moveReadMarker' : 'writeFields';
    return { kind, id: payload.path, orderingKey: payload.path, payload };
  });
  await moveToJobs<PendingReaction & { isAcknowledged?: boolean }>(storage, 'pendingReactions', (record) => {
    const { isAcknowledged, ...payload } = record;
    const state = isAcknowledged ? 'acknowledged' : 'queued';
    return { kind: 'setReaction', id: payload.id, orderingKey: `reactions/${payload.id}`, state, payload };
  });
  await moveToJobs<FavoriteEdit>(storage, 'favoriteEdits', (payload) => {
    return { kind: 'saveFavorite', id: payload.id, orderingKey: `favorites/${payload.id}`, payload };
  });
}

async function migrateHistory(storage: AccountStorage, conversationId: string, joinedAt?: number): Promise<void> {
  const format1Index = await storage.readValue<Format1Index>(getIndexKey(conversationId));
  if (format1Index && 'gaps' in format1Index) return;
  for (const [key, json] of await storage.readRows(getPageKeyPrefix(conversationId))) {
    const documents = storage.parseRow<object[]>(key, json);
    if (documents?.length) await storage.writeRows(buildPageRows(key, documents.map(decodeMessage)));
  }
  if (!format1Index) return;
  const { pages, checkpoint, olderCursor } = format1Index;
  await storage.writeValue(getIndexKey(conversationId), {
    pages,
    gaps: olderCursor ? [{ start: MIN_KEY, end: olderCursor }] : [],
    checkpoints: checkpoint === null || joinedAt === undefined ? {} : { [joinedAt]: checkpoint },
  } satisfies ChatIndex);
}

export async function migrateFromFormat1(storage: AccountStorage): Promise<void> {
  await migrateQueues(storage);
  const convertRecord = (record: Conversation): Conversation => ({
    ...record,
    lastMessage: record.lastMessage && decodeMessage(record.lastMessage),
  });
  const getConversation = await moveToBuckets(storage, 'conversations', { convertRecord });
  const getMembership = await moveToBuckets<Membership & { id: string }>(storage, 'memberships', {
    getKey: ({ conversationId }) => conversationId,
  });
  const getState = await moveToBuckets<ConversationState>(storage, 'conversationStates');
  await moveToBuckets(storage, 'summaries', { convertRecord });
  await moveToBuckets(storage, 'hiddenMessages');
  await moveToBuckets(storage, 'contactLinks');

  const readRanges = createRecordTable<{ id: string }>(storage, {
    name: 'readRanges',
    getKey: getRecordId,
    isBucketed: true,
  });
  await readRanges.loadRecords();
  await moveRows<ReadMarker & { id: string }>(storage, 'peerReadMarkers', true, (markers) =>
    readRanges.putRecords(
      markers
        // In a group, the marker may be that of a member who joined later. A current member fetches the markers again.
        .filter(({ id }) => getConversation(id)?.kind === 'direct' || getState(id)?.removedAt)
        .map((marker) => ({ id: marker.id, ranges: [{ start: MIN_KEY, end: getMarkerKey(marker) }] })),
    ),
  );
  for (const conversationId of listStoredConversationIds(await storage.listKeys()))
    await migrateHistory(storage, conversationId, getMembership(conversationId)?.joinedAt);
  await storage.writeValue('chatListSnapshot', null);
}
