// A menu at the pointer, kept inside the window.
import { Fragment, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useIsSplitView } from '../../hooks/useIsSplitView';
import { useOverlays } from '../../hooks/useOverlays';
import type { MenuItem, MenuRequest } from '../../types/overlays';
import { ModalLayer } from '../common/ModalLayer';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { Backdrop } from './Backdrop';
import { MENU_ITEM_HEIGHT, useMenuFrame } from './useMenuFrame';

/** The compact items are one row, which the up and down keys enter at its start. */
function findNextIndex(key: string, index: number, items: MenuItem[]): number | undefined {
  const compactCount = items.filter(({ isCompact }) => isCompact).length;
  const isInCompactRow = items[index]?.isCompact;
  return {
    ArrowDown: isInCompactRow ? compactCount : index + 1,
    ArrowUp: isInCompactRow ? -1 : items[index - 1]?.isCompact ? 0 : index - 1,
    ArrowRight: index + 1,
    ArrowLeft: index - 1,
    Home: 0,
    End: -1,
  }[key];
}

export function ContextMenu({ onClose, ...request }: MenuRequest & { onClose(): void }): ReactNode {
  const { items } = request;
  const { t } = useAppTranslation();
  const palette = usePalette();
  const { runWithErrorToast } = useOverlays();
  const { frame, subject, hasTwoColumns, onContentSizeChange } = useMenuFrame(request);
  const [activeIndex, setActiveIndex] = useState(-1);
  const itemRefs = useRef<(View | null)[]>([]);
  const dividerIndex = hasTwoColumns ? -1 : items.findIndex(({ isDestructive }) => isDestructive);
  const keyboardProps = {
    onKeyDown(event: KeyboardEvent) {
      const nextIndex = findNextIndex(event.key, activeIndex, items);
      if (nextIndex === undefined || event.altKey) return;
      event.preventDefault();
      itemRefs.current.at(nextIndex % items.length)?.focus();
    },
  };

  return (
    <ModalLayer label={t('common.moreActions')} onClose={onClose}>
      <Backdrop forwardsRightClick isDimmed={!useIsSplitView()} clearBand={subject} onPress={onClose} />
      <View {...keyboardProps} style={[styles.menu, palette.bevel, frame, { backgroundColor: palette.overlay }]}>
        <ScrollView role="menu" contentContainerStyle={styles.items} onContentSizeChange={onContentSizeChange}>
          {items.map(({ label, icon, emoji, isCompact, isSelected, isDestructive, onSelect }, index) => (
            <Fragment key={label}>
              {index === dividerIndex && index > 0 && (
                <View role="separator" style={[styles.divider, { backgroundColor: palette.divider }]} />
              )}
              <PressableSurface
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
                  hasTwoColumns && styles.halfItem,
                  isCompact && [
                    styles.compactItem,
                    { width: `${99.9 / items.filter((item) => item.isCompact).length}%` },
                  ],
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
            </Fragment>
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
    minHeight: MENU_ITEM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  // It adds no height, so the menu's estimated frame stays exact.
  divider: { width: '100%', height: 1, marginTop: -1 },
  halfItem: { width: '50%', gap: 8, paddingHorizontal: 8 },
  compactItem: { justifyContent: 'center', paddingHorizontal: 0 },
  label: { flex: 1 },
});
