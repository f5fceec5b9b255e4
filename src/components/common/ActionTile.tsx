// A card with an icon circle above its label, for the row of actions in a chat's info.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, MAX_FONT_SCALE } from '../../config/designTokens';
import type { IconName } from '../../types/overlays';
import { IconCircle } from './IconCircle';
import { PressableCard } from './PressableCard';
import type { PressableSurfaceProps } from './PressableSurface';
import { ThemedText } from './ThemedText';
import { useIsNarrowWindow } from './useTextScale';

interface ActionTileProps extends PressableSurfaceProps {
  icon: IconName;
  label: string;
  description?: string;
}

export function TileRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function ActionTile({ icon, label, description, ...props }: ActionTileProps): ReactNode {
  return (
    <PressableCard
      aria-label={label}
      accessibilityHint={description}
      isSelected={props['aria-checked'] === true}
      {...props}
      style={[styles.tile, useIsNarrowWindow(LAYOUT.tileRowMinWidth) && styles.wideTile]}
    >
      <IconCircle icon={icon} size={48} />
      <ThemedText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.title} style={styles.text}>
        {label}
      </ThemedText>
      {description !== undefined && (
        <ThemedText variant="caption" tone="secondary" style={styles.text}>
          {description}
        </ThemedText>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: LAYOUT.rowGap },
  tile: { flex: 1, maxWidth: 150, alignItems: 'center', gap: 6, paddingHorizontal: 4, paddingVertical: 12 },
  wideTile: { minWidth: '40%', maxWidth: '100%' },
  text: { maxWidth: '100%', textAlign: 'center' },
});
