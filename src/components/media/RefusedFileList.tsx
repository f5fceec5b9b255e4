// Why files were not sent, with the offer to send an image's original as a file.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFileSender } from '../../hooks/useFileSender';
import { getErrorText } from '../../i18n/translator';
import type { RefusedFile } from '../../services/media/attachmentSender';
import type { MediaLibrary } from '../../services/media/mediaLibrary';
import { formatFileName } from '../../utils/fileNames';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { GlassCard } from '../common/GlassCard';
import { ScrollColumn } from '../common/ScrollColumn';
import { ThemedText } from '../common/ThemedText';

interface RefusedFileListProps {
  library: MediaLibrary;
  conversationId: string;
  initialRefusals: RefusedFile[];
  onClose(): void;
}

export function RefusedFileList({
  library,
  conversationId,
  initialRefusals,
  onClose,
}: RefusedFileListProps): ReactNode {
  const { t } = useAppTranslation();
  const { runAction, isPending } = useAsyncAction();
  const sendFiles = useFileSender(conversationId);
  const [refusals, setRefusals] = useState(initialRefusals);
  useEffect(() => () => void library.releaseFiles(initialRefusals.map(({ file }) => file)), [library, initialRefusals]);

  async function sendAsFile(refusal: RefusedFile): Promise<void> {
    const newRefusals = await sendFiles(library, [{ ...refusal.file, kind: 'file' }]);
    const remainingRefusals = refusals.flatMap((entry) => (entry === refusal ? newRefusals : entry));
    if (remainingRefusals.length === 0) onClose();
    else setRefusals(remainingRefusals);
  }

  return (
    <ScrollColumn>
      {refusals.map((refusal, index) => (
        <GlassCard key={index} style={styles.card}>
          <ThemedText variant="label">{formatFileName(refusal.file.fileName)}</ThemedText>
          <ErrorText text={getErrorText(refusal.error, t)} />
          {refusal.canSendAsFile && (
            <>
              <ThemedText variant="help" tone="secondary">
                {t('media.locationWarning')}
              </ThemedText>
              <ActionButton
                isCompact
                label={t('media.sendAsFile')}
                disabled={isPending}
                onPress={() => runAction(() => sendAsFile(refusal))}
                style={styles.button}
              />
            </>
          )}
        </GlassCard>
      ))}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 }, button: { marginTop: 6 } });
