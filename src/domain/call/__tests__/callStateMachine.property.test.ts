import fc from 'fast-check';
import { getCallSummary, isCallLive, listUserIds } from '../call';
import { buildTransition, getLeaseChanges, listCalleeIds, resolveCallRequest } from '../callAdmission';
import { isStartRequest } from '../callCallables';
import { LEASE_DURATION_MS, MAX_CALL_SIZE } from '../callLimits';
import { callSchema } from '../callSchema';
import { expireCall, removeParticipant } from '../callStateMachine';

const USER_IDS = [...'abcdefghij'];
/** Direct calls are among a few users, so that they collide. */
const DIRECT_USER_IDS = USER_IDS.slice(0, 3);
const ACTION_SEQUENCES = [
  ...['ring', 'decline', 'join', 'join', 'renew', 'hangUp', 'fail', 'expire', 'remove'].map((action) => [action]),
  ['join', 'renew'],
  ['transfer', 'confirmTransfer', 'completeTransfer'],
];

const buildEvent = (userId, deviceIndex, request) => ({
  actor: { userId, deviceId: `${userId}${deviceIndex}` },
  request: { endpointId: `${userId}${deviceIndex}-endpoint`, ...request },
});

const buildActionsArbitrary = (userIds) =>
  fc.array(
    fc
      .tuple(fc.constantFrom(...userIds), fc.nat(1), fc.constantFrom(...ACTION_SEQUENCES))
      .map(([userId, deviceIndex, actions]) => actions.map((action) => buildEvent(userId, deviceIndex, { action }))),
  );

const directCallArbitrary = fc
  .shuffledSubarray(DIRECT_USER_IDS, { minLength: 2, maxLength: 2 })
  .chain(([callerId, calleeId]) =>
    buildActionsArbitrary([callerId, calleeId]).map((events) => [
      buildEvent(callerId, 0, { action: 'start', calleeId }),
      ...events.flat(),
    ]),
  );

const groupCallArbitrary = fc
  .tuple(
    fc.constantFrom('group1', 'group2'),
    fc.shuffledSubarray(USER_IDS, { minLength: 2, maxLength: 4 }),
    fc.constantFrom([], USER_IDS),
    buildActionsArbitrary(USER_IDS),
  )
  .map(([conversationId, [callerId, ...calleeIds], joiningIds, events]) => [
    buildEvent(callerId, 0, { action: 'startInGroup', conversationId, calleeIds }),
    ...joiningIds.map((userId) => buildEvent(userId, 0, { action: 'join' })),
    ...events.flat(),
  ]);

/** Each call's events, every one delivered twice, in any order. */
const eventsArbitrary = fc
  .array(fc.oneof(directCallArbitrary, directCallArbitrary, groupCallArbitrary), { minLength: 1, maxLength: 4 })
  .map((calls) =>
    calls.flatMap((events, index) =>
      events.map(({ actor, request }) => ({ actor, request: { ...request, callId: `call${index}` } })),
    ),
  )
  .chain((events) => fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 }));
const delaysArbitrary = fc.oneof(
  fc.constant([50]),
  fc.array(fc.constantFrom(0, 50, 700, 4_000, 44_999, 45_000), { minLength: 1 }),
);

/** Like the function, it gives the state machine only the calls that the request and the leases name. */
function createServerModel(observations) {
  const calls = new Map();
  const leases = new Map();
  const recordedCallIds = [];
  const listLiveCalls = () => [...calls.values()].filter(isCallLive);

  function storeTransition({ changes }) {
    for (const { before, after } of changes) {
      if (before) expect(after.revision).toBeGreaterThan(before.revision);
      calls.set(after.id, callSchema.parse(after));
      if (getCallSummary(after)) recordedCallIds.push(after.id);
    }
    getLeaseChanges(changes).forEach((callId, userId) => (callId ? leases.set(userId, callId) : leases.delete(userId)));
    if (changes.length > 0) assertInvariants();
  }

  function assertInvariants() {
    const liveCalls = listLiveCalls();
    // `leases` has one entry for each user, so this also shows that no user is in two calls.
    expect(liveCalls.flatMap(({ id, busyUserIds }) => busyUserIds.map((userId) => [userId, id])).sort()).toEqual(
      [...leases].sort(),
    );
    expect(new Set(liveCalls.map(({ conversationId }) => conversationId)).size).toBe(liveCalls.length);
    const joinedCounts = liveCalls.map((call) => listUserIds(call, 'joined').length);
    expect(joinedCounts.filter((count) => count < 1 || count > MAX_CALL_SIZE)).toEqual([]);
  }

  const changeCall = (call, result) => storeTransition(buildTransition([call], [result]));

  function applyEvent({ actor, request }, serverTime) {
    const call = calls.get(request.callId);
    if (!call && !isStartRequest(request)) return;
    if (request.action === 'remove') return changeCall(call, removeParticipant(call, actor.userId, serverTime));
    const userIds = [actor.userId, ...(isStartRequest(request) ? listCalleeIds(request) : [])];
    const groupCall = listLiveCalls().find(({ conversationId }) => conversationId === request.conversationId);
    const storedCalls = [...new Set([call, groupCall, ...userIds.map((id) => calls.get(leases.get(id)))])].filter(
      Boolean,
    );
    const departure = ['hangUp', 'fail'].includes(request.action) && { leftAt: serverTime - 2_000 };
    const fullRequest = { ...request, ...departure, isMuted: false, connectedAt: serverTime - 3_000 };
    let transition;
    try {
      transition = resolveCallRequest(fullRequest, actor, storedCalls, serverTime);
    } catch (error) {
      return observations.add(error.reason ?? error);
    }
    if (
      request.action === 'completeTransfer' &&
      call.deviceIds.length > transition.call.deviceIds.length &&
      isCallLive(transition.call)
    ) {
      observations.add('transferred');
    }
    storeTransition(transition);
  }

  return { calls, leases, recordedCallIds, changeCall, applyEvent };
}

const CLOSING_STEPS = {
  expiry: (server, call, time) => server.changeCall(call, expireCall(call, time + LEASE_DURATION_MS)),
  'a hang-up on every device'(server, call, time) {
    for (const [userId, deviceIndex] of call.deviceIds) {
      server.applyEvent(buildEvent(userId, deviceIndex, { action: 'hangUp', callId: call.id }), time);
    }
  },
};

test.each(Object.keys(CLOSING_STEPS))(
  'no interleaving puts anyone in two calls, or leaves them busy after %s',
  (stepName) => {
    const observations = new Set();
    fc.assert(
      fc.property(eventsArbitrary, delaysArbitrary, (events, delays) => {
        const server = createServerModel(observations);
        let serverTime = 1_000_000;
        events.forEach((event, index) => server.applyEvent(event, (serverTime += delays[index % delays.length])));
        server.calls.forEach((call) => CLOSING_STEPS[stepName](server, call, serverTime));

        expect([...server.leases]).toEqual([]);
        expect(server.recordedCallIds.sort()).toEqual([...server.calls.keys()].sort());
        for (const call of server.calls.values()) {
          const { outcome, durationSec } = getCallSummary(call);
          observations.add(outcome);
          expect(durationSec).toBe(call.connectedAt ? Math.floor((call.endedAt - call.connectedAt) / 1_000) : 0);
          expect(durationSec).toBeGreaterThanOrEqual(0);
          if (call.connectedAt) expect(['ended', 'failed']).toContain(outcome);
        }
      }),
      { numRuns: 400 },
    );
    expect([...observations].sort()).toEqual([
      'busy',
      'calls.errors.alreadyInCall',
      'calls.errors.callFull',
      'declined',
      'ended',
      'failed',
      'missed',
      'transferred',
    ]);
  },
);
