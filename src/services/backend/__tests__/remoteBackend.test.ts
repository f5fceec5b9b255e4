import { waitUntil } from '../../../../test/support/waitUntil';
import { revokeDeviceContract } from '../../../domain/account/accountCallables';
import { AppError, isPermissionDenied, isTransientFailure } from '../../../domain/common/errors';
import { hostBackend } from '../backendHost';
import { createRemoteBackend } from '../remoteBackend';

const createDenial = () => Object.assign(new Error('denied'), { code: 'permission-denied' });

let channel;
afterEach(() => channel.port1.close());

function connectBackend(createBackend) {
  channel = new MessageChannel();
  hostBackend(channel.port1, createBackend);
  return createRemoteBackend(channel.port2, { projectId: 'demo' });
}

test('passes settings, arguments and results, in call order', async () => {
  const calls = [];
  const recordCall = async (...args) => calls.push(args);
  const backend = await connectBackend((settings) => {
    calls.push(settings);
    return { commitWrites: recordCall, callFunction: recordCall, subscribeToDocument: (path) => calls.push(path) };
  });
  void backend.commitWrites([{ path: 'a/1', fields: {} }]);
  backend.subscribeToDocument('a/1', () => {});
  expect(await backend.callFunction(revokeDeviceContract, { deviceId: 'd' })).toBe(4);
  expect(calls).toEqual([
    { projectId: 'demo' },
    [[{ path: 'a/1', fields: {} }]],
    'a/1',
    [{ name: 'revokeDevice' }, { deviceId: 'd' }],
  ]);
});

test('a rejection keeps the code and the reason that decide whether a job is retried', async () => {
  const backend = await connectBackend(() => ({
    commitWrites: () => Promise.reject(createDenial()),
    callFunction: () => Promise.reject(new AppError('common.errors.unreachable', 'no response')),
  }));
  expect(await backend.commitWrites([]).catch(isPermissionDenied)).toBe(true);
  expect(await backend.callFunction(revokeDeviceContract, {}).catch(isTransientFailure)).toBe(true);
});

test('listeners share one order, and an update in transit does not reach a removed listener', async () => {
  const hostListeners = {};
  const addListener = (path, onValue, onError) => {
    hostListeners[path] = { onValue, onError };
    return () => delete hostListeners[path];
  };
  const backend = await connectBackend(() => ({
    subscribeToDocument: addListener,
    subscribeToQuery: ({ path }, ...listeners) => addListener(path, ...listeners),
  }));
  const events = [];
  const recordEvent = (event) => events.push(event);
  const unsubscribe = backend.subscribeToDocument('removed', recordEvent);
  backend.subscribeToDocument('document', recordEvent);
  backend.subscribeToQuery({ path: 'query', limit: 1 }, recordEvent, ({ code }) => recordEvent(code));
  await waitUntil(() => expect(hostListeners.query).toBeDefined());

  unsubscribe();
  ['removed', 'query', 'document', 'query'].forEach((path, index) => hostListeners[path].onValue(index));
  hostListeners.query.onError(createDenial());
  await waitUntil(() => expect(events).toEqual([1, 2, 3, 'permission-denied']));
  await waitUntil(() => expect(Object.keys(hostListeners)).toEqual(['document', 'query']));
});

test('an abort ends a probe that hangs', async () => {
  const backend = await connectBackend(() => ({
    probeHost: (signal) => new Promise((resolve) => signal.addEventListener('abort', () => resolve(false))),
  }));
  const controller = new AbortController();
  const probe = backend.probeHost(controller.signal);
  controller.abort();
  expect(await probe).toBe(false);
});
