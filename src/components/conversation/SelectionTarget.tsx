// Covers a message's row in selection mode, so that a press anywhere on it selects the message.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { CheckMark } from '../common/CheckMark';
import { ROW_TARGET_PROPS } from '../common/listKeyboard';
import { PressableSurface } from '../common/PressableSurface';

interface SelectionTargetProps {
  label: string;
  isSelected: boolean;
  /** `isRange` is true for a click with Shift. */
  onToggle(isRange: boolean): void;
}

export function SelectionTarget({ label, isSelected, onToggle }: SelectionTargetProps): ReactNode {
  return (
    <PressableSurface
      {...ROW_TARGET_PROPS}
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={({ nativeEvent }) => onToggle(Boolean((nativeEvent as unknown as MouseEvent).shiftKey))}
      style={[StyleSheet.absoluteFill, styles.target]}
    >
      <CheckMark isChecked={isSelected} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    paddingLeft: LAYOUT.listGutter,
    backgroundColor: 'transparent',
    userSelect: 'none',
  },
});
