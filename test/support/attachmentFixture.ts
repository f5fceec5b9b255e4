// The `attachment` map of an image message.
import { randomUUID } from 'node:crypto';

export function buildImageAttachment(uploaderId: string) {
  const objectKey = `${uploaderId}/${randomUUID()}`;
  return { id: randomUUID(), objectKey, mime: 'image/png', bytes: 2_048, fileName: 'pier.png', width: 40, height: 30 };
}
