// The content of the Reactions sheet: who has reacted, and with what.
import type { ReactNode } from 'react';
import type { Chat } from '../../domain/conversation/conversation';
import type { ReactionsByUser } from '../../domain/message/message';
import { GlassCard } from '../common/GlassCard';
import { ProfileSummary } from '../common/ProfileSummary';
import { ScrollColumn } from '../common/ScrollColumn';
import { ThemedText } from '../common/ThemedText';

export function ReactionList({
  profiles,
  reactions,
}: Pick<Chat, 'profiles'> & { reactions: ReactionsByUser }): ReactNode {
  return (
    <ScrollColumn tabIndex={0}>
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
