// Chooses a day with the browser's date input.
import type { ReactNode } from 'react';
import { CORNER_RADIUS, FONT_FAMILY, LAYOUT } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { DayFieldProps } from './platformProps';

const DAY_MS = 86_400_000;

export function DayField({ label, day, onChange }: DayFieldProps): ReactNode {
  const { text, inputFill, inputBorder, textScale } = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      // Uncontrolled, because the input has no value while a date is partly typed.
      defaultValue={new Date(day * DAY_MS).toISOString().slice(0, 10)}
      max="9999-12-31"
      onChange={({ target }) => target.value && onChange(target.valueAsNumber / DAY_MS)}
      style={{
        minHeight: LAYOUT.touchTarget,
        padding: '0 14px',
        border: `1px solid ${inputBorder}`,
        borderRadius: CORNER_RADIUS.control,
        background: inputFill,
        color: text.primary,
        font: `${Math.round(15 * textScale)}px ${FONT_FAMILY.regular}`,
      }}
    />
  );
}
