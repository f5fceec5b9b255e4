// The viewer's top bar: who sent the picture and when, with Show in chat, Forward, Save and Share.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../context/DateFormatContext';
import { BarFontScale } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { AttachmentMessage } from '../../domain/media/mediaItems';
import { getMessageTime, toForwardedContent } from '../../domain/message/messageRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttachmentState } from '../../hooks/useAttachmentState';
import { useMemberProfiles } from '../../hooks/useChat';
import { useOverlays } from '../../hooks/useOverlays';
import { getMemberName } from '../../i18n/messageText';
import { formatFileName } from '../../utils/fileNames';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { useChatPicker } from '../conversation/useChatPicker';
import { getExportActions } from './exportActions';
import type { LoadedAttachmentProps } from './mediaProps';

/** A favorite's or a note's picture has no `message`. */
export function ViewerHeader({
  library,
  item,
  message,
}: LoadedAttachmentProps & { message?: AttachmentMessage }): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { goBack, openDetail } = useAppNavigation();
  const { runWithErrorToast } = useOverlays();
  const openChatPicker = useChatPicker();
  const profiles = useMemberProfiles(item.conversationId ?? '');
  const isStored = useAttachmentState(library, item)?.status === 'stored';
  return (
    <View style={styles.header}>
      <IconButton icon="close" tone="inverse" label={t('common.close')} onPress={goBack} />
      <BarFontScale>
        <View style={styles.titles}>
          <ThemedText role="heading" variant="label" tone="inverse" numberOfLines={message ? 1 : 2}>
            {message ? getMemberName(profiles, message.senderId, t) : formatFileName(item.attachment.fileName)}
          </ThemedText>
          {message && (
            <ThemedText variant="detail" tone="inverse" numberOfLines={1}>
              {formatDate(getMessageTime(message), 'dateTime')}
            </ThemedText>
          )}
        </View>
      </BarFontScale>
      {message && (
        <>
          <IconButton
            icon="chatbubble-outline"
            tone="inverse"
            label={t('media.showInChat')}
            onPress={() =>
              openDetail('Conversation', { conversationId: message.conversationId, messageId: message.id })
            }
          />
          <IconButton
            icon="arrow-redo-outline"
            tone="inverse"
            label={t('messages.forward')}
            disabled={message.state !== 'sent'}
            onPress={() =>
              openChatPicker(t('messages.forward'), [toForwardedContent(message)], { subjectMessages: [message] })
            }
          />
        </>
      )}
      {getExportActions(library, item, t).map(({ label, icon, onSelect }) => (
        <IconButton
          key={icon}
          icon={icon}
          tone="inverse"
          label={label}
          disabled={!isStored}
          onPress={() => runWithErrorToast(onSelect)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: 6 },
  titles: { flex: 1, paddingLeft: 4 },
});
