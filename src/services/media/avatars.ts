// Profile pictures: choosing and uploading the user's own, and caching everyone's.
import { AppError } from '../../domain/common/errors';
import { assertMediaSize, MEDIA_LIMITS } from '../../domain/media/mediaLimits';
import type { Unsubscribe } from '../../types/backend';
import { createBatchedTask } from '../../utils/scheduling';
import type { Downloads } from './downloads';
import { getAvatarPath } from './filePaths';
import { AVATAR_SIDE, createAvatarImage } from './imageProcessing';
import type { MediaContext } from './mediaContext';
import { toAppError } from './transfers';

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;

export interface Avatars {
  getAvatarUri(avatarKey: string): string | undefined;
  /** Calls `onUri` once the picture is cached. A failed download is repeated until the returned function is called. */
  subscribeToAvatar(avatarKey: string, onUri: (uri: string) => void): Unsubscribe;
  /** Opens the picker and caches the choice under a new key. Resolves to that key, or `undefined` on cancellation. */
  pickAvatar(): Promise<string | undefined>;
  /** Needs a connection. The profile may reference `avatarKey` once this resolves. */
  uploadAvatarObject(avatarKey: string): Promise<void>;
}

export function createAvatars(context: MediaContext, downloads: Downloads): Avatars {
  const { core, device, files } = context;

  function getAvatarUri(avatarKey: string): string | undefined {
    const state = files.getFileState(getAvatarPath(avatarKey));
    if (state?.status !== 'stored' || !state.imageHeader) return undefined;
    return Math.max(state.imageHeader.width, state.imageHeader.height) <= AVATAR_SIDE ? state.uri : undefined;
  }

  async function loadAvatar(objectKey: string): Promise<void> {
    const path = getAvatarPath(objectKey);
    if (getAvatarUri(objectKey) || (await files.openFile(path)) || !core.connection.isOnline()) return;
    await downloads.downloadObject({ objectKey, path, minBytes: 1, maxBytes: MEDIA_LIMITS.avatar.maxBytes });
  }

  return {
    getAvatarUri,
    subscribeToAvatar(avatarKey, onUri) {
      const controller = new AbortController();
      async function attemptLoad(retryDelayMs: number): Promise<void> {
        await loadAvatar(avatarKey).catch((error: unknown) => core.reportError('Loading an avatar', error));
        const uri = getAvatarUri(avatarKey);
        if (controller.signal.aborted || core.signal.aborted) return;
        if (uri) return onUri(uri);
        const retryLoad = (): void => void attemptLoad(Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS));
        if (core.connection.isOnline()) createBatchedTask(retryLoad, retryDelayMs, controller.signal)();
      }
      const unsubscribe = core.connection.subscribeToOnline(() => void attemptLoad(MIN_RETRY_DELAY_MS));
      void attemptLoad(MIN_RETRY_DELAY_MS);
      return () => {
        unsubscribe();
        controller.abort();
      };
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
        await context.uploadObject(
          { objectKey, kind: 'avatar', content },
          { onProgress: () => undefined, signal: core.signal },
        );
      } catch (error) {
        throw toAppError(error, 'media.errors.uploadFailed');
      }
    },
  };
}
