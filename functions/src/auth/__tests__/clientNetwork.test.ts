import { getClientNetwork } from '../clientNetwork';

test.each([
  [undefined, '192.0.2.1'],
  ['2001:db8::1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:db8:1:2::', '2001:db8:1:2::/64'],
  ['2001:db8::1', '2001:db8:0:0::/64'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
])('X-Forwarded-For %s has the network %s', (headerValue, expectedNetwork) => {
  expect(getClientNetwork({ header: () => headerValue, ip: '192.0.2.1' })).toBe(expectedNetwork);
});
