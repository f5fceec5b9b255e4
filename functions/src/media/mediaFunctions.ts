// Media functions: presigned URLs for the bucket, removal and the scheduled cleanup.
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { AppError } from '../../../src/domain/common/errors';
import {
  removeMediaContract,
  signMediaDownloadContract,
  signMediaUploadContract,
} from '../../../src/domain/media/mediaCallables';
import { createSessionCallable } from '../common/callable';
import { consumeRateLimit, HOUR_MS } from '../common/rateLimit';
import { BUCKET_SECRETS, deleteObject, hasObject, listObjects, presignDownload, presignUpload } from './bucket';
import { deleteUnreferencedObjects } from './objectCleanup';
import { authorizeRemoval, authorizeUpload } from './objectPolicy';
import { completePendingReleases, completeRelease, RELEASES_PATH } from './objectReleases';

const MAX_UPLOADS_PER_HOUR = 1_000;
const BUCKET_OPTIONS = { secrets: BUCKET_SECRETS };

export const signMediaUpload = createSessionCallable(
  signMediaUploadContract,
  async (request, { userId }) => {
    authorizeUpload(userId, request);
    if (await hasObject(request.objectKey)) return null;
    await consumeRateLimit(`signMediaUpload_${userId}`, MAX_UPLOADS_PER_HOUR, HOUR_MS);
    return presignUpload(request.objectKey, request.bytes);
  },
  BUCKET_OPTIONS,
);

/** A key is unguessable and appears only in documents that its audience can read, so possessing it grants the read. */
export const signMediaDownload = createSessionCallable(
  signMediaDownloadContract,
  async ({ objectKey }) => {
    if (await hasObject(objectKey)) return presignDownload(objectKey);
    throw new AppError('media.errors.notFound', `objectKey ${objectKey} is not in the bucket`);
  },
  BUCKET_OPTIONS,
);

export const removeMedia = createSessionCallable(
  removeMediaContract,
  async ({ objectKey }, { userId }) => {
    await authorizeRemoval(userId, objectKey);
    await deleteObject(objectKey);
  },
  BUCKET_OPTIONS,
);

export const onObjectReleased = onDocumentCreated(
  { ...BUCKET_OPTIONS, document: `${RELEASES_PATH}/{releaseId}`, retry: true },
  ({ data }) => data && completeRelease(data),
);

export const cleanUpMedia = onSchedule(
  { ...BUCKET_OPTIONS, schedule: 'every day 03:00', timeoutSeconds: 540 },
  async () => {
    await completePendingReleases();
    await deleteUnreferencedObjects({ listObjects, deleteObject }, Date.now());
  },
);
