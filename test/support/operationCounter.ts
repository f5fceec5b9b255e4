// Counts the documents that a device reads and writes, as Firestore bills them: an empty query result is one read.
import type { Backend } from '../../src/types/backend';

export function createOperationCounter() {
  const counts = { readCount: 0, writeCount: 0 };
  const wrapBackend = (backend: Backend): Backend => ({
    ...backend,
    commitWrites(writes) {
      counts.writeCount += writes.length;
      return backend.commitWrites(writes);
    },
    getDocument(path) {
      // The stream probe is denied without a rule lookup.
      if (!path.startsWith('probes/')) counts.readCount++;
      return backend.getDocument(path);
    },
    async getDocuments(query) {
      const documents = await backend.getDocuments(query);
      counts.readCount += Math.max(1, documents.length);
      return documents;
    },
    subscribeToDocument: (path, onValue) =>
      backend.subscribeToDocument(path, (value) => {
        counts.readCount++;
        onValue(value);
      }),
    subscribeToQuery(query, onUpdate, onError) {
      let minReadCount = 1;
      return backend.subscribeToQuery(
        query,
        (update) => {
          counts.readCount += Math.max(minReadCount, update.changedDocuments.length);
          minReadCount = 0;
          onUpdate(update);
        },
        onError,
      );
    },
  });
  return { counts, wrapBackend };
}
