// Keeps the account running in Android's background: during a call, and with "Stay connected" on.
import { shallow } from 'zustand/vanilla/shallow';
import type { CallPhase } from '../../domain/call/localCall';
import type { ReadonlyStore } from '../../types/adapters';
import type { ForegroundServiceRequest } from '../../types/foregroundService';
import type { SystemNotifier } from '../../types/notifications';
import type { AccountCore } from '../account/accountCore';
import type { CallService } from '../calls/callService';
import { canShowSystemNotifications, type NotificationState } from './notificationState';

function selectRequest(state: NotificationState, callPhase: CallPhase = 'ended'): ForegroundServiceRequest | null {
  if (!state.view) return null;
  const { t } = state.view;
  // A ringing phone needs the service too, or it would not detect in the background that the caller has hung up.
  // Every other phase holds the microphone, also in a group call that is waiting for others.
  if (callPhase !== 'ended') {
    return { title: t('calls.title'), description: t('calls.restore'), usesMicrophone: callPhase !== 'incoming' };
  }
  if (!state.settings.staysConnected || !canShowSystemNotifications(state)) return null;
  return {
    title: t('notifications.stayConnected'),
    description: t('notifications.stayConnectedStatus'),
    usesMicrophone: false,
  };
}

/** It follows the account, not a component: Android unmounts the interface when the user swipes the app away. */
export function startBackgroundConnection(
  { addCleanup, signal }: AccountCore,
  store: ReadonlyStore<NotificationState>,
  calls: CallService,
  { setForegroundService }: SystemNotifier,
): void {
  if (!setForegroundService || signal.aborted) return;
  let activeRequest: ForegroundServiceRequest | null = null;

  const updateService = (): void => {
    const request = signal.aborted ? null : selectRequest(store.getState(), calls.store.getState().call?.phase);
    if (!shallow(request, activeRequest)) setForegroundService((activeRequest = request));
  };

  updateService();
  for (const source of [store, calls.store]) addCleanup(source.subscribe(updateService));
  addCleanup(updateService);
}
