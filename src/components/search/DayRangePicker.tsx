// The content of the sheet that chooses the days for a search: a recent period, or a first and a last day.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { DayRange } from '../../domain/message/searchFilters';
import { getLocalDayIndex } from '../../utils/dateFormat';
import { ActionButton } from '../common/ActionButton';
import { DayField } from '../common/DayField';
import { ScrollColumn } from '../common/ScrollColumn';
import { SettingsRow } from '../common/SettingsRow';
import { ThemedText } from '../common/ThemedText';

const PERIOD_DAY_COUNTS = [
  ['chats.today', 1],
  ['search.lastWeek', 7],
  ['search.lastMonth', 30],
] as const;

export function DayRangePicker({ onSelect }: { onSelect(days: DayRange): void }): ReactNode {
  const { t } = useAppTranslation();
  const today = getLocalDayIndex(useAccountClient().clock.getServerTime());
  const [days, setDays] = useState<DayRange>({ firstDay: today, lastDay: today });
  const edges = [days.firstDay, days.lastDay];
  return (
    <ScrollColumn>
      {PERIOD_DAY_COUNTS.map(([labelKey, dayCount]) => (
        <SettingsRow
          key={labelKey}
          icon="calendar-outline"
          label={t(labelKey)}
          onPress={() => onSelect({ firstDay: today - dayCount + 1, lastDay: today })}
        />
      ))}
      {(['firstDay', 'lastDay'] as const).map((edge) => (
        <View key={edge} style={styles.row}>
          <ThemedText variant="label">{t(`search.${edge}`)}</ThemedText>
          <DayField
            label={t(`search.${edge}`)}
            day={days[edge]}
            onChange={(day) => setDays({ ...days, [edge]: day })}
          />
        </View>
      ))}
      <ActionButton
        label={t('search.applyDays')}
        onPress={() => onSelect({ firstDay: Math.min(...edges), lastDay: Math.max(...edges) })}
      />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingLeft: 6,
  },
});
