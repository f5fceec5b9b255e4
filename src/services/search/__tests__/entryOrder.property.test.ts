import fc from 'fast-check';
import { createTimeSlicer } from '../../../utils/scheduling';
import { compareEntries, mergeSortedRuns } from '../entryOrder';

test('merging sorted runs equals a stable sort of their entries', async () => {
  const entry = fc.record({ item: fc.record({ serverAt: fc.nat(20), id: fc.nat() }) });
  const run = fc.array(entry).map((entries) => Object.freeze(entries.toSorted(compareEntries)));
  await fc.assert(
    fc.asyncProperty(fc.array(run), async (runs) => {
      expect(await mergeSortedRuns(runs, createTimeSlicer())).toEqual(runs.flat().sort(compareEntries));
    }),
  );
});
