// The header button that leads to a chat's shared notes. It appears with the first one.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSharedNoteList } from '../../hooks/useSharedNotes';
import { IconButton } from '../common/IconButton';
import { useIsNarrowWindow } from '../common/useTextScale';
import { ChangeDot } from './ChangeDot';

export function ChatNotesButton({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { pushDetail } = useAppNavigation();
  const notes = useSharedNoteList(conversationId).filter(({ deletedAt }) => deletedAt === null);
  const hasChanges = notes.some(({ hasUnseenChanges }) => hasUnseenChanges);
  // A narrow header needs the width for its title, and the chat's menu has the same item.
  const isShown = useIsNarrowWindow() ? hasChanges : notes.length > 0;
  return (
    isShown && (
      <View>
        <IconButton
          icon="document-text-outline"
          label={t('sharedNotes.listTitle')}
          onPress={() => pushDetail('ChatNotes', { conversationId })}
        />
        {hasChanges && <ChangeDot style={styles.dot} />}
      </View>
    )
  );
}

const styles = StyleSheet.create({ dot: { position: 'absolute', top: 6, right: 6 } });
