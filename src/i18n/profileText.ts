// Names of people and chats, with the label of a deleted account in the reader's language.
import type { TFunction } from 'i18next';
import { isDeletedProfile } from '../domain/account/contactLinks';
import type { PublicProfile } from '../domain/account/user';
import type { Chat } from '../domain/conversation/conversation';

export function getProfileName(profile: PublicProfile, t: TFunction): string {
  return isDeletedProfile(profile) ? t('account.deletedName') : profile.displayName;
}

export function getChatTitle({ title, peer }: Pick<Chat, 'title' | 'peer'>, t: TFunction): string {
  return peer ? getProfileName(peer, t) : title;
}
