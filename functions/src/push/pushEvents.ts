// Decides who gets a push message for each event. Without VAPID keys, each function returns before any read.
import { difference } from 'es-toolkit/array';
import type { Agent } from 'node:https';
import type { ContactLink } from '../../../src/domain/account/user';
import { listUserIds } from '../../../src/domain/call/call';
import { callSchema } from '../../../src/domain/call/callSchema';
import type { Conversation, Membership, Roster } from '../../../src/domain/conversation/conversation';
import { getAlbumId } from '../../../src/domain/media/albums';
import type { ServerMessage } from '../../../src/domain/message/message';
import { countsAsUnread, getMessagesPath, isAfterMarker } from '../../../src/domain/message/messageRules';
import {
  buildCallNotification,
  buildJoinRequestNotification,
  buildMessageNotification,
  buildRequestNotification,
  type NotificationFormat,
} from '../../../src/i18n/notificationText';
import type { EventNotification } from '../../../src/types/notifications';
import { database, readDocument } from '../common/database';
import { deliverToDevices, findSubscribedDevices, type SubscribedDevice } from './pushDelivery';
import { requiresNotification } from './pushTarget';
import { createRecipientSettings } from './recipientSettings';
import { isWebPushEnabled } from './webPush';

const MAX_DISMISSAL_DELAY_MS = 60_000;

export interface DocumentChange<T> {
  before: T | null;
  after: T | null;
}

async function continuesAlbum(message: ServerMessage): Promise<boolean> {
  const albumId = getAlbumId(message);
  if (!albumId) return false;
  const messages = database.collection(getMessagesPath(message.conversationId));
  const { docs } = await messages.where('albumId', '==', albumId).orderBy('serverAt').limit(1).select().get();
  return docs[0]?.id !== message.id;
}

function deliverNotification(
  devices: SubscribedDevice[],
  buildNotification: (format: NotificationFormat, userId: string) => EventNotification | Promise<EventNotification>,
  agent?: Agent,
): Promise<void> {
  return deliverToDevices(
    devices,
    async (format, userId) => ({ type: 'show', notification: await buildNotification(format, userId) }),
    agent,
  );
}

function deliverDismissal(
  devices: SubscribedDevice[],
  event: Omit<EventNotification, 'title' | 'body'>,
  agent?: Agent,
): Promise<void> {
  const bodyKey = event.kind === 'call' ? 'notifications.callStoppedRinging' : 'chats.recalled';
  return deliverToDevices(
    devices,
    ({ t }) => ({
      type: 'dismiss',
      eventId: event.eventId,
      replacement: { ...event, title: t('common.appName'), body: t(bodyKey) },
    }),
    agent,
  );
}

async function pushMessageEvent(
  type: 'show' | 'update',
  conversationId: string,
  messageId: string,
  agent?: Agent,
): Promise<void> {
  if (!isWebPushEnabled()) return;
  const [conversation, message] = await Promise.all([
    readDocument<Conversation>(`conversations/${conversationId}`),
    readDocument<ServerMessage>(`${getMessagesPath(conversationId)}/${messageId}`),
  ]);
  if (!conversation || !message || (type === 'show' && (await continuesAlbum(message)))) return;
  const isRecalled = message.state === 'recalled';
  // A repeated recall request succeeds at any time, also from a sender who has since been blocked or removed.
  if (isRecalled && Date.now() - message.serverUpdatedAt > MAX_DISMISSAL_DELAY_MS) return;
  const userIds = conversation.memberIds.filter((userId) =>
    isRecalled ? userId !== message.senderId : countsAsUnread(message, userId),
  );
  const { isMuted, personalizeProfile } = createRecipientSettings();
  const devices = await findSubscribedDevices(userIds, async (userId) => {
    const membership = await readDocument<Membership>(`conversations/${conversationId}/members/${userId}`);
    if (!membership || membership.joinedAt > message.serverAt || (await isMuted(userId, conversationId))) return false;
    return isRecalled || isAfterMarker(message, membership);
  });
  if (devices.length === 0) return;
  if (isRecalled) {
    const event = { kind: 'message', eventId: messageId, conversationId, eventTime: message.serverAt } as const;
    return deliverDismissal(devices, event, agent);
  }

  const profilesPath =
    conversation.kind === 'group'
      ? `conversations/${conversationId}/rosters/current`
      : `contactLinks/${conversationId}`;
  const profiles = (await readDocument<Roster | ContactLink>(profilesPath))?.profiles ?? {};
  const sender = profiles[message.senderId];
  // Where every push must show a notification, an edit would alert a second time.
  const targets = devices.filter((device) => type === 'show' || !requiresNotification(device));
  await deliverToDevices(
    targets,
    async (format, userId) => {
      const senderEntry = sender && format.showsPreviews && { [sender.id]: await personalizeProfile(userId, sender) };
      const chat = { groupTitle: conversation.title, profiles: { ...profiles, ...senderEntry } };
      return { type, notification: buildMessageNotification(message, chat, format) };
    },
    agent,
  );
}

/** Notifies the other members of a message or, if it is recalled, dismisses their notification. */
export function sendMessagePush(conversationId: string, messageId: string, agent?: Agent): Promise<void> {
  return pushMessageEvent('show', conversationId, messageId, agent);
}

/** Corrects the notification of the members who have not read the edited message. */
export function sendEditPush(conversationId: string, messageId: string, agent?: Agent): Promise<void> {
  return pushMessageEvent('update', conversationId, messageId, agent);
}

/** Notifies each callee when a call starts, and dismisses their notification when it stops ringing for them. */
export async function sendCallPush({ before, after }: DocumentChange<object>, agent?: Agent): Promise<void> {
  if (!isWebPushEnabled() || !after) return;
  const call = callSchema.parse(after);
  const { id: eventId, conversationId, startedAt: eventTime } = call;
  const invitedIds = listUserIds(call, 'invited');
  const userIds = before ? difference(listUserIds(callSchema.parse(before), 'invited'), invitedIds) : invitedIds;
  const { isMuted, personalizeProfile } = createRecipientSettings();
  const devices = await findSubscribedDevices(userIds, async (userId) => !(await isMuted(userId, conversationId)));
  if (devices.length === 0) return;
  if (before) return deliverDismissal(devices, { kind: 'call', eventId, conversationId, eventTime }, agent);
  const groupTitle =
    call.kind === 'group' && (await readDocument<Conversation>(`conversations/${conversationId}`))?.title;
  if (groupTitle)
    return deliverNotification(devices, (format) => buildCallNotification(call, groupTitle, format), agent);
  const caller = (await readDocument<ContactLink>(`contactLinks/${conversationId}`))?.profiles[call.callerId];
  if (!caller) return;
  await deliverNotification(
    devices,
    async (format, userId) =>
      buildCallNotification(call, (await personalizeProfile(userId, caller)).displayName, format),
    agent,
  );
}

/** Notifies a group's owner of its pending join requests. */
export async function sendJoinRequestPush(conversationId: string, agent?: Agent): Promise<void> {
  if (!isWebPushEnabled()) return;
  const { ownerId, title, joinRequestCount, joinRequestedAt } =
    (await readDocument<Conversation>(`conversations/${conversationId}`)) ?? {};
  if (!ownerId || !title || !joinRequestCount || !joinRequestedAt) return;
  const { isMuted } = createRecipientSettings();
  const devices = await findSubscribedDevices([ownerId], async (userId) => !(await isMuted(userId, conversationId)));
  const group = { id: conversationId, title, joinRequestCount, joinRequestedAt };
  await deliverNotification(devices, (format) => buildJoinRequestNotification(group, format), agent);
}

export async function sendRequestPush(
  { before, after: link }: DocumentChange<ContactLink>,
  agent?: Agent,
): Promise<void> {
  if (!isWebPushEnabled() || link?.state !== 'pending' || before?.state === 'pending') return;
  const devices = await findSubscribedDevices([link.addresseeId]);
  await deliverNotification(devices, (format) => buildRequestNotification(link, format), agent);
}
