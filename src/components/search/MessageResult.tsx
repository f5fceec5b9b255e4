// A matching message, which opens its chat at that message.
import type { ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { hasAttachment } from '../../domain/media/mediaItems';
import type { Message } from '../../domain/message/message';
import { getMessageTime, getOrderKey } from '../../domain/message/messageRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useChat, useMemberProfiles } from '../../hooks/useChat';
import { describeMessage, getMemberName } from '../../i18n/messageText';
import { getChatTitle } from '../../i18n/profileText';
import { getMessageSearchText } from '../../services/search/searchEntries';
import { formatFileName } from '../../utils/fileNames';
import { getChatAvatarSubject, ProfileAvatar } from '../common/ProfileAvatar';
import { ThemedIcon } from '../common/ThemedIcon';
import { HighlightedText } from './HighlightedText';
import { ResultCard } from './ResultCard';

interface MessageResultProps {
  message: Message;
  terms: string[];
  isSelected: boolean;
  /** In the search of one chat, the card shows the sender instead of the chat. */
  isChatScoped: boolean;
}

export function MessageResult({ message, terms, isSelected, isChatScoped }: MessageResultProps): ReactNode {
  const { id: messageId, conversationId, senderId } = message;
  const { t } = useAppTranslation();
  const { openMessage } = useAppNavigation();
  const { userId, messaging, runInBackground } = useAccountClient();
  const isOwn = userId === senderId;
  const chat = useChat(conversationId);
  const profiles = useMemberProfiles(conversationId);
  if (!chat) return null;
  const senderName = isOwn ? t('chats.you') : getMemberName(profiles, senderId, t);
  const sender = profiles[senderId] ?? { id: senderId, displayName: senderName, avatarKey: null };
  const searchText = getMessageSearchText(message, formatFileName) || describeMessage(message, profiles, t);
  const hasSenderPrefix = !isChatScoped && (isOwn || chat.kind === 'group');
  const openingKey = message.serverAt === null ? undefined : getOrderKey(message);

  return (
    <ResultCard
      leading={<ProfileAvatar profile={isChatScoped ? sender : getChatAvatarSubject(chat)} size={40} />}
      title={isChatScoped ? senderName : getChatTitle(chat, t)}
      timeMs={getMessageTime(message)}
      isSelected={isSelected}
      onPressIn={() =>
        runInBackground('Preloading a chat', messaging.repository.preloadChat(conversationId, openingKey))
      }
      onPress={() => openMessage(conversationId, messageId)}
    >
      {hasSenderPrefix && t('chats.senderPreview', { name: senderName, text: '' })}
      {hasAttachment(message) && <ThemedIcon name="attach" size={14} />}
      <HighlightedText text={searchText} terms={terms} />
    </ResultCard>
  );
}
