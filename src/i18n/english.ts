// The English strings: the source of the typed keys, and the fallback of every other language.
import auth from './locales/en/auth.json';
import calls from './locales/en/calls.json';
import chats from './locales/en/chats.json';
import common from './locales/en/common.json';
import contacts from './locales/en/contacts.json';
import favorites from './locales/en/favorites.json';
import groups from './locales/en/groups.json';
import media from './locales/en/media.json';
import profile from './locales/en/profile.json';

export const english = { auth, calls, chats, common, contacts, favorites, groups, media, profile };
