// Saves one note as a Markdown file or, with its attachments, as a ZIP archive that the importer reads back.
import { AppError } from '../../domain/common/errors';
import type { Note } from '../../domain/favorite/favorite';
import { listReferencedAttachments } from '../../domain/favorite/noteReferences';
import { toMediaItem } from '../../domain/media/mediaItems';
import type { Attachment } from '../../domain/message/message';
import type { AccountClient } from '../account/accountClient';
import { createNameAllocator } from '../export/entryNames';
import { deliverFile } from '../export/fileDelivery';
import type { MediaLibrary } from '../media/mediaLibrary';
import { formatNote } from '../export/exportFormat';
import { MAX_ARCHIVE_BYTES } from './importEntries';

async function readAttachment(library: MediaLibrary, attachment: Attachment): Promise<Uint8Array> {
  const item = toMediaItem(attachment);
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
  const attachments = listReferencedAttachments(note);
  let markdown = formatNote(note);
  if (attachments.length === 0)
    return deliverFile(
      client,
      { fileName: `${name}.md`, bytes: new TextEncoder().encode(markdown) },
      save,
      'text/markdown',
    );

  const totalBytes = attachments.reduce((sum, { bytes }) => sum + bytes, 0);
  if (totalBytes > MAX_ARCHIVE_BYTES)
    throw new AppError('media.errors.fileTooLarge', `totalBytes ${totalBytes} exceeds ${MAX_ARCHIVE_BYTES}`);
  const zip = (await import('../export/zipArchive')).createZipWriter();
  for (const attachment of attachments) {
    const extension = /\.\w{1,10}$/.exec(attachment.fileName)?.[0] ?? '';
    const path = `files/${allocateName(attachment.fileName.slice(0, attachment.fileName.length - extension.length))}${extension}`;
    await zip.addFile(path, await readAttachment(library, attachment));
    const url = path.replace(/[ ()%#]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
    markdown = markdown.replaceAll(`attachment:${attachment.id}`, () => url);
  }
  await zip.addFile(`${name}.md`, markdown);
  await deliverFile(client, { fileName: `${name}.zip`, bytes: zip.finishArchive() }, save);
}
