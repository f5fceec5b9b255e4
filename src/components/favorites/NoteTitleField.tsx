// The title of the open note.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FONT_STYLES, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { NOTE_TITLE_LIMIT } from '../../domain/favorite/favoriteLimits';
import { useOverlays } from '../../hooks/useOverlays';
import type { NoteDraft } from '../../services/favorites/noteDraft';
import { LengthCounter } from '../common/LengthCounter';
import { NoteTextInput } from './NoteTextInput';

export function NoteTitleField({ draft, onSubmit }: { draft: NoteDraft; onSubmit(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { runWithErrorToast } = useOverlays();
  const title = useStore(draft, ({ content }) => content.title);
  return (
    <View style={[styles.row, { borderBottomColor: usePalette().divider }]}>
      <NoteTextInput
        aria-label={t('favorites.titleLabel')}
        placeholder={t('favorites.titleLabel')}
        enterKeyHint="next"
        submitBehavior="submit"
        value={title}
        onChangeText={(text) => runWithErrorToast(() => draft.changeContent({ title: text }, 'title'))}
        onSubmitEditing={onSubmit}
        style={[styles.input, title ? FONT_STYLES.bold : FONT_STYLES.regular]}
      />
      <LengthCounter text={title} limit={NOTE_TITLE_LIMIT} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: LAYOUT.formGutter, borderBottomWidth: 1 },
  input: { flex: 1, minWidth: 0, paddingRight: 8, fontSize: 22 },
});
