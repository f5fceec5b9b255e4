// The sender of a saved item, and its chat unless that has the sender's name.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import type { SavedItem } from '../../domain/favorite/favorite';
import { translateSourceNames } from '../../i18n/savedItemText';
import { IconCircle } from '../common/IconCircle';
import { ThemedText } from '../common/ThemedText';

export const ATTACHMENT_ICONS = { image: 'image', file: 'document', voice: 'mic' } as const;

export function SavedItemSource({ item }: { item: SavedItem }): ReactNode {
  const { t } = useAppTranslation();
  const { senderName, chatTitle } = translateSourceNames(item.source, t);
  return (
    <View style={styles.row}>
      <IconCircle icon={item.kind === 'file' ? ATTACHMENT_ICONS[item.attachmentKind] : 'chatbubble'} size={36} />
      <View style={styles.names}>
        <ThemedText variant="strong" numberOfLines={1}>
          {senderName}
        </ThemedText>
        {chatTitle !== senderName && (
          <ThemedText variant="detail" tone="secondary" numberOfLines={1}>
            {t('favorites.sourceChat', { title: chatTitle })}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 10 }, names: { flex: 1 } });
