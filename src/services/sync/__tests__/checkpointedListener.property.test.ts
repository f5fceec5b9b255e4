import fc from 'fast-check';
import { createMemoryBackend } from '../../../../test/fakes/memoryBackend';
import { subscribeFromCheckpoint } from '../checkpointedListener';

test('pages through a backlog of any size and density before it reports being current', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: 1_500 }),
      fc.constantFrom(0, 1, 900, 400_000),
      async (documentCount, intervalMs) => {
        const backend = createMemoryBackend('user');
        for (let index = 0; index < documentCount; index++)
          backend.setDocument(`items/${index}`, { serverUpdatedAt: 1_000_000 + index * intervalMs });
        const receivedIds = new Set();
        await new Promise((resolve) => {
          subscribeFromCheckpoint({
            backend,
            query: { path: 'items' },
            checkpoint: 0,
            confirmedServerTime: 0,
            onBatch({ documents, isCurrent }) {
              documents.forEach(({ id }) => receivedIds.add(id));
              if (isCurrent) resolve();
            },
          });
        });
        expect(receivedIds.size).toBe(documentCount);
      },
    ),
    { numRuns: 25 },
  );
});
