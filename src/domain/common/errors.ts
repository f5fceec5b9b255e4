// Errors that carry a reason which the interface can translate.
import type { english } from '../../i18n/english';

type Translations = typeof english;

/** A translation key of the form `section.errors.name`. */
export type ErrorReason = {
  [Section in keyof Translations]: Translations[Section] extends { errors: infer Errors }
    ? `${Section}.errors.${keyof Errors & string}`
    : never;
}[keyof Translations];

export class AppError extends Error {
  constructor(
    readonly reason: ErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export function isPermissionDenied(error: unknown): boolean {
  return (error as { code?: string } | null)?.code === 'permission-denied';
}

const TRANSIENT_REASONS: ErrorReason[] = [
  'common.errors.unreachable',
  'common.errors.serverFault',
  'auth.errors.mailUnavailable',
];

/** Whether the same callable request may succeed later. */
export function isTransientFailure(error: unknown): boolean {
  return error instanceof AppError && TRANSIENT_REASONS.includes(error.reason);
}

export function hasErrorReason(error: unknown, reason: ErrorReason): boolean {
  return error instanceof AppError && error.reason === reason;
}
