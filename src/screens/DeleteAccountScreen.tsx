// Explains account deletion and confirms it with a code.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeletionForm } from '../components/account/DeletionForm';
import { ExplanationCard } from '../components/account/ExplanationCard';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { IconCircle } from '../components/common/IconCircle';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { SettingsRow } from '../components/common/SettingsRow';
import { ThemedText } from '../components/common/ThemedText';
import { useAppTranslation } from '../context/TranslationContext';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { pushDetail } = useAppNavigation();
  return (
    <DetailScreenLayout title={t('account.deletion.title')}>
      <ScrollColumn>
        <View style={styles.warning}>
          <IconCircle isDestructive icon="trash" size={44} />
          <ThemedText variant="title" style={styles.warningText}>
            {t('account.deletion.warning')}
          </ThemedText>
        </View>
        <DeletionForm>
          <ExplanationCard
            items={[
              ['person-remove-outline', t('account.deletion.removed')],
              ['people-outline', t('account.deletion.groups')],
              ['chatbubbles-outline', t('account.deletion.retained')],
            ]}
          />
          <SettingsRow
            hasChevron
            icon="download-outline"
            label={t('account.export.title')}
            onPress={() => pushDetail('ExportData')}
          />
        </DeletionForm>
      </ScrollColumn>
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 4 },
  warningText: { flex: 1 },
});
