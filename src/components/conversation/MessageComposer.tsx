// The message field with its Attach, Record and Send buttons. The text and the reply target are kept as the chat's draft.
import { memo, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { useStore } from 'zustand';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { MESSAGE_BODY_LIMIT } from '../../domain/message/messageLimits';
import { validateText } from '../../utils/text';
import { createLazyComponent } from '../common/createLazyComponent';
import { IconButton } from '../common/IconButton';
import { InlineBanner } from '../common/InlineBanner';
import { InputBox } from '../common/InputBox';
import { LengthCounter } from '../common/LengthCounter';
import { AttachmentButton } from '../media/AttachmentButton';

const DraftQuote = createLazyComponent(async () => (await import('./MessageQuote')).DraftQuote);
const RecordingBar = createLazyComponent(async () => (await import('../media/AttachmentView')).RecordingBar);

const LINE_HEIGHT = 22;
const MAX_LINE_COUNT = 6;
const VERTICAL_PADDING = 11;
const IME_KEY_CODE = 229;
/** An on-screen keyboard has no Shift+Enter, so there Enter adds a line. */
const HAS_HARDWARE_KEYBOARD = Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches;

export const MessageComposer = memo(function MessageComposer({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(() => messaging.tables.drafts.getRecord(conversationId)?.text ?? '');
  const validity = validateText(text.trim(), MESSAGE_BODY_LIMIT);
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const replyTargetId = useStore(
    messaging.tables.drafts,
    ({ records }) => records.get(conversationId)?.replyToMessageId,
  );

  useLayoutEffect(() => {
    if (HAS_HARDWARE_KEYBOARD && !isRecorderOpen) inputRef.current?.focus();
  }, [isRecorderOpen]);
  useEffect(() => {
    if (!replyTargetId) return;
    // A closing menu first returns the focus to its trigger.
    const timer = setTimeout(() => inputRef.current?.focus());
    return () => clearTimeout(timer);
  }, [replyTargetId]);

  function changeText(newText: string): void {
    setText(newText);
    messaging.saveDraft(conversationId, newText);
    if (newText !== '') messaging.reportTyping(conversationId);
  }

  function submitText(): void {
    if (validity !== 'valid') return;
    messaging.sendText(conversationId, text, { replyToMessageId: messaging.takeReplyTarget(conversationId) });
    changeText('');
    inputRef.current?.focus();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
    if (isComposing || keyCode === IME_KEY_CODE) return;
    if (key === 'Escape') messaging.setReplyTarget(conversationId, undefined);
    if (key !== 'Enter' || shiftKey) return;
    event.preventDefault();
    submitText();
  }

  const quote = replyTargetId !== undefined && <DraftQuote conversationId={conversationId} messageId={replyTargetId} />;
  if (isRecorderOpen) {
    return (
      <View>
        {quote}
        <View style={styles.recorder}>
          <RecordingBar conversationId={conversationId} onOpenChange={setIsRecorderOpen} />
        </View>
      </View>
    );
  }
  return (
    <View>
      {quote}
      {validity === 'tooLong' && <InlineBanner isError icon="alert-circle-outline" text={t('chats.errors.tooLong')} />}
      <View style={styles.counter}>
        <LengthCounter text={text} limit={MESSAGE_BODY_LIMIT} />
      </View>
      <View style={styles.row}>
        <AttachmentButton conversationId={conversationId} />
        <InputBox
          ref={inputRef}
          multiline
          label={t('chats.messageLabel')}
          placeholder={t('chats.messageLabel')}
          value={text}
          onChangeText={changeText}
          onKeyPress={HAS_HARDWARE_KEYBOARD ? handleKeyPress : undefined}
          boxStyle={styles.box}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon={text ? 'send' : 'mic'}
          label={t(text ? 'chats.send' : 'messages.voice.record')}
          disabled={text !== '' && validity !== 'valid'}
          onPress={text ? submitText : () => setIsRecorderOpen(true)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, padding: 8 },
  recorder: { minHeight: 62, justifyContent: 'center', padding: 8 },
  counter: { paddingHorizontal: 16 },
  box: { flex: 1, borderRadius: CORNER_RADIUS.card },
  input: {
    lineHeight: LINE_HEIGHT,
    maxHeight: LINE_HEIGHT * MAX_LINE_COUNT + 2 * VERTICAL_PADDING,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
});
