// One field of the device's network and focus state.
import { useStore } from 'zustand';
import { useAppServices } from '../context/AppContext';
import type { DeviceStatus } from '../types/adapters';

export function useDeviceStatus(field: keyof DeviceStatus): boolean {
  return useStore(useAppServices().adapters.deviceStatus, (status) => status[field]);
}
