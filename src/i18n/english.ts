// The English strings: the source of the typed keys, and the fallback of every other language.
import account from './locales/en/account.json';
import auth from './locales/en/auth.json';
import calls from './locales/en/calls.json';
import chats from './locales/en/chats.json';
import common from './locales/en/common.json';
import contacts from './locales/en/contacts.json';
import favorites from './locales/en/favorites.json';
import groups from './locales/en/groups.json';
import invitations from './locales/en/invitations.json';
import media from './locales/en/media.json';
import messages from './locales/en/messages.json';
import navigation from './locales/en/navigation.json';
import notifications from './locales/en/notifications.json';
import profile from './locales/en/profile.json';
import safety from './locales/en/safety.json';
import search from './locales/en/search.json';
import settings from './locales/en/settings.json';
import sharedNotes from './locales/en/sharedNotes.json';

export const english = {
  account,
  auth,
  calls,
  chats,
  common,
  contacts,
  favorites,
  groups,
  invitations,
  media,
  messages,
  navigation,
  notifications,
  profile,
  safety,
  search,
  settings,
  sharedNotes,
};
