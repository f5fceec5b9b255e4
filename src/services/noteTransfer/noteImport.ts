// Imports notes and the files that they link to, and records why each other file was skipped.
import { partition } from 'es-toolkit/array/partition';
import { delay } from 'es-toolkit/promise/delay';
import { AppError, type ErrorReason } from '../../domain/common/errors';
import type { NoteText } from '../../domain/favorite/favorite';
import { getNoteLimitError, isBlankNote, isLiveNote } from '../../domain/favorite/favoriteRules';
import { formatAttachmentLink } from '../../domain/favorite/noteReferences';
import { assertMediaSize } from '../../domain/media/mediaLimits';
import type { Attachment } from '../../domain/message/message';
import type { IncomingFile, NamedFile } from '../../types/media';
import type { FavoriteService, NewNote } from '../favorites/favoriteService';
import {
  createEntryResolver,
  getFileName,
  isArchive,
  isNoteFile,
  listArchiveEntries,
  readText,
  removeExtension,
  toImportEntry,
  type ImportEntry,
} from './importEntries';
import { parseNoteFile } from './noteFormats';

const MAX_NOTE_COUNT = 5_000;
const MAX_BLOCKING_MS = 100;
/** `[label](<target>)`, `[label](target "title")` or Obsidian's `![[target|size]]`. */
const LINK_PATTERN =
  /!?\[(?:\\.|[^\\[\]\n])*\]\((?:<([^<>\n]+)>|((?:[^()"\n]|\([^()\n]*\))+))(?: ?"[^"\n]*")?\)|!\[\[([^[\]|\n]+)(?:\|[^[\]\n]*)?\]\]/g;
const ADDRESS_PATTERN = /^(?!attachment:)([a-z][\w+.-]+:|#)/i;
const IMAGE_EXTENSION_PATTERN = /\.(png|jpe?g|gif|webp|hei[cf]|avif|bmp)$/i;
/** Google Takeout's index page and list of labels. */
const TAKEOUT_INDEX_PATTERN = /^takeout\/([^/]+\.html|[^/]+\/labels\.txt)$/i;

export interface ImportResult {
  noteCount: number;
  skippedFiles: { path: string; reason: ErrorReason }[];
}

interface ImportOptions {
  favorites: Pick<FavoriteService, 'loadFavorites' | 'listFavorites' | 'createNotes'>;
  storeAttachment(file: IncomingFile): Promise<Attachment>;
  /** Ends the import early. The notes so far are kept. */
  signal: AbortSignal;
  onProgress(percent: number): void;
}

function replaceFileLinks(markdown: string, replaceLink: (link: string, target: string) => string): string {
  return markdown.replace(LINK_PATTERN, (link, ...groups: (string | undefined)[]) => {
    const target = (groups[0] ?? groups[1] ?? groups[2])!.trim();
    return ADDRESS_PATTERN.test(target) ? link : replaceLink(link, target);
  });
}

/** The same for a file and for the note that it was imported as. */
function getContentKey({ title, bodyMarkdown }: NoteText): string {
  const text = replaceFileLinks(bodyMarkdown, (link, target) => {
    const name = target.startsWith('attachment:')
      ? link.slice(link.indexOf('[') + 1, link.lastIndexOf(']('))
      : getFileName(target);
    return removeExtension(name).replace(/%\w\w|[^\p{L}\p{N}]/gu, '');
  });
  return `${title}\n${text.trimEnd()}`;
}

function assertImportable(note: NewNote, existingKeys: Set<string>, noteCount: number): void {
  let reason: ErrorReason | null = getNoteLimitError(note);
  if (isBlankNote(note)) reason = 'favorites.errors.emptyFile';
  else if (!reason && existingKeys.has(getContentKey(note))) reason = 'favorites.errors.duplicateNote';
  else if (noteCount >= MAX_NOTE_COUNT) reason = 'favorites.errors.tooManyNotes';
  if (reason) throw new AppError(reason, `note ${noteCount} of the import is refused: ${reason}`);
}

export async function importNotes(
  files: NamedFile[],
  { favorites, storeAttachment, signal, onProgress }: ImportOptions,
): Promise<ImportResult> {
  await favorites.loadFavorites();
  const existingKeys = new Set(favorites.listFavorites().filter(isLiveNote).map(getContentKey));
  const result: ImportResult = { noteCount: 0, skippedFiles: [] };
  const unstoredNotes: NewNote[] = [];
  /** `undefined` for a file that was refused. */
  const attachments = new Map<ImportEntry, Attachment | undefined>();
  let lastYieldTime = performance.now();

  function skipFile(path: string, error: unknown): undefined {
    result.skippedFiles.push({
      path,
      reason: error instanceof AppError ? error.reason : 'favorites.errors.damagedFile',
    });
  }

  async function storeEntry({ path, size, readBytes }: ImportEntry): Promise<Attachment> {
    assertMediaSize('file', size);
    const imageType = IMAGE_EXTENSION_PATTERN.exec(path)?.[1]!.toLowerCase().replace('jpg', 'jpeg');
    return storeAttachment({
      content: await readBytes(),
      fileName: getFileName(path),
      mime: imageType ? `image/${imageType}` : '',
      acceptsOriginal: true,
    });
  }

  async function importEntry(
    entry: ImportEntry,
    findEntry: (target: string) => ImportEntry | undefined,
    linkedEntries: Set<ImportEntry>,
  ): Promise<void> {
    const note = parseNoteFile(entry.path, await readText(entry));
    const targets = new Map<string, ImportEntry>();
    const missingImages: string[] = [];
    replaceFileLinks(note.bodyMarkdown, (link, target) => {
      const linkedEntry = findEntry(target);
      if (linkedEntry && !isNoteFile(linkedEntry)) targets.set(target, linkedEntry);
      if (!linkedEntry && IMAGE_EXTENSION_PATTERN.test(target)) missingImages.push(target);
      return link;
    });
    targets.forEach((linkedEntry) => linkedEntries.add(linkedEntry));
    assertImportable(note, existingKeys, result.noteCount);
    for (const linkedEntry of targets.values()) {
      if (!attachments.has(linkedEntry))
        attachments.set(linkedEntry, await storeEntry(linkedEntry).catch((error) => skipFile(linkedEntry.path, error)));
    }
    note.attachments = [...targets.values()].flatMap((linkedEntry) => attachments.get(linkedEntry) ?? []);
    note.bodyMarkdown = replaceFileLinks(note.bodyMarkdown, (link, target) => {
      const attachment = attachments.get(targets.get(target)!);
      return attachment ? formatAttachmentLink(attachment) : link;
    });
    // The new links count towards the limits.
    if (targets.size > 0) assertImportable(note, existingKeys, result.noteCount);
    for (const path of missingImages) result.skippedFiles.push({ path, reason: 'favorites.errors.missingImage' });
    unstoredNotes.push(note);
    result.noteCount++;
  }

  async function importEntries(entries: ImportEntry[], reportFraction: (fraction: number) => void): Promise<void> {
    const [noteEntries, otherEntries] = partition(
      entries.filter(({ path }) => !TAKEOUT_INDEX_PATTERN.test(path)),
      (entry) => isNoteFile(entry),
    );
    const resolveEntry = createEntryResolver(entries);
    const linkedEntries = new Set<ImportEntry>();
    for (const [index, entry] of noteEntries.entries()) {
      if (signal.aborted) return;
      await importEntry(entry, (target) => resolveEntry(entry.path, target), linkedEntries).catch((error) =>
        skipFile(entry.path, error),
      );
      if (performance.now() - lastYieldTime < MAX_BLOCKING_MS) continue;
      await favorites.createNotes(unstoredNotes.splice(0));
      reportFraction((index + 1) / noteEntries.length);
      await delay(0);
      lastYieldTime = performance.now();
    }
    // Takeout also has each note as a web page.
    const pagePaths = new Set(noteEntries.map(({ path }) => path.replace(/\.json$/i, '.html')));
    for (const { path } of otherEntries.filter((entry) => !linkedEntries.has(entry) && !pagePaths.has(entry.path)))
      result.skippedFiles.push({ path, reason: 'favorites.errors.notNote' });
  }

  const [archives, standaloneFiles] = partition(files, (file) => isArchive(file));
  const groupCount = archives.length + Math.sign(standaloneFiles.length);
  const createReporter = (groupIndex: number) => (fraction: number) =>
    onProgress(Math.floor((100 * (groupIndex + fraction)) / groupCount));
  for (const [index, archive] of archives.entries()) {
    if (signal.aborted) break;
    const entries = await listArchiveEntries(archive).catch((error) => skipFile(archive.fileName, error));
    await importEntries(entries ?? [], createReporter(index));
  }
  await importEntries(standaloneFiles.map(toImportEntry), createReporter(archives.length));
  await favorites.createNotes(unstoredNotes);
  return result;
}
