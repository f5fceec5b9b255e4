// One favorite in the list.
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { DeletedFavorite, Favorite } from '../../domain/favorite/favorite';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFavorites } from '../../hooks/useFavorites';
import { formatByteSize } from '../../i18n/byteSizeText';
import { translateSourceNames } from '../../i18n/savedItemText';
import { formatFileName } from '../../utils/fileNames';
import { takeGraphemes } from '../../utils/text';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { FavoriteCardFrame, type FavoriteCardFrameProps } from './FavoriteCardFrame';
import { NoteCardContent } from './NoteCardContent';
import { ATTACHMENT_ICONS } from './SavedItemSource';
import { useFavoriteActions } from './useFavoriteActions';

const EXCERPT_GRAPHEME_COUNT = 400;

export function FavoriteCardContent({ favorite: item }: { favorite: Favorite | DeletedFavorite }): ReactNode {
  const { t } = useAppTranslation();
  const { userId } = useAccountClient();
  if (item.kind === 'note') return <NoteCardContent note={item} />;
  const { senderName, chatTitle } = translateSourceNames(item.source, t);
  const sourceNames = item.source.conversationId === userId ? [] : [...new Set([senderName, chatTitle])];
  const [title, excerpt] =
    item.kind === 'message'
      ? [sourceNames.join(' · '), takeGraphemes(item.bodyMarkdown, EXCERPT_GRAPHEME_COUNT)]
      : [
          item.attachmentKind === 'voice' ? t('chats.kinds.voice') : formatFileName(item.attachment.fileName),
          [formatByteSize(item.attachment.bytes, t), ...sourceNames].join(' · '),
        ];
  return (
    <View style={styles.content}>
      <View style={styles.fill}>
        <View style={styles.title}>
          <ThemedIcon
            name={item.kind === 'file' ? ATTACHMENT_ICONS[item.attachmentKind] : 'chatbubble'}
            size={15}
            tone="accent"
          />
          <ThemedText variant="strong" numberOfLines={item.kind === 'message' ? 1 : undefined} style={styles.fill}>
            {title}
          </ThemedText>
        </View>
        <ThemedText variant="help" numberOfLines={3}>
          {excerpt}
        </ThemedText>
      </View>
      {item.kind === 'file' && (item.attachmentKind === 'image' || item.attachment.video) && (
        <AttachmentThumbnail attachment={item.attachment} />
      )}
    </View>
  );
}

interface FavoriteCardProps extends Pick<FavoriteCardFrameProps, 'isOpen' | 'isChecked'> {
  favorite: Favorite;
  onToggleChecked(id: string): void;
}

export const FavoriteCard = memo(function FavoriteCard({
  favorite,
  onToggleChecked,
  ...props
}: FavoriteCardProps): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { openDetail } = useAppNavigation();
  const { listMenuItems } = useFavoriteActions();
  const { id, kind } = favorite;
  const isUnsynced = useFavorites(({ getSyncState }) => getSyncState(id) !== 'synced');
  return (
    <FavoriteCardFrame
      {...props}
      caption={formatDate(favorite.updatedAt, 'dateTime')}
      isPinned={favorite.isPinned}
      isUnsynced={isUnsynced}
      getMenuItems={() =>
        listMenuItems(favorite, {
          label: t('favorites.select'),
          icon: 'checkmark-circle-outline',
          onSelect: () => onToggleChecked(id),
        })
      }
      onPress={() =>
        props.isChecked === undefined
          ? openDetail(kind === 'note' ? 'NoteEditor' : 'SavedItem', { favoriteId: id })
          : onToggleChecked(id)
      }
    >
      <FavoriteCardContent favorite={favorite} />
    </FavoriteCardFrame>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: 12 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  fill: { flex: 1 },
});
