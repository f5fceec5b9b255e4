// The virtualized messages of a conversation, newest at the bottom.
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOX_SHADOW, LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useConversationStore } from '../../context/ConversationContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { groupIntoRows } from '../../domain/media/albums';
import { getDeliveryState } from '../../domain/message/keyRanges';
import type { Message } from '../../domain/message/message';
import { getMessageTime } from '../../domain/message/messageRules';
import { useMemberProfiles } from '../../hooks/useChat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMessageScroll } from '../../hooks/useMessageScroll';
import type { ConversationWindow } from '../../hooks/useMessageWindow';
import type { ScrollMemory } from '../../hooks/useScrollMemory';
import type { UnseenMentions } from '../../hooks/useUnseenMentions';
import { toggleSelection } from '../../stores/conversationStore';
import { getLocalDayIndex } from '../../utils/dateFormat';
import { CountBadge } from '../common/CountBadge';
import { IconButton } from '../common/IconButton';
import { ListCell } from '../common/ListCell';
import { ROW_LIST_PROPS } from '../common/listKeyboard';
import { ThemedText } from '../common/ThemedText';
import { MessageRow } from './MessageRow';
import { useMessageMenuItems } from './useMessageMenuItems';

const POSITION_ANCHOR = { startRenderingFromBottom: true };
const hasMessage = (row: Message[], messageId?: string | null): boolean => row.some(({ id }) => id === messageId);
const getMessageKey = ({ message }: ListItem): string => message.id;
const getMessageKind = ({ message, row }: ListItem): string => (row.length > 1 ? 'album' : message.kind);

interface ListItem {
  /** One message, or an album. */
  row: Message[];
  /** The first of `row`. */
  message: Message;
  previous: Message | undefined;
}

/** An unchanged item keeps its identity, so a new message renders one cell. */
function createItemMapper(): (row: Message[], index: number, rows: Message[][]) => ListItem {
  const items = new WeakMap<Message, ListItem>();
  return (row, index, rows) => {
    const [message, previous] = [row[0]!, rows[index - 1]?.[0]];
    const cachedItem = items.get(message);
    const hasSameRow =
      cachedItem?.row.length === row.length && cachedItem.row.every((entry, tileIndex) => entry === row[tileIndex]);
    if (!hasSameRow || cachedItem.previous !== previous) items.set(message, { row, message, previous });
    return items.get(message)!;
  };
}

interface MessageListProps {
  conversationId: string;
  view: ConversationWindow;
  scrollMemory: ScrollMemory;
  unseenMentions: UnseenMentions;
  isGroup: boolean;
}

function LoadingNotice({ offlineKey }: { offlineKey: 'chats.olderOffline' | 'chats.historyOffline' }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <ThemedText variant="detail" tone="secondary" style={styles.notice}>
      {t(useIsOnline() ? 'common.loading' : offlineKey)}
    </ThemedText>
  );
}

const OlderMessagesNotice = (): ReactNode => <LoadingNotice offlineKey="chats.olderOffline" />;
const NewerMessagesNotice = (): ReactNode => <LoadingNotice offlineKey="chats.historyOffline" />;

export function MessageList({
  conversationId,
  view,
  scrollMemory,
  unseenMentions,
  isGroup,
}: MessageListProps): ReactNode {
  const { t } = useAppTranslation();
  const { userId } = useAccountClient();
  const { anchor, highlightedId, messageWindow } = view;
  const { messages, hasOlder, hasNewer, firstUnreadId, readRanges } = view.state;
  const profiles = useMemberProfiles(conversationId);
  const getMenuItems = useMessageMenuItems();
  const initialId = anchor.kind === 'message' ? anchor.messageId : firstUnreadId;
  const rows = useMemo(() => groupIntoRows(messages), [messages]);
  const [initialIndex] = useState(() => rows.findIndex((row) => hasMessage(row, initialId)));
  const { listRef, listProps, isFarFromEnd, scrollToNewest } = useMessageScroll<ListItem>(
    view,
    rows,
    initialIndex,
    scrollMemory,
    unseenMentions.markSeen,
  );
  const store = useConversationStore();
  const handleToggle = useCallback(
    (ids: string[], isRange: boolean) => toggleSelection(store, ids, isRange ? messageWindow.getState().messages : []),
    [store, messageWindow],
  );
  const [nextMentionId] = unseenMentions.messageIds;

  const [toListItem] = useState(createItemMapper);
  const items = useMemo(() => rows.map(toListItem), [rows, toListItem]);
  const renderMessage = useCallback<ListRenderItem<ListItem>>(
    ({ item: { row, message, previous } }) => {
      const isOwn = message.senderId === userId;
      const startsDay = previous
        ? getLocalDayIndex(getMessageTime(previous)) < getLocalDayIndex(getMessageTime(message))
        : !hasOlder;
      const startsUnread = hasMessage(row, firstUnreadId);
      const slowestMessage = row.find(({ state }) => state === 'failed') ?? row.at(-1)!;
      return (
        <MessageRow
          messages={row}
          profiles={profiles}
          deliveryState={isOwn ? getDeliveryState(slowestMessage, readRanges) : undefined}
          startsDay={startsDay}
          startsUnread={startsUnread}
          isHighlighted={hasMessage(row, highlightedId)}
          hasAvatarColumn={isGroup && !isOwn}
          startsSenderRun={
            startsDay || startsUnread || previous?.senderId !== message.senderId || previous.kind === 'system'
          }
          getMenuItems={getMenuItems}
          onToggleSelection={handleToggle}
        />
      );
    },
    [userId, hasOlder, profiles, readRanges, firstUnreadId, highlightedId, isGroup, getMenuItems, handleToggle],
  );

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        {...ROW_LIST_PROPS}
        {...listProps}
        testID="message-list"
        data={items}
        keyExtractor={getMessageKey}
        getItemType={getMessageKind}
        initialScrollIndex={initialIndex < 0 ? undefined : initialIndex}
        maintainVisibleContentPosition={POSITION_ANCHOR}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={hasOlder ? OlderMessagesNotice : undefined}
        ListFooterComponent={hasNewer ? NewerMessagesNotice : undefined}
        renderItem={renderMessage}
      />
      {nextMentionId !== undefined && (
        <View style={styles.mentionButton}>
          <IconButton
            variant="opaque"
            icon="at"
            label={t('messages.jumpToMention')}
            onPress={() => {
              unseenMentions.markSeen([nextMentionId]);
              view.jumpToAnchor({ kind: 'message', messageId: nextMentionId });
            }}
          />
          <CountBadge count={unseenMentions.messageIds.length} fill="unread" style={styles.mentionCount} />
        </View>
      )}
      {(isFarFromEnd || hasNewer) && (
        <IconButton
          variant="opaque"
          icon="chevron-down"
          label={t('chats.jumpToNewest')}
          onPress={scrollToNewest}
          style={styles.jumpButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { textAlign: 'center', padding: 12 },
  mentionButton: { position: 'absolute', right: LAYOUT.listGutter, bottom: 64 },
  mentionCount: { position: 'absolute', top: -8, right: -4, pointerEvents: 'none' },
  jumpButton: { position: 'absolute', right: LAYOUT.listGutter, bottom: 8, boxShadow: BOX_SHADOW.low },
});
