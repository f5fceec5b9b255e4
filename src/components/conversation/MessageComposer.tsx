// The message field with its Attach, Emoji, Camera, Record and Send buttons. It writes the chat's draft or edits a message.
import { memo, useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { replaceSelection, toggleStyle } from '../../domain/message/markupEditing';
import type { TextStyleName } from '../../domain/message/message';
import { MESSAGE_BODY_LIMIT } from '../../domain/message/messageLimits';
import { useDismissal } from '../../hooks/useDismissal';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { trimKeepingIndent, validateText } from '../../utils/text';
import { createLazyComponent } from '../common/createLazyComponent';
import { IconButton } from '../common/IconButton';
import { InputBox } from '../common/InputBox';
import { LengthCounter } from '../common/LengthCounter';
import { PlainView } from '../common/plainElements';
import { HAS_HARDWARE_KEYBOARD, KEEP_FOCUS_PROPS, MAIN_FIELD_PROPS } from '../common/screenFocus';
import { useIsShortWindow } from '../common/useIsShortWindow';
import { useTextScale } from '../common/useTextScale';
import { findKeyCommand } from '../composer/composerKeys';
import { FormatBar } from '../composer/FormatBar';
import { LongTextNotice } from '../composer/LongTextNotice';
import { MentionSuggestions } from '../composer/MentionSuggestions';
import { useComposerText } from '../composer/useComposerText';
import { useMentionSuggestions } from '../composer/useMentionSuggestions';
import { useMessageEdit } from '../composer/useMessageEdit';
import { AttachmentButton, CameraButton } from '../media/AttachmentButton';
import { ComposerQuote } from './MessageQuote';

const EmojiPanel = createLazyComponent(async () => (await import('../emoji/emojiPickers')).EmojiPanel);
const RecordingBar = createLazyComponent(async () => (await import('../media/AttachmentView')).RecordingBar);

const LINE_HEIGHT = 22;
const MAX_LINE_COUNT = 6;
const VERTICAL_PADDING = 11;
const ROW_PADDING = 8;

interface MessageComposerProps {
  conversationId: string;
  /** It stays mounted, so a recording continues. */
  isHidden: boolean;
}

function Composer({ conversationId, isHidden }: MessageComposerProps): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const lineHeight = Math.round(LINE_HEIGHT * usePalette().textScale);
  const minRowHeight = LINE_HEIGHT * useTextScale() + 2 * (VERTICAL_PADDING + ROW_PADDING);
  const maxLineCount = useIsShortWindow() ? MAX_LINE_COUNT / 2 : MAX_LINE_COUNT;
  const isVisible = useIsScreenVisible();
  const inputRef = useRef<TextInput>(null);
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const [isEmojiPanelOpen, setIsEmojiPanelOpen] = useState(false);
  const replyTargetId = useStore(messaging.drafts, ({ records }) => records.get(conversationId)?.replyToMessageId);
  const field = useComposerText(conversationId, inputRef);
  const { editedMessage, editLastMessage, submitEdit, cancelEdit } = useMessageEdit(conversationId);
  const mentions = useMentionSuggestions(conversationId, field);
  const { text, selection } = field;
  const validity = validateText(trimKeepingIndent(text), MESSAGE_BODY_LIMIT);
  const removesCaption = editedMessage !== undefined && editedMessage.kind !== 'text' && text.trim() === '';
  const canSubmit = validity === 'valid' || removesCaption;
  const hasInput = text !== '' || editedMessage !== undefined;
  const quotedId = editedMessage?.id ?? replyTargetId;

  const focusField = useEffectEvent(() => HAS_HARDWARE_KEYBOARD && isVisible && inputRef.current?.focus());
  useLayoutEffect(() => {
    if (!isRecorderOpen) focusField();
  }, [isRecorderOpen]);
  useEffect(() => {
    if (!quotedId) return;
    // A closing menu first returns the focus to its trigger.
    const timer = setTimeout(() => inputRef.current?.focus());
    return () => clearTimeout(timer);
  }, [quotedId]);

  const removeQuote = (): void => (editedMessage ? cancelEdit() : messaging.setReplyTarget(conversationId, undefined));
  useDismissal(!isHidden && (mentions.members.length > 0 || isEmojiPanelOpen || editedMessage !== undefined), () => {
    if (mentions.members.length > 0) mentions.dismissSuggestions();
    else if (isEmojiPanelOpen) setIsEmojiPanelOpen(false);
    else cancelEdit();
    if (HAS_HARDWARE_KEYBOARD) inputRef.current?.focus();
  });

  function submitText(): void {
    // The field keeps the focus under an incoming call, where the user cannot see what would be sent.
    if (!canSubmit || !isVisible) return;
    if (editedMessage) submitEdit();
    else {
      messaging.sendText(conversationId, text, { replyToMessageId: messaging.takeReplyTarget(conversationId) });
      field.changeText('');
    }
    setIsEmojiPanelOpen(false);
    inputRef.current?.focus();
  }

  function applyStyle(type: TextStyleName): void {
    field.applyChange(toggleStyle(field, type));
    inputRef.current?.focus();
  }

  function toggleEmojiPanel(): void {
    setIsEmojiPanelOpen(!isEmojiPanelOpen);
    if (isEmojiPanelOpen) inputRef.current?.focus();
    else Keyboard.dismiss();
  }

  function insertEmoji(emoji: string): void {
    field.applyChange(replaceSelection(field, emoji));
    if (HAS_HARDWARE_KEYBOARD) inputRef.current?.focus();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const keyEvent = event.nativeEvent as unknown as KeyboardEvent;
    if (keyEvent.defaultPrevented) return;
    const runCommand = findKeyCommand(keyEvent, {
      mentions,
      applyStyle,
      submitText,
      editLastMessage: hasInput ? undefined : editLastMessage,
      removeQuote: quotedId ? removeQuote : undefined,
    });
    if (runCommand) event.preventDefault();
    runCommand?.();
  }

  const quote = quotedId !== undefined && (
    <ComposerQuote
      conversationId={conversationId}
      messageId={quotedId}
      editedMessage={editedMessage}
      onCancel={removeQuote}
    />
  );
  if (isRecorderOpen) {
    return (
      <PlainView>
        {quote}
        <PlainView style={styles.recorder}>
          <RecordingBar conversationId={conversationId} onOpenChange={setIsRecorderOpen} />
        </PlainView>
      </PlainView>
    );
  }
  return (
    <PlainView style={isHidden ? styles.hidden : styles.composer}>
      {selection.start < selection.end && <FormatBar onSelect={applyStyle} />}
      {mentions.members.length > 0 && (
        <MentionSuggestions
          {...mentions}
          onSelect={(member) => {
            mentions.insertMention(member);
            inputRef.current?.focus();
          }}
        />
      )}
      {quote}
      {validity === 'tooLong' && (
        <LongTextNotice conversationId={conversationId} text={text} isEdit={Boolean(editedMessage)} />
      )}
      <PlainView style={styles.counter}>
        <LengthCounter text={text} limit={MESSAGE_BODY_LIMIT} />
      </PlainView>
      <PlainView style={[styles.row, { minHeight: minRowHeight }]}>
        <AttachmentButton conversationId={conversationId} />
        <InputBox
          ref={inputRef}
          {...(HAS_HARDWARE_KEYBOARD && MAIN_FIELD_PROPS)}
          multiline
          label={t('chats.messageLabel')}
          placeholder={t('chats.messageLabel')}
          value={text}
          onChangeText={field.changeText}
          onSelectionChange={({ nativeEvent }) => field.changeSelection(nativeEvent.selection)}
          onKeyPress={HAS_HARDWARE_KEYBOARD ? handleKeyPress : undefined}
          // The on-screen keyboard takes the panel's position.
          onFocus={HAS_HARDWARE_KEYBOARD ? undefined : () => setIsEmojiPanelOpen(false)}
          trailing={
            <IconButton
              icon={isEmojiPanelOpen ? 'happy' : 'happy-outline'}
              label={t('messages.emoji.title')}
              aria-expanded={isEmojiPanelOpen}
              onPress={toggleEmojiPanel}
              style={styles.emojiButton}
            />
          }
          boxStyle={styles.box}
          style={[styles.input, { lineHeight, maxHeight: lineHeight * maxLineCount + 2 * VERTICAL_PADDING }]}
        />
        {!hasInput && <CameraButton conversationId={conversationId} />}
        <IconButton
          {...(hasInput && KEEP_FOCUS_PROPS)}
          suppressesDoubleTap={hasInput}
          variant="primary"
          icon={editedMessage ? 'checkmark' : hasInput ? 'send' : 'mic'}
          label={t(editedMessage ? 'common.save' : hasInput ? 'chats.send' : 'messages.voice.record')}
          disabled={hasInput && !canSubmit}
          onPress={hasInput ? submitText : () => setIsRecorderOpen(true)}
        />
      </PlainView>
      {isEmojiPanelOpen && <EmojiPanel onSelect={insertEmoji} onClose={() => setIsEmojiPanelOpen(false)} />}
    </PlainView>
  );
}

// Without a comparison function, React 19.2 never updates the effect events of a memoized component.
export const MessageComposer = memo(Composer, shallow);

const styles = StyleSheet.create({
  // In a short window, the notice, the suggestions, the emoji panel and the field shrink, the last to one line.
  composer: { flexShrink: 1 },
  hidden: { display: 'none' },
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 6, padding: ROW_PADDING },
  recorder: { minHeight: 62, justifyContent: 'center', padding: 8 },
  counter: { paddingHorizontal: 16 },
  box: { flex: 1, alignSelf: 'stretch', alignItems: 'stretch', borderRadius: CORNER_RADIUS.card },
  emojiButton: { alignSelf: 'flex-end' },
  input: {
    paddingTop: VERTICAL_PADDING,
    paddingRight: 0,
    paddingBottom: VERTICAL_PADDING,
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
});
