// Compensates for two faults of the Firestore emulator under concurrent writes. It can corrupt the frames of a gRPC
// listen stream, after which the SDK waits forever. And a listener can miss a write that commits while it attaches.
import { setTimeout as delay } from 'node:timers/promises';
import type { Backend, QuerySpec } from '../../src/types/backend';
import { isPermissionDenied } from '../../src/domain/common/errors';

const PROBE_INTERVAL_MS = 4_000;
const MAX_PROBE_TIMEOUT_MS = 32_000;

export function addStreamWatchdog(backend: Backend): Backend {
  const activeQueries = new Set<QuerySpec>();
  let isNetworkEnabled = true;
  let isSignedOut = false;

  async function probeStream() {
    // The rules deny this read, and a denial proves that the stream works.
    if (!(await backend.getDocument('probes/stream').catch(isPermissionDenied))) return false;
    // Another limit makes it another target, whose result reaches the listener through the SDK's cache.
    await Promise.allSettled(
      [...activeQueries].map((query) => backend.getDocuments({ ...query, limit: query.limit + 1 })),
    );
    return true;
  }

  /** Probes never overlap and their timeout doubles. Otherwise they would keep a slow emulator overloaded. */
  async function runProbes() {
    for (let timeoutMs = PROBE_INTERVAL_MS; !isSignedOut;) {
      await delay(PROBE_INTERVAL_MS, undefined, { ref: false });
      if (!isNetworkEnabled || isSignedOut) continue;
      const isResponsive = await Promise.race([probeStream(), delay(timeoutMs, false, { ref: false })]);
      const needsNewStreams = !isResponsive && isNetworkEnabled;
      if (needsNewStreams) [false, true].forEach((isEnabled) => backend.setNetworkEnabled(isEnabled));
      timeoutMs = needsNewStreams ? Math.min(2 * timeoutMs, MAX_PROBE_TIMEOUT_MS) : PROBE_INTERVAL_MS;
    }
  }
  void runProbes();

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
      isSignedOut = true;
      return backend.signOut();
    },
  };
}
