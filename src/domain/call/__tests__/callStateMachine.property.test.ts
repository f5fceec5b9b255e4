import fc from 'fast-check';
import {
  applyCallAction,
  expireCall,
  getCallSummary,
  isCallLive,
  LEASE_DURATION_MS,
  resolveCallStart,
  RING_TIMEOUT_MS,
} from '../callStateMachine';

const USER_IDS = ['a', 'b', 'c'];
const PAIRS = USER_IDS.flatMap((callerId) => USER_IDS.filter((id) => id !== callerId).map((id) => [callerId, id]));
const ACTIONS = ['ring', 'accept', 'accept', 'renew', 'hangUp', 'fail', 'expire'];

const buildActorArbitrary = (userIds) =>
  fc.constantFrom(...userIds.flatMap((userId) => [1, 2].map((index) => ({ userId, deviceId: `${userId}${index}` }))));

/** Each call's events, every one delivered twice, in any order. */
const eventsArbitrary = fc
  .array(
    fc.constantFrom(...PAIRS).chain(([callerId, calleeId]) =>
      fc.tuple(
        fc.record({
          action: fc.constant('start'),
          actor: buildActorArbitrary([callerId]),
          calleeId: fc.constant(calleeId),
        }),
        fc.array(fc.record({ action: fc.constantFrom(...ACTIONS), actor: buildActorArbitrary([callerId, calleeId]) })),
      ),
    ),
    { minLength: 1, maxLength: 5 },
  )
  .map((calls) =>
    calls.flatMap((events, index) => events.flat().map((event) => ({ ...event, callId: `call${index}` }))),
  )
  .chain((events) => fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 }));
const delaysArbitrary = fc.array(fc.constantFrom(0, 50, 700, 4_000, 44_999, 45_000), { minLength: 1 });

function createServerModel() {
  const calls = new Map();
  const recordedCallIds = [];
  const listLiveCalls = (userIds) =>
    [...calls.values()].filter((call) => isCallLive(call) && userIds.some((id) => call.participantIds.includes(id)));

  function storeCall(call) {
    const previousCall = calls.get(call.id);
    if (call === previousCall) return;
    if (previousCall) expect(call.revision).toBeGreaterThan(previousCall.revision);
    if (previousCall?.calleeDeviceId) expect(call.calleeDeviceId).toBe(previousCall.calleeDeviceId);
    calls.set(call.id, call);
    if (getCallSummary(call)) recordedCallIds.push(call.id);
  }

  function applyEvent({ action, actor, callId, calleeId }, serverTime) {
    const call = calls.get(callId);
    if (action !== 'start') return call && storeCall(applyCallAction(call, action, actor, serverTime));
    if (call) return;
    const startCall = () =>
      resolveCallStart({ ...actor, callId, calleeId }, listLiveCalls([actor.userId, calleeId]), serverTime);
    const ownCall = listLiveCalls([actor.userId]).find(({ expiresAt }) => expiresAt > serverTime);
    const isCrossed = ownCall?.callerId === calleeId && ownCall.state !== 'connected';
    if (ownCall && !isCrossed) expect(startCall).toThrow('has a lease');
    else startCall().changedCalls.forEach(storeCall);
  }

  return { calls, recordedCallIds, listLiveCalls, storeCall, applyEvent };
}

test('duplicated and reordered events leave one record per call and no account busy', () => {
  const observedOutcomes = new Set();
  fc.assert(
    fc.property(eventsArbitrary, delaysArbitrary, (events, delays) => {
      const server = createServerModel();
      let serverTime = 1_000_000;
      for (const [index, event] of events.entries()) {
        serverTime += delays[index % delays.length];
        server.applyEvent(event, serverTime);
        expect(USER_IDS.filter((userId) => server.listLiveCalls([userId]).length > 1)).toEqual([]);
      }

      serverTime += Math.max(RING_TIMEOUT_MS, LEASE_DURATION_MS);
      server.calls.forEach((call) => server.storeCall(expireCall(call, serverTime)));
      expect(server.listLiveCalls(USER_IDS)).toEqual([]);
      expect(server.recordedCallIds.sort()).toEqual([...server.calls.keys()].sort());
      for (const call of server.calls.values()) {
        const { outcome, durationSec } = getCallSummary(call);
        observedOutcomes.add(outcome);
        expect(durationSec).toBe(call.connectedAt ? Math.floor((call.endedAt - call.connectedAt) / 1_000) : 0);
        expect(call.connectedAt ? ['ended', 'failed'] : ['missed', 'declined', 'busy', 'failed']).toContain(outcome);
        if (call.connectedAt) expect(call.connectedAt - call.startedAt).toBeLessThan(45_000);
      }
    }),
    { numRuns: 500 },
  );
  expect([...observedOutcomes].sort()).toEqual(['busy', 'declined', 'ended', 'failed', 'missed']);
});
