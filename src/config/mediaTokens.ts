// Colors of images, the viewer and the storage bar.
import type { StorageCategory } from '../types/media';

/** White text reaches 4.5:1 on each of these fills. */
export const MEDIA_FILLS = { placeholder: '#2C4A66', controls: '#14283C', viewer: '#05090D' };

export const STORAGE_FILLS: Record<'light' | 'dark', Record<StorageCategory, string>> = {
  light: { messages: '#085FA3', images: '#0B7551', files: '#7B3FE4', cache: '#B24A03' },
  dark: { messages: '#6EC1FF', images: '#5BE0A8', files: '#C4A7FF', cache: '#FFB570' },
};
