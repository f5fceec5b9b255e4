// This browser's entry in the Devices list.
import Constants from 'expo-constants';
import { osName } from 'expo-device';
import type { Device } from '../../domain/account/user';

export function describeDevice(): Pick<Device, 'name' | 'platform'> {
  // On web, `deviceName` is the name of the browser.
  return { name: [Constants.deviceName ?? 'Tern', osName].filter(Boolean).join(' · '), platform: 'desktop' };
}
