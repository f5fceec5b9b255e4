// The formatting and attachment buttons and Delete, below the note.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type TextStyle } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useIsSplitView } from '../../hooks/useIsSplitView';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { KEEP_FOCUS_PROPS } from '../common/screenFocus';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { getToggleProps } from '../common/toggleProps';
import type { NoteFormat } from './editorProtocol';

function TextGlyph({ text, style }: { text: string; style?: TextStyle }): ReactNode {
  return (
    <ThemedText aria-hidden allowFontScaling={false} variant="header" tone="secondary" style={style}>
      {text}
    </ThemedText>
  );
}

type Tool = NoteFormat | 'image' | 'file';

/** A phone shows the first seven, and scrolls to the others. */
const TOOL_GLYPHS: Record<Tool, ReactNode> = {
  bold: <TextGlyph text="B" />,
  heading: <TextGlyph text="H" />,
  bulletList: <ThemedIcon name="list" size={22} />,
  numberedList: <TextGlyph text="1." />,
  todo: <ThemedIcon name="checkbox-outline" size={22} />,
  image: <ThemedIcon name="image-outline" size={22} />,
  file: <ThemedIcon name="attach" size={24} />,
  rule: <ThemedIcon name="remove" size={26} />,
  outdent: <ThemedIcon name="arrow-back" size={20} />,
  indent: <ThemedIcon name="arrow-forward" size={20} />,
  italic: <TextGlyph text="I" style={{ fontStyle: 'italic' }} />,
  strikethrough: <TextGlyph text="S" style={{ textDecorationLine: 'line-through' }} />,
  quote: <TextGlyph text="“ ”" />,
  code: <ThemedIcon name="code-slash" size={20} />,
};
const STATELESS_TOOLS: Tool[] = ['image', 'file', 'rule', 'outdent', 'indent'];

interface NoteToolbarProps {
  canFormat: boolean;
  activeFormats: Tool[];
  onFormat(format: NoteFormat): void;
  onAttach(source: 'image' | 'file'): void;
  onDelete?(): void;
}

export function NoteToolbar({ canFormat, activeFormats, onFormat, onAttach, onDelete }: NoteToolbarProps): ReactNode {
  const { t } = useAppTranslation();
  const { divider } = usePalette();
  // A mouse cannot scroll horizontally, and a wide window has space for a second row.
  const wrapsTools = useIsSplitView();
  return (
    <View role="toolbar" aria-label={t('messages.formatting')} style={[styles.bar, { borderTopColor: divider }]}>
      <ScrollView
        horizontal={!wrapsTools}
        scrollEnabled={canFormat}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={wrapsTools && styles.wrappedTools}
      >
        {(Object.keys(TOOL_GLYPHS) as Tool[]).map((tool) => (
          <PressableSurface
            key={tool}
            {...KEEP_FOCUS_PROPS}
            {...(!STATELESS_TOOLS.includes(tool) && getToggleProps(activeFormats.includes(tool)))}
            aria-label={t(`favorites.formats.${tool}`)}
            disabled={!canFormat}
            onPress={() => (tool === 'image' || tool === 'file' ? onAttach(tool) : onFormat(tool))}
            style={[styles.button, canFormat && activeFormats.includes(tool) && { backgroundColor: divider }]}
          >
            {TOOL_GLYPHS[tool]}
          </PressableSurface>
        ))}
      </ScrollView>
      {onDelete && (
        <>
          <View style={[styles.separator, { backgroundColor: divider }]} />
          <IconButton icon="trash-outline" tone="destructive" label={t('common.delete')} onPress={onDelete} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 4, borderTopWidth: 1 },
  wrappedTools: { flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    borderRadius: CORNER_RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  separator: { width: 1, height: 24, marginHorizontal: 3 },
});
