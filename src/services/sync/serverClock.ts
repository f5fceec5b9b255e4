// Server time, measured by writing the device's lastSeenAt and reading it back.
import { createStore } from 'zustand/vanilla';
import type { Device, DeviceSession } from '../../domain/account/user';
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { CoreAdapters } from '../../types/adapters';
import type { Unsubscribe } from '../../types/backend';
import type { AccountStorage } from '../storage/accountStorage';

const STORAGE_KEY = 'serverClock';
const MAX_ROUND_TRIP_MS = 5_000;
/** A measurement costs a write and a read, so starts and resumptions within this time share one. */
const MAX_MEASUREMENT_AGE_MS = 60 * 60_000;
/** Over a longer time, the device's clocks could drift from the server's. */
const MAX_ELAPSED_TIME_MS = 5 * 60_000;

interface ClockMeasurement {
  offsetMs: number;
  confirmedTime: number;
}

export interface ServerClock {
  loadMeasurement(): Promise<void>;
  /** Measures again if the measurement is old, which is also how a changed device clock appears. */
  refreshMeasurement(): void;
  /** An estimate of the current server time. */
  getServerTime(): number;
  /** The newest timestamp that the server is known to have produced. */
  getConfirmedTime(): number;
  /** `serverTime` is a timestamp that the server has produced. */
  recordTimestamp(serverTime: number): void;
  /** As timestamps arrive, reports times that the server had certainly reached at the moment of this call. */
  subscribeToLowerBound(listener: (serverTime: number) => void): Unsubscribe;
}

export function createServerClock(
  { backend, getDeviceTime, reportError }: Pick<CoreAdapters, 'backend' | 'getDeviceTime' | 'reportError'>,
  storage: AccountStorage,
  session: DeviceSession,
): ServerClock {
  const path = `devices/${session.deviceId}`;
  // Replaced by the stored measurement, except directly after sign-in.
  let measurement: ClockMeasurement = {
    offsetMs: session.signedInAt - getDeviceTime(),
    confirmedTime: session.signedInAt,
  };
  let isMeasuring = false;
  const newestTimestamp = createStore(() => 0);
  const recordTimestamp = (serverTime: number): void => newestTimestamp.setState((time) => Math.max(time, serverTime));
  const getServerTime = (): number => getDeviceTime() + measurement.offsetMs;

  async function measureOffset(): Promise<void> {
    const startTime = getDeviceTime();
    await backend.commitWrites([{ path, fields: { lastSeenAt: SERVER_TIMESTAMP }, merge: true }]);
    const endTime = getDeviceTime();
    const device = await backend.getDocument<Device>(path);
    if (!device || Math.abs(endTime - startTime) > MAX_ROUND_TRIP_MS) return;
    // Connection set-up precedes the request, so the acknowledgement is nearer to the timestamp than the midpoint.
    measurement = { offsetMs: device.lastSeenAt - endTime, confirmedTime: device.lastSeenAt };
    recordTimestamp(device.lastSeenAt);
    await storage.writeValue(STORAGE_KEY, measurement);
  }

  return {
    getServerTime,
    recordTimestamp,
    getConfirmedTime: () => Math.max(measurement.confirmedTime, newestTimestamp.getState()),
    subscribeToLowerBound(listener) {
      const [deviceTime, monotonicTime] = [getDeviceTime(), performance.now()];
      return newestTimestamp.subscribe((serverTime) => {
        // The device clock can be set back, and the monotonic clock can pause during sleep.
        const elapsedMs = Math.ceil(Math.max(getDeviceTime() - deviceTime, performance.now() - monotonicTime));
        if (elapsedMs < MAX_ELAPSED_TIME_MS) listener(serverTime - elapsedMs);
      });
    },
    async loadMeasurement() {
      const storedMeasurement = await storage.readValue<ClockMeasurement>(STORAGE_KEY);
      if (storedMeasurement) measurement = storedMeasurement;
      // The row of an older session may have been unreadable, so an offset this large is measured again.
      else if (Math.abs(measurement.offsetMs) > MAX_ROUND_TRIP_MS) measurement.confirmedTime -= MAX_MEASUREMENT_AGE_MS;
      if (!storedMeasurement) void storage.writeValue(STORAGE_KEY, measurement);
    },
    refreshMeasurement() {
      const ageMs = getServerTime() - measurement.confirmedTime;
      if (isMeasuring || (ageMs >= 0 && ageMs < MAX_MEASUREMENT_AGE_MS)) return;
      isMeasuring = true;
      void measureOffset()
        .catch((error: unknown) => reportError('Measuring the server clock', error))
        .finally(() => (isMeasuring = false));
    },
  };
}
