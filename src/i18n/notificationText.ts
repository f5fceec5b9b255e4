// Builds notifications in the reader's language, for the app and the push function.
import type { TFunction } from 'i18next';
import type { ContactLink, PublicProfile } from '../domain/account/user';
import type { CallRecord } from '../domain/call/call';
import type { Chat } from '../domain/conversation/conversation';
import { getAlbumId } from '../domain/media/albums';
import type { ServerMessage } from '../domain/message/message';
import type { EventNotification } from '../types/notifications';
import { describeArrival, getMemberName } from './messageText';

export interface NotificationFormat {
  t: TFunction;
  /** When false, a notification has neither names nor message text. */
  showsPreviews: boolean;
}

export function buildMessageNotification(
  message: ServerMessage,
  { groupTitle, profiles }: { groupTitle: string | null; profiles: Record<string, PublicProfile> },
  { t, showsPreviews }: NotificationFormat,
): EventNotification {
  const { id: eventId, conversationId, serverAt: eventTime, senderId } = message;
  const event = { kind: 'message', eventId, albumId: getAlbumId(message), conversationId, eventTime } as const;
  if (!showsPreviews) {
    const body = t(message.kind === 'call' ? 'chats.callOutcomes.missed' : 'notifications.newMessage');
    return { ...event, title: t('common.appName'), body };
  }
  const name = getMemberName(profiles, senderId, t);
  const text = describeArrival(message, profiles, t);
  // A group's roster can arrive after its first message.
  const body = groupTitle && profiles[senderId] ? t('chats.senderPreview', { name, text }) : text;
  return { ...event, title: groupTitle ?? name, body };
}

export function buildCallNotification(
  call: Pick<CallRecord, 'id' | 'kind' | 'conversationId' | 'startedAt'>,
  chatTitle: string,
  { t, showsPreviews }: NotificationFormat,
): EventNotification {
  return {
    kind: 'call',
    eventId: call.id,
    conversationId: call.conversationId,
    eventTime: call.startedAt,
    title: showsPreviews ? chatTitle : t('common.appName'),
    body: t(call.kind === 'group' ? 'calls.incomingGroup' : 'calls.phases.incoming'),
  };
}

export function buildRequestNotification(
  link: ContactLink,
  { t, showsPreviews }: NotificationFormat,
): EventNotification {
  return {
    kind: 'contactRequest',
    eventId: `${link.id}/${link.serverUpdatedAt}`,
    conversationId: link.id,
    eventTime: link.serverUpdatedAt,
    title: showsPreviews ? getMemberName(link.profiles, link.requesterId, t) : t('common.appName'),
    body: t('notifications.contactRequest'),
  };
}

export function buildJoinRequestNotification(
  { id, title, joinRequestCount, joinRequestedAt }: Pick<Chat, 'id' | 'title' | 'joinRequestCount' | 'joinRequestedAt'>,
  { t, showsPreviews }: NotificationFormat,
): EventNotification {
  return {
    kind: 'joinRequest',
    eventId: `${id}/${joinRequestedAt}`,
    conversationId: id,
    eventTime: joinRequestedAt,
    title: showsPreviews ? title : t('common.appName'),
    body: t('invitations.requestCount', { count: joinRequestCount }),
  };
}
