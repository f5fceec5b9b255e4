// What must hold once every fault has ended.
import { database, readDocument } from '../support/accounts';
import { compareMessages } from '../../src/domain/message/messageRules';
import { decodeDocument } from '../../src/utils/timestamps';
import { waitUntil } from '../support/waitUntil';
import { checkEdits, dismissRejectedEdits, getOriginalBody } from './editOperations';
import { repairStorage, restoreNetwork } from './operations';
import type { Participant, Simulation } from './simulation';
import { derivePastPeriods } from '../../src/domain/conversation/membershipPeriods';
import { checkSharedNote } from './sharedNoteOperations';
import { maxBy } from 'es-toolkit/array';
import { refreshPreview } from '../../functions/src/messaging/conversationPreview';
import { refreshChatNotes } from '../../functions/src/sharedNotes/noteLifecycle';

const CONVERGENCE_TIMEOUT_MS = 90_000;
const waitForConvergence = (assertCondition) => waitUntil(assertCondition, CONVERGENCE_TIMEOUT_MS);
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
  const acceptedFailures = conversationId === simulation.groupId ? ['upload', 'rejected'] : ['upload'];
  const isShownAsRejected = (id) =>
    participant.device
      .listUnsentMessages()
      .some((message) => message.id === id && acceptedFailures.includes(message.failure));
  const lostTokens = sentMessages
    .filter(
      ({ id, token }) => !serverIds.includes(id) && !isShownAsRejected(id) && !simulation.optionalTokens.has(token),
    )
    .map(({ token }) => token);
  expect({ lostTokens }).toEqual({ lostTokens: [] });

  const serverTokens = serverMessages.map(({ body }) => getOriginalBody(body));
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
  const readMembership = () => readDocument(`conversations/${conversationId}/members/${account.id}`);
  const membership = await readMembership();
  await waitForConvergence(() => expect(device.getChat(conversationId).isMember).toBe(membership !== null));
  // Derived from the system messages, so it does not depend on the periods that the server has recorded.
  const { pastPeriods } = derivePastPeriods(
    account.id,
    serverMessages.filter(({ kind }) => kind === 'system'),
  );
  const periods = [...Object.entries(pastPeriods), ...(membership ? [[membership.joinedAt, Infinity]] : [])];
  const expectedMessages = serverMessages.filter(({ serverAt }) =>
    periods.some(([joinedAt, leftAt]) => serverAt >= joinedAt && serverAt <= leftAt),
  );
  const listUnread = (lastReadMessageId) =>
    expectedMessages
      .slice(expectedMessages.findIndex(({ id }) => id === lastReadMessageId) + 1)
      .filter(
        ({ senderId, serverAt, body, attachment }) =>
          senderId !== account.id && serverAt >= membership?.joinedAt && (body || attachment),
      );
  const recalledIds = serverMessages.filter(({ state }) => state === 'recalled').map(({ id }) => id);
  const recalledTokens = simulation.sentMessages.filter(({ id }) => recalledIds.includes(id)).map(({ token }) => token);

  // These two hold without opening the chat.
  await waitForConvergence(async () =>
    expect(device.getChat(conversationId).unreadCount).toBe(
      listUnread((await readMembership())?.lastReadMessageId).length,
    ),
  );
  await waitForConvergence(() => {
    const rows = device.adapters.keyValueStore.dumpRows();
    expect({ recalledTokens: recalledTokens.filter((token) => rows.includes(token)) }).toEqual({ recalledTokens: [] });
  });
  // A write that races its sender's departure can commit just after it. The sending device still shows it.
  const isExpected = ({ id, senderId }) =>
    senderId !== account.id || expectedMessages.some((message) => message.id === id);
  device.openWindow(conversationId);
  await waitForConvergence(async () =>
    expect(describeMessages((await device.scrollThroughHistory(conversationId)).filter(isExpected))).toEqual(
      describeMessages(expectedMessages),
    ),
  );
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

/** Production retries a trigger that fails, and the emulator does not. After one that succeeded, these change nothing. */
async function repeatTriggers({ participants, groupId }: Simulation) {
  for (const conversationId of new Set(participants.flatMap(({ conversationIds }) => conversationIds))) {
    const { docs } = await database.collection(`conversations/${conversationId}/messages`).select().get();
    const commitTime = maxBy(docs, ({ updateTime }) => Number(updateTime.valueOf()))?.updateTime;
    if (commitTime) await waitForConvergence(() => refreshPreview(conversationId, commitTime));
  }
  await waitForConvergence(() => refreshChatNotes(groupId));
}

export async function checkInvariants(simulation: Simulation) {
  const { participants } = simulation;
  for (const participant of participants) {
    await repairStorage(participant);
    restoreNetwork(participant);
  }
  for (const participant of participants) {
    const { device } = participant;
    await waitForConvergence(async () => {
      expect(device.listUnsentMessages().filter(({ failure }) => !failure || failure === 'timeout')).toEqual([]);
      dismissRejectedEdits(simulation, participant);
      expect(device.client.jobs.countUnsyncedJobs()).toMatchObject({ note: 0, change: 0 });
    });
  }
  await repeatTriggers(simulation);
  for (const participant of participants) {
    for (const conversationId of participant.conversationIds) {
      const serverMessages = await readServerMessages(conversationId);
      checkDelivery(simulation, participant, conversationId, serverMessages);
      checkEdits(simulation, serverMessages);
      await checkReplica(simulation, participant, conversationId, serverMessages);
    }
    await checkNotes(simulation, participant);
    await checkSharedNote(simulation, participant, waitForConvergence);
  }
}
