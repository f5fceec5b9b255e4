// The notes' #tags, each of which filters the list.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CORNER_RADIUS, LAYOUT, PRIMARY_GRADIENT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedText } from '../common/ThemedText';
import { getToggleProps } from '../common/toggleProps';

interface TagFilterProps {
  tags: string[];
  selectedTag: string | undefined;
  onSelect(tag: string | undefined): void;
}

export function TagFilter({ tags, selectedTag, onSelect }: TagFilterProps): ReactNode {
  const { inputFill } = usePalette();
  if (tags.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.frame} contentContainerStyle={styles.row}>
      {tags.map((tag) => {
        const isSelected = tag === selectedTag;
        return (
          <PressableSurface
            key={tag}
            {...getToggleProps(isSelected)}
            onPress={() => onSelect(isSelected ? undefined : tag)}
            style={styles.target}
          >
            <ThemedText
              variant="help"
              tone={isSelected ? 'inverse' : 'accent'}
              style={[styles.chip, { backgroundColor: isSelected ? PRIMARY_GRADIENT[1] : inputFill }]}
            >
              {`#${tag}`}
            </ThemedText>
          </PressableSurface>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, marginTop: -6 },
  row: { gap: 6, paddingHorizontal: LAYOUT.listGutter },
  target: {
    minWidth: LAYOUT.touchTarget,
    minHeight: LAYOUT.touchTarget,
    justifyContent: 'center',
    paddingVertical: 7,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: 'transparent',
  },
  chip: { paddingHorizontal: 12, paddingVertical: 5, borderRadius: 15, overflow: 'hidden', textAlign: 'center' },
});
