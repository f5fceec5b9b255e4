// Reads and writes ZIP archives in memory. Load it with `import()`, or fflate would be in the start-up bundle.
import { strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';
import { AppError } from '../../domain/common/errors';

const SLICE_BYTES = 131_072;
const MAX_BLOCKING_MS = 40;
/** The limit of the format without ZIP64, which fflate does not write. */
const MAX_FILE_COUNT = 65_535;

export interface ZipWriter {
  /** Compresses in slices that leave the interface responsive. */
  addFile(path: string, content: string | Uint8Array): Promise<void>;
  finishArchive(): Uint8Array<ArrayBuffer>;
}

/** `selectEntry` sees every entry, with its uncompressed size, which also bounds the memory that extracting it takes. */
export function extractZipEntries(
  archive: Uint8Array,
  selectEntry: (name: string, size: number) => boolean,
): Record<string, Uint8Array<ArrayBuffer>> {
  return unzipSync(archive, { filter: ({ name, originalSize }) => selectEntry(name, originalSize) });
}

export function createZipWriter(): ZipWriter {
  const chunks: { offset: number; bytes: Uint8Array }[] = [];
  let byteCount = 0;
  let fileCount = 0;
  let lastYieldTime = performance.now();
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    chunks.push({ offset: byteCount, bytes });
    byteCount += bytes.length;
  });

  return {
    async addFile(path, content) {
      if (++fileCount > MAX_FILE_COUNT) {
        throw new AppError('account.errors.exportTooLarge', `fileCount exceeds ${MAX_FILE_COUNT}`);
      }
      const entry = new ZipDeflate(path, { level: 3 });
      const bytes = typeof content === 'string' ? strToU8(content) : content;
      zip.add(entry);
      for (let offset = 0; offset <= bytes.length; offset += SLICE_BYTES) {
        entry.push(bytes.subarray(offset, offset + SLICE_BYTES), offset + SLICE_BYTES > bytes.length);
        if (performance.now() - lastYieldTime < MAX_BLOCKING_MS) continue;
        await new Promise((resolve) => setTimeout(resolve));
        lastYieldTime = performance.now();
      }
    },
    finishArchive() {
      zip.end();
      const archive = new Uint8Array(byteCount);
      for (const { offset, bytes } of chunks) archive.set(bytes, offset);
      return archive;
    },
  };
}
