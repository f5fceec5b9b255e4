// Composes the parts of messaging for one account.
import type { Chat, Draft } from '../../domain/conversation/conversation';
import type { RecordView } from '../../stores/recordStore';
import type { AccountCore, AccountService } from '../account/accountCore';
import type { ContactService } from '../contacts/contactService';
import { createEmojiPreferences, type EmojiPreferenceStore } from '../emoji/emojiPreferences';
import { createAlertState, type AlertState } from './alertState';
import { createChatActions, type ChatActions } from './chatActions';
import { createChatList, type ChatList } from './chatList';
import { createChatTables } from './chatTables';
import { createDraftSync, type DraftActions } from './draftSync';
import { createFormerGroupTracker } from './formerGroups';
import { listUnreadMentions } from './history/chatSummary';
import { createMessageDeletion, type MessageDeletion } from './messageDeletion';
import { createMessageRepository, type MessageRepository } from './messageRepository';
import type { MessagingContext } from './messagingContext';
import { createNicknames, type Nicknames } from './nicknames';
import { createOutbox, type Outbox } from './outbox';
import { followPeerMarkers } from './peerMarkers';
import { createPendingEdits } from './pendingEdits';
import { createPendingReactions, type PendingReactions } from './pendingReactions';
import { createPinnedMessages, type PinnedMessages } from './pinnedMessages';
import { createReadMarkers, type ReadMarkers } from './readMarkers';
import { fetchRecentChats } from './recentChats';
import { startRosterSync } from './rosterSync';
import { createTextMessages, type TextMessages } from './textMessages';
import { createTypingStates, type TypingStates } from './typingStates';

export interface MessagingService
  extends
    AccountService,
    ChatActions,
    DraftActions,
    TextMessages,
    Pick<PinnedMessages, 'setMessagePinned'>,
    MessageDeletion,
    TypingStates,
    AlertState,
    Pick<ReadMarkers, 'markMessageRead' | 'markChatRead' | 'fetchReaderIds'>,
    Pick<PendingReactions, 'setReaction'>,
    Pick<Outbox, 'enqueueMessage' | 'retryMessage' | 'waitUntilSettled' | 'setAttachmentUploader'> {
  /** Lists the top of the chat list on a device that has never synced. */
  showRecentChats(): Promise<void>;
  repository: MessageRepository;
  chatList: Omit<ChatList, 'observeTables' | 'showPartialList' | 'getProfiles'>;
  drafts: RecordView<Draft>;
  nicknames: Omit<Nicknames, 'observeTables' | 'applyNicknames'>;
  emojiPreferences: EmojiPreferenceStore;
  /** Oldest first. */
  listUnreadMentionIds(conversationId: string): string[];
  /** `Chat.profiles`, without waiting for the list. Reading a former group's messages adds to them. */
  getProfiles(conversationId: string): Chat['profiles'];
}

export function createMessagingService(core: AccountCore, contacts: ContactService): MessagingService {
  const tables = createChatTables(core);
  const nicknames = createNicknames(core.userId, tables);
  const outbox = createOutbox(core);
  const reactions = createPendingReactions(core);
  const edits = createPendingEdits(core, outbox);
  const pins = createPinnedMessages(core, tables);
  const context: MessagingContext = { core, tables, outbox, reactions, edits, pins, openChatIds: [] };
  const draftSync = createDraftSync(context);
  const readMarkers = createReadMarkers(context);
  const { repository, ...repositoryControls } = createMessageRepository(context);
  repository.subscribeToMessages(readMarkers.recordStoredMessages);
  const deletion = createMessageDeletion(context);
  const chatList = createChatList(context, contacts, nicknames);
  const trackFormerGroups = createFormerGroupTracker(context);

  return {
    ...createChatActions(context, { ...deletion, ...draftSync.actions }, repositoryControls.removeClearedMessages),
    ...draftSync.actions,
    ...createTextMessages(context),
    ...deletion,
    ...createTypingStates(context),
    ...createAlertState(context),
    repository: {
      ...repository,
      openWindow: (id, anchor) => followPeerMarkers(context, id, repository.openWindow(id, anchor)),
    },
    chatList,
    drafts: tables.drafts,
    nicknames,
    emojiPreferences: createEmojiPreferences(core),
    listUnreadMentionIds: (conversationId) => listUnreadMentions(tables, conversationId).map(({ id }) => id),
    setMessagePinned: pins.setMessagePinned,
    markChatRead: readMarkers.markChatRead,
    getProfiles: chatList.getProfiles,
    markMessageRead: readMarkers.markMessageRead,
    fetchReaderIds: readMarkers.fetchReaderIds,
    setReaction: reactions.setReaction,
    enqueueMessage: outbox.enqueueMessage,
    retryMessage: outbox.retryMessage,
    waitUntilSettled: outbox.waitUntilSettled,
    setAttachmentUploader: outbox.setAttachmentUploader,
    observeTables() {
      trackFormerGroups();
      repositoryControls.observeTables();
      nicknames.observeTables();
      chatList.observeTables();
    },
    async showRecentChats() {
      tables.conversationStates.startSync();
      tables.hiddenMessages.startSync();
      chatList.showPartialList(await fetchRecentChats(context, contacts));
    },
    startSync() {
      repositoryControls.startSync();
      reactions.jobs.startExpiry();
      edits.jobs.startExpiry();
      pins.startSync();
      draftSync.startSync();
      readMarkers.startSync();
      startRosterSync(core, tables);
    },
  };
}
