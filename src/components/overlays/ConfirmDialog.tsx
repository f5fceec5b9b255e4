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

  function confirmAction(): void {
    onClose();
    void runWithErrorToast(onConfirm);
  }

  return (
    <ModalLayer label={title} onClose={onClose}>
      <View style={styles.layer}>
        <Backdrop onPress={onClose} />
        <GradientView colors={background} style={[styles.dialog, isDark && bevel]}>
          <ScrollView contentContainerStyle={styles.content}>
            <IconCircle icon={icon} size={60} isDestructive={isDestructive} />
            <ThemedText role="heading" variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE.title} style={styles.text}>
              {title}
            </ThemedText>
            <ThemedText style={styles.text}>{body}</ThemedText>
            <View style={styles.buttons}>
              <ActionButton variant="secondary" label={t('common.cancel')} onPress={onClose} style={styles.button} />
              <ActionButton
                variant={isDestructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                onPress={confirmAction}
                style={styles.button}
              />
            </View>
          </ScrollView>
        </GradientView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: CORNER_RADIUS.dialog,
    boxShadow: BOX_SHADOW.high,
  },
  content: { alignItems: 'center', gap: 12, padding: 24 },
  text: { textAlign: 'center', maxWidth: '100%' },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 8 },
  button: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});
