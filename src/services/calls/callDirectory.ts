// Resolves a call's conversation and the profiles of its participants.
import { applyNickname, getContactLinkId, getPeerProfile } from '../../domain/account/contactLinks';
import type { CallRecord } from '../../domain/call/call';
import type { CallSubject } from '../../domain/call/localCall';
import type { Unsubscribe } from '../../types/backend';
import type { ContactService } from '../contacts/contactService';
import type { MessagingService } from '../messaging/messagingService';

export interface CallSources {
  contacts: ContactService;
  messaging: MessagingService;
}

interface CallDirectory {
  /** Returns `undefined` unless the user may call in the conversation. */
  findSubject(call: Pick<CallRecord, 'kind' | 'conversationId'>): CallSubject | undefined;
  isContact(peerId: string): boolean;
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export function createCallDirectory(userId: string, { contacts: { links }, messaging }: CallSources): CallDirectory {
  return {
    findSubject({ kind, conversationId }) {
      if (kind === 'direct') {
        const link = links.getRecord(conversationId);
        return link?.state === 'accepted'
          ? applyNickname(getPeerProfile(link, userId), messaging.nicknames.getState())
          : undefined;
      }
      const chat = messaging.chatList.getState().chats.get(conversationId);
      return chat?.isMember ? { id: chat.id, displayName: chat.title, avatarKey: chat.photoKey } : undefined;
    },
    isContact: (peerId) => links.getRecord(getContactLinkId(userId, peerId))?.state === 'accepted',
    subscribeToChanges(listener) {
      const subscriptions = [links.subscribe(listener), messaging.chatList.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
