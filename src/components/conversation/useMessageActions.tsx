// What the user can do with one message from its menu, or with several from the selection bar.
import { omit } from 'es-toolkit/object/omit';
import { useCallback } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { canSaveMessage } from '../../domain/favorite/favoriteRules';
import type { MessageTodo } from '../../domain/favorite/noteTodos';
import { hasAttachment } from '../../domain/media/mediaItems';
import type { Message } from '../../domain/message/message';
import { getFormattedText } from '../../domain/message/messageEdits';
import { getMessageTime, toForwardedContent } from '../../domain/message/messageRules';
import { useCopyText } from '../../hooks/useCopyText';
import { useOverlays } from '../../hooks/useOverlays';
import { getMemberName } from '../../i18n/messageText';
import { encodeSourceNames } from '../../i18n/savedItemText';
import type { MenuItem } from '../../types/overlays';
import { createLazyComponent } from '../common/createLazyComponent';
import { useChatPicker } from './useChatPicker';

const NotePicker = createLazyComponent(async () => (await import('../favorites/NotePicker')).NotePicker);

interface MessageAction extends MenuItem {
  /** False if it applies to none of the messages. */
  isAvailable: boolean;
}

type MessageActions = Record<'forward' | 'copy' | 'save' | 'addToNote' | 'delete', MessageAction>;

const getText = (message: Message): string => getFormattedText(message).body;

function toMessageTodos(message: Message): MessageTodo[] {
  const attachment =
    hasAttachment(message) && message.kind !== 'voice' ? omit(message.attachment, ['preview']) : undefined;
  const text = getText(message) || attachment?.fileName;
  return text ? [{ text, message, attachment }] : [];
}

/** `messages` belong to one chat, oldest first. `onDone` follows a completed action, and not a cancelled one. */
export function useMessageActions(): (messages: Message[], onDone?: () => void) => MessageActions {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { messaging, favorites } = useAccountClient();
  const overlays = useOverlays();
  const copyText = useCopyText();
  const openChatPicker = useChatPicker();

  return useCallback(
    (messages, onDone) => {
      const chat = messages[0] && messaging.chatList.getState().chats.get(messages[0].conversationId);
      const savableMessages = messages.filter(canSaveMessage);
      const textMessages = messages.filter(getText);
      const todos = messages.flatMap(toMessageTodos);

      function formatEntry(message: Message): string {
        const name = getMemberName(chat?.profiles ?? {}, message.senderId, t);
        return `[${formatDate(getMessageTime(message), 'dateTime')}] ${name}: ${getText(message)}`;
      }

      return {
        forward: {
          label: t('messages.forward'),
          icon: 'arrow-redo-outline',
          isAvailable: savableMessages.length > 0,
          onSelect: () =>
            openChatPicker(t('messages.forward'), savableMessages.map(toForwardedContent), {
              subjectMessages: savableMessages,
              onSent: onDone,
            }),
        },
        copy: {
          label: t('chats.copy'),
          icon: 'copy-outline',
          isAvailable: textMessages.length > 0,
          onSelect: () =>
            copyText(textMessages.map(textMessages.length > 1 ? formatEntry : getText).join('\n')).then(onDone),
        },
        save: {
          label: t('favorites.add'),
          icon: 'bookmark-outline',
          isAvailable: savableMessages.length > 0,
          async onSelect() {
            const results = await Promise.all(
              savableMessages.map((message) =>
                favorites.saveMessage(message, encodeSourceNames(chat, message.senderId)),
              ),
            );
            const title = t(results.includes(true) ? 'favorites.added' : 'favorites.alreadyAdded');
            overlays.showToast({ title, icon: 'bookmark' });
            onDone?.();
          },
        },
        addToNote: {
          label: t('messages.addToNote'),
          icon: 'checkbox-outline',
          isAvailable: todos.length > 0,
          onSelect: () =>
            overlays.openSheet({
              subjectMessages: messages,
              title: t('messages.addToNote'),
              renderContent: (closeSheet) => (
                <NotePicker
                  todos={todos}
                  onClose={() => {
                    closeSheet();
                    onDone?.();
                  }}
                />
              ),
            }),
        },
        delete: {
          label: t('chats.deleteForMe'),
          icon: 'trash-outline',
          isDestructive: true,
          isAvailable: messages.length > 0,
          onSelect: () =>
            overlays.requestConfirmation({
              title:
                messages.length > 1
                  ? t('messages.deleteSelectedTitle', { total: messages.length })
                  : t('chats.deleteForMeTitle'),
              body: t(messages.length > 1 ? 'messages.deleteSelectedBody' : 'chats.deleteForMeBody'),
              confirmLabel: t('common.delete'),
              icon: 'trash-outline',
              onConfirm() {
                messages.forEach(messaging.hideMessage);
                onDone?.();
              },
            }),
        },
      };
    },
    [t, formatDate, messaging, favorites, overlays, copyText, openChatPicker],
  );
}
