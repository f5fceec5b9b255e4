// A menu at the pointer, kept inside the window.
import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOX_SHADOW, CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useIsSplitView } from '../../hooks/useIsSplitView';
import { useOverlays } from '../../hooks/useOverlays';
import type { MenuRequest } from '../../types/overlays';
import { ModalLayer } from '../common/ModalLayer';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { Backdrop } from './Backdrop';

const MENU_WIDTH = 240;
const COMPACT_ROW_MENU_WIDTH = 280;
const ITEM_HEIGHT = 46;
const FOCUS_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export function ContextMenu({ items, anchor, onClose }: MenuRequest & { onClose(): void }): ReactNode {
  const { t } = useAppTranslation();
  const palette = usePalette();
  const { runWithErrorToast } = useOverlays();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const compactCount = items.filter(({ isCompact }) => isCompact).length;
  const width = compactCount > 0 ? COMPACT_ROW_MENU_WIDTH : MENU_WIDTH;
  const [height, setHeight] = useState((items.length - Math.max(0, compactCount - 1)) * ITEM_HEIGHT);
  const [activeIndex, setActiveIndex] = useState(-1);
  const itemRefs = useRef<(View | null)[]>([]);
  const margin = LAYOUT.listGutter;
  const frame = {
    width,
    left: Math.max(margin, Math.min(anchor.x, windowSize.width - width - margin)),
    top: Math.max(insets.top + margin, Math.min(anchor.y, windowSize.height - insets.bottom - height - margin)),
    maxHeight: windowSize.height - insets.top - insets.bottom - 2 * margin,
  };
  const keyboardProps = {
    onKeyDown({ key }: KeyboardEvent) {
      if (FOCUS_STEPS[key]) itemRefs.current.at((activeIndex + FOCUS_STEPS[key]) % items.length)?.focus();
    },
  };

  return (
    <ModalLayer label={t('common.moreActions')} onClose={onClose}>
      <Backdrop forwardsRightClick isDimmed={!useIsSplitView()} onPress={onClose} />
      <View
        {...keyboardProps}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.menu, palette.bevel, frame, { backgroundColor: palette.overlay }]}
      >
        <ScrollView role="menu" contentContainerStyle={styles.items}>
          {items.map(({ label, icon, emoji, isCompact, isSelected, isDestructive, onSelect }, index) => (
            <PressableSurface
              key={label}
              ref={(view) => void (itemRefs.current[index] = view)}
              role="menuitem"
              aria-label={label}
              onFocus={() => setActiveIndex(index)}
              onHoverIn={() => setActiveIndex(index)}
              onPress={() => {
                onClose();
                void runWithErrorToast(onSelect);
              }}
              style={[
                styles.item,
                isCompact && styles.compactItem,
                isSelected && { borderWidth: 1.5, borderColor: palette.text.accent },
                index === activeIndex && { backgroundColor: palette.selectedFill },
              ]}
            >
              {emoji ? (
                <ThemedText variant="title" allowFontScaling={false}>
                  {emoji}
                </ThemedText>
              ) : (
                <ThemedIcon name={icon} tone={isDestructive ? 'destructive' : 'accent'} />
              )}
              {!isCompact && (
                <ThemedText variant="label" tone={isDestructive ? 'destructive' : 'primary'} style={styles.label}>
                  {label}
                </ThemedText>
              )}
            </PressableSurface>
          ))}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', borderRadius: CORNER_RADIUS.row, boxShadow: BOX_SHADOW.high },
  items: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', padding: 5 },
  item: {
    width: '100%',
    minHeight: ITEM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  compactItem: { width: LAYOUT.touchTarget, justifyContent: 'center', paddingHorizontal: 0 },
  label: { flex: 1 },
});
