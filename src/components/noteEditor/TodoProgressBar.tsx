// How many to-dos of the open note are done, with Uncheck all. It appears once one is.
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { BarFontScale } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { parseLines } from '../../domain/favorite/noteLines';
import type { NoteSource } from '../../domain/favorite/noteSource';
import { ActionButton } from '../common/ActionButton';
import { KEEP_FOCUS_PROPS } from '../common/screenFocus';
import { ThemedText } from '../common/ThemedText';
import { useNoteSource } from './useNoteSource';

export function TodoProgressBar({ source, onUncheckAll }: { source: NoteSource; onUncheckAll(): void }): ReactNode {
  const { t } = useAppTranslation();
  const body = useDeferredValue(
    useNoteSource(source, ({ bodyMarkdown }) => (/\[x\]/i.test(bodyMarkdown) ? bodyMarkdown : '')),
  );
  const todos = useMemo(() => parseLines(body).filter(({ kind }) => kind === 'todo'), [body]);
  const [doneCount, totalCount] = [todos.filter(({ isChecked }) => isChecked).length, todos.length];
  return useMemo(
    () =>
      doneCount > 0 && (
        <BarFontScale>
          <View style={styles.bar}>
            <ThemedText variant="detail" tone="secondary" style={styles.progress}>
              {t('favorites.todoProgress', { doneCount, totalCount })}
            </ThemedText>
            <ActionButton
              {...KEEP_FOCUS_PROPS}
              isCompact
              variant="text"
              label={t('favorites.uncheckAll')}
              onPress={onUncheckAll}
              style={styles.button}
            />
          </View>
        </BarFontScale>
      ),
    [t, doneCount, totalCount, onUncheckAll],
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: LAYOUT.formGutter,
    paddingRight: 4,
  },
  progress: { flexGrow: 1 },
  button: { maxWidth: '100%', marginLeft: 'auto' },
});
