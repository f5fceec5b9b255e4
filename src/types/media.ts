// Media adapters, routes and storage figures. A file's content is a Blob that stays outside the JavaScript heap: the
// browser's on desktop, and expo-file-system's File on phones.
import type { StoreApi } from 'zustand/vanilla';
import type { StoredMedia } from '../domain/media/storedMedia';
import type { Attachment, AttachmentKind } from '../domain/message/message';
import type { ImageHeader } from '../utils/imageHeader';

export type MediaKind = AttachmentKind | 'avatar';
export type ProgressListener = (transferredBytes: number) => void;

export interface MediaUpload {
  objectKey: string;
  kind: MediaKind;
  content: Blob;
}

/** Refusals are `AppError`s. */
export interface MediaStore {
  /** Objects are immutable: if `file.objectKey` exists, this resolves without a transfer. */
  upload(file: MediaUpload, onProgress: ProgressListener, signal: AbortSignal): Promise<void>;
  /** Rejects if the object does not exist. */
  downloadUrl(key: string): Promise<string>;
  /** Rejects if a message, favorite or profile references the object. */
  remove(key: string): Promise<void>;
}

export interface TransferOptions {
  onProgress: ProgressListener;
  signal: AbortSignal;
}

/** Streams `content` in a PUT request and resolves to the HTTP status. */
export type FileUploader = (
  url: string,
  content: Blob,
  options: TransferOptions & { headers: Record<string, string> },
) => Promise<number>;

/** The caller may reuse the memory of `chunk` once this resolves. */
export type ChunkConsumer = (chunk: Uint8Array<ArrayBuffer>) => Promise<void>;
export type ChunkProducer = (consumeChunk: ChunkConsumer) => Promise<void>;

/** Paths are relative and use `/`. Writes create missing directories, and a missing directory lists as empty. */
export interface FileStore {
  listNames(directory: string): Promise<string[]>;
  listFiles(directory: string): Promise<{ name: string; size: number }[]>;
  openFile(path: string): Promise<Blob | null>;
  writeFile(path: string, content: Blob | Uint8Array<ArrayBuffer>): Promise<void>;
  writeChunks(path: string, produceChunks: ChunkProducer): Promise<void>;
  readChunks(content: Blob, consumeChunk: ChunkConsumer): Promise<void>;
  /** Resolves to fewer than `length` bytes at the end of `content`. */
  readRange(content: Blob, offset: number, length: number): Promise<Uint8Array>;
  downloadFile(path: string, url: string, options: TransferOptions): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree, if it exists. */
  removeEntry(path: string): Promise<void>;
  /** A URI that an image or a player can load until `revokeUri`. */
  createUri(content: Blob): string;
  revokeUri(uri: string): void;
  /** Removes what a phone's pickers and recorder have left outside the store. */
  removeTemporaryFiles?(): void;
}

export interface NamedFile {
  content: Blob;
  fileName: string;
  mime: string;
}

/** A file for a note or for Favorites. */
export interface IncomingFile extends Omit<NamedFile, 'content'> {
  content: Blob | Uint8Array<ArrayBuffer>;
  /** An image that is too large or undecodable is kept as a file, with its metadata. */
  acceptsOriginal?: boolean;
}

/** Uploads the user's own objects that are stored on this device. Repeating it transfers nothing. */
export type AttachmentListUploader = (attachments: Attachment[], signal: AbortSignal) => Promise<void>;
/** Lists attachments whose local files no cleanup or clearing action may remove. */
export type AttachmentSource = () => Promise<Attachment[]>;

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageEncoding {
  format: 'jpeg' | 'png' | 'webp';
  /** From 0 to 1. */
  quality: number;
  /** The part of the upright image to keep. */
  region: ImageSize & { originX: number; originY: number };
  /** Before `transform`. */
  outputSize: ImageSize;
  /** A clockwise rotation, then a horizontal flip. */
  transform?: { degrees: number; isMirrored: boolean };
}

/** `media` is images and videos. */
export type PickerSource = 'image' | 'media' | 'file' | 'camera';

/** Passes a stored file to the system. `stagingPath` is where a platform that needs a named copy may write one. */
export type FileExporter = (file: NamedFile, stagingPath: string) => Promise<void>;

/** The platform's pickers, image and audio codecs, upload transport and network type. */
export interface MediaDevice {
  networkStatus: StoreApi<{ isOnWifi: boolean }>;
  /** Resolves to an empty list if the user cancels. */
  pickFiles(source: PickerSource, allowsMultiple: boolean): Promise<NamedFile[]>;
  /** Deletes the temporary copy that a picker made. */
  releasePickedFile(content: Blob): void;
  /** The upright size. Rejects if the device cannot decode `content`. */
  measureImage(content: Blob): Promise<ImageSize>;
  encodeImage(content: Blob, encoding: ImageEncoding): Promise<Uint8Array<ArrayBuffer>>;
  /** Rejects if the device cannot play `content`. `frame` is an upright image, for `releasePickedFile`. */
  readVideo(content: Blob): Promise<{ durationMs: number; frame: Blob }>;
  /** The recorder's output at `uri`, in a format that every platform plays. */
  readRecording(uri: string): Promise<NamedFile>;
  releaseRecording(uri: string): void;
  putContent: FileUploader;
  exporters: { save: FileExporter; openPdf: FileExporter; share?: FileExporter };
}

export interface MediaAdapters {
  fileStore: FileStore;
  loadMediaDevice(): Promise<MediaDevice>;
  loadMediaStore(putContent: FileUploader): Promise<MediaStore>;
}

/** An attachment and where it appears: in a message or, without `conversationId`, in Favorites. */
export interface MediaItem {
  /** The message id, or the attachment id of a favorite. */
  id: string;
  kind: AttachmentKind;
  attachment: Attachment;
  conversationId?: string;
  serverAt?: number | null;
}

export type FileState =
  /** `cleared`: removed or cancelled since the app started. */
  | { status: 'missing' | 'cleared' }
  | { status: 'downloading'; percent: number }
  | { status: 'failed'; error: unknown }
  /** `imageHeader` is set for an image or avatar within the pixel limit. No other received file may be decoded. */
  | { status: 'stored'; uri: string; imageHeader?: ImageHeader };

/** The one voice message that is playing or paused. */
export interface VoicePlaybackState {
  /** A `MediaItem.id`. */
  itemId?: string;
  positionMs: number;
  /** Set while it plays. */
  controls?: { seekPlayer(positionMs: number): void; stopPlayer(): void };
}

export type StorageCategory = 'messages' | 'images' | 'files' | 'cache';

export interface ChatUsage {
  conversationId: string;
  /** Its messages, and the files that no other chat and no favorite has. */
  bytes: number;
  /** The files that other chats also show. */
  sharedBytes: number;
  clearableMediaBytes: number;
  clearableHistoryBytes: number;
}

export interface StorageUsage {
  totalBytes: number;
  categoryBytes: Record<StorageCategory, number>;
  /** Largest first. With `sharedBytes` and `otherBytes`, they add up to `totalBytes`. */
  chats: ChatUsage[];
  sharedBytes: number;
  otherBytes: number;
  media: StoredMedia[];
  clearableCacheBytes: number;
  /** Running transfers, share copies and exports, which the size limit does not count. */
  transientBytes: number;
}

export type MediaRouteParams = {
  Storage: undefined;
  ChatMedia: { conversationId: string };
  /** `itemId` is a `MediaItem.id`. */
  ImageViewer: { itemId: string; conversationId?: string };
};
