import { createTypingStates } from '../typingStates';

jest.useFakeTimers();

function createSubject({ kind = 'direct', isOnline = true } = {}) {
  const backend = { commitWrites: jest.fn(async () => undefined), subscribeToDocument: jest.fn(() => jest.fn()) };
  const core = {
    backend,
    userId: 'alice',
    clock: { getServerTime: () => Date.now() },
    adapters: { getDeviceTime: () => Date.now() },
    connection: { isOnline: () => isOnline },
  };
  const outbox = { lastQueuedIds: new Map() };
  const tables = { conversations: { getRecord: () => ({ kind }) } };
  return { backend, outbox, ...createTypingStates({ core, tables, outbox }) };
}

test.each([
  [{}, 3],
  [{ kind: 'group' }, 0],
  [{ isOnline: false }, 0],
])('30 s of typing with %j makes %i writes', (options, expectedCount) => {
  const { backend, reportTyping } = createSubject(options);
  for (let keystrokeIndex = 0; keystrokeIndex < 300; keystrokeIndex++) {
    reportTyping('alice_bob');
    jest.advanceTimersByTime(100);
  }
  expect(backend.commitWrites).toHaveBeenCalledTimes(expectedCount);
});

test('after a sent message, the next status is written within 5 s of the previous one', () => {
  const { backend, outbox, reportTyping } = createSubject();
  reportTyping('alice_bob');
  outbox.lastQueuedIds.set('alice_bob', 'sent');
  const writeCounts = [4_999, 1].map((elapsedMs) => {
    jest.advanceTimersByTime(elapsedMs);
    reportTyping('alice_bob');
    return backend.commitWrites.mock.calls.length;
  });
  expect(writeCounts).toEqual([1, 2]);
});

test('ignores an expired status, and expires a current one after 12 s', () => {
  const { backend, subscribeToPeerTyping } = createSubject();
  const onChange = jest.fn();
  subscribeToPeerTyping('alice_bob', 'bob', onChange);
  const [, emitState] = backend.subscribeToDocument.mock.calls[0];
  const typedAt = Date.now();
  [null, { serverUpdatedAt: typedAt - 12_000 }, { serverUpdatedAt: typedAt }].forEach((state) => emitState(state));
  jest.advanceTimersByTime(11_999);
  expect(onChange.mock.calls).toEqual([[typedAt]]);
  jest.advanceTimersByTime(1);
  expect(onChange).toHaveBeenLastCalledWith(0);
});
