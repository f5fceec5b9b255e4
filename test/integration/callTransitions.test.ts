import { createAccount, createContactPair, database, seedContactLink } from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { applyCallRequest, expireOverdueCalls } from '../../functions/src/calls/callTransitions';
import { applyContactAction } from '../../functions/src/contacts/contactLinks';
import { backdateCall, countCallLeases, listCalls, listCallSignals, listCallSummaries } from '../support/calls';

const getActor = ({ id }, deviceIndex = 0) => ({ userId: id, deviceId: `${id}-${deviceIndex}` });
const startCall = (caller, callee, callId = randomUUID()) =>
  applyCallRequest({ action: 'start', callId, calleeId: callee.id }, getActor(caller));
const sendAction = (account, action, { id }, deviceIndex = 0) =>
  applyCallRequest({ action, callId: id }, getActor(account, deviceIndex));

async function createConnectedCall() {
  const pair = await createContactPair();
  return { ...pair, call: await sendAction(pair.bob, 'accept', await startCall(pair.alice, pair.bob)) };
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
  for (const action of ['accept', 'hangUp', 'fail', 'renew'])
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
  expect(await sendAction(alice, 'renew', call)).toMatchObject({ state: 'failed', durationSec: 45 });
});

test('a block ends a call at its next renewal', async () => {
  const { alice, bob, call } = await createConnectedCall();
  await applyContactAction(bob.id, alice.id, 'block');
  expect(await sendAction(alice, 'renew', call)).toMatchObject({ state: 'ended' });
});

test('a new call closes an overdue call and takes its leases', async () => {
  const { alice, bob, call, conversationId } = await createConnectedCall();
  await backdateCall(call.id, 3_600_000);
  expect(await startCall(bob, alice)).toMatchObject({ state: 'calling' });
  expect(await listCallSummaries(conversationId)).toEqual([{ outcome: 'failed', durationSec: 45 }]);
  expect(await countCallLeases([alice, bob])).toBe(2);
});

test('the scheduled function closes only overdue calls, with their signals and leases', async () => {
  const [{ alice, bob, conversationId }, otherPair] = await Promise.all([createContactPair(), createConnectedCall()]);
  const { id } = await startCall(alice, bob);
  await database.doc(`calls/${id}/signals/first`).set({ kind: 'offer' });
  await backdateCall(id, 45_000);
  await expireOverdueCalls();

  expect(await listCallSummaries(conversationId)).toEqual([{ outcome: 'missed', durationSec: 0 }]);
  expect(await listCallSignals(id)).toEqual([]);
  expect(await countCallLeases([alice, bob])).toBe(0);
  expect(await listCalls(otherPair.conversationId)).toEqual([otherPair.call]);
});
