// The files of the review step. Each is prepared while the user looks at it, so Send has only to queue the messages.
import { partition } from 'es-toolkit/array/partition';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/common/errors';
import { isVisualMedia, toMediaItem } from '../../domain/media/mediaItems';
import type { MessageContent } from '../../domain/message/message';
import type { ReadonlyStore } from '../../types/adapters';
import type { MediaItem, NamedFile } from '../../types/media';
import { describeRefusal, type AttachmentSender, type OutgoingFile, type RefusedFile } from './attachmentSender';
import { getAttachmentPath, getThumbnailPath } from './filePaths';
import type { MediaContext } from './mediaContext';
import { detectOutgoingKind, storeOutgoingFile } from './outgoingFiles';

export interface FileBatch {
  files: NamedFile[];
  /** Sends images and videos byte for byte, as files. */
  keepsOriginals?: boolean;
}

/** It has `item` or `refusal` once it is prepared. */
export interface DraftEntry {
  id: string;
  file: OutgoingFile;
  item?: MediaItem;
  refusal?: RefusedFile;
}

interface SendOutcome {
  sentCount: number;
  refusals: RefusedFile[];
}

export interface MediaDraft {
  store: ReadonlyStore<{ entries: DraftEntry[] }>;
  addFiles(batch: FileBatch): void;
  removeEntry(id: string): void;
  swapEntries(id: string, otherId: string): void;
  /** Turns a refused image or video into a file. */
  keepOriginal(id: string): void;
  /** Queues the photos and videos as an album, then the files. Refused entries stay. */
  sendEntries(conversationId: string, caption: string): Promise<SendOutcome>;
  /** Removes every entry, after a `sendEntries` that is still waiting. */
  discardEntries(): Promise<void>;
}

export function createMediaDraftFactory(
  context: MediaContext,
  { releaseFiles }: AttachmentSender,
): (canReadVideo: () => boolean) => MediaDraft {
  const { core, files, messaging, runExclusively } = context;
  const stagedItems = new Set<MediaItem>();
  context.attachmentSources.push(async () => [...stagedItems].map(({ attachment }) => attachment));

  function removeStagedFiles(item: MediaItem): Promise<void> {
    stagedItems.delete(item);
    return files.removeFiles([getAttachmentPath(item), getThumbnailPath(item)]);
  }

  function enqueueItems(conversationId: string, items: MediaItem[], caption: string): void {
    const text = messaging.composeText(conversationId, caption);
    const firstFields = { ...(text.body && text), replyToMessageId: messaging.takeReplyTarget(conversationId) };
    const albumId = core.adapters.generateId();
    const contents = partition(items, isVisualMedia)
      .flat()
      .map(({ kind, attachment }, index): MessageContent => ({
        kind,
        attachment,
        albumId,
        ...(index === 0 && firstFields),
      }));
    messaging.sendToChats([conversationId], contents);
    items.forEach((item) => stagedItems.delete(item));
  }

  return (canReadVideo) => {
    const store = createStore<{ entries: DraftEntry[] }>(() => ({ entries: [] }));
    const findEntry = (id: string): DraftEntry | undefined => store.getState().entries.find((entry) => entry.id === id);
    const replaceEntries = (replacements: Record<string, DraftEntry | [] | undefined>): void =>
      store.setState(({ entries }) => ({ entries: entries.flatMap((entry) => replacements[entry.id] ?? entry) }));
    let pendingSend: Promise<unknown> = Promise.resolve();

    async function prepareEntry({ id, file }: DraftEntry): Promise<void> {
      if (!findEntry(id)) return;
      try {
        if (file.kind === 'video' && !canReadVideo())
          throw new AppError('media.errors.videoInCall', 'A player would take the audio session of the call');
        const item = toMediaItem(await storeOutgoingFile(context, file));
        stagedItems.add(item);
        if (findEntry(id)) replaceEntries({ [id]: { id, file, item } });
        else await removeStagedFiles(item);
      } catch (error) {
        replaceEntries({ [id]: { id, file, refusal: describeRefusal(file, error) } });
      }
    }

    function removeEntry(id: string): void {
      const entry = findEntry(id);
      replaceEntries({ [id]: [] });
      if (entry) void releaseFiles([entry.file]);
      if (entry?.item) core.runInBackground('Removing a reviewed file', removeStagedFiles(entry.item));
    }

    /** Returns `null` if an entry was added meanwhile and is not prepared yet. */
    function enqueueEntries(conversationId: string, caption: string): SendOutcome | null {
      const [readyEntries, entries] = partition(store.getState().entries, ({ item }) => item !== undefined);
      if (entries.some(({ refusal }) => !refusal)) return null;
      if (readyEntries.length > 0)
        enqueueItems(
          conversationId,
          readyEntries.map(({ item }) => item!),
          caption,
        );
      store.setState({ entries });
      void releaseFiles(readyEntries.map(({ file }) => file));
      return { sentCount: readyEntries.length, refusals: entries.map(({ refusal }) => refusal!) };
    }

    /** The queue is serial, so this follows the preparation of every entry. */
    async function sendEntries(conversationId: string, caption: string): Promise<SendOutcome> {
      return (
        (await runExclusively(() => enqueueEntries(conversationId, caption))) ?? sendEntries(conversationId, caption)
      );
    }

    return {
      store,
      removeEntry,
      swapEntries: (id, otherId) => replaceEntries({ [id]: findEntry(otherId), [otherId]: findEntry(id) }),
      addFiles(batch) {
        const newEntries = batch.files.map((file): DraftEntry => ({
          id: core.adapters.generateId(),
          file: { ...file, kind: batch.keepsOriginals ? 'file' : detectOutgoingKind(file) },
        }));
        store.setState(({ entries }) => ({ entries: [...entries, ...newEntries] }));
        for (const entry of newEntries) void runExclusively(() => prepareEntry(entry));
      },
      keepOriginal(id) {
        const entry: DraftEntry = { id, file: { ...findEntry(id)!.file, kind: 'file' } };
        replaceEntries({ [id]: entry });
        void runExclusively(() => prepareEntry(entry));
      },
      sendEntries: (conversationId, caption) => (pendingSend = sendEntries(conversationId, caption)),
      async discardEntries() {
        await Promise.allSettled([pendingSend]);
        store.getState().entries.forEach(({ id }) => removeEntry(id));
      },
    };
  };
}
