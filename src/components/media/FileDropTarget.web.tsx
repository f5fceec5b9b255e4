// Receives files that are pasted or dropped anywhere in the window while its pane is visible.
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { CORNER_RADIUS, SCRIM_COLOR } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useIsPaneVisible } from '../common/Pane';
import { ThemedText } from '../common/ThemedText';
import type { FileDropTargetProps } from './mediaProps';

export function FileDropTarget({ onFiles }: FileDropTargetProps): ReactNode {
  const { t } = useAppTranslation();
  const { overlay } = usePalette();
  const isVisible = useIsPaneVisible();
  const [isDragging, setIsDragging] = useState(false);

  const handleEvent = useEffectEvent((event: DragEvent | ClipboardEvent) => {
    const { types, files } = ('dataTransfer' in event ? event.dataTransfer : event.clipboardData) ?? new DataTransfer();
    // Office applications put a picture of copied text beside the text itself.
    const isRichText = event.type === 'paste' && types.includes('text/plain') && types.includes('text/html');
    if (!types.includes('Files') || isRichText) return;
    event.preventDefault();
    setIsDragging(['dragenter', 'dragover'].includes(event.type) || Boolean((event as DragEvent).relatedTarget));
    if (files.length > 0) onFiles([...files].map((file) => ({ content: file, fileName: file.name, mime: file.type })));
  });

  useEffect(() => {
    if (!isVisible) return;
    const controller = new AbortController();
    for (const eventName of ['dragenter', 'dragover', 'dragleave', 'drop', 'paste'] as const) {
      window.addEventListener(eventName, (event) => handleEvent(event), { signal: controller.signal });
    }
    return () => controller.abort();
  }, [isVisible]);

  return (
    isDragging && (
      // A drag sends no pointer events, so one means that the drag has ended.
      <View onPointerMove={() => setIsDragging(false)} style={styles.scrim}>
        <ThemedText variant="header" style={[styles.hint, { backgroundColor: overlay }]}>
          {t('media.dropHint')}
        </ThemedText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'fixed' as ViewStyle['position'],
    inset: 0,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SCRIM_COLOR,
  },
  hint: { padding: 40, borderRadius: CORNER_RADIUS.card },
});
