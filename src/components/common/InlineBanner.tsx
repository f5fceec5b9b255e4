// A notice within a screen, with an optional action.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { IconName } from '../../types/overlays';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

/** A banner with its own margin is usually outside any scroll view, where its height reduces that of the content. */
const MAX_FIXED_FONT_SCALE = 1.3;

interface InlineBannerProps {
  icon: IconName;
  text: string;
  isError?: boolean;
  /** False inside a container that has its own gutter. */
  hasMargin?: boolean;
  children?: ReactNode;
}

export function InlineBanner({ icon, text, isError, hasMargin = true, children }: InlineBannerProps): ReactNode {
  const palette = usePalette();
  const borderColor = isError ? palette.text.destructive : palette.divider;
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, hasMargin && styles.margin, { borderColor, backgroundColor: palette.bannerFill }]}
    >
      <ThemedIcon name={icon} size={18} tone={isError ? 'destructive' : 'accent'} />
      <ThemedText
        variant="help"
        maxFontSizeMultiplier={hasMargin ? MAX_FIXED_FONT_SCALE : undefined}
        style={styles.text}
      >
        {text}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.control,
  },
  margin: { marginHorizontal: LAYOUT.listGutter, marginBottom: 8 },
  text: { flex: 1, minWidth: 0, paddingVertical: 10 },
});
