// The names that a saved item stores, and their text in the reader's language.
import type { TFunction } from 'i18next';
import { isDeletedProfile } from '../domain/account/contactLinks';
import type { Chat } from '../domain/conversation/conversation';
import type { SourceNames } from '../domain/favorite/favoriteRules';

/** Real names are trimmed and never empty, so neither of these can be one. */
const DELETED_NAME = '';
const UNKNOWN_NAME = ' ';

export function encodeSourceNames(chat: Chat | undefined, senderId: string): SourceNames {
  const sender = chat?.profiles[senderId];
  return {
    chatTitle: isDeletedProfile(chat?.peer) ? DELETED_NAME : chat?.title || UNKNOWN_NAME,
    senderName: isDeletedProfile(sender) ? DELETED_NAME : (sender?.displayName ?? UNKNOWN_NAME),
  };
}

export function translateSourceNames({ chatTitle, senderName }: SourceNames, t: TFunction): SourceNames {
  function translateName(name: string): string {
    if (name === DELETED_NAME) return t('account.deletedName');
    return name === UNKNOWN_NAME ? t('chats.unknownUser') : name;
  }
  return { chatTitle: translateName(chatTitle), senderName: translateName(senderName) };
}
