import { readOperatorSettings } from '../environment';

const setEnvironment = (variables) => jest.replaceProperty(process, 'env', variables);
afterEach(() => jest.restoreAllMocks());

test.each([
  [' https://tern.example.com ', 'https://tern.example.com/'],
  ['https://tern.example.com/', 'https://tern.example.com/'],
  ['', 'tern://'],
])('EXPO_PUBLIC_APP_URL "%s" gives links under %s', (value, expectedUrl) => {
  setEnvironment({ EXPO_PUBLIC_APP_URL: value });
  expect(readOperatorSettings()).toEqual({ appUrl: expectedUrl });
});

test.each([
  ['EXPO_PUBLIC_APP_URL', 'https://example.com/tern'],
  ['EXPO_PUBLIC_TERMS_URL', 'example.com/terms'],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', 'mailto:help@example.com'],
])('an invalid %s is named', (name, value) => {
  setEnvironment({ [name]: value });
  expect(readOperatorSettings).toThrow(name);
});
