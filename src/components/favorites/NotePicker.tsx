// The content of the Add to note sheet: appends to-dos to a new or an existing note.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Note } from '../../domain/favorite/favorite';
import { appendMessageTodo, type MessageTodo } from '../../domain/favorite/noteTodos';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import type { IconName } from '../../types/overlays';
import { foldSearchText } from '../../utils/text';
import { EmptyState, LoadingState } from '../common/EmptyState';
import { IconCircle } from '../common/IconCircle';
import { InlineBanner } from '../common/InlineBanner';
import { PressableCard } from '../common/PressableCard';
import { RowFrame, RowList } from '../common/RowList';
import { SearchField } from '../common/SearchField';
import { ThemedText } from '../common/ThemedText';

/** Captures the first line of a body, after its heading, list or to-do marker. */
const FIRST_LINE_PATTERN = /^[\s#-]*(?:\[[ xX]\] )?(.*)/;

interface NoteOptionProps {
  icon: IconName;
  title: string;
  detail?: string;
  onPress(): void;
}

function NoteOption({ icon, title, detail, onPress }: NoteOptionProps): ReactNode {
  return (
    <RowFrame>
      <PressableCard onPress={onPress} style={styles.option}>
        <IconCircle icon={icon} size={40} />
        <View style={styles.fill}>
          <ThemedText variant="strong" numberOfLines={1}>
            {title}
          </ThemedText>
          {detail !== undefined && (
            <ThemedText variant="detail" tone="secondary">
              {detail}
            </ThemedText>
          )}
        </View>
      </PressableCard>
    </RowFrame>
  );
}

export function NotePicker({ todos, onClose }: { todos: MessageTodo[]; onClose(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { favorites } = useAccountClient();
  const { showToast, runWithErrorToast } = useOverlays();
  const { pushDetail } = useAppNavigation();
  const { runAction, errorText } = useAsyncAction();
  const [query, setQuery] = useState('');
  const [notes, setNotes] = useState<Note[]>();
  useEffect(() => {
    void runWithErrorToast(favorites.loadFavorites).then(() =>
      setNotes(favorites.listFavorites().filter((favorite) => favorite.kind === 'note')),
    );
  }, [favorites, runWithErrorToast]);
  if (!notes) return <LoadingState />;

  function getNoteTitle(note: Note): string {
    const title = note.title.trim() || FIRST_LINE_PATTERN.exec(note.bodyMarkdown)![1] || t('favorites.untitled');
    return note.isConflictedCopy ? t('favorites.conflictedTitle', { title }) : title;
  }

  const submitTodo = (noteId?: string): Promise<void> =>
    runAction(async () => {
      if (noteId)
        await favorites.updateNote(noteId, (note) => ({
          ...note,
          bodyMarkdown: todos.reduce(appendMessageTodo, note.bodyMarkdown),
        }));
      const favoriteId =
        noteId ?? (await favorites.createNote({ title: '', bodyMarkdown: todos.reduce(appendMessageTodo, '') }));
      onClose();
      showToast({
        title: t('messages.addedToNote'),
        icon: 'checkbox',
        onPress: () => pushDetail('NoteEditor', { favoriteId }),
      });
    });

  const foldedQuery = foldSearchText(query.trim());
  return (
    <View style={[styles.picker, notes.length > 0 && styles.pickerWithList]}>
      {errorText !== undefined && <InlineBanner isError icon="alert-circle-outline" text={errorText} />}
      {notes.length > 0 && <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />}
      <NoteOption icon="add" title={t('favorites.newNote')} onPress={() => submitTodo()} />
      {notes.length > 0 && (
        <RowList
          data={notes.filter((note) => foldSearchText(getNoteTitle(note)).includes(foldedQuery))}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={<EmptyState icon="search-outline" text={t('messages.noNoteMatch', { query })} />}
          renderItem={({ item: note }) => (
            <NoteOption
              icon="document-text"
              title={getNoteTitle(note)}
              detail={formatDate(note.updatedAt, 'dateTime')}
              onPress={() => submitTodo(note.id)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, paddingTop: 4 },
  pickerWithList: { height: 440 },
  option: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
