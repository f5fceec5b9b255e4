// One message or album with the separators above it and, in a group, its sender.
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { getNameColor } from '../../config/identityColors';
import { useConversationStore } from '../../context/ConversationContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { PublicProfile } from '../../domain/account/user';
import { hasAttachment } from '../../domain/media/mediaItems';
import type { DeliveryState, Message } from '../../domain/message/message';
import { getMessageTime, hasUserContent } from '../../domain/message/messageRules';
import { describeArrival, describeMessage, getMemberName } from '../../i18n/messageText';
import type { MenuItem } from '../../types/overlays';
import { ROW_TARGET_PROPS } from '../common/listKeyboard';
import { MenuTarget } from '../common/MenuTarget';
import { PlainView } from '../common/plainElements';
import { getColorStyle, ThemedText } from '../common/ThemedText';
import { MessageBubble } from './MessageBubble';
import { MessageRowFrame } from './MessageRowFrame';
import { DateSeparator, UnreadDivider } from './MessageSeparators';
import { ReactionChips } from './ReactionChips';
import { RecalledTextButton } from './RecalledTextButton';
import { SelectionTarget } from './SelectionTarget';
import { SENDER_AVATAR_SIZE, SenderAvatar } from './SenderAvatar';
import { SendFailureNotice } from './SendFailureNotice';

const MENU_BUTTON_GUTTER = 40;
const CHECK_MARK_GUTTER = 34;

interface MessageRowProps {
  /** Several for an album. */
  messages: Message[];
  profiles: Record<string, PublicProfile>;
  /** Set for the user's own messages only. */
  deliveryState: DeliveryState | undefined;
  startsDay: boolean;
  startsUnread: boolean;
  startsSenderRun: boolean;
  hasAvatarColumn: boolean;
  isHighlighted: boolean;
  getMenuItems(message: Message, subjects?: Message[]): MenuItem[];
  onToggleSelection(messageIds: string[], isRange: boolean): void;
}

/** A screen reader treats such a bubble as one element. Any other has controls that it must reach. */
function isPlainText(message: Message): boolean {
  return (
    message.kind === 'text' && !message.replyToMessageId && !message.entities?.some(({ type }) => type === 'codeBlock')
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const { messages, profiles, deliveryState, hasAvatarColumn, getMenuItems } = props;
  const message = messages[0]!;
  const album =
    messages.length > 1 ? { messages: messages.filter(hasAttachment), getTileMenuItems: getMenuItems } : undefined;
  const failedMessages = messages.filter((entry) => entry.state === 'failed');
  const { t } = useAppTranslation();
  const { selectedFill, overlay, text, isDark } = usePalette();
  // `undefined` outside selection mode.
  const isSelected = useStore(useConversationStore(), ({ selectedIds }) =>
    selectedIds.length > 0 ? messages.every(({ id }) => selectedIds.includes(id)) : undefined,
  );
  const isSelecting = isSelected !== undefined;
  const isOwn = deliveryState !== undefined;
  const showsSender = hasAvatarColumn && props.startsSenderRun;
  const sender = profiles[message.senderId];

  return (
    <>
      {props.startsDay && <DateSeparator timeMs={getMessageTime(message)} />}
      {props.startsUnread && <UnreadDivider />}
      {message.kind === 'system' ? (
        <ThemedText testID="system-message" variant="help" tone="secondary" style={styles.systemText}>
          {describeMessage(message, profiles, t)}
        </ThemedText>
      ) : (
        <MessageRowFrame
          message={message}
          testID="message-row"
          style={[
            styles.row,
            isOwn && styles.ownRow,
            hasAvatarColumn && styles.indentedRow,
            isSelecting && (hasAvatarColumn ? styles.selectableIndentedRow : styles.selectableRow),
            (props.isHighlighted || isSelected) && { backgroundColor: selectedFill },
          ]}
        >
          {showsSender && (
            <PlainView style={styles.sender}>
              {sender && <SenderAvatar conversationId={message.conversationId} sender={sender} />}
              <ThemedText
                testID="sender-name"
                variant="label"
                numberOfLines={1}
                style={getColorStyle(getNameColor(profiles, message.senderId, isDark))}
              >
                {getMemberName(profiles, message.senderId, t)}
              </ThemedText>
            </PlainView>
          )}
          <MenuTarget
            subjectMessage={message}
            getItems={() => getMenuItems(message, messages)}
            style={[isOwn ? styles.ownTarget : styles.target, album && isSelecting && styles.selectableAlbum]}
            buttonStyle={isOwn ? styles.ownMenuButton : styles.menuButton}
          >
            {(triggerProps) => (
              <Pressable
                {...triggerProps}
                {...ROW_TARGET_PROPS}
                testID="message-bubble"
                accessible={isPlainText(message)}
                disabled={isSelecting && !album}
                style={[
                  styles.bubbleFrame,
                  props.isHighlighted && { boxShadow: `0px 0px 0px 1px ${overlay}, 0px 0px 0px 4px ${text.accent}` },
                ]}
              >
                <MessageBubble
                  message={message}
                  album={album}
                  deliveryState={deliveryState}
                  onLongPress={triggerProps.onContextMenu}
                />
              </Pressable>
            )}
          </MenuTarget>
          {messages.map(
            (entry) =>
              hasUserContent(entry) &&
              entry.reactions && (
                <PlainView key={entry.id} style={styles.reactions}>
                  <ReactionChips message={entry} />
                </PlainView>
              ),
          )}
          {failedMessages.length > 0 && <SendFailureNotice messages={failedMessages} />}
          {isOwn && message.kind === 'recalled' && <RecalledTextButton message={message} />}
          {isSelecting && (
            <SelectionTarget
              label={describeArrival(message, profiles, t)}
              isSelected={isSelected}
              onToggle={(isRange) =>
                props.onToggleSelection(
                  messages.map(({ id }) => id),
                  isRange,
                )
              }
            />
          )}
        </MessageRowFrame>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: LAYOUT.listGutter, paddingVertical: 4 },
  ownRow: { alignItems: 'flex-end' },
  indentedRow: { paddingLeft: LAYOUT.listGutter + SENDER_AVATAR_SIZE + 6 },
  selectableRow: { paddingLeft: LAYOUT.listGutter + CHECK_MARK_GUTTER },
  selectableIndentedRow: { paddingLeft: LAYOUT.listGutter + CHECK_MARK_GUTTER + SENDER_AVATAR_SIZE + 6 },
  sender: { maxWidth: '80%', paddingLeft: 6, paddingBottom: 2 },
  target: { maxWidth: '92%', paddingRight: MENU_BUTTON_GUTTER },
  ownTarget: { maxWidth: '92%', paddingLeft: MENU_BUTTON_GUTTER },
  /** Its tiles' checkboxes are above that of the row. */
  selectableAlbum: { zIndex: 1, pointerEvents: 'box-none' },
  menuButton: { top: 4, right: 0 },
  ownMenuButton: { top: 4, left: 0 },
  bubbleFrame: { maxWidth: LAYOUT.maxBubbleWidth, borderRadius: CORNER_RADIUS.row, cursor: 'auto', outlineOffset: 2 },
  reactions: { maxWidth: '80%', minHeight: 38 },
  systemText: { alignSelf: 'center', maxWidth: '80%', paddingVertical: 6, textAlign: 'center' },
});
