// Writes an account's chats, favorites and attachments into ZIP archives in the device's file store.
import { chunk } from 'es-toolkit/array/chunk';
import type { TFunction } from 'i18next';
import { getContactLinkId } from '../../domain/account/contactLinks';
import type { Chat } from '../../domain/conversation/conversation';
import type { Favorite } from '../../domain/favorite/favorite';
import type { Message } from '../../domain/message/message';
import { formatByteSize } from '../../i18n/byteSizeText';
import { getChatTitle } from '../../i18n/profileText';
import { runWorkerPool } from '../../utils/scheduling';
import type { AccountClient } from '../account/accountClient';
import { UNREADABLE_KEY_PREFIX } from '../storage/accountStorage';
import { createArchiveAttachments, type ArchiveAttachments, type ArchiveCapacity } from './archiveAttachments';
import { readWholeHistory, type HistoryGap } from './chatHistory';
import { createNameAllocator } from './entryNames';
import {
  formatJson,
  formatLocalTimestamp,
  formatNote,
  formatTranscript,
  generateMessageJson,
  MESSAGE_BATCH_SIZE,
  toExportedMessage,
  toExportedSavedItem,
  type ExportedMessage,
} from './exportFormat';
import type { ZipWriter } from './zipArchive';

const FORMAT_VERSION = 1;
/** A chat that the device lacks takes a round trip, and its whole history stays in memory until it is written. */
const CONCURRENT_CHAT_COUNT = 16;
/** The part of the progress that precedes the attachments. */
const TEXT_PERCENT = 20;
/** For attachments. fflate writes no ZIP64, so with its text an archive must stay below 4 GB and 65,535 files. */
const ARCHIVE_CAPACITY: ArchiveCapacity = { maxBytes: 2 ** 31, maxFileCount: 20_000 };

/** Data that the archive may lack. `chatTitles` is empty for `notSynced`. */
export interface ExportGap {
  reason: HistoryGap | 'notSynced';
  chatTitles: string[];
}

export interface ExportArchive {
  /** For `exportArchive`. The first archive has all the text, and each extracts on its own. */
  fileNames: string[];
  attachmentTotals: ArchiveAttachments['totals'];
  /** The attachments that could not be downloaded. */
  missingPaths: string[];
  totals: { chatCount: number; messageCount: number; favoriteCount: number };
  gaps: ExportGap[];
}

export interface ExportOptions {
  t: TFunction;
  signal: AbortSignal;
  onProgress(percent: number): void;
  capacity?: ArchiveCapacity;
}

interface ExportContext extends ExportOptions, Pick<ArchiveAttachments, 'createLinker'> {
  client: AccountClient;
  zip: ZipWriter;
}

/** Writes `path` as a transcript and as JSON, which also has `fields`. */
async function writeMessageFiles<Item>(
  { zip, t }: ExportContext,
  path: string,
  items: Item[],
  convertItem: (item: Item) => ExportedMessage,
  fields?: object,
): Promise<void> {
  const messages: ExportedMessage[] = [];
  function* generateTranscript(): Generator<string> {
    for (const batch of chunk(items, MESSAGE_BATCH_SIZE)) {
      const exportedBatch = batch.map(convertItem);
      messages.push(...exportedBatch);
      yield formatTranscript(exportedBatch, t);
    }
  }
  await zip.addText(`${path}.txt`, generateTranscript());
  await zip.addText(`${path}.json`, generateMessageJson({ formatVersion: FORMAT_VERSION, ...fields }, messages));
}

async function writeChats(context: ExportContext) {
  const { client, createLinker, t, signal, onProgress } = context;
  const chats = [...client.messaging.chatList.getState().chats.values()];
  const allocateName = createNameAllocator();
  const gapTitles: Record<HistoryGap, string[]> = { unreachable: [], removedGroup: [], cleared: [] };
  const totals = { chatCount: 0, messageCount: 0 };
  let completedCount = 0;

  async function writeChat(chat: Chat): Promise<void> {
    const { id, kind } = chat;
    const title = getChatTitle(chat, t);
    const name = allocateName(title);
    const linkAttachment = createLinker('chats/', `files/${name}/`);
    const history = await readWholeHistory(client, chat, signal);
    history.gaps.forEach((gap) => gapTitles[gap].push(title));
    if (history.messages.length === 0 || signal.aborted) return;
    const profiles = client.messaging.getProfiles(id);
    const convertMessage = (message: Message): ExportedMessage =>
      toExportedMessage(message, profiles, t, linkAttachment);
    const fields = { id, kind, title, isComplete: history.gaps.length === 0 };
    await writeMessageFiles(context, `chats/${name}`, history.messages, convertMessage, fields);
    totals.chatCount++;
    totals.messageCount += history.messages.length;
  }

  // Favorites count as one more step.
  const reportStep = (): void => onProgress(Math.floor((TEXT_PERCENT * ++completedCount) / (chats.length + 1)));
  await runWorkerPool(chats, CONCURRENT_CHAT_COUNT, (chat) => writeChat(chat).then(reportStep), signal);
  const gaps = Object.entries(gapTitles).map(([reason, chatTitles]) => ({ reason, chatTitles }) as ExportGap);
  return { totals, gaps: gaps.filter(({ chatTitles }) => chatTitles.length > 0) };
}

async function writeFavorites(context: ExportContext, favorites: Favorite[], directory = ''): Promise<void> {
  const { zip, createLinker, t } = context;
  const linkNoteFile = createLinker(`${directory}notes/`, 'files/');
  const linkSavedFile = createLinker(directory, 'saved-files/');
  const allocateName = createNameAllocator();
  for (const note of favorites.filter((favorite) => favorite.kind === 'note')) {
    const title = note.title.trim() || t('favorites.untitled');
    const name = allocateName(note.isConflictedCopy ? t('favorites.conflictedTitle', { title }) : title);
    await zip.addText(`${directory}notes/${name}.md`, formatNote(note, linkNoteFile));
  }
  const savedItems = favorites.filter((favorite) => favorite.kind !== 'note');
  if (savedItems.length === 0) return;
  await writeMessageFiles(context, `${directory}saved-messages`, savedItems, (item) =>
    toExportedSavedItem(item, t, linkSavedFile),
  );
}

async function writeSharedNotes({
  client: { sharedNotes, messaging },
  zip,
  createLinker,
  t,
}: ExportContext): Promise<void> {
  const linkAttachment = createLinker('shared-notes/', 'files/');
  const allocateName = createNameAllocator();
  await sharedNotes.loadNotes();
  for (const note of sharedNotes.listNotes().filter(({ deletedAt, canDelete }) => deletedAt === null || canDelete)) {
    const chat = messaging.chatList.getState().chats.get(note.conversationId);
    const name = `${note.title.trim() || t('favorites.untitled')}${chat ? ` (${getChatTitle(chat, t)})` : ''}`;
    await zip.addText(`shared-notes/${allocateName(name)}.md`, formatNote(note, linkAttachment));
  }
}

async function writeNicknames({ client: { contacts, messaging, userId }, zip }: ExportContext): Promise<void> {
  const nicknames = Object.entries(messaging.nicknames.getState()).map(([id, nickname]) => {
    const { handle, displayName } = contacts.links.getRecord(getContactLinkId(userId, id))?.profiles[id] ?? {};
    return { id, handle, displayName, nickname };
  });
  if (nicknames.length > 0)
    await zip.addText('nicknames.json', formatJson({ formatVersion: FORMAT_VERSION, nicknames }));
}

/** What remains of local rows that could not be read, so that their text can be recovered manually. */
async function writeUnreadableRows({ client: { storage }, zip }: ExportContext): Promise<void> {
  const allocateName = createNameAllocator();
  for (const [key, json] of await storage.readRows(UNREADABLE_KEY_PREFIX))
    await zip.addText(`unreadable/${allocateName(key)}.txt`, storage.parseRow<string>(key, json) ?? json);
}

async function writeTextFiles(context: ExportContext): Promise<Pick<ExportArchive, 'totals' | 'gaps'>> {
  const { client } = context;
  await client.favorites.loadFavorites();
  client.messaging.chatList.rebuildList();
  const syncGaps: ExportGap[] =
    client.isCurrent() && client.sharedNotes.isCurrent() ? [] : [{ reason: 'notSynced', chatTitles: [] }];
  const favorites = client.favorites.listFavorites();
  // Notes come first, so that their directory has all their files and can be imported alone.
  await writeFavorites(context, favorites);
  await writeSharedNotes(context);
  const { totals, gaps } = await writeChats(context);
  const deletedFavorites = client.favorites
    .listDeletedFavorites()
    .map((item): Favorite => ({ ...item, deleted: false }));
  await writeFavorites(context, deletedFavorites, 'recently-deleted/');
  await writeNicknames(context);
  await writeUnreadableRows(context);
  return { totals: { ...totals, favoriteCount: favorites.length }, gaps: [...syncGaps, ...gaps] };
}

export function formatExportTotals(
  { totals, attachmentTotals: { fileCount, bytes } }: ExportArchive,
  t: TFunction,
): string {
  return `${t('account.export.totals', totals)}\n${t('account.export.fileTotals', { fileCount, size: formatByteSize(bytes, t) })}`;
}

function formatReadme(title: string, archive: ExportArchive, t: TFunction): string {
  const { gaps, missingPaths } = archive;
  const paragraphs = [
    title,
    formatExportTotals(archive, t),
    ...gaps.map(({ reason, chatTitles }) => [t(`account.export.gaps.${reason}`), ...chatTitles].join('\n- ')),
    ...(missingPaths.length > 0 ? [[t('account.export.missingFiles'), ...missingPaths].join('\n- ')] : []),
    t('account.export.exclusions'),
  ];
  return `${paragraphs.join('\n\n')}\n`;
}

/** Resolves to `null` if `options.signal` is aborted. An export that does not finish leaves no file. */
export async function buildExportArchive(client: AccountClient, options: ExportOptions): Promise<ExportArchive | null> {
  const { t, signal, onProgress, capacity = ARCHIVE_CAPACITY } = options;
  const [{ createZipWriter }, library] = await Promise.all([import('./zipArchive'), client.media.loadLibrary()]);
  const attachments = createArchiveAttachments(client, library, signal, (fraction) =>
    onProgress(Math.floor(TEXT_PERCENT + (100 - TEXT_PERCENT) * fraction)),
  );
  const { createLinker, missingPaths, totals: attachmentTotals } = attachments;
  const title = `Tern ${formatLocalTimestamp(new Date(client.clock.getServerTime()))}`;
  const fileNames: string[] = [];
  const isAborted = (): boolean => signal.aborted || client.signal.aborted;
  let archive: ExportArchive | undefined;

  async function writeEntries(zip: ZipWriter): Promise<void> {
    archive ??= {
      fileNames,
      missingPaths,
      attachmentTotals,
      ...(await writeTextFiles({ ...options, client, zip, createLinker })),
    };
    await attachments.writePendingFiles(zip, capacity);
    if (!attachments.hasPendingFiles()) await zip.addText('README.txt', formatReadme(title, archive, t));
    await zip.finishArchive();
  }

  await library.removeArchives();
  try {
    do {
      const suffix = fileNames.length > 0 ? `-part-${fileNames.length + 1}` : '';
      fileNames.push(`${title.replace(/[ :]/g, '-')}${suffix}.zip`);
      await library.writeArchive(fileNames.at(-1)!, (writeChunk) =>
        writeEntries(
          createZipWriter((bytes) =>
            isAborted() ? Promise.reject(new Error('The export was aborted')) : writeChunk(bytes),
          ),
        ),
      );
    } while (attachments.hasPendingFiles());
  } catch (error) {
    await library.removeArchives();
    if (isAborted()) return null;
    throw error;
  }
  onProgress(100);
  return archive!;
}
