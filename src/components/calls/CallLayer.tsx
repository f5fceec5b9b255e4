// The full-screen call. It opens the note of a call that was moved here, and the conversation when the call ends.
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient, useNavigationStore } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { LocalCall } from '../../domain/call/localCall';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFavorites } from '../../hooks/useFavorites';
import { useOverlays } from '../../hooks/useOverlays';
import { useRecord } from '../../hooks/useRecord';
import { useUnsavedWork } from '../../hooks/useUnsavedWork';
import { getVisibleConversationId } from '../../stores/navigationStore';
import { useFocusRestoration } from '../common/screenFocus';
import type { CallViewProps } from './callViewProps';
import { IncomingCallPrompt } from './IncomingCallPrompt';
import { OngoingCallView } from './OngoingCallView';
import { useCallNoteOpener } from './useCallNoteOpener';

function describeEnd({ end, subject }: LocalCall, t: TFunction): string | undefined {
  if (!end || end.reason === 'left' || end.reason === 'dismissed') return undefined;
  if (end.deviceName) return t('calls.movedTo', { device: end.deviceName });
  return t(`calls.endReasons.${end.reason}`, { name: subject.displayName });
}

export function CallLayer(props: CallViewProps): ReactNode {
  const { id, phase, isMinimized, isTransferredIn, conversationId } = props.call;
  const { t } = useAppTranslation();
  const { noteLinks } = useAccountClient().calls;
  const { pushDetail } = useAppNavigation();
  const navigationStore = useNavigationStore();
  const { showToast } = useOverlays();
  const openNote = useCallNoteOpener(props);
  // Held here because the prompt is unmounted while its request is in flight.
  const acceptance = useAsyncAction();
  const hasEnded = phase === 'ended';
  const endReason = describeEnd(props.call, t);
  const noteId = useRecord(noteLinks, id)?.noteId;
  const hasNote = useFavorites(({ getNote }) => Boolean(noteId && getNote(noteId)));

  const openConversation = useEffectEvent(() => {
    const coveredId = getVisibleConversationId({ ...navigationStore.getState(), isCallFullScreen: false });
    if (coveredId !== conversationId) pushDetail('Conversation', { conversationId });
  });
  useEffect(() => {
    if (hasEnded && !isMinimized) openConversation();
  }, [hasEnded, isMinimized]);
  useEffect(() => {
    if (endReason && isMinimized) showToast({ title: endReason, icon: 'call' });
  }, [endReason, isMinimized, showToast]);

  const restoreNote = useEffectEvent(() => hasNote && openNote());
  useEffect(() => {
    if (isTransferredIn) void restoreNote();
  }, [isTransferredIn]);

  useUnsavedWork(phase !== 'incoming' && !hasEnded);
  useFocusRestoration();

  if (isMinimized) return null;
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
