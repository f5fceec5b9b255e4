// A finished export: its totals, what it may lack, and the platform's Save and Share actions.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { ExportArchive, ExportGap } from '../../services/export/accountExport';
import { deliverFile } from '../../services/export/fileDelivery';
import type { FileExporter, MediaDevice } from '../../types/media';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { GlassCard } from '../common/GlassCard';
import { InlineBanner } from '../common/InlineBanner';
import { useInitialFocus } from '../common/screenFocus';
import { ThemedText } from '../common/ThemedText';

const MAX_LISTED_CHAT_COUNT = 5;

export interface ExportResultProps {
  archive: ExportArchive;
  exporters: MediaDevice['exporters'];
}

export function ExportResult({ archive, exporters: { save, share } }: ExportResultProps): ReactNode {
  const { t } = useAppTranslation();
  const client = useAccountClient();
  const { runAction, errorText } = useAsyncAction();
  const saveButtonRef = useInitialFocus(useIsScreenVisible());
  const runExporter = (exportFile: FileExporter): Promise<void> =>
    runAction(() => deliverFile(client, archive, exportFile));

  function describeGap({ reason, chatTitles }: ExportGap): string {
    const text = [t(`account.export.gaps.${reason}`), ...chatTitles.slice(0, MAX_LISTED_CHAT_COUNT)].join('\n• ');
    const total = chatTitles.length - MAX_LISTED_CHAT_COUNT;
    return total > 0 ? `${text}\n${t('account.export.moreChats', { total })}` : text;
  }

  return (
    <GlassCard style={styles.card}>
      <View role="status" aria-live="polite">
        <ThemedText variant="strong">{t('account.export.ready')}</ThemedText>
        <ThemedText variant="help" tone="secondary">
          {t('account.export.totals', archive.totals)}
        </ThemedText>
      </View>
      {archive.gaps.map((gap) => (
        <InlineBanner key={gap.reason} isError hasMargin={false} icon="warning-outline" text={describeGap(gap)} />
      ))}
      <ErrorText text={errorText} />
      <ActionButton
        ref={saveButtonRef}
        icon="download-outline"
        label={t('common.save')}
        onPress={() => runExporter(save)}
      />
      {share && (
        <ActionButton
          variant="secondary"
          icon="share-outline"
          label={t('media.share')}
          onPress={() => runExporter(share)}
        />
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
