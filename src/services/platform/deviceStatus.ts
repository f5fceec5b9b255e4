// Network and foreground state on phones.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceStatus, ReadonlyStore } from '../../types/adapters';

function toForegroundStatus(appState: string | null | undefined): Omit<DeviceStatus, 'isOnline'> {
  return { isForeground: appState !== 'background', isFocused: appState === 'active' };
}

export function createDeviceStatus(): ReadonlyStore<DeviceStatus> {
  const store = createStore<DeviceStatus>(() => ({ isOnline: true, ...toForegroundStatus(AppState.currentState) }));
  // The reachability check would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => store.setState({ isOnline: isConnected !== false }));
  AppState.addEventListener('change', (appState) => store.setState(toForegroundStatus(appState)));
  return store;
}
