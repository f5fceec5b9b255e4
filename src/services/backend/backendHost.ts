// Runs a Backend in a worker, for the page's `createRemoteBackend`.
import { createBirpc } from 'birpc';
import type { Backend } from '../../types/backend';
import {
  getChannelOptions,
  serializeError,
  type HostFunctions,
  type MessageEndpoint,
  type PageFunctions,
} from './backendProtocol';

export function hostBackend<Settings>(endpoint: MessageEndpoint, createBackend: (settings: Settings) => Backend): void {
  const cancellations = new Map<number, () => void>();
  let backend: Backend;

  const functions: HostFunctions<Settings> = {
    openBackend(settings) {
      backend = createBackend(settings);
    },
    sendRequest: (name, args) =>
      Reflect.apply(backend[name], backend, args).catch((error: unknown) => Promise.reject(serializeError(error))),
    startSubscription(operationId, target) {
      const emitValue = (value: unknown): void => void page.emitValue.asEvent(operationId, value);
      const emitError = (error: unknown): void => void page.emitError.asEvent(operationId, serializeError(error));
      const unsubscribe =
        typeof target === 'string'
          ? backend.subscribeToDocument(target, emitValue, emitError)
          : backend.subscribeToQuery(target, emitValue, emitError);
      cancellations.set(operationId, unsubscribe);
    },
    probeHost(operationId) {
      const controller = new AbortController();
      cancellations.set(operationId, () => controller.abort());
      return backend.probeHost(controller.signal).finally(() => cancellations.delete(operationId));
    },
    cancelOperation(operationId) {
      cancellations.get(operationId)?.();
      cancellations.delete(operationId);
    },
  };
  const page = createBirpc<PageFunctions, HostFunctions<Settings>>(functions, getChannelOptions(endpoint));
}
