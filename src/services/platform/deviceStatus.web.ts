// Network, visibility and focus state on desktop.
import { createStore } from 'zustand/vanilla';
import type { DeviceStatus, ReadonlyStore } from '../../types/adapters';

function readStatus(): DeviceStatus {
  const isForeground = document.visibilityState === 'visible';
  return { isOnline: navigator.onLine, isForeground, isFocused: isForeground && document.hasFocus() };
}

export function createDeviceStatus(): ReadonlyStore<DeviceStatus> {
  const store = createStore(readStatus);
  let isPageShown = true;
  window.addEventListener('pageshow', () => (isPageShown = true));
  for (const eventName of ['online', 'offline', 'focus', 'blur', 'visibilitychange', 'pageshow']) {
    window.addEventListener(eventName, () => isPageShown && store.setState(readStatus()));
  }
  // Going offline closes the Firestore streams, which the server would otherwise keep until they time out.
  // The `visibilitychange` that can follow must not open them again.
  window.addEventListener('pagehide', () => {
    isPageShown = false;
    store.setState({ isOnline: false, isForeground: false, isFocused: false });
  });
  return store;
}
