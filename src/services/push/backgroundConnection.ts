// "Stay connected": keeps the account's listeners running in the background, on Android.
import { shallow } from 'zustand/vanilla/shallow';
import type { ReadonlyStore } from '../../types/adapters';
import type { ForegroundServiceRequest } from '../../types/foregroundService';
import type { SystemNotifier } from '../../types/notifications';
import type { AccountCore } from '../account/accountCore';
import { canShowSystemNotifications, type NotificationState } from './notificationState';

function selectRequest(state: NotificationState): ForegroundServiceRequest | undefined {
  if (!state.view || !state.settings.staysConnected || !canShowSystemNotifications(state)) return undefined;
  const { t } = state.view;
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
  { retainForegroundService }: SystemNotifier,
): void {
  if (!retainForegroundService || signal.aborted) return;
  let activeRequest: ForegroundServiceRequest | undefined;
  let releaseService: (() => void) | undefined;

  const applyRequest = (request: ForegroundServiceRequest | undefined): void => {
    if (shallow(request, activeRequest)) return;
    releaseService?.();
    activeRequest = request;
    releaseService = request && retainForegroundService(request);
  };

  applyRequest(selectRequest(store.getState()));
  addCleanup(store.subscribe((state) => applyRequest(selectRequest(state))));
  addCleanup(() => applyRequest(undefined));
}
