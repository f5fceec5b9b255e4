// One retry, for the emulator faults that docs/testing.md lists. Rules tests and fault injection have none.
const isRetried = !/test[\\/]rules|faultInjection/i.test(expect.getState().testPath);
jest.retryTimes(isRetried ? 1 : 0, { logErrorsBeforeRetry: true });
