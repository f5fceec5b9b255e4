// Encodes a payload within the size that every push service accepts.
import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { PushPayload } from '../../../src/types/notifications';
import { takeGraphemes } from '../../../src/utils/text';

/** 4,096 bytes less the aes128gcm header, padding delimiter and authentication tag. */
export const MAX_PAYLOAD_BYTES = 3_993;

export function encodePayload(payload: PushPayload): string {
  const json = JSON.stringify(payload);
  if (payload.type === 'dismiss' || Buffer.byteLength(json) <= MAX_PAYLOAD_BYTES) return json;
  const { notification } = payload;
  const field = notification.body.length >= notification.title.length ? 'body' : 'title';
  const graphemeCount = Math.floor(countGraphemes(notification[field]) / 2);
  const text = graphemeCount === 0 ? '' : takeGraphemes(notification[field], graphemeCount);
  return encodePayload({ ...payload, notification: { ...notification, [field]: text } });
}
