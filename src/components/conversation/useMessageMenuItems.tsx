// The menu of a message.
import { compact } from 'es-toolkit/array/compact';
import { useCallback } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useConversationStore } from '../../context/ConversationContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Message } from '../../domain/message/message';
import { canRecallMessage, canReferenceMessage, hasUserContent } from '../../domain/message/messageRules';
import { QUICK_REACTIONS } from '../../domain/message/reactions';
import { useOverlays } from '../../hooks/useOverlays';
import { startEditing } from '../../stores/conversationStore';
import type { MenuItem, SheetRequest } from '../../types/overlays';
import { createLazyComponent } from '../common/createLazyComponent';
import { MessageReaders } from '../groups/MessageReaders';
import { ReportForm } from '../people/lazyPeopleViews';
import { ReactionList } from './ReactionList';
import { useMessageActions } from './useMessageActions';

const ReactionPicker = createLazyComponent(async () => (await import('../emoji/emojiPickers')).ReactionPicker);

/** For an album, `subjects` are its messages and `message` is the first. */
export function useMessageMenuItems(): (message: Message, subjects?: Message[]) => MenuItem[] {
  const { t } = useAppTranslation();
  const { messaging, clock, userId } = useAccountClient();
  const store = useConversationStore();
  const { openSheet, requestConfirmation, runWithProgressToast } = useOverlays();
  const getActions = useMessageActions();

  return useCallback(
    (message, subjects = [message]) => {
      const { id, conversationId, serverAt } = message;
      const reactions = hasUserContent(message) ? message.reactions : undefined;
      const chat = messaging.chatList.getState().chats.get(conversationId);
      const canRespond = Boolean(chat?.isMember) && canReferenceMessage(message);
      const isPinned = chat?.pinnedMessageIds.includes(id);
      const { delete: deleteAction, ...actions } = getActions(subjects);
      const recallableMessages = subjects.filter((subject) => canRecallMessage(subject, userId, clock.getServerTime()));
      const openMessageSheet = (title: string, renderContent: SheetRequest['renderContent']): void =>
        openSheet({ subjectMessages: [message], title, renderContent });

      async function recallMessages(): Promise<void> {
        for (const subject of recallableMessages) await messaging.recallMessage(subject);
      }

      function requestEdit(): void {
        const { edit } = store.getState();
        if (edit?.text === edit?.originalText) return startEditing(store, message);
        requestConfirmation({
          title: t('navigation.discardTitle'),
          body: t('navigation.discardBody'),
          confirmLabel: t('messages.voice.discard'),
          icon: 'trash-outline',
          onConfirm: () => startEditing(store, message),
        });
      }

      function buildReactionItem(emoji: string): MenuItem {
        const isSelected = reactions?.[userId] === emoji;
        return {
          label: isSelected ? t('messages.removeReaction', { emoji }) : emoji,
          icon: 'happy-outline',
          emoji,
          isCompact: true,
          isSelected,
          onSelect: () => messaging.setReaction(message, isSelected ? null : emoji),
        };
      }

      return compact<MenuItem | false | undefined>([
        ...(canRespond ? QUICK_REACTIONS.map(buildReactionItem) : []),
        canRespond && {
          label: t('messages.moreReactions'),
          icon: 'add',
          isCompact: true,
          onSelect: () =>
            openMessageSheet(t('messages.reactions'), (closeSheet) => (
              <ReactionPicker message={message} ownEmoji={reactions?.[userId]} onClose={closeSheet} />
            )),
        },
        canRespond && {
          label: t('messages.reply'),
          icon: 'arrow-undo-outline',
          onSelect: () => messaging.setReplyTarget(conversationId, id),
        },
        messaging.isMessageEditable(message) && {
          label: t('messages.edit'),
          icon: 'create-outline',
          onSelect: requestEdit,
        },
        ...Object.values(actions).filter(({ isAvailable }) => isAvailable),
        canRespond &&
          serverAt !== null && {
            label: t(isPinned ? 'chats.unpin' : 'chats.pin'),
            icon: 'pin-outline',
            onSelect: () => messaging.setMessagePinned({ id, conversationId, serverAt }, !isPinned),
          },
        {
          label: t('messages.select'),
          icon: 'checkmark-circle-outline',
          onSelect: () => store.setState({ selectedIds: subjects.map((subject) => subject.id) }),
        },
        reactions &&
          chat?.kind === 'group' && {
            label: t('messages.reactions'),
            icon: 'happy-outline',
            onSelect: () =>
              openMessageSheet(t('messages.reactions'), () => (
                <ReactionList profiles={chat.profiles} reactions={reactions} />
              )),
          },
        chat?.kind === 'group' &&
          chat.isMember &&
          message.senderId === userId &&
          message.serverAt !== null && {
            label: t('groups.details'),
            icon: 'information-circle-outline',
            onSelect: () => openMessageSheet(t('groups.readBy'), () => <MessageReaders message={message} />),
          },
        recallableMessages.length > 0 && {
          label: t('chats.recall'),
          icon: 'refresh-outline',
          onSelect: () => runWithProgressToast(t('navigation.recalling'), recallMessages),
        },
        message.senderId !== userId &&
          hasUserContent(message) && {
            label: t('safety.report'),
            icon: 'flag-outline',
            onSelect: () =>
              openMessageSheet(t('safety.titles.message'), (closeSheet) => (
                <ReportForm
                  subject={{ kind: 'message', conversationId, messageId: id }}
                  person={chat?.profiles[message.senderId]}
                  onClose={closeSheet}
                />
              )),
          },
        deleteAction,
      ]);
    },
    [t, messaging, clock, userId, store, openSheet, requestConfirmation, runWithProgressToast, getActions],
  );
}
