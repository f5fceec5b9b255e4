// Cards that are a checkbox or a radio button.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { CheckMark } from './CheckMark';
import { PressableCard } from './PressableCard';
import type { PressableSurfaceProps } from './PressableSurface';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface CheckboxCardProps extends Pick<PressableSurfaceProps, 'disabled' | 'onPress' | 'testID'> {
  isChecked: boolean;
  children: ReactNode;
}

export function CheckboxCard({ isChecked, children, ...props }: CheckboxCardProps): ReactNode {
  return (
    <PressableCard {...props} role="checkbox" aria-checked={isChecked} isSelected={isChecked} style={styles.checkbox}>
      <View style={styles.content}>{children}</View>
      <CheckMark isChecked={isChecked} />
    </PressableCard>
  );
}

interface RadioCardsProps<Value> {
  label?: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

/** Two cards a row, or one where a label needs the width. */
export function RadioCards<Value>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: RadioCardsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.radioGroup}>
      {values.map((value) => (
        <PressableCard
          key={String(value)}
          role="radio"
          aria-label={getLabel(value)}
          aria-checked={value === selectedValue}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.radio}
        >
          <ThemedIcon name={value === selectedValue ? 'radio-button-on' : 'radio-button-off'} tone="accent" />
          <ThemedText variant="label" style={styles.radioLabel}>
            {getLabel(value)}
          </ThemedText>
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1 },
  radioGroup: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  radio: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
  },
  radioLabel: { flexShrink: 1 },
});
