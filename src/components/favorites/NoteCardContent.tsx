// A note on its card: title, formatted excerpt and to-do progress.
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Note } from '../../domain/favorite/favorite';
import type { TodoItem } from '../../domain/favorite/noteMarkdown';
import { summarizeNote, type ExcerptLine } from '../../domain/favorite/noteSummary';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { EMPHASIS_STYLES } from './noteRenderer';

function ExcerptRow({ marker, segments }: ExcerptLine): ReactNode {
  return (
    <View style={styles.row}>
      {typeof marker === 'object' && (
        <ThemedIcon name={marker.isChecked ? 'checkbox' : 'square-outline'} size={15} tone="accent" />
      )}
      <ThemedText variant="help" numberOfLines={1} style={styles.text}>
        {typeof marker === 'string' && `${marker} `}
        {segments.map(({ text, isBold, isItalic, isStruck }, index) => (
          <Text
            key={index}
            style={[isBold && EMPHASIS_STYLES.strong, isItalic && EMPHASIS_STYLES.em, isStruck && EMPHASIS_STYLES.s]}
          >
            {text}
          </Text>
        ))}
      </ThemedText>
    </View>
  );
}

function TodoProgress({ todos }: { todos: TodoItem[] }): ReactNode {
  const { t } = useAppTranslation();
  const palette = usePalette();
  const doneCount = todos.filter(({ isChecked }) => isChecked).length;
  return (
    <View style={[styles.row, styles.progress]}>
      <View style={[styles.track, { backgroundColor: palette.divider }]}>
        <View style={{ width: `${(100 * doneCount) / todos.length}%`, backgroundColor: palette.text.accent }} />
      </View>
      <ThemedText variant="captionStrong" tone="accent">
        {t('favorites.todoProgress', { doneCount, totalCount: todos.length })}
      </ThemedText>
    </View>
  );
}

export function NoteCardContent({ note }: { note: Note }): ReactNode {
  const { t } = useAppTranslation();
  const { bodyMarkdown } = note;
  const { lines, todos } = useMemo(() => summarizeNote(bodyMarkdown), [bodyMarkdown]);
  const title = note.title.trim() || t('favorites.untitled');
  return (
    <View>
      {(note.title.trim() !== '' || note.isConflictedCopy || lines.length === 0) && (
        <ThemedText variant="strong" numberOfLines={note.isConflictedCopy ? undefined : 2} style={styles.title}>
          {note.isConflictedCopy ? t('favorites.conflictedTitle', { title }) : title}
        </ThemedText>
      )}
      {lines.map((line, index) => (
        <ExcerptRow key={index} {...line} />
      ))}
      {todos.length > 0 && <TodoProgress todos={todos} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
  progress: { gap: 10, marginTop: 6 },
  track: { flex: 1, height: 4, flexDirection: 'row', borderRadius: 2, overflow: 'hidden' },
});
