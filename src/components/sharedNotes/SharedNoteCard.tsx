// A shared note in its chat: title, progress and the first open to-dos, which can be ticked there.
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { parseLines, type NoteLine } from '../../domain/favorite/noteLines';
import { toReadableText } from '../../domain/favorite/noteText';
import { parseMarkup } from '../../domain/message/messageMarkup';
import { listTickEdits } from '../../domain/sharedNote/cardTodos';
import type { SharedNoteView } from '../../domain/sharedNote/sharedNote';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlays } from '../../hooks/useOverlays';
import { useSharedNote } from '../../hooks/useSharedNotes';
import { takeGraphemes } from '../../utils/text';
import { CheckMark } from '../common/CheckMark';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import type { BubbleContentProps } from '../conversation/bubbleContentProps';
import { TodoProgress } from '../favorites/TodoProgress';
import { ChangeDot } from './ChangeDot';

const SHOWN_TODO_COUNT = 4;
const SHOWN_LINE_COUNT = 3;
const MAX_LINE_GRAPHEME_COUNT = 200;

/** Uses the chat's markup parser, so that a card does not load the editor's. */
const getPlainText = ({ content }: NoteLine): string =>
  takeGraphemes(parseMarkup(toReadableText(content)).body, MAX_LINE_GRAPHEME_COUNT).trim();

type CardProps = BubbleContentProps<{ kind: 'sharedNote' }>;

function CardTodos(props: Pick<CardProps, 'onLongPress'> & { note: SharedNoteView; todos: NoteLine[] }): ReactNode {
  const { note, todos, onLongPress } = props;
  const { t } = useAppTranslation();
  const { sharedNotes } = useAccountClient();
  const { runWithErrorToast } = useOverlays();
  // A to-do that was ticked here stays, so that the next one does not move under the pointer.
  const [retainedContents, setRetainedContents] = useState<string[]>([]);
  const listedTodos = todos.filter(
    ({ isChecked, content }) => content.trim() && (!isChecked || retainedContents.includes(content)),
  );
  const remainingCount = listedTodos.slice(SHOWN_TODO_COUNT).filter(({ isChecked }) => !isChecked).length;

  function toggleTodo(todo: NoteLine): void {
    setRetainedContents([...retainedContents, todo.content]);
    void runWithErrorToast(() => sharedNotes.editNote(note.id, (body) => listTickEdits(body, todo)));
  }

  return (
    <>
      {listedTodos.slice(0, SHOWN_TODO_COUNT).map((todo) => {
        const label = getPlainText(todo) || t('favorites.formats.todo');
        return (
          <PressableSurface
            key={todo.index}
            role="checkbox"
            aria-checked={todo.isChecked}
            aria-label={label}
            disabled={note.isReadOnly}
            onPress={() => toggleTodo(todo)}
            onLongPress={onLongPress}
            style={styles.todo}
          >
            <CheckMark isChecked={todo.isChecked} />
            <ThemedText
              numberOfLines={2}
              tone={todo.isChecked ? 'secondary' : 'primary'}
              style={[styles.fill, todo.isChecked && styles.done]}
            >
              {label}
            </ThemedText>
          </PressableSurface>
        );
      })}
      {remainingCount > 0 && (
        <ThemedText variant="detail" tone="secondary" style={styles.remainingCount}>
          {t('sharedNotes.moreTodos', { count: remainingCount })}
        </ThemedText>
      )}
    </>
  );
}

export function SharedNoteCard({ message, onLongPress }: CardProps): ReactNode {
  const { t } = useAppTranslation();
  const { overlay } = usePalette();
  const { pushDetail } = useAppNavigation();
  const { id: noteId, conversationId } = message;
  const note = useSharedNote(noteId);
  const readableNote = note?.isDownloaded && note.deletedAt === null ? note : undefined;
  const body = readableNote?.bodyMarkdown ?? '';
  const lines = useMemo(() => parseLines(body), [body]);
  const todos = lines.filter(({ kind }) => kind === 'todo');
  const textLines = lines.filter(({ kind, content }) => kind !== 'rule' && kind !== 'fence' && content.trim() !== '');
  const excerptLines = todos.length > 0 ? [] : textLines.slice(0, SHOWN_LINE_COUNT);

  return (
    <View testID="shared-note-card" style={[styles.card, { backgroundColor: overlay }]}>
      <PressableSurface
        onPress={() => pushDetail('SharedNote', { conversationId, noteId })}
        onLongPress={onLongPress}
        style={styles.summary}
      >
        <View style={styles.kind}>
          <ThemedIcon name="document-text" size={15} tone="accent" />
          <ThemedText variant="captionStrong" tone="accent" style={styles.fill}>
            {t('sharedNotes.kind')}
          </ThemedText>
          {readableNote?.hasUnseenChanges && <ChangeDot />}
          <ThemedIcon name="chevron-forward" size={15} />
        </View>
        <ThemedText variant="strong" numberOfLines={2}>
          {(readableNote?.title ?? message.body).trim() || t('favorites.untitled')}
        </ThemedText>
        {excerptLines.map((line) => (
          <ThemedText key={line.index} variant="help" numberOfLines={1}>
            {line.label && `${line.label} `}
            {getPlainText(line)}
          </ThemedText>
        ))}
        {todos.length > 0 && <TodoProgress todos={todos} />}
        {Boolean(note?.deletedAt) && (
          <ThemedText variant="detail" tone="secondary">
            {t('sharedNotes.deleted')}
          </ThemedText>
        )}
      </PressableSurface>
      {readableNote && <CardTodos key={noteId} note={readableNote} todos={todos} onLongPress={onLongPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS.control, overflow: 'hidden' },
  summary: { gap: 4, paddingHorizontal: 12, paddingVertical: 10 },
  kind: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  done: { textDecorationLine: 'line-through' },
  fill: { flex: 1 },
  todo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  remainingCount: { paddingHorizontal: 12, paddingBottom: 10 },
});
