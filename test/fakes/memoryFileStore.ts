// FileStore in memory, with a disk-full fault and a hook that holds a download.
import type { FileStore } from '../../src/types/media';

const CHUNK_BYTES = 700;

export function createMemoryFileStore(fetchContent: (url: string, signal: AbortSignal) => Promise<Blob>) {
  const files = new Map<string, Blob>();
  /** `holdDownload` runs when half of a download is on disk. */
  const faults = { isFull: false, holdDownload: async (signal: AbortSignal): Promise<unknown> => signal };
  let uriCount = 0;

  function listRelativePaths(directory: string) {
    const prefix = directory && `${directory}/`;
    return [...files.keys()].filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
  }

  const store: FileStore = {
    listNames: async (directory) => [...new Set(listRelativePaths(directory).map((path) => path.split('/')[0]))],
    listFiles: async (directory) =>
      listRelativePaths(directory).map((name) => ({ name, size: files.get(`${directory}/${name}`).size })),
    openFile: async (path) => files.get(path) ?? null,
    async writeFile(path, content) {
      if (faults.isFull) throw new Error('QuotaExceededError');
      files.set(path, new Blob([content]));
    },
    async writeChunks(path, produceChunks) {
      const chunks = [];
      await store.writeFile(path, new Blob());
      await produceChunks(async (chunk) => void chunks.push(chunk.slice()));
      await store.writeFile(path, new Blob(chunks));
    },
    async readChunks(content, consumeChunk) {
      for (let offset = 0; offset < content.size; offset += CHUNK_BYTES)
        await consumeChunk(await store.readRange(content, offset, CHUNK_BYTES));
    },
    readRange: async (content, offset, length) =>
      new Uint8Array(await content.slice(offset, offset + length).arrayBuffer()),
    async downloadFile(path, url, { onProgress, signal }) {
      const content = await fetchContent(url, signal);
      await store.writeFile(path, content.slice(0, content.size >> 1));
      onProgress(content.size >> 1);
      await faults.holdDownload(signal);
      await store.writeFile(path, content);
      onProgress(content.size);
    },
    async moveFile(sourcePath, targetPath) {
      files.set(targetPath, files.get(sourcePath));
      files.delete(sourcePath);
    },
    async removeEntry(path) {
      files.delete(path);
      for (const relativePath of listRelativePaths(path)) files.delete(`${path}/${relativePath}`);
    },
    createUri: () => `memory:${++uriCount}`,
    revokeUri: () => undefined,
  };
  return { ...store, files, faults };
}
