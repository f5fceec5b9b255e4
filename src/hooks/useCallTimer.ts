// A call's elapsed time as text, or `null` for a call that has not connected.
import { useSyncExternalStore } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { LocalCall } from '../domain/call/call';
import { formatCallDuration } from '../utils/callDuration';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useCallTimer({ connectedAt, summary }: LocalCall): string | null {
  const { clock } = useAccountClient();
  return useSyncExternalStore(subscribeToClock, () => {
    if (connectedAt === null) return null;
    const elapsedSec = Math.max(Math.floor((clock.getServerTime() - connectedAt) / 1_000), 0);
    return formatCallDuration(summary?.durationSec ?? elapsedSec);
  });
}
