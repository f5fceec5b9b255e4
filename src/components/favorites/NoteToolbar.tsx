// The formatting buttons and Delete, below the note.
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { NoteFormat } from '../../domain/favorite/noteFormatting';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

/** In a browser, pressing a button would take the focus from the text field and close an on-screen keyboard. */
export const KEEP_FOCUS_PROPS = Platform.select<object>({
  web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

function TextGlyph({ text }: { text: string }): ReactNode {
  return (
    <ThemedText aria-hidden allowFontScaling={false} variant="header" tone="secondary">
      {text}
    </ThemedText>
  );
}

const FORMAT_GLYPHS: Record<NoteFormat, ReactNode> = {
  bold: <TextGlyph text="B" />,
  heading: <TextGlyph text="H" />,
  bulletList: <ThemedIcon name="list" size={22} />,
  numberedList: <TextGlyph text="1." />,
  todo: <ThemedIcon name="checkbox-outline" size={22} />,
  rule: <ThemedIcon name="remove" size={26} />,
};

interface NoteToolbarProps {
  canFormat: boolean;
  onFormat(format: NoteFormat): void;
  onDelete(): void;
}

export function NoteToolbar({ canFormat, onFormat, onDelete }: NoteToolbarProps): ReactNode {
  const { t } = useAppTranslation();
  const { divider } = usePalette();
  return (
    <View style={[styles.bar, { borderTopColor: divider }]}>
      {(Object.keys(FORMAT_GLYPHS) as NoteFormat[]).map((format) => (
        <PressableSurface
          key={format}
          {...KEEP_FOCUS_PROPS}
          aria-label={t(`favorites.formats.${format}`)}
          disabled={!canFormat}
          onPress={() => onFormat(format)}
          style={styles.button}
        >
          {FORMAT_GLYPHS[format]}
        </PressableSurface>
      ))}
      <View style={[styles.separator, { backgroundColor: divider }]} />
      <IconButton icon="trash-outline" tone="destructive" label={t('common.delete')} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 4, borderTopWidth: 1 },
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    borderRadius: CORNER_RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  separator: { width: 1, height: 24, marginLeft: 'auto', marginRight: 3 },
});
