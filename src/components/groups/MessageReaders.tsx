// The content of a group message's Details sheet: who has read it.
import { useEffect, useState, type ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { ServerMessage } from '../../domain/message/message';
import { useMemberProfiles } from '../../hooks/useChat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState, LoadingState } from '../common/EmptyState';
import { GlassCard } from '../common/GlassCard';
import { ProfileSummary } from '../common/ProfileSummary';
import { ScrollColumn } from '../common/ScrollColumn';

export function MessageReaders({ message }: { message: ServerMessage }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const profiles = useMemberProfiles(message.conversationId);
  const isOnline = useIsOnline();
  const [readerIds, setReaderIds] = useState<string[] | 'loading' | 'failed'>('loading');
  useEffect(() => {
    messaging.fetchReaderIds(message).then(setReaderIds, () => setReaderIds('failed'));
  }, [messaging, message, isOnline]);

  if (readerIds === 'loading') return <LoadingState />;
  if (readerIds === 'failed') return <EmptyState icon="cloud-offline-outline" text={t('common.errors.offline')} />;
  if (readerIds.length === 0) return <EmptyState icon="checkmark" text={t('groups.noReaders')} />;
  return (
    <ScrollColumn tabIndex={0}>
      {readerIds
        .flatMap((id) => profiles[id] ?? [])
        .map((profile) => (
          <GlassCard key={profile.id}>
            <ProfileSummary profile={profile} />
          </GlassCard>
        ))}
    </ScrollColumn>
  );
}
