// A file's name and size. A tap downloads it, then opens a PDF and saves or shares anything else.
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import { formatFileName } from '../../utils/fileNames';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { useIsNarrowWindow } from '../common/useTextScale';
import type { LoadedAttachmentProps } from './mediaProps';
import { TransferProgress } from './TransferProgress';
import { useAttachmentStatus } from './useAttachmentStatus';
import { useExportHandler } from './useExportHandler';

export function FileAttachment(props: LoadedAttachmentProps): ReactNode {
  const { library, item, tone = 'primary', onLongPress } = props;
  const { t } = useAppTranslation();
  const { bevel } = usePalette();
  const { isStored, transfer, detailText, downloadHint } = useAttachmentStatus(props);
  const handleExport = useExportHandler(props);
  const { runWithErrorToast } = useOverlays();
  const hasIcon = !useIsNarrowWindow(LAYOUT.tileRowMinWidth);
  const canOpen = isStored && !transfer && /\.pdf$/i.test(item.attachment.fileName);
  const accentTone = tone === 'inverse' ? tone : 'accent';

  function handlePress(event: GestureResponderEvent): void {
    if (downloadHint) void library.downloadAttachment(item);
    else if (canOpen) void runWithErrorToast(() => library.exportAttachment(item, library.device.exporters.openPdf));
    else if (isStored) handleExport(event);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <PressableSurface onPress={handlePress} onLongPress={onLongPress} style={[styles.row, styles.surface]}>
          {hasIcon && (
            <View style={[styles.tile, bevel]}>
              <ThemedIcon
                name={downloadHint ? 'arrow-down-circle-outline' : 'document-text-outline'}
                size={24}
                tone={accentTone}
              />
            </View>
          )}
          <View style={styles.text}>
            <ThemedText variant="label" tone={tone}>
              {formatFileName(item.attachment.fileName)}
            </ThemedText>
            <View style={styles.details}>
              <ThemedText variant="caption" tone={tone}>
                {detailText}
              </ThemedText>
              {!transfer && (
                <ThemedText variant="captionStrong" tone={accentTone}>
                  {isStored ? t(canOpen ? 'media.open' : 'common.save') : downloadHint}
                </ThemedText>
              )}
            </View>
          </View>
        </PressableSurface>
        {canOpen && (
          <IconButton icon="download-outline" tone={accentTone} label={t('common.save')} onPress={handleExport} />
        )}
        {transfer && (
          <IconButton
            icon="close"
            tone={accentTone}
            label={t('common.cancel')}
            disabled={!transfer.onCancel}
            onPress={transfer.onCancel}
          />
        )}
      </View>
      {transfer && <TransferProgress transfer={transfer} tone={accentTone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  surface: { flex: 1, gap: 10, paddingVertical: 4, borderRadius: 12, backgroundColor: 'transparent' },
  tile: { width: 48, height: 48, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
