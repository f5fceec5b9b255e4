// A bulleted, numbered or to-do item in the preview.
import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { CheckMark } from '../common/CheckMark';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedText } from '../common/ThemedText';

export function NoteListItem({ marker, children }: { marker: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.item}>
      <ThemedText tone="accent" style={styles.marker}>
        {marker}
      </ThemedText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface NoteTodoItemProps {
  label: string;
  isChecked: boolean;
  onToggle(): void;
  children: ReactNode;
}

export function NoteTodoItem({ label, isChecked, onToggle, children }: NoteTodoItemProps): ReactNode {
  const { t } = useAppTranslation();

  // react-native-web maps the space key to a press for buttons only.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onToggle();
  }

  return (
    <View style={styles.item}>
      <PressableSurface
        role="checkbox"
        aria-checked={isChecked}
        aria-label={label || t('favorites.formats.todo')}
        onPress={onToggle}
        {...Platform.select<object>({ web: { onKeyDown: handleKeyDown } })}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isChecked} />
      </PressableSurface>
      <View style={[styles.content, styles.todoContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start' },
  marker: { minWidth: 24, marginRight: 10, paddingVertical: 2, textAlign: 'center' },
  content: { flex: 1, paddingVertical: 2 },
  todoContent: { paddingTop: 10 },
  checkbox: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    marginLeft: -10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.small,
  },
});
