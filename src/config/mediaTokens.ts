// Colors of images, the viewer and the storage bar, and the viewer's gestures.
import type { StorageCategory } from '../types/media';

/** White text reaches 4.5:1 on each of these fills. */
export const MEDIA_FILLS = { placeholder: '#2C4A66', controls: '#14283C', viewer: '#05090D' };
/** Over a picture. White text reaches 4.5:1 on it even where the picture is white. */
export const PILL_FILL = 'rgba(0, 0, 0, 0.58)';

export const STORAGE_FILLS: Record<'light' | 'dark', Record<StorageCategory, string>> = {
  light: { messages: '#085FA3', images: '#0B7551', files: '#7B3FE4', cache: '#B24A03' },
  dark: { messages: '#6EC1FF', images: '#5BE0A8', files: '#C4A7FF', cache: '#FFB570' },
};

export const SWIPE = { activationDistance: 10, pageDistance: 50, closeDistance: 100, settleMs: 160 };
/** Rounding leaves a picture that is zoomed out slightly above 1. */
export const MIN_ZOOMED_SCALE = 1.01;
