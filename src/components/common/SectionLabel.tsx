// The heading above a group of rows.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ThemedText } from './ThemedText';

export function SectionLabel({ text }: { text: string }): ReactNode {
  return (
    <ThemedText role="heading" aria-level={2} variant="captionStrong" tone="secondary" style={styles.label}>
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', paddingHorizontal: 4, paddingTop: 8 },
});
