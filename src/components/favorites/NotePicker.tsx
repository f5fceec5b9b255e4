// The content of the Add to note sheet: appends to-dos to a shared note of the chat, or to a private one.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Note } from '../../domain/favorite/favorite';
import { toReadableText } from '../../domain/favorite/noteText';
import { appendMessageTodo, type MessageTodo } from '../../domain/favorite/noteTodos';
import type { SharedNoteView } from '../../domain/sharedNote/sharedNote';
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
import { HAS_HARDWARE_KEYBOARD } from '../common/screenFocus';
import { SearchField } from '../common/SearchField';
import { ThemedText } from '../common/ThemedText';

/** Captures the first line of a body, after its heading, list or to-do marker. */
const FIRST_LINE_PATTERN = /^[\s#-]*(?:\[[ xX]\] )?(.*)/;

type TargetNote = Note | SharedNoteView;

const isShared = (note: TargetNote): note is SharedNoteView => 'conversationId' in note;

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
  const { favorites, sharedNotes } = useAccountClient();
  const { showToast, runWithErrorToast } = useOverlays();
  const { pushDetail } = useAppNavigation();
  const { runAction, errorText } = useAsyncAction();
  const [query, setQuery] = useState('');
  const [notes, setNotes] = useState<TargetNote[]>();
  const { conversationId } = todos[0]!.message;
  useEffect(() => {
    void runWithErrorToast(() => Promise.all([favorites.loadFavorites(), sharedNotes.loadNotes()])).then(() =>
      setNotes([
        ...sharedNotes
          .listNotes()
          .filter((note) => note.conversationId === conversationId && note.isDownloaded && !note.isReadOnly),
        ...favorites.listFavorites().filter((favorite) => favorite.kind === 'note'),
      ]),
    );
  }, [favorites, sharedNotes, conversationId, runWithErrorToast]);
  if (!notes) return <LoadingState />;

  function getNoteTitle(note: TargetNote): string {
    const title =
      note.title.trim() || FIRST_LINE_PATTERN.exec(toReadableText(note.bodyMarkdown))![1] || t('favorites.untitled');
    return !isShared(note) && note.isConflictedCopy ? t('favorites.conflictedTitle', { title }) : title;
  }

  const attachments = todos.flatMap(({ attachment }) => attachment ?? []);
  const appendTodos = (body: string): string => todos.reduce(appendMessageTodo, body);

  /** Resolves to the id of the note. */
  async function storeTodos(target?: TargetNote): Promise<string> {
    if (!target) return favorites.createNote({ title: '', bodyMarkdown: appendTodos(''), attachments });
    if (isShared(target))
      await sharedNotes.editNote(
        target.id,
        (body) => [{ from: body.length, to: body.length, insert: appendTodos(body).slice(body.length) }],
        { attachments },
      );
    else
      await favorites.updateNote(target.id, (note) => ({
        ...note,
        bodyMarkdown: appendTodos(note.bodyMarkdown),
        attachments: [...(note.attachments ?? []), ...attachments],
      }));
    return target.id;
  }

  const submitTodo = (target?: TargetNote): Promise<void> =>
    runAction(async () => {
      const noteId = await storeTodos(target);
      onClose();
      showToast({
        title: t('messages.addedToNote'),
        icon: 'checkbox',
        onPress: () =>
          target && isShared(target)
            ? pushDetail('SharedNote', { conversationId, noteId })
            : pushDetail('NoteEditor', { favoriteId: noteId }),
      });
    });

  const foldedQuery = foldSearchText(query.trim());
  return (
    <View style={[styles.picker, notes.length > 0 && styles.pickerWithList]}>
      {errorText !== undefined && <InlineBanner isError icon="alert-circle-outline" text={errorText} />}
      {notes.length > 0 && (
        <SearchField
          autoFocus={HAS_HARDWARE_KEYBOARD}
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <NoteOption icon="add" title={t('favorites.newNote')} onPress={() => submitTodo()} />
      {notes.length > 0 && (
        <RowList
          data={notes.filter((note) => foldSearchText(getNoteTitle(note)).includes(foldedQuery))}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={<EmptyState icon="search-outline" text={t('messages.noNoteMatch', { query })} />}
          renderItem={({ item: note }) => (
            <NoteOption
              icon={isShared(note) ? 'people' : 'document-text'}
              title={getNoteTitle(note)}
              detail={isShared(note) ? t('sharedNotes.kind') : formatDate(note.updatedAt, 'dateTime')}
              onPress={() => submitTodo(note)}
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
