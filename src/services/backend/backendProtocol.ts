// The calls between a page and the worker that hosts its Backend. One channel carries all, so they keep their order.
import type { BirpcOptions } from 'birpc';
import { AppError, type ErrorReason } from '../../domain/common/errors';
import type { Backend, QuerySpec } from '../../types/backend';

export type MessageEndpoint = Pick<Worker, 'postMessage' | 'onmessage'>;
export type RequestName = Exclude<keyof Backend, 'subscribeToDocument' | 'subscribeToQuery' | 'probeHost'>;

/** `postMessage` would drop an error's class, `code` and `reason`. */
export interface SerializedError {
  message: string;
  code?: string;
  reason?: ErrorReason;
}

/** The page chooses each `operationId`. */
export interface HostFunctions<Settings> {
  openBackend(settings: Settings): void;
  /** Rejects with a `SerializedError`. */
  sendRequest(name: RequestName, args: unknown[]): Promise<unknown>;
  /** A string is the path of a document. */
  startSubscription(operationId: number, target: string | QuerySpec): void;
  probeHost(operationId: number): Promise<boolean>;
  cancelOperation(operationId: number): void;
}

export interface PageFunctions {
  emitValue(operationId: number, value: unknown): void;
  emitError(operationId: number, error: SerializedError): void;
}

/** Calls have no timeout, because a write stays pending while the device is offline. */
export function getChannelOptions(endpoint: MessageEndpoint): Pick<BirpcOptions, 'post' | 'on' | 'timeout'> {
  return {
    post: (message) => endpoint.postMessage(message),
    on: (listener) => void (endpoint.onmessage = ({ data }) => listener(data)),
    timeout: -1,
  };
}

export function serializeError(error: unknown): SerializedError {
  const { message, code, reason } = error as SerializedError;
  return { message, code, reason };
}

export function deserializeError({ message, code, reason }: SerializedError): Error {
  return reason ? new AppError(reason, message) : Object.assign(new Error(message), { code });
}
