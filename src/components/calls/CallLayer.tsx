// Chooses the call's view, and opens the conversation when a call ends on the full screen.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { retainForegroundService } from '../../services/platform/foregroundService';
import type { CallViewProps } from './callViewProps';
import { IncomingCallPrompt } from './IncomingCallPrompt';
import { MinimizedCallCard } from './MinimizedCallCard';
import { OngoingCallView } from './OngoingCallView';

export function CallLayer(props: CallViewProps): ReactNode {
  const { phase, isMinimized, conversationId, peer, summary, isEndedByUser } = props.call;
  const { t } = useAppTranslation();
  const { openDetail } = useAppNavigation();
  const { showToast } = useOverlays();
  // Held here because the prompt is unmounted while its request is in flight.
  const acceptance = useAsyncAction();
  const hasEnded = phase === 'ended';
  const endReason =
    summary && summary.outcome !== 'ended' && !isEndedByUser
      ? t(`calls.endReasons.${summary.outcome}`, { name: peer.displayName })
      : undefined;

  useEffect(() => {
    if (hasEnded && !isMinimized) openDetail('Conversation', { conversationId });
    else if (endReason) showToast({ title: endReason, icon: 'call' });
  }, [hasEnded, isMinimized, endReason, conversationId, openDetail, showToast]);

  // A ringing phone needs the service too, or it would not learn in the background that the caller has hung up.
  const usesMicrophone = phase !== 'incoming';
  useEffect(() => {
    if (hasEnded) return;
    return retainForegroundService({ title: t('calls.title'), description: t('calls.restore'), usesMicrophone });
  }, [hasEnded, usesMicrophone, t]);

  if (isMinimized) return <MinimizedCallCard {...props} />;
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.layer]}>
      {phase === 'incoming' ? (
        <IncomingCallPrompt {...props} acceptance={acceptance} />
      ) : (
        <OngoingCallView {...props} endReason={endReason} />
      )}
    </View>
  );
}

// On phones, covers a menu or a sheet that was open when the call arrived.
const styles = StyleSheet.create({ layer: { zIndex: 1 } });
