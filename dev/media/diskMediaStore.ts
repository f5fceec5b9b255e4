// The fake MediaStore: a client of the media server, which keeps files on disk.
import { AppError } from '../../src/domain/common/errors';
import type { Backend } from '../../src/types/backend';
import type { FileUploader, MediaStore } from '../../src/types/media';
import { rejectOnAbort } from '../../src/utils/scheduling';
import type { ServiceAddresses } from '../ports';

export function createDiskMediaStore(
  { host, ports }: ServiceAddresses,
  backend: Backend,
  putContent: FileUploader,
): MediaStore {
  async function buildUrl(action: string, query: Record<string, string>): Promise<string> {
    const userId = (await backend.getAuthenticatedUserId()) ?? '';
    return `http://${host}:${ports.media}/${action}?${new URLSearchParams({ ...query, userId })}`;
  }

  async function callServer<T>(action: string, query: Record<string, string>): Promise<T> {
    const response = await fetch(await buildUrl(action, query), { method: 'POST' });
    const { result, reason, message } = await response.json();
    if (!response.ok) throw new AppError(reason, message);
    return result;
  }

  return {
    async upload({ objectKey, kind, content }, onProgress, signal) {
      const needsUpload = callServer<boolean>('needsUpload', { objectKey, kind, bytes: String(content.size) });
      if (await rejectOnAbort(needsUpload, signal)) {
        const url = await buildUrl('upload', { objectKey, kind });
        const status = await putContent(url, content, { headers: {}, onProgress, signal });
        if (status !== 200) throw new AppError('media.errors.uploadFailed', `The media server returned ${status}`);
      }
      onProgress(content.size);
    },
    async downloadUrl(objectKey) {
      await callServer('assertExists', { objectKey });
      return buildUrl('download', { objectKey });
    },
    remove: (objectKey) => callServer('remove', { objectKey }),
  };
}
