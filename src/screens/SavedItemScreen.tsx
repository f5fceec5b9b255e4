// A saved message, image or file. It renders from its own copy, without the chat.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../components/common/ActionButton';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { GlassCard } from '../components/common/GlassCard';
import { IconButton } from '../components/common/IconButton';
import { renderLinkedText } from '../components/common/renderLinkedText';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { ThemedText } from '../components/common/ThemedText';
import { MissingFavorite } from '../components/favorites/FavoritesLoader';
import { SavedItemSource } from '../components/favorites/SavedItemSource';
import { useSendToChat } from '../components/favorites/useSendToChat';
import { SavedAttachment } from '../components/media/SavedAttachment';
import { useDateFormat } from '../context/DateFormatContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { SavedItem } from '../domain/favorite/favorite';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useChat } from '../hooks/useChat';
import { useCopyText } from '../hooks/useCopyText';
import { useDeleteConfirmation, useFavorites } from '../hooks/useFavorites';
import { useVoicePlaybackScope } from '../hooks/useVoicePlaybackScope';
import type { ScreenProps } from '../types/routes';

function SavedItemDetails({ item }: { item: SavedItem }): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { openMessage } = useAppNavigation();
  const { conversationId, sentAt } = item.source;
  const chat = useChat(conversationId);
  const copyText = useCopyText();
  const requestDeletion = useDeleteConfirmation();
  const sendToChat = useSendToChat();
  useVoicePlaybackScope();
  const text = item.kind === 'file' ? item.caption : item.bodyMarkdown;
  return (
    <DetailScreenLayout
      title={t(`favorites.savedTitles.${item.kind}`)}
      actions={
        <IconButton
          icon="trash-outline"
          tone="destructive"
          label={t('common.delete')}
          onPress={() => requestDeletion([item])}
        />
      }
    >
      <ScrollColumn>
        <GlassCard testID="saved-item" style={styles.card}>
          <SavedItemSource item={item} />
          {item.kind === 'file' && <SavedAttachment attachment={item.attachment} kind={item.attachmentKind} />}
          {text !== undefined && <ThemedText selectable>{renderLinkedText(text)}</ThemedText>}
          <ThemedText variant="caption" tone="secondary">
            {t('favorites.sentAt', { time: formatDate(sentAt, 'dateTime') })}
          </ThemedText>
        </GlassCard>
        <ActionButton icon="paper-plane-outline" label={t('messages.sendToChat')} onPress={() => sendToChat(item)} />
        {item.kind === 'message' && (
          <ActionButton
            variant="secondary"
            icon="copy-outline"
            label={t('chats.copy')}
            onPress={() => copyText(item.bodyMarkdown)}
          />
        )}
        {chat && (
          <ActionButton
            variant="secondary"
            icon="chatbubble-outline"
            label={t('favorites.openChat')}
            onPress={() => openMessage(conversationId, item.sourceMessageId)}
          />
        )}
      </ScrollColumn>
    </DetailScreenLayout>
  );
}

export function SavedItemScreen({ route }: ScreenProps<'SavedItem'>): ReactNode {
  const item = useFavorites(({ getFavorite }) => getFavorite(route.params.favoriteId));
  return item && item.kind !== 'note' ? <SavedItemDetails item={item} /> : <MissingFavorite />;
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 16 } });
