// Profile pictures: choosing and uploading the user's own, and caching everyone's.
import { AppError } from '../../domain/common/errors';
import { assertMediaSize, MEDIA_LIMITS } from '../../domain/media/mediaLimits';
import type { Downloads } from './downloads';
import { getAvatarPath } from './filePaths';
import { createAvatarImage } from './imageProcessing';
import type { MediaContext } from './mediaContext';
import { toAppError } from './transfers';

export interface Avatars {
  getAvatarUri(avatarKey: string): string | undefined;
  /** Resolves to `undefined` if the picture is neither cached nor reachable. */
  loadAvatar(avatarKey: string): Promise<string | undefined>;
  /** Opens the picker and caches the choice under a new key. Resolves to that key, or `undefined` on cancellation. */
  pickAvatar(): Promise<string | undefined>;
  /** Needs a connection. The profile may reference `avatarKey` once this resolves. */
  uploadAvatarObject(avatarKey: string): Promise<void>;
}

export function createAvatars(context: MediaContext, downloads: Downloads): Avatars {
  const { core, device, files } = context;

  function getAvatarUri(avatarKey: string): string | undefined {
    const state = files.getFileState(getAvatarPath(avatarKey));
    return state?.status === 'stored' ? state.uri : undefined;
  }

  return {
    getAvatarUri,
    async loadAvatar(objectKey) {
      const path = getAvatarPath(objectKey);
      if (!getAvatarUri(objectKey) && !(await files.openFile(path))) {
        await downloads.downloadObject({ objectKey, path, minBytes: 1, maxBytes: MEDIA_LIMITS.avatar.maxBytes });
      }
      return getAvatarUri(objectKey);
    },
    async pickAvatar() {
      const [file] = await device.pickFiles('image', false);
      if (!file) return undefined;
      try {
        assertMediaSize('image', file.content.size);
        const avatarKey = context.generateObjectKey();
        await files.writeFile(getAvatarPath(avatarKey), (await createAvatarImage(device, file.content)).bytes);
        return avatarKey;
      } finally {
        device.releasePickedFile(file.content);
      }
    },
    async uploadAvatarObject(objectKey) {
      const content = await files.openFile(getAvatarPath(objectKey));
      if (!content) throw new AppError('media.errors.notFound', `avatarKey ${objectKey} has no local file`);
      try {
        await (
          await context.connectToStore()
        ).upload({ objectKey, kind: 'avatar', content }, () => undefined, core.signal);
      } catch (error) {
        throw toAppError(error, 'media.errors.uploadFailed');
      }
    },
  };
}
