// Jest projects: pure logic, components under both phone presets, and tests that need the emulators.
const ESM_ONLY_PACKAGES = 'node-diff3';

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': '<rootDir>/test/support/esbuildTransform.js' },
  transformIgnorePatterns: [`node_modules/(?!${ESM_ONLY_PACKAGES})`],
  modulePathIgnorePatterns: ['<rootDir>/dev/data'],
};

const UNCOMPILED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|uuid|standard-navigation';

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/__tests__/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  transform: { '\\.mjs$': '<rootDir>/test/support/esbuildTransform.js' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES}|${ESM_ONLY_PACKAGES})`,
    'node_modules/@react-native/babel-preset',
    'node_modules/react-native-(reanimated|worklets)/plugin',
  ],
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,functions/src}/**/__tests__/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/commonSetup.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeProject,
      displayName: 'emulator',
      setupFilesAfterEnv: ['<rootDir>/test/support/emulatorRetries.ts'],
      testMatch: ['<rootDir>/test/{rules,integration}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/emulatorEnvironment.ts', '<rootDir>/test/support/commonSetup.ts'],
    },
  ],
};
