// Reads the boxes of the ISO base media format, which MP4, QuickTime, HEIF and AVIF files share.
import { readAscii } from './imageMetadata';

export interface IsoBox {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
}

type ParentBox = Pick<IsoBox, 'bodyStart' | 'end'> & { type?: string };

/** Returns `null` unless a box starts at `start` and ends by `limit`. `bytes` needs only its header. */
export function parseBox(bytes: Uint8Array, start: number, limit: number): IsoBox | null {
  if (start + 8 > limit) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isLarge = view.getUint32(start) === 1 && start + 16 <= limit;
  const size = isLarge ? view.getUint32(start + 8) * 2 ** 32 + view.getUint32(start + 12) : view.getUint32(start);
  const bodyStart = start + (isLarge ? 16 : 8);
  const end = size === 0 ? limit : start + size;
  return end < bodyStart || end > limit ? null : { type: readAscii(bytes, start + 4, 4), start, bodyStart, end };
}

export function listChildBoxes(bytes: Uint8Array, { type, bodyStart, end }: ParentBox): IsoBox[] {
  const boxes: IsoBox[] = [];
  // The body of `meta` starts with a version and flags.
  const firstStart = bodyStart + (type === 'meta' ? 4 : 0);
  for (let box = parseBox(bytes, firstStart, end); box; box = parseBox(bytes, box.end, end)) boxes.push(box);
  return boxes;
}

export function findBox(bytes: Uint8Array, parent: ParentBox, ...[type, ...innerTypes]: string[]): IsoBox | undefined {
  const box = listChildBoxes(bytes, parent).find((child) => child.type === type);
  return box && innerTypes.length > 0 ? findBox(bytes, box, ...innerTypes) : box;
}
