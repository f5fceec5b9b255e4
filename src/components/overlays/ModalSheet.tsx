// A bottom sheet in the phone layout, a centered dialog in the split view.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS, LAYOUT, MAX_FONT_SCALE } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsSplitView } from '../../hooks/useIsSplitView';
import type { SheetRequest } from '../../types/overlays';
import { GradientView } from '../common/GradientView';
import { IconButton } from '../common/IconButton';
import { ModalLayer } from '../common/ModalLayer';
import { ThemedText } from '../common/ThemedText';
import { Backdrop } from './Backdrop';
import { SlideIn } from './SlideIn';

export function ModalSheet({ title, renderContent, onClose }: SheetRequest & { onClose(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { background, bevel, isDark } = usePalette();
  const isCentered = useIsSplitView();
  const paddingBottom = useBottomInset() + 8;
  return (
    <ModalLayer label={title} onClose={onClose}>
      <View style={[styles.layer, isCentered && styles.centeredLayer]}>
        <Backdrop onPress={onClose} />
        <SlideIn fromEdge="bottom" style={styles.frame}>
          <GradientView
            colors={background}
            style={[styles.sheet, isDark && bevel, isCentered ? styles.dialog : styles.bottomSheet, { paddingBottom }]}
          >
            <View style={styles.header}>
              <ThemedText
                role="heading"
                variant="header"
                maxFontSizeMultiplier={MAX_FONT_SCALE.title}
                style={styles.title}
              >
                {title}
              </ThemedText>
              <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={onClose} />
            </View>
            {renderContent(onClose)}
          </GradientView>
        </SlideIn>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredLayer: { justifyContent: 'center' },
  frame: { width: '100%', maxWidth: 480, maxHeight: '88%' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS.card,
    borderTopRightRadius: CORNER_RADIUS.card,
    boxShadow: BOX_SHADOW.high,
  },
  bottomSheet: { borderBottomWidth: 0 },
  dialog: { borderRadius: CORNER_RADIUS.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: LAYOUT.formGutter,
    paddingRight: 8,
    paddingTop: 10,
  },
  title: { flex: 1 },
});
