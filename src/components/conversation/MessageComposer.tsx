// The message field with its Attach, Record and Send buttons. The text and the reply target are kept as the chat's draft.
import { memo, useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { useStore } from 'zustand';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { MESSAGE_BODY_LIMIT } from '../../domain/message/messageLimits';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRememberedCaret } from '../../hooks/useRememberedCaret';
import { trimKeepingIndent, validateText } from '../../utils/text';
import { createLazyComponent } from '../common/createLazyComponent';
import { IconButton } from '../common/IconButton';
import { InlineBanner } from '../common/InlineBanner';
import { InputBox } from '../common/InputBox';
import { LengthCounter } from '../common/LengthCounter';
import { scrollNearestList } from '../common/listKeyboard';
import { MAIN_FIELD_PROPS } from '../common/screenFocus';
import { AttachmentButton } from '../media/AttachmentButton';

const DraftQuote = createLazyComponent(async () => (await import('./MessageQuote')).DraftQuote);
const RecordingBar = createLazyComponent(async () => (await import('../media/AttachmentView')).RecordingBar);

const LINE_HEIGHT = 22;
const MAX_LINE_COUNT = 6;
const VERTICAL_PADDING = 11;
const IME_KEY_CODE = 229;
/** In heights of the message list. */
const PAGE_STEPS: Record<string, number> = { PageUp: -0.85, PageDown: 0.85 };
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
  const [text, setText] = useState(() => messaging.drafts.getRecord(conversationId)?.text ?? '');
  const validity = validateText(trimKeepingIndent(text), MESSAGE_BODY_LIMIT);
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const replyTargetId = useStore(messaging.drafts, ({ records }) => records.get(conversationId)?.replyToMessageId);

  const isVisible = useIsScreenVisible();
  const handleSelectionChange = useRememberedCaret(conversationId, inputRef, text.length);

  const focusField = useEffectEvent(() => HAS_HARDWARE_KEYBOARD && isVisible && inputRef.current?.focus());
  useLayoutEffect(() => {
    if (!isRecorderOpen) focusField();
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
    const { key, shiftKey, isComposing, keyCode, target } = event.nativeEvent as unknown as KeyboardEvent;
    if (isComposing || keyCode === IME_KEY_CODE) return;
    if (key === 'Escape' && replyTargetId) messaging.setReplyTarget(conversationId, undefined);
    else if (PAGE_STEPS[key]) scrollNearestList(target as Element, PAGE_STEPS[key]);
    else if (key !== 'Enter' || shiftKey) return;
    // The field keeps the focus under an incoming call, where the user cannot see what would be sent.
    else if (isVisible) submitText();
    event.preventDefault();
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
          {...(HAS_HARDWARE_KEYBOARD && MAIN_FIELD_PROPS)}
          multiline
          label={t('chats.messageLabel')}
          placeholder={t('chats.messageLabel')}
          value={text}
          onChangeText={changeText}
          onSelectionChange={handleSelectionChange}
          onKeyPress={HAS_HARDWARE_KEYBOARD ? handleKeyPress : undefined}
          boxStyle={styles.box}
          style={styles.input}
        />
        <IconButton
          absorbsDoubleTap={text !== ''}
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
