// The message field with its Attach and Send buttons. The text is kept as the chat's draft.
import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { MESSAGE_BODY_LIMIT } from '../../types/limits';
import { validateText } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { InlineBanner } from '../common/InlineBanner';
import { InputBox } from '../common/InputBox';
import { LengthCounter } from '../common/LengthCounter';
import { AttachmentButton } from '../media/AttachmentButton';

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
  const { t } = useTranslation();
  const { messaging } = useAccountClient();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(() => messaging.tables.drafts.getRecord(conversationId)?.text ?? '');
  const validity = validateText(text.trim(), MESSAGE_BODY_LIMIT);

  function changeText(newText: string): void {
    setText(newText);
    messaging.saveDraft(conversationId, newText);
  }

  function submitText(): void {
    if (validity !== 'valid') return;
    messaging.sendText(conversationId, text);
    changeText('');
    inputRef.current?.focus();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    submitText();
  }

  return (
    <View>
      {validity === 'tooLong' && <InlineBanner isError icon="alert-circle-outline" text={t('chats.errors.tooLong')} />}
      <View style={styles.counter}>
        <LengthCounter text={text} limit={MESSAGE_BODY_LIMIT} />
      </View>
      <View style={styles.row}>
        <AttachmentButton conversationId={conversationId} />
        <InputBox
          ref={inputRef}
          multiline
          autoFocus={HAS_HARDWARE_KEYBOARD}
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
          icon="send"
          label={t('chats.send')}
          disabled={validity !== 'valid'}
          onPress={submitText}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, padding: 8 },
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
