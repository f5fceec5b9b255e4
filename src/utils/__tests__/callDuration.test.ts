import { formatCallDuration } from '../callDuration';

test.each([
  [0, '0:00'],
  [59, '0:59'],
  [60, '1:00'],
  [3_599, '59:59'],
  [3_600, '1:00:00'],
  [36_065, '10:01:05'],
])('formats %i seconds as %s', (durationSec, expectedText) => {
  expect(formatCallDuration(durationSec)).toBe(expectedText);
});
