// Chooses a day with the system's date picker, on phones.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDateFormat } from '../../context/DateFormatContext';
import { usePalette } from '../../context/PaletteContext';
import { getLocalDayIndex, getLocalNoon } from '../../utils/dateFormat';
import { ActionButton } from './ActionButton';
import type { DayFieldProps } from './platformProps';

export function DayField({ label, day, onChange }: DayFieldProps): ReactNode {
  const { formatDate } = useDateFormat();
  const { isDark } = usePalette();
  const value = getLocalNoon(day);
  const options = { value, onValueChange: (_: unknown, date: Date) => onChange(getLocalDayIndex(date.getTime())) };
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...options}
        display="compact"
        accessibilityLabel={label}
        themeVariant={isDark ? 'dark' : 'light'}
      />
    );
  return (
    <ActionButton
      isCompact
      variant="secondary"
      label={formatDate(value.getTime(), 'longDate')}
      accessibilityHint={label}
      onPress={() => DateTimePickerAndroid.open(options)}
    />
  );
}
