// Jobs that merge a few fields into a document that the user owns.
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { Backend, DocumentWrite } from '../../types/backend';
import { JobRejection } from './job';
import type { JobQueue } from './jobQueue';

export interface DocumentWrites {
  /** Also writes a new `serverUpdatedAt`. Queued writes to one path become one. A refused write is dropped. */
  enqueueWrite(path: string, fields: object, delayMs?: number): void;
  /** A copy from the server is older than these. */
  getPendingFields(path: string): object | undefined;
}

/** The SDK repeats a commit after a transient error, so every rejection is final. */
export async function commitOrReject(backend: Backend, writes: DocumentWrite[]): Promise<void> {
  await backend.commitWrites(writes).catch((cause: unknown) => {
    throw new JobRejection(`The server refused the write to ${writes[0]?.path}`, { cause });
  });
}

/** Merges the fields and a new `serverUpdatedAt` into the document. */
export function commitFields(backend: Backend, { path, fields }: DocumentWrite): Promise<void> {
  return commitOrReject(backend, [{ path, fields: { ...fields, serverUpdatedAt: SERVER_TIMESTAMP }, merge: true }]);
}

export function createDocumentWrites(jobs: JobQueue, backend: Backend): DocumentWrites {
  const store = jobs.registerHandler<DocumentWrite>({
    kind: 'writeFields',
    getCategory: () => 'change',
    runJobs: ([write]) => commitFields(backend, write),
  });
  const getPendingFields = (path: string): object | undefined => store.getRecord(path)?.payload.fields;

  return {
    getPendingFields,
    enqueueWrite(path, fields, delayMs) {
      const payload = { path, fields: { ...getPendingFields(path), ...fields } };
      store.enqueueJob({ id: path, orderingKey: path, payload, delayMs });
    },
  };
}
