// Keeps the fake MediaStore's files on disk and serves them to every dev device. It applies the functions' policy but,
// like the Auth emulator, trusts the user id that a caller states.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { authorizeRemoval, authorizeUpload } from '../../functions/src/media/objectPolicy';
import { AppError } from '../../src/domain/common/errors';
import { objectKeySchema, uploadRequestSchema } from '../../src/domain/media/mediaCallables';
import type { ServiceAddresses } from '../ports';

async function receiveFile(request: IncomingMessage, filePath: string): Promise<void> {
  const partialPath = `${filePath}.${randomUUID()}.partial`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await pipeline(request, createWriteStream(partialPath));
    if (!existsSync(filePath)) await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

async function sendFile(response: ServerResponse, filePath: string): Promise<void> {
  response.writeHead(200, {
    'content-type': 'application/octet-stream',
    'content-length': (await stat(filePath)).size,
    'content-disposition': 'attachment',
    'cache-control': 'no-store',
  });
  await pipeline(createReadStream(filePath), response);
}

async function runAction(directory: string, request: IncomingMessage, response: ServerResponse): Promise<unknown> {
  const { pathname, searchParams } = new URL(request.url!, 'http://localhost');
  // The one S3 request that the emulated functions send: DeleteObject, after a recall or an account deletion.
  if (request.method === 'DELETE') {
    return rm(path.join(directory, objectKeySchema.parse(pathname.slice(1))), { force: true });
  }
  const { userId, kind, ...query } = Object.fromEntries(searchParams);
  if (!userId) throw new AppError('common.errors.signedOut', 'userId is required');
  const objectKey = objectKeySchema.parse(query.objectKey);
  const filePath = path.join(directory, objectKey);
  const checkUpload = (bytes: string | undefined): void =>
    authorizeUpload(userId, uploadRequestSchema.parse({ objectKey, kind, bytes: Number(bytes) }));

  switch (pathname) {
    case '/needsUpload':
      checkUpload(query.bytes);
      return !existsSync(filePath);
    case '/upload':
      checkUpload(request.headers['content-length']);
      return receiveFile(request, filePath);
    case '/assertExists':
      if (existsSync(filePath)) return;
      throw new AppError('media.errors.notFound', `objectKey ${objectKey} is not on disk`);
    case '/download':
      return sendFile(response, filePath);
    case '/remove':
      await authorizeRemoval(userId, objectKey);
      return rm(filePath, { force: true });
    default:
      throw new Error(`pathname ${pathname} is not an action`);
  }
}

export async function startMediaServer({ host, ports }: ServiceAddresses, directory: string): Promise<void> {
  const server = createServer((request, response) => {
    for (const name of ['origin', 'methods', 'headers']) response.setHeader(`access-control-allow-${name}`, '*');
    function sendJson(status: number, body: object): void {
      if (!response.headersSent)
        response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    }
    if (request.method === 'OPTIONS') return sendJson(200, {});
    runAction(directory, request, response).then(
      (result) => sendJson(200, { result }),
      ({ reason = 'common.errors.invalidRequest', message }: AppError) => sendJson(400, { reason, message }),
    );
  });
  await once(server.listen(ports.media, host), 'listening');
}
