// The view of a chat's messages that the repository gives the interface.
import type { ReadonlyStore } from '../../types/adapters';
import type { Direction, KeyRange } from './keyRanges';
import type { Message } from './message';

/**
 * `unread` is `newest` if nothing is unread, and so is a `message` that is not available.
 * Any anchor becomes `newest` if the user sends before it has loaded.
 */
export type WindowAnchor = { kind: 'newest' | 'unread' } | { kind: 'message'; messageId: string };

export interface WindowState {
  /** `downloading`: the anchor needs the server. `messages` is provisional, and must not be marked read. */
  status: 'reading' | 'downloading' | 'ready';
  /** Oldest first, with the unsent messages, and without hidden and cleared ones. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** The message under the unread divider. It changes only when a backlog arrives. */
  firstUnreadId: string | undefined;
  /** The parts of the chat that another member has read. */
  readRanges: KeyRange[];
  /** Changes when the user queues a message, also outside the window. */
  lastQueuedId: string | undefined;
}

/** It loads, and keeps its chat current, while it has a subscriber. If memory has its messages, it starts `ready`. */
export interface MessageWindow extends ReadonlyStore<WindowState> {
  /** Resolves once `status` is `ready`. Like `extendWindow`, it rejects if it needs the server and cannot reach it. */
  loadAnchor(): Promise<void>;
  /** Past its maximum size, the window drops messages on the other side. */
  extendWindow(direction: Direction): Promise<void>;
}
