// The text that explains degraded audio in a running call.
import { useStore } from 'zustand';
import { useAppTranslation } from '../../context/TranslationContext';
import type { CallViewProps } from './callViewProps';

export function useAudioWarning({ call, controls }: CallViewProps): string | undefined {
  const { t } = useAppTranslation();
  const peers = call.participants.slice(1).filter(({ phase }) => phase === 'connected');
  return useStore(controls.activity, ({ isInterrupted, weakUserIds }) => {
    if (isInterrupted) return t('calls.interrupted');
    // In a group, the weak connection of a single member is shown on their tile.
    const isWeak = peers.length > 0 && peers.every(({ userId }) => weakUserIds.includes(userId));
    return isWeak ? t('calls.weakConnection') : undefined;
  });
}
