// One favorite in the list.
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Favorite, SavedItem } from '../../domain/favorite/favorite';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeleteConfirmation, useFavorites } from '../../hooks/useFavorites';
import type { MenuItem } from '../../types/overlays';
import { formatFileName } from '../../utils/fileNames';
import { takeGraphemes } from '../../utils/text';
import { MenuTarget } from '../common/MenuTarget';
import { PressableCard } from '../common/PressableCard';
import { RowFrame } from '../common/RowList';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { NoteCardContent } from './NoteCardContent';
import { SavedItemSource } from './SavedItemSource';
import { useSendToChat } from './useSendToChat';

const EXCERPT_GRAPHEME_COUNT = 400;

function SavedItemCardContent({ item }: { item: SavedItem }): ReactNode {
  const { t } = useAppTranslation();
  function getExcerpt(): string {
    if (item.kind === 'message') return takeGraphemes(item.bodyMarkdown, EXCERPT_GRAPHEME_COUNT);
    return item.attachmentKind === 'voice' ? t('chats.kinds.voice') : formatFileName(item.attachment.fileName);
  }
  return (
    <>
      <SavedItemSource item={item} />
      <ThemedText variant="help" numberOfLines={3}>
        {getExcerpt()}
      </ThemedText>
    </>
  );
}

interface FavoriteCardProps {
  favorite: Favorite;
  isSelected: boolean;
}

export const FavoriteCard = memo(function FavoriteCard({ favorite, isSelected }: FavoriteCardProps): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { openDetail } = useAppNavigation();
  const requestDeletion = useDeleteConfirmation(favorite, isSelected);
  const isUnsynced = useFavorites(({ getSyncState }) => getSyncState(favorite.id) !== 'synced');
  const sendToChat = useSendToChat();
  const getMenuItems = (): MenuItem[] => [
    { label: t('messages.sendToChat'), icon: 'paper-plane-outline', onSelect: () => sendToChat(favorite) },
    { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onSelect: requestDeletion },
  ];
  return (
    <RowFrame>
      <MenuTarget getItems={getMenuItems} buttonStyle={styles.menuButton}>
        {(triggerProps) => (
          <PressableCard
            {...triggerProps}
            testID="favorite-row"
            isSelected={isSelected}
            onPress={() =>
              openDetail(favorite.kind === 'note' ? 'NoteEditor' : 'SavedItem', { favoriteId: favorite.id })
            }
            style={styles.card}
          >
            {favorite.kind === 'note' ? <NoteCardContent note={favorite} /> : <SavedItemCardContent item={favorite} />}
            <View style={styles.footer}>
              <ThemedText variant="caption" tone="secondary">
                {formatDate(favorite.updatedAt, 'dateTime')}
              </ThemedText>
              {isUnsynced && <ThemedIcon name="cloud-upload-outline" size={13} label={t('favorites.notSynced')} />}
            </View>
          </PressableCard>
        )}
      </MenuTarget>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 16, paddingVertical: 14 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  menuButton: { top: 10, right: 10 },
});
