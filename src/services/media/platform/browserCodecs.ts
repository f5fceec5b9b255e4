// Decodes and encodes images, and reads a video's first frame, with the browser's codecs.
import { AppError } from '../../../domain/common/errors';
import type { MediaDevice } from '../../../types/media';

const VIDEO_EVENT_TIMEOUT_MS = 15_000;
const POSTER_TIME_SEC = 0.1;

/** An image is encoded right after it is measured, so one decoding serves both. */
const measuredBitmaps = new WeakMap<Blob, ImageBitmap>();

function decodeHeic(content: Blob): Promise<ImageBitmap> {
  const worker = new Worker('/heic-worker.js');
  return new Promise<ImageBitmap>((resolve, reject) => {
    worker.onmessage = ({ data }) => (data instanceof ImageBitmap ? resolve(data) : reject(new Error(data)));
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new AppError('common.errors.offline', 'heic-worker.js failed to load'));
    };
    worker.postMessage(content);
  }).finally(() => worker.terminate());
}

function decodeImage(content: Blob): Promise<ImageBitmap> {
  return createImageBitmap(content).catch(async (error: unknown) => {
    if (/^ftyp(hei|hev|m[is]f1)/.test(await content.slice(4, 12).text())) return decodeHeic(content);
    throw error;
  });
}

function waitForVideoEvent(video: HTMLVideoElement, type: 'loadedmetadata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(type, resolve, { once: true });
    video.onerror = () => reject(new Error(`The video failed with code ${video.error?.code}`));
    setTimeout(() => reject(new Error(`No ${type} event within ${VIDEO_EVENT_TIMEOUT_MS} ms`)), VIDEO_EVENT_TIMEOUT_MS);
  });
}

function seekVideo(video: HTMLVideoElement, timeSec: number): Promise<unknown> {
  video.currentTime = timeSec;
  return waitForVideoEvent(video, 'seeked');
}

export const browserCodecs: Pick<MediaDevice, 'measureImage' | 'encodeImage' | 'readVideo'> = {
  async measureImage(content) {
    const bitmap = await decodeImage(content);
    measuredBitmaps.set(content, bitmap);
    return { width: bitmap.width, height: bitmap.height };
  },
  async encodeImage(content, { format, quality, region, outputSize: { width, height }, transform }) {
    const bitmap = measuredBitmaps.get(content) ?? (await decodeImage(content));
    measuredBitmaps.delete(content);
    const { degrees = 0, isMirrored = false } = transform ?? {};
    const canvas = degrees % 180 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.setTransform(isMirrored ? -1 : 1, 0, 0, 1, canvas.width / 2, canvas.height / 2);
    context.rotate((degrees * Math.PI) / 180);
    context.translate(-width / 2, -height / 2);
    context.drawImage(bitmap, region.originX, region.originY, region.width, region.height, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return new Uint8Array(await blob.arrayBuffer());
  },
  async readVideo(content) {
    const uri = URL.createObjectURL(content);
    const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: uri });
    try {
      await waitForVideoEvent(video, 'loadedmetadata');
      // A live recording states no duration until its end has been read.
      if (video.duration === Infinity) await seekVideo(video, Number.MAX_SAFE_INTEGER);
      await seekVideo(video, Math.min(POSTER_TIME_SEC, video.duration / 2));
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')!.drawImage(video, 0, 0);
      return { durationMs: video.duration * 1_000, frame: await canvas.convertToBlob({ type: 'image/jpeg' }) };
    } finally {
      video.removeAttribute('src');
      video.load();
      URL.revokeObjectURL(uri);
    }
  },
};
