import {
  createAccount,
  createContactPair,
  createGroup,
  createGroupOf,
  database,
  readDocument,
  seedContactLink,
} from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { purgeFinishedCalls, releaseExpiredLeases } from '../../functions/src/calls/callTransitions';
import { applyContactAction } from '../../functions/src/contacts/contactLinks';
import {
  backdateCall,
  countCallLeases,
  listCalls,
  listCallSignals,
  listCallSummaries,
  sendCallRequest,
} from '../support/calls';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';

const startCall = (caller, callee, callId = randomUUID()) =>
  sendCallRequest(caller, { action: 'start', callId, calleeId: callee.id });
const ringMembers = (caller, conversationId, callees) =>
  sendCallRequest(caller, { action: 'startInGroup', conversationId, calleeIds: callees.map(({ id }) => id) });
const sendAction = (account, action, { id }, deviceIndex = 0) =>
  sendCallRequest(account, { action, callId: id }, deviceIndex);

async function createConnectedCall() {
  const pair = await createContactPair();
  const { id: callId } = await sendAction(pair.bob, 'join', await startCall(pair.alice, pair.bob));
  return { ...pair, call: await sendCallRequest(pair.alice, { action: 'renew', callId, connectedAt: Date.now() }) };
}

test('refuses a callee who is not an accepted contact', async () => {
  const [{ alice, bob }, carol] = await Promise.all([createContactPair(), createAccount()]);
  await applyContactAction(alice.id, carol.id, 'request');
  await applyContactAction(bob.id, alice.id, 'block');
  for (const [caller, callee] of [
    [alice, bob],
    [bob, alice],
    [alice, carol],
    [bob, carol],
    [alice, alice],
  ]) {
    await expect(startCall(caller, callee)).rejects.toMatchObject({ reason: 'calls.errors.cannotCall' });
  }
});

test('refuses requests from a user who is not in the call', async () => {
  const [{ alice, call }, carol] = await Promise.all([createConnectedCall(), createAccount()]);
  await seedContactLink(carol, alice);
  const expectedError = { reason: 'common.errors.invalidRequest' };
  await expect(sendAction(carol, 'hangUp', call)).rejects.toMatchObject(expectedError);
  await expect(startCall(carol, alice, call.id)).rejects.toMatchObject(expectedError);
});

test('repeated requests leave one call and one record with its duration', async () => {
  const { alice, bob, call, conversationId } = await createConnectedCall();
  await backdateCall(call.id, 20_000);
  const { connectedAt, endedAt, durationSec } = await sendAction(alice, 'hangUp', call);
  await sendAction(bob, 'hangUp', call);
  await startCall(alice, bob, call.id);

  expect(durationSec).toBe(Math.floor((endedAt - connectedAt) / 1_000));
  expect(durationSec).toBeGreaterThanOrEqual(20);
  expect(await listCallSummaries(conversationId)).toEqual([{ outcome: 'ended', durationSec }]);
  expect(await countCallLeases([alice, bob])).toBe(0);
});

test('the first accept wins, and the server clock decides expiry', async () => {
  const { alice, bob, call } = await createConnectedCall();
  for (const action of ['join', 'decline', 'hangUp', 'fail', 'renew'])
    expect(await sendAction(bob, action, call, 1)).toEqual(call);
  expect(await sendAction(alice, 'expire', call)).toEqual(call);
});

test('declines every call to a busy account and keeps that account in its call', async () => {
  const [{ alice, bob }, carol] = await Promise.all([createConnectedCall(), createAccount()]);
  const conversationId = await seedContactLink(carol, bob);
  expect(await startCall(carol, bob)).toMatchObject({ state: 'declined', declineReason: 'busy' });
  await startCall(carol, bob);
  await expect(startCall(bob, carol)).rejects.toMatchObject({ reason: 'calls.errors.alreadyInCall' });

  expect(await listCallSummaries(conversationId)).toEqual(Array(2).fill({ outcome: 'busy', durationSec: 0 }));
  expect([await countCallLeases([alice, bob]), await countCallLeases([carol])]).toEqual([2, 0]);
});

test('a renewal by one side does not extend the lease of the other', async () => {
  const { alice, call } = await createConnectedCall();
  await backdateCall(call.id, 25_000);
  expect(await sendAction(alice, 'renew', call)).toMatchObject({ state: 'connected' });
  await backdateCall(call.id, 25_000);
  expect(await sendAction(alice, 'renew', call)).toMatchObject({
    state: 'failed',
    durationSec: expect.closeTo(25, -1),
  });
});

test('a block ends a call at its next renewal', async () => {
  const { alice, bob, call } = await createConnectedCall();
  await applyContactAction(bob.id, alice.id, 'block');
  expect(await sendAction(alice, 'renew', call)).toMatchObject({ state: 'ended' });
});

test('a new call closes an expired call and takes its leases', async () => {
  const { alice, bob, call, conversationId } = await createConnectedCall();
  await backdateCall(call.id, 3_600_000);
  expect(await startCall(bob, alice)).toMatchObject({ state: 'calling' });
  expect(await listCallSummaries(conversationId)).toEqual([{ outcome: 'failed', durationSec: 0 }]);
  expect(await countCallLeases([alice, bob])).toBe(2);
});

test('the scheduled function closes only expired calls, with their signals and leases', async () => {
  const [{ alice, bob, conversationId }, otherPair] = await Promise.all([createContactPair(), createConnectedCall()]);
  const { id } = await startCall(alice, bob);
  await database.doc(`calls/${id}/signals/first`).set({ kind: 'offer' });
  await backdateCall(id, 45_000);
  await releaseExpiredLeases();

  expect(await listCallSummaries(conversationId)).toEqual([{ outcome: 'missed', durationSec: 0 }]);
  expect(await listCallSignals(id)).toEqual([]);
  expect(await countCallLeases([alice, bob])).toBe(0);
  expect(await listCalls(otherPair.conversationId)).toEqual([otherPair.call]);
});

test('a live call of format 1 expires and releases its leases', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const { id, kind, participants, busyUserIds, deviceIds, ...fields } = await startCall(alice, bob);
  const leases = { callerLeaseExpiresAt: 45_001, calleeLeaseExpiresAt: 45_001, expiresAt: new Date(45_001) };
  await database
    .doc(`calls/${id}`)
    .set({ ...fields, ...leases, startedAt: 1, callerDeviceId: 'a', calleeDeviceId: null });
  await releaseExpiredLeases();
  expect(await listCallSummaries(conversationId)).toEqual([{ outcome: 'missed', durationSec: 0 }]);
  expect(await countCallLeases([alice, bob])).toBe(0);
});

test('concurrent joins admit eight, and concurrent hang-ups leave one record', async () => {
  const { members, groupId } = await createGroupOf([...'ABCDEFGHI']);
  const call = await ringMembers(members[0], groupId, members.slice(1, 4));
  const results = await Promise.allSettled(members.slice(1).map((member) => sendAction(member, 'join', call)));
  expect(results.flatMap((result) => result.reason ?? [])).toMatchObject([{ reason: 'calls.errors.callFull' }]);
  expect((await readDocument(`conversations/${groupId}`)).activeCallId).toBe(call.id);

  await Promise.all(members.map((member) => sendAction(member, 'hangUp', call)));
  expect(await listCallSummaries(groupId)).toEqual([{ outcome: 'ended', durationSec: 0 }]);
  expect([await countCallLeases(members), (await readDocument(`conversations/${groupId}`)).activeCallId]).toEqual([
    0,
    null,
  ]);
});

test('a group has one call, which rings neither a non-member nor a member who has blocked the caller', async () => {
  const [{ alice, bob, carol, groupId }, dan] = await Promise.all([createGroup(), createAccount()]);
  await applyContactAction(carol.id, alice.id, 'block');
  await expect(ringMembers(dan, groupId, [bob])).rejects.toMatchObject({ reason: 'groups.errors.notMember' });
  const expiredCall = await ringMembers(alice, groupId, [bob, carol, dan]);
  expect(expiredCall.participantIds).toEqual([alice.id, bob.id].sort());
  await backdateCall(expiredCall.id, 45_000);

  const call = await ringMembers(bob, groupId, [alice]);
  await expect(sendAction(dan, 'join', call)).rejects.toMatchObject({ reason: 'common.errors.invalidRequest' });
  expect(await ringMembers(carol, groupId, [bob])).toMatchObject({ id: call.id, state: 'connected' });
  expect(await listCallSummaries(groupId)).toEqual([{ outcome: 'missed', durationSec: 0, missedUserIds: [bob.id] }]);
  expect((await readDocument(`conversations/${groupId}`)).activeCallId).toBe(call.id);
});

test('a call ends with its group, and an account’s deletion keeps it for the other participants', async () => {
  const { alice, bob, carol, groupId } = await createGroup();
  await sendAction(bob, 'join', await ringMembers(alice, groupId, [bob]));
  await sendAction(alice, 'hangUp', await sendAction(bob, 'hangUp', (await listCalls(groupId))[0]));
  await purgeFinishedCalls(bob.id);
  expect((await listCalls(groupId)).map(({ participants }) => Object.keys(participants))).toEqual([[alice.id]]);

  await sendAction(carol, 'join', await ringMembers(alice, groupId, [bob, carol]));
  for (const { id } of [alice, bob, carol]) await applyGroupChange(id, groupId, { action: 'leave' });
  expect(await listCalls(groupId)).toMatchObject([{ state: 'ended' }, { state: 'ended' }]);
  expect(await countCallLeases([alice, bob, carol])).toBe(0);
});
