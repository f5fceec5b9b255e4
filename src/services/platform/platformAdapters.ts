// The adapters that production and development share.
import { getRandomBytes } from 'expo-crypto';
import { v4 as generateUuid } from 'uuid';
import type { CoreAdapters } from '../../types/adapters';
import type { CallAdapters } from '../../types/calls';
import { createKeyValueStore } from '../storage/keyValueStore';
import { createDeviceStatus } from './deviceStatus';
import { reportError } from './errorReporter';
import { createInstanceLock } from './instanceLock';

export function createPlatformAdapters(): Omit<CoreAdapters, 'backend' | 'operator'> & CallAdapters {
  return {
    keyValueStore: createKeyValueStore(),
    deviceStatus: createDeviceStatus(),
    instanceLock: createInstanceLock(),
    describeDevice: async () => (await import('./deviceDescription')).describeDevice(),
    reportError,
    generateId: () => generateUuid({ random: getRandomBytes(16) }),
    getDeviceTime: () => Date.now(),
    loadCallAudio: async () => (await import('../calls/callAudio')).callAudio,
  };
}
