// A session's effects on the server: it follows the call document, renews its lease and reports expiries.
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { transitionCallContract, type CallRequest } from '../../domain/call/callCallables';
import { isFollowingCall, type SessionState } from '../../domain/call/sessionState';
import { startTimeout } from '../../utils/stateRunner';
import { assertOnline } from './assertOnline';
import { subscribeToCall } from './callQueries';
import type { SessionContext } from './sessionContext';

const LEASE_RENEWAL_INTERVAL_MS = 10_000;
const RETRY_INTERVAL_MS = 2_000;
const EXPIRY_TIMEOUT_MS = 5_000;

export async function sendRequest({ core, dispatchEvent }: SessionContext, request: CallRequest): Promise<void> {
  assertOnline(core);
  dispatchEvent({ type: 'responseReceived', request, ...(await core.callFunction(transitionCallContract, request)) });
}

/** A failure needs no handling, because the request is repeated. Returns a function that stops the repetition. */
function repeatRequest(runRequest: () => Promise<void>, firstDelayMs: number, intervalMs: number): () => void {
  let cancelTimeout = (): void => undefined;
  function runAndSchedule(): void {
    cancelTimeout = startTimeout(runAndSchedule, intervalMs);
    runRequest().catch(() => undefined);
  }
  if (firstDelayMs > 0) cancelTimeout = startTimeout(runAndSchedule, firstDelayMs);
  else runAndSchedule();
  return () => cancelTimeout();
}

/** The old device confirms its mute state, which may be newer than its last renewal, and the new one then completes. */
function selectTransferRequest({ stage, call, actor, endpointId, settings }: SessionState): CallRequest | null {
  const reference = { callId: call.id, endpointId: endpointId! };
  if (stage.name === 'transferring') return stage.isReady ? { ...reference, action: 'completeTransfer' } : null;
  const target = call.participants[actor.userId]?.nextEndpoint;
  if (stage.name !== 'joined' || !target || target.startsMuted === settings.isMuted) return null;
  return { ...reference, action: 'confirmTransfer', isMuted: settings.isMuted };
}

export function addRequestEffects(context: SessionContext): void {
  const { core, getState, dispatchEvent, addEffect } = context;

  function sendRenewal(): Promise<void> {
    const { call, endpointId, settings, audioStartedAt: connectedAt } = getState();
    const { isMuted } = settings;
    return sendRequest(context, { action: 'renew', callId: call.id, endpointId: endpointId!, isMuted, connectedAt });
  }

  function sendExpiry(): Promise<void> {
    const request = { action: 'expire', callId: getState().call.id } as const;
    return withTimeout(() => sendRequest(context, request), EXPIRY_TIMEOUT_MS).catch(() =>
      dispatchEvent({ type: 'expiryUnconfirmed' }),
    );
  }

  addEffect(
    (state) => isFollowingCall(state) && state.call.id,
    (callId) => subscribeToCall(core, callId, (call) => dispatchEvent({ type: 'callUpdated', call })),
  );
  addEffect(
    ({ stage, call }) => stage.name === 'ringing' && call.state === 'calling' && call.id,
    (callId) => repeatRequest(() => sendRequest(context, { action: 'ring', callId }), 0, RETRY_INTERVAL_MS),
  );
  addEffect(
    ({ stage }) => stage.name === 'joined',
    () => repeatRequest(sendRenewal, LEASE_RENEWAL_INTERVAL_MS, LEASE_RENEWAL_INTERVAL_MS),
  );
  // A renewal also reports the mute state and the start of audio.
  addEffect(
    ({ stage, call, actor, settings: { isMuted }, audioStartedAt }) => {
      if (stage.name !== 'joined') return null;
      const isAudioUnreported = audioStartedAt !== null && call.connectedAt === null;
      return (isAudioUnreported || call.participants[actor.userId]!.isMuted !== isMuted) && { isMuted };
    },
    () => repeatRequest(sendRenewal, 0, RETRY_INTERVAL_MS),
  );
  addEffect(selectTransferRequest, (request) =>
    repeatRequest(() => sendRequest(context, request), 0, RETRY_INTERVAL_MS),
  );
  addEffect(
    (state) => isFollowingCall(state) && state.call.expiresAt,
    (expiresAt) => repeatRequest(sendExpiry, expiresAt - core.clock.getServerTime(), RETRY_INTERVAL_MS),
  );
}
