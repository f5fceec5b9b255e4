// Reads a video's duration and first frame, on phones.
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

const LOAD_TIMEOUT_MS = 15_000;

function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    function checkStatus({ status }: Pick<VideoPlayer, 'status'>): void {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error('The player cannot load the video'));
    }
    player.addListener('statusChange', checkStatus);
    checkStatus(player);
  });
}

/** The caller releases `thumbnail`. */
export async function readFirstFrame(uri: string): Promise<{ durationMs: number; thumbnail: VideoThumbnail }> {
  const player = createVideoPlayer(uri);
  try {
    await withTimeout(() => waitUntilReady(player), LOAD_TIMEOUT_MS);
    const [thumbnail] = await player.generateThumbnailsAsync([0]);
    if (!thumbnail) throw new Error('The video has no frame');
    return { durationMs: player.duration * 1_000, thumbnail };
  } finally {
    player.release();
  }
}
