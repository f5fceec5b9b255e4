// A notice at the top of the window that closes by itself.
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BOX_SHADOW, CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useNavigationStore } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { ToastRequest } from '../../types/overlays';
import { IconButton } from '../common/IconButton';
import { IconCircle } from '../common/IconCircle';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedText } from '../common/ThemedText';
import { SlideIn } from './SlideIn';

const TOAST_DURATION_MS = 4_000;
const ERROR_TOAST_DURATION_MS = 8_000;

export function ToastCard({ toast, onClose }: { toast: ToastRequest; onClose(): void }): ReactNode {
  const { t } = useAppTranslation();
  const palette = usePalette();
  const { title, body, isError, icon = isError ? 'alert' : 'checkmark', onPress } = toast;
  const { top, left, right } = useSafeAreaInsets();
  const isBesideList = useStore(useNavigationStore(), (state) => state.paneCount > 1 && !state.isCallFullScreen);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.title);
    if (toast.isPending) return;
    const timer = setTimeout(onClose, toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onClose]);

  function openTarget(): void {
    onClose();
    onPress?.();
  }

  const content = (
    <>
      {toast.isPending ? (
        <ActivityIndicator aria-hidden color={palette.text.accent} style={styles.spinner} />
      ) : (
        <IconCircle icon={icon} size={40} isDestructive={isError} />
      )}
      <View style={styles.text}>
        <ThemedText variant="label">{title}</ThemedText>
        {body !== undefined && (
          <ThemedText variant="detail" tone="secondary" numberOfLines={2}>
            {body}
          </ThemedText>
        )}
      </View>
    </>
  );
  return (
    <View
      style={[
        styles.layer,
        isBesideList && styles.splitViewLayer,
        { top: top + 68, marginLeft: left, marginRight: right },
      ]}
    >
      <SlideIn
        fromEdge="top"
        role="alert"
        testID="toast"
        style={[styles.toast, palette.bevel, { backgroundColor: palette.overlay }]}
      >
        {onPress ? (
          <PressableSurface onPress={openTarget} style={styles.content}>
            {content}
          </PressableSurface>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        <IconButton icon="close" iconSize={18} tone="secondary" label={t('common.close')} onPress={onClose} />
      </SlideIn>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: LAYOUT.listGutter,
    right: LAYOUT.listGutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  splitViewLayer: { left: LAYOUT.tabRailWidth + LAYOUT.listPaneWidth + LAYOUT.listGutter },
  toast: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: CORNER_RADIUS.card,
    boxShadow: BOX_SHADOW.high,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    borderRadius: CORNER_RADIUS.dialog,
  },
  spinner: { width: 40, height: 40 },
  text: { flex: 1 },
});
