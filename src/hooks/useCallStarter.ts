// Starts, joins or moves a call, and explains a refusal.
import type { TFunction } from 'i18next';
import { Linking, Platform } from 'react-native';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { hasErrorReason } from '../domain/common/errors';
import type { CallService } from '../services/calls/callService';
import type { ConfirmationRequest } from '../types/overlays';
import { useOverlays } from './useOverlays';

/** A page cannot link to the browser's settings, so on desktop the prompt explains them and offers `onRetry`. */
export function buildMicrophonePrompt(t: TFunction, onRetry: () => unknown): ConfirmationRequest {
  const isDesktop = Platform.OS === 'web';
  return {
    icon: 'mic-off',
    isDestructive: false,
    title: t('calls.errors.microphoneDenied'),
    body: t(isDesktop ? 'calls.microphoneSiteSettingsBody' : 'calls.microphoneSettingsBody'),
    confirmLabel: t(isDesktop ? 'common.tryAgain' : 'calls.openSettings'),
    onConfirm: isDesktop ? onRetry : () => Linking.openSettings(),
  };
}

export function useCallEntry(): (requestEntry: (calls: CallService) => Promise<void>) => Promise<void> {
  const { calls } = useAccountClient();
  const { requestConfirmation, runWithErrorToast } = useOverlays();
  const { t } = useAppTranslation();

  return function enterCall(requestEntry): Promise<void> {
    return runWithErrorToast(() =>
      requestEntry(calls).catch((error: unknown) => {
        if (!hasErrorReason(error, 'calls.errors.microphoneDenied')) throw error;
        requestConfirmation(buildMicrophonePrompt(t, () => enterCall(requestEntry)));
      }),
    );
  };
}

export function useCallStarter(): (peerId: string) => Promise<void> {
  const enterCall = useCallEntry();
  return (peerId) => enterCall((calls) => calls.startCall(peerId));
}
