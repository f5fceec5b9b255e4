// Composes the parts of messaging for one account.
import type { Chat, Draft } from '../../domain/conversation/conversation';
import type { RecordView } from '../../stores/recordStore';
import type { AccountCore, AccountService } from '../account/accountCore';
import type { ContactService } from '../contacts/contactService';
import { createAlertState, type AlertState } from './alertState';
import { createChatActions, type ChatActions } from './chatActions';
import { createChatList, type ChatList } from './chatList';
import { createChatTables } from './chatTables';
import { createFormerGroupTracker } from './formerGroups';
import { createMessageDeletion, type MessageDeletion } from './messageDeletion';
import { createMessageRepository, type MessageRepository } from './messageRepository';
import { createOutbox, type Outbox } from './outbox';
import { createPendingReactions, type PendingReactions } from './pendingReactions';
import { createReadMarkers, type ReadMarkers } from './readMarkers';
import { fetchRecentChats } from './recentChats';
import { startRosterSync } from './rosterSync';
import { createTypingStates, type TypingStates } from './typingStates';

export interface MessagingService
  extends
    Required<AccountService>,
    ChatActions,
    MessageDeletion,
    TypingStates,
    AlertState,
    Pick<ReadMarkers, 'markMessageRead' | 'fetchReaderIds'>,
    Pick<PendingReactions, 'setReaction'>,
    Pick<Outbox, 'enqueueMessage' | 'retryMessage' | 'setAttachmentUploader'> {
  repository: MessageRepository;
  chatList: Omit<ChatList, 'observeTables' | 'showPartialList' | 'getProfiles'>;
  drafts: RecordView<Draft>;
  /** `Chat.profiles`, without waiting for the list. Reading a former group's messages adds to them. */
  getProfiles(conversationId: string): Chat['profiles'];
}

export function createMessagingService(core: AccountCore, contacts: ContactService): MessagingService {
  const tables = createChatTables(core);
  const outbox = createOutbox(core);
  const reactions = createPendingReactions(core);
  const context = { core, tables, outbox, reactions };
  const readMarkers = createReadMarkers(context);
  const repositoryControls = createMessageRepository(context, readMarkers);
  const deletion = createMessageDeletion(context);
  const chatList = createChatList(context, contacts);
  const trackFormerGroups = createFormerGroupTracker(context);

  return {
    ...createChatActions(context, deletion, repositoryControls.removeClearedMessages),
    ...deletion,
    ...createTypingStates(core, tables),
    ...createAlertState(tables),
    repository: repositoryControls.repository,
    chatList,
    drafts: tables.drafts,
    getProfiles: chatList.getProfiles,
    markMessageRead: readMarkers.markMessageRead,
    fetchReaderIds: readMarkers.fetchReaderIds,
    setReaction: reactions.setReaction,
    enqueueMessage: outbox.enqueueMessage,
    retryMessage: outbox.retryMessage,
    setAttachmentUploader: outbox.setAttachmentUploader,
    observeTables() {
      trackFormerGroups();
      repositoryControls.observeTables();
      chatList.observeTables();
    },
    startSync() {
      if (!chatList.getState().hasSynced)
        core.runInBackground(
          'Fetching the recent chats',
          fetchRecentChats(context, contacts).then(chatList.showPartialList),
        );
      repositoryControls.startSync();
      reactions.startSync();
      startRosterSync(core, tables);
    },
  };
}
