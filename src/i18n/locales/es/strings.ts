// The Spanish strings.
import account from './account.json';
import auth from './auth.json';
import calls from './calls.json';
import chats from './chats.json';
import common from './common.json';
import contacts from './contacts.json';
import favorites from './favorites.json';
import groups from './groups.json';
import invitations from './invitations.json';
import media from './media.json';
import messages from './messages.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import profile from './profile.json';
import safety from './safety.json';
import search from './search.json';
import settings from './settings.json';
import sharedNotes from './sharedNotes.json';

export default {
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
