// A mock push service on loopback that decrypts what it receives (RFC 8291).
import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';

const HOST = '127.0.0.1';

function decryptBody(body: Buffer, receiverKey, authSecret: Buffer) {
  const salt = body.subarray(0, 16);
  const headerLength = 21 + body[20];
  const senderKey = body.subarray(21, headerLength);
  const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), receiverKey.getPublicKey(), senderKey]);
  const inputKey = Buffer.from(hkdfSync('sha256', receiverKey.computeSecret(senderKey), authSecret, keyInfo, 32));
  const deriveBytes = (name, length) =>
    Buffer.from(hkdfSync('sha256', inputKey, salt, `Content-Encoding: ${name}\0`, length));
  const decipher = createDecipheriv('aes-128-gcm', deriveBytes('aes128gcm', 16), deriveBytes('nonce', 12));
  decipher.setAuthTag(body.subarray(-16));
  const record = Buffer.concat([decipher.update(body.subarray(headerLength, -16)), decipher.final()]);
  return JSON.parse(record.subarray(0, record.lastIndexOf(2)).toString());
}

export async function startPushServer() {
  const receiverKey = createECDH('prime256v1');
  const authSecret = randomBytes(16);
  const keys = { p256dh: receiverKey.generateKeys('base64url'), auth: authSecret.toString('base64url') };
  const state = { requests: [], connectionCount: 0, statusCode: 201, resetCount: 0 };
  const server = createServer(async (request, response) => {
    if (state.resetCount > 0) {
      state.resetCount--;
      return request.socket.destroy();
    }
    state.requests.push({
      headers: request.headers,
      payload: decryptBody(await buffer(request), receiverKey, authSecret),
    });
    response.writeHead(state.statusCode).end();
  });
  server.on('connection', () => state.connectionCount++);
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();
  return Object.assign(state, {
    port,
    subscription: { endpoint: 'https://push.example.test/subscription', keys },
    /** Connects every request to this server, with no DNS lookup. */
    agent: Object.assign(new Agent(), { createConnection: () => connect(port, HOST) }),
    closeServer: () => server.close(),
  });
}
