// One retry, for the emulator faults that docs/testing.md lists. The long fault injection run has none.
jest.retryTimes(process.env.FAULT_OPERATION_COUNT ? 0 : 1, { logErrorsBeforeRetry: true });
