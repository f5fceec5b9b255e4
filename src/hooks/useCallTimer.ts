// A call's elapsed time as text, or `null` for a call that has had no audio.
import { useSyncExternalStore } from 'react';
import { useAccountClient } from '../context/AccountContext';
import { formatCallDuration } from '../utils/callDuration';

const POLL_INTERVAL_MS = 250;

export function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useCallTimer(connectedAt: number | null, endedAt?: number): string | null {
  const { clock } = useAccountClient();
  return useSyncExternalStore(subscribeToClock, () => {
    if (connectedAt === null) return null;
    return formatCallDuration(Math.max(Math.floor(((endedAt ?? clock.getServerTime()) - connectedAt) / 1_000), 0));
  });
}
