// Defers loading a Backend until its first use, keeping the order of calls.
import { delay } from 'es-toolkit/promise/delay';
import type { ErrorReporter } from '../../types/adapters';
import type { Backend, Unsubscribe } from '../../types/backend';

const LOAD_RETRY_DELAY_MS = 2_000;

export function createLazyBackend(loadBackend: () => Promise<Backend>, reportError: ErrorReporter): Backend {
  let backendPromise: Promise<Backend> | undefined;

  // On desktop the load is a network request until the service worker has cached the bundle.
  async function loadWithRetry(): Promise<Backend> {
    try {
      return await loadBackend();
    } catch (error) {
      reportError('loadBackend', error);
      await delay(LOAD_RETRY_DELAY_MS);
      return loadWithRetry();
    }
  }

  function withBackend<T>(operation: (backend: Backend) => T | Promise<T>): Promise<T> {
    backendPromise ??= loadWithRetry();
    return backendPromise.then(operation);
  }

  function subscribeWhenLoaded(attachListener: (backend: Backend) => Unsubscribe): Unsubscribe {
    let isActive = true;
    let detachListener: Unsubscribe | undefined;
    void withBackend((backend) => {
      if (isActive) detachListener = attachListener(backend);
    });
    return () => {
      isActive = false;
      detachListener?.();
    };
  }

  return {
    signIn: (customToken) => withBackend((backend) => backend.signIn(customToken)),
    async signOut() {
      await withBackend((backend) => backend.signOut());
      backendPromise = undefined;
    },
    getAuthenticatedUserId: () => withBackend((backend) => backend.getAuthenticatedUserId()),
    callFunction: (contract, request) => withBackend((backend) => backend.callFunction(contract, request)),
    commitWrites: (writes) => withBackend((backend) => backend.commitWrites(writes)),
    getDocument: <T>(path: string) => withBackend((backend) => backend.getDocument<T>(path)),
    getDocuments: (query) => withBackend((backend) => backend.getDocuments(query)),
    subscribeToDocument: (path, onValue, onError) =>
      subscribeWhenLoaded((backend) => backend.subscribeToDocument(path, onValue, onError)),
    subscribeToQuery: (query, onUpdate, onError) =>
      subscribeWhenLoaded((backend) => backend.subscribeToQuery(query, onUpdate, onError)),
    probeHost: (signal) => withBackend((backend) => backend.probeHost(signal)),
    setNetworkEnabled: (isEnabled) => withBackend((backend) => backend.setNetworkEnabled(isEnabled)),
  };
}
