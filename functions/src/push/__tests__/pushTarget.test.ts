import { isPublicHttpsUrl, parsePushTarget } from '../pushTarget';

test.each(['https://push.example.com/send/abc?token=1', 'https://push.example.com:443/abc'])(
  'accepts %s',
  (endpoint) => {
    expect(isPublicHttpsUrl(endpoint)).toBe(true);
  },
);

test.each([
  'http://push.example.com/abc',
  'https://push.example.com:8443/abc',
  'https://user:secret@push.example.com/abc',
  'https://localhost/abc',
  'https://localhost./abc',
  'https://app.localhost/abc',
  'https://service.internal./abc',
  'https://printer.local/abc',
  'https://127.0.0.1/abc',
  'https://2130706433/abc',
  'https://0x7f.1/abc',
  'https://10.0.0.1/abc',
  'https://[::1]/abc',
  'https://[::ffff:127.0.0.1]/abc',
  'file:///abc',
  '',
])('rejects %j', (endpoint) => {
  expect(isPublicHttpsUrl(endpoint)).toBe(false);
});

test('parses only a registration with a complete, public subscription', () => {
  const preferences = { language: 'ja', showsPreviews: false };
  const subscription = { endpoint: 'https://push.example.com/abc', keys: { p256dh: 'key', auth: 'secret' } };
  const encodeToken = (value) => JSON.stringify({ ...preferences, token: JSON.stringify(value) });
  expect(parsePushTarget(encodeToken(subscription))).toEqual({ ...preferences, subscription });
  const invalidTokens = [
    '{',
    'null',
    encodeToken('development-token'),
    encodeToken({ endpoint: subscription.endpoint }),
    encodeToken({ ...subscription, endpoint: 'https://localhost/abc' }),
  ];
  for (const pushToken of invalidTokens) expect(parsePushTarget(pushToken)).toBeNull();
});
