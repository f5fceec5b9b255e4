// A card of statements, each beside an icon.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../types/overlays';
import { GlassCard } from '../common/GlassCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

export function ExplanationCard({ items }: { items: [icon: IconName, text: string][] }): ReactNode {
  return (
    <GlassCard style={styles.card}>
      {items.map(([icon, text]) => (
        <View key={icon} style={styles.row}>
          <ThemedIcon name={icon} tone="accent" />
          <ThemedText variant="help" style={styles.text}>
            {text}
          </ThemedText>
        </View>
      ))}
    </GlassCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 14 }, row: { flexDirection: 'row', gap: 12 }, text: { flex: 1 } });
