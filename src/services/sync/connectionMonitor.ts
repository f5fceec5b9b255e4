// Keeps the Firestore connection and the server clock in step with the device's network and foreground state.
import type { Backend } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';

const HEARTBEAT_INTERVAL_MS = 5 * 60_000;

/** Replaces the SDK's streams. Without this, a stalled stream or the SDK's backoff delays sends by up to 25 s. */
export function resetConnection(backend: Backend): void {
  void backend.setNetworkEnabled(false);
  void backend.setNetworkEnabled(true);
}

export function startConnectionMonitor({ adapters, backend, clock, addCleanup }: AccountCore): void {
  const { deviceStatus } = adapters;

  function sendHeartbeat(): void {
    // A failed measurement keeps the previous offset.
    if (deviceStatus.getState().isOnline) clock.measureOffset().catch(() => undefined);
  }

  const unsubscribe = deviceStatus.subscribe((status, previousStatus) => {
    const hasResumed = status.isForeground && !previousStatus.isForeground;
    if (status.isOnline && (!previousStatus.isOnline || hasResumed)) {
      resetConnection(backend);
      sendHeartbeat();
    } else if (!status.isOnline && previousStatus.isOnline) {
      void backend.setNetworkEnabled(false);
    }
  });
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  addCleanup(unsubscribe);
  addCleanup(() => clearInterval(heartbeatTimer));

  void backend.setNetworkEnabled(deviceStatus.getState().isOnline);
  sendHeartbeat();
}
