// The card of a message or a favorite among search results.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../context/DateFormatContext';
import { usePalette } from '../../context/PaletteContext';
import { PressableCard } from '../common/PressableCard';
import { RowFrame } from '../common/RowList';
import { ThemedText } from '../common/ThemedText';

interface ResultCardProps {
  leading: ReactNode;
  title: ReactNode;
  timeMs: number;
  isSelected: boolean;
  onPressIn?(): void;
  onPress(): void;
  children: ReactNode;
}

export function ResultCard({ leading, title, timeMs, children, ...props }: ResultCardProps): ReactNode {
  const { formatListTime } = useDateFormat();
  const { accent } = usePalette().text;
  return (
    <RowFrame>
      <PressableCard
        {...props}
        testID="search-result"
        style={[styles.card, props.isSelected && { boxShadow: `0px 0px 0px 2px ${accent}` }]}
      >
        {leading}
        <View style={styles.fill}>
          <View style={styles.heading}>
            <ThemedText variant="label" numberOfLines={1} style={styles.fill}>
              {title}
            </ThemedText>
            <ThemedText variant="caption" tone="secondary">
              {formatListTime(timeMs)}
            </ThemedText>
          </View>
          <ThemedText variant="help" tone="secondary" numberOfLines={3}>
            {children}
          </ThemedText>
        </View>
      </PressableCard>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
