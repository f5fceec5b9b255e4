// The menu of a message.
import { useCallback } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { canSaveMessage } from '../../domain/favorite/favoriteRules';
import type { Message } from '../../domain/message/message';
import {
  canRecallMessage,
  canReferenceMessage,
  getMessageBody,
  hasUserContent,
  toForwardedContent,
} from '../../domain/message/messageRules';
import { REACTION_EMOJIS } from '../../domain/message/reactions';
import { useCopyText } from '../../hooks/useCopyText';
import { useFavoriteMenuItems } from '../../hooks/useFavoriteMenuItems';
import { useOverlays } from '../../hooks/useOverlays';
import type { MenuItem } from '../../types/overlays';
import { createLazyComponent } from '../common/createLazyComponent';
import { useChatPicker } from './useChatPicker';

const MENU_EMOJI_COUNT = 5;

const MessageReaders = createLazyComponent(async () => (await import('../groups/MessageReaders')).MessageReaders);
const NotePicker = createLazyComponent(async () => (await import('../favorites/NotePicker')).NotePicker);
const ReactionSheet = createLazyComponent(async () => (await import('./ReactionSheet')).ReactionSheet);

export function useMessageMenuItems(): (message: Message) => MenuItem[] {
  const { t } = useAppTranslation();
  const { messaging, clock, userId } = useAccountClient();
  const { openSheet, requestConfirmation, runWithProgressToast } = useOverlays();
  const copyText = useCopyText();
  const openChatPicker = useChatPicker();
  const getFavoriteItems = useFavoriteMenuItems();

  return useCallback(
    (message) => {
      const { id, conversationId } = message;
      const body = getMessageBody(message);
      const reactions = hasUserContent(message) ? message.reactions : undefined;
      const chat = messaging.chatList.getState().chats.get(conversationId);
      const todoText = message.kind === 'file' ? message.attachment.fileName : body;
      const items: MenuItem[] = [];
      const openReactions = (): void =>
        openSheet({
          subjectMessage: message,
          title: t('messages.reactions'),
          renderContent: (closeSheet) =>
            hasUserContent(message) && <ReactionSheet message={message} onClose={closeSheet} />,
        });

      if (chat?.isMember && canReferenceMessage(message)) {
        for (const emoji of REACTION_EMOJIS.slice(0, MENU_EMOJI_COUNT)) {
          const isSelected = reactions?.[userId] === emoji;
          items.push({
            label: isSelected ? t('messages.removeReaction', { emoji }) : emoji,
            icon: 'happy-outline',
            emoji,
            isCompact: true,
            isSelected,
            onSelect: () => messaging.setReaction(message, isSelected ? null : emoji),
          });
        }
        items.push(
          { label: t('messages.moreReactions'), icon: 'add', isCompact: true, onSelect: openReactions },
          {
            label: t('messages.reply'),
            icon: 'arrow-undo-outline',
            onSelect: () => messaging.setReplyTarget(conversationId, id),
          },
        );
      }
      if (canSaveMessage(message)) {
        items.push({
          label: t('messages.forward'),
          icon: 'arrow-redo-outline',
          onSelect: () => openChatPicker(t('messages.forward'), [toForwardedContent(message)], message),
        });
      }
      if (body) items.push({ label: t('chats.copy'), icon: 'copy-outline', onSelect: () => copyText(body) });
      items.push(...getFavoriteItems(message));
      if (todoText) {
        items.push({
          label: t('messages.addToNote'),
          icon: 'checkbox-outline',
          onSelect: () =>
            openSheet({
              subjectMessage: message,
              title: t('messages.addToNote'),
              renderContent: (closeSheet) => <NotePicker todoText={todoText} onClose={closeSheet} />,
            }),
        });
      }
      if (reactions && chat?.kind === 'group') {
        items.push({ label: t('messages.reactions'), icon: 'happy-outline', onSelect: openReactions });
      }
      if (chat?.kind === 'group' && chat.isMember && message.senderId === userId && message.serverAt !== null) {
        items.push({
          label: t('groups.details'),
          icon: 'information-circle-outline',
          onSelect: () =>
            openSheet({
              subjectMessage: message,
              title: t('groups.readBy'),
              renderContent: () => <MessageReaders message={message} />,
            }),
        });
      }
      if (canRecallMessage(message, userId, clock.getServerTime())) {
        items.push({
          label: t('chats.recall'),
          icon: 'refresh-outline',
          onSelect: () => runWithProgressToast(t('navigation.recalling'), () => messaging.recallMessage(message)),
        });
      }
      items.push({
        label: t('chats.deleteForMe'),
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () =>
          requestConfirmation({
            title: t('chats.deleteForMeTitle'),
            body: t('chats.deleteForMeBody'),
            confirmLabel: t('common.delete'),
            icon: 'trash-outline',
            onConfirm: () => messaging.hideMessage(message),
          }),
      });
      return items;
    },
    [
      t,
      messaging,
      clock,
      userId,
      copyText,
      openChatPicker,
      openSheet,
      requestConfirmation,
      runWithProgressToast,
      getFavoriteItems,
    ],
  );
}
