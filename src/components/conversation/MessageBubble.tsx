// A message's content, time and delivery state. Incoming bubbles are blue, outgoing ones pale.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS } from '../../config/designTokens';
import { PILL_FILL } from '../../config/mediaTokens';
import { useDateFormat } from '../../context/DateFormatContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { hasAttachment, isVisualMedia } from '../../domain/media/mediaItems';
import type { DeliveryState, Message } from '../../domain/message/message';
import { getEditTime, getFormattedText } from '../../domain/message/messageEdits';
import { getMessageTime, hasUserContent } from '../../domain/message/messageRules';
import { describeMessage } from '../../i18n/messageText';
import { isEmojiOnly } from '../../utils/emoji';
import { CallRecordContent } from '../calls/CallRecordContent';
import { createStyleCache } from '../common/cachedStyle';
import { GradientView } from '../common/GradientView';
import { PlainView } from '../common/plainElements';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { AlbumGrid, type AlbumProps } from '../media/AlbumGrid';
import { AttachmentContent } from '../media/AttachmentContent';
import { PICTURE_WIDTH } from '../media/AttachmentFrame';
import { SharedNoteCard } from '../sharedNotes/SharedNoteCard';
import { FormattedBody } from './FormattedBody';
import { MessageQuote } from './MessageQuote';

const MAX_LARGE_EMOJI_COUNT = 3;
const NO_FILL = ['transparent', 'transparent'] as const;
const getBorderStyle = createStyleCache((borderColor) => ({ borderColor }));
const STATE_ICONS = {
  sending: { name: 'time-outline', tone: 'secondary' },
  sent: { name: 'checkmark', tone: 'secondary' },
  read: { name: 'checkmark-done', tone: 'accent' },
  failed: { name: 'alert-circle', tone: 'destructive' },
} as const;

interface MessageBubbleProps {
  message: Message;
  /** `message` is its first. */
  album?: AlbumProps;
  deliveryState: DeliveryState | undefined;
  /** For controls inside the bubble, which receive the touch instead of the row. */
  onLongPress(event: GestureResponderEvent): void;
}

export function MessageBubble({ message, album, deliveryState, onLongPress }: MessageBubbleProps): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { incomingFill, outgoingFill, divider, isDark } = usePalette();
  const isOwn = deliveryState !== undefined;
  const tone = isOwn ? 'primary' : 'inverse';
  const userMessage = hasUserContent(message) ? message : undefined;
  const isStacked = Boolean(
    hasAttachment(message) ||
    message.kind === 'sharedNote' ||
    userMessage?.replyToMessageId ||
    userMessage?.isForwarded,
  );
  const content = getFormattedText(message);
  const isLargeEmoji = !isStacked && !content.entities?.length && isEmojiOnly(content.body, MAX_LARGE_EMOJI_COUNT);
  const isFrameless =
    hasAttachment(message) &&
    isVisualMedia(message) &&
    !(content.body || message.replyToMessageId || message.isForwarded);
  const formattedBody = (
    <FormattedBody
      content={content}
      tone={tone}
      onLongPress={onLongPress}
      style={isStacked ? styles.stackedText : styles.text}
    />
  );

  function renderContent(): ReactElement {
    switch (message.kind) {
      case 'text':
        return isLargeEmoji ? (
          <ThemedText testID="large-emoji" style={styles.largeEmoji}>
            {message.body}
          </ThemedText>
        ) : (
          formattedBody
        );
      case 'image':
      case 'file':
      case 'voice':
        return (
          <>
            {album ? (
              <AlbumGrid {...album} onOpenAlbumMenu={onLongPress} />
            ) : (
              <AttachmentContent
                message={message}
                layout={isFrameless ? undefined : 'wide'}
                tone={tone}
                onLongPress={onLongPress}
              />
            )}
            {content.body !== '' && <PlainView style={styles.caption}>{formattedBody}</PlainView>}
          </>
        );
      case 'call':
        return <CallRecordContent message={message} tone={tone} onLongPress={onLongPress} />;
      case 'sharedNote':
        return (
          <PlainView style={styles.noteFrame}>
            <SharedNoteCard message={message} tone={tone} onLongPress={onLongPress} />
          </PlainView>
        );
      case 'system':
      case 'recalled':
      case 'unsupported':
        return (
          <ThemedText tone={tone} style={[styles.text, styles.notice]}>
            {describeMessage(message, {}, t)}
          </ThemedText>
        );
    }
  }

  const footerStyle = [styles.footer, isFrameless ? styles.pillFooter : isStacked && styles.stackedFooter];
  const showsState = isOwn && hasUserContent(message);
  const time = (
    <ThemedText
      variant="caption"
      tone={(isOwn && !isFrameless) || isLargeEmoji ? 'secondary' : 'inverse'}
      style={[styles.time, !showsState && footerStyle]}
    >
      {(getEditTime(message) > 0 ? `${t('messages.edited')} ` : '') + formatDate(getMessageTime(message), 'time')}
    </ThemedText>
  );
  const footer = showsState ? (
    <PlainView style={[footerStyle, styles.stateFooter]}>
      {time}
      <ThemedIcon
        {...STATE_ICONS[deliveryState]}
        {...(isFrameless && { tone: 'inverse' })}
        size={15}
        testID="message-state"
        label={t(`chats.states.${deliveryState}`)}
      />
    </PlainView>
  ) : (
    time
  );

  if (isFrameless) {
    return (
      <PlainView>
        {renderContent()}
        {footer}
      </PlainView>
    );
  }
  return (
    <GradientView
      colors={isLargeEmoji ? NO_FILL : isOwn ? [outgoingFill, outgoingFill] : incomingFill}
      style={[
        styles.bubble,
        isStacked && styles.stackedBubble,
        isOwn ? [styles.outgoing, getBorderStyle(divider)] : styles.incoming,
        !isDark && !isLargeEmoji && styles.raised,
        isLargeEmoji && styles.emojiBubble,
      ]}
    >
      {userMessage?.isForwarded && (
        <ThemedText variant="caption" tone={isOwn ? 'secondary' : 'inverse'} style={styles.stackedText}>
          <ThemedIcon name="arrow-redo" size={11} tone={isOwn ? 'secondary' : 'inverse'} /> {t('messages.forwarded')}
        </ThemedText>
      )}
      {userMessage?.replyToMessageId !== undefined && (
        <PlainView style={styles.quoteFrame}>
          <MessageQuote message={userMessage} tone={tone} onLongPress={onLongPress} />
        </PlainView>
      )}
      {renderContent()}
      {footer}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 10,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: CORNER_RADIUS.row,
  },
  raised: { boxShadow: BOX_SHADOW.low },
  emojiBubble: { borderWidth: 0, paddingHorizontal: 4, paddingVertical: 0 },
  largeEmoji: { fontSize: 44, lineHeight: 58 },
  caption: { maxWidth: PICTURE_WIDTH },
  stackedBubble: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'stretch',
    paddingHorizontal: 4,
    paddingVertical: 4,
  },
  noteFrame: { width: 264, maxWidth: '100%', minHeight: 64 },
  quoteFrame: { minHeight: 49 },
  stackedText: { paddingHorizontal: 9, paddingTop: 3 },
  stackedFooter: { paddingTop: 2, paddingRight: 8 },
  pillFooter: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: CORNER_RADIUS.small,
    backgroundColor: PILL_FILL,
    pointerEvents: 'none',
  },
  incoming: { borderBottomLeftRadius: 4 },
  outgoing: { borderBottomRightRadius: 4, borderWidth: 1 },
  text: { flexShrink: 1, maxWidth: '100%' },
  notice: { fontStyle: 'italic' },
  footer: { marginLeft: 'auto' },
  stateFooter: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  time: { userSelect: 'none' },
});
