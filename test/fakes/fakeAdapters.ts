// Every adapter except the backend, in memory.
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createInstanceLock } from '../../src/services/platform/instanceLock';
import { createFakeCallAdapters } from './fakeCallAdapters';
import { createFakeMediaAdapters } from './fakeMediaAdapters';
import { createFakeNotificationAdapters } from './fakeNotificationAdapters';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

export function createFakeAdapters() {
  const reportedErrors = [];
  return {
    reportedErrors,
    reportError: (operation: string, cause: unknown) => void reportedErrors.push({ operation, cause }),
    ...createFakeMediaAdapters(),
    ...createFakeCallAdapters(),
    ...createFakeNotificationAdapters(),
    operator: {
      appUrl: 'https://tern.test/',
      termsUrl: 'https://tern.test/terms',
      privacyUrl: 'https://tern.test/privacy',
      supportEmail: 'support@tern.test',
    },
    keyValueStore: createMemoryKeyValueStore(),
    deviceStatus: createStore(() => ({ isOnline: true, isForeground: true, isFocused: true })),
    instanceLock: createInstanceLock(),
    describeDevice: async () => ({ name: 'Test device', platform: 'desktop' as const }),
    generateId: () => randomUUID(),
    getDeviceTime: () => Date.now(),
  };
}
