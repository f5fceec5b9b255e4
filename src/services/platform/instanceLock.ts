// A phone runs one instance of the app, so it always holds the lock.
import type { InstanceLock } from '../../types/adapters';

export function createInstanceLock(): InstanceLock {
  return {
    requestLock: (onChange) => void onChange(true),
    takeOverLock: async () => undefined,
    reportUnsavedWork: () => undefined,
    hasUnsavedWorkElsewhere: async () => false,
  };
}
