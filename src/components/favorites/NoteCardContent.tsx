// A note on its card: title, formatted excerpt, to-do progress and first image.
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import type { NoteContent } from '../../domain/favorite/favorite';
import { listReferencedAttachments } from '../../domain/favorite/noteReferences';
import { summarizeNote, type ExcerptLine } from '../../domain/favorite/noteSummary';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { EMPHASIS_STYLES } from '../noteEditor/noteRenderer';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { TodoProgress } from './TodoProgress';

function ExcerptRow({ marker, segments }: ExcerptLine): ReactNode {
  return (
    <View style={styles.row}>
      {typeof marker === 'object' && (
        <ThemedIcon name={marker.isChecked ? 'checkbox' : 'square-outline'} size={15} tone="accent" />
      )}
      <ThemedText variant="help" numberOfLines={1} style={styles.text}>
        {typeof marker === 'string' && `${marker} `}
        {segments.map(({ text, isBold, isItalic, hasStrikethrough }, index) => (
          <Text
            key={index}
            style={[
              isBold && EMPHASIS_STYLES.strong,
              isItalic && EMPHASIS_STYLES.em,
              hasStrikethrough && EMPHASIS_STYLES.s,
            ]}
          >
            {text}
          </Text>
        ))}
      </ThemedText>
    </View>
  );
}

export function NoteCardContent({ note }: { note: NoteContent & { isConflictedCopy?: boolean } }): ReactNode {
  const { t } = useAppTranslation();
  const { bodyMarkdown } = note;
  const { lines, todos } = useMemo(() => summarizeNote(bodyMarkdown), [bodyMarkdown]);
  const title = note.title.trim() || t('favorites.untitled');
  const image = listReferencedAttachments(note).find(({ width }) => width);
  return (
    <View style={styles.content}>
      <View style={styles.text}>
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
      {image && <AttachmentThumbnail attachment={image} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: 12 },
  title: { marginBottom: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
