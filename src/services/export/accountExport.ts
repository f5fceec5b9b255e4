// Builds the ZIP archive of an account's chats and favorites, and hands it to the system.
import type { TFunction } from 'i18next';
import type { Chat } from '../../domain/conversation/conversation';
import type { Favorite } from '../../domain/favorite/favorite';
import { getChatTitle } from '../../i18n/profileText';
import type { AccountClient } from '../account/accountClient';
import { UNREADABLE_KEY_PREFIX } from '../storage/accountStorage';
import { readWholeHistory, type HistoryGap } from './chatHistory';
import { createNameAllocator } from './entryNames';
import {
  formatJson,
  formatLocalTimestamp,
  formatNote,
  formatTranscript,
  toExportedMessage,
  toExportedSavedItem,
} from './exportFormat';
import type { ZipWriter } from './zipArchive';

const FORMAT_VERSION = 1;
const CHAT_BATCH_SIZE = 8;

/** Data that the archive may lack. `chatTitles` is empty for `notSynced`. */
export interface ExportGap {
  reason: HistoryGap | 'notSynced';
  chatTitles: string[];
}

export interface ExportArchive {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
  totals: { chatCount: number; messageCount: number; favoriteCount: number };
  gaps: ExportGap[];
}

export interface ExportOptions {
  t: TFunction;
  signal: AbortSignal;
  onProgress(percent: number): void;
}

async function writeChats(
  client: AccountClient,
  zip: ZipWriter,
  chats: Chat[],
  { t, signal, onProgress }: ExportOptions,
) {
  const allocateName = createNameAllocator();
  const gapTitles: Record<HistoryGap, string[]> = { unreachable: [], removedGroup: [], cleared: [] };
  const totals = { chatCount: 0, messageCount: 0 };
  let completedCount = 0;

  async function writeChat(chat: Chat): Promise<void> {
    const { id, kind } = chat;
    const title = getChatTitle(chat, t);
    const path = `chats/${allocateName(title)}`;
    const history = await readWholeHistory(client, chat, signal);
    history.gaps.forEach((gap) => gapTitles[gap].push(title));
    if (history.messages.length === 0 || signal.aborted) return;
    const messages = history.messages.map((message) => toExportedMessage(message, client.messaging.getProfiles(id), t));
    const isComplete = history.gaps.length === 0;
    await zip.addFile(`${path}.txt`, formatTranscript(messages, t));
    await zip.addFile(
      `${path}.json`,
      formatJson({ formatVersion: FORMAT_VERSION, id, kind, title, isComplete, messages }),
    );
    totals.chatCount++;
    totals.messageCount += messages.length;
  }

  // Favorites count as one more step.
  const reportStep = (): void => onProgress(Math.floor((100 * ++completedCount) / (chats.length + 1)));
  for (let index = 0; index < chats.length && !signal.aborted; index += CHAT_BATCH_SIZE) {
    await Promise.all(chats.slice(index, index + CHAT_BATCH_SIZE).map((chat) => writeChat(chat).then(reportStep)));
  }
  const gaps = Object.entries(gapTitles).map(([reason, chatTitles]) => ({ reason, chatTitles }) as ExportGap);
  return { totals, gaps: gaps.filter(({ chatTitles }) => chatTitles.length > 0) };
}

async function writeFavorites(zip: ZipWriter, favorites: Favorite[], t: TFunction, directory = ''): Promise<void> {
  const allocateName = createNameAllocator();
  for (const note of favorites.filter((favorite) => favorite.kind === 'note')) {
    const title = note.title.trim() || t('favorites.untitled');
    const name = allocateName(note.isConflictedCopy ? t('favorites.conflictedTitle', { title }) : title);
    await zip.addFile(`${directory}notes/${name}.md`, formatNote(note));
  }
  const messages = favorites.filter((favorite) => favorite.kind !== 'note').map((item) => toExportedSavedItem(item, t));
  if (messages.length === 0) return;
  await zip.addFile(`${directory}saved-messages.txt`, formatTranscript(messages, t));
  await zip.addFile(`${directory}saved-messages.json`, formatJson({ formatVersion: FORMAT_VERSION, messages }));
}

async function writeSharedNotes(
  { sharedNotes, messaging }: AccountClient,
  zip: ZipWriter,
  t: TFunction,
): Promise<void> {
  const allocateName = createNameAllocator();
  await sharedNotes.loadNotes();
  for (const note of sharedNotes.listNotes().filter(({ deletedAt, canDelete }) => deletedAt === null || canDelete)) {
    const chat = messaging.chatList.getState().chats.get(note.conversationId);
    const name = `${note.title.trim() || t('favorites.untitled')}${chat ? ` (${getChatTitle(chat, t)})` : ''}`;
    await zip.addFile(`shared-notes/${allocateName(name)}.md`, formatNote(note));
  }
}

/** What remains of local rows that could not be read, so that their text can be recovered by hand. */
async function writeUnreadableRows({ storage }: AccountClient, zip: ZipWriter): Promise<void> {
  const allocateName = createNameAllocator();
  for (const [key, json] of await storage.readRows(UNREADABLE_KEY_PREFIX))
    await zip.addFile(`unreadable/${allocateName(key)}.txt`, storage.parseRow<string>(key, json) ?? json);
}

/** Resolves to `null` if `options.signal` is aborted. */
export async function buildExportArchive(client: AccountClient, options: ExportOptions): Promise<ExportArchive | null> {
  const { t, signal, onProgress } = options;
  const zip = (await import('./zipArchive')).createZipWriter();
  await client.favorites.loadFavorites();
  client.messaging.chatList.rebuildList();
  const syncGaps: ExportGap[] =
    client.isCurrent() && client.sharedNotes.isCurrent() ? [] : [{ reason: 'notSynced', chatTitles: [] }];
  const favorites = client.favorites.listFavorites();
  const chatResult = await writeChats(client, zip, [...client.messaging.chatList.getState().chats.values()], options);
  if (!signal.aborted) await writeFavorites(zip, favorites, t);
  const deletedFavorites = client.favorites
    .listDeletedFavorites()
    .map((item): Favorite => ({ ...item, deleted: false }));
  if (!signal.aborted) await writeFavorites(zip, deletedFavorites, t, 'recently-deleted/');
  if (!signal.aborted) await writeSharedNotes(client, zip, t);
  await writeUnreadableRows(client, zip);
  if (signal.aborted) return null;

  const totals = { ...chatResult.totals, favoriteCount: favorites.length };
  const gaps = [...syncGaps, ...chatResult.gaps];
  const title = `Tern ${formatLocalTimestamp(new Date(client.clock.getServerTime()))}`;
  const paragraphs = [
    title,
    t('account.export.totals', totals),
    ...gaps.map(({ reason, chatTitles }) => [t(`account.export.gaps.${reason}`), ...chatTitles].join('\n- ')),
    t('account.export.attachments'),
    t('account.export.exclusions'),
  ];
  await zip.addFile('README.txt', `${paragraphs.join('\n\n')}\n`);
  onProgress(100);
  return { fileName: `${title.replace(/[ :]/g, '-')}.zip`, bytes: zip.finishArchive(), totals, gaps };
}
