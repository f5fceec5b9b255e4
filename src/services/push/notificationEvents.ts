// Finds the events that need a notification in the synced state, and determines whether a notification is obsolete.
import { getContactRelation } from '../../domain/account/contactLinks';
import type { ContactLink } from '../../domain/account/user';
import { RING_TIMEOUT_MS } from '../../domain/call/callLimits';
import type { Chat } from '../../domain/conversation/conversation';
import type { ServerMessage } from '../../domain/message/message';
import { getEditTime } from '../../domain/message/messageEdits';
import { countsAsUnread } from '../../domain/message/messageRules';
import {
  buildCallNotification,
  buildJoinRequestNotification,
  buildMessageNotification,
  buildRequestNotification,
  type NotificationFormat,
} from '../../i18n/notificationText';
import type { EventNotification } from '../../types/notifications';
import type { AccountCore } from '../account/accountCore';
import type { CallService } from '../calls/callService';
import type { ContactService } from '../contacts/contactService';
import type { MessagingService } from '../messaging/messagingService';

export interface EventSources {
  messaging: MessagingService;
  contacts: ContactService;
  calls: CallService;
}

interface NotificationEvents {
  /** Notifications of the events since the previous call. */
  collectNotifications(format: NotificationFormat): EventNotification[];
  /** The current text of the notifications of those `messages` that were edited. */
  describeEdits(messages: ServerMessage[], format: NotificationFormat): EventNotification[];
  /** False for an event that sync has not delivered yet, because a push message can arrive first. */
  isObsolete(notification: EventNotification): boolean;
}

/** Messages and requests from before `startTime` produce no notification. */
export function createNotificationEvents(
  { userId, clock }: AccountCore,
  { messaging, contacts: { links }, calls }: EventSources,
  startTime: number,
): NotificationEvents {
  const newestMessageTimes = new Map<string, number>();
  const newestJoinRequestTimes = new Map<string, number>();
  const collectedCallIds = new Set<string>();
  let pendingLinkIds = new Set<string>();

  const isIncomingRequest = (link: ContactLink): boolean => getContactRelation(link, userId) === 'incoming';

  function describeMessage(message: ServerMessage, format: NotificationFormat): EventNotification[] {
    const chat = messaging.chatList.getState().chats.get(message.conversationId);
    if (!chat || !countsAsUnread(message, userId)) return [];
    const groupTitle = chat.kind === 'group' ? chat.title : null;
    return [buildMessageNotification(message, { groupTitle, profiles: chat.profiles }, format)];
  }

  function collectMessage(chat: Chat, format: NotificationFormat): EventNotification[] {
    const message = messaging.getNewestMessage(chat.id);
    if (!message || message.serverAt <= (newestMessageTimes.get(chat.id) ?? startTime)) return [];
    newestMessageTimes.set(chat.id, message.serverAt);
    return describeMessage(message, format);
  }

  function collectJoinRequest(chat: Chat, format: NotificationFormat): EventNotification[] {
    if (chat.joinRequestedAt <= (newestJoinRequestTimes.get(chat.id) ?? startTime)) return [];
    newestJoinRequestTimes.set(chat.id, chat.joinRequestedAt);
    return chat.joinRequestCount > 0 ? [buildJoinRequestNotification(chat, format)] : [];
  }

  function collectRequests(format: NotificationFormat): EventNotification[] {
    const requests = links.listRecords().filter(isIncomingRequest);
    const newRequests = requests.filter((link) => !pendingLinkIds.has(link.id) && link.serverUpdatedAt > startTime);
    pendingLinkIds = new Set(requests.map(({ id }) => id));
    return newRequests.map((link) => buildRequestNotification(link, format));
  }

  function collectCall(format: NotificationFormat): EventNotification[] {
    const { call } = calls.store.getState();
    if (call?.phase !== 'incoming' || collectedCallIds.has(call.id)) return [];
    collectedCallIds.add(call.id);
    return [buildCallNotification({ ...call, startedAt: clock.getServerTime() }, call.subject.displayName, format)];
  }

  return {
    collectNotifications: (format) => [
      ...messaging.chatList
        .getState()
        .listedChats.flatMap((chat) => [...collectJoinRequest(chat, format), ...collectMessage(chat, format)])
        .reverse(),
      ...collectRequests(format),
      ...collectCall(format),
    ],
    describeEdits: (messages, format) =>
      messages.filter(getEditTime).flatMap((message) => describeMessage(message, format)),
    isObsolete(notification) {
      const { kind, conversationId, eventId, eventTime } = notification;
      if (kind === 'contactRequest') {
        const link = links.getRecord(conversationId);
        return link !== undefined && link.serverUpdatedAt >= eventTime && !isIncomingRequest(link);
      }
      if (messaging.isChatSilenced(conversationId, eventTime)) return true;
      if (kind === 'message') return messaging.isMessageDismissed({ id: eventId, conversationId, serverAt: eventTime });
      if (kind === 'joinRequest') {
        const chat = messaging.chatList.getState().chats.get(conversationId);
        return chat !== undefined && chat.joinRequestedAt >= eventTime && chat.joinRequestCount === 0;
      }
      const { call } = calls.store.getState();
      if (call?.id === eventId) return call.phase !== 'incoming';
      return collectedCallIds.has(eventId) || clock.getServerTime() > eventTime + RING_TIMEOUT_MS;
    },
  };
}
