// Selects which kind of favorite the list shows.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT, PRIMARY_GRADIENT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { GradientView } from '../common/GradientView';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedText } from '../common/ThemedText';
import { getToggleProps } from './toggleProps';

const FAVORITE_FILTERS = ['all', 'note', 'message', 'file', 'shared'] as const;
export type FavoriteFilter = (typeof FAVORITE_FILTERS)[number];

interface FilterPillsProps {
  selectedFilter: FavoriteFilter;
  onSelect(filter: FavoriteFilter): void;
}

export function FilterPills({ selectedFilter, onSelect }: FilterPillsProps): ReactNode {
  const { t } = useAppTranslation();
  const { bevel } = usePalette();
  return (
    <View style={styles.row}>
      {FAVORITE_FILTERS.map((filter) => {
        const isSelected = filter === selectedFilter;
        return (
          <PressableSurface
            key={filter}
            {...getToggleProps(isSelected)}
            onPress={() => onSelect(filter)}
            style={styles.pill}
          >
            {isSelected ? (
              <GradientView colors={PRIMARY_GRADIENT} style={[StyleSheet.absoluteFill, styles.shape]} />
            ) : (
              <View style={[StyleSheet.absoluteFill, styles.shape, bevel]} />
            )}
            <ThemedText variant="label" tone={isSelected ? 'inverse' : 'primary'}>
              {t(filter === 'shared' ? 'sharedNotes.filter' : `favorites.filters.${filter}`)}
            </ThemedText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: LAYOUT.listGutter, paddingBottom: 8 },
  pill: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: CORNER_RADIUS.pill,
  },
  shape: { borderRadius: CORNER_RADIUS.pill },
});
