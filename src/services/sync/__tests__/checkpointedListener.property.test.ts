import fc from 'fast-check';
import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { createMemoryBackend } from '../../../../test/fakes/memoryBackend';
import { SESSION } from '../../../../test/support/memoryServer';
import { createAccountCore } from '../../account/accountCore';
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
        const controller = new AbortController();
        await new Promise((resolve) => {
          subscribeFromCheckpoint(
            createAccountCore({ ...createFakeAdapters(), backend }, { ...SESSION, signedInAt: 0 }, controller.signal),
            {
              query: { path: 'items' },
              checkpoint: 0,
              onBatch({ documents, isCurrent }) {
                documents.forEach(({ id }) => receivedIds.add(id));
                if (isCurrent) resolve();
              },
            },
          );
        });
        controller.abort();
        expect(receivedIds.size).toBe(documentCount);
      },
    ),
    { numRuns: 25 },
  );
});
