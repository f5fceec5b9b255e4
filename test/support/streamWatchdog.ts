// Under concurrent writes the Firestore emulator sometimes corrupts the frames of a gRPC listen stream. The SDK then
// waits forever, or backs off for a minute. This detects such a stream and replaces it.
import { setTimeout as delay } from 'node:timers/promises';
import { resetConnection } from '../../src/services/sync/connectionMonitor';
import type { Backend } from '../../src/types/backend';
import { isPermissionDenied } from '../../src/types/errors';

const PROBE_INTERVAL_MS = 4_000;

export function addStreamWatchdog(backend: Backend): Backend {
  let isNetworkEnabled = true;
  const timer = setInterval(async () => {
    if (!isNetworkEnabled) return;
    // The rules deny this read, and a denial proves that the stream works.
    const probeResult = backend.getDocument('probes/stream').catch(isPermissionDenied);
    const isResponsive = await Promise.race([probeResult, delay(PROBE_INTERVAL_MS - 100, false, { ref: false })]);
    if (!isResponsive && isNetworkEnabled) resetConnection(backend);
  }, PROBE_INTERVAL_MS).unref();

  return {
    ...backend,
    setNetworkEnabled: (isEnabled) => backend.setNetworkEnabled((isNetworkEnabled = isEnabled)),
    signOut() {
      isNetworkEnabled = false;
      clearInterval(timer);
      return backend.signOut();
    },
  };
}
