// One stored attachment on the Storage screen, with its thumbnail, chat, date and size.
import { compact } from 'es-toolkit/array/compact';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { hasAttachment, isVisualMedia } from '../../domain/media/mediaItems';
import type { StoredMedia } from '../../domain/media/storedMedia';
import { useQuotedMessage } from '../../hooks/useQuotedMessage';
import { getChatTitle } from '../../i18n/profileText';
import type { MediaLibrary } from '../../services/media/mediaLibrary';
import { formatFileName } from '../../utils/fileNames';
import { CheckMark } from '../common/CheckMark';
import { GlassCard } from '../common/GlassCard';
import { PressableCard } from '../common/PressableCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { SizeLabel } from './ChatStorageRow';
import { PicturePreview } from './PicturePreview';

const FILE_NAME_WIDTH = 36;

interface StoredFileRowProps {
  library: MediaLibrary;
  /** It has a `message`. */
  media: StoredMedia;
  isChecked: boolean;
  onToggle(): void;
}

export function StoredFileRow({ library, media, isChecked, onToggle }: StoredFileRowProps): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { selectedFill } = usePalette();
  const { chats } = useAccountClient().messaging.chatList.getState();
  const { conversationId, id, serverAt } = media.message!;
  const message = useQuotedMessage(conversationId, id);
  const item = message && hasAttachment(message) ? message : undefined;
  useEffect(() => void (item && library.findAttachment(item)), [library, item]);
  const titles = compact(media.conversationIds.map((chatId) => chats.get(chatId))).map((chat) => getChatTitle(chat, t));
  const details = compact([
    `${titles.join(t('groups.nameSeparator'))} · ${formatDate(serverAt, 'shortDate')}`,
    media.retentionReason && t(`media.storage.retention.${media.retentionReason}`),
  ]);
  const title =
    item?.kind === 'voice' ? t('chats.kinds.voice') : formatFileName(item?.attachment.fileName ?? '…', FILE_NAME_WIDTH);
  const content = (
    <>
      <View style={[styles.thumbnail, { backgroundColor: selectedFill }]}>
        {item && isVisualMedia(item) ? (
          <PicturePreview library={library} item={item} />
        ) : (
          <ThemedIcon name={item?.kind === 'voice' ? 'mic-outline' : 'document-text-outline'} size={24} tone="accent" />
        )}
      </View>
      <SizeLabel title={title} details={details} bytes={media.bytes} />
    </>
  );

  if (media.retentionReason) {
    return (
      <GlassCard accessible testID="storage-file-row" style={styles.row}>
        {content}
        <ThemedIcon name="lock-closed-outline" size={24} />
      </GlassCard>
    );
  }
  return (
    <PressableCard
      testID="storage-file-row"
      role="checkbox"
      aria-checked={isChecked}
      isSelected={isChecked}
      onPress={onToggle}
      style={styles.row}
    >
      {content}
      <CheckMark isChecked={isChecked} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8, paddingLeft: 8 },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.small,
    overflow: 'hidden',
  },
});
