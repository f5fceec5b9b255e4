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
  return { backend, ...createTypingStates(core, { conversations: { getRecord: () => ({ kind }) } }) };
}

test.each([
  [{}, 3],
  [{ kind: 'group' }, 0],
  [{ isOnline: false }, 0],
])('15 s of typing with %j makes %i writes', (options, expectedCount) => {
  const { backend, reportTyping } = createSubject(options);
  for (let keystrokeIndex = 0; keystrokeIndex < 150; keystrokeIndex++) {
    reportTyping('alice_bob');
    jest.advanceTimersByTime(100);
  }
  expect(backend.commitWrites).toHaveBeenCalledTimes(expectedCount);
});

test('ignores an expired status, and expires a current one after 7 s', () => {
  const { backend, subscribeToPeerTyping } = createSubject();
  const onChange = jest.fn();
  subscribeToPeerTyping('alice_bob', 'bob', onChange);
  const [, emitState] = backend.subscribeToDocument.mock.calls[0];
  const typedAt = Date.now();
  [null, { serverUpdatedAt: typedAt - 7_000 }, { serverUpdatedAt: typedAt }].forEach((state) => emitState(state));
  jest.advanceTimersByTime(6_999);
  expect(onChange.mock.calls).toEqual([[typedAt]]);
  jest.advanceTimersByTime(1);
  expect(onChange).toHaveBeenLastCalledWith(0);
});
