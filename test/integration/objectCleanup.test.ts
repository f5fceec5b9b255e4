import { database } from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { deleteUnreferencedObjects, MIN_OBJECT_AGE_MS } from '../../functions/src/media/objectCleanup';

test('deletes only old, unreferenced objects of the app, and resumes where the last run ended', async () => {
  const [firstKey, referencedKey, recentKey, lastKey] = Array.from(
    { length: 4 },
    () => `${randomUUID()}/${randomUUID()}`,
  ).sort();
  const objectKeys = new Set([firstKey, referencedKey, recentKey, lastKey, 'operator/backup.zip']);
  await database.collection('favorites').add({ objectKeys: [referencedKey] });
  const bucket = {
    deleteObject: async (objectKey) => void objectKeys.delete(objectKey),
    async listObjects(startAfterKey, maxCount) {
      const objects = [...objectKeys]
        .filter((objectKey) => objectKey > startAfterKey)
        .map((objectKey) => ({ objectKey, modifiedAt: objectKey === recentKey ? 1 : 0 }));
      return { objects: objects.slice(0, maxCount), hasMore: objects.length > maxCount };
    },
  };

  await deleteUnreferencedObjects(bucket, MIN_OBJECT_AGE_MS + 1, { pageSize: 1, maxPageCount: 3 });
  expect([objectKeys.has(firstKey), objectKeys.has(lastKey)]).toEqual([false, true]);
  await deleteUnreferencedObjects(bucket, MIN_OBJECT_AGE_MS + 1, { pageSize: 1, maxPageCount: 2 });
  expect([...objectKeys]).toEqual([referencedKey, recentKey, 'operator/backup.zip']);
});
