import { buildIceServers } from '../iceServers';

test('has no servers unless the operator lists some', () => {
  expect(buildIceServers('', 'secret', 'alice', 0)).toEqual([]);
});

test('gives only TURN servers a credential, which expires in one hour', () => {
  expect(buildIceServers('stun:turn.test, turns:turn.test:443?transport=tcp', 'secret', 'alice', 1_000_000)).toEqual([
    { urls: ['stun:turn.test'] },
    // printf 4600:alice | openssl dgst -sha1 -hmac secret -binary | base64
    { urls: ['turns:turn.test:443?transport=tcp'], username: '4600:alice', credential: 'a3AFq0ZxH8TvdQLL5U+temOYdmc=' },
  ]);
});

test('names an entry that has no scheme', () => {
  expect(() => buildIceServers('turn.test', 'secret', 'alice', 0)).toThrow(/ICE_SERVER_URLS.*turn\.test/);
});
