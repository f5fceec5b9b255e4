// Chooses whether a private note goes to a chat as a live note or as a formatted copy.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { PressableCard } from '../common/PressableCard';
import { RowFrame } from '../common/RowList';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

export function SendModeChoice({ isLive, onChange }: { isLive: boolean; onChange(isLive: boolean): void }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <RowFrame>
      <View role="radiogroup" style={styles.options}>
        {[false, true].map((value) => (
          <PressableCard
            key={String(value)}
            role="radio"
            aria-checked={value === isLive}
            isSelected={value === isLive}
            onPress={() => onChange(value)}
            style={styles.option}
          >
            <ThemedIcon name={value === isLive ? 'radio-button-on' : 'radio-button-off'} tone="accent" />
            <ThemedText variant="label" style={styles.label}>
              {t(value ? 'sharedNotes.sendLive' : 'sharedNotes.sendCopy')}
            </ThemedText>
          </PressableCard>
        ))}
      </View>
      <ThemedText variant="detail" tone="secondary" style={styles.help}>
        {t(isLive ? 'sharedNotes.sendLiveHelp' : 'sharedNotes.sendCopyHelp')}
      </ThemedText>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 8 },
  option: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 10 },
  label: { flex: 1 },
  help: { paddingHorizontal: 4, paddingTop: 6 },
});
