// Encrypts, signs and posts one Web Push request.
import { createHash } from 'node:crypto';
import type { Agent } from 'node:https';
import { once, retry } from 'es-toolkit/function';
import type { GlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { RING_TIMEOUT_MS } from '../../../src/domain/call/callLimits';
import type { PushPayload } from '../../../src/types/notifications';
import { encodePayload } from './pushPayload';
import type { PushTarget } from './pushTarget';

const REQUEST_TIMEOUT_MS = 5_000;
const IDLE_SOCKET_TIMEOUT_MS = 30_000;
const DEFAULT_TTL_SECONDS = 86_400;
/** Per host, so that a slow push service delays only its own requests. */
export const MAX_SOCKET_COUNT = 32;

const vapidPublicKey = defineString('VAPID_PUBLIC_KEY', { default: '', description: 'Empty disables Web Push' });
const vapidSubject = defineString('VAPID_SUBJECT', { default: '', description: 'A mailto: or https: contact URL' });
export const vapidPrivateKey = defineSecret('VAPID_PRIVATE_KEY');

/** For a function that posts to every device of a group. The default is 80 concurrent events in 256 MiB. */
export const FAN_OUT_OPTIONS = {
  secrets: [vapidPrivateKey],
  memory: '512MiB',
  concurrency: 20,
} satisfies GlobalOptions;

/** The instance's connection pool. It connects only to public IP addresses. */
export const loadPushAgent = once(async (): Promise<Agent> => {
  const { RequestFilteringHttpsAgent } = await import('request-filtering-agent');
  return new RequestFilteringHttpsAgent({
    keepAlive: true,
    maxSockets: MAX_SOCKET_COUNT,
    timeout: IDLE_SOCKET_TIMEOUT_MS,
  });
});

/** A push service can close a pooled socket while the instance is suspended. */
function isStaleSocketError(error: unknown): boolean {
  return ['ECONNRESET', 'EPIPE'].includes((error as NodeJS.ErrnoException).code ?? '');
}

export function isWebPushEnabled(): boolean {
  return vapidPublicKey.value() !== '';
}

/** Redirects are not followed. */
export async function postPayload(
  subscription: PushTarget['subscription'],
  payload: PushPayload,
  agent?: Agent,
): Promise<void> {
  const { sendNotification } = await import('web-push');
  const { eventId } = payload.type === 'dismiss' ? payload : payload.notification;
  // An update shows nothing by itself, so it must not replace a notification that is still undelivered.
  const topic = payload.type === 'update' ? `${eventId}/update` : eventId;
  const isCall = payload.type === 'show' && payload.notification.kind === 'call';
  const options = {
    agent: agent ?? (await loadPushAgent()),
    vapidDetails: {
      subject: vapidSubject.value(),
      publicKey: vapidPublicKey.value(),
      privateKey: vapidPrivateKey.value(),
    },
    // A dismissal has the topic of its notification, so it replaces one that the push service still holds.
    topic: createHash('sha256').update(topic).digest('base64url').slice(0, 32),
    TTL: isCall ? RING_TIMEOUT_MS / 1_000 : DEFAULT_TTL_SECONDS,
    urgency: 'high',
    timeout: REQUEST_TIMEOUT_MS,
  } as const;
  await retry(() => sendNotification(subscription, encodePayload(payload), options), {
    retries: 1,
    shouldRetry: isStaleSocketError,
  });
}
