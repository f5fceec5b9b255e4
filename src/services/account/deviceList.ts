// The account's signed-in devices. The list is stored, so it is readable offline.
import { revokeDeviceContract } from '../../domain/account/accountCallables';
import type { Device } from '../../domain/account/user';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore } from './accountCore';

const STORAGE_KEY = 'devices';
const MAX_DEVICE_COUNT = 1_000;

/** Reports the stored list, then each server version, most recently seen first. */
export function subscribeToDevices(core: AccountCore, onDevices: (devices: Device[]) => void): Unsubscribe {
  const devicesByPath = new Map<string, Device>();
  let needsStoredList = true;
  void core.storage
    .readValue<Device[]>(STORAGE_KEY)
    .then((devices) => devices && needsStoredList && onDevices(devices));
  const unsubscribe = core.backend.subscribeToQuery<Device>(
    { path: 'devices', filters: [['userId', '==', core.userId]], limit: MAX_DEVICE_COUNT },
    ({ changedDocuments, removedPaths, isFromServer }) => {
      changedDocuments.forEach(({ path, value }) => devicesByPath.set(path, { ...value, pushToken: null }));
      removedPaths.forEach((path) => devicesByPath.delete(path));
      if (!isFromServer) return;
      needsStoredList = false;
      const devices = [...devicesByPath.values()].sort((left, right) => right.lastSeenAt - left.lastSeenAt);
      void core.storage.writeValue(STORAGE_KEY, devices);
      onDevices(devices);
    },
  );
  return () => {
    needsStoredList = false;
    unsubscribe();
  };
}

export function revokeDevice(core: AccountCore, deviceId: string): Promise<void> {
  return core.callFunction(revokeDeviceContract, { deviceId });
}
