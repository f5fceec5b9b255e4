// Whether the server answers. This module alone enables, disables and replaces the SDK's streams.
import { createStore } from 'zustand/vanilla';
import type { CoreAdapters, ReadonlyStore } from '../../types/adapters';

/** `offline`: there is no network, or the server's host does not answer on it. */
export type ConnectionStatus = 'offline' | 'connecting' | 'connected';
/** Reads and writes use separate streams, and a callable uses neither. */
export type Channel = 'read' | 'write' | 'callable';

const ANSWER_TIMEOUT_MS = 4_000;
const PROBE_TIMEOUT_MS = 6_000;
const PROBE_INTERVAL_MS = { foreground: 700, background: 15_000 };

export interface ConnectionState extends ReadonlyStore<ConnectionStatus> {
  isOnline(): boolean;
  startMonitoring(): void;
  recordAnswer(channel: Channel): void;
  /** Checks the connection whenever `channel` stays silent, with a doubling timeout, until the result is called. */
  expectAnswer(channel: Channel, timeoutMs?: number): () => void;
  /** Replaces the streams if the host answers, and sets the state to `offline` otherwise. */
  recoverConnection(): Promise<void>;
  /** Calls `listener` on each change to or from `offline`. */
  subscribeToOnline(listener: (isOnline: boolean) => void): () => void;
  /** For a reconnection that the SDK is about to make by itself. */
  announceReconnection(): void;
  /** Calls `listener` before the SDK sends its queries on a new stream, which bills their whole results again. */
  subscribeToReconnection(listener: () => void): () => void;
}

export function createConnectionState(
  { backend, deviceStatus, reportError }: CoreAdapters,
  signal: AbortSignal,
): ConnectionState {
  const hasNetwork = (): boolean => deviceStatus.getState().isOnline;
  const store = createStore<ConnectionStatus>(() => (hasNetwork() ? 'connecting' : 'offline'));
  const isOnline = (): boolean => store.getState() !== 'offline';
  const progressCounts: Record<Channel, number> = { read: 0, write: 0, callable: 0 };
  const answerTimers = new Set<ReturnType<typeof setTimeout>>();
  const reconnectionCount = createStore(() => 0);
  const announceReconnection = (): void => reconnectionCount.setState((count) => count + 1);
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let recovery: Promise<void> | undefined;
  let isStarted = false;

  function setStreamsEnabled(isEnabled: boolean): void {
    if (!isStarted) return;
    backend.setNetworkEnabled(isEnabled).catch((error: unknown) => reportError('setNetworkEnabled', error));
  }

  /** New streams skip the SDK's backoff, which reaches a minute. */
  function replaceStreams(): void {
    clearTimeout(probeTimer);
    progressCounts.read++;
    progressCounts.write++;
    setStreamsEnabled(false);
    announceReconnection();
    setStreamsEnabled(true);
    store.setState('connecting');
  }

  async function probeHost(): Promise<boolean> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
    return backend.probeHost(controller.signal).finally(() => clearTimeout(timer));
  }

  /** Probes overlap: one that hangs must not delay the first after the host is back. */
  function scheduleProbe(): void {
    clearTimeout(probeTimer);
    if (!hasNetwork()) return;
    probeTimer = setTimeout(
      async () => {
        scheduleProbe();
        if ((await probeHost()) && hasNetwork() && !isOnline() && !signal.aborted) replaceStreams();
      },
      PROBE_INTERVAL_MS[deviceStatus.getState().isForeground ? 'foreground' : 'background'],
    );
  }

  function enterOffline(): void {
    setStreamsEnabled(false);
    store.setState('offline');
    scheduleProbe();
  }

  /** Resolves to whether the connection is still online. */
  async function checkHost(): Promise<boolean> {
    const initialProgress = progressCounts.read + progressCounts.write;
    const hasAnswered = (await probeHost()) || progressCounts.read + progressCounts.write !== initialProgress;
    if (signal.aborted || !isOnline()) return false;
    if (!hasAnswered) enterOffline();
    return hasAnswered;
  }

  async function recoverConnection(): Promise<void> {
    if (!isOnline() || signal.aborted) return;
    await (recovery ??= checkHost().then((isReachable) => {
      recovery = undefined;
      if (isReachable) replaceStreams();
    }));
  }

  function expectAnswer(channel: Channel, initialTimeoutMs = ANSWER_TIMEOUT_MS): () => void {
    let timer: ReturnType<typeof setTimeout>;
    function startTimer(timeoutMs: number): void {
      if (signal.aborted) return;
      const initialProgress = progressCounts[channel];
      timer = setTimeout(() => {
        answerTimers.delete(timer);
        const isSilent = isOnline() && progressCounts[channel] === initialProgress;
        if (isSilent) void (channel === 'callable' ? checkHost() : recoverConnection());
        startTimer(isSilent ? 2 * timeoutMs : timeoutMs);
      }, timeoutMs);
      answerTimers.add(timer);
    }
    startTimer(initialTimeoutMs);
    return () => {
      clearTimeout(timer);
      answerTimers.delete(timer);
    };
  }

  const unsubscribe = deviceStatus.subscribe((status, previousStatus) => {
    if (status.isOnline !== previousStatus.isOnline) (status.isOnline ? replaceStreams : enterOffline)();
    else if (status.isForeground !== previousStatus.isForeground && !isOnline()) scheduleProbe();
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    [probeTimer, ...answerTimers].forEach((timer) => clearTimeout(timer));
    // The SDK must not send its pending writes after a sign-out, or while another window owns the queue.
    setStreamsEnabled(false);
  });

  return {
    ...store,
    isOnline,
    expectAnswer,
    recoverConnection,
    announceReconnection,
    subscribeToReconnection: reconnectionCount.subscribe,
    startMonitoring() {
      isStarted = true;
      setStreamsEnabled(isOnline());
    },
    recordAnswer(channel) {
      progressCounts[channel]++;
      if (store.getState() === 'connecting') store.setState('connected');
    },
    subscribeToOnline: (listener) =>
      store.subscribe((status, previousStatus) => {
        if (status === 'offline' || previousStatus === 'offline') listener(status !== 'offline');
      }),
  };
}
