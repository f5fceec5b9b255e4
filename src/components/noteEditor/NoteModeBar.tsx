// The Edit and Preview tabs, with Undo and Redo.
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, MAX_FONT_SCALE } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { KEEP_FOCUS_PROPS } from '../common/screenFocus';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { getToggleProps } from '../common/toggleProps';
import { useIsNarrowWindow } from '../common/useTextScale';
import type { EditorStatus } from './editorProtocol';

/** In a narrower window, the longest labels need the width of the icons. */
const MIN_ICON_WINDOW_WIDTH = 375;
const MODE_ICONS = { edit: 'create-outline', preview: 'eye-outline' } as const;
export type NoteMode = keyof typeof MODE_ICONS;

interface NoteModeBarProps {
  status: EditorStatus;
  selectedMode: NoteMode;
  previewTabRef: Ref<View>;
  onSelectMode(mode: NoteMode): void;
  onCommand(command: 'undo' | 'redo'): void;
}

export function NoteModeBar({
  status,
  selectedMode,
  previewTabRef,
  onSelectMode,
  onCommand,
}: NoteModeBarProps): ReactNode {
  const { t } = useAppTranslation();
  const palette = usePalette();
  const hasIcons = !useIsNarrowWindow(MIN_ICON_WINDOW_WIDTH);
  const isAvailable = { undo: status.canUndo, redo: status.canRedo };
  return (
    <View style={[styles.bar, { borderBottomColor: palette.divider }]}>
      <View style={styles.modes}>
        {(Object.keys(MODE_ICONS) as NoteMode[]).map((mode) => {
          const isSelected = mode === selectedMode;
          const tone = isSelected ? 'accent' : 'secondary';
          return (
            <PressableSurface
              key={mode}
              ref={mode === 'preview' ? previewTabRef : undefined}
              {...getToggleProps(isSelected)}
              aria-label={t(`favorites.modes.${mode}`)}
              onPress={() => onSelectMode(mode)}
              style={[styles.mode, isSelected && { borderBottomColor: palette.text.accent }]}
            >
              {hasIcons && <ThemedIcon name={MODE_ICONS[mode]} size={16} tone={tone} />}
              <ThemedText variant="label" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
                {t(`favorites.modes.${mode}`)}
              </ThemedText>
            </PressableSurface>
          );
        })}
      </View>
      {(['undo', 'redo'] as const).map((command) => (
        <IconButton
          key={command}
          {...KEEP_FOCUS_PROPS}
          icon={command === 'undo' ? 'arrow-undo-outline' : 'arrow-redo-outline'}
          iconSize={20}
          label={t(`favorites.${command}`)}
          disabled={!isAvailable[command]}
          onPress={() => onCommand(command)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8, paddingRight: 4, borderBottomWidth: 1 },
  modes: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  mode: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
});
