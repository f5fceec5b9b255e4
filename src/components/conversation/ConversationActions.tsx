// The buttons of a conversation's header: Call, Search and the chat's menu.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import type { Chat } from '../../domain/conversation/conversation';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSplitView } from '../../hooks/useIsSplitView';
import { CallButton } from '../calls/CallButton';
import { useChatMenuItems } from '../chats/useChatMenuItems';
import { IconButton } from '../common/IconButton';
import { useMenuHandler } from '../common/MenuTarget';
import { ChatNotesButton } from '../sharedNotes/ChatNotesButton';

export function ConversationActions({ chat }: { chat: Chat }): ReactNode {
  const { t } = useAppTranslation();
  const { pushDetail, goBack } = useAppNavigation();
  const isSplitView = useIsSplitView();
  const getChatItems = useChatMenuItems();
  const openSearch = (): void => pushDetail('ChatSearch', { conversationId: chat.id });
  const openMenu = useMenuHandler(() => [
    {
      label: t(chat.kind === 'group' ? 'groups.infoTitle' : 'contacts.infoTitle'),
      icon: 'information-circle-outline',
      onSelect: () => pushDetail('ChatInfo', { conversationId: chat.id }),
    },
    {
      label: t('sharedNotes.listTitle'),
      icon: 'document-text-outline',
      onSelect: () => pushDetail('ChatNotes', { conversationId: chat.id }),
    },
    isSplitView
      ? { label: t('navigation.closeChat'), icon: 'close-outline', onSelect: goBack }
      : { label: t('search.chatLabel'), icon: 'search-outline', onSelect: openSearch },
    ...getChatItems(chat),
  ]);
  useAppCommands({ searchChat: openSearch });

  return (
    <>
      <ChatNotesButton conversationId={chat.id} />
      {chat.isMember && !isDeletedProfile(chat.peer) && <CallButton conversationId={chat.id} />}
      {isSplitView && <IconButton icon="search-outline" label={t('search.chatLabel')} onPress={openSearch} />}
      <IconButton icon="ellipsis-vertical" aria-haspopup="menu" label={t('navigation.chatMenu')} onPress={openMenu} />
    </>
  );
}
