// A message as one piece of text in the reader's language, for previews, quotes and notifications.
import type { TFunction } from 'i18next';
import type { PublicProfile } from '../domain/account/user';
import type { Message } from '../domain/message/message';
import { toPreviewMessage } from '../domain/message/messageRules';
import { formatFileName } from '../utils/fileNames';
import { getProfileName } from './profileText';

/** Fits the one line of a chat row or a quote. */
const FILE_NAME_WIDTH = 26;

type Profiles = Record<string, PublicProfile>;

export function getMemberName(profiles: Profiles, userId: string, t: TFunction): string {
  const profile = profiles[userId];
  return profile ? getProfileName(profile, t) : t('chats.unknownUser');
}

const addCaption = (text: string, caption: string | undefined): string => (caption ? `${text} · ${caption}` : text);

export function describeMessage(message: Message, profiles: Profiles, t: TFunction): string {
  switch (message.kind) {
    case 'text':
      return message.body;
    case 'file':
      if (message.attachment.video) return addCaption(t('media.video'), message.body);
      return addCaption(formatFileName(message.attachment.fileName, FILE_NAME_WIDTH), message.body);
    case 'image':
    case 'voice':
      return addCaption(t(`chats.kinds.${message.kind}`), message.body);
    case 'sharedNote':
      return message.body ? t('sharedNotes.preview', { title: message.body }) : t('sharedNotes.kind');
    case 'call':
      return t(`chats.callOutcomes.${message.call.outcome}`);
    case 'system': {
      const { type, targetIds = [], title } = message.systemEvent;
      const targets = targetIds.map((userId) => getMemberName(profiles, userId, t)).join(t('groups.nameSeparator'));
      const eventName = type === 'added' && targetIds.includes(message.senderId) ? 'joined' : type;
      return t(`groups.events.${eventName}`, { name: getMemberName(profiles, message.senderId, t), targets, title });
    }
    case 'recalled':
    case 'unsupported':
      return t(`chats.${message.kind}`);
  }
}

/** For a chat's row and a notification, where a message represents its whole album. */
export function describeArrival(message: Message, profiles: Profiles, t: TFunction): string {
  const preview = toPreviewMessage(message);
  if (!('attachment' in preview) || !preview.albumSize) return describeMessage(preview, profiles, t);
  return addCaption(t('media.album', { total: preview.albumSize }), preview.body);
}
