// Mocks of the native modules that calls use.
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async (runTask) => void runTask()),
  updateNotification: jest.fn(async () => undefined),
  stop: jest.fn(async () => undefined),
}));
