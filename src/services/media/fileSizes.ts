// Lists an account's files with their sizes. An attachment never changes, and asking a browser for its size costs three
// times as much as listing its name, so each is measured once.
import { once } from 'es-toolkit/function/once';
import type { AccountCore } from '../account/accountCore';
import { createRecordTable } from '../storage/recordTable';
import { isAttachmentPath, type DirectoryName } from './filePaths';

/** Above this many unmeasured files, measuring the whole directory is faster than opening each. */
const MAX_SINGLE_LOOKUP_COUNT = 50;

export interface StoredFile {
  directory: DirectoryName;
  path: string;
  bytes: number;
}

export interface FileSizes {
  listFiles(directories: DirectoryName[]): Promise<StoredFile[]>;
  /** For files that were written or removed. */
  invalidateSizes(paths: string[]): void;
}

export function createFileSizes(
  { adapters: { fileStore }, storage }: AccountCore,
  toStorePath: (path: string) => string,
): FileSizes {
  const sizes = createRecordTable<Omit<StoredFile, 'directory'>>(storage, {
    name: 'fileSizes',
    getKey: ({ path }) => path,
    isBucketed: true,
    isRestorable: true,
  });
  const loadSizes = once(sizes.loadRecords);

  async function measureFiles(directory: DirectoryName, paths?: string[]): Promise<Omit<StoredFile, 'directory'>[]> {
    if (!paths || paths.length > MAX_SINGLE_LOOKUP_COUNT)
      return (await fileStore.listFiles(toStorePath(directory))).map(({ name, size }) => ({
        path: `${directory}/${name}`,
        bytes: size,
      }));
    const contents = await Promise.all(paths.map((path) => fileStore.openFile(toStorePath(path))));
    return contents.flatMap((content, index) => (content ? { path: paths[index]!, bytes: content.size } : []));
  }

  async function listAttachmentFiles(directory: DirectoryName): Promise<Omit<StoredFile, 'directory'>[]> {
    const [names] = await Promise.all([fileStore.listNames(toStorePath(directory)), loadSizes()]);
    const paths = names.map((name) => `${directory}/${name}`);
    void sizes.putRecords(
      await measureFiles(
        directory,
        paths.filter((path) => !sizes.getRecord(path)),
      ),
    );
    return paths.flatMap((path) => sizes.getRecord(path) ?? []);
  }

  async function listDirectory(directory: DirectoryName): Promise<StoredFile[]> {
    const files = await (isAttachmentPath(`${directory}/`) ? listAttachmentFiles : measureFiles)(directory);
    return files.map((file) => ({ ...file, directory }));
  }

  return {
    listFiles: async (directories) => (await Promise.all(directories.map(listDirectory))).flat(),
    invalidateSizes: (paths) => void sizes.removeRecords(paths),
  };
}
