// The virtualized rows of emoji, with a bar that jumps to each category.
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array/chunk';
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { applySkinTone, type EmojiCategory, type EmojiEntry } from '../../domain/emoji/emojiCatalog';
import { GRID_ROW_PROPS, RESULT_LIST_PROPS } from '../common/listKeyboard';
import { PressableSurface, type PressableSurfaceProps } from '../common/PressableSurface';
import { RowList } from '../common/RowList';
import { SectionLabel } from '../common/SectionLabel';
import { ThemedIcon } from '../common/ThemedIcon';

type SectionName = EmojiCategory | 'recent';

/** Search results have no name. */
export interface EmojiSection {
  name?: SectionName;
  entries: EmojiEntry[];
}

type GridRow = SectionName | EmojiEntry[];

/** Each row has about eight controls, so only a few rows are drawn outside the viewport. */
const DRAW_DISTANCE = LAYOUT.touchTarget;

const SECTION_ICONS = {
  recent: 'time',
  smileys: 'happy',
  people: 'hand-left',
  nature: 'paw',
  food: 'pizza',
  travel: 'car',
  activities: 'football',
  objects: 'bulb',
  symbols: 'shapes',
  flags: 'flag',
} as const;

export function EmojiButton({
  emoji,
  label,
  style,
  ...props
}: PressableSurfaceProps & { emoji: string; label: string }): ReactNode {
  return (
    <PressableSurface aria-label={label} {...props} style={[styles.button, style]}>
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </PressableSurface>
  );
}

interface EmojiGridProps {
  sections: EmojiSection[];
  columnCount: number;
  skinTone: string;
  onSelect(emoji: string): void;
}

export function EmojiGrid({ sections, columnCount, skinTone, onSelect }: EmojiGridProps): ReactNode {
  const { t } = useAppTranslation();
  const { divider, selectedFill } = usePalette();
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const rows = useMemo(
    () =>
      sections.flatMap(({ name, entries }): GridRow[] => [
        ...(name && entries.length > 0 ? [name] : []),
        ...chunk(entries, columnCount),
      ]),
    [sections, columnCount],
  );
  const listNames = (rowCount?: number): SectionName[] =>
    rows.slice(0, rowCount).filter((row) => typeof row === 'string');
  const [activeName, setActiveName] = useState(listNames()[0]);
  // `scrollToIndex` is unreliable over unmeasured rows, so each jump remounts the list.
  const [jump, setJump] = useState({ count: 0, rowIndex: 0 });

  // The composer passes a new handler for each character, which must not render every emoji again.
  const onSelectRef = useRef(onSelect);
  useLayoutEffect(() => void (onSelectRef.current = onSelect));
  const renderGridRow = useCallback<ListRenderItem<GridRow>>(
    ({ item: row }) => (
      <View {...GRID_ROW_PROPS} testID="emoji-row" style={styles.row}>
        {typeof row === 'string' ? (
          <SectionLabel text={t(`messages.emoji.categories.${row}`)} />
        ) : (
          row.map((entry, index) => {
            const emoji = applySkinTone(entry, skinTone);
            return (
              <EmojiButton
                key={index}
                emoji={emoji}
                label={entry.name}
                onPress={() => onSelectRef.current(emoji)}
                style={styles.cell}
              />
            );
          })
        )}
        {typeof row !== 'string' && row.length < columnCount && <View style={{ flex: columnCount - row.length }} />}
      </View>
    ),
    [t, skinTone, columnCount],
  );

  return (
    <>
      <RowList
        key={jump.count}
        ref={listRef}
        {...RESULT_LIST_PROPS}
        testID="emoji-grid"
        data={rows}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={jump.rowIndex || undefined}
        getItemType={(row) => typeof row}
        renderItem={renderGridRow}
        onScroll={() => setActiveName(listNames((listRef.current?.getFirstVisibleIndex() ?? 0) + 2).at(-1))}
      />
      {activeName && (
        <View style={[styles.categories, { borderTopColor: divider }]}>
          {listNames().map((name) => (
            <PressableSurface
              key={name}
              aria-label={t(`messages.emoji.categories.${name}`)}
              onPress={() => {
                setJump({ count: jump.count + 1, rowIndex: rows.indexOf(name) });
                setActiveName(name);
              }}
              style={[styles.button, styles.cell, name === activeName && { backgroundColor: selectedFill }]}
            >
              <ThemedIcon
                name={name === activeName ? SECTION_ICONS[name] : `${SECTION_ICONS[name]}-outline`}
                tone="accent"
              />
            </PressableSurface>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 6 },
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.small,
  },
  cell: { flex: 1 },
  // Android applies the alpha of the text color to emoji.
  emoji: { fontSize: 26, color: 'black', userSelect: 'none' },
  categories: { flexDirection: 'row', borderTopWidth: 1 },
});
