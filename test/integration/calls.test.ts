import { createContactPair, createGroupOf } from '../support/accounts';
import { AppError } from '../../src/domain/common/errors';
import { backdateCall, countCallLeases, listCalls, listCallSignals, listCallSummaries } from '../support/calls';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';
import { revokeDevice } from '../../src/services/account/deviceList';

afterEach(stopAllDevices);

const getCall = (device) => device.client.calls.store.getState().call;
const getControls = (device) => device.client.calls.store.getState().controls;
const getMedia = (device) => device.adapters.callAudio.openedMedia.at(-1);
const waitForPhase = (device, phase) => waitUntil(() => expect(getCall(device)?.phase).toBe(phase));
const waitForOutcomes = (conversationId, expectedOutcomes) =>
  waitUntil(async () =>
    expect((await listCallSummaries(conversationId)).map(({ outcome }) => outcome)).toEqual(expectedOutcomes),
  );

function waitForAudioRelease({ adapters: { callAudio } }) {
  return waitUntil(() => {
    expect(callAudio.openedMedia.filter(({ isOpen }) => isOpen)).toEqual([]);
    expect([...callAudio.playingTones]).toEqual([]);
  });
}

async function startPair(callerOptions = {}) {
  const pair = await createContactPair();
  const [caller, callee] = await Promise.all([startDevice(pair.alice, callerOptions), startDevice(pair.bob)]);
  return { ...pair, caller, callee };
}

async function ringDevice(caller, callee) {
  await caller.client.calls.startCall(callee.client.userId);
  await Promise.all([waitForPhase(caller, 'ringing'), waitForPhase(callee, 'incoming')]);
}

async function connectCall(caller, callee) {
  await ringDevice(caller, callee);
  await getControls(callee).acceptCall();
  await Promise.all([caller, callee].map((device) => waitForPhase(device, 'connected')));
  return getCall(caller).id;
}

/** Offline first, so that the device sends nothing as it stops. */
async function killApp(device) {
  device.setOnline(false);
  getMedia(device).dropConnections();
  await device.stopApp();
  device.setOnline(true);
}

test('all devices ring, and a late decline does not end the call that another device accepted', async () => {
  const { alice, bob, caller, callee, conversationId } = await startPair();
  const [phone, tablet] = await Promise.all([startDevice(bob), startDevice(bob)]);
  await ringDevice(caller, callee);
  await Promise.all([phone, tablet].map((device) => waitForPhase(device, 'incoming')));
  expect([caller, tablet].map(({ adapters }) => [...adapters.callAudio.playingTones])).toEqual([
    ['ringback'],
    ['ringtone'],
  ]);

  await phone.client.backend.setNetworkEnabled(false);
  await getControls(callee).acceptCall();
  const callFunction = jest.spyOn(phone.client.backend, 'callFunction');
  getControls(phone).leaveCall();
  await waitUntil(() => expect(callFunction.mock.calls[0][1].action).toBe('decline'));
  expect((await callFunction.mock.results[0].value).call.state).toBe('connected');
  await Promise.all(
    [phone, tablet].flatMap((device) => [waitForPhase(device, undefined), waitForAudioRelease(device)]),
  );
  await Promise.all([caller, callee].map((device) => waitForPhase(device, 'connected')));

  const callId = getCall(caller).id;
  expect(await listCallSignals(callId)).toHaveLength(2);
  getControls(callee).leaveCall();
  await waitForOutcomes(conversationId, ['ended']);
  await Promise.all([caller, callee].map(waitForAudioRelease));
  await waitUntil(async () => expect(await listCallSignals(callId)).toEqual([]));
  expect(await countCallLeases([alice, bob])).toBe(0);
});

test('two users who call each other at once share one call', async () => {
  const { alice, bob, caller, callee, conversationId } = await startPair();
  await Promise.all([caller.client.calls.startCall(bob.id), callee.client.calls.startCall(alice.id)]);
  await Promise.all([caller, callee].map((device) => waitForPhase(device, 'connected')));
  expect(await listCalls(conversationId)).toHaveLength(1);
  getControls(callee).leaveCall();
  await waitForOutcomes(conversationId, ['ended']);
  expect(await countCallLeases([alice, bob])).toBe(0);
});

test('a killed app ends the call by lease expiry or by its restart, and both can call again', async () => {
  const { caller, callee, conversationId } = await startPair();
  const callId = await connectCall(caller, callee);
  await killApp(callee);
  await backdateCall(callId, 45_000);
  await Promise.all([waitForOutcomes(conversationId, ['failed']), waitForAudioRelease(caller)]);

  await callee.restartApp();
  await connectCall(callee, caller);
  await killApp(caller);
  await caller.restartApp();
  await Promise.all([waitForOutcomes(conversationId, ['failed', 'ended']), waitForAudioRelease(callee)]);
  await ringDevice(caller, callee);
});

test('cancel, decline, media failure and block each leave one record and release the audio', async () => {
  const { alice, bob, caller, callee, conversationId } = await startPair();
  await ringDevice(caller, callee);
  getControls(caller).leaveCall();
  await caller.client.calls.startCall(bob.id);
  await waitUntil(() => expect(callee.getChat(conversationId).unreadCount).toBe(1));

  await waitForPhase(caller, 'ringing');
  getControls(callee).leaveCall();
  await waitForAudioRelease(caller);

  await connectCall(caller, callee);
  getMedia(callee).reportState('failed');
  expect([caller, callee].map((device) => getCall(device).end.reason)).toEqual(['peerLost', 'failed']);

  await connectCall(caller, callee);
  await callee.client.contacts.updateLink(alice.id, 'block');
  await waitForOutcomes(conversationId, ['missed', 'declined', 'failed', 'ended']);
  await Promise.all([caller, callee].map(waitForAudioRelease));
  await expect(caller.client.calls.startCall(bob.id)).rejects.toMatchObject({ reason: 'calls.errors.cannotCall' });
});

test('an expired call never rings, on a device whose clock is slow', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const caller = await startDevice(alice);
  await caller.client.calls.startCall(bob.id);
  const callId = getCall(caller).id;
  await killApp(caller);
  await backdateCall(callId, 50_000);

  const playTone = jest.fn();
  const adapters = { getDeviceTime: () => Date.now() - 3_600_000, loadCallAudio: async () => ({ playTone }) };
  await startDevice(bob, { adapters });
  await waitForOutcomes(conversationId, ['missed']);
  expect(playTone).not.toHaveBeenCalled();
});

test('cancels a call whose start response was lost', async () => {
  const { bob, caller, callee, conversationId } = await startPair({
    wrapBackend: (backend) => ({
      ...backend,
      async callFunction(contract, request) {
        const response = await backend.callFunction(contract, request);
        if (request.action === 'start') throw new AppError('common.errors.unreachable', 'Response dropped');
        return response;
      },
    }),
  });
  await expect(caller.client.calls.startCall(bob.id)).rejects.toThrow('Response dropped');
  await waitForOutcomes(conversationId, ['missed']);
  await Promise.all([caller, callee].map(waitForAudioRelease));
});

test('a hang-up reaches the other side without the server, and the server without the peer connection', async () => {
  const { caller, callee, conversationId } = await startPair();
  await connectCall(caller, callee);
  caller.setOnline(false);
  getControls(caller).leaveCall();
  expect(getCall(callee).end.reason).toBe('ended');
  await waitForOutcomes(conversationId, ['ended']);
  caller.setOnline(true);

  await connectCall(caller, callee);
  caller.setOnline(false);
  getMedia(caller).dropConnections();
  getControls(caller).leaveCall();
  await new Promise(setImmediate);
  caller.setOnline(true);
  await Promise.all([waitForOutcomes(conversationId, ['ended', 'ended']), waitForAudioRelease(callee)]);
});

test('signing out or transferring a ringing device leaves the others ringing, and a revoked one hangs up', async () => {
  const { bob, caller, callee, conversationId } = await startPair();
  const [phone, tablet] = await Promise.all([startDevice(bob), startDevice(bob)]);
  await ringDevice(caller, callee);
  await Promise.all([phone, tablet].map((device) => waitForPhase(device, 'incoming')));
  await tablet.client.disposeClient();
  await phone.session.signOut();
  await Promise.all([phone, tablet].map(waitForAudioRelease));
  await getControls(callee).acceptCall();
  await Promise.all([caller, callee].map((device) => waitForPhase(device, 'connected')));

  getMedia(callee).dropConnections();
  await revokeDevice((await startDevice(bob)).client, callee.client.deviceId);
  await waitForOutcomes(conversationId, ['ended']);
  await Promise.all([caller, callee].map(waitForAudioRelease));
});

test('a failed transfer leaves the call where it was, and a complete one takes its mute state and note', async () => {
  const { alice, bob, caller, callee, conversationId } = await startPair();
  const phone = await startDevice(bob);
  const { calls } = phone.client;
  const callId = await connectCall(caller, callee);
  await waitUntil(() => expect(calls.remoteCall.getState().connectedAt).not.toBeNull());
  getControls(callee).setMuted(true);
  await waitUntil(() => expect(getCall(caller).participants[1].isMuted).toBe(true));
  const noteId = await callee.client.calls.getOrCreateNote(callId, 'Call with Alice');
  await waitUntil(() => expect(calls.remoteCall.getState().connectedAt).toBe(getCall(callee).connectedAt));

  phone.adapters.callAudio.isMicrophoneGranted = false;
  await expect(calls.joinCall(callId)).rejects.toMatchObject({ reason: 'calls.errors.microphoneDenied' });
  Object.assign(phone.adapters.callAudio, { isMicrophoneGranted: true, connectDelayMs: 60_000 });
  await calls.joinCall(callId);
  await waitUntil(() => expect(getMedia(caller).listPeers()).toHaveLength(2));
  getMedia(phone).reportState('failed');
  expect(getCall(phone).end.reason).toBe('transferFailed');
  await waitUntil(async () => expect((await listCalls(conversationId))[0].deviceIds).toHaveLength(2));
  expect([caller, callee].map((device) => getCall(device).phase)).toEqual(['connected', 'connected']);

  const callerPhases = new Set();
  caller.client.calls.store.subscribe(({ call }) => callerPhases.add(call?.phase));
  const { connectedAt } = getCall(callee);
  phone.adapters.callAudio.connectDelayMs = 10;
  await calls.startCall(alice.id);
  await waitUntil(() =>
    expect(getCall(callee).end).toMatchObject({ reason: 'transferred', deviceName: 'Test device' }),
  );
  await waitUntil(() => expect(getCall(phone)).toMatchObject({ isTransferredIn: true, isMuted: true, connectedAt }));
  expect([getMedia(phone).isMuted, getMedia(callee).isOpen, callerPhases.has('ended')]).toEqual([true, false, false]);

  await waitUntil(() => expect(phone.client.favorites.getNote(calls.noteLinks.getRecord(callId).noteId)).toBeDefined());
  expect(await calls.getOrCreateNote(callId, 'Another title')).toBe(noteId);
  expect(caller.client.calls.noteLinks.listRecords()).toEqual([]);
  getControls(phone).leaveCall();
  await waitForOutcomes(conversationId, ['ended']);
});

test('a removed member is dropped by the other devices at once, even if their own stays silent', async () => {
  const { members, groupId } = await createGroupOf(['Alice', 'Bob', 'Carol', 'Dan']);
  const [alice, bob, carol] = members;
  const devices = await Promise.all([alice, bob, carol].map((account) => startDevice(account)));
  const [aliceDevice, bobDevice, carolDevice] = devices;
  await aliceDevice.client.calls.ringMembers(groupId, [bob.id]);
  const callId = getCall(aliceDevice).id;
  await waitForPhase(bobDevice, 'incoming');
  expect(getCall(carolDevice)).toBeNull();
  await Promise.all([getControls(bobDevice).acceptCall(), carolDevice.client.calls.joinCall(callId)]);
  const listPhases = (device) => getCall(device).participants.map(({ phase }) => phase);
  await waitUntil(() => expect(devices.flatMap(listPhases)).toEqual(Array(9).fill('connected')));

  carolDevice.setOnline(false);
  await applyGroupChange(alice.id, groupId, { action: 'remove', userId: carol.id });
  expect((await listCalls(groupId))[0].participantIds).not.toContain(carol.id);
  await waitUntil(() => expect(getMedia(bobDevice).listPeers()).toMatchObject([{ userId: alice.id }]));
  carolDevice.setOnline(true);
  await waitUntil(() => expect(getCall(carolDevice).end.reason).toBe('removed'));
  await waitForAudioRelease(carolDevice);

  getControls(aliceDevice).leaveCall();
  await waitForPhase(bobDevice, 'waiting');
  getControls(bobDevice).leaveCall();
  await waitForOutcomes(groupId, ['ended']);
});
