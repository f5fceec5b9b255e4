// The quoted message of a reply: inside its bubble, and in the bar above the composer.
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { ServerMessage, UserContent } from '../../domain/message/message';
import { toPreviewMessage } from '../../domain/message/messageRules';
import { useMemberProfiles } from '../../hooks/useChat';
import { useQuotedMessage } from '../../hooks/useQuotedMessage';
import { describeMessage, getMemberName } from '../../i18n/messageText';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedText } from '../common/ThemedText';
import type { BubbleContentProps } from './bubbleContentProps';
import { OpenMessageContext } from './openMessageContext';

/** Darkens the incoming bubble, so white text keeps its contrast. */
const INCOMING_QUOTE_FILL = 'rgba(0, 0, 0, 0.18)';

interface QuoteTextProps extends Pick<BubbleContentProps, 'tone'> {
  original: ServerMessage | null | undefined;
  isDraft?: boolean;
}

function QuoteText({ original, tone, isDraft }: QuoteTextProps): ReactNode {
  const { t } = useAppTranslation();
  const profiles = useMemberProfiles(original?.conversationId ?? '');
  const accentTone = tone === 'inverse' ? tone : 'accent';
  const name = original && getMemberName(profiles, original.senderId, t);
  return (
    <View style={[styles.text, { borderLeftColor: usePalette().text[accentTone] }]}>
      {original && (
        <ThemedText variant="captionStrong" tone={accentTone} numberOfLines={1}>
          {isDraft ? t('messages.replyingTo', { name }) : name}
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
      style={[styles.quote, { backgroundColor: tone === 'inverse' ? INCOMING_QUOTE_FILL : selectedFill }]}
    >
      <QuoteText original={original} tone={tone} />
    </PressableSurface>
  );
}

export function DraftQuote({ conversationId, messageId }: { conversationId: string; messageId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  return (
    <View testID="reply-bar" style={[styles.bar, { borderTopColor: usePalette().divider }]}>
      <QuoteText isDraft original={useQuotedMessage(conversationId, messageId)} tone="primary" />
      <IconButton
        icon="close"
        tone="secondary"
        label={t('messages.cancelReply')}
        onPress={() => messaging.setReplyTarget(conversationId, undefined)}
      />
    </View>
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
