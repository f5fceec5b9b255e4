// Deletes old objects that nothing references. A stored cursor spreads a large bucket over several runs.
import { limitAsync } from 'es-toolkit/promise';
import { objectKeySchema } from '../../../src/domain/media/mediaCallables';
import { database, readDocument } from '../common/database';
import { DAY_MS } from '../common/rateLimit';
import type { ObjectPage } from './bucket';
import { isObjectReferenced } from './objectPolicy';

/** A message that is queued on an offline device may still need a newer object. */
export const MIN_OBJECT_AGE_MS = 30 * DAY_MS;
const CURSOR_PATH = 'maintenance/mediaCleanup';
const MAX_CONCURRENT_CHECKS = 25;

interface CleanupTarget {
  listObjects(startAfterKey: string, maxCount: number): Promise<ObjectPage>;
  deleteObject(objectKey: string): Promise<void>;
}

export async function deleteUnreferencedObjects(
  bucket: CleanupTarget,
  currentTime: number,
  { pageSize = 1_000, maxPageCount = 20 } = {},
): Promise<void> {
  const deleteIfUnreferenced = limitAsync(async (objectKey: string) => {
    if (!(await isObjectReferenced(objectKey))) await bucket.deleteObject(objectKey);
  }, MAX_CONCURRENT_CHECKS);

  let startAfterKey = (await readDocument<{ startAfterKey: string }>(CURSOR_PATH))?.startAfterKey ?? '';
  for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex++) {
    const { objects, hasMore } = await bucket.listObjects(startAfterKey, pageSize);
    // A key of another form is not the app's: the bucket may have other uses.
    const candidates = objects.filter(
      ({ objectKey, modifiedAt }) =>
        currentTime - modifiedAt > MIN_OBJECT_AGE_MS && objectKeySchema.safeParse(objectKey).success,
    );
    await Promise.all(candidates.map(({ objectKey }) => deleteIfUnreferenced(objectKey)));
    startAfterKey = (hasMore && objects.at(-1)?.objectKey) || '';
    await database.doc(CURSOR_PATH).set({ startAfterKey });
    if (!startAfterKey) return;
  }
}
