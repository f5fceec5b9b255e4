// The state that the messaging modules share. It is private to this directory.
import type { ServerMessage } from '../../domain/message/message';
import type { AccountCore } from '../account/accountCore';
import type { ChatTables } from './chatTables';
import type { Outbox } from './outbox';
import type { PendingEdits } from './pendingEdits';
import type { PendingReactions } from './pendingReactions';
import type { PinnedMessages } from './pinnedMessages';

export interface MessagingContext {
  core: AccountCore;
  tables: ChatTables;
  outbox: Outbox;
  reactions: PendingReactions;
  edits: PendingEdits;
  pins: PinnedMessages;
  /** One entry for each message window that has a subscriber. */
  openChatIds: string[];
}

/** `storedMessages` is empty if the change is to an unsent, hidden or cleared message, or to the read state. */
export type MessageChangeListener = (conversationId: string, storedMessages: ServerMessage[]) => void;
