// Checks the read stream of an idle or resumed app, and refreshes the server clock and the device's lastSeenAt.
import type { AccountCore } from '../account/accountCore';

const HEARTBEAT_INTERVAL_MS = 60_000;
/** A stream rarely survives a suspension, so a resumed app waits less for its answer. */
const RESUME_TIMEOUT_MS = 1_000;
/** A browser delays the timers of a hidden window by up to a minute, so only a longer gap shows a suspension. */
const MIN_SUSPENSION_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
/** No rule matches this path. The denial proves that the stream works, and is not billed. */
const PROBE_PATH = 'probes/stream';

export function startHeartbeat({ adapters, backend, connection, clock, addCleanup }: AccountCore): void {
  let previousTime = adapters.getDeviceTime();

  function sendHeartbeat(timeoutMs?: number): void {
    const wasSuspended = adapters.getDeviceTime() - previousTime > MIN_SUSPENSION_MS;
    previousTime = adapters.getDeviceTime();
    if (!connection.isOnline()) return;
    if (wasSuspended) connection.announceReconnection();
    const endExpectation = connection.expectAnswer('read', timeoutMs);
    backend.getDocument(PROBE_PATH).then(endExpectation, endExpectation);
    clock.refreshMeasurement();
  }

  const timer = setInterval(() => sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  addCleanup(() => clearInterval(timer));
  addCleanup(
    adapters.deviceStatus.subscribe(({ isForeground }, previousStatus) => {
      if (isForeground && !previousStatus.isForeground) sendHeartbeat(RESUME_TIMEOUT_MS);
    }),
  );
  addCleanup(connection.subscribeToOnline((isOnline) => isOnline && clock.refreshMeasurement()));
  if (connection.isOnline()) clock.refreshMeasurement();
}
