// The full-screen Accept and Decline prompt.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { hasErrorReason } from '../../domain/common/errors';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { buildMicrophonePrompt } from '../../hooks/useCallStarter';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { CallControlButton } from './CallControlButton';
import { CallScreenLayout } from './CallScreenLayout';
import type { CallViewProps } from './callViewProps';

const BUTTON_SIZE = 70;

export function IncomingCallPrompt({
  call,
  controls,
  acceptance,
}: CallViewProps & { acceptance: AsyncAction }): ReactNode {
  const { t } = useAppTranslation();
  const isMicrophoneDenied = hasErrorReason(acceptance.error, 'calls.errors.microphoneDenied');
  const acceptCall = (): Promise<void> => acceptance.runAction(controls.acceptCall);
  const dialog = isMicrophoneDenied && (
    <ConfirmDialog {...buildMicrophonePrompt(t, acceptCall)} onClose={acceptance.clearError} />
  );
  // Escape and the back action do not decline.
  return (
    <CallScreenLayout call={call} notice={acceptance.errorText} dialog={dialog} onClose={acceptance.clearError}>
      <CallControlButton variant="hangUp" size={BUTTON_SIZE} label={t('calls.decline')} onPress={controls.leaveCall} />
      <CallControlButton variant="accept" size={BUTTON_SIZE} label={t('calls.accept')} onPress={acceptCall} />
    </CallScreenLayout>
  );
}
