// The whole content of an earlier version or a deleted item, above Restore.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import type { NoteContent } from '../../domain/favorite/favorite';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { ThemedText } from '../common/ThemedText';
import { NotePreview } from '../noteEditor/NotePreview';

interface RestorableItemSheetProps {
  note?: NoteContent;
  /** Shown if there is no `note`. */
  summary?: ReactNode;
  onRestore?(): unknown;
  onErase?(): void;
  onClose(): void;
}

export function RestorableItemSheet({
  note,
  summary,
  onRestore,
  onErase,
  onClose,
}: RestorableItemSheetProps): ReactNode {
  const { t } = useAppTranslation();
  const { runAction, isPending, errorText } = useAsyncAction();
  const restoreItem = (): Promise<void> =>
    runAction(async () => {
      await onRestore?.();
      onClose();
    });
  return (
    <>
      <View style={styles.section}>
        {note ? note.title !== '' && <ThemedText variant="title">{note.title}</ThemedText> : summary}
      </View>
      {note && note.bodyMarkdown.trim() !== '' && <NotePreview note={note} />}
      <View style={[styles.section, styles.actions]}>
        <ErrorText text={errorText} />
        {onRestore && (
          <ActionButton
            icon="arrow-undo-outline"
            label={t('favorites.restore')}
            isPending={isPending}
            onPress={restoreItem}
          />
        )}
        {onErase && (
          <ActionButton
            variant="text"
            label={t('favorites.deleted.erase')}
            onPress={() => {
              onClose();
              onErase();
            }}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: LAYOUT.formGutter },
  actions: { gap: 4, paddingVertical: 10 },
});
