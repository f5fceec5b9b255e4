// Imports notes from files, and lists what was skipped and why.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressCard } from '../components/account/ProgressCard';
import { ActionButton } from '../components/common/ActionButton';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { ErrorText } from '../components/common/ErrorText';
import { GlassCard } from '../components/common/GlassCard';
import { InlineBanner } from '../components/common/InlineBanner';
import { RowFrame, RowList } from '../components/common/RowList';
import { ThemedText } from '../components/common/ThemedText';
import { ExplanationCard } from '../components/account/ExplanationCard';
import { FileDropArea } from '../components/noteEditor/FileDropArea';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useMediaLibrary } from '../hooks/useMediaLibrary';
import { useOverlays } from '../hooks/useOverlays';
import { useUnsavedWork } from '../hooks/useUnsavedWork';
import { importNotes, type ImportResult } from '../services/noteTransfer/noteImport';
import type { NamedFile } from '../types/media';
import { formatFileName } from '../utils/fileNames';

const MAX_PATH_WIDTH = 120;

export function ImportNotesScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { favorites, media } = useAccountClient();
  const library = useMediaLibrary();
  const { runWithErrorToast } = useOverlays();
  const { runAction, isPending, errorText } = useAsyncAction();
  const [percent, setPercent] = useState(0);
  const [result, setResult] = useState<ImportResult>();
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  useUnsavedWork(isPending, {
    title: t('favorites.import.stop'),
    body: t('favorites.import.stopBody'),
    confirmLabel: t('favorites.import.stop'),
  });

  const importFiles = (files: NamedFile[]): Promise<void> =>
    runAction(async () => {
      if (files.length === 0) return;
      const { signal } = (abortControllerRef.current = new AbortController());
      const { storeAttachment, releaseFiles } = await media.loadLibrary();
      setResult(undefined);
      setPercent(0);
      setResult(
        await importNotes(files, { favorites, storeAttachment, signal, onProgress: setPercent }).finally(() =>
          releaseFiles(files),
        ),
      );
    });

  const header = (
    <RowFrame>
      <View style={styles.header}>
        <ExplanationCard
          items={[
            ['document-text-outline', t('favorites.import.formats')],
            ['bulb-outline', t('favorites.import.keep')],
          ]}
        />
        <ErrorText text={errorText} />
        {isPending ? (
          <ProgressCard
            label={t('favorites.import.progress')}
            percent={percent}
            cancelLabel={t('favorites.import.stop')}
            onCancel={() => abortControllerRef.current?.abort()}
          />
        ) : (
          <ActionButton
            icon="folder-open-outline"
            label={t('favorites.import.choose')}
            disabled={!library}
            onPress={() => runWithErrorToast(() => library?.device.pickFiles('file', true).then(importFiles))}
          />
        )}
        {result && (
          <InlineBanner
            hasMargin={false}
            icon={result.noteCount > 0 ? 'checkmark-circle-outline' : 'alert-circle-outline'}
            text={t('favorites.import.result', {
              noteCount: result.noteCount,
              skippedCount: result.skippedFiles.length,
            })}
          />
        )}
      </View>
    </RowFrame>
  );

  return (
    <DetailScreenLayout title={t('favorites.import.title')}>
      <FileDropArea onFiles={isPending ? undefined : importFiles}>
        <RowList
          data={result?.skippedFiles ?? []}
          ListHeaderComponent={header}
          renderItem={({ item: { path, reason } }) => (
            <RowFrame>
              <GlassCard testID="skipped-file">
                <ThemedText variant="label">{formatFileName(path, MAX_PATH_WIDTH)}</ThemedText>
                <ThemedText variant="help" tone="secondary">
                  {t(reason)}
                </ThemedText>
              </GlassCard>
            </RowFrame>
          )}
        />
      </FileDropArea>
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingTop: 14 } });
