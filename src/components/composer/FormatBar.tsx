// The styles that the selected text can take. It floats above the composer, so a selection moves no message.
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { BOX_SHADOW, CODE_FONT_FAMILY, CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { TextStyleName } from '../../domain/message/message';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedText } from '../common/ThemedText';

const BUTTONS: { type: TextStyleName; glyph: string; style?: TextStyle }[] = [
  { type: 'bold', glyph: 'B' },
  { type: 'italic', glyph: 'I', style: { fontFamily: CODE_FONT_FAMILY, fontStyle: 'italic' } },
  { type: 'strikethrough', glyph: 'S', style: { textDecorationLine: 'line-through' } },
  { type: 'code', glyph: '<>', style: { fontFamily: CODE_FONT_FAMILY } },
  { type: 'codeBlock', glyph: '{}', style: { fontFamily: CODE_FONT_FAMILY } },
];

export function FormatBar({ onSelect }: { onSelect(type: TextStyleName): void }): ReactNode {
  const { t } = useAppTranslation();
  const { bevel, overlay } = usePalette();
  return (
    <View
      role="toolbar"
      aria-label={t('messages.formatting')}
      style={[styles.bar, bevel, { backgroundColor: overlay }]}
    >
      {BUTTONS.map(({ type, glyph, style }) => (
        <PressableSurface
          key={type}
          aria-label={t(`messages.styles.${type}`)}
          onPress={() => onSelect(type)}
          style={styles.button}
        >
          <ThemedText variant="header" tone="accent" allowFontScaling={false} selectable={false} style={style}>
            {glyph}
          </ThemedText>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone shows its own Cut and Copy menu directly above the selection.
  bar: {
    position: 'absolute',
    bottom: '100%',
    left: 58,
    marginBottom: Platform.OS === 'web' ? 0 : LAYOUT.touchTarget,
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS.control,
    boxShadow: BOX_SHADOW.low,
  },
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.control,
  },
});
