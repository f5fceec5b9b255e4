// Rate limits of one account. docs/security.md and the notices in safety.json state them.
import type { ErrorReason } from './errors';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
  /** The default is `common.errors.rateLimited`. */
  reason?: ErrorReason;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export const RATE_LIMITS = {
  message: { maxCount: 2_000, windowMs: 10 * MINUTE_MS },
  /** Edits, reactions and updates of shared notes. */
  change: { maxCount: 2_000, windowMs: 10 * MINUTE_MS },
  startCall: { maxCount: 200, windowMs: HOUR_MS, reason: 'safety.errors.callLimit' },
  createGroup: { maxCount: 50, windowMs: 24 * HOUR_MS, reason: 'safety.errors.groupLimit' },
  openInvitation: { maxCount: 120, windowMs: HOUR_MS },
  submitReport: { maxCount: 20, windowMs: HOUR_MS },
  requestDeletionCode: { maxCount: 20, windowMs: HOUR_MS },
  findUser: { maxCount: 200, windowMs: HOUR_MS },
  contactRequest: { maxCount: 50, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;
