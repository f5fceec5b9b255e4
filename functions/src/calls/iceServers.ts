// The operator's STUN and TURN servers, with credentials in the format of coturn's `use-auth-secret`.
import { createHmac } from 'node:crypto';
import type { IceServer } from '../../../src/types/calls';

const CREDENTIAL_LIFETIME_SEC = 3_600;

export function buildIceServers(urlList: string, secret: string, userId: string, serverTime: number): IceServer[] {
  const username = `${Math.floor(serverTime / 1_000) + CREDENTIAL_LIFETIME_SEC}:${userId}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return (urlList.match(/[^\s,]+/g) ?? []).map((url) => {
    if (/^stuns?:/.test(url)) return { urls: [url] };
    if (/^turns?:/.test(url)) return { urls: [url], username, credential };
    throw new Error(`ICE_SERVER_URLS entries must start with stun:, stuns:, turn: or turns:, received ${url}`);
  });
}
