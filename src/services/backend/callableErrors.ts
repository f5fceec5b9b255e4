// Classifies a callable's error as a refusal, a server fault or a connection failure.
import type { FunctionsError } from 'firebase/functions';
import type { ErrorReason } from '../../domain/common/errors';

/** The SDK reports both status 500 and no response as `internal`. Only its message has the status, 0 for no response. */
const HTTP_STATUS_PATTERN = /\[[1-5]\d\d\]$/;

export function getCallableErrorReason({ details, message }: FunctionsError): ErrorReason {
  const reason = (details as { reason?: ErrorReason } | undefined)?.reason;
  return reason ?? (HTTP_STATUS_PATTERN.test(message) ? 'common.errors.serverFault' : 'common.errors.unreachable');
}
