// Composes the parts of messaging for one account.
import type { ServerMessage } from '../../domain/message/message';
import { compareMessages } from '../../domain/message/messageRules';
import { getChangedRecords } from '../../stores/recordStore';
import type { AccountCore, AccountService } from '../account/accountCore';
import type { ContactService } from '../contacts/contactService';
import { createChatActions, type ChatActions } from './chatActions';
import { createChatList, type ChatList } from './chatList';
import { createChatTables, isMessageVisible, type ChatTables } from './chatTables';
import { createConversationSync, type ConversationSync } from './conversationSync';
import { createMessageHistory, type MessageHistory } from './messageHistory';
import type { LookupCache } from './messageLookup';
import { getPageKeyPrefix } from './messagePageStore';
import { createOutbox, type Outbox } from './outbox';
import type { ReactionSender } from './reactionSender';
import { createReadMarkers, type ReadMarkers } from './readMarkers';
import { fetchRecentChats } from './recentChats';
import { startRosterSync } from './rosterSync';
import { createTypingStates, type TypingStates } from './typingStates';

/** The chats at the top of the list open without waiting for the local store. */
const PRELOADED_CHAT_COUNT = 5;

export interface MessagingService extends AccountService, ChatActions, ReadMarkers, TypingStates {
  tables: ChatTables;
  chatList: ChatList;
  outbox: Outbox;
  getHistory(conversationId: string): MessageHistory;
  retainConversation: ConversationSync['retainConversation'];
  setReaction: ReactionSender['setReaction'];
  /** On a new device, lists the most recent chats. It must settle before `startSync`, whose records are newer. */
  showRecentChats(): Promise<void>;
  /** Resolves to `null` if the message is missing, denied or unreachable. The result may be hidden or cleared. */
  findMessage(conversationId: string, messageId: string): Promise<ServerMessage | null>;
  /** Every visible message of the conversation that is stored on this device, oldest first. */
  readStoredMessages(conversationId: string): Promise<ServerMessage[]>;
}

export function createMessagingService(core: AccountCore, contacts: ContactService): MessagingService {
  const tables = createChatTables(core);
  const histories = new Map<string, MessageHistory>();
  const outbox = createOutbox(core, tables.outbox);
  const loadReactionSender = async (): Promise<ReactionSender> =>
    (await import('./reactionSender')).createReactionSender(core, tables.pendingReactions);
  const lookupCache: LookupCache = new Map();
  const chatList = createChatList(core, tables, contacts);
  const conversationSync = createConversationSync(core, tables, getHistory);

  function getHistory(conversationId: string): MessageHistory {
    const history = histories.get(conversationId) ?? createMessageHistory(core, tables, conversationId);
    histories.set(conversationId, history);
    return history;
  }

  core.storage.setEvictionHandler(async () => {
    const results = await Promise.all(tables.summaries.listRecords().map(({ id }) => getHistory(id).evictPages()));
    return results.includes(true);
  });

  return {
    ...createChatActions(core, tables, outbox, getHistory),
    ...createReadMarkers(core, tables),
    ...createTypingStates(core, tables),
    tables,
    chatList,
    outbox,
    getHistory,
    retainConversation: conversationSync.retainConversation,
    setReaction: async (message, emoji) => (await loadReactionSender()).setReaction(message, emoji),
    findMessage: async (conversationId, messageId) =>
      (await import('./messageLookup')).lookUpMessage(core, lookupCache, conversationId, messageId),
    async loadLocalState() {
      await Promise.all(Object.values(tables).map((table) => table.loadRecords()));
      tables.hiddenMessages.subscribe((state, previousState) => {
        const conversationIds = new Set(getChangedRecords(state, previousState).map((record) => record.conversationId));
        for (const conversationId of conversationIds) void getHistory(conversationId).loadWindow();
      });
    },
    async showRecentChats() {
      if (chatList.getState().hasSynced) return;
      tables.conversationStates.startSync();
      tables.hiddenMessages.startSync();
      const recentChats = await fetchRecentChats(core);
      if (!recentChats) return;
      tables.conversations.storeDocuments(recentChats.conversations);
      tables.memberships.storeDocuments(recentChats.memberships);
      contacts.links.storeDocuments(recentChats.links);
      void tables.rosters.putRecords(recentChats.rosters);
      chatList.showPartialList(recentChats.conversations.map(({ id }) => id));
    },
    startSync() {
      outbox.startSending();
      if (tables.pendingReactions.listRecords().length > 0)
        loadReactionSender().then(({ startSending }) => startSending(), console.warn);
      for (const table of Object.values(tables)) {
        if ('startSync' in table) table.startSync();
      }
      conversationSync.startSync();
      startRosterSync(core, tables);
      for (const { id } of chatList.getState().listedChats.slice(0, PRELOADED_CHAT_COUNT))
        void getHistory(id).loadWindow();
    },
    countUnsyncedItems: () => tables.outbox.listRecords().filter((message) => message.state !== 'sent').length,
    async readStoredMessages(conversationId) {
      // Only a conversation with a summary has stored messages. On phones, each `readRows` lists every key.
      if (!tables.summaries.getRecord(conversationId)) return [];
      const rows = await core.storage.readRows(getPageKeyPrefix(conversationId));
      return [...rows.values()]
        .flatMap((json) => JSON.parse(json) as ServerMessage[])
        .filter((message) => isMessageVisible(tables, message))
        .sort(compareMessages);
    },
  };
}
