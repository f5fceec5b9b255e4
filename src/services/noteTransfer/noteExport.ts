// Saves one note as a Markdown file or, with its attachments, as a ZIP archive that the importer reads back.
import { AppError } from '../../domain/common/errors';
import type { Note } from '../../domain/favorite/favorite';
import type { MediaItem } from '../../types/media';
import type { AccountClient } from '../account/accountClient';
import { allocateFileName, createNameAllocator } from '../export/entryNames';
import { deliverFile } from '../export/fileDelivery';
import type { MediaLibrary } from '../media/mediaLibrary';
import { formatNote } from '../export/exportFormat';
import { MAX_ARCHIVE_BYTES } from './importEntries';

async function readAttachment(library: MediaLibrary, item: MediaItem): Promise<Uint8Array> {
  await library.loadAttachment(item);
  await library.downloadAttachment(item);
  const state = library.getAttachmentState(item);
  if (state?.status === 'failed') throw state.error;
  let buffer = new ArrayBuffer(0);
  await library.exportAttachment(item, async ({ content }) => void (buffer = await content.arrayBuffer()));
  return new Uint8Array(buffer);
}

export async function saveNoteAsMarkdown(client: AccountClient, { id }: Note, untitledName: string): Promise<void> {
  client.favorites.pendingAutosaves.get(id)?.();
  const note = client.favorites.getNote(id);
  if (!note) throw new AppError('favorites.errors.notFound', `note ${id} does not exist`);
  const library = await client.media.loadLibrary();
  const { save } = library.device.exporters;
  const allocateName = createNameAllocator();
  const name = allocateName(note.title.trim() || untitledName);
  const items = new Map<string, MediaItem>();
  const markdown = formatNote(note, (item) => {
    const path = `files/${allocateFileName(allocateName, item.attachment.fileName)}`;
    items.set(path, item);
    return path;
  });
  const bytes = new TextEncoder().encode(markdown);
  if (items.size === 0) return deliverFile(client, { fileName: `${name}.md`, bytes }, save, 'text/markdown');

  const totalBytes = [...items.values()].reduce((sum, { attachment }) => sum + attachment.bytes, 0);
  if (totalBytes > MAX_ARCHIVE_BYTES)
    throw new AppError('media.errors.fileTooLarge', `totalBytes ${totalBytes} exceeds ${MAX_ARCHIVE_BYTES}`);
  const entries: Record<string, Uint8Array> = {};
  for (const [path, item] of items) entries[path] = await readAttachment(library, item);
  const { packZipEntries } = await import('../export/zipArchive');
  await deliverFile(
    client,
    { fileName: `${name}.zip`, bytes: packZipEntries({ ...entries, [`${name}.md`]: bytes }) },
    save,
  );
}
