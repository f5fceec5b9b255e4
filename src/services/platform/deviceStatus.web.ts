// Network, visibility and focus state on desktop.
import { createStore } from 'zustand/vanilla';
import type { DeviceStatus, ReadonlyStore } from '../../types/adapters';

function readStatus(): DeviceStatus {
  const isForeground = document.visibilityState === 'visible';
  return { isOnline: navigator.onLine, isForeground, isFocused: isForeground && document.hasFocus() };
}

export function createDeviceStatus(): ReadonlyStore<DeviceStatus> {
  const store = createStore(readStatus);
  for (const eventName of ['online', 'offline', 'focus', 'blur', 'visibilitychange', 'pageshow']) {
    window.addEventListener(eventName, () => store.setState(readStatus()));
  }
  window.addEventListener('pagehide', () => store.setState({ isForeground: false, isFocused: false }));
  return store;
}
