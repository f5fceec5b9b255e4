// The shared notes of one chat.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { IconButton } from '../components/common/IconButton';
import { SharedNoteList } from '../components/sharedNotes/SharedNoteList';
import { useAppTranslation } from '../context/TranslationContext';
import { useSharedNoteCreator, useSharedNoteList, useSharedNotes } from '../hooks/useSharedNotes';
import type { ScreenProps } from '../types/routes';

export function ChatNotesScreen({ route }: ScreenProps<'ChatNotes'>): ReactNode {
  const { conversationId } = route.params;
  const { t } = useAppTranslation();
  const canWrite = useSharedNotes(({ canWriteInChat }) => canWriteInChat(conversationId));
  const createNote = useSharedNoteCreator(conversationId);
  return (
    <DetailScreenLayout
      title={t('sharedNotes.listTitle')}
      actions={
        canWrite && <IconButton variant="primary" icon="add" label={t('sharedNotes.create')} onPress={createNote} />
      }
    >
      <View style={styles.list}>
        <SharedNoteList isInChat notes={useSharedNoteList(conversationId)} />
      </View>
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, paddingTop: 12 } });
