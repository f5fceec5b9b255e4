// Reads and writes ZIP archives. Load it with `import()`, or fflate would be in the start-up bundle.
import { delay } from 'es-toolkit/promise/delay';
import { strToU8, unzipSync, Zip, ZipDeflate, ZipPassThrough, zipSync } from 'fflate';
import type { ChunkConsumer, ChunkProducer } from '../../types/media';
import { createSerialQueue } from '../../utils/scheduling';

/** An engine without a JIT compresses a slice in about 8 ms. */
const SLICE_BYTES = 16_384;
const MAX_BLOCKING_MS = 15;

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

/** Holds one chunk at a time. Concurrent calls are written in order. */
export function createZipWriter(writeChunk: ChunkConsumer): ZipWriter {
  const runSerially = createSerialQueue();
  const pendingChunks: Uint8Array<ArrayBuffer>[] = [];
  let lastYieldTime = performance.now();
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writeChunk(chunk);
  }

  /** Only for text: a hidden tab runs one timer a second, and reading a file already yields. */
  async function yieldPeriodically(): Promise<void> {
    if (performance.now() - lastYieldTime < MAX_BLOCKING_MS) return;
    await delay(0);
    lastYieldTime = performance.now();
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
        writeEntry(new ZipDeflate(path, { level: 3 }), async (consumeChunk) => {
          for (const part of typeof text === 'string' ? [text] : text) {
            const bytes = strToU8(part);
            for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
              await consumeChunk(bytes.subarray(offset, offset + SLICE_BYTES));
              await yieldPeriodically();
            }
          }
        }),
      ),
    finishArchive: () =>
      runSerially(() => {
        zip.end();
        return flushChunks();
      }),
  };
}
