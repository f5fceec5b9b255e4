// A Backend that forwards every call to `hostBackend` in a worker.
import { createBirpc } from 'birpc';
import type { Backend, ErrorListener, QuerySpec, Unsubscribe } from '../../types/backend';
import {
  deserializeError,
  getChannelOptions,
  type HostFunctions,
  type MessageEndpoint,
  type PageFunctions,
  type RequestName,
  type SerializedError,
} from './backendProtocol';

interface Subscription {
  onValue(value: unknown): void;
  onError?: ErrorListener;
}

export async function createRemoteBackend(endpoint: MessageEndpoint, settings: object): Promise<Backend> {
  const subscriptions = new Map<number, Subscription>();
  let lastOperationId = 0;
  // birpc would discard a listener's exception, so listeners run in their own microtask.
  const functions: PageFunctions = {
    emitValue: (id, value) => queueMicrotask(() => subscriptions.get(id)?.onValue(value)),
    emitError: (id, error) => queueMicrotask(() => subscriptions.get(id)?.onError?.(deserializeError(error))),
  };
  const host = createBirpc<HostFunctions<object>, PageFunctions>(functions, getChannelOptions(endpoint));

  function sendRequest<Result>(name: RequestName, ...args: unknown[]): Promise<Result> {
    return host
      .sendRequest(name, args)
      .catch((error: SerializedError) => Promise.reject(deserializeError(error))) as Promise<Result>;
  }

  function subscribeToTarget<T>(
    target: string | QuerySpec,
    onValue: (value: T) => void,
    onError?: ErrorListener,
  ): Unsubscribe {
    const operationId = ++lastOperationId;
    subscriptions.set(operationId, { onValue, onError });
    void host.startSubscription(operationId, target);
    return () => void (subscriptions.delete(operationId) && host.cancelOperation.asEvent(operationId));
  }

  await host.openBackend(settings);
  return {
    signIn: (customToken) => sendRequest('signIn', customToken),
    signOut: () => sendRequest('signOut'),
    getAuthenticatedUserId: () => sendRequest('getAuthenticatedUserId'),
    // A contract's schema cannot be posted, and only the server uses it.
    callFunction: ({ name }, request) => sendRequest('callFunction', { name }, request),
    commitWrites: (writes) => sendRequest('commitWrites', writes),
    getDocument: (path) => sendRequest('getDocument', path),
    getDocuments: (query) => sendRequest('getDocuments', query),
    setNetworkEnabled: (isEnabled) => sendRequest('setNetworkEnabled', isEnabled),
    subscribeToDocument: subscribeToTarget,
    subscribeToQuery: subscribeToTarget,
    probeHost(signal) {
      const operationId = ++lastOperationId;
      signal.addEventListener('abort', () => host.cancelOperation.asEvent(operationId));
      return host.probeHost(operationId);
    },
  };
}
