// The progress line of an upload or a download.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextTone } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { Transfer } from './useAttachmentStatus';

export function TransferProgress({
  transfer: { label, percent },
  tone,
}: {
  transfer: Transfer;
  tone: TextTone;
}): ReactNode {
  const backgroundColor = usePalette().text[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.line}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor, opacity: 0.3 }]} />
      <View style={{ flex: 1, backgroundColor, width: `${percent}%` }} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'stretch', height: 3, borderRadius: 2, overflow: 'hidden' } });
