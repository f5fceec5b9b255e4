// What must hold once every fault has ended.
import { database, readDocument } from '../support/accounts';
import { compareMessages } from '../../src/domain/message/messageRules';
import { decodeDocument } from '../../src/utils/timestamps';
import { waitUntil } from '../support/waitUntil';
import { repairStorage } from './operations';
import type { Participant, Simulation } from './simulation';

const CONVERGENCE_TIMEOUT_MS = 90_000;
const waitForConvergence = (assertCondition) => waitUntil(assertCondition, CONVERGENCE_TIMEOUT_MS);
const getOutbox = ({ device }: Participant) => device.client.messaging.tables.outbox;
const describeMessages = (messages) => messages.map(({ id, state, body }) => `${id} ${state} ${body}`);

async function readServerMessages(conversationId: string) {
  return (await database.collection(`conversations/${conversationId}/messages`).get()).docs
    .map(decodeDocument)
    .sort(compareMessages);
}

function checkDelivery(simulation: Simulation, participant: Participant, conversationId: string, serverMessages) {
  const serverIds = serverMessages.map(({ id }) => id);
  const sentMessages = simulation.sentMessages.filter(
    (sent) => sent.participant === participant && sent.conversationId === conversationId,
  );
  const isShownAsRejected = (id) =>
    conversationId === simulation.groupId && getOutbox(participant).getRecord(id)?.failure === 'rejected';
  const lostTokens = sentMessages
    .filter(
      ({ id, token }) => !serverIds.includes(id) && !isShownAsRejected(id) && !simulation.optionalTokens.has(token),
    )
    .map(({ token }) => token);
  expect({ lostTokens }).toEqual({ lostTokens: [] });

  const serverTokens = serverMessages.map(({ body }) => body);
  const sentTokens = sentMessages.map(({ token }) => token);
  expect(serverTokens.filter((token) => sentTokens.includes(token))).toEqual(
    sentTokens.filter((token) => serverTokens.includes(token)),
  );
}

async function checkReplica(
  simulation: Simulation,
  { account, device }: Participant,
  conversationId: string,
  serverMessages,
) {
  const membership = await readDocument(`conversations/${conversationId}/members/${account.id}`);
  await waitForConvergence(() => expect(device.getChat(conversationId).isMember).toBe(membership !== null));
  if (!membership) return;
  const isSinceJoining = ({ serverAt }) => serverAt >= membership.joinedAt;
  const expectedMessages = serverMessages.filter(isSinceJoining);
  const unreadMessages = expectedMessages
    .slice(expectedMessages.findIndex(({ id }) => id === membership.lastReadMessageId) + 1)
    .filter(({ senderId, body }) => senderId !== account.id && body);
  const recalledIds = serverMessages.filter(({ state }) => state === 'recalled').map(({ id }) => id);
  const recalledTokens = simulation.sentMessages.filter(({ id }) => recalledIds.includes(id)).map(({ token }) => token);

  // These two hold without opening the chat.
  await waitForConvergence(() => expect(device.getChat(conversationId).unreadCount).toBe(unreadMessages.length));
  await waitForConvergence(() => {
    const rows = device.adapters.keyValueStore.dumpRows();
    expect({ recalledTokens: recalledTokens.filter((token) => rows.includes(token)) }).toEqual({ recalledTokens: [] });
  });
  const getMessages = device.openConversation(conversationId);
  await waitForConvergence(async () => {
    await device.client.messaging.getHistory(conversationId).loadOlderMessages();
    expect(describeMessages(getMessages().filter(isSinceJoining))).toEqual(describeMessages(expectedMessages));
  });
}

async function checkNotes(simulation: Simulation, { account, device }: Participant) {
  const serverNotes = await database.collection('favorites').where('ownerId', '==', account.id).get();
  const expectedBodies = serverNotes.docs.map((note) => note.get('bodyMarkdown')).sort();
  await waitForConvergence(() =>
    expect(
      device.client.favorites
        .listFavorites()
        .map(({ bodyMarkdown }) => bodyMarkdown)
        .sort(),
    ).toEqual(expectedBodies),
  );
  const lostEdits = simulation.noteEdits.filter(
    ({ userId, token }) =>
      userId === account.id && !simulation.optionalTokens.has(token) && !expectedBodies.join().includes(token),
  );
  expect({ lostEdits }).toEqual({ lostEdits: [] });
}

export async function checkInvariants(simulation: Simulation) {
  const { participants } = simulation;
  for (const participant of participants) {
    await repairStorage(participant);
    participant.device.setOnline(true);
  }
  for (const participant of participants) {
    const { favorites, storage } = participant.device.client;
    await waitForConvergence(async () => {
      expect(
        getOutbox(participant)
          .listRecords()
          .filter(({ state, failure }) => state === 'sending' || failure === 'timeout'),
      ).toEqual([]);
      expect(favorites.tables.edits.listRecords()).toEqual([]);
      expect(await storage.readRows('queuedWrites/')).toEqual(new Map());
    });
  }
  for (const participant of participants) {
    for (const conversationId of participant.conversationIds) {
      const serverMessages = await readServerMessages(conversationId);
      checkDelivery(simulation, participant, conversationId, serverMessages);
      await checkReplica(simulation, participant, conversationId, serverMessages);
    }
    await checkNotes(simulation, participant);
  }
}
