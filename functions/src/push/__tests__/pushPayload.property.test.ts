import fc from 'fast-check';
import { encodePayload, MAX_PAYLOAD_BYTES } from '../pushPayload';

const textArbitrary = fc
  .tuple(fc.constantFrom('a', '"', '\u0001', 'น้ำ', '👩🏽‍🍳', '👨‍👩‍👧‍👦', '\u0301'), fc.nat(2_500))
  .map(([unit, count]) => unit.repeat(count));

test('fits any title and body into one push message, and changes only what does not fit', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (title, body) => {
      const payload = { type: 'show', deviceId: 'device', notification: { eventId: 'event', title, body } };
      const json = encodePayload(payload);
      const { notification } = JSON.parse(json);
      expect(Buffer.byteLength(json)).toBeLessThanOrEqual(MAX_PAYLOAD_BYTES);
      expect(title.startsWith(notification.title) && body.startsWith(notification.body)).toBe(true);
      if (Buffer.byteLength(JSON.stringify(payload)) <= MAX_PAYLOAD_BYTES) expect(JSON.parse(json)).toEqual(payload);
    }),
  );
});
