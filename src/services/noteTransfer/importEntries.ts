// The files of an import, whether picked one by one or inside a ZIP archive.
import { attempt } from 'es-toolkit/util/attempt';
import { AppError } from '../../domain/common/errors';
import { assertMediaSize, MEGABYTE } from '../../domain/media/mediaLimits';
import type { NamedFile } from '../../types/media';

/** An archive is held in memory. */
export const MAX_ARCHIVE_BYTES = 100 * MEGABYTE;
/** Above any note within the length limit, also as Google Keep's JSON. */
const MAX_TEXT_BYTES = 2 * MEGABYTE;
const NOTE_FILE_PATTERN = /\.(md|markdown|txt|json)$/i;
/** What operating systems and editors leave beside the user's files. */
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\.[^./]|thumbs\.db$|desktop\.ini$)|\/$/i;

export interface ImportEntry {
  /** In NFC, with forward slashes. */
  path: string;
  size: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export const isNoteFile = ({ path }: Pick<ImportEntry, 'path'>): boolean => NOTE_FILE_PATTERN.test(path);
export const isArchive = ({ fileName }: NamedFile): boolean => /\.zip$/i.test(fileName);
export const getFileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
export const removeExtension = (path: string): string => path.replace(/\.[^./]*$/, '');

const decodeUtf8 = (bytes: Uint8Array): string | null =>
  attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes))[1];

/** macOS writes UTF-8 names without the UTF-8 flag, and fflate then reads them as Latin-1. */
function normalizePath(name: string): string {
  const utf8Name = /[^\0-\xff]/.test(name)
    ? name
    : decodeUtf8(Uint8Array.from(name, (character) => character.charCodeAt(0)));
  return (utf8Name ?? name).replaceAll('\\', '/').normalize();
}

export function toImportEntry({ content, fileName }: NamedFile): ImportEntry {
  return {
    path: fileName.normalize(),
    size: content.size,
    readBytes: async () => new Uint8Array(await content.arrayBuffer()),
  };
}

export async function listArchiveEntries(file: NamedFile): Promise<ImportEntry[]> {
  assertMediaSize('file', file.content.size);
  const [{ extractZipEntries }, bytes] = await Promise.all([
    import('../export/zipArchive'),
    toImportEntry(file).readBytes(),
  ]);
  const entries: ImportEntry[] = [];
  let extractedBytes = 0;
  // Notes are extracted in this one pass, as far as memory allows. Each other entry takes a pass when it is needed.
  const texts: Record<string, Uint8Array<ArrayBuffer>> = extractZipEntries(bytes, (name, size) => {
    const path = normalizePath(name);
    if (SYSTEM_FILE_PATTERN.test(path)) return false;
    entries.push({
      path,
      size,
      readBytes: async () => texts[name] ?? extractZipEntries(bytes, (otherName) => otherName === name)[name]!,
    });
    return isNoteFile({ path }) && size <= MAX_TEXT_BYTES && (extractedBytes += size) <= MAX_ARCHIVE_BYTES;
  });
  return entries;
}

/** Without a byte order mark, and with LF line breaks. */
export async function readText({ path, size, readBytes }: ImportEntry): Promise<string> {
  if (size > MAX_TEXT_BYTES)
    throw new AppError('favorites.errors.bodyTooLong', `size ${size} of ${path} exceeds ${MAX_TEXT_BYTES}`);
  const text = decodeUtf8(await readBytes());
  // UTF-16 without a byte order mark can be valid UTF-8.
  if (text === null || text.includes('\0')) throw new AppError('favorites.errors.notUtf8', `${path} is not UTF-8`);
  return text.replace(/\r\n?/g, '\n');
}

/** Returns a function that finds the entry which `target` names from the note at `notePath`: by path, or else by file name. */
export function createEntryResolver(
  entries: ImportEntry[],
): (notePath: string, target: string) => ImportEntry | undefined {
  // Google Takeout names a `.jpg` file `.jpeg`, and the reverse.
  const toKey = (path: string): string =>
    path
      .normalize()
      .toLowerCase()
      .replace(/\.jpeg$/, '.jpg');
  const entriesByPath = new Map(entries.map((entry) => [toKey(entry.path), entry]));
  const entriesByName = new Map<string, ImportEntry | undefined>();
  for (const entry of entries) {
    const key = toKey(getFileName(entry.path));
    entriesByName.set(key, entriesByName.has(key) ? undefined : entry);
  }

  function findEntry(notePath: string, target: string): ImportEntry | undefined {
    const segments = notePath.split('/').slice(0, -1);
    for (const segment of target.split(/[/\\]/)) {
      if (segment === '..') segments.pop();
      else if (segment !== '.') segments.push(segment);
    }
    return entriesByPath.get(toKey(segments.join('/'))) ?? entriesByName.get(toKey(segments.at(-1) ?? ''));
  }
  return (notePath, target) =>
    findEntry(notePath, target) ?? findEntry(notePath, attempt(() => decodeURIComponent(target))[1] ?? target);
}
