// Mocks of the native modules that attachments use.
jest.mock('expo-image', () => ({ Image: jest.requireActual('react-native').Image }));

jest.mock('expo-audio', () => {
  const recorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(async () => undefined),
    record: jest.fn(),
    stop: jest.fn(async () => undefined),
    getStatus: jest.fn(() => ({ isRecording: true, durationMillis: 12_000, metering: -20 })),
  };
  return {
    ...jest.requireActual('expo-audio/build/RecordingConstants'),
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setAudioModeAsync: jest.fn(async () => undefined),
    useAudioRecorder: () => recorder,
    createAudioPlayer: jest.fn(() => ({
      addListener: jest.fn(() => ({ remove: jest.fn() })),
      seekTo: jest.fn(async () => undefined),
      play: jest.fn(),
      pause: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
    })),
  };
});

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn(async () => null) }));

jest.mock('expo-video', () => {
  const player = {
    status: 'readyToPlay',
    duration: 2.5,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    generateThumbnailsAsync: jest.fn(async () => [{ release: jest.fn() }]),
    pause: jest.fn(),
    release: jest.fn(),
  };
  return {
    createVideoPlayer: () => player,
    useVideoPlayer: () => player,
    VideoView: jest.requireActual('react-native').View,
  };
});
