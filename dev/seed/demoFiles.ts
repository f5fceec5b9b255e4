// Creates the demo data's photos, avatars and documents on the media server.
import { randomUUID } from 'node:crypto';
import type { User } from '../../src/domain/account/user';
import type { UploadRequest } from '../../src/domain/media/mediaCallables';
import type { Attachment } from '../../src/domain/message/message';
import { readServiceAddresses } from '../launcher/settings';
import { drawLandscape, type LandscapeName } from './landscapeImages';

const PHOTO_SIZE = { width: 960, height: 720 };
const PREVIEW_SIZE = { width: 128, height: 96 };
const AVATAR_SIDE = 256;

async function seedObject(owner: User, kind: UploadRequest['kind'], content: Buffer): Promise<string> {
  const { host, ports } = readServiceAddresses();
  const objectKey = `${owner.id}/${randomUUID()}`;
  const query = new URLSearchParams({ userId: owner.id, objectKey, kind });
  const response = await fetch(`http://${host}:${ports.media}/upload?${query}`, {
    method: 'PUT',
    // Drawing blocks the event loop, and an idle connection could time out meanwhile.
    headers: { connection: 'close' },
    body: new Uint8Array(content),
  });
  if (!response.ok) throw new Error(`The upload of objectKey ${objectKey} returned status ${response.status}`);
  return objectKey;
}

/** Resolves to the object key. */
export function seedAvatar(owner: User, landscape: LandscapeName): Promise<string> {
  return seedObject(owner, 'avatar', drawLandscape(landscape, AVATAR_SIDE, AVATAR_SIDE));
}

export async function seedPhoto(owner: User, landscape: LandscapeName): Promise<Attachment> {
  const content = drawLandscape(landscape, PHOTO_SIZE.width, PHOTO_SIZE.height);
  const objectKey = await seedObject(owner, 'image', content);
  return {
    id: randomUUID(),
    objectKey,
    mime: 'image/jpeg',
    bytes: content.length,
    fileName: `${landscape}.jpg`,
    preview: drawLandscape(landscape, PREVIEW_SIZE.width, PREVIEW_SIZE.height).toString('base64'),
    ...PHOTO_SIZE,
  };
}

/** One A5 page. `lines` are ASCII without parentheses or backslashes. */
function encodePdf(lines: string[]): Buffer {
  const stream = `BT /F1 13 Tf 24 TL 48 540 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Courier >>',
  ];
  let body = '%PDF-1.4\n';
  let offsetTable = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(
    `${body}${offsetTable}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

export async function seedPdf(owner: User, fileName: string, lines: string[]): Promise<Attachment> {
  const content = encodePdf(lines);
  const objectKey = await seedObject(owner, 'file', content);
  return { id: randomUUID(), objectKey, mime: 'application/pdf', bytes: content.length, fileName };
}
