// Names of people and chats, with the label of a deleted account in the reader's language.
import type { TFunction } from 'i18next';
import type { Chat } from '../types/conversation';
import type { PublicProfile } from '../types/user';
import { isDeletedProfile } from '../utils/contactLinks';

export function getProfileName(profile: PublicProfile, t: TFunction): string {
  return isDeletedProfile(profile) ? t('account.deletedName') : profile.displayName;
}

export function getChatTitle({ title, peer }: Chat, t: TFunction): string {
  return peer ? getProfileName(peer, t) : title;
}
