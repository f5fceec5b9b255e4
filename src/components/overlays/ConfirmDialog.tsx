// The confirmation dialog of an action.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS, MAX_FONT_SCALE } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import type { ConfirmationRequest } from '../../types/overlays';
import { ActionButton } from '../common/ActionButton';
import { GradientView } from '../common/GradientView';
import { IconCircle } from '../common/IconCircle';
import { ModalLayer } from '../common/ModalLayer';
import { ThemedText } from '../common/ThemedText';
import { useIsShortForText } from '../common/useTextScale';
import { Backdrop } from './Backdrop';

export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  icon,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmationRequest & { onClose(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { background, bevel, isDark } = usePalette();
  const { runWithErrorToast } = useOverlays();
  const isShortWindow = useIsShortForText();

  function confirmAction(): void {
    onClose();
    void runWithErrorToast(onConfirm);
  }

  return (
    <ModalLayer label={title} onClose={onClose}>
      <View style={[styles.layer, isShortWindow && styles.compactLayer]}>
        <Backdrop onPress={onClose} />
        <GradientView colors={background} style={[styles.dialog, isDark && bevel]}>
          <ScrollView contentContainerStyle={styles.content}>
            {!isShortWindow && <IconCircle icon={icon} size={60} isDestructive={isDestructive} />}
            <ThemedText role="heading" variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE.title} style={styles.text}>
              {title}
            </ThemedText>
            <ThemedText style={styles.text}>{body}</ThemedText>
          </ScrollView>
          <View style={styles.buttons}>
            <ActionButton variant="secondary" label={t('common.cancel')} onPress={onClose} style={styles.button} />
            <ActionButton
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={confirmAction}
              style={styles.button}
            />
          </View>
        </GradientView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  compactLayer: { padding: 8 },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: CORNER_RADIUS.dialog,
    boxShadow: BOX_SHADOW.high,
  },
  content: { alignItems: 'center', gap: 12, padding: 24, paddingBottom: 8 },
  text: { textAlign: 'center', maxWidth: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, padding: 24, paddingTop: 12 },
  button: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});
