import spanish from '../locales/es/strings';
import { encodeSourceNames, translateSourceNames } from '../savedItemText';
import { createTranslator } from '../translator';

test('a saved item names a deleted or unknown sender in the language in which it is read', () => {
  const t = createTranslator().addResourceBundle('es', 'translation', spanish).getFixedT('es');
  const peer = { id: 'deleted', handle: '', displayName: 'Deleted account' };
  const translateNames = (chat, senderId) => translateSourceNames(encodeSourceNames(chat, senderId), t);
  expect(translateNames({ title: peer.displayName, peer, profiles: { deleted: peer } }, 'deleted')).toEqual({
    chatTitle: spanish.account.deletedName,
    senderName: spanish.account.deletedName,
  });
  expect(translateNames({ title: 'Hiking', peer: null, profiles: {} }, 'unknown')).toEqual({
    chatTitle: 'Hiking',
    senderName: spanish.chats.unknownUser,
  });
});
