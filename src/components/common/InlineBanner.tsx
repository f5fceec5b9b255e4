// A notice within a screen, with an optional action.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { BarFontScale, usePalette } from '../../context/PaletteContext';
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
  const banner = (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, hasMargin && styles.margin, { borderColor, backgroundColor: palette.bannerFill }]}
    >
      <ThemedIcon name={icon} size={18} tone={isError ? 'destructive' : 'accent'} />
      <ThemedText variant="help" numberOfLines={maxLineCount} style={styles.text}>
        {text}
      </ThemedText>
      {children}
    </View>
  );
  // A banner with its own margin is outside the screen's scroll view.
  return hasMargin ? <BarFontScale>{banner}</BarFontScale> : banner;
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
