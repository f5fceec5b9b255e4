// Checks a file against the limits and copies it into the account's directory as a new attachment.
import { assertMediaSize } from '../../domain/media/mediaLimits';
import type { Attachment, AttachmentKind } from '../../domain/message/message';
import type { NamedFile } from '../../types/media';
import { getAttachmentPath } from './filePaths';
import { prepareImage } from './imageProcessing';
import type { MediaContext } from './mediaContext';

/** Must run under `runExclusively`, together with what makes the attachment referenced. */
export async function storeOutgoingFile(
  context: MediaContext,
  file: NamedFile & { kind: AttachmentKind },
): Promise<Attachment> {
  const { kind, content } = file;
  assertMediaSize('file', content.size);
  assertMediaSize(kind, content.size);
  const image = kind === 'image' ? await prepareImage(context.device, file) : undefined;
  const attachment: Attachment = {
    id: context.core.adapters.generateId(),
    objectKey: context.generateObjectKey(),
    fileName: (image ?? file).fileName,
    mime: (image ?? file).mime || 'application/octet-stream',
    bytes: image?.bytes.length ?? content.size,
    ...(image && { width: image.width, height: image.height }),
  };
  // A converted image can be larger than its source.
  assertMediaSize(kind, attachment.bytes);
  await context.files.writeFile(getAttachmentPath({ kind, attachment }), image?.bytes ?? content);
  return attachment;
}
