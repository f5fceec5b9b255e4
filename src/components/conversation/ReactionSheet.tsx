// The content of the Reactions sheet: every reaction emoji, and who has reacted.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { UserMessage } from '../../domain/message/message';
import { REACTION_EMOJIS } from '../../domain/message/reactions';
import { useChat, useMemberProfiles } from '../../hooks/useChat';
import { useOverlays } from '../../hooks/useOverlays';
import { GlassCard } from '../common/GlassCard';
import { PressableSurface } from '../common/PressableSurface';
import { ProfileSummary } from '../common/ProfileSummary';
import { ScrollColumn } from '../common/ScrollColumn';
import { ThemedText } from '../common/ThemedText';

export function ReactionSheet({ message, onClose }: { message: UserMessage; onClose(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging, userId } = useAccountClient();
  const { runWithErrorToast } = useOverlays();
  const { text } = usePalette();
  const { conversationId, reactions = {} } = message;
  const profiles = useMemberProfiles(conversationId);
  const isMember = useChat(conversationId)?.isMember;

  function renderOption(emoji: string): ReactNode {
    const isOwn = reactions[userId] === emoji;
    return (
      <PressableSurface
        key={emoji}
        aria-label={isOwn ? t('messages.removeReaction', { emoji }) : emoji}
        onPress={() => {
          onClose();
          void runWithErrorToast(() => messaging.setReaction(message, isOwn ? null : emoji));
        }}
        style={[styles.option, isOwn && { borderWidth: 1.5, borderColor: text.accent }]}
      >
        <ThemedText variant="display">{emoji}</ThemedText>
      </PressableSurface>
    );
  }

  return (
    <ScrollColumn tabIndex={0}>
      {isMember && <View style={styles.grid}>{REACTION_EMOJIS.map(renderOption)}</View>}
      {Object.keys(reactions)
        .flatMap((id) => profiles[id] ?? [])
        .map((profile) => (
          <GlassCard key={profile.id} testID="reaction-row">
            <ProfileSummary profile={profile}>
              <ThemedText variant="title">{reactions[profile.id]}</ThemedText>
            </ProfileSummary>
          </GlassCard>
        ))}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '16.6%',
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.control,
  },
});
