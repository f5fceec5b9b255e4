// Chooses the call's view, and opens the conversation when a call ends on the full screen.
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigationStore } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { useUnsavedWork } from '../../hooks/useUnsavedWork';
import { getVisibleConversationId } from '../../stores/navigationStore';
import { useFocusRestoration } from '../common/screenFocus';
import type { CallViewProps } from './callViewProps';
import { IncomingCallPrompt } from './IncomingCallPrompt';
import { MinimizedCallCard } from './MinimizedCallCard';
import { OngoingCallView } from './OngoingCallView';

export function CallLayer(props: CallViewProps): ReactNode {
  const { phase, isMinimized, conversationId, peer, summary, isEndedByUser } = props.call;
  const { t } = useAppTranslation();
  const { pushDetail } = useAppNavigation();
  const navigationStore = useNavigationStore();
  const { showToast } = useOverlays();
  // Held here because the prompt is unmounted while its request is in flight.
  const acceptance = useAsyncAction();
  const hasEnded = phase === 'ended';
  const endReason =
    summary && summary.outcome !== 'ended' && !isEndedByUser
      ? t(`calls.endReasons.${summary.outcome}`, { name: peer.displayName })
      : undefined;

  const handleCallEnd = useEffectEvent(() => {
    if (isMinimized) return endReason && showToast({ title: endReason, icon: 'call' });
    const coveredId = getVisibleConversationId({ ...navigationStore.getState(), isCallFullScreen: false });
    if (coveredId !== conversationId) pushDetail('Conversation', { conversationId });
  });
  useEffect(() => {
    if (hasEnded) handleCallEnd();
  }, [hasEnded]);

  useUnsavedWork(phase !== 'incoming' && !hasEnded);
  useFocusRestoration();

  if (isMinimized) return <MinimizedCallCard {...props} />;
  return (
    <View style={StyleSheet.absoluteFill}>
      {phase === 'incoming' ? (
        <IncomingCallPrompt {...props} acceptance={acceptance} />
      ) : (
        <OngoingCallView {...props} endReason={endReason} />
      )}
    </View>
  );
}
