// A message as one piece of text in the reader's language, for previews, quotes and notifications.
import type { TFunction } from 'i18next';
import type { PublicProfile } from '../domain/account/user';
import type { Message } from '../domain/message/message';
import { formatFileName } from '../utils/fileNames';
import { getProfileName } from './profileText';

/** Fits the one line of a chat row or a quote. */
const FILE_NAME_WIDTH = 26;

type Profiles = Record<string, PublicProfile>;

export function getMemberName(profiles: Profiles, userId: string, t: TFunction): string {
  const profile = profiles[userId];
  return profile ? getProfileName(profile, t) : t('chats.unknownUser');
}

export function describeMessage(message: Message, profiles: Profiles, t: TFunction): string {
  const { kind, systemEvent, call } = message;
  if (message.state === 'recalled') return t('chats.recalled');
  if (call) return t(`chats.callOutcomes.${call.outcome}`);
  if (systemEvent) {
    const targetNames = (systemEvent.targetIds ?? []).map((userId) => getMemberName(profiles, userId, t));
    return t(`groups.events.${systemEvent.type}`, {
      name: getMemberName(profiles, message.senderId, t),
      targets: targetNames.join(t('groups.nameSeparator')),
      title: systemEvent.title,
    });
  }
  if (kind === 'image' || kind === 'voice') return t(`chats.kinds.${kind}`);
  return message.body ?? formatFileName(message.attachment?.fileName ?? '', FILE_NAME_WIDTH);
}
