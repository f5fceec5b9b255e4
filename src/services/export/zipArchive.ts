// Reads and writes ZIP archives. Load it with `import()`, or fflate would be in the start-up bundle.
import { strToU8, unzipSync, Zip, ZipDeflate, ZipPassThrough, zipSync } from 'fflate';
import type { ChunkConsumer, ChunkProducer } from '../../types/media';
import { createSerialQueue, createTimeSlicer } from '../../utils/scheduling';

/** An engine without a JIT compresses a slice in about 5 ms. */
const SLICE_BYTES = 8_192;
const DEFLATE_OPTIONS = {
  level: 3,
  // fflate allocates a hash table for each entry: 2 MB by default, and 64 kB with this value.
  mem: 3,
  // Without a dictionary, fflate 0.8.4 buffers an entry's first 96 kB and compresses them in one call.
  dictionary: new Uint8Array(),
} as const;
/** A small entry is three chunks, and in a browser each write is a round trip to another process. */
const WRITE_BUFFER_BYTES = 131_072;

export interface ZipWriter {
  /** Compresses in slices that leave the interface responsive. A long text can come in parts, from a generator. */
  addText(path: string, text: string | Iterable<string>): Promise<void>;
  /** Without compression, which most attachments already have. */
  addStream(path: string, produceChunks: ChunkProducer): Promise<void>;
  finishArchive(): Promise<void>;
}

/** `selectEntry` sees every entry, with its uncompressed size, which also bounds the memory that extracting it takes. */
export function extractZipEntries(
  archive: Uint8Array,
  selectEntry: (name: string, size: number) => boolean,
): Record<string, Uint8Array<ArrayBuffer>> {
  return unzipSync(archive, { filter: ({ name, originalSize }) => selectEntry(name, originalSize) });
}

/** In memory and without compression. */
export function packZipEntries(entries: Record<string, Uint8Array>): Uint8Array<ArrayBuffer> {
  return zipSync(entries, { level: 0 });
}

/** Joins small chunks. It copies them, because a producer may reuse a chunk's memory. */
function createWriteBuffer(writeChunk: ChunkConsumer): { appendChunk: ChunkConsumer; flushBuffer(): Promise<void> } {
  const buffer = new Uint8Array(WRITE_BUFFER_BYTES);
  let byteCount = 0;

  async function flushBuffer(): Promise<void> {
    if (byteCount > 0) await writeChunk(buffer.subarray(0, byteCount));
    byteCount = 0;
  }

  return {
    flushBuffer,
    async appendChunk(chunk) {
      if (byteCount + chunk.length > buffer.length) await flushBuffer();
      if (chunk.length > buffer.length) return writeChunk(chunk);
      buffer.set(chunk, byteCount);
      byteCount += chunk.length;
    },
  };
}

/** Holds one chunk at a time. Concurrent calls are written in order. */
export function createZipWriter(writeChunk: ChunkConsumer): ZipWriter {
  const runSerially = createSerialQueue();
  /** Only for text: reading a file already yields. */
  const yieldIfDue = createTimeSlicer();
  const { appendChunk, flushBuffer } = createWriteBuffer(writeChunk);
  const pendingChunks: Uint8Array<ArrayBuffer>[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await appendChunk(chunk);
  }

  async function writeEntry(entry: ZipDeflate | ZipPassThrough, produceChunks: ChunkProducer): Promise<void> {
    zip.add(entry);
    await produceChunks((chunk) => {
      entry.push(chunk);
      return flushChunks();
    });
    entry.push(new Uint8Array(), true);
    await flushChunks();
  }

  return {
    addStream: (path, produceChunks) => runSerially(() => writeEntry(new ZipPassThrough(path), produceChunks)),
    addText: (path, text) =>
      runSerially(() =>
        writeEntry(new ZipDeflate(path, DEFLATE_OPTIONS), async (consumeChunk) => {
          for (const part of typeof text === 'string' ? [text] : text) {
            const bytes = strToU8(part);
            for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
              await consumeChunk(bytes.subarray(offset, offset + SLICE_BYTES));
              await yieldIfDue();
            }
          }
        }),
      ),
    finishArchive: () =>
      runSerially(() => {
        zip.end();
        return flushChunks().then(flushBuffer);
      }),
  };
}
