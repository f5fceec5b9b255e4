// The progress of an export or an import, above the button that stops it.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../common/ActionButton';
import { GlassCard } from '../common/GlassCard';
import { ThemedText } from '../common/ThemedText';
import { TransferProgress } from '../media/TransferProgress';

interface ProgressCardProps {
  label: string;
  percent: number;
  cancelLabel: string;
  onCancel(): void;
}

export function ProgressCard({ label, percent, cancelLabel, onCancel }: ProgressCardProps): ReactNode {
  return (
    <GlassCard style={styles.card}>
      <ThemedText variant="strong">{label}</ThemedText>
      <TransferProgress tone="accent" transfer={{ label, percent }} />
      <ActionButton isCompact variant="text" label={cancelLabel} onPress={onCancel} />
    </GlassCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
