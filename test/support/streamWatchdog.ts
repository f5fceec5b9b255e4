// Compensates for two faults of the Firestore emulator under concurrent writes. It can corrupt the frames of a gRPC
// listen stream, after which the SDK waits forever. And a listener can miss a write that commits while it attaches.
import { setTimeout as delay } from 'node:timers/promises';
import type { Backend, QuerySpec } from '../../src/types/backend';
import { isPermissionDenied } from '../../src/domain/common/errors';

const PROBE_INTERVAL_MS = 4_000;

export function addStreamWatchdog(backend: Backend): Backend {
  const activeQueries = new Set<QuerySpec>();
  let isNetworkEnabled = true;
  const timer = setInterval(async () => {
    if (!isNetworkEnabled) return;
    // The rules deny this read, and a denial proves that the stream works.
    const probeResult = backend.getDocument('probes/stream').catch(isPermissionDenied);
    const isResponsive = await Promise.race([probeResult, delay(PROBE_INTERVAL_MS - 100, false, { ref: false })]);
    if (!isResponsive && isNetworkEnabled) [false, true].forEach((isEnabled) => backend.setNetworkEnabled(isEnabled));
    // Another limit makes it another target, whose result reaches the listener through the SDK's cache.
    for (const query of activeQueries)
      backend.getDocuments({ ...query, limit: query.limit + 1 }).catch(() => undefined);
  }, PROBE_INTERVAL_MS).unref();

  return {
    ...backend,
    setNetworkEnabled: (isEnabled) => backend.setNetworkEnabled((isNetworkEnabled = isEnabled)),
    subscribeToQuery(query, onUpdate) {
      activeQueries.add(query);
      const unsubscribe = backend.subscribeToQuery(query, onUpdate);
      return () => {
        activeQueries.delete(query);
        unsubscribe();
      };
    },
    signOut() {
      activeQueries.clear();
      isNetworkEnabled = false;
      clearInterval(timer);
      return backend.signOut();
    },
  };
}
