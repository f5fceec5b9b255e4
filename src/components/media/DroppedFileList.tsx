// Pasted or dropped files, shown before they are sent. Another paste or drop adds to the list.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { formatByteSize } from '../../i18n/byteSizeText';
import type { OutgoingFile } from '../../services/media/attachmentSender';
import { exceedsPixelLimit } from '../../domain/media/mediaLimits';
import { reportError } from '../../services/platform/errorReporter';
import { readImageHeader } from '../../utils/imageHeader';
import type { NamedFile } from '../../types/media';
import { formatFileName } from '../../utils/fileNames';
import { ActionButton } from '../common/ActionButton';
import { GlassCard } from '../common/GlassCard';
import { IconButton } from '../common/IconButton';
import { useInitialFocus } from '../common/screenFocus';
import { ScrollColumn } from '../common/ScrollColumn';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { StoredImage } from './StoredImage';

interface DroppedFileListProps {
  /** The newest paste or drop. */
  droppedFiles: NamedFile[];
  onSend(files: OutgoingFile[]): void;
  onEmpty(): void;
}

/** SVG is a document format that can hold scripts, so it is always a file. */
function getFileKind({ mime }: NamedFile): 'image' | 'file' {
  return /^image\/(?!svg)/.test(mime) ? 'image' : 'file';
}

function ImagePreview({ content }: { content: Blob }): ReactNode {
  const { fileStore } = useAccountClient().adapters;
  const [uri] = useState(() => fileStore.createUri(content));
  const [isDecodable, setIsDecodable] = useState(false);
  useEffect(() => {
    readImageHeader(content).then(
      (header) => setIsDecodable(!header || !exceedsPixelLimit(header)),
      (error: unknown) => reportError('readImageHeader', error),
    );
  }, [content]);
  useEffect(() => () => fileStore.revokeUri(uri), [fileStore, uri]);
  return (
    isDecodable && (
      <View style={styles.preview}>
        <StoredImage uri={uri} fit="contain" onError={() => setIsDecodable(false)} />
      </View>
    )
  );
}

export function DroppedFileList({ droppedFiles, onSend, onEmpty }: DroppedFileListProps): ReactNode {
  const { t } = useAppTranslation();
  const sendButtonRef = useInitialFocus(true);
  const [batches, setBatches] = useState([droppedFiles]);
  const [removedFiles, setRemovedFiles] = useState<NamedFile[]>([]);
  if (!batches.includes(droppedFiles)) setBatches([...batches, droppedFiles]);
  const allFiles = batches.flat();
  const files = allFiles.filter((file) => !removedFiles.includes(file));

  return (
    <>
      <ScrollColumn>
        {files.map((file) => (
          <GlassCard key={allFiles.indexOf(file)} style={styles.card}>
            {getFileKind(file) === 'image' && <ImagePreview content={file.content} />}
            <View style={styles.row}>
              <ThemedIcon
                name={getFileKind(file) === 'image' ? 'image-outline' : 'document-text-outline'}
                size={24}
                tone="accent"
              />
              <View style={styles.text}>
                <ThemedText variant="label">{formatFileName(file.fileName)}</ThemedText>
                <ThemedText variant="caption" tone="secondary">
                  {formatByteSize(file.content.size, t)}
                </ThemedText>
              </View>
              <IconButton
                icon="trash-outline"
                tone="destructive"
                label={t('media.removeFile', { name: formatFileName(file.fileName) })}
                onPress={() => (files.length > 1 ? setRemovedFiles([...removedFiles, file]) : onEmpty())}
              />
            </View>
          </GlassCard>
        ))}
      </ScrollColumn>
      <View style={styles.footer}>
        <ActionButton
          ref={sendButtonRef}
          absorbsDoubleTap
          icon="send"
          label={t('chats.send')}
          onPress={() => onSend(files.map((file) => ({ ...file, kind: getFileKind(file) })))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8 },
  preview: { height: 180, marginVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  footer: { marginHorizontal: LAYOUT.listGutter, marginBottom: 8 },
});
