// Encrypts, signs and posts one Web Push request.
import { createHash } from 'node:crypto';
import type { Agent } from 'node:https';
import { defineSecret, defineString } from 'firebase-functions/params';
import { RING_TIMEOUT_MS } from '../../../src/domain/call/callStateMachine';
import type { PushPayload } from '../../../src/types/notifications';
import { encodePayload } from './pushPayload';
import type { PushTarget } from './pushTarget';

const REQUEST_TIMEOUT_MS = 5_000;
const DEFAULT_TTL_SECONDS = 86_400;

const vapidPublicKey = defineString('VAPID_PUBLIC_KEY', { default: '', description: 'Empty disables Web Push' });
const vapidSubject = defineString('VAPID_SUBJECT', { default: '', description: 'A mailto: or https: contact URL' });
export const vapidPrivateKey = defineSecret('VAPID_PRIVATE_KEY');

export function isWebPushEnabled(): boolean {
  return vapidPublicKey.value() !== '';
}

/** The default `agent` connects only to public IP addresses. Redirects are not followed. */
export async function postPayload(
  subscription: PushTarget['subscription'],
  payload: PushPayload,
  agent?: Agent,
): Promise<void> {
  const { sendNotification } = await import('web-push');
  const { eventId } = payload.type === 'show' ? payload.notification : payload;
  const isCall = payload.type === 'show' && payload.notification.kind === 'call';
  await sendNotification(subscription, encodePayload(payload), {
    agent: agent ?? (await import('request-filtering-agent')).globalHttpsAgent,
    vapidDetails: {
      subject: vapidSubject.value(),
      publicKey: vapidPublicKey.value(),
      privateKey: vapidPrivateKey.value(),
    },
    // A dismissal has the topic of its notification, so it replaces one that the push service still holds.
    topic: createHash('sha256').update(eventId).digest('base64url').slice(0, 32),
    TTL: isCall ? RING_TIMEOUT_MS / 1_000 : DEFAULT_TTL_SECONDS,
    urgency: 'high',
    timeout: REQUEST_TIMEOUT_MS,
  });
}
