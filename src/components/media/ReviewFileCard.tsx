// A file in the review step, or why it cannot be sent, with the offer to send a photo's or video's original.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { formatByteSize } from '../../i18n/byteSizeText';
import { getErrorText } from '../../i18n/translator';
import type { DraftEntry, MediaDraft } from '../../services/media/mediaDraft';
import { formatFileName } from '../../utils/fileNames';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { GlassCard } from '../common/GlassCard';
import { IconButton } from '../common/IconButton';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

interface EntryProps {
  draft: MediaDraft;
  entry: DraftEntry;
}

/** The entry's name and size, then `children`, then Remove. */
export function EntrySummary({
  draft,
  entry: { id, file },
  children,
}: EntryProps & { children?: ReactNode }): ReactNode {
  const { t } = useAppTranslation();
  const name = formatFileName(file.fileName);
  return (
    <View style={styles.row}>
      {children === undefined && (
        <ThemedIcon name="document-text-outline" size={24} tone="accent" style={styles.icon} />
      )}
      <View style={styles.text}>
        <ThemedText variant="label">{name}</ThemedText>
        <ThemedText variant="caption" tone="secondary">
          {formatByteSize(file.content.size, t)}
        </ThemedText>
      </View>
      {children}
      <IconButton
        icon="trash-outline"
        tone="destructive"
        label={t('media.removeFile', { name })}
        onPress={() => draft.removeEntry(id)}
      />
    </View>
  );
}

export function ReviewFileCard({ draft, entry }: EntryProps): ReactNode {
  const { t } = useAppTranslation();
  const { id, item, refusal } = entry;
  return (
    <GlassCard aria-busy={!item && !refusal} style={styles.card}>
      <EntrySummary draft={draft} entry={entry} />
      {refusal && <ErrorText text={getErrorText(refusal.error, t)} />}
      {refusal?.canSendAsFile && (
        <>
          <ThemedText variant="help" tone="secondary">
            {t('media.locationWarning')}
          </ThemedText>
          <ActionButton
            isCompact
            variant="secondary"
            label={t('media.sendAsFile')}
            onPress={() => draft.keepOriginal(id)}
            style={styles.button}
          />
        </>
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginRight: 12 },
  text: { flex: 1 },
  button: { marginVertical: 6 },
});
