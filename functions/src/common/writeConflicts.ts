// Repeats a read and its conditional write when another write came between them.
import { retry } from 'es-toolkit/function';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_RETRY_COUNT = 8;
const BASE_DELAY_MS = 50;
const MAX_DELAY_MS = 2_000;

export function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return (error as { code?: number }).code === status;
}

/** Backs off exponentially, with jitter. Rejects with the last conflict after `MAX_RETRY_COUNT` retries. */
export function retryOnConflict<T>(operation: () => Promise<T>): Promise<T> {
  return retry(operation, {
    retries: MAX_RETRY_COUNT,
    delay: (attemptIndex) => Math.random() * Math.min(BASE_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS),
    shouldRetry: (error) => hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION),
  });
}
