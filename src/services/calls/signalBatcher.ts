// Joins a description and the candidates that follow it into one signal, since each signal costs a document write.
import type { CallSignal, SignalChannel } from '../../types/calls';

/** A device's own addresses are gathered together, within a few milliseconds. */
const CANDIDATE_DELAY_MS = 5;
/** A description does not wait for a slow TURN server. */
const DESCRIPTION_DELAY_MS = 100;

/** The JSON in a signal's `payload`. */
export interface SignalContent {
  sdp?: string;
  candidates: RTCIceCandidateInit[];
}

interface SignalBatcher {
  /** Sends what is pending, and starts the next signal. */
  startSignal(kind: CallSignal['kind'], sdp?: string): void;
  addCandidate(candidate: RTCIceCandidateInit): void;
  flushSignal(): void;
}

export function createSignalBatcher(channel: SignalChannel): SignalBatcher {
  let pending: (SignalContent & Pick<CallSignal, 'kind'>) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushSignal(): void {
    clearTimeout(timer);
    if (!pending) return;
    const { kind, ...content } = pending;
    pending = undefined;
    channel.sendSignal({ kind, payload: JSON.stringify(content) });
  }

  return {
    flushSignal,
    startSignal(kind, sdp) {
      flushSignal();
      pending = { kind, sdp, candidates: [] };
      timer = setTimeout(flushSignal, DESCRIPTION_DELAY_MS);
    },
    addCandidate(candidate) {
      // Nothing can connect to an active TCP candidate, so the peer has no use for it.
      if (candidate.candidate?.includes('tcptype active')) return;
      (pending ??= { kind: 'candidate', candidates: [] }).candidates.push(candidate);
      clearTimeout(timer);
      timer = setTimeout(flushSignal, CANDIDATE_DELAY_MS);
    },
  };
}
