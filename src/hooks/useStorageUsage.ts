// What the account stores on this device, measured at the mount and after each change.
import { useEffect, useState } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { StorageUsage } from '../types/media';
import { createBatchedTask } from '../utils/scheduling';

const REFRESH_DELAY_MS = 150;

interface Measurement {
  usage?: StorageUsage;
  error?: unknown;
}

export function useStorageUsage(): Measurement & { retryMeasurement(): void } {
  const { media } = useAccountClient();
  const [measurement, setMeasurement] = useState<Measurement>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const status = { isMeasuring: false, isOutdated: false };
    const scheduleMeasurement = createBatchedTask(() => void measureUsage(), REFRESH_DELAY_MS, signal);
    let unsubscribe: (() => void) | undefined;

    /** One measurement runs at a time, so a sync cannot queue them faster than they finish. */
    function handleChange(): void {
      status.isOutdated = true;
      if (!status.isMeasuring) scheduleMeasurement();
    }

    async function measureUsage(): Promise<void> {
      Object.assign(status, { isMeasuring: true, isOutdated: false });
      try {
        const library = await media.loadLibrary();
        if (signal.aborted) return;
        unsubscribe ??= library.subscribeToUsage(handleChange);
        setMeasurement({ usage: await library.measureUsage() });
      } catch (error) {
        setMeasurement({ error });
      }
      status.isMeasuring = false;
      if (status.isOutdated) scheduleMeasurement();
    }

    void measureUsage();
    return () => {
      controller.abort();
      unsubscribe?.();
    };
  }, [media, attemptCount]);

  return { ...measurement, retryMeasurement: () => setAttemptCount(attemptCount + 1) };
}
