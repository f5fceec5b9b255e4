// This phone's entry in the Devices list.
import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import type { Device } from '../../domain/account/user';

export function describeDevice(): Pick<Device, 'name' | 'platform'> {
  return Platform.OS === 'ios'
    ? { name: modelName ?? 'iPhone', platform: 'ios' }
    : { name: modelName ?? 'Android', platform: 'android' };
}
