// One chat in the list.
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PRIMARY_GRADIENT, type TextTone } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Chat } from '../../domain/conversation/conversation';
import { isChatUnread } from '../../domain/conversation/conversationRules';
import { hasUserContent } from '../../domain/message/messageRules';
import { useChatOpener } from '../../hooks/useChatOpener';
import { describeArrival, getMemberName } from '../../i18n/messageText';
import { getChatTitle } from '../../i18n/profileText';
import type { MenuItem } from '../../types/overlays';
import { CountBadge, SymbolBadge } from '../common/CountBadge';
import { MenuTarget } from '../common/MenuTarget';
import { PlainView } from '../common/plainElements';
import { PressableCard } from '../common/PressableCard';
import { getChatAvatarSubject, ProfileAvatar } from '../common/ProfileAvatar';
import { RowFrame } from '../common/RowList';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

interface ChatRowProps {
  chat: Chat;
  isSelected: boolean;
  /** Replaces the plain title. */
  titleContent?: ReactNode;
  getMenuItems(chat: Chat): MenuItem[];
}

export const ChatRow = memo(function ChatRow({
  chat,
  isSelected,
  titleContent,
  getMenuItems,
}: ChatRowProps): ReactNode {
  const { t } = useAppTranslation();
  const { formatListTime } = useDateFormat();
  const { userId } = useAccountClient();
  const openerProps = useChatOpener(chat.id);
  const { lastMessage, profiles } = chat;
  const showsDraft = chat.draftText !== '' && chat.unreadCount === 0;
  const isUnread = isChatUnread(chat);
  const badgeFill = chat.isMuted ? 'muted' : 'unread';
  const getTone = (tone: TextTone): TextTone => (isSelected ? 'inverse' : tone);

  function getPreviewText(): string {
    if (showsDraft) return chat.draftText;
    if (!lastMessage) return chat.peer?.handle ? `@${chat.peer.handle}` : '';
    const text = describeArrival(lastMessage, profiles, t);
    const isOwn = lastMessage.senderId === userId;
    // A group's roster can arrive after its preview.
    const showsSender = isOwn || (chat.kind === 'group' && lastMessage.senderId in profiles);
    if (!hasUserContent(lastMessage) || !showsSender) return text;
    return t('chats.senderPreview', {
      name: isOwn ? t('chats.you') : getMemberName(profiles, lastMessage.senderId, t),
      text,
    });
  }

  const draftLabel = showsDraft && (
    <ThemedText key="draft" variant="help" tone={getTone('destructive')}>{`${t('chats.draft')} `}</ThemedText>
  );
  const previewText = getPreviewText().replace(/\s+/g, ' ');
  return (
    <RowFrame>
      <MenuTarget getItems={() => getMenuItems(chat)} buttonStyle={styles.menuButton}>
        {(triggerProps, isButtonShown) => (
          <PressableCard
            {...triggerProps}
            {...openerProps}
            testID="chat-row"
            aria-current={isSelected}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <ProfileAvatar profile={getChatAvatarSubject(chat)} size={50} />
            <PlainView style={styles.fill}>
              <PlainView style={[styles.line, isButtonShown && styles.lineBesideButton]}>
                <ThemedText
                  variant={isUnread ? 'strong' : 'body'}
                  tone={getTone('primary')}
                  numberOfLines={1}
                  style={styles.fill}
                >
                  {titleContent ?? getChatTitle(chat, t)}
                </ThemedText>
                <ThemedText variant="caption" tone={getTone('secondary')}>
                  {formatListTime(chat.lastActivityAt)}
                </ThemedText>
              </PlainView>
              <PlainView style={styles.line}>
                {chat.hasFailedMessage && (
                  <ThemedIcon
                    name="alert-circle"
                    size={15}
                    tone={getTone('destructive')}
                    label={t('chats.states.failed')}
                  />
                )}
                <ThemedText
                  variant="help"
                  tone={getTone(isUnread ? 'primary' : 'secondary')}
                  numberOfLines={1}
                  style={styles.fill}
                >
                  {draftLabel ? [draftLabel, previewText] : previewText}
                </ThemedText>
                {chat.isMuted && (
                  <ThemedIcon name="notifications-off" size={14} tone={getTone('secondary')} label={t('chats.muted')} />
                )}
                {chat.isPinned && (
                  <ThemedIcon name="pin" size={15} tone={getTone('secondary')} label={t('chats.pinned')} />
                )}
                {chat.hasUnreadMention && <SymbolBadge symbol="@" label={t('chats.mentioned')} fill="unread" />}
                {chat.unreadCount > 0 ? (
                  <CountBadge count={chat.unreadCount} fill={badgeFill} />
                ) : (
                  chat.isMarkedUnread && <SymbolBadge symbol="" label={t('chats.markedUnread')} fill={badgeFill} />
                )}
              </PlainView>
            </PlainView>
          </PressableCard>
        )}
      </MenuTarget>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  selectedRow: { backgroundColor: PRIMARY_GRADIENT[1] },
  fill: { flex: 1 },
  line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
  lineBesideButton: { paddingRight: 32 },
  menuButton: { top: 5, right: 10 },
});
