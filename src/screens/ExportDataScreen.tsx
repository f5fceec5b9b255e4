// Creates a ZIP archive of the account's chats and favorites.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ExplanationCard } from '../components/account/ExplanationCard';
import { ExportResult, type ExportResultProps } from '../components/account/ExportResult';
import { ProgressCard } from '../components/account/ProgressCard';
import { ActionButton } from '../components/common/ActionButton';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { ErrorText } from '../components/common/ErrorText';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { buildExportArchive } from '../services/export/accountExport';

export function ExportDataScreen(): ReactNode {
  const { t } = useAppTranslation();
  const client = useAccountClient();
  const { runAction, isPending, errorText } = useAsyncAction();
  const [percent, setPercent] = useState(0);
  const [result, setResult] = useState<ExportResultProps | null>(null);
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const startExport = (): Promise<void> =>
    runAction(async () => {
      abortControllerRef.current = new AbortController();
      setResult(null);
      setPercent(0);
      const [archive, library] = await Promise.all([
        buildExportArchive(client, { t, signal: abortControllerRef.current.signal, onProgress: setPercent }),
        client.media.loadLibrary(),
      ]);
      setResult(archive && { archive, library });
    });

  return (
    <DetailScreenLayout title={t('account.export.title')}>
      <ScrollColumn>
        <ExplanationCard
          items={[
            ['archive-outline', t('account.export.contents')],
            ['images-outline', t('account.export.attachments')],
            ['eye-off-outline', t('account.export.exclusions')],
          ]}
        />
        <ErrorText text={errorText} />
        {result && <ExportResult {...result} />}
        {isPending ? (
          <ProgressCard
            label={t('account.export.progress')}
            percent={percent}
            cancelLabel={t('common.cancel')}
            onCancel={() => abortControllerRef.current?.abort()}
          />
        ) : (
          <ActionButton
            variant={result ? 'text' : 'primary'}
            label={t(result ? 'account.export.restart' : 'account.export.start')}
            onPress={startExport}
          />
        )}
      </ScrollColumn>
    </DetailScreenLayout>
  );
}
