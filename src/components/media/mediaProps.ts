// Props that several media components share.
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { MediaLibrary } from '../../services/media/mediaLibrary';
import type { MediaItem } from '../../types/media';

export interface StoredImageProps {
  uri: string;
  fit: 'cover' | 'contain';
  isTopAligned?: boolean;
  /** Without it, the image is decorative. */
  label?: string;
  onError?(): void;
}

export interface InlinePreviewProps {
  uri: string;
  isBlurred: boolean;
}

export interface VideoSurfaceProps {
  uri: string;
  label: string;
  /** It starts by itself, and pauses when this becomes false. */
  isVisible: boolean;
  onError(): void;
}

export interface SwipeTrackProps {
  /** The left edge of the current page. A change is animated. */
  pageOffset: number;
  isEnabled: boolean;
  /** A drag that starts this near the bottom belongs to a video's controls. */
  bottomInset: number;
  onRelease(distanceX: number, distanceY: number): void;
  children: ReactNode;
}

export interface ZoomFrameProps {
  maxScale: number;
  /** Any other frame is not zoomed. */
  isCurrent: boolean;
  onZoomChange(isZoomed: boolean): void;
  /** Has a fixed size. */
  children: ReactNode;
}

export interface AttachmentViewProps {
  item: MediaItem;
  /** `tile` fills its parent, and `wide` has a bubble's full width. By default, a picture keeps its proportions. */
  layout?: 'tile' | 'wide';
  /** A press only downloads it. */
  isInViewer?: boolean;
  tone?: 'primary' | 'inverse';
  /** Whether the message waits in the outbox. */
  isSending?: boolean;
  onLongPress?(event: GestureResponderEvent): void;
}

export interface LoadedAttachmentProps extends AttachmentViewProps {
  library: MediaLibrary;
}
