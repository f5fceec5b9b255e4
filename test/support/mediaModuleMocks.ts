// Mocks of the native modules that attachments use.
jest.mock('expo-image', () => ({ Image: jest.requireActual('react-native').Image }));
