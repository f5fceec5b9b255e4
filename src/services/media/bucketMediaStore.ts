// MediaStore on the operator's S3-compatible bucket, through URLs that the media functions presign.
import { AppError } from '../../domain/common/errors';
import {
  removeMediaContract,
  signMediaDownloadContract,
  signMediaUploadContract,
} from '../../domain/media/mediaCallables';
import type { Backend } from '../../types/backend';
import type { FileUploader, MediaStore } from '../../types/media';
import { rejectOnAbort } from '../../utils/scheduling';

/** 412 answers `if-none-match` when an earlier attempt has stored the object. */
const STORED_STATUSES = [200, 412];

export function createBucketMediaStore(backend: Backend, putContent: FileUploader): MediaStore {
  return {
    async upload({ objectKey, kind, content }, onProgress, signal) {
      const target = await rejectOnAbort(
        backend.callFunction(signMediaUploadContract, { objectKey, kind, bytes: content.size }),
        signal,
      );
      if (target) {
        const status = await putContent(target.url, content, { headers: target.headers, onProgress, signal });
        if (!STORED_STATUSES.includes(status)) {
          throw new AppError('media.errors.uploadFailed', `PUT ${objectKey} returned status ${status}`);
        }
      }
      onProgress(content.size);
    },
    downloadUrl: (objectKey) => backend.callFunction(signMediaDownloadContract, { objectKey }),
    remove: (objectKey) => backend.callFunction(removeMediaContract, { objectKey }),
  };
}
