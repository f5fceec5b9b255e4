// A finished export: its totals, what it may lack, and the platform's Save and Share actions.
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { formatExportTotals, type ExportArchive } from '../../services/export/accountExport';
import type { MediaLibrary } from '../../services/media/mediaLibrary';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { GlassCard } from '../common/GlassCard';
import { InlineBanner } from '../common/InlineBanner';
import { useInitialFocus } from '../common/screenFocus';
import { ThemedText } from '../common/ThemedText';

const MAX_LISTED_NAME_COUNT = 5;

export interface ExportResultProps {
  archive: ExportArchive;
  library: MediaLibrary;
}

export function ExportResult({ archive, library }: ExportResultProps): ReactNode {
  const { t } = useAppTranslation();
  const { runAction, errorText } = useAsyncAction();
  const saveButtonRef = useInitialFocus(useIsScreenVisible());
  const { save, share } = library.device.exporters;
  const { fileNames, gaps, missingPaths } = archive;

  function renderWarning(heading: string, names: string[]): ReactNode {
    const list = [heading, ...names.slice(0, MAX_LISTED_NAME_COUNT)].join('\n• ');
    const total = names.length - MAX_LISTED_NAME_COUNT;
    const text = total > 0 ? `${list}\n${t('account.export.moreChats', { total })}` : list;
    return <InlineBanner key={heading} isError hasMargin={false} icon="warning-outline" text={text} />;
  }

  function addPartNumber(label: string, index: number): string {
    if (fileNames.length === 1) return label;
    return `${label} · ${t('account.export.part', { position: index + 1, total: fileNames.length })}`;
  }

  return (
    <GlassCard style={styles.card}>
      <View role="status" aria-live="polite">
        <ThemedText variant="strong">{t('account.export.ready')}</ThemedText>
        <ThemedText variant="help" tone="secondary">
          {formatExportTotals(archive, t)}
        </ThemedText>
      </View>
      {gaps.map(({ reason, chatTitles }) => renderWarning(t(`account.export.gaps.${reason}`), chatTitles))}
      {missingPaths.length > 0 && renderWarning(t('account.export.missingFiles'), missingPaths)}
      <ErrorText text={errorText} />
      {fileNames.map((fileName, index) => (
        <Fragment key={fileName}>
          <ActionButton
            ref={index === 0 ? saveButtonRef : undefined}
            icon="download-outline"
            label={addPartNumber(t('common.save'), index)}
            onPress={() => runAction(() => library.exportArchive(fileName, save))}
          />
          {share && (
            <ActionButton
              variant="secondary"
              icon="share-outline"
              label={addPartNumber(t('media.share'), index)}
              onPress={() => runAction(() => library.exportArchive(fileName, share))}
            />
          )}
        </Fragment>
      ))}
    </GlassCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
