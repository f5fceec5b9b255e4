// Chooses whether a private note is sent to a chat as a live note or as a formatted copy.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { RadioCards } from '../common/OptionCards';
import { RowFrame } from '../common/RowList';
import { ThemedText } from '../common/ThemedText';

export function SendModeChoice({ isLive, onChange }: { isLive: boolean; onChange(isLive: boolean): void }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <RowFrame>
      <RadioCards
        values={[false, true]}
        selectedValue={isLive}
        getLabel={(value) => t(value ? 'sharedNotes.sendLive' : 'sharedNotes.sendCopy')}
        onSelect={onChange}
      />
      <ThemedText variant="detail" tone="secondary" style={styles.help}>
        {t(isLive ? 'sharedNotes.sendLiveHelp' : 'sharedNotes.sendCopyHelp')}
      </ThemedText>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: 4, paddingTop: 6 },
});
