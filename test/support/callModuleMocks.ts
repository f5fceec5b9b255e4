// Mocks of the native modules that calls use.
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async () => undefined),
  stop: jest.fn(async () => undefined),
}));
