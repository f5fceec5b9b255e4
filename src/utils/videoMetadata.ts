// Finds the metadata of an MP4, QuickTime or WebM file, location included, and overwrites it in place. No offset
// changes, so the picture and the sound are copied as they are, a chunk at a time.
import { readAscii } from './imageMetadata';
import { findBox, listChildBoxes, parseBox, type IsoBox } from './isoBoxes';

/** Replaces a range with `prefix`, then zeros. */
interface BytePatch {
  start: number;
  end: number;
  prefix?: number[];
}

interface VideoCleanupPlan {
  mime: string;
  patches: BytePatch[];
}

type RangeReader = (offset: number, length: number) => Promise<Uint8Array>;

const MAX_HEADER_BYTES = 16;
const FREE_BOX_TYPE = Array.from('free', (character) => character.charCodeAt(0));
const PLAYBACK_BOXES = /ftyp|moov|mdat|moof|mfra|sidx|styp|mvhd|mvex|iods|trak|tkhd|tapt|edts|mdia|mdhd|hdlr|minf/;
const FILTERED_CONTAINERS = /moov|trak|mdia/;
const EBML_IDS = { header: 0x1a45dfa3, segment: 0x18538067, tags: 0x1254c367, attachments: 0x1941a469, void: 0xec };

/** A `free` box is cleared too, since editors leave old metadata in one. */
function eraseBox({ start, bodyStart, end }: IsoBox, fileOffset: number): BytePatch[] {
  return [
    { start: fileOffset + start + 4, end: fileOffset + start + 8, prefix: FREE_BOX_TYPE },
    { start: fileOffset + bodyStart, end: fileOffset + end },
  ];
}

/** The ranges of a track's samples in the file. */
function listSampleRanges(bytes: Uint8Array, track: IsoBox): BytePatch[] {
  function openTable(type: string): ((wordIndex: number) => number) | undefined {
    const box = findBox(bytes, track, 'mdia', 'minf', 'stbl', type);
    const view = box && new DataView(bytes.buffer, bytes.byteOffset + box.bodyStart, box.end - box.bodyStart);
    return view && ((wordIndex) => view.getUint32(4 * wordIndex));
  }
  const [readSizes, readRuns, readOffsets, readLongOffsets] = ['stsz', 'stsc', 'stco', 'co64'].map(openTable);
  const chunkCount = (readOffsets ?? readLongOffsets)?.(1);
  if (!readSizes || !readRuns || chunkCount === undefined) throw new Error('A data track has no sample table');
  const ranges: BytePatch[] = [];
  for (let chunkIndex = 0, runIndex = 0, sampleIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    if (runIndex + 1 < readRuns(1) && readRuns(5 + 3 * runIndex) === chunkIndex + 1) runIndex++;
    const sampleCount = readRuns(3 + 3 * runIndex);
    const start = readOffsets ? readOffsets(2 + chunkIndex) : readLongOffsets!(3 + 2 * chunkIndex);
    let end = start + sampleCount * readSizes(1);
    if (readSizes(1) === 0) for (let count = 0; count < sampleCount; count++) end += readSizes(3 + sampleIndex++);
    ranges.push({ start, end });
  }
  return ranges;
}

/** Action cameras and drones record their position in a track that is neither video nor sound. */
function isDataTrack(bytes: Uint8Array, box: IsoBox): boolean {
  const handler = box.type === 'trak' && findBox(bytes, box, 'mdia', 'hdlr');
  return Boolean(handler && !/vide|soun/.test(readAscii(bytes, handler.bodyStart + 8, 4)));
}

function planContainerPatches(bytes: Uint8Array, container: IsoBox, fileOffset: number): BytePatch[] {
  return listChildBoxes(bytes, container).flatMap((box) => {
    if (isDataTrack(bytes, box)) {
      if (findBox(bytes, container, 'mvex')) throw new Error('A fragmented file has a data track');
      return [...eraseBox(box, fileOffset), ...listSampleRanges(bytes, box)];
    }
    if (FILTERED_CONTAINERS.test(box.type)) return planContainerPatches(bytes, box, fileOffset);
    return PLAYBACK_BOXES.test(box.type) ? [] : eraseBox(box, fileOffset);
  });
}

async function planIsoPatches(readRange: RangeReader, fileSize: number): Promise<BytePatch[]> {
  const patchGroups: BytePatch[][] = [];
  let offset = 0;
  while (offset < fileSize) {
    const header = await readRange(offset, MAX_HEADER_BYTES);
    const box = parseBox(header, 0, fileSize - offset);
    if (!box && PLAYBACK_BOXES.test(readAscii(header, 4, 4))) throw new Error(`The box at ${offset} is truncated`);
    if (!box) break;
    if (box.type === 'moov') patchGroups.push(planContainerPatches(await readRange(offset, box.end), box, offset));
    else if (!PLAYBACK_BOXES.test(box.type)) patchGroups.push(eraseBox(box, offset));
    offset += box.end;
  }
  // Some cameras append a trailer in a format of their own.
  return [...patchGroups.flat(), { start: offset, end: fileSize }];
}

/** `value` includes the bit that marks the length. */
function parseVariableInteger(bytes: Uint8Array): { length: number; value: number; size: number | null } {
  const length = Math.clz32(bytes[0] ?? 0) - 23;
  if (length > Math.min(8, bytes.length)) throw new Error('An EBML integer is invalid');
  const joinBytes = (firstByte: number): number =>
    bytes.subarray(1, length).reduce((total, byte) => total * 256 + byte, firstByte);
  const mask = 0xff >> length;
  const isUnknown = (bytes[0]! & mask) === mask && bytes.subarray(1, length).every((byte) => byte === 0xff);
  return { length, value: joinBytes(bytes[0]!), size: isUnknown ? null : joinBytes(bytes[0]! & mask) };
}

function encodeVoidHeader(elementSize: number): number[] {
  if (elementSize < 6) return [EBML_IDS.void, 0x80 | (elementSize - 2)];
  return [EBML_IDS.void, 0x08, ...[24, 16, 8, 0].map((shift) => ((elementSize - 6) >>> shift) & 0xff)];
}

async function planWebmPatches(readRange: RangeReader, fileSize: number): Promise<BytePatch[]> {
  const patches: BytePatch[] = [];
  for (let offset = 0; offset < fileSize;) {
    const header = await readRange(offset, MAX_HEADER_BYTES);
    const id = parseVariableInteger(header);
    const { length, size } = parseVariableInteger(header.subarray(id.length));
    offset += id.length + length;
    // A live recording states no sizes, so the loop enters such an element.
    if (size === null || id.value === EBML_IDS.segment) continue;
    if (id.value === EBML_IDS.tags || id.value === EBML_IDS.attachments)
      patches.push({ start: offset, end: offset + size, prefix: encodeVoidHeader(size) });
    offset += size;
  }
  return patches;
}

/** Rejects for any other format, and for a file whose metadata cannot all be found. */
export async function planVideoCleanup(readRange: RangeReader, fileSize: number): Promise<VideoCleanupPlan> {
  const header = await readRange(0, MAX_HEADER_BYTES);
  if (/ftyp|moov|mdat|wide/.test(readAscii(header, 4, 4))) {
    const mime = /^ftyp(?!qt)/.test(readAscii(header, 4, 8)) ? 'video/mp4' : 'video/quicktime';
    return { mime, patches: await planIsoPatches(readRange, fileSize) };
  }
  if (parseVariableInteger(header).value !== EBML_IDS.header) throw new Error('The video container is unknown');
  return { mime: 'video/webm', patches: await planWebmPatches(readRange, fileSize) };
}

/** Changes `chunk`, which starts at `chunkOffset` in the file. */
export function applyBytePatches(chunk: Uint8Array, chunkOffset: number, patches: BytePatch[]): void {
  for (const { start, end, prefix = [] } of patches) {
    const [firstOffset, endOffset] = [Math.max(start, chunkOffset), Math.min(end, chunkOffset + chunk.length)];
    if (firstOffset >= endOffset) continue;
    chunk.fill(0, firstOffset - chunkOffset, endOffset - chunkOffset);
    chunk.set(prefix.slice(firstOffset - start, endOffset - start), firstOffset - chunkOffset);
  }
}
