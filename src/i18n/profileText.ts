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

/** The line under a name: the handle and, under a nickname, the person's own name. */
export function getHandleText(profile: PublicProfile, t: TFunction): string {
  if (isDeletedProfile(profile)) return t('account.deletedNotice');
  return profile.publicName ? `${profile.publicName} · @${profile.handle}` : `@${profile.handle}`;
}
