// Copies outgoing files into the account's directory, queues their messages, and uploads them for the outbox.
import type { AppError, ErrorReason } from '../../domain/common/errors';
import { assertMediaSize, isObjectOwner } from '../../domain/media/mediaLimits';
import type { Attachment, MessageContent } from '../../domain/message/message';
import { applyRecordChanges, createRecordStore, type RecordState } from '../../stores/recordStore';
import type { ReadonlyStore } from '../../types/adapters';
import type { NamedFile } from '../../types/media';
import type { AttachmentUploader } from '../messaging/outbox';
import { getAttachmentPath } from './filePaths';
import type { MediaContext } from './mediaContext';
import { storeOutgoingFile, type OutgoingKind } from './outgoingFiles';
import { createPercentListener, superviseTransfer, toAppError } from './transfers';

const MEDIA_ONLY_REASONS: ErrorReason[] = [
  'media.errors.imageTooLarge',
  'media.errors.tooManyPixels',
  'media.errors.undecodable',
  'media.errors.unplayable',
  'media.errors.videoInCall',
];

export interface OutgoingFile
  extends NamedFile, Pick<Attachment, 'durationMs' | 'waveform'>, Pick<MessageContent, 'replyToMessageId'> {
  kind: OutgoingKind;
}

export interface RefusedFile {
  file: OutgoingFile;
  error: AppError;
  /** Whether the original, with its metadata, would be accepted as kind `file`. */
  canSendAsFile: boolean;
}

export interface AttachmentSender {
  /** By message id, from the start of the upload. */
  uploadPercents: ReadonlyStore<RecordState<number>>;
  /** Queues one message per file, in order, and releases the accepted files. The caller releases the refused ones. */
  sendFiles(conversationId: string, outgoingFiles: OutgoingFile[]): Promise<RefusedFile[]>;
  /** Queues `text` as a UTF-8 file. */
  sendTextAsFile(conversationId: string, text: string, replyToMessageId?: string): Promise<void>;
  /** Deletes the pickers' temporary copies, after any send that is using them. */
  releaseFiles(pickedFiles: NamedFile[]): Promise<void>;
  uploadAttachment: AttachmentUploader;
}

export function describeRefusal(file: OutgoingFile, cause: unknown): RefusedFile {
  const error = toAppError(cause, 'media.errors.unreadable');
  return { file, error, canSendAsFile: MEDIA_ONLY_REASONS.includes(error.reason) };
}

export function createAttachmentSender(context: MediaContext): AttachmentSender {
  const { core, device, files, messaging, runExclusively } = context;
  const uploadPercents = createRecordStore<number>();

  async function enqueueFile(conversationId: string, file: OutgoingFile): Promise<void> {
    const { kind, durationMs, waveform, replyToMessageId } = file;
    const attachment = {
      ...(await storeOutgoingFile(context, file)),
      durationMs: durationMs && Math.round(durationMs),
      waveform,
    };
    messaging.enqueueMessage(conversationId, { kind: kind === 'video' ? 'file' : kind, attachment, replyToMessageId });
  }

  function releaseFiles(pickedFiles: NamedFile[]): Promise<void> {
    return runExclusively(() => pickedFiles.forEach(({ content }) => device.releasePickedFile(content))).catch(
      (error: unknown) => core.reportError('Releasing picked files', error),
    );
  }

  return {
    uploadPercents,
    releaseFiles,
    async sendFiles(conversationId, outgoingFiles) {
      const results = outgoingFiles.map((file) =>
        runExclusively(() => enqueueFile(conversationId, file)).then(
          () => releaseFiles([file]).then(() => []),
          (error: unknown) => [describeRefusal(file, error)],
        ),
      );
      return (await Promise.all(results)).flat();
    },
    sendTextAsFile: (conversationId, text, replyToMessageId) =>
      runExclusively(async () => {
        const content = new TextEncoder().encode(text);
        assertMediaSize('file', content.length);
        const identity = { id: core.adapters.generateId(), objectKey: context.generateObjectKey() };
        const attachment = { ...identity, fileName: 'message.txt', mime: 'text/plain', bytes: content.length };
        await files.writeFile(getAttachmentPath({ kind: 'file', attachment }), content);
        messaging.enqueueMessage(conversationId, { kind: 'file', attachment, replyToMessageId });
      }),
    async uploadAttachment({ id, kind, attachment }, signal) {
      const { objectKey } = attachment;
      const content =
        isObjectOwner(core.userId, objectKey) && (await files.openFile(getAttachmentPath({ kind, attachment })));
      const setPercent = (percent: number | null): void =>
        uploadPercents.setState((state) => applyRecordChanges(state, [[id, percent]]));
      const options = { signal, onProgress: createPercentListener(attachment.bytes, setPercent) };
      // A forwarded attachment has nothing to upload, but its object must still exist.
      const assertObjectExists = async (): Promise<unknown> => (await context.connectToStore()).downloadUrl(objectKey);
      try {
        if (content) await context.uploadObject({ objectKey, kind, content }, options);
        else await superviseTransfer(core.connection, options, assertObjectExists);
        setPercent(100);
      } catch (error) {
        setPercent(null);
        throw error;
      }
    },
  };
}
