// A list of shared notes, followed by the deleted ones that the user can restore.
import { partition } from 'es-toolkit/array/partition';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { SharedNoteView } from '../../domain/sharedNote/sharedNote';
import { useAppNavigation, useOpenDetail } from '../../hooks/useAppNavigation';
import { useChat } from '../../hooks/useChat';
import { useSharedNotes } from '../../hooks/useSharedNotes';
import { getChatTitle } from '../../i18n/profileText';
import { EmptyState } from '../common/EmptyState';
import { RowFrame, RowList } from '../common/RowList';
import { SectionLabel } from '../common/SectionLabel';
import { FavoriteCardFrame } from '../favorites/FavoriteCardFrame';
import { NoteCardContent } from '../favorites/NoteCardContent';
import { ChangeDot } from './ChangeDot';
import { useSharedNoteMenuItems } from './useSharedNoteMenuItems';

interface SharedNoteRowProps {
  note: SharedNoteView;
  isInChat?: boolean;
  isOpen: boolean;
}

const SharedNoteRow = memo(function SharedNoteRow({ note, isInChat, isOpen }: SharedNoteRowProps): ReactNode {
  const { id: noteId, conversationId } = note;
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { openDetail, pushDetail } = useAppNavigation();
  const getMenuItems = useSharedNoteMenuItems();
  const chat = useChat(conversationId);
  const time = formatDate(note.updatedAt, 'dateTime');
  return (
    <FavoriteCardFrame
      caption={chat && !isInChat ? `${getChatTitle(chat, t)} · ${time}` : time}
      isOpen={isOpen}
      isUnsynced={useSharedNotes(({ hasUnsentEdits }) => hasUnsentEdits(noteId))}
      getMenuItems={() => getMenuItems(note)}
      onPress={() => (isInChat ? pushDetail : openDetail)('SharedNote', { conversationId, noteId })}
    >
      <View style={styles.summary}>
        <View style={styles.fill}>
          <NoteCardContent note={note} />
        </View>
        {note.hasUnseenChanges && <ChangeDot style={styles.dot} />}
      </View>
    </FavoriteCardFrame>
  );
});

export function SharedNoteList({ notes, isInChat }: { notes: SharedNoteView[]; isInChat?: boolean }): ReactNode {
  const { t } = useAppTranslation();
  const openId = useOpenDetail()?.params?.noteId;
  const [currentNotes, deletedNotes] = partition(notes, ({ deletedAt }) => deletedAt === null);
  const restorableNotes = deletedNotes.filter(({ canDelete }) => canDelete);
  const rows = [
    ...currentNotes,
    ...(restorableNotes.length > 0 ? [t('favorites.deleted.title')] : []),
    ...restorableNotes,
  ];
  if (rows.length === 0) return <EmptyState icon="document-text-outline" text={t('sharedNotes.empty')} />;
  return (
    <RowList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <RowFrame>
            <SectionLabel text={item} />
          </RowFrame>
        ) : (
          <SharedNoteRow note={item} isInChat={isInChat} isOpen={item.id === openId} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
  dot: { marginTop: 6 },
});
