// One account's files in the FileStore, and the observable state of those in use. Paths are relative to its directory.
import { AppError } from '../../domain/common/errors';
import { applyRecordChanges, createRecordStore, type RecordState } from '../../stores/recordStore';
import type { ReadonlyStore } from '../../types/adapters';
import type { Unsubscribe } from '../../types/backend';
import type { FileState } from '../../types/media';
import { isQuotaError } from '../../utils/storageErrors';
import type { AccountCore } from '../account/accountCore';
import { trackFileOperation } from './fileOperations';
import { getExtension, type DirectoryName } from './filePaths';
import { createFileSizes, type StoredFile } from './fileSizes';
import { readDecodableHeader } from './imageProcessing';

export interface LocalFiles {
  states: ReadonlyStore<RecordState<FileState>>;
  getFileState(path: string): FileState | undefined;
  setFileState(path: string, state: FileState): void;
  toStorePath(path: string): string;
  /** Also reconciles the file's state with the disk. */
  openFile(path: string): Promise<Blob | null>;
  /** `writeContent` fills a partial file, which becomes `path` only if it resolves. */
  createFile(path: string, writeContent: (storePath: string) => Promise<void>): Promise<void>;
  writeFile(path: string, content: Blob | Uint8Array<ArrayBuffer>): Promise<void>;
  /** For a phone's codecs, which read only files. Must run under `runExclusively`. */
  withTemporaryFile<T>(
    file: { bytes: Uint8Array<ArrayBuffer>; mime: string },
    task: (content: Blob) => Promise<T>,
  ): Promise<T>;
  /** Reports the paths that were written or removed. */
  subscribeToChanges(listener: (paths: string[]) => void): Unsubscribe;
  isBeingWritten(path: string): boolean;
  listFiles(directories: DirectoryName[]): Promise<StoredFile[]>;
  removeFiles(paths: string[]): Promise<void>;
}

export function createLocalFiles(core: AccountCore): LocalFiles {
  const { fileStore, generateId } = core.adapters;
  const states = createRecordStore<FileState>();
  const partialPaths = new Set<string>();
  const changeListeners = new Set<(paths: string[]) => void>();
  const emitChange = (paths: string[]): void => changeListeners.forEach((listener) => listener(paths));
  const toStorePath = (path: string): string => `${core.userId}/${path}`;
  const { listFiles, invalidateSizes } = createFileSizes(core, toStorePath);
  changeListeners.add(invalidateSizes);
  const getFileState = (path: string): FileState | undefined => states.getState().records.get(path);

  function revokeFileUri(state: FileState | undefined): void {
    if (state?.status === 'stored') fileStore.revokeUri(state.uri);
  }

  function setFileStates(paths: string[], fileState: FileState): void {
    if (paths.length === 0) return;
    paths.map(getFileState).forEach(revokeFileUri);
    states.setState((state) =>
      applyRecordChanges(
        state,
        paths.map((path) => [path, fileState]),
      ),
    );
  }

  async function openFile(path: string): Promise<Blob | null> {
    const previousState = getFileState(path);
    const content = await fileStore.openFile(toStorePath(path));
    const needsHeader = content && previousState?.status !== 'stored' && /^(images|avatars)\//.test(path);
    const imageHeader = needsHeader ? await readDecodableHeader(content) : undefined;
    const isCurrent = getFileState(path) === previousState && !core.signal.aborted;
    const isShown = !/^(partial|archives)\//.test(path);
    if (isShown && isCurrent && Boolean(content) !== (previousState?.status === 'stored')) {
      setFileStates(
        [path],
        content ? { status: 'stored', uri: fileStore.createUri(content), imageHeader } : { status: 'missing' },
      );
    }
    return content;
  }

  async function writeAtomically(path: string, writeContent: (storePath: string) => Promise<void>): Promise<void> {
    if (core.signal.aborted) throw new AppError('common.errors.signedOut', `Cannot write ${path} after disposal`);
    const partialPath = `partial/${generateId()}`;
    partialPaths.add(partialPath);
    try {
      await writeContent(toStorePath(partialPath));
      await fileStore.moveFile(toStorePath(partialPath), toStorePath(path));
    } catch (error) {
      // A partial file that cannot be removed now is removed by the next cleanup.
      await fileStore
        .removeEntry(toStorePath(partialPath))
        .catch((cause: unknown) => core.reportError('Removing a partial file', cause));
      if (!isQuotaError(error)) throw error;
      throw new AppError('media.errors.storageFull', `Writing ${path} failed: ${error}`);
    } finally {
      partialPaths.delete(partialPath);
    }
    await openFile(path);
    emitChange([path]);
  }

  const createFile: LocalFiles['createFile'] = (path, writeContent) =>
    trackFileOperation(fileStore, writeAtomically(path, writeContent));

  const writeFile: LocalFiles['writeFile'] = (path, content) =>
    createFile(path, (storePath) => fileStore.writeFile(storePath, content));

  async function removeFiles(paths: string[]): Promise<void> {
    // After disposal, another window may own the directory.
    if (core.signal.aborted || paths.length === 0) return;
    await trackFileOperation(fileStore, Promise.all(paths.map((path) => fileStore.removeEntry(toStorePath(path)))));
    setFileStates(paths.filter(getFileState), { status: 'cleared' });
    emitChange(paths);
  }

  core.addCleanup(() => states.getState().records.forEach(revokeFileUri));

  return {
    states,
    getFileState,
    toStorePath,
    openFile,
    createFile,
    setFileState: (path, state) => setFileStates([path], state),
    writeFile,
    removeFiles,
    async withTemporaryFile({ bytes, mime }, task) {
      const path = `partial/${generateId()}${getExtension(mime)}`;
      await writeFile(path, bytes);
      return task((await openFile(path))!).finally(() => removeFiles([path]));
    },
    subscribeToChanges(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    // Chromium writes through a sibling file whose name has a suffix.
    isBeingWritten: (path) => partialPaths.has(path.split('.')[0]!),
    listFiles,
  };
}
