// The review of picked, pasted and dropped files before they are sent, with their caption.
import { partition } from 'es-toolkit/array/partition';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { useStore } from 'zustand';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { MESSAGE_BODY_LIMIT } from '../../domain/message/messageLimits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useOverlays } from '../../hooks/useOverlays';
import { getErrorText } from '../../i18n/translator';
import type { FileBatch } from '../../services/media/mediaDraft';
import type { MediaLibrary } from '../../services/media/mediaLibrary';
import type { PickerSource } from '../../types/media';
import { validateText } from '../../utils/text';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { IconButton } from '../common/IconButton';
import { InputBox } from '../common/InputBox';
import { LengthCounter } from '../common/LengthCounter';
import { ScrollColumn } from '../common/ScrollColumn';
import { ReviewFileCard } from './ReviewFileCard';
import { ReviewGallery } from './ReviewGallery';
import { canUseVideoPlayer } from './videoAvailability';

const IME_KEY_CODE = 229;

interface MediaReviewProps {
  library: MediaLibrary;
  conversationId: string;
  /** The newest pick, paste or drop. Each new one adds to the review. */
  batch: FileBatch;
  /** With a hardware keyboard, where Enter also sends. */
  focusesCaption: boolean;
  onPick(source: PickerSource): void;
  onClose(): void;
}

export function MediaReview({
  library,
  conversationId,
  batch,
  focusesCaption,
  onPick,
  onClose,
}: MediaReviewProps): ReactNode {
  const { t } = useAppTranslation();
  const { messaging, calls } = useAccountClient();
  const { showToast } = useOverlays();
  const { runAction, isPending, errorText } = useAsyncAction();
  const isVisible = useIsScreenVisible();
  const [draft] = useState(() => library.createMediaDraft(() => canUseVideoPlayer(calls.store.getState())));
  const { entries } = useStore(draft.store);
  const [caption, setCaption] = useState('');
  const sessionRef = useRef({ isOpen: true, isSending: false });
  const [pictures, otherEntries] = partition(entries, ({ file, refusal }) => file.kind !== 'file' && !refusal);
  const canSend = entries.some(({ refusal }) => !refusal) && validateText(caption, MESSAGE_BODY_LIMIT) !== 'tooLong';

  function moveCaptionToComposer(): void {
    if (caption.trim() !== '') messaging.appendToDraft(conversationId, caption);
  }
  const endReview = useEffectEvent(() => {
    sessionRef.current.isOpen = false;
    if (!sessionRef.current.isSending) moveCaptionToComposer();
    void draft.discardEntries();
  });
  useEffect(() => draft.addFiles(batch), [draft, batch]);
  useEffect(() => () => endReview(), []);
  useEffect(() => draft.store.subscribe((state) => state.entries.length === 0 && onClose()), [draft, onClose]);

  async function sendEntries(): Promise<void> {
    if (!canSend || !isVisible) return;
    sessionRef.current.isSending = true;
    const { sentCount, refusals } = await draft.sendEntries(conversationId, caption);
    if (refusals.length === 0) return;
    sessionRef.current.isSending = false;
    if (sentCount > 0) setCaption('');
    if (sessionRef.current.isOpen) return;
    if (sentCount === 0) moveCaptionToComposer();
    showToast({ title: t('media.refusalsTitle'), body: getErrorText(refusals[0]!.error, t), isError: true });
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    void runAction(sendEntries);
  }

  return (
    <>
      <ScrollColumn testID="media-review" contentContainerStyle={styles.content}>
        {otherEntries.map((entry) => (
          <ReviewFileCard key={entry.id} draft={draft} entry={entry} />
        ))}
        {pictures.length > 0 && <ReviewGallery library={library} draft={draft} entries={pictures} />}
      </ScrollColumn>
      <View style={styles.notices}>
        <ErrorText text={errorText} />
        <LengthCounter text={caption} limit={MESSAGE_BODY_LIMIT} />
      </View>
      <View style={styles.footer}>
        <IconButton
          icon="add"
          iconSize={28}
          label={t('media.addMore')}
          disabled={isPending}
          onPress={() => onPick(batch.keepsOriginals ? 'file' : 'media')}
        />
        <InputBox
          multiline
          autoFocus={focusesCaption}
          label={t('media.caption')}
          placeholder={t('media.caption')}
          value={caption}
          readOnly={isPending}
          onChangeText={setCaption}
          onKeyPress={focusesCaption ? handleKeyPress : undefined}
          boxStyle={styles.box}
          style={styles.input}
        />
        <ActionButton
          isCompact
          suppressesDoubleTap
          label={t('chats.send')}
          disabled={!canSend}
          isPending={isPending}
          onPress={() => runAction(sendEntries)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
  notices: { paddingHorizontal: LAYOUT.listGutter },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingLeft: 6,
    paddingRight: LAYOUT.listGutter,
    paddingVertical: 6,
  },
  box: { flex: 1, borderRadius: CORNER_RADIUS.card },
  input: {
    maxHeight: 110,
    lineHeight: 22,
    paddingTop: 10,
    paddingBottom: 10,
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
});
