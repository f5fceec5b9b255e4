// Props that several media components share.
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { MediaLibrary } from '../../services/media/mediaLibrary';
import type { MediaItem } from '../../types/media';

export interface StoredImageProps {
  uri: string;
  fit: 'cover' | 'contain';
  /** Without it, the image is decorative. */
  label?: string;
  onError?(): void;
}

export interface ZoomFrameProps {
  maxScale: number;
  /** Has a fixed size. */
  children: ReactNode;
}

export interface AttachmentViewProps {
  item: MediaItem;
  /** For a gallery: shows an image as a square of this side, and a file at full width. */
  tileSide?: number;
  tone?: 'primary' | 'inverse';
  /** Whether the message waits in the outbox. */
  isSending?: boolean;
  onLongPress?(event: GestureResponderEvent): void;
}

export interface LoadedAttachmentProps extends AttachmentViewProps {
  library: MediaLibrary;
}
