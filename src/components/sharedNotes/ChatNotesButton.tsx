// The header button that leads to a chat's shared notes. It appears with the first one.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSharedNoteList } from '../../hooks/useSharedNotes';
import { IconButton } from '../common/IconButton';
import { ChangeDot } from './ChangeDot';

export function ChatNotesButton({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { pushDetail } = useAppNavigation();
  const notes = useSharedNoteList(conversationId).filter(({ deletedAt }) => deletedAt === null);
  return (
    notes.length > 0 && (
      <View>
        <IconButton
          icon="document-text-outline"
          label={t('sharedNotes.listTitle')}
          onPress={() => pushDetail('ChatNotes', { conversationId })}
        />
        {notes.some(({ hasUnseenChanges }) => hasUnseenChanges) && <ChangeDot style={styles.dot} />}
      </View>
    )
  );
}

const styles = StyleSheet.create({ dot: { position: 'absolute', top: 6, right: 6 } });
