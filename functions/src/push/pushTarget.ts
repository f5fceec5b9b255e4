// Validates a device's pushToken, which the client wrote.
import { isIP } from 'node:net';
import { z } from 'zod/v3';
import type { PushRegistration } from '../../../src/types/notifications';

const LOCAL_DOMAIN_PATTERN = /\.(localhost|local|internal|arpa)$/;

/** Checks the URL only. The HTTPS agent checks the addresses that its host name resolves to. */
export function isPublicHttpsUrl(endpoint: string): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { protocol, port, username, password, hostname } = new URL(endpoint);
  if (protocol !== 'https:' || port || username || password) return false;
  const domain = hostname.replace(/\.+$/, '');
  return domain.includes('.') && !isIP(domain) && !LOCAL_DOMAIN_PATTERN.test(domain);
}

const registrationSchema = z.object({ token: z.string(), language: z.string(), showsPreviews: z.boolean() });
const subscriptionSchema = z.object({
  endpoint: z.string().refine(isPublicHttpsUrl),
  keys: z.object({ p256dh: z.string(), auth: z.string() }),
});

export interface PushTarget extends Omit<PushRegistration, 'token'> {
  subscription: z.infer<typeof subscriptionSchema>;
}

/** Returns `null` unless `pushToken` holds a Web Push subscription with a public https endpoint. */
export function parsePushTarget(pushToken: string): PushTarget | null {
  try {
    const { token, ...preferences } = registrationSchema.parse(JSON.parse(pushToken));
    return { ...preferences, subscription: subscriptionSchema.parse(JSON.parse(token)) };
  } catch {
    return null;
  }
}

/** Safari ends a subscription at its third push that shows no notification. */
export function requiresNotification({ subscription }: PushTarget): boolean {
  return new URL(subscription.endpoint).hostname.endsWith('.push.apple.com');
}
