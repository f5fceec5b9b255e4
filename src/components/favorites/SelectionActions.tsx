// Replaces the search field while favorites are being selected.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Favorite } from '../../domain/favorite/favorite';
import { useDeleteConfirmation } from '../../hooks/useFavorites';
import { useOverlays } from '../../hooks/useOverlays';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { useFavoriteActions } from './useFavoriteActions';

interface SelectionActionsProps {
  items: Favorite[];
  onSelectAll(): void;
  onClose(): void;
}

export function SelectionActions({ items, onSelectAll, onClose }: SelectionActionsProps): ReactNode {
  const { t } = useAppTranslation();
  const { runWithErrorToast } = useOverlays();
  const requestDeletion = useDeleteConfirmation();
  const { icon, label, onSelect: togglePins } = useFavoriteActions().getPinItem(items);
  const isEmpty = items.length === 0;
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('common.cancel')} onPress={onClose} />
      <ThemedText maxFontSizeMultiplier={MAX_FONT_SCALE.bar} role="status" variant="strong" style={styles.count}>
        {t('common.selectedCount', { total: items.length })}
      </ThemedText>
      <IconButton icon="checkmark-done" label={t('favorites.selectAll')} onPress={onSelectAll} />
      <IconButton
        icon={icon}
        label={label}
        disabled={isEmpty}
        onPress={() => runWithErrorToast(togglePins).then(onClose)}
      />
      <IconButton
        icon="trash-outline"
        tone="destructive"
        label={t('common.delete')}
        disabled={isEmpty}
        onPress={() => requestDeletion(items, onClose)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, marginBottom: 8 },
  count: { flex: 1 },
});
