// A quoted message: inside a reply's bubble, and in the bar above the composer.
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, INCOMING_INSET_FILL, LAYOUT } from '../../config/designTokens';
import { BarFontScale, usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Message, UserContent } from '../../domain/message/message';
import { toPreviewMessage } from '../../domain/message/messageRules';
import { useMemberProfiles } from '../../hooks/useChat';
import { useQuotedMessage } from '../../hooks/useQuotedMessage';
import { describeMessage, getMemberName } from '../../i18n/messageText';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedText } from '../common/ThemedText';
import type { BubbleContentProps } from './bubbleContentProps';
import { OpenMessageContext } from './openMessageContext';

interface QuoteTextProps extends Pick<BubbleContentProps, 'tone'> {
  original: Message | null | undefined;
  /** The default is the sender's name. */
  getHeading?(senderName: string): string;
}

export function QuoteText({ original, tone, getHeading = String }: QuoteTextProps): ReactNode {
  const { t } = useAppTranslation();
  const profiles = useMemberProfiles(original?.conversationId ?? '');
  const accentTone = tone === 'inverse' ? tone : 'accent';
  return (
    <View style={[styles.text, { borderLeftColor: usePalette().text[accentTone] }]}>
      {original && (
        <ThemedText variant="captionStrong" tone={accentTone} numberOfLines={1}>
          {getHeading(getMemberName(profiles, original.senderId, t))}
        </ThemedText>
      )}
      <ThemedText variant="help" tone={tone} numberOfLines={1} style={original?.state !== 'sent' && styles.notice}>
        {original
          ? describeMessage(toPreviewMessage(original), profiles, t)
          : t(original === null ? 'messages.quoteUnavailable' : 'common.loading')}
      </ThemedText>
    </View>
  );
}

export function MessageQuote({ message, tone, onLongPress }: BubbleContentProps<UserContent>): ReactNode {
  const { selectedFill } = usePalette();
  const openMessage = use(OpenMessageContext)!;
  const original = useQuotedMessage(message.conversationId, message.replyToMessageId!);
  return (
    <PressableSurface
      testID="message-quote"
      onPress={() => original && openMessage(original.id)}
      onLongPress={onLongPress}
      style={[styles.quote, { backgroundColor: tone === 'inverse' ? INCOMING_INSET_FILL : selectedFill }]}
    >
      <QuoteText original={original} tone={tone} />
    </PressableSurface>
  );
}

interface ComposerQuoteProps {
  conversationId: string;
  messageId: string;
  /** Without it, the quote is that of a reply. */
  editedMessage: Message | undefined;
  onCancel(): void;
}

function ReplyTarget({ conversationId, messageId }: ComposerQuoteProps): ReactNode {
  const { t } = useAppTranslation();
  const original = useQuotedMessage(conversationId, messageId);
  return <QuoteText original={original} tone="primary" getHeading={(name) => t('messages.replyingTo', { name })} />;
}

export function ComposerQuote(props: ComposerQuoteProps): ReactNode {
  const { t } = useAppTranslation();
  const { editedMessage, onCancel } = props;
  return (
    <BarFontScale>
      <View
        testID={editedMessage ? 'edit-bar' : 'reply-bar'}
        style={[styles.bar, { borderTopColor: usePalette().divider }]}
      >
        {editedMessage ? (
          <QuoteText original={editedMessage} tone="primary" getHeading={() => t('messages.editing')} />
        ) : (
          <ReplyTarget {...props} />
        )}
        <IconButton
          icon="close"
          tone="secondary"
          label={t(editedMessage ? 'messages.cancelEdit' : 'messages.cancelReply')}
          onPress={onCancel}
        />
      </View>
    </BarFontScale>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, minHeight: 37, justifyContent: 'center', paddingLeft: 8, borderLeftWidth: 3 },
  notice: { fontStyle: 'italic' },
  quote: { flexDirection: 'row', paddingHorizontal: 9, paddingVertical: 6, borderRadius: CORNER_RADIUS.control },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    paddingLeft: LAYOUT.formGutter,
    paddingRight: 8,
    borderTopWidth: 1,
  },
});
