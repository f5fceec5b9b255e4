// Keeps the device document's pushToken synchronized with the permission, the settings and the language.
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { ReadonlyStore } from '../../types/adapters';
import type { PushRegistration, PushService } from '../../types/notifications';
import { createSerialQueue } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import { canShowSystemNotifications, logNotificationError, type NotificationState } from './notificationState';

const STORAGE_KEY = 'pushToken';
/** Stored while a write is unacknowledged. It equals no token, so the next start repeats the write. */
const UNCONFIRMED_TOKEN = '';

export async function startPushRegistration(
  { adapters, backend, storage, signal, deviceId, addCleanup }: AccountCore,
  store: ReadonlyStore<NotificationState>,
  pushService: PushService,
): Promise<void> {
  const runSerially = createSerialQueue();
  let writtenToken = await storage.readValue<string>(STORAGE_KEY);
  let appliedInputs: string | undefined;

  async function writeToken(pushToken: string | null): Promise<void> {
    if (pushToken === writtenToken || signal.aborted) return;
    writtenToken = pushToken;
    void storage.writeValue(STORAGE_KEY, UNCONFIRMED_TOKEN);
    const fields = { pushToken, lastSeenAt: SERVER_TIMESTAMP };
    await backend.commitWrites([{ path: `devices/${deviceId}`, fields, merge: true }]);
    if (pushToken === writtenToken) void storage.writeValue(STORAGE_KEY, pushToken);
  }

  async function applyState(): Promise<void> {
    const state = store.getState();
    if (!state.view || signal.aborted) return;
    const preferences = { language: state.view.language, showsPreviews: state.settings.showsPreviews };
    const isEnabled = canShowSystemNotifications(state);
    const inputs = JSON.stringify(isEnabled && preferences);
    if (inputs === appliedInputs) return;
    const token = isEnabled ? await pushService.register() : null;
    // Not awaited: the write stays pending while the device is offline.
    writeToken(token && JSON.stringify({ token, ...preferences } satisfies PushRegistration)).catch(
      logNotificationError,
    );
    if (!isEnabled) await pushService.unregister();
    appliedInputs = inputs;
  }

  const scheduleUpdate = (): void => void runSerially(applyState).catch(logNotificationError);
  addCleanup(store.subscribe(scheduleUpdate));
  // Repeats a failed registration.
  addCleanup(adapters.deviceStatus.subscribe(scheduleUpdate));
  scheduleUpdate();
}
