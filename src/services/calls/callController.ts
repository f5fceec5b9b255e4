// Decides which call this device is in: enters one, rings for one, offers to take one over, or closes one that it has left.
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isCallExpired, listEndpoints, type CallRecord } from '../../domain/call/call';
import { createCallRecord } from '../../domain/call/callAdmission';
import {
  transitionCallContract,
  type ActionRequest,
  type EntryRequest,
  type StartRequest,
} from '../../domain/call/callCallables';
import { DEFAULT_DEVICE_ID, type CallSubject } from '../../domain/call/localCall';
import type { SessionState } from '../../domain/call/sessionState';
import { AppError } from '../../domain/common/errors';
import type { CallStores } from '../../stores/callStore';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';
import { createCallDirectory, type CallSources } from './callDirectory';
import { decodeCall, subscribeToCall } from './callQueries';
import { createCallSession, type CallSession } from './callSession';

const MICROPHONE_KEY = 'callMicrophoneId';

export interface CallController {
  startCall(peerId: string): Promise<void>;
  ringMembers(conversationId: string, memberIds: string[]): Promise<void>;
  joinCall(callId: string): Promise<void>;
  observeCall(callId: string, onCall: (call: CallRecord) => void): Unsubscribe;
  /** `document` is the call that the account has leased. */
  setLeasedCall(document: object | null): void;
}

export async function createCallController(
  core: AccountCore,
  sources: CallSources,
  { store, remoteCall }: CallStores,
): Promise<CallController> {
  const { userId, deviceId, adapters, clock } = core;
  const directory = createCallDirectory(userId, sources);
  const [audio, storedMicrophoneId] = await Promise.all([
    adapters.loadCallAudio(),
    core.storage.readValue<string>(MICROPHONE_KEY),
  ]);
  /** By call id: how this device last left it. `null` if the server ended its part. */
  const exitRequests = new Map<string, ActionRequest | null>();
  const requestsInFlight = new Map<string, Promise<unknown>>();
  const observedCalls = new Map<string, CallRecord>();
  let microphoneId = storedMicrophoneId ?? DEFAULT_DEVICE_ID;
  let leasedCall: CallRecord | undefined;
  let session: CallSession | undefined;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let isOpeningMedia = false;

  function getActiveState(): SessionState | undefined {
    return session?.getState().stage.name === 'ended' ? undefined : session?.getState();
  }

  /** The last session can have a newer version than the listener. */
  function getLeasedCall(): CallRecord | undefined {
    const call = session?.getState().call;
    return call && call.id === leasedCall?.id && call.revision > leasedCall.revision ? call : leasedCall;
  }

  /** A failed request is repeated at the listener's next update, which a reconnection also causes. */
  function sendInBackground(request: ActionRequest, precondition: Promise<unknown> = Promise.resolve()): void {
    const key = JSON.stringify(request);
    if (requestsInFlight.has(key)) return;
    const removeEntry = (): boolean => requestsInFlight.delete(key);
    const response = precondition.then(() => core.callFunction(transitionCallContract, request));
    requestsInFlight.set(key, response.then(removeEntry, removeEntry));
  }

  function openSession(call: CallRecord, subject: CallSubject): CallSession {
    session?.dispatchEvent({ type: 'dismissed' });
    return (session = createCallSession({
      core,
      store,
      audio,
      call,
      subject,
      microphoneId,
      isContact: directory.isContact,
      onSelectMicrophone: (selectedId) => void core.storage.writeValue(MICROPHONE_KEY, (microphoneId = selectedId)),
      onEnd(exitRequest, entry) {
        exitRequests.set(session!.getState().call.id, exitRequest);
        if (exitRequest) sendInBackground(exitRequest, entry);
        reconcileLeasedCall();
      },
    }));
  }

  function isOnOtherDevice(call: CallRecord): boolean {
    return (call.participants[userId]?.endpoint?.deviceId ?? deviceId) !== deviceId;
  }

  /** The request that the server needs because it has this device, or an expired lease, in a call without a session. */
  function findCleanupRequest(call: CallRecord): ActionRequest | undefined {
    const exitRequest = exitRequests.get(call.id);
    const participant = call.participants[userId];
    const endpoint = listEndpoints(call).find((entry) => entry.deviceId === deviceId);
    if (endpoint) {
      if (exitRequest && 'endpointId' in exitRequest && exitRequest.endpointId === endpoint.id) return exitRequest;
      // The app restarted during the call, or timed out on an entry that the server then applied.
      const leftAt = participant!.confirmedAt;
      return { action: 'hangUp', callId: call.id, endpointId: endpoint.id, leftAt, connectedAt: null };
    }
    if (isCallExpired(call, clock.getServerTime())) return { action: 'expire', callId: call.id };
    return participant?.status === 'invited' && exitRequest?.action === 'decline' ? exitRequest : undefined;
  }

  /** Rings for the leased call, or offers to take it over. */
  function presentLeasedCall(): void {
    const call = getActiveState() || core.signal.aborted ? undefined : getLeasedCall();
    // On a new device, a call can arrive before its conversation.
    const subject = call && !isCallExpired(call, clock.getServerTime()) && directory.findSubject(call);
    const remote = subject && isOnOtherDevice(call) ? { id: call.id, subject, connectedAt: call.connectedAt } : null;
    if (!isEqual(remote, remoteCall.getState())) remoteCall.setState(remote, true);
    if (subject && call.participants[userId]?.status === 'invited' && !exitRequests.has(call.id)) {
      openSession(call, subject).dispatchEvent({ type: 'invited' });
    }
  }

  function reconcileLeasedCall(): void {
    clearTimeout(expiryTimer);
    presentLeasedCall();
    const call = getLeasedCall();
    if (!call?.busyUserIds.includes(userId) || getActiveState() || core.signal.aborted) return;
    const request = findCleanupRequest(call);
    if (request) sendInBackground(request);
    else expiryTimer = setTimeout(reconcileLeasedCall, call.expiresAt - clock.getServerTime());
  }

  /** A call that is ringing in the same conversation does not count: entering accepts it. */
  function authorizeEntry(call: CallRecord): CallSubject {
    const subject = directory.findSubject(call);
    if (!subject) {
      const reason = call.kind === 'group' ? 'groups.errors.notMember' : 'calls.errors.cannotCall';
      throw new AppError(reason, `userId ${userId} cannot call in conversationId ${call.conversationId}`);
    }
    const state = getActiveState();
    if (!state || (state.stage.name === 'ringing' && state.call.conversationId === call.conversationId)) return subject;
    throw new AppError('calls.errors.alreadyInCall', `This device is in callId ${state.call.id}`);
  }

  function buildJoinRequest(call: CallRecord): EntryRequest {
    return { action: isOnOtherDevice(call) ? 'transfer' : 'join', callId: call.id, endpointId: adapters.generateId() };
  }

  async function enterCall(target: CallRecord, startRequest?: StartRequest): Promise<void> {
    authorizeEntry(target);
    if (isOpeningMedia) return;
    isOpeningMedia = true;
    const media = await audio.openMedia(microphoneId).finally(() => (isOpeningMedia = false));
    if (core.signal.aborted) return media.end();
    let subject: CallSubject;
    try {
      // The permission prompt can stay open for any length of time.
      subject = authorizeEntry(target);
    } catch (error) {
      media.end();
      throw error;
    }
    const ringingCall = getActiveState()?.call;
    if (ringingCall) return session!.enterCall(media, buildJoinRequest(ringingCall));

    // Calling where the account is already in a call moves that call here.
    const ownCall = getLeasedCall();
    const call = ownCall?.conversationId === target.conversationId && isOnOtherDevice(ownCall) ? ownCall : target;
    const request = call === target && startRequest ? startRequest : buildJoinRequest(call);
    const entry = openSession(call, subject).enterCall(media, request, Promise.all(requestsInFlight.values()));
    reconcileLeasedCall();
    await entry;
  }

  const generateIds = () => ({ callId: adapters.generateId(), endpointId: adapters.generateId() });
  const enterNewCall = (request: StartRequest): Promise<void> =>
    enterCall(createCallRecord(request, core, clock.getServerTime()), request);

  core.addCleanup(
    directory.subscribeToChanges(() => {
      const state = getActiveState();
      if (!state) presentLeasedCall();
      else if (!directory.findSubject(state.call)) session!.dispatchEvent({ type: 'accessLost' });
    }),
  );
  core.addCleanup(() => {
    clearTimeout(expiryTimer);
    session?.dispatchEvent({ type: 'appClosing' });
  });

  return {
    startCall: (calleeId) => enterNewCall({ ...generateIds(), action: 'start', calleeId }),
    ringMembers: (conversationId, calleeIds) =>
      enterNewCall({ ...generateIds(), action: 'startInGroup', conversationId, calleeIds }),
    async joinCall(callId) {
      const call =
        (leasedCall?.id === callId ? getLeasedCall() : observedCalls.get(callId)) ??
        decodeCall(core, await core.backend.getDocument(`calls/${callId}`));
      if (!call) throw new AppError('common.errors.invalidRequest', `callId ${callId} has no valid document`);
      await enterCall(call);
    },
    observeCall(callId, onCall) {
      const unsubscribe = subscribeToCall(core, callId, (call) => {
        observedCalls.set(callId, call);
        onCall(call);
      });
      return () => {
        unsubscribe();
        observedCalls.delete(callId);
      };
    },
    setLeasedCall(document) {
      leasedCall = decodeCall(core, document);
      reconcileLeasedCall();
    },
  };
}
