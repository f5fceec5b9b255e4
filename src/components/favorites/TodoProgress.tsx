// A bar and a count of the to-dos that are done.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { ThemedText } from '../common/ThemedText';

export function TodoProgress({ todos }: { todos: { isChecked: boolean }[] }): ReactNode {
  const { t } = useAppTranslation();
  const palette = usePalette();
  const doneCount = todos.filter(({ isChecked }) => isChecked).length;
  return (
    <View style={styles.progress}>
      <View style={[styles.track, { backgroundColor: palette.divider }]}>
        <View style={{ width: `${(100 * doneCount) / todos.length}%`, backgroundColor: palette.text.accent }} />
      </View>
      <ThemedText variant="captionStrong" tone="accent">
        {t('favorites.todoProgress', { doneCount, totalCount: todos.length })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 2 },
  track: { flex: 1, height: 4, flexDirection: 'row', borderRadius: 2, overflow: 'hidden' },
});
