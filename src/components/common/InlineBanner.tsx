// A notice within a screen, with an optional action.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT, MAX_FONT_SCALE } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { IconName } from '../../types/overlays';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface InlineBannerProps {
  icon: IconName;
  text: string;
  isError?: boolean;
  /** False inside a container that has its own gutter. */
  hasMargin?: boolean;
  maxLineCount?: number;
  children?: ReactNode;
}

export function InlineBanner({
  icon,
  text,
  isError,
  hasMargin = true,
  maxLineCount,
  children,
}: InlineBannerProps): ReactNode {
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
        numberOfLines={maxLineCount}
        // A banner with its own margin is outside the screen's scroll view.
        maxFontSizeMultiplier={hasMargin ? MAX_FONT_SCALE.bar : undefined}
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
  text: { flex: 1, minWidth: 0, marginVertical: 10 },
});
