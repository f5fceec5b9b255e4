// One row of a chat's Media, Files or Links. Each item has its sender and date.
import { range } from 'es-toolkit/math/range';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, MAX_FONT_SCALE } from '../../config/designTokens';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { MEDIA_COLUMN_COUNT, type ChatMediaRow } from '../../domain/media/chatMediaRows';
import type { Message } from '../../domain/message/message';
import { getMessageTime } from '../../domain/message/messageRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberProfiles } from '../../hooks/useChat';
import { getMemberName } from '../../i18n/messageText';
import { GlassCard } from '../common/GlassCard';
import { IconButton } from '../common/IconButton';
import { GRID_ROW_PROPS } from '../common/listKeyboard';
import { SectionLabel } from '../common/SectionLabel';
import { TextLink } from '../common/TextLink';
import { ThemedText } from '../common/ThemedText';
import { AttachmentFrame } from './AttachmentFrame';

function MessageOrigin({ message, isStacked }: { message: Message; isStacked?: boolean }): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const name = getMemberName(useMemberProfiles(message.conversationId), message.senderId, t);
  const date = formatDate(getMessageTime(message), 'shortDate');
  return (isStacked ? [name, date] : [`${name} · ${date}`]).map((line, index) => (
    <ThemedText
      key={index}
      variant="caption"
      tone="secondary"
      numberOfLines={isStacked ? 1 : 2}
      maxFontSizeMultiplier={isStacked ? MAX_FONT_SCALE.title : undefined}
      style={styles.inset}
    >
      {line}
    </ThemedText>
  ));
}

function MessageCard({ message, children }: PropsWithChildren<{ message: Message }>): ReactNode {
  const { t } = useAppTranslation();
  const { openMessage } = useAppNavigation();
  return (
    <GlassCard style={styles.card}>
      <View style={styles.cardContent}>
        {children}
        <MessageOrigin message={message} />
      </View>
      <IconButton
        icon="chatbubble-outline"
        label={t('media.showInChat')}
        onPress={() => openMessage(message.conversationId, message.id)}
        style={styles.cardButton}
      />
    </GlassCard>
  );
}

export function ChatMediaRowView({ row }: { row: ChatMediaRow }): ReactNode {
  const { formatDate } = useDateFormat();
  switch (row.type) {
    case 'month':
      return <SectionLabel text={formatDate(row.timeMs, 'month')} />;
    case 'tiles':
      return (
        <View {...GRID_ROW_PROPS} style={styles.tiles}>
          {range(MEDIA_COLUMN_COUNT).map((index) => (
            <View key={index} style={styles.column}>
              {row.messages[index] && (
                <>
                  <View style={styles.picture}>
                    <AttachmentFrame item={row.messages[index]} layout="tile" />
                  </View>
                  <MessageOrigin isStacked message={row.messages[index]} />
                </>
              )}
            </View>
          ))}
        </View>
      );
    case 'file':
      return (
        <MessageCard message={row.message}>
          <AttachmentFrame item={row.message} layout="tile" />
        </MessageCard>
      );
    case 'link':
      return (
        <MessageCard message={row.message}>
          <ThemedText variant="label" tone="accent" numberOfLines={3} style={styles.inset}>
            <TextLink url={row.url}>{row.url}</TextLink>
          </ThemedText>
        </MessageCard>
      );
  }
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  column: { flex: 1 },
  picture: { aspectRatio: 1, marginBottom: 3, borderRadius: CORNER_RADIUS.small, overflow: 'hidden' },
  card: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 8, paddingLeft: 10, paddingRight: 4 },
  cardContent: { flex: 1, alignSelf: 'center' },
  cardButton: { marginVertical: 6 },
  inset: { paddingHorizontal: 4 },
});
